"""Filters and searches fills, newest first."""

import re
from collections.abc import Callable
from datetime import UTC, datetime, time
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, literal, null, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Bundle
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.core.clock import MAX_UTC_OFFSET
from fillgate.core.pagination import ItemT, Page, PageQuery, decode_cursor, fetch_page
from fillgate.core.scan_codes import SEPARATOR_PATTERN
from fillgate.fills.models import Fill
from fillgate.fills.receipt_numbers import parse_receipt_no
from fillgate.fills.schemas import ReceiptFilters, ReceiptListQuery, ReceiptSummary
from fillgate.fills.visibility import build_read_filter

SEARCH_TERM_PATTERN = re.compile("[0-9A-Z]+")
SEARCH_WINDOW_ROW_COUNT = 2000
MIN_COMMON_MATCH_COUNT = 3


def bundle_fill_columns(*field_names: str) -> Bundle[Any]:
    """Select `field_names`, which must include `id` and `at`, as a plain row. It loads faster than a `Fill`."""
    return Bundle("fill", *(getattr(Fill, field_name) for field_name in field_names))


SUMMARY_COLUMNS = bundle_fill_columns(*ReceiptSummary.model_fields)


async def list_receipts(session: AsyncSession, actor: Actor, query: ReceiptListQuery) -> Page[ReceiptSummary]:
    condition = build_fill_filter(actor, query)
    return await search_fills(
        session, condition, query.q, query, columns=SUMMARY_COLUMNS, build_item=ReceiptSummary.model_validate
    )


def build_fill_filter(actor: Actor, filters: ReceiptFilters) -> ColumnElement[bool]:
    """Select the fills that `actor` may read and that match `filters`, except for `q`."""
    conditions = [build_read_filter(actor, col(Fill.location_id), col(Fill.by_user), filters.location_id)]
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
        end_time = datetime.combine(filters.end_date, time.max, UTC) + MAX_UTC_OFFSET
        conditions += [col(Fill.business_date) <= filters.end_date, col(Fill.at) <= end_time]
    return and_(*conditions)


async def search_fills(
    session: AsyncSession,
    condition: ColumnElement[bool],
    search_text: str,
    query: PageQuery,
    *,
    columns: Bundle[Any],
    build_item: Callable[[Row[Any]], ItemT],
) -> Page[ItemT]:
    """Return a page of the fills that meet `condition` and have `search_text` in a receipt or registration number.

    A common term is cheapest to find by reading fills in order, and a rare one through a search index. The
    planner cannot tell them apart, so a bounded window is read first, and the index only if it yields no full page.
    A complete receipt number returns only that receipt.
    """

    async def fetch_fills(page_condition: ColumnElement[bool]) -> Page[ItemT]:
        statement = select(columns).where(page_condition)
        return await fetch_page(
            session, statement, query, table=Fill, sort_field="at", descending=True, build_item=build_item
        )

    term = SEPARATOR_PATTERN.sub("", search_text).upper()
    if not term:
        return await fetch_fills(condition)
    if not SEARCH_TERM_PATTERN.fullmatch(term):
        return Page(items=[], next_cursor=None)

    if query.cursor is not None:
        # The subqueries have their own LIMIT, so they must also start at the cursor.
        condition &= tuple_(col(Fill.at), col(Fill.id)) < tuple_(*map(literal, decode_cursor(query.cursor, datetime)))
    if receipt_no := parse_receipt_no(term):
        page = await fetch_fills(condition & (col(Fill.receipt_no) == receipt_no))
        if page.items:
            return page

    page = await fetch_fills(build_window_search(condition, term, row_count=SEARCH_WINDOW_ROW_COUNT))
    if page.next_cursor is None and len(page.items) >= MIN_COMMON_MATCH_COUNT:
        # Twice the rows that hold one page at the frequency just observed.
        row_count = 2 * SEARCH_WINDOW_ROW_COUNT * query.limit // len(page.items)
        page = await fetch_fills(build_window_search(condition, term, row_count=row_count))
    if page.next_cursor is not None:
        return page
    return await fetch_fills(build_index_search(condition, term, row_count=query.limit + 1))


def build_window_search(condition: ColumnElement[bool], term: str, *, row_count: int) -> ColumnElement[bool]:
    """Match `term` among the newest `row_count` fills that meet `condition`."""
    window = select(Fill.at).where(condition).order_by(col(Fill.at).desc()).limit(row_count).subquery()
    start_time = select(func.min(window.c.at)).scalar_subquery()
    # Unlike LIKE, strpos cannot use the trigram index.
    return and_(condition, col(Fill.at) >= start_time, func.strpos(Fill.search_key, term) > 0)


def build_index_search(condition: ColumnElement[bool], term: str, *, row_count: int) -> ColumnElement[bool]:
    """Match the newest `row_count` fills that contain `term` and meet `condition`."""
    # MATERIALIZED stops the planner from serving ORDER BY with a scan of all fills in time order.
    matches = select(Fill.id, Fill.at).where(condition, build_term_filter(term)).cte().prefix_with("MATERIALIZED")
    return col(Fill.id).in_(select(matches.c.id).order_by(matches.c.at.desc(), matches.c.id.desc()).limit(row_count))


def build_term_filter(term: str) -> ColumnElement[bool]:
    """Match the alphanumeric `term` in `search_key` with an operator that a GIN index serves."""
    if len(term) == 1:
        return func.string_to_array(Fill.search_key, null(), type_=ARRAY(Text)).contains([term])
    if len(term) == 2:
        # Two characters contain no trigram. pg_trgm expands the character class into one trigram per member.
        return col(Fill.search_key).regexp_match(f"{term}[0-9A-Z ]")
    return col(Fill.search_key).like(f"%{term}%")
