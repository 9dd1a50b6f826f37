"""The locations that a user is assigned to."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import Role, User, UserLocation
from fillgate.audit.schemas import FieldChange
from fillgate.core.errors import ValidationFailedError
from fillgate.locations.models import Location
from fillgate.users.queries import list_user_locations


async def assign_locations(session: AsyncSession, user: User, location_ids: list[UUID] | None) -> list[FieldChange]:
    """Assign `location_ids` to `user` and return the change, if any. None keeps the current locations.

    An Admin covers all locations and is assigned none.
    """
    old_locations = await list_user_locations(session, user.id)
    old_ids = {location.id for location in old_locations}
    requested_ids = old_ids if location_ids is None else set(location_ids)
    new_locations = [] if user.role is Role.ADMIN else await resolve_locations(session, requested_ids)
    if {location.id for location in new_locations} == old_ids:
        return []

    await session.exec(delete(UserLocation).filter_by(user_id=user.id))
    session.add_all(UserLocation(user_id=user.id, location_id=location.id) for location in new_locations)
    old_names = [location.name for location in old_locations]
    new_names = [location.name for location in new_locations]
    return [FieldChange(field="locations", old_value=old_names, new_value=new_names)]


async def resolve_locations(session: AsyncSession, location_ids: set[UUID]) -> list[Location]:
    if not location_ids:
        message = "locationIds must hold at least one location unless role=admin"
        raise ValidationFailedError(message, field_errors={"locationIds": message})
    statement = select(Location).where(col(Location.id).in_(location_ids)).order_by(Location.name)
    locations = list(await session.exec(statement))
    if unknown_ids := location_ids - {location.id for location in locations}:
        message = f"Location id={min(unknown_ids)} does not exist"
        raise ValidationFailedError(message, field_errors={"locationIds": message})
    return locations
