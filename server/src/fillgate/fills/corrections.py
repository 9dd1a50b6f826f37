"""Voids a fill and issues its replacement."""

from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.accounts.ledger import append_entry
from fillgate.accounts.models import AccountEntryKind, CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.core.clock import get_current_time
from fillgate.core.database import get_row, lock_row
from fillgate.core.errors import ForbiddenError
from fillgate.fills.amounts import calculate_amount_minor, validate_amount, validate_quantity
from fillgate.fills.daily_sales import update_daily_sales
from fillgate.fills.errors import FillAlreadyVoidedError
from fillgate.fills.models import Fill
from fillgate.fills.payments import calculate_balance_change, get_replacement_account_id, lock_paying_account
from fillgate.fills.receipts import build_receipt
from fillgate.fills.recording import record_fill, record_fill_audit
from fillgate.fills.schemas import FillReplacement, FillVoid, FillVoidResult
from fillgate.locations.models import Location
from fillgate.vehicles.models import Vehicle

INHERITED_FIELDS = {
    "gate_entry_id",
    "vehicle_id",
    "location_id",
    "arm_id",
    "business_date",
    "by_user",
    "at",
    "handover_id",
    "location_name",
    "time_zone",
    "currency",
    "reg_number",
    "dispenser_label",
    "arm_label",
    "filler_name",
}


async def void_fill(session: AsyncSession, actor: Actor, fill_id: UUID, body: FillVoid) -> FillVoidResult:
    # The lock waits for a concurrent void or cash handover, so `voided_at` and `handover_id` are current.
    fill = await lock_row(session, Fill, fill_id)
    actor.require_location(fill.location_id)
    if fill.voided_at is not None:
        raise FillAlreadyVoidedError(f"receiptNo={fill.receipt_no} is already void")

    fill.voided_at = get_current_time()
    fill.voided_by = actor.id
    fill.void_reason = body.reason
    await reverse_payment(session, actor, fill)
    await record_fill_audit(session, AuditAction.FILL_VOIDED, fill, user_id=actor.id, reason=body.reason)

    replacement = None
    if body.replacement is not None:
        replacement = await create_replacement(session, actor, fill, body.replacement)
        fill.replaced_by_fill_id = replacement.id
        await record_fill_audit(session, AuditAction.FILL_REPLACED, replacement, user_id=actor.id, reason=body.reason)
    # Locking the totals before the replacement's receipt counter could deadlock with a new fill.
    await update_daily_sales(session, fill, sign=-1)

    return FillVoidResult(
        voided_fill=await build_receipt(session, actor, fill),
        replacement_fill=await build_receipt(session, actor, replacement) if replacement else None,
    )


async def reverse_payment(session: AsyncSession, actor: Actor, fill: Fill) -> None:
    if fill.account_id is not None:
        append_entry(
            session,
            await lock_row(session, CustomerAccount, fill.account_id),
            kind=AccountEntryKind.ADJUSTMENT,
            amount_minor=-calculate_balance_change(fill),
            created_by=actor.id,
            fill_id=fill.id,
            note=fill.void_reason,
        )


async def create_replacement(session: AsyncSession, actor: Actor, original: Fill, values: FillReplacement) -> Fill:
    """Recheck only the quantity and the funds: the other rules held when the gas was dispensed."""
    price_per_kg_minor = values.price_per_kg_minor or original.price_per_kg_minor
    if price_per_kg_minor != original.price_per_kg_minor and actor.role is not Role.ADMIN:
        raise ForbiddenError(f"role={actor.role} may not change pricePerKgMinor")
    vehicle = await get_row(session, Vehicle, original.vehicle_id)
    location = await get_row(session, Location, original.location_id)
    validate_quantity(values.quantity_kg, vehicle.cylinder_kg)
    replacement = Fill(
        **original.model_dump(include=INHERITED_FIELDS),
        client_key=uuid4(),
        quantity_kg=values.quantity_kg,
        price_per_kg_minor=price_per_kg_minor,
        amount_minor=calculate_amount_minor(values.quantity_kg, price_per_kg_minor),
        payment_type=values.payment_type,
        replaces_fill_id=original.id,
    )
    validate_amount(replacement.amount_minor)
    account = await lock_paying_account(session, get_replacement_account_id(original, vehicle), replacement)
    await record_fill(session, replacement, location, account, user_id=actor.id)
    return replacement
