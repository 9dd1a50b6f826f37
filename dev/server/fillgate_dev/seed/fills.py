from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, insert, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import Role
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.core.clock import get_business_date
from fillgate.fills.amounts import calculate_amount_minor
from fillgate.fills.models import DailySales, Fill, PaymentType
from fillgate.fills.receipt_numbers import format_receipt_no
from fillgate.gate.models import GateEntryState
from fillgate.locations.models import ReceiptCounter
from fillgate_dev.seed.dataset import CURRENCY, Dataset
from fillgate_dev.seed.gate_entries import add_gate_entry, get_rejection_reason
from fillgate_dev.seed.visits import Visit

ACCOUNT_PAYMENT_PROBABILITY = 0.9


def add_fills(dataset: Dataset, visits: list[Visit]) -> list[Fill]:
    """Add a fill for each of the time-ordered `visits` that the gate allows."""
    counters: dict[tuple[UUID, date], ReceiptCounter] = {}
    fills = []
    for visit in visits:
        if get_rejection_reason(dataset, visit) is not None:
            continue
        location = visit.station.location
        business_date = get_business_date(visit.at, location.time_zone)
        if (location.id, business_date) not in counters:
            counter = ReceiptCounter(location_id=location.id, business_date=business_date, last_sequence=0)
            counters[location.id, business_date] = dataset.add_row(counter)
        fills.append(add_fill(dataset, visit, counters[location.id, business_date]))
    return fills


def add_fill(dataset: Dataset, visit: Visit, counter: ReceiptCounter) -> Fill:
    counter.last_sequence += 1
    random, vehicle, location = dataset.random, visit.vehicle.row, visit.station.location
    admitted_at = visit.at - timedelta(minutes=random.uniform(4, 15))
    gate_entry = add_gate_entry(dataset, visit, admitted_at, state=GateEntryState.FILLED)
    filler = random.choice(visit.station.list_users(Role.FILLER))
    dispenser, arm = random.choice(visit.station.active_arms)
    account = visit.vehicle.account if random.random() < ACCOUNT_PAYMENT_PROBABILITY else None
    quantity_kg = round(vehicle.cylinder_kg * Decimal(random.randint(450, 950)) / 1000, 2)
    price_per_kg_minor = visit.station.get_price_per_kg_minor(visit.at)
    fill = Fill(
        client_key=dataset.generate_uuid(),
        gate_entry_id=gate_entry.id,
        vehicle_id=vehicle.id,
        location_id=location.id,
        arm_id=arm.id,
        quantity_kg=quantity_kg,
        price_per_kg_minor=price_per_kg_minor,
        amount_minor=calculate_amount_minor(quantity_kg, price_per_kg_minor),
        payment_type=PaymentType(account.kind) if account else PaymentType.CASH,
        account_id=account.id if account else None,
        receipt_no=format_receipt_no(location, counter.business_date, counter.last_sequence),
        business_date=counter.business_date,
        by_user=filler.id,
        at=visit.at,
        location_name=location.name,
        time_zone=location.time_zone,
        currency=CURRENCY,
        reg_number=vehicle.reg_number,
        dispenser_label=dispenser.label,
        arm_label=arm.label,
        filler_name=filler.name,
        account_name=account.name if account else None,
    )
    details = AuditDetails(receipt_no=fill.receipt_no, amount_minor=fill.amount_minor, quantity_kg=quantity_kg)
    dataset.add_audit_row(AuditAction.FILL_CREATED, filler, fill.at, fill.id, fill.reg_number, location.id, details)
    return dataset.add_row(fill)


async def insert_daily_sales(session: AsyncSession) -> None:
    """Sum the inserted fills, none of which is void yet."""
    keys = {
        "business_date": col(Fill.business_date),
        "location_id": col(Fill.location_id),
        "arm_id": col(Fill.arm_id),
        "filler_id": col(Fill.by_user),
        "payment_type": col(Fill.payment_type),
    }
    sums = select(*keys.values(), func.count(), func.sum(Fill.quantity_kg), func.sum(Fill.amount_minor))
    columns = [*keys, "fill_count", "quantity_kg", "amount_minor"]
    await session.exec(insert(DailySales).from_select(columns, sums.group_by(*keys.values())))
