from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import MISSING

from fillgate.core.fields import Instant, Name, PositiveAmountMinor, SearchText
from fillgate.core.pagination import PageQuery
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.locations.fields import LocationCode, TimeZoneName


class PriceCreate(RequestSchema):
    """Without `effectiveFrom` the price takes effect immediately."""

    price_per_kg_minor: PositiveAmountMinor
    effective_from: Instant | None = None


class PriceStatus(StrEnum):
    SCHEDULED = auto()
    CURRENT = auto()
    SUPERSEDED = auto()
    CANCELLED = auto()


class PriceDetail(ResponseSchema):
    id: UUID
    location_id: UUID
    price_per_kg_minor: int
    currency: str
    status: PriceStatus
    effective_from: datetime
    cancelled_at: datetime | None
    created_at: datetime
    created_by_name: str
    time_zone: str


class ArmCreate(RequestSchema):
    label: Name


class ArmUpdate(RequestSchema):
    label: Name | MISSING = MISSING
    active: bool | MISSING = MISSING


class ArmDetail(ResponseSchema):
    id: UUID
    dispenser_id: UUID
    label: str
    qr_payload: str
    short_code: str
    active: bool


class DispenserCreate(RequestSchema):
    label: Name


class DispenserUpdate(RequestSchema):
    label: Name | MISSING = MISSING


class DispenserSummary(ResponseSchema):
    id: UUID
    location_id: UUID
    label: str


class DispenserDetail(DispenserSummary):
    arms: list[ArmDetail]


class LocationCreate(RequestSchema):
    """`pricePerKgMinor` is the first price, effective immediately."""

    code: LocationCode
    name: Name
    time_zone: TimeZoneName
    price_per_kg_minor: PositiveAmountMinor | None = None


class LocationUpdate(RequestSchema):
    code: LocationCode | MISSING = MISSING
    name: Name | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    active: bool | MISSING = MISSING


class LocationQuery(PageQuery):
    q: SearchText | None = None
    active: bool | None = None


class LocationSummary(ResponseSchema):
    id: UUID
    code: str
    name: str
    time_zone: str
    active: bool


class LocationListItem(LocationSummary):
    """`pricePerKgMinor` is the current price. `armCount` counts the active arms."""

    price_per_kg_minor: int | None
    arm_count: int


class LocationDetail(LocationSummary):
    is_code_locked: bool
    current_price: PriceDetail | None
    scheduled_prices: list[PriceDetail]
    dispensers: list[DispenserDetail]
