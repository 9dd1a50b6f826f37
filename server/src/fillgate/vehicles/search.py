"""Lists and counts vehicles, and looks up a registration number."""

from collections import defaultdict
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, exists, false, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.accounts.models import CustomerAccount
from fillgate.core.clock import get_business_date, get_current_time
from fillgate.core.pagination import Page, fetch_page
from fillgate.locations.models import Location
from fillgate.vehicles.cylinder_test import DUE_SOON_DAYS, CylinderTestStatus
from fillgate.vehicles.details import build_vehicle_summary
from fillgate.vehicles.fields import build_reg_number_key, normalize_phone
from fillgate.vehicles.models import Vehicle, VehicleStatus
from fillgate.vehicles.schemas import (
    RegNumberAvailability,
    RegNumberAvailabilityQuery,
    VehicleCounts,
    VehicleFilterQuery,
    VehicleOrder,
    VehicleQuery,
    VehicleSummary,
)

TRIGRAM_LENGTH = 3


def build_substring_filter(column: Mapped[Any], term: str) -> ColumnElement[bool]:
    # A prepared LIKE would read the whole trigram index for a term that contains no trigram.
    return func.strpos(column, term) > 0 if len(term) < TRIGRAM_LENGTH else column.contains(term, autoescape=True)


def build_text_filter(text: str) -> ColumnElement[bool]:
    conditions = [build_substring_filter(col(Vehicle.owner_name_key), text.lower())]
    if reg_number_key := build_reg_number_key(text):
        conditions.append(build_substring_filter(col(Vehicle.reg_number_key), reg_number_key))
    phone_digits = normalize_phone(text).removeprefix("+")
    if phone_digits.isdigit():
        conditions.append(build_substring_filter(col(Vehicle.owner_phone), phone_digits))
    return or_(*conditions)


def build_due_date_filter(status: CylinderTestStatus, today: date) -> ColumnElement[bool]:
    """Match the vehicles for which `get_cylinder_test_status` returns `status` on `today`."""
    due_on = col(Vehicle.cylinder_test_due_on)
    last_due_soon_date = today + timedelta(days=DUE_SOON_DAYS)
    match status:
        case CylinderTestStatus.OVERDUE:
            return due_on < today
        case CylinderTestStatus.DUE_SOON:
            return due_on.between(today, last_due_soon_date)
        case CylinderTestStatus.VALID:
            return due_on > last_due_soon_date


async def build_cylinder_test_filter(session: AsyncSession, status: CylinderTestStatus) -> ColumnElement[bool]:
    """Match the vehicles that have `status` on the current date of their own location."""
    now = get_current_time()
    location_ids_by_date: defaultdict[date, list[UUID]] = defaultdict(list)
    for location_id, time_zone in await session.exec(select(Location.id, Location.time_zone)):
        location_ids_by_date[get_business_date(now, time_zone)].append(location_id)
    conditions = [
        and_(col(Vehicle.location_id).in_(location_ids), build_due_date_filter(status, today))
        for today, location_ids in location_ids_by_date.items()
    ]
    return or_(false(), *conditions)


async def build_filters(session: AsyncSession, actor: Actor, query: VehicleFilterQuery) -> list[ColumnElement[bool]]:
    filters = [actor.build_location_filter(col(Vehicle.location_id), query.location_id)]
    if query.q:
        filters.append(build_text_filter(query.q))
    if query.account_id is not None:
        filters.append(col(Vehicle.account_id) == query.account_id)
    if query.mine:
        filters.append(col(Vehicle.submitted_by) == actor.id)
    if query.cylinder_test_status is not None:
        filters.append(await build_cylinder_test_filter(session, query.cylinder_test_status))
    return filters


async def list_vehicles(session: AsyncSession, actor: Actor, query: VehicleQuery) -> Page[VehicleSummary]:
    statement = (
        select(Vehicle, Location, CustomerAccount)
        .join_from(Vehicle, Location)
        .outerjoin_from(Vehicle, CustomerAccount)
        .where(*await build_filters(session, actor, query))
    )
    if query.status is not None:
        statement = statement.where(Vehicle.status == query.status)
    default_order = VehicleOrder.OLDEST if query.status is VehicleStatus.PENDING else VehicleOrder.NEWEST
    return await fetch_page(
        session,
        statement,
        query,
        table=Vehicle,
        sort_field="submitted_at",
        descending=(query.order or default_order) is VehicleOrder.NEWEST,
        build_item=build_vehicle_summary,
    )


async def count_vehicles(session: AsyncSession, actor: Actor, query: VehicleFilterQuery) -> VehicleCounts:
    filters = await build_filters(session, actor, query)
    result = await session.exec(select(Vehicle.status, func.count()).where(*filters).group_by(Vehicle.status))
    counts = {str(status): count for status, count in result}
    return VehicleCounts(**counts, total=sum(counts.values()))


async def get_reg_number_availability(
    session: AsyncSession, query: RegNumberAvailabilityQuery
) -> RegNumberAvailability:
    duplicate = exists().where(col(Vehicle.reg_number_key) == build_reg_number_key(query.reg_number))
    if query.exclude_vehicle_id is not None:
        duplicate = duplicate.where(col(Vehicle.id) != query.exclude_vehicle_id)
    if query.client_key is not None:
        duplicate = duplicate.where(col(Vehicle.client_key).is_distinct_from(query.client_key))
    return RegNumberAvailability(available=not await session.scalar(select(duplicate)))
