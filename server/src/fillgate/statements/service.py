from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import User
from fillgate.accounts.models import AccountEntry, AccountEntryKind, CustomerAccount
from fillgate.accounts.schemas import AccountOption
from fillgate.core.csv_export import BatchQuery
from fillgate.core.database import get_row
from fillgate.core.errors import ValidationFailedError
from fillgate.core.pagination import Page, PageQuery, fetch_page
from fillgate.core.schemas import DateRangeQuery
from fillgate.core.settings import Settings
from fillgate.fills.models import Fill
from fillgate.statements.periods import ENTRY_TIME_ZONE, PeriodReader, build_statement_entry, get_opening_balance
from fillgate.statements.schemas import AccountStatement, LedgerEntry, StatementEntry, StatementTotals

# The JSON statement is held in memory, on the phone too. The CSV statement has no such limit.
MAX_STATEMENT_ENTRY_COUNT = 10_000


async def list_entries(session: AsyncSession, account_id: UUID, query: PageQuery) -> Page[LedgerEntry]:
    await get_row(session, CustomerAccount, account_id)
    statement = (
        select(AccountEntry, Fill, ENTRY_TIME_ZONE, User.name)
        .join(User, col(User.id) == AccountEntry.created_by)
        .outerjoin(Fill, col(Fill.id) == AccountEntry.fill_id)
        .where(AccountEntry.account_id == account_id)
    )
    return await fetch_page(
        session,
        statement,
        query,
        table=AccountEntry,
        sort_field="created_at",
        descending=True,
        build_item=build_ledger_entry,
    )


def build_ledger_entry(entry: AccountEntry, fill: Fill | None, time_zone: str, created_by_name: str) -> LedgerEntry:
    return LedgerEntry(
        **dict(build_statement_entry(entry, fill, time_zone)),
        created_by_name=created_by_name,
        is_fill_void=fill is not None and fill.voided_at is not None,
    )


async def get_statement(
    session: AsyncSession, settings: Settings, account_id: UUID, period: DateRangeQuery
) -> AccountStatement:
    account = await get_row(session, CustomerAccount, account_id)
    opening_balance_minor = await get_opening_balance(session, account_id, period.start_date)
    reader = PeriodReader(account_id, period, opening_balance_minor)
    entries = await fetch_all_entries(session, reader)
    return AccountStatement(
        account=AccountOption.model_validate(account),
        currency=settings.currency,
        start_date=period.start_date,
        end_date=period.end_date,
        opening_balance_minor=opening_balance_minor,
        closing_balance_minor=reader.balance_minor,
        totals=calculate_totals(entries),
        entries=entries,
    )


async def fetch_all_entries(session: AsyncSession, reader: PeriodReader) -> list[StatementEntry]:
    entries: list[StatementEntry] = []
    query = BatchQuery()
    while True:
        page = await reader.fetch_entries(session, query)
        entries.extend(page.items)
        if len(entries) > MAX_STATEMENT_ENTRY_COUNT:
            message = f"period exceeds the limit of {MAX_STATEMENT_ENTRY_COUNT} entries; shorten it or export CSV"
            raise ValidationFailedError(message, field_errors={"endDate": message})
        if page.next_cursor is None:
            return entries
        query = BatchQuery(cursor=page.next_cursor)


def calculate_totals(entries: Sequence[StatementEntry]) -> StatementTotals:
    totals = StatementTotals(
        fills_minor=0, corrections_minor=0, topups_minor=0, adjustments_minor=0, quantity_kg=Decimal(0)
    )
    for entry in entries:
        if entry.kind == AccountEntryKind.TOPUP:
            totals.topups_minor += entry.amount_minor
        elif entry.fill is None:
            totals.adjustments_minor += entry.amount_minor
        elif entry.kind == AccountEntryKind.FILL:
            totals.fills_minor += entry.amount_minor
            totals.quantity_kg += entry.fill.quantity_kg
        else:
            totals.corrections_minor += entry.amount_minor
            totals.quantity_kg -= entry.fill.quantity_kg
    return totals
