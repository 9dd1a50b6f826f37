from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.scan_codes import CodeKind, build_payload, generate_short_code
from fillgate.core.tables import Table


class TagBatch(Table, table=True):
    __tablename__ = "tag_batches"

    tag_count: int
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_current_time)


class QrTag(Table, table=True):
    """Unused while `vehicle_id` is null. A replaced tag keeps its `vehicle_id` and has `revoked_at`."""

    __tablename__ = "qr_tags"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    short_code: str = Field(default_factory=lambda: generate_short_code(CodeKind.VEHICLE), unique=True)
    batch_id: UUID | None = Field(default=None, foreign_key="tag_batches.id", index=True)
    # No foreign key: `vehicles.tag_id` references this table, and a second key would form a cycle.
    vehicle_id: UUID | None = None
    revoked_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def payload(self) -> str:
        return build_payload(CodeKind.VEHICLE, self.id)
