"""Reads one receipt."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role, User
from fillgate.accounts.models import CustomerAccount
from fillgate.core.database import get_row
from fillgate.fills.amounts import calculate_max_quantity_kg
from fillgate.fills.models import Fill
from fillgate.fills.payments import calculate_balance_change, get_replacement_account_id
from fillgate.fills.schemas import CorrectionOptions, ReceiptDetail
from fillgate.fills.visibility import require_read_access
from fillgate.vehicles.models import Vehicle


async def get_receipt(session: AsyncSession, actor: Actor, fill_id: UUID) -> ReceiptDetail:
    fill = await get_row(session, Fill, fill_id)
    require_read_access(actor, location_id=fill.location_id, filler_id=fill.by_user)
    return await build_receipt(session, actor, fill)


async def build_receipt(session: AsyncSession, actor: Actor, fill: Fill) -> ReceiptDetail:
    """Return the receipt of `fill` as `actor` sees it. A Filler's new fill needs no query."""
    receipt = ReceiptDetail.model_validate(fill)
    if fill.voided_by is not None:
        receipt.voided_by_name = (await get_row(session, User, fill.voided_by)).name
    if fill.replaces_fill_id is not None:
        receipt.replaces_receipt_no = (await get_row(session, Fill, fill.replaces_fill_id)).receipt_no
    if fill.replaced_by_fill_id is not None:
        receipt.replaced_by_receipt_no = (await get_row(session, Fill, fill.replaced_by_fill_id)).receipt_no
    if fill.voided_at is None and actor.role is not Role.FILLER:
        receipt.correction_options = await build_correction_options(session, fill)
    return receipt


async def build_correction_options(session: AsyncSession, fill: Fill) -> CorrectionOptions:
    vehicle = await get_row(session, Vehicle, fill.vehicle_id)
    max_quantity_kg = calculate_max_quantity_kg(vehicle.cylinder_kg)
    account_id = get_replacement_account_id(fill, vehicle)
    if account_id is None:
        return CorrectionOptions(max_quantity_kg=max_quantity_kg)

    # A copy outside the session, so the projected reversal is never written.
    account = CustomerAccount(**(await get_row(session, CustomerAccount, account_id)).model_dump())
    if fill.account_id is not None:
        account.balance_minor -= calculate_balance_change(fill)
    return CorrectionOptions(
        max_quantity_kg=max_quantity_kg,
        account_kind=account.kind,
        account_name=account.name,
        available_minor=account.available_minor,
    )
