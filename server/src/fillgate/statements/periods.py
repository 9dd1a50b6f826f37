"""Assigns account entries to statement periods.

An entry belongs to the date on which it was written, in the time zone stored with it: its receipt's for a fill or
a correction, and the company's for a top-up or a manual adjustment (UTC if no location existed). Neither the
instant nor the zone ever changes, so a statement is final once its last day has ended at every location.

The balance before a date is the sum of the entries with an earlier date, so consecutive periods always join.
"""

from datetime import date
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.accounts.models import AccountEntry
from fillgate.core.clock import MAX_UTC_OFFSET, get_business_date, get_time_range
from fillgate.core.pagination import Page, PageQuery, fetch_page
from fillgate.core.schemas import DateRangeQuery
from fillgate.fills.models import Fill
from fillgate.statements.schemas import AccountEntryFill, StatementEntry

ENTRY_TIME_ZONE = func.coalesce(Fill.time_zone, AccountEntry.time_zone, "UTC")


def build_statement_entry(entry: AccountEntry, fill: Fill | None, time_zone: str) -> StatementEntry:
    return StatementEntry(
        **entry.model_dump(exclude={"time_zone"}),
        time_zone=time_zone,
        business_date=get_business_date(entry.created_at, time_zone),
        fill=AccountEntryFill.model_validate(fill) if fill else None,
    )


async def get_opening_balance(session: AsyncSession, account_id: UUID, start_date: date) -> int:
    """Return the sum of the entries dated before `start_date`.

    Only the entries within `MAX_UTC_OFFSET` of UTC midnight are read. The stored balance stands for all older ones.
    """
    midnight, _ = get_time_range(start_date, start_date, "UTC")
    stored_balances = await session.exec(
        select(AccountEntry.balance_after_minor)
        .where(AccountEntry.account_id == account_id, AccountEntry.created_at < midnight - MAX_UTC_OFFSET)
        .order_by(col(AccountEntry.created_at).desc(), col(AccountEntry.id).desc())
        .limit(1)
    )
    boundary_entries = await session.exec(
        select(AccountEntry.amount_minor, AccountEntry.created_at, ENTRY_TIME_ZONE)
        .outerjoin(Fill, col(Fill.id) == AccountEntry.fill_id)
        .where(AccountEntry.account_id == account_id)
        .where(col(AccountEntry.created_at).between(midnight - MAX_UTC_OFFSET, midnight + MAX_UTC_OFFSET))
    )
    return (stored_balances.first() or 0) + sum(
        amount_minor
        for amount_minor, created_at, time_zone in boundary_entries
        if get_business_date(created_at, time_zone) < start_date
    )


class PeriodReader:
    """Reads the entries of one period in consecutive pages, oldest first, and keeps their running balance.

    The stored balance is not used: near midnight it can include an entry that another zone dates outside the period.
    """

    def __init__(self, account_id: UUID, period: DateRangeQuery, opening_balance_minor: int) -> None:
        self.account_id = account_id
        self.period = period
        self.balance_minor = opening_balance_minor

    async def fetch_entries(self, session: AsyncSession, query: PageQuery) -> Page[StatementEntry]:
        start_time, end_time = get_time_range(self.period.start_date, self.period.end_date, "UTC")
        statement = (
            select(AccountEntry, Fill, ENTRY_TIME_ZONE)
            .outerjoin(Fill, col(Fill.id) == AccountEntry.fill_id)
            .where(AccountEntry.account_id == self.account_id)
            .where(col(AccountEntry.created_at).between(start_time - MAX_UTC_OFFSET, end_time + MAX_UTC_OFFSET))
        )
        page = await fetch_page(
            session, statement, query, table=AccountEntry, sort_field="created_at", build_item=build_statement_entry
        )
        entries = [item for item in page.items if self.period.start_date <= item.business_date <= self.period.end_date]
        for entry in entries:
            self.balance_minor += entry.amount_minor
            entry.balance_after_minor = self.balance_minor
        return Page(items=entries, next_cursor=page.next_cursor)
