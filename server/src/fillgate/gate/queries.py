"""Reads gate entries."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.core.clock import get_business_date, get_current_time, get_time_range
from fillgate.core.database import get_row
from fillgate.core.errors import ValidationFailedError
from fillgate.core.pagination import fetch_page
from fillgate.gate.models import GateEntry, build_state_filter
from fillgate.gate.schemas import GateDecisionCounts, GateEntryPage, GateEntryQuery, GateEntrySummary
from fillgate.locations.models import Location
from fillgate.vehicles.models import Vehicle

# Selects the arguments of `build_summary`.
SUMMARY_STATEMENT = (
    select(GateEntry, Vehicle, User.name, Location.time_zone)
    .join(Vehicle, col(Vehicle.id) == GateEntry.vehicle_id)
    .join(User, col(User.id) == GateEntry.by_user)
    .join(Location, col(Location.id) == GateEntry.location_id)
)


def build_summary(entry: GateEntry, vehicle: Vehicle, user_name: str, time_zone: str) -> GateEntrySummary:
    return GateEntrySummary(
        id=entry.id,
        vehicle_id=vehicle.id,
        reg_number=vehicle.reg_number,
        vehicle_type=vehicle.type,
        make_model=vehicle.make_model,
        photo_url=vehicle.first_photo_url,
        location_id=entry.location_id,
        decision=entry.decision,
        reason=entry.reason,
        state=entry.get_state(get_current_time()),
        by_user=entry.by_user,
        by_user_name=user_name,
        at=entry.at,
        time_zone=time_zone,
    )


async def list_gate_entries(session: AsyncSession, actor: Actor, query: GateEntryQuery) -> GateEntryPage:
    """Return the matching entries, newest first."""
    condition = actor.build_location_filter(col(GateEntry.location_id), query.location_id)
    today_counts = None
    if query.today:
        condition &= await build_today_filter(session, query.location_id)
        today_counts = await count_decisions(session, condition)
    if query.state is not None:
        condition &= build_state_filter(query.state, get_current_time())
    if query.decision is not None:
        condition &= col(GateEntry.decision) == query.decision
    statement = SUMMARY_STATEMENT.where(condition)
    page = await fetch_page(
        session, statement, query, table=GateEntry, sort_field="at", descending=True, build_item=build_summary
    )
    return GateEntryPage(items=page.items, next_cursor=page.next_cursor, today_counts=today_counts)


async def build_today_filter(session: AsyncSession, location_id: UUID | None) -> ColumnElement[bool]:
    if location_id is None:
        message = "locationId is required when today=true"
        raise ValidationFailedError(message, field_errors={"locationId": message})
    location = await get_row(session, Location, location_id)
    today = get_business_date(get_current_time(), location.time_zone)
    start_time, end_time = get_time_range(today, today, location.time_zone)
    return (col(GateEntry.at) >= start_time) & (col(GateEntry.at) < end_time)


async def count_decisions(session: AsyncSession, condition: ColumnElement[bool]) -> GateDecisionCounts:
    statement = select(GateEntry.decision, func.count()).where(condition).group_by(GateEntry.decision)
    return GateDecisionCounts.model_validate(dict((await session.exec(statement)).all()))
