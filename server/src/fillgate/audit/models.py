from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.events import Entity
from fillgate.core.tables import Table, build_enum_type


class AuditAction(StrEnum):
    """Each value is `<entity>.<verb>`."""

    USER_CREATED = "user.created"
    USER_UPDATED = "user.updated"
    USER_DISABLED = "user.disabled"
    USER_ENABLED = "user.enabled"
    USER_DELETED = "user.deleted"
    USER_INVITED = "user.invited"
    USER_SESSIONS_REVOKED = "user.sessions_revoked"
    USER_PASSWORD_SET = "user.password_set"
    LOCATION_CREATED = "location.created"
    LOCATION_UPDATED = "location.updated"
    PRICE_CREATED = "location.price_created"
    PRICE_CANCELLED = "location.price_cancelled"
    DISPENSER_CREATED = "location.dispenser_created"
    DISPENSER_UPDATED = "location.dispenser_updated"
    ARM_CREATED = "location.arm_created"
    ARM_UPDATED = "location.arm_updated"
    TAG_BATCH_CREATED = "tag_batch.created"
    VEHICLE_SUBMITTED = "vehicle.submitted"
    VEHICLE_UPDATED = "vehicle.updated"
    VEHICLE_APPROVED = "vehicle.approved"
    VEHICLE_REJECTED = "vehicle.rejected"
    VEHICLE_RESUBMITTED = "vehicle.resubmitted"
    VEHICLE_SUSPENDED = "vehicle.suspended"
    VEHICLE_REINSTATED = "vehicle.reinstated"
    VEHICLE_TAG_REPLACED = "vehicle.tag_replaced"
    VEHICLE_PHOTO_ADDED = "vehicle.photo_added"
    VEHICLE_PHOTO_REMOVED = "vehicle.photo_removed"
    GATE_ENTRY_ALLOWED = "gate_entry.allowed"
    GATE_ENTRY_REJECTED = "gate_entry.rejected"
    GATE_ENTRY_CLOSED = "gate_entry.closed"
    FILL_CREATED = "fill.created"
    FILL_VOIDED = "fill.voided"
    FILL_REPLACED = "fill.replaced"
    ACCOUNT_CREATED = "account.created"
    ACCOUNT_UPDATED = "account.updated"
    ACCOUNT_TOPPED_UP = "account.topped_up"
    ACCOUNT_ADJUSTED = "account.adjusted"
    CASH_HANDOVER_CREATED = "cash_handover.created"

    @property
    def entity(self) -> Entity:
        return Entity(self.partition(".")[0])


class AuditLog(Table, table=True):
    __tablename__ = "audit_log"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "entity_id", "at", "id"),
        Index(None, "entity", "at", "id"),
        Index(None, "user_id", "at", "id"),
        Index(None, "user_id", "entity", "at", "id"),
        Index(None, "location_id", "at", "id"),
    )

    user_id: UUID = Field(foreign_key="users.id")
    action: AuditAction = Field(sa_type=build_enum_type(AuditAction))
    entity: Entity = Field(sa_type=build_enum_type(Entity))
    entity_id: UUID
    location_id: UUID | None = None
    # The entity's display name at the time of the change, such as a registration number.
    subject: str
    details: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    at: datetime = Field(default_factory=get_current_time)
