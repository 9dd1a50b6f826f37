from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from fillgate.core.fields import Reason
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.gate.models import GateDecision, GateEntryState
from fillgate.vehicles.models import VehicleType


class GateEntryCreate(RequestSchema):
    client_key: UUID | None = None
    vehicle_id: UUID
    location_id: UUID
    decision: GateDecision
    reason: Reason | None = Field(default=None, validate_default=True, description="Required for a rejection.")

    @field_validator("reason")
    @classmethod
    def require_rejection_reason(cls, reason: str | None, info: ValidationInfo) -> str | None:
        if reason is None and info.data.get("decision") is GateDecision.REJECTED:
            raise ValueError("reason is required when decision=rejected")
        return reason


class GateEntryQuery(PageQuery):
    location_id: UUID | None = None
    state: GateEntryState | None = None
    decision: GateDecision | None = None
    today: bool = Field(default=False, description="Only the location's current date. Requires `locationId`.")


class GateEntrySummary(ResponseSchema):
    id: UUID
    vehicle_id: UUID
    reg_number: str
    vehicle_type: VehicleType
    make_model: str
    photo_url: str | None
    location_id: UUID
    decision: GateDecision
    reason: str | None
    state: GateEntryState | None = Field(description="Null for a rejection.")
    by_user: UUID
    by_user_name: str
    at: datetime
    time_zone: str


class GateDecisionCounts(ResponseSchema):
    allowed: int = 0
    rejected: int = 0


class GateEntryPage(Page[GateEntrySummary]):
    today_counts: GateDecisionCounts | None = Field(description="Set if `today` is true; ignores the other filters.")
