"""Builds the responses that describe a vehicle."""

from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.accounts.models import CustomerAccount
from fillgate.core.clock import get_business_date, get_current_time
from fillgate.core.errors import NotFoundError
from fillgate.locations.models import Location
from fillgate.tags.models import QrTag
from fillgate.vehicles.cylinder_test import get_cylinder_test_status
from fillgate.vehicles.models import Vehicle, VehicleStatus
from fillgate.vehicles.previous_review import fetch_previous_review
from fillgate.vehicles.schemas import VehicleDetail, VehicleSummary

Submitter = aliased(User)
Reviewer = aliased(User)

DETAIL_STATEMENT = (
    Select[Vehicle, Location, CustomerAccount | None, str, str, str | None](
        Vehicle, Location, CustomerAccount, col(QrTag.short_code), col(Submitter.name), col(Reviewer.name)
    )
    .join_from(Vehicle, Location)
    .join_from(Vehicle, QrTag)
    .outerjoin_from(Vehicle, CustomerAccount)
    .join(Submitter, col(Submitter.id) == Vehicle.submitted_by)
    .outerjoin(Reviewer, col(Reviewer.id) == Vehicle.reviewed_by)
)


def build_vehicle_summary(vehicle: Vehicle, location: Location, account: CustomerAccount | None) -> VehicleSummary:
    today = get_business_date(get_current_time(), location.time_zone)
    return VehicleSummary(
        **vehicle.model_dump(),
        cylinder_test_status=get_cylinder_test_status(vehicle.cylinder_test_due_on, today),
        photo_url=vehicle.first_photo_url,
        location_name=location.name,
        time_zone=location.time_zone,
        account_name=account.name if account else None,
        account_kind=account.kind if account else None,
    )


async def get_vehicle(session: AsyncSession, actor: Actor, vehicle_id: UUID) -> VehicleDetail:
    row = (await session.exec(DETAIL_STATEMENT.where(Vehicle.id == vehicle_id))).first()
    if row is None:
        raise NotFoundError(f"Vehicle id={vehicle_id} does not exist")
    vehicle, location, account, tag_short_code, submitted_by_name, reviewed_by_name = row
    actor.require_location(vehicle.location_id)
    is_pending_again = vehicle.status is VehicleStatus.PENDING and vehicle.reviewed_at is not None
    return VehicleDetail(
        **build_vehicle_summary(vehicle, location, account).model_dump(),
        tag_id=vehicle.tag_id,
        tag_short_code=tag_short_code,
        photo_urls=vehicle.photo_urls,
        suspend_reason=vehicle.suspend_reason,
        submitted_by_name=submitted_by_name,
        reviewed_by=vehicle.reviewed_by,
        reviewed_by_name=reviewed_by_name,
        reviewed_at=vehicle.reviewed_at,
        previous_review=await fetch_previous_review(session, vehicle_id) if is_pending_again else None,
    )
