"""The only code that changes a balance, so an account's entries always sum to it."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.accounts.errors import CreditLimitExceededError, InsufficientBalanceError
from fillgate.accounts.models import AccountEntry, AccountEntryKind, AccountKind, CustomerAccount


def require_funds(account: CustomerAccount, amount_minor: int) -> None:
    """Refuse a fill of `amount_minor` that the locked `account` cannot pay."""
    if amount_minor > account.available_minor:
        error_class = CreditLimitExceededError if account.kind == AccountKind.CREDIT else InsufficientBalanceError
        raise error_class(f"amount_minor={amount_minor} exceeds available_minor={account.available_minor}")


def append_entry(
    session: AsyncSession,
    account: CustomerAccount,
    *,
    kind: AccountEntryKind,
    amount_minor: int,
    created_by: UUID,
    fill_id: UUID | None = None,
    note: str | None = None,
    client_key: UUID | None = None,
) -> AccountEntry:
    """Add the signed `amount_minor` to the balance of `account`, and add its entry to `session`.

    The caller holds the row lock of `account`, so `created_at` orders the entries as their balances were computed.
    """
    account.balance_minor += amount_minor
    entry = AccountEntry(
        account_id=account.id,
        client_key=client_key,
        kind=kind,
        amount_minor=amount_minor,
        balance_after_minor=account.balance_minor,
        fill_id=fill_id,
        note=note,
        created_by=created_by,
    )
    session.add(entry)
    return entry
