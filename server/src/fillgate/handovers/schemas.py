from datetime import datetime
from uuid import UUID

from pydantic import Field

from fillgate.core.fields import AmountMinor, Instant, Kilograms, Reason
from fillgate.core.pagination import PageQuery
from fillgate.core.schemas import RequestSchema, ResponseSchema


class PendingHandoverQuery(RequestSchema):
    location_id: UUID | None = None
    filler_id: UUID | None = None


class CashHandoverQuery(PageQuery, PendingHandoverQuery):
    short_only: bool = Field(default=False, description="Only handovers that are short after corrections")
    since: Instant | None = None


class CashHandoverCreate(RequestSchema):
    """`countMarker` and `expectedMinor` come from the `PendingHandover` that was shown when the count began."""

    client_key: UUID | None = None
    location_id: UUID
    filler_id: UUID
    count_marker: str = Field(max_length=100, pattern=r"^[A-Za-z0-9_=-]+$")
    expected_minor: AmountMinor
    cash_counted_minor: AmountMinor
    slips_minor: AmountMinor = 0
    note: Reason | None = None


class HandoverTotals(ResponseSchema):
    """Totals of the fills that are not void."""

    fill_count: int
    cash_fill_count: int
    quantity_kg: Kilograms
    cash_minor: int
    credit_minor: int
    advance_minor: int


class PendingHandover(ResponseSchema):
    """The fills of one Filler at one location that no handover covers."""

    location_id: UUID
    location_name: str
    time_zone: str
    filler_id: UUID
    filler_name: str
    fill_count: int
    expected_minor: int
    totals: HandoverTotals
    first_fill_at: datetime
    last_fill_at: datetime
    count_marker: str


class PendingHandoverList(ResponseSchema):
    items: list[PendingHandover]


class CashHandoverSummary(ResponseSchema):
    """A difference is cash plus slips minus the expected amount: negative is short and positive is over."""

    id: UUID
    location_id: UUID
    location_name: str
    time_zone: str
    filler_id: UUID
    filler_name: str
    by_user: UUID
    by_user_name: str
    at: datetime
    fill_count: int
    expected_minor: int
    cash_counted_minor: int
    slips_minor: int
    difference_minor: int
    corrected_expected_minor: int
    corrected_difference_minor: int
    note: str | None


class CashHandoverDetail(CashHandoverSummary):
    """`totals` reflects later corrections."""

    totals: HandoverTotals
    first_fill_at: datetime
    last_fill_at: datetime
