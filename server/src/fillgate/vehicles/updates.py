"""Changes a vehicle's fields, location or tag."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.accounts.models import CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails, FieldChange
from fillgate.audit.service import apply_changes
from fillgate.core.clock import get_current_time
from fillgate.core.database import get_row
from fillgate.core.errors import ForbiddenError
from fillgate.core.events import Entity, publish_event
from fillgate.locations.models import Location
from fillgate.locations.service import require_active_location
from fillgate.tags.service import claim_tag, revoke_tag
from fillgate.vehicles.changes import lock_vehicle, save_next_version
from fillgate.vehicles.details import get_vehicle
from fillgate.vehicles.errors import InvalidStatusTransitionError
from fillgate.vehicles.models import Vehicle, VehicleStatus
from fillgate.vehicles.schemas import VehicleDetail, VehicleTagRequest, VehicleUpdate

# A change to one of these attributes by a user of that role invalidates an approval.
REVIEWED_ATTRIBUTES_BY_ROLE = {
    Role.ADMIN: {"reg_number", "cylinder_kg"},
    Role.REGISTRAR: {"reg_number", "cylinder_kg", "cylinder_test_due_on", "account_id"},
}


def invalidate_approval(vehicle: Vehicle) -> list[FieldChange]:
    """Return an approved `vehicle` to pending. A suspended one is refused, as a review would end its suspension."""
    if vehicle.status is VehicleStatus.SUSPENDED:
        raise InvalidStatusTransitionError("the change requires a review, which status=suspended does not allow")
    if vehicle.status is not VehicleStatus.APPROVED:
        return []
    vehicle.submitted_at = get_current_time()
    return apply_changes(vehicle, {"status": VehicleStatus.PENDING})


async def set_location(session: AsyncSession, actor: Actor, vehicle: Vehicle, location_id: UUID) -> FieldChange:
    if actor.role is not Role.ADMIN:
        raise ForbiddenError(f"role={actor.role} may not change locationId")
    old_location = await get_row(session, Location, vehicle.location_id)
    new_location = await get_row(session, Location, location_id)
    require_active_location(new_location)
    vehicle.location_id = location_id
    # The audit row's event reaches only the new location.
    publish_event(session, Entity.VEHICLE, old_location.id)
    return FieldChange(field="location", old_value=old_location.name, new_value=new_location.name)


async def get_account_name(session: AsyncSession, account_id: UUID | None) -> str | None:
    return None if account_id is None else (await get_row(session, CustomerAccount, account_id)).name


async def set_account(session: AsyncSession, actor: Actor, vehicle: Vehicle, account_id: UUID | None) -> FieldChange:
    old_name = await get_account_name(session, vehicle.account_id)
    new_name = await get_account_name(session, account_id)
    vehicle.account_id = account_id
    vehicle.has_unreviewed_account = "account_id" in REVIEWED_ATTRIBUTES_BY_ROLE[actor.role]
    return FieldChange(field="account", old_value=old_name, new_value=new_name)


async def update_vehicle(session: AsyncSession, actor: Actor, vehicle_id: UUID, body: VehicleUpdate) -> VehicleDetail:
    """Apply the fields of `body` that differ. Without a difference the version stays the same."""
    vehicle = await lock_vehicle(session, actor, vehicle_id, body.version)
    requested_values = body.model_dump(exclude={"version"})
    new_values = {name: value for name, value in requested_values.items() if value != getattr(vehicle, name)}

    changes: list[FieldChange] = []
    if new_values.keys() & REVIEWED_ATTRIBUTES_BY_ROLE[actor.role]:
        changes += invalidate_approval(vehicle)
    if "location_id" in new_values:
        changes.append(await set_location(session, actor, vehicle, new_values.pop("location_id")))
    if "account_id" in new_values:
        changes.append(await set_account(session, actor, vehicle, new_values.pop("account_id")))
    changes += apply_changes(vehicle, new_values)

    if changes:
        await save_next_version(session, actor, vehicle, AuditAction.VEHICLE_UPDATED, AuditDetails(changes=changes))
    return await get_vehicle(session, actor, vehicle_id)


async def replace_tag(session: AsyncSession, actor: Actor, vehicle_id: UUID, body: VehicleTagRequest) -> VehicleDetail:
    vehicle = await lock_vehicle(session, actor, vehicle_id, body.version)
    new_tag = await claim_tag(session, body.tag_code, vehicle_id)
    old_tag = await revoke_tag(session, vehicle.tag_id)
    vehicle.tag_id = new_tag.id
    change = FieldChange(field="tag", old_value=old_tag.short_code, new_value=new_tag.short_code)
    await save_next_version(session, actor, vehicle, AuditAction.VEHICLE_TAG_REPLACED, AuditDetails(changes=[change]))
    return await get_vehicle(session, actor, vehicle_id)
