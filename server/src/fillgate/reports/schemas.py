from datetime import date, datetime
from uuid import UUID

from fillgate.core.fields import Kilograms
from fillgate.core.schemas import DateRangeQuery, ResponseSchema
from fillgate.fills.models import PaymentType


class SalesReportQuery(DateRangeQuery):
    location_id: UUID | None = None


class SalesTotals(ResponseSchema):
    """Void fills are excluded."""

    fill_count: int
    quantity_kg: Kilograms
    amount_minor: int


class SalesBucket(SalesTotals):
    """`hour` is the local hour, 0 to 23, in the report of a single day, and null otherwise."""

    business_date: date
    hour: int | None = None


class PaymentTypeSales(SalesTotals):
    payment_type: PaymentType


class LocationSales(SalesTotals):
    location_id: UUID
    location_name: str


class ArmSales(LocationSales):
    arm_id: UUID
    arm_label: str
    dispenser_label: str


class FillerSales(SalesTotals):
    filler_id: UUID
    filler_name: str


class SalesReport(ResponseSchema):
    """`previousTotals` covers as many days before the period, up to the point that the period has reached.

    `byPaymentType` holds every type and `byLocation` every active location, also without sales.
    `byLocation`, `byArm` and `byFiller` are ordered by amount, largest first.
    """

    totals: SalesTotals
    previous_totals: SalesTotals
    series: list[SalesBucket]
    by_payment_type: list[PaymentTypeSales]
    by_location: list[LocationSales]
    by_arm: list[ArmSales]
    by_filler: list[FillerSales]
    vehicles_inside_count: int


class AttentionReport(ResponseSchema):
    """Handovers and voids are counted from `recentSince`."""

    test_due_soon_count: int
    test_overdue_count: int
    account_near_limit_count: int
    account_low_balance_count: int
    location_without_price_count: int
    short_handover_count: int
    void_count: int
    recent_since: datetime


class SetupReport(ResponseSchema):
    """`locationId` is the location that the price and arm steps open."""

    has_location: bool
    has_price: bool
    has_arm: bool
    has_users: bool
    has_tags: bool
    location_id: UUID | None
