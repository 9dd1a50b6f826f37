"""Three views of the audit log, each newest first."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.audit.models import AuditLog
from fillgate.audit.schemas import ActivityQuery, AuditLogEntry, AuditLogQuery
from fillgate.core.database import get_row
from fillgate.core.events import Entity
from fillgate.core.pagination import Page, PageQuery, fetch_page
from fillgate.gate.models import GateEntry
from fillgate.locations.models import Location
from fillgate.vehicles.models import Vehicle

ACTIVITY_ENTITIES = (Entity.VEHICLE, Entity.GATE_ENTRY, Entity.FILL)


async def list_audit_log(session: AsyncSession, query: AuditLogQuery) -> Page[AuditLogEntry]:
    equality_filters = query.model_dump(include={"user_id", "entity", "entity_id"}, exclude_none=True)
    conditions = [getattr(AuditLog, field) == value for field, value in equality_filters.items()]
    if query.start_at is not None:
        conditions.append(col(AuditLog.at) >= query.start_at)
    if query.end_at is not None:
        conditions.append(col(AuditLog.at) < query.end_at)
    return await fetch_audit_page(session, query, *conditions)


async def list_activity(session: AsyncSession, actor: Actor, query: ActivityQuery) -> Page[AuditLogEntry]:
    location_filter = actor.build_location_filter(col(AuditLog.location_id), query.location_id)
    return await fetch_audit_page(session, query, location_filter, col(AuditLog.entity).in_(ACTIVITY_ENTITIES))


async def list_vehicle_history(
    session: AsyncSession, actor: Actor, vehicle_id: UUID, query: PageQuery
) -> Page[AuditLogEntry]:
    vehicle = await get_row(session, Vehicle, vehicle_id)
    actor.require_location(vehicle.location_id)
    return await fetch_audit_page(session, query, col(AuditLog.entity_id) == vehicle_id)


async def fetch_audit_page(
    session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[AuditLogEntry]:
    gate_vehicle_id = select(GateEntry.vehicle_id).where(GateEntry.id == AuditLog.entity_id).scalar_subquery()
    statement = (
        select(AuditLog, col(User.name), Location, gate_vehicle_id)
        .join(User, col(User.id) == AuditLog.user_id)
        .outerjoin(Location, col(Location.id) == AuditLog.location_id)
        .where(*conditions)
    )
    return await fetch_page(
        session, statement, query, table=AuditLog, sort_field="at", descending=True, build_item=build_audit_log_entry
    )


def build_audit_log_entry(
    row: AuditLog, user_name: str, location: Location | None, gate_vehicle_id: UUID | None
) -> AuditLogEntry:
    return AuditLogEntry(
        **row.model_dump(),
        user_name=user_name,
        vehicle_id=row.entity_id if row.entity is Entity.VEHICLE else gate_vehicle_id,
        location_name=location.name if location else None,
        time_zone=location.time_zone if location else None,
    )
