from uuid import UUID

from sqlmodel import col, exists, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import apply_changes
from fillgate.core.clock import get_current_time
from fillgate.core.database import flush_changes, get_row, lock_row
from fillgate.core.pagination import Page, fetch_page
from fillgate.locations.changes import record_location_change
from fillgate.locations.dispensers import list_dispensers
from fillgate.locations.errors import DuplicateLocationCodeError, LocationCodeLockedError, LocationInactiveError
from fillgate.locations.models import Arm, Dispenser, Location, ReceiptCounter
from fillgate.locations.prices import create_price, list_current_and_scheduled_prices, select_price_per_kg
from fillgate.locations.schemas import (
    LocationCreate,
    LocationDetail,
    LocationListItem,
    LocationQuery,
    LocationUpdate,
    PriceCreate,
    PriceStatus,
)


def require_active_location(location: Location) -> None:
    if not location.active:
        raise LocationInactiveError(f"location_id={location.id} is inactive")


def build_list_item(location: Location, price_per_kg_minor: int | None, arm_count: int) -> LocationListItem:
    return LocationListItem(**location.model_dump(), price_per_kg_minor=price_per_kg_minor, arm_count=arm_count)


async def list_locations(session: AsyncSession, actor: Actor, query: LocationQuery) -> Page[LocationListItem]:
    current_price = select_price_per_kg(col(Location.id), get_current_time())
    arm_count = select(func.count()).join_from(Arm, Dispenser).where(Dispenser.location_id == Location.id, Arm.active)
    statement = select(Location, current_price.scalar_subquery(), arm_count.scalar_subquery()).where(
        actor.build_location_filter(col(Location.id))
    )
    if query.q:
        statement = statement.where(
            or_(*(col(column).icontains(query.q, autoescape=True) for column in (Location.name, Location.code)))
        )
    if query.active is not None:
        statement = statement.where(Location.active == query.active)
    return await fetch_page(session, statement, query, table=Location, sort_field="name", build_item=build_list_item)


async def has_receipts(session: AsyncSession, location_id: UUID) -> bool:
    return (await session.exec(select(exists().where(col(ReceiptCounter.location_id) == location_id)))).one()


async def get_location(session: AsyncSession, actor: Actor, location_id: UUID) -> LocationDetail:
    actor.require_location(location_id)
    location = await get_row(session, Location, location_id)
    prices = await list_current_and_scheduled_prices(session, location_id)
    return LocationDetail(
        **location.model_dump(),
        is_code_locked=await has_receipts(session, location_id),
        current_price=next((price for price in prices if price.status is PriceStatus.CURRENT), None),
        scheduled_prices=[price for price in prices if price.status is PriceStatus.SCHEDULED],
        dispensers=await list_dispensers(session, location_id),
    )


async def flush_location(session: AsyncSession, location: Location) -> None:
    message = f"code={location.code} belongs to another location"
    error = DuplicateLocationCodeError(message, field_errors={"code": message})
    await flush_changes(session, {"uq_locations_code": error})


async def create_location(session: AsyncSession, actor: Actor, body: LocationCreate, currency: str) -> LocationDetail:
    location = Location(code=body.code, name=body.name, time_zone=body.time_zone)
    session.add(location)
    await flush_location(session, location)
    await record_location_change(session, actor, location.id, AuditAction.LOCATION_CREATED)
    if body.price_per_kg_minor is not None:
        first_price = PriceCreate(price_per_kg_minor=body.price_per_kg_minor)
        await create_price(session, actor, location.id, first_price, currency)
    return await get_location(session, actor, location.id)


async def update_location(
    session: AsyncSession, actor: Actor, location_id: UUID, body: LocationUpdate
) -> LocationDetail:
    location = await lock_row(session, Location, location_id)
    previous_code = location.code
    if changes := apply_changes(location, body.model_dump()):
        # Updating the unique `code` waits for uncommitted rows that reference the location,
        # so the check after the flush also sees the receipt of a concurrent first fill.
        await flush_location(session, location)
        if location.code != previous_code and await has_receipts(session, location_id):
            message = f"code={previous_code} is part of issued receipt numbers and cannot change"
            raise LocationCodeLockedError(message, field_errors={"code": message})
        details = AuditDetails(changes=changes)
        await record_location_change(session, actor, location_id, AuditAction.LOCATION_UPDATED, details)
    return await get_location(session, actor, location_id)
