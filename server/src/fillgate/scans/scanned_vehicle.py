"""The vehicle fields that a scan and a queue item share."""

from datetime import datetime

from sqlmodel import col, select

from fillgate.core.clock import get_business_date
from fillgate.core.database import SINGLE_ROW_LIMIT
from fillgate.fills.models import Fill
from fillgate.scans.schemas import ScannedVehicle
from fillgate.vehicles.cylinder_test import get_cylinder_test_status
from fillgate.vehicles.models import Vehicle

# The newest non-void fill of the enclosing statement's vehicle.
LAST_FILL = (
    select(Fill.id, Fill.at, Fill.by_user)
    .where(Fill.vehicle_id == Vehicle.id, col(Fill.voided_at).is_(None))
    .order_by(col(Fill.at).desc(), col(Fill.id).desc())
    .limit(SINGLE_ROW_LIMIT)
    .lateral("last_fill")
)


def build_scanned_vehicle(
    vehicle: Vehicle, last_fill_at: datetime | None, time_zone: str, now: datetime
) -> ScannedVehicle:
    return ScannedVehicle(
        id=vehicle.id,
        reg_number=vehicle.reg_number,
        type=vehicle.type,
        make_model=vehicle.make_model,
        cylinder_kg=vehicle.cylinder_kg,
        status=vehicle.status,
        cylinder_test_due_on=vehicle.cylinder_test_due_on,
        cylinder_test_status=get_cylinder_test_status(vehicle.cylinder_test_due_on, get_business_date(now, time_zone)),
        photo_url=vehicle.first_photo_url,
        last_fill_at=last_fill_at,
        time_zone=time_zone,
    )
