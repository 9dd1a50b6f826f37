"""Top-ups, repayments and adjustments that an Admin records."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.accounts.ledger import append_entry
from fillgate.accounts.models import AccountEntry, AccountEntryKind, AccountKind, CustomerAccount
from fillgate.accounts.schemas import AccountEntryCreate
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.database import flush_changes, lock_row
from fillgate.core.errors import ClientKeyReusedError, ValidationFailedError
from fillgate.locations.models import Location

# About a ninth of JavaScript's Number.MAX_SAFE_INTEGER, so adding a credit limit or reversing a fill stays exact.
MAX_BALANCE_MINOR = 10**15


async def create_entry(
    session: AsyncSession, actor: Actor, account_id: UUID, body: AccountEntryCreate
) -> tuple[AccountEntry, bool]:
    """Return the entry and whether the request is a replay. The account's lock serialises concurrent retries."""
    account = await lock_row(session, CustomerAccount, account_id)
    kind = AccountEntryKind(body.kind)
    is_topup = kind == AccountEntryKind.TOPUP
    change_minor = -body.amount_minor if is_topup and account.kind == AccountKind.CREDIT else body.amount_minor

    reuse_error = ClientKeyReusedError(f"client_key={body.client_key} was used by another user or with other values")
    if entry := (await session.exec(select(AccountEntry).where(AccountEntry.client_key == body.client_key))).first():
        stored_values = (entry.created_by, entry.account_id, entry.kind, entry.amount_minor, entry.note)
        if stored_values != (actor.id, account.id, kind, change_minor, body.note):
            raise reuse_error
        return entry, True

    if not is_topup and body.note is None:
        message = "note is required for kind=adjustment"
        raise ValidationFailedError(message, field_errors={"note": message})
    if abs(account.balance_minor + change_minor) > max(MAX_BALANCE_MINOR, abs(account.balance_minor)):
        message = f"amountMinor={body.amount_minor} takes the balance beyond the limit of {MAX_BALANCE_MINOR}"
        raise ValidationFailedError(message, field_errors={"amountMinor": message})

    time_zone = await find_company_time_zone(session)
    entry = append_entry(
        session,
        account,
        kind=kind,
        amount_minor=change_minor,
        created_by=actor.id,
        note=body.note,
        client_key=body.client_key,
    )
    entry.time_zone = time_zone
    await flush_changes(session, {"uq_account_entries_client_key": reuse_error})
    await record_audit(
        session,
        AuditAction.ACCOUNT_TOPPED_UP if is_topup else AuditAction.ACCOUNT_ADJUSTED,
        user_id=actor.id,
        entity_id=account.id,
        subject=account.name,
        details=AuditDetails(amount_minor=body.amount_minor, reason=body.note),
    )
    return entry, False


async def find_company_time_zone(session: AsyncSession) -> str | None:
    """Return the time zone of the oldest location, preferring an active one. Location ids are time-ordered."""
    statement = select(Location.time_zone).order_by(col(Location.active).desc(), col(Location.id)).limit(1)
    return (await session.exec(statement)).first()
