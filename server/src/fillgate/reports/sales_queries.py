"""Aggregates of sales. Whole days come from `DailySales`; only a part of one day is read from the fills."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, false
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.core.clock import MAX_UTC_OFFSET, get_time_range
from fillgate.core.schemas import DateRangeQuery
from fillgate.fills.models import DailySales, Fill, PaymentType
from fillgate.locations.models import Location
from fillgate.reports.schemas import SalesTotals

# Every UTC offset is a multiple of this, so a bin of this length lies within one local hour.
UTC_OFFSET_RESOLUTION = timedelta(minutes=15)

DAILY_SALES_SUMS = (
    func.coalesce(func.sum(DailySales.fill_count), 0).label("fill_count"),
    func.coalesce(func.sum(DailySales.quantity_kg), 0).label("quantity_kg"),
    func.coalesce(func.sum(DailySales.amount_minor), 0).label("amount_minor"),
)
FILL_SUMS = (
    func.count().label("fill_count"),
    func.coalesce(func.sum(Fill.quantity_kg), 0).label("quantity_kg"),
    func.coalesce(func.sum(Fill.amount_minor), 0).label("amount_minor"),
)

# A business date, a payment type, or the id of an arm or a Filler.
SalesKey = date | PaymentType | UUID


def sum_totals(totals: Iterable[SalesTotals]) -> SalesTotals:
    items = list(totals)
    return SalesTotals(
        fill_count=sum(item.fill_count for item in items),
        quantity_kg=sum(item.quantity_kg for item in items),
        amount_minor=sum(item.amount_minor for item in items),
    )


def build_fill_filter(locations: Sequence[Location], business_date: date) -> ColumnElement[bool]:
    """Match the non-void fills of `business_date`. The bounds on `at` hold in any time zone and select the index."""
    start_at, end_at = get_time_range(business_date, business_date, "UTC")
    return and_(
        col(Fill.location_id).in_([location.id for location in locations]),
        col(Fill.at).between(start_at - MAX_UTC_OFFSET, end_at + MAX_UTC_OFFSET),
        col(Fill.business_date) == business_date,
        col(Fill.voided_at).is_(None),
    )


def build_daily_sales_filter(locations: Sequence[Location], start_date: date, end_date: date) -> ColumnElement[bool]:
    # A subquery is hashed once, whereas a prepared plan searches a parameter list again for each row.
    location_ids = select(Location.id).where(col(Location.id).in_([location.id for location in locations]))
    return and_(
        col(DailySales.location_id).in_(location_ids),
        col(DailySales.business_date).between(start_date, end_date),
    )


async def fetch_totals_by_key(
    session: AsyncSession, locations: Sequence[Location], period: DateRangeQuery
) -> dict[SalesKey, SalesTotals]:
    """Return the totals of each key that has sales in `period`. Grouping sets produce them all in one scan."""
    keys = (
        col(DailySales.business_date),
        col(DailySales.payment_type),
        col(DailySales.arm_id),
        col(DailySales.filler_id),
    )
    statement = (
        Select[*tuple[Any, ...]](*keys, *DAILY_SALES_SUMS)
        .where(build_daily_sales_filter(locations, period.start_date, period.end_date))
        .group_by(func.grouping_sets(*keys))
        .having(func.sum(DailySales.fill_count) > 0)
    )
    # Each row belongs to one grouping set, so exactly one of its keys is not null.
    return {
        next(key for key in row[: len(keys)] if key is not None): SalesTotals.model_validate(row)
        for row in await session.exec(statement)
    }


async def fetch_totals_by_hour(
    session: AsyncSession, locations: Sequence[Location], business_date: date
) -> dict[int, SalesTotals]:
    """Convert to local hours in Python, because PostgreSQL reads a zone name such as `CET` as a fixed offset."""
    bin_start = func.date_bin(UTC_OFFSET_RESOLUTION, Fill.at, func.to_timestamp(0)).label("bin_start")
    statement = (
        Select[*tuple[Any, ...]](bin_start, col(Fill.time_zone), *FILL_SUMS)
        .where(build_fill_filter(locations, business_date))
        .group_by(bin_start, col(Fill.time_zone))
    )
    bins_by_hour: defaultdict[int, list[SalesTotals]] = defaultdict(list)
    for row in await session.exec(statement):
        start_time, time_zone, *_ = row
        bins_by_hour[start_time.astimezone(ZoneInfo(time_zone)).hour].append(SalesTotals.model_validate(row))
    return {hour: sum_totals(bins) for hour, bins in bins_by_hour.items()}


async def fetch_previous_totals(
    session: AsyncSession, locations: Sequence[Location], period: DateRangeQuery, now: datetime
) -> SalesTotals:
    """Return the totals of the equally long period before `period`, up to the local time that corresponds to `now`."""
    period_length = period.end_date - period.start_date + timedelta(days=1)
    start_date, end_date = period.start_date - period_length, period.end_date - period_length

    whole_day_filters, partial_day_filters = [], []
    for time_zone in {location.time_zone for location in locations}:
        zone_locations = [location for location in locations if location.time_zone == time_zone]
        # Subtracting from a zoned datetime keeps the wall-clock time across a daylight saving change.
        cutoff = now.astimezone(ZoneInfo(time_zone)) - period_length
        last_whole_date = min(end_date, cutoff.date() - timedelta(days=1))
        whole_day_filters.append(build_daily_sales_filter(zone_locations, start_date, last_whole_date))
        if start_date <= cutoff.date() <= end_date:
            partial_day_filters.append(build_fill_filter(zone_locations, cutoff.date()) & (col(Fill.at) <= cutoff))

    whole_days = await session.exec(select(*DAILY_SALES_SUMS).where(or_(false(), *whole_day_filters)))
    partial_day = await session.exec(select(*FILL_SUMS).where(or_(false(), *partial_day_filters)))
    return sum_totals(SalesTotals.model_validate(result.one()) for result in (whole_days, partial_day))
