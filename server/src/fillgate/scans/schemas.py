from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from fillgate.accounts.models import AccountKind
from fillgate.core.fields import Kilograms
from fillgate.core.scan_codes import ScannedText
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.gate.admission import ScanResult
from fillgate.vehicles.cylinder_test import CylinderTestStatus
from fillgate.vehicles.models import VehicleStatus, VehicleType


class VehicleScanQuery(RequestSchema):
    scanned_code: ScannedText
    location_id: UUID | None = Field(default=None, description="Optional for an Admin only.")


class ArmScanQuery(RequestSchema):
    scanned_code: ScannedText
    location_id: UUID


class QueueQuery(RequestSchema):
    location_id: UUID


class ScannedTagState(StrEnum):
    UNUSED = auto()
    LINKED = auto()
    REPLACED = auto()


class ScannedTag(ResponseSchema):
    state: ScannedTagState
    payload: str
    short_code: str | None = Field(description="Null for a pre-printed tag that the server has not stored.")


class ScannedVehicle(ResponseSchema):
    id: UUID
    reg_number: str
    type: VehicleType
    make_model: str
    cylinder_kg: Kilograms
    status: VehicleStatus
    cylinder_test_due_on: date | None
    cylinder_test_status: CylinderTestStatus | None
    photo_url: str | None
    last_fill_at: datetime | None
    time_zone: str = Field(description="The time zone of the location of the scan.")


class ScannedAccount(ResponseSchema):
    name: str
    kind: AccountKind
    available_minor: int


class OpenGateEntry(ResponseSchema):
    id: UUID
    at: datetime


class VehicleScan(ResponseSchema):
    result: ScanResult
    tag: ScannedTag
    vehicle: ScannedVehicle | None = Field(default=None, description="Null unless the tag is linked.")
    is_in_user_locations: bool = Field(default=False, description="The user holds the vehicle's own location.")
    account: ScannedAccount | None = Field(default=None, description="Filler and Admin only.")
    gate_entry: OpenGateEntry | None = Field(default=None, description="Filler and Entry only.")
    price_per_kg_minor: int | None = Field(default=None, description="Filler only. Null if no price is set.")
    recent_receipt_id: UUID | None = Field(
        default=None, description="The user's fill of this vehicle in the last hour, unless it has entered again."
    )


class ArmScan(ResponseSchema):
    id: UUID
    label: str
    dispenser_label: str
    price_per_kg_minor: int | None = Field(description="Null if no price is set.")


class QueueItem(ResponseSchema):
    """The fields have the same meaning as in `VehicleScan`. `result` is `already_inside` or `suspended`."""

    result: ScanResult
    vehicle: ScannedVehicle
    account: ScannedAccount | None
    gate_entry: OpenGateEntry


class Queue(ResponseSchema):
    price_per_kg_minor: int | None = Field(description="Null if no price is set.")
    next_price_effective_from: datetime | None = Field(description="No event is published at this time.")
    time_zone: str
    today_fill_count: int = Field(description="The user's fills at this location, without void ones.")
    items: list[QueueItem]
