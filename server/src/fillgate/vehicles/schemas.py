from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import MISSING, Field

from fillgate.accounts.models import AccountKind
from fillgate.audit.schemas import FieldChange
from fillgate.core.fields import Kilograms, Name, Reason, SearchText
from fillgate.core.pagination import PageQuery
from fillgate.core.scan_codes import ScannedText
from fillgate.core.schemas import CalendarDate, RequestSchema, ResponseSchema
from fillgate.vehicles.cylinder_test import CylinderTestStatus
from fillgate.vehicles.fields import CylinderKg, Phone, RegNumber
from fillgate.vehicles.models import VehicleStatus, VehicleType


class VehicleCreate(RequestSchema):
    client_key: UUID | None = None
    tag_code: ScannedText
    location_id: UUID
    reg_number: RegNumber
    owner_name: Name
    owner_phone: Phone
    type: VehicleType
    make_model: Name
    cylinder_kg: CylinderKg
    cylinder_test_due_on: CalendarDate | None = None
    account_id: UUID | None = None


class VehicleVersionRequest(RequestSchema):
    """`version` is that of the vehicle that the user saw."""

    version: int = Field(strict=True)


class VehicleReasonRequest(VehicleVersionRequest):
    reason: Reason


class VehicleTagRequest(VehicleVersionRequest):
    tag_code: ScannedText


class VehicleUpdate(VehicleVersionRequest):
    """Only an admin may change `locationId`."""

    location_id: UUID | MISSING = MISSING
    reg_number: RegNumber | MISSING = MISSING
    owner_name: Name | MISSING = MISSING
    owner_phone: Phone | MISSING = MISSING
    type: VehicleType | MISSING = MISSING
    make_model: Name | MISSING = MISSING
    cylinder_kg: CylinderKg | MISSING = MISSING
    cylinder_test_due_on: CalendarDate | MISSING | None = MISSING
    account_id: UUID | MISSING | None = MISSING


class VehicleFilterQuery(RequestSchema):
    q: SearchText | None = Field(default=None, description="Part of a registration number, owner name or phone")
    location_id: UUID | None = None
    account_id: UUID | None = None
    mine: bool = Field(default=False, description="Only the vehicles that the caller registered")
    cylinder_test_status: CylinderTestStatus | None = None


class VehicleOrder(StrEnum):
    OLDEST = auto()
    NEWEST = auto()


class VehicleQuery(VehicleFilterQuery, PageQuery):
    status: VehicleStatus | None = None
    order: VehicleOrder | None = Field(
        default=None, description="By submission time. Default: oldest for status=pending, otherwise newest"
    )


class VehicleCounts(ResponseSchema):
    pending: int = 0
    approved: int = 0
    rejected: int = 0
    suspended: int = 0
    total: int


class RegNumberAvailabilityQuery(RequestSchema):
    """The vehicle with `excludeVehicleId`, or created with `clientKey`, does not count as a duplicate."""

    reg_number: RegNumber
    exclude_vehicle_id: UUID | None = None
    client_key: UUID | None = None


class RegNumberAvailability(ResponseSchema):
    available: bool


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoQuery(RequestSchema):
    size: PhotoSize = PhotoSize.FULL


class VehicleSummary(ResponseSchema):
    id: UUID
    version: int
    status: VehicleStatus
    reg_number: str
    owner_name: str
    owner_phone: str
    type: VehicleType
    make_model: str
    cylinder_kg: Kilograms
    cylinder_test_due_on: date | None
    cylinder_test_status: CylinderTestStatus | None
    photo_url: str | None
    reject_reason: str | None
    location_id: UUID
    location_name: str
    time_zone: str
    account_id: UUID | None
    account_name: str | None
    account_kind: AccountKind | None
    submitted_by: UUID
    submitted_at: datetime


class PreviousReview(ResponseSchema):
    """The net changes since the last review. `rejectReason` is null if that review was an approval."""

    reject_reason: str | None
    changes: list[FieldChange]
    added_photo_count: int
    removed_photo_count: int


class VehicleDetail(VehicleSummary):
    """`previousReview` is set while a vehicle that has been reviewed is pending again."""

    tag_id: UUID
    tag_short_code: str
    photo_urls: list[str]
    suspend_reason: str | None
    submitted_by_name: str
    reviewed_by: UUID | None
    reviewed_by_name: str | None
    reviewed_at: datetime | None
    previous_review: PreviousReview | None
