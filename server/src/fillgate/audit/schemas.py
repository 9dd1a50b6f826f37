from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fillgate.audit.models import AuditAction
from fillgate.core.events import Entity
from fillgate.core.fields import Instant, Kilograms
from fillgate.core.pagination import PageQuery
from fillgate.core.schemas import ResponseSchema

AuditValue = str | bool | int | list[str] | None


class FieldChange(ResponseSchema):
    """`field` is the camelCase API name. A reference is recorded by its display name, not its id."""

    field: str
    old_value: AuditValue
    new_value: AuditValue


class AuditDetails(ResponseSchema):
    """The facts of an audit row beyond its subject. Each action sets the fields that apply to it."""

    changes: Sequence[FieldChange] = ()
    reason: str | None = None
    label: str | None = None
    receipt_no: str | None = None
    amount_minor: int | None = None
    quantity_kg: Kilograms | None = None
    effective_from: datetime | None = None


class AuditLogQuery(PageQuery):
    """`startAt` is inclusive and `endAt` is exclusive."""

    user_id: UUID | None = None
    entity: Entity | None = None
    entity_id: UUID | None = None
    start_at: Instant | None = None
    end_at: Instant | None = None


class ActivityQuery(PageQuery):
    location_id: UUID | None = None


class AuditLogEntry(ResponseSchema):
    id: UUID
    at: datetime
    user_id: UUID
    user_name: str
    action: AuditAction
    entity: Entity
    entity_id: UUID
    subject: str
    details: AuditDetails
    # The vehicle of a vehicle or gate entry row; a gate entry has no screen of its own.
    vehicle_id: UUID | None
    location_id: UUID | None
    location_name: str | None
    time_zone: str | None
