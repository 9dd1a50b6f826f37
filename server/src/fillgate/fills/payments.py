"""Which account pays for a fill, and how the fill changes its balance."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.accounts.errors import AccountRequiredError
from fillgate.accounts.ledger import require_funds
from fillgate.accounts.models import CustomerAccount
from fillgate.core.database import lock_row
from fillgate.fills.models import Fill, PaymentType
from fillgate.vehicles.models import Vehicle


def calculate_balance_change(fill: Fill) -> int:
    """A credit fill increases the amount owed; an advance fill decreases the money held."""
    return fill.amount_minor if fill.payment_type == PaymentType.CREDIT else -fill.amount_minor


async def lock_paying_account(session: AsyncSession, account_id: UUID | None, fill: Fill) -> CustomerAccount | None:
    """Lock and return the account, provided that it has the kind and the funds for `fill`. Return None for cash."""
    if fill.payment_type == PaymentType.CASH:
        return None
    account = await lock_row(session, CustomerAccount, account_id) if account_id else None
    if account is None or account.kind.value != fill.payment_type.value:
        raise AccountRequiredError(f"paymentType={fill.payment_type} requires an account of kind={fill.payment_type}")
    require_funds(account, fill.amount_minor)
    return account


def get_replacement_account_id(original: Fill, vehicle: Vehicle) -> UUID | None:
    """A replacement keeps the account of `original`, even if `vehicle` has since been linked to another."""
    return original.account_id or vehicle.chargeable_account_id
