"""The writes that a new fill and a replacement share."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.accounts.ledger import append_entry
from fillgate.accounts.models import AccountEntryKind, CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.errors import ClientKeyReusedError
from fillgate.core.events import Entity, publish_event
from fillgate.fills.daily_sales import update_daily_sales
from fillgate.fills.models import Fill
from fillgate.fills.payments import calculate_balance_change
from fillgate.fills.receipt_numbers import allocate_receipt_no
from fillgate.locations.models import Location

INSERT_STATEMENT = (
    insert(Fill)
    .on_conflict_do_nothing(constraint="uq_fills_client_key")
    .returning(col(Fill.id))
    .execution_options(dml_strategy="raw")
)


async def record_fill(
    session: AsyncSession, fill: Fill, location: Location, account: CustomerAccount | None, *, user_id: UUID
) -> None:
    """Number and insert the validated `fill`, and charge it to the locked `account`, which is None for cash."""
    fill.receipt_no = await allocate_receipt_no(session, location, fill.business_date)
    if account is not None:
        fill.account_id = account.id
        fill.account_name = account.name
        fill.balance_after_minor = account.balance_minor + calculate_balance_change(fill)
    if (await session.exec(INSERT_STATEMENT, params=fill.model_dump(exclude={"search_key"}))).first() is None:
        raise ClientKeyReusedError(f"clientKey={fill.client_key} belongs to a fill of another gate entry")
    if account is not None:
        append_entry(
            session,
            account,
            kind=AccountEntryKind.FILL,
            amount_minor=calculate_balance_change(fill),
            created_by=user_id,
            fill_id=fill.id,
        )
    await update_daily_sales(session, fill)


async def record_fill_audit(
    session: AsyncSession, action: AuditAction, fill: Fill, *, user_id: UUID, reason: str | None = None
) -> None:
    await record_audit(
        session,
        action,
        user_id=user_id,
        entity_id=fill.id,
        subject=fill.reg_number,
        location_id=fill.location_id,
        details=AuditDetails(
            receipt_no=fill.receipt_no, amount_minor=fill.amount_minor, quantity_kg=fill.quantity_kg, reason=reason
        ),
    )
    if fill.account_id is not None:
        # The fill's event reaches only its location, but every location shows the account's funds.
        publish_event(session, Entity.ACCOUNT, None)
