from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fillgate.accounts.models import AccountKind
from fillgate.core.fields import (
    Kilograms,
    NormalizedDecimal,
    PositiveAmountMinor,
    QuantizedKilograms,
    Reason,
    SearchText,
)
from fillgate.core.pagination import PageQuery
from fillgate.core.schemas import CalendarDate, RequestSchema, ResponseSchema, validate_date_range
from fillgate.fills.models import PaymentType

FillQuantity = Annotated[Decimal, Field(gt=0, lt=10**6, decimal_places=3), NormalizedDecimal, QuantizedKilograms]


class FillCreate(RequestSchema):
    client_key: UUID
    gate_entry_id: UUID
    arm_id: UUID
    quantity_kg: FillQuantity
    payment_type: PaymentType
    expected_price_per_kg_minor: PositiveAmountMinor


class FillReplacement(RequestSchema):
    """`pricePerKgMinor` defaults to the original price. Only an Admin may change it."""

    quantity_kg: FillQuantity
    payment_type: PaymentType
    price_per_kg_minor: PositiveAmountMinor | None = None


class FillVoid(RequestSchema):
    reason: Reason
    replacement: FillReplacement | None = None


class ReceiptFilters(RequestSchema):
    """The dates are business dates, both inclusive."""

    q: SearchText = ""
    location_id: UUID | None = None
    vehicle_id: UUID | None = None
    handover_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    payment_type: PaymentType | None = None
    voided: bool | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.start_date and self.end_date:
            validate_date_range(self.start_date, self.end_date)
        return self


class ReceiptListQuery(ReceiptFilters, PageQuery):
    pass


class ReceiptExportQuery(ReceiptFilters):
    start_date: CalendarDate
    end_date: CalendarDate


class ReceiptSummary(ResponseSchema):
    id: UUID
    receipt_no: str
    at: datetime
    business_date: date
    time_zone: str
    location_id: UUID
    location_name: str
    vehicle_id: UUID
    reg_number: str
    quantity_kg: Kilograms
    amount_minor: int
    currency: str
    payment_type: PaymentType
    account_name: str | None
    filler_name: str
    voided_at: datetime | None


class CorrectionOptions(ResponseSchema):
    """The limits of a replacement. `availableMinor` includes the amount that the void would return."""

    max_quantity_kg: Kilograms
    account_kind: AccountKind | None = None
    account_name: str | None = None
    available_minor: int | None = None


class ReceiptDetail(ReceiptSummary):
    """`correctionOptions` is null for a void receipt and for a Filler."""

    client_key: UUID
    gate_entry_id: UUID
    arm_id: UUID
    dispenser_label: str
    arm_label: str
    price_per_kg_minor: int
    account_id: UUID | None
    balance_after_minor: int | None
    by_user: UUID
    handover_id: UUID | None
    void_reason: str | None
    voided_by_name: str | None = None
    replaces_fill_id: UUID | None
    replaces_receipt_no: str | None = None
    replaced_by_fill_id: UUID | None
    replaced_by_receipt_no: str | None = None
    correction_options: CorrectionOptions | None = None


class FillVoidResult(ResponseSchema):
    voided_fill: ReceiptDetail
    replacement_fill: ReceiptDetail | None
