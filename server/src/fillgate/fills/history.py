"""Filters and searches fills, newest first."""

import re
from collections.abc import Callable
from datetime import UTC, datetime, time, timedelta

from sqlalchemy import ColumnElement, Text, any_, null
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.core.pagination import ItemT, Page, PageQuery, decode_cursor, fetch_page
from fillgate.core.scan_codes import SEPARATOR_PATTERN
from fillgate.fills.models import Fill
from fillgate.fills.schemas import ReceiptFilters, ReceiptListQuery, ReceiptSummary

MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)
SEARCH_TERM_PATTERN = re.compile("[0-9A-Z]+")
SEARCH_WINDOW_ROW_COUNT = 2000


async def list_receipts(session: AsyncSession, actor: Actor, query: ReceiptListQuery) -> Page[ReceiptSummary]:
    condition = build_fill_filter(actor, query)
    return await search_fills(session, condition, query.q, query, build_item=ReceiptSummary.model_validate)


def build_fill_filter(actor: Actor, filters: ReceiptFilters) -> ColumnElement[bool]:
    """Select the fills that `actor` may read and that match `filters`, except for `q`."""
    conditions = []
    if actor.role is Role.FILLER:
        conditions.append(col(Fill.by_user) == actor.id)
    if actor.role is not Role.FILLER or filters.location_id is not None:
        conditions.append(actor.build_location_filter(col(Fill.location_id), filters.location_id))
    if filters.vehicle_id is not None:
        conditions.append(col(Fill.vehicle_id) == filters.vehicle_id)
    if filters.handover_id is not None:
        conditions.append(col(Fill.handover_id) == filters.handover_id)
    if filters.payment_type is not None:
        conditions.append(col(Fill.payment_type) == filters.payment_type)
    if filters.voided is not None:
        conditions.append(col(Fill.voided_at).is_not(None) if filters.voided else col(Fill.voided_at).is_(None))
    # The indexes are on `at`, so each date also bounds it, widely enough for any time zone.
    if filters.start_date is not None:
        start_time = datetime.combine(filters.start_date, time.min, UTC) - MAX_UTC_OFFSET
        conditions += [col(Fill.business_date) >= filters.start_date, col(Fill.at) >= start_time]
    if filters.end_date is not None:
        end_time = datetime.combine(filters.end_date, time.max, UTC) - MIN_UTC_OFFSET
        conditions += [col(Fill.business_date) <= filters.end_date, col(Fill.at) <= end_time]
    return and_(*conditions)


async def search_fills(
    session: AsyncSession,
    condition: ColumnElement[bool],
    search_text: str,
    query: PageQuery,
    *,
    build_item: Callable[[Fill], ItemT],
) -> Page[ItemT]:
    """Return a page of the fills that meet `condition` and have `search_text` in a receipt or registration number.

    A common term is cheapest to find by reading fills in order, and a rare one through a search index. The
    planner cannot tell them apart, so a bounded window is read first, and the index only if it yields no full page.
    """

    async def fetch_fills(*conditions: ColumnElement[bool]) -> Page[ItemT]:
        statement = select(Fill).where(*conditions)
        return await fetch_page(
            session, statement, query, table=Fill, sort_field="at", descending=True, build_item=build_item
        )

    term = SEPARATOR_PATTERN.sub("", search_text).upper()
    if not term:
        return await fetch_fills(condition)
    if not SEARCH_TERM_PATTERN.fullmatch(term):
        return Page(items=[], next_cursor=None)

    page = await fetch_fills(condition, build_window_filter(condition, query), func.strpos(Fill.search_key, term) > 0)
    if page.next_cursor is not None:
        return page
    # The array is computed before the outer query, whose ORDER BY and LIMIT therefore cannot change its plan.
    matching_ids = func.array(select(Fill.id).where(condition, build_indexed_term_filter(term)).scalar_subquery())
    return await fetch_fills(col(Fill.id) == any_(matching_ids))


def build_window_filter(condition: ColumnElement[bool], query: PageQuery) -> ColumnElement[bool]:
    """Limit a page to the next `SEARCH_WINDOW_ROW_COUNT` fills that meet `condition`."""
    window = select(Fill.at).where(condition).order_by(col(Fill.at).desc()).limit(SEARCH_WINDOW_ROW_COUNT)
    if query.cursor is not None:
        cursor_time, _ = decode_cursor(query.cursor, datetime)
        window = window.where(col(Fill.at) <= cursor_time)
    return col(Fill.at) >= select(func.min(window.subquery().c.at)).scalar_subquery()


def build_indexed_term_filter(term: str) -> ColumnElement[bool]:
    """Match the alphanumeric `term` in `search_key` with an operator that a GIN index serves."""
    if len(term) == 1:
        return func.string_to_array(Fill.search_key, null(), type_=ARRAY(Text)).contains([term])
    if len(term) == 2:
        # Two characters contain no trigram. pg_trgm expands the character class into one trigram per member.
        return col(Fill.search_key).regexp_match(f"{term}[0-9A-Z ]")
    return col(Fill.search_key).like(f"%{term}%")
