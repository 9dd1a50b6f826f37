"""A location's append-only price history."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import case, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.core.clock import get_current_time
from fillgate.core.database import SINGLE_ROW_LIMIT, get_row, lock_row
from fillgate.core.errors import ValidationFailedError
from fillgate.core.pagination import Page, PageQuery, fetch_page
from fillgate.locations.changes import record_location_change
from fillgate.locations.errors import PriceAlreadyEffectiveError
from fillgate.locations.models import Location, Price
from fillgate.locations.schemas import PriceCreate, PriceDetail, PriceStatus

# A time picker has a resolution of one minute, so the current minute starts slightly in the past.
EFFECTIVE_FROM_TOLERANCE = timedelta(minutes=1)


def select_price_per_kg(
    location_id: UUID | SQLColumnExpression[UUID], at: datetime | SQLColumnExpression[datetime]
) -> SelectOfScalar[int]:
    """Select the `price_per_kg_minor` in effect at `at`. Use `.scalar_subquery()` to embed it in another query."""
    return (
        select(Price.price_per_kg_minor)
        .where(Price.location_id == location_id, col(Price.effective_from) <= at, col(Price.cancelled_at).is_(None))
        .order_by(col(Price.effective_from).desc(), col(Price.id).desc())
        .limit(SINGLE_ROW_LIMIT)
    )


def build_status_column(location_id: UUID) -> ColumnElement[str]:
    """Return the SQL expression for the `PriceStatus` of a price of `location_id`."""
    now = get_current_time()
    current_price_id = select_price_per_kg(location_id, now).with_only_columns(col(Price.id)).correlate(None)
    return case(
        (col(Price.cancelled_at).is_not(None), PriceStatus.CANCELLED.value),
        (col(Price.effective_from) > now, PriceStatus.SCHEDULED.value),
        (col(Price.id) == current_price_id.scalar_subquery(), PriceStatus.CURRENT.value),
        else_=PriceStatus.SUPERSEDED.value,
    )


def select_prices(
    location_id: UUID, statuses: Collection[PriceStatus] = tuple(PriceStatus)
) -> Select[Price, str, str, str]:
    """Select the arguments of `build_price_detail`."""
    status = build_status_column(location_id)
    return (
        select(Price, status, User.name, Location.time_zone)
        .join_from(Price, User)
        .join_from(Price, Location)
        .where(Price.location_id == location_id, status.in_(statuses))
    )


def build_price_detail(price: Price, status: str, created_by_name: str, time_zone: str) -> PriceDetail:
    return PriceDetail(
        **price.model_dump(), status=PriceStatus(status), created_by_name=created_by_name, time_zone=time_zone
    )


async def fetch_price_detail(session: AsyncSession, price: Price) -> PriceDetail:
    result = await session.exec(select_prices(price.location_id).where(Price.id == price.id))
    return build_price_detail(*result.one())


async def list_current_and_scheduled_prices(session: AsyncSession, location_id: UUID) -> list[PriceDetail]:
    statement = select_prices(location_id, [PriceStatus.CURRENT, PriceStatus.SCHEDULED])
    result = await session.exec(statement.order_by(col(Price.effective_from), col(Price.id)))
    return [build_price_detail(*row) for row in result]


async def list_prices(session: AsyncSession, actor: Actor, location_id: UUID, query: PageQuery) -> Page[PriceDetail]:
    actor.require_location(location_id)
    location = await get_row(session, Location, location_id)
    return await fetch_page(
        session,
        select_prices(location.id),
        query,
        table=Price,
        sort_field="effective_from",
        descending=True,
        build_item=build_price_detail,
    )


def resolve_effective_from(requested_time: datetime | None) -> datetime:
    """Return the time at which a new price takes effect, which is never in the past."""
    now = get_current_time()
    if requested_time is None:
        return now
    if requested_time <= now - EFFECTIVE_FROM_TOLERANCE:
        message = f"effectiveFrom={requested_time.isoformat()} is in the past"
        raise ValidationFailedError(message, field_errors={"effectiveFrom": message})
    return max(requested_time, now)


async def find_duplicate_price(session: AsyncSession, price: Price) -> Price | None:
    """Return the stored price that makes `price` redundant. A scheduled one must have the same time too."""
    effective_id = select_price_per_kg(price.location_id, price.effective_from).with_only_columns(col(Price.id))
    statement = select(Price).where(
        Price.id == effective_id.correlate(None).scalar_subquery(), Price.price_per_kg_minor == price.price_per_kg_minor
    )
    if price.effective_from > price.created_at:
        statement = statement.where(Price.effective_from == price.effective_from)
    return (await session.exec(statement)).first()


async def create_price(
    session: AsyncSession, actor: Actor, location_id: UUID, body: PriceCreate, currency: str
) -> PriceDetail:
    """Add a price. A repeated request returns the stored one; the location's lock serialises retries."""
    location = await lock_row(session, Location, location_id)
    price = Price(
        location_id=location.id,
        price_per_kg_minor=body.price_per_kg_minor,
        currency=currency,
        effective_from=resolve_effective_from(body.effective_from),
        created_by=actor.id,
    )
    if duplicate := await find_duplicate_price(session, price):
        return await fetch_price_detail(session, duplicate)
    session.add(price)
    details = AuditDetails(amount_minor=price.price_per_kg_minor, effective_from=price.effective_from)
    await record_location_change(session, actor, location.id, AuditAction.PRICE_CREATED, details)
    return await fetch_price_detail(session, price)


async def cancel_price(session: AsyncSession, actor: Actor, price_id: UUID) -> PriceDetail:
    """Cancel a scheduled price. Cancelling it again changes nothing."""
    price = await lock_row(session, Price, price_id)
    if price.cancelled_at is None:
        now = get_current_time()
        if price.effective_from <= now:
            raise PriceAlreadyEffectiveError(f"price_id={price_id} took effect at {price.effective_from.isoformat()}")
        price.cancelled_at = now
        details = AuditDetails(amount_minor=price.price_per_kg_minor, effective_from=price.effective_from)
        await record_location_change(session, actor, price.location_id, AuditAction.PRICE_CANCELLED, details)
    return await fetch_price_detail(session, price)
