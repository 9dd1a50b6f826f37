"""The sales report. Each location's sales are dated in its own time zone."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.core.clock import get_current_time
from fillgate.core.database import get_row
from fillgate.fills.models import PaymentType
from fillgate.gate.models import GateEntry, GateEntryState, build_state_filter
from fillgate.locations.models import Arm, Dispenser, Location
from fillgate.reports.sales_queries import (
    SalesKey,
    fetch_previous_totals,
    fetch_totals_by_hour,
    fetch_totals_by_key,
    sum_totals,
)
from fillgate.reports.schemas import (
    ArmSales,
    FillerSales,
    LocationSales,
    PaymentTypeSales,
    SalesBucket,
    SalesReport,
    SalesReportQuery,
    SalesTotals,
)

SalesT = TypeVar("SalesT", bound=SalesTotals)
TotalsByKey = Mapping[SalesKey, SalesTotals]

NO_SALES = sum_totals([])


async def build_sales_report(session: AsyncSession, actor: Actor, query: SalesReportQuery) -> SalesReport:
    now = get_current_time()
    locations = await list_report_locations(session, actor, query.location_id)
    totals_by_key = await fetch_totals_by_key(session, locations, query)
    by_payment_type = [
        PaymentTypeSales(payment_type=payment_type, **dict(totals_by_key.get(payment_type, NO_SALES)))
        for payment_type in PaymentType
    ]
    by_arm = await list_arm_sales(session, locations, totals_by_key)
    count_inside = select(func.count()).where(
        col(GateEntry.location_id).in_([location.id for location in locations]),
        build_state_filter(GateEntryState.OPEN, now),
    )
    return SalesReport(
        totals=sum_totals(by_payment_type),
        previous_totals=await fetch_previous_totals(session, locations, query, now),
        series=await build_series(session, locations, query, totals_by_key),
        by_payment_type=by_payment_type,
        by_location=list_location_sales(locations, by_arm),
        by_arm=by_arm,
        by_filler=await list_filler_sales(session, totals_by_key),
        vehicles_inside_count=(await session.exec(count_inside)).one(),
    )


async def list_report_locations(session: AsyncSession, actor: Actor, location_id: UUID | None) -> Sequence[Location]:
    if location_id is not None:
        actor.require_location(location_id)
        return [await get_row(session, Location, location_id)]
    statement = select(Location).where(actor.build_location_filter(col(Location.id))).order_by(Location.name)
    return (await session.exec(statement)).all()


async def build_series(
    session: AsyncSession, locations: Sequence[Location], query: SalesReportQuery, totals_by_key: TotalsByKey
) -> list[SalesBucket]:
    if query.start_date == query.end_date:
        totals_by_hour = await fetch_totals_by_hour(session, locations, query.start_date)
        return [
            SalesBucket(business_date=query.start_date, hour=hour, **dict(totals_by_hour.get(hour, NO_SALES)))
            for hour in range(24)
        ]
    day_count = (query.end_date - query.start_date).days + 1
    dates = (query.start_date + timedelta(days=offset) for offset in range(day_count))
    return [SalesBucket(business_date=date, **dict(totals_by_key.get(date, NO_SALES))) for date in dates]


def sort_by_amount(rows: Iterable[SalesT]) -> list[SalesT]:
    return sorted(rows, key=lambda row: row.amount_minor, reverse=True)


async def list_arm_sales(
    session: AsyncSession, locations: Sequence[Location], totals_by_key: TotalsByKey
) -> list[ArmSales]:
    location_names = {location.id: location.name for location in locations}
    statement = (
        select(Arm.id, Arm.label, Dispenser.label, Dispenser.location_id)
        .join(Dispenser)
        .where(col(Dispenser.location_id).in_(list(location_names)))
        .order_by(Dispenser.label, Arm.label)
    )
    return sort_by_amount(
        ArmSales(
            arm_id=arm_id,
            arm_label=arm_label,
            dispenser_label=dispenser_label,
            location_id=location_id,
            location_name=location_names[location_id],
            **dict(totals_by_key[arm_id]),
        )
        for arm_id, arm_label, dispenser_label, location_id in await session.exec(statement)
        if arm_id in totals_by_key
    )


def list_location_sales(locations: Sequence[Location], arm_sales: Sequence[ArmSales]) -> list[LocationSales]:
    rows = []
    for location in locations:
        totals = sum_totals(arm for arm in arm_sales if arm.location_id == location.id)
        if location.active or totals.fill_count:
            rows.append(LocationSales(location_id=location.id, location_name=location.name, **dict(totals)))
    return sort_by_amount(rows)


async def list_filler_sales(session: AsyncSession, totals_by_key: TotalsByKey) -> list[FillerSales]:
    ids = [key for key in totals_by_key if isinstance(key, UUID)]
    statement = select(User.id, User.name).where(col(User.id).in_(ids)).order_by(User.name)
    return sort_by_amount(
        FillerSales(filler_id=user_id, filler_name=name, **dict(totals_by_key[user_id]))
        for user_id, name in await session.exec(statement)
    )
