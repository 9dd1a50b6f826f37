"""The steps that every change to a vehicle shares: lock, check the version, save and audit."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.database import flush_changes, lock_row
from fillgate.vehicles.errors import DuplicateRegNumberError, StaleVersionError
from fillgate.vehicles.models import Vehicle


async def lock_vehicle(
    session: AsyncSession, actor: Actor, vehicle_id: UUID, expected_version: int | None = None
) -> Vehicle:
    """Lock a vehicle of one of the actor's locations until commit."""
    vehicle = await lock_row(session, Vehicle, vehicle_id)
    actor.require_location(vehicle.location_id)
    if expected_version is not None and expected_version != vehicle.version:
        raise StaleVersionError(f"version={expected_version} is not the current version={vehicle.version}")
    return vehicle


async def save_vehicle(
    session: AsyncSession, actor: Actor, vehicle: Vehicle, action: AuditAction, details: AuditDetails | None = None
) -> None:
    """Flush `vehicle` and audit `action`."""
    session.add(vehicle)
    message = f"regNumber={vehicle.reg_number} belongs to another vehicle"
    error = DuplicateRegNumberError(message, field_errors={"regNumber": message})
    await flush_changes(session, {"uq_vehicles_reg_number_key": error})
    await record_audit(
        session,
        action,
        user_id=actor.id,
        entity_id=vehicle.id,
        subject=vehicle.reg_number,
        location_id=vehicle.location_id,
        details=details,
    )


async def save_next_version(
    session: AsyncSession, actor: Actor, vehicle: Vehicle, action: AuditAction, details: AuditDetails | None = None
) -> None:
    """Save a change to the locked `vehicle`, which makes every earlier `version` stale."""
    vehicle.version += 1
    await save_vehicle(session, actor, vehicle, action, details)
