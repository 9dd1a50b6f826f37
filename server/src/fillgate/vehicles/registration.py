"""Links an unused tag to a new vehicle."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.accounts.models import CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.core.database import get_row, lock_key
from fillgate.core.errors import ClientKeyReusedError
from fillgate.locations.models import Location
from fillgate.locations.service import require_active_location
from fillgate.tags.service import claim_tag
from fillgate.vehicles.changes import save_vehicle
from fillgate.vehicles.details import get_vehicle
from fillgate.vehicles.models import Vehicle
from fillgate.vehicles.schemas import VehicleCreate, VehicleDetail


async def find_replayed_vehicle(session: AsyncSession, actor: Actor, client_key: UUID | None) -> VehicleDetail | None:
    """Return the vehicle that `actor` created with `client_key`, after any concurrent request with that key ends.

    The other fields are not compared, because a draft can be edited between a lost response and its retry.
    """
    if client_key is None:
        return None
    await lock_key(session, str(client_key))
    vehicle = (await session.exec(select(Vehicle).where(Vehicle.client_key == client_key))).first()
    if vehicle is None:
        return None
    if vehicle.submitted_by != actor.id:
        raise ClientKeyReusedError(f"clientKey={client_key} belongs to another user's vehicle")
    return await get_vehicle(session, actor, vehicle.id)


async def create_vehicle(session: AsyncSession, actor: Actor, body: VehicleCreate) -> VehicleDetail:
    actor.require_location(body.location_id)
    require_active_location(await get_row(session, Location, body.location_id))
    if body.account_id is not None:
        await get_row(session, CustomerAccount, body.account_id)

    vehicle = Vehicle(**body.model_dump(exclude={"tag_code"}), submitted_by=actor.id)
    vehicle.tag_id = (await claim_tag(session, body.tag_code, vehicle.id)).id
    await save_vehicle(session, actor, vehicle, AuditAction.VEHICLE_SUBMITTED)
    return await get_vehicle(session, actor, vehicle.id)
