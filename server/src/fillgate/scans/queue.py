"""The Filler's home: the price, the day's fill count and the admitted vehicles."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fillgate.access.actor import Actor
from fillgate.accounts.models import CustomerAccount
from fillgate.core.clock import get_business_date, get_current_time, get_time_range
from fillgate.core.database import get_row
from fillgate.fills.models import Fill
from fillgate.gate.admission import evaluate_admission
from fillgate.gate.models import GateEntry, GateEntryState, build_state_filter
from fillgate.locations.models import Location, Price
from fillgate.locations.prices import select_price_per_kg
from fillgate.scans.scanned_vehicle import LAST_FILL, build_scanned_vehicle
from fillgate.scans.schemas import OpenGateEntry, Queue, QueueItem, ScannedAccount
from fillgate.vehicles.models import Vehicle


async def get_queue(session: AsyncSession, actor: Actor, location_id: UUID) -> Queue:
    actor.require_location(location_id)
    location = await get_row(session, Location, location_id)
    now = get_current_time()
    statement = select(
        select_price_per_kg(location.id, now).scalar_subquery(),
        select_next_price_time(location.id, now).scalar_subquery(),
        select_today_fill_count(actor.id, location, now).scalar_subquery(),
    )
    price_per_kg_minor, next_price_effective_from, today_fill_count = (await session.exec(statement)).one()
    return Queue(
        price_per_kg_minor=price_per_kg_minor,
        next_price_effective_from=next_price_effective_from,
        time_zone=location.time_zone,
        today_fill_count=today_fill_count,
        items=await list_queue_items(session, location, now),
    )


def select_next_price_time(location_id: UUID, now: datetime) -> SelectOfScalar[datetime]:
    return select(func.min(Price.effective_from)).where(
        Price.location_id == location_id, Price.effective_from > now, col(Price.cancelled_at).is_(None)
    )


def select_today_fill_count(user_id: UUID, location: Location, now: datetime) -> SelectOfScalar[int]:
    today = get_business_date(now, location.time_zone)
    start_time, _ = get_time_range(today, today, location.time_zone)
    return select(func.count()).where(
        Fill.by_user == user_id, Fill.location_id == location.id, Fill.at >= start_time, col(Fill.voided_at).is_(None)
    )


async def list_queue_items(session: AsyncSession, location: Location, now: datetime) -> list[QueueItem]:
    """Return the open entries, oldest first. Expiry bounds their number, so the list has no pages."""
    statement = (
        select(GateEntry, Vehicle, CustomerAccount, LAST_FILL.c.at)
        .join_from(GateEntry, Vehicle)
        .outerjoin(CustomerAccount, col(CustomerAccount.id) == Vehicle.chargeable_account_id)
        .outerjoin(LAST_FILL, true())
        .where(GateEntry.location_id == location.id, build_state_filter(GateEntryState.OPEN, now))
        .order_by(col(GateEntry.at), col(GateEntry.id))
    )
    return [
        QueueItem(
            result=evaluate_admission(vehicle, entry, location.time_zone, now),
            vehicle=build_scanned_vehicle(vehicle, last_fill_at, location.time_zone, now),
            account=ScannedAccount.model_validate(account) if account else None,
            gate_entry=OpenGateEntry.model_validate(entry),
        )
        for entry, vehicle, account, last_fill_at in await session.exec(statement)
    ]
