from datetime import datetime
from uuid import UUID

from pydantic import Field

from fillgate.core.schemas import RequestSchema, ResponseSchema

MAX_BATCH_TAG_COUNT = 500


class TagBatchCreate(RequestSchema):
    tag_count: int = Field(strict=True, ge=1, le=MAX_BATCH_TAG_COUNT)


class TagSummary(ResponseSchema):
    """A tag is used once it has a `vehicleId`. A replaced tag also has `revokedAt`."""

    id: UUID
    payload: str
    short_code: str
    vehicle_id: UUID | None
    revoked_at: datetime | None


class TagBatchSummary(ResponseSchema):
    id: UUID
    tag_count: int
    used_count: int
    created_at: datetime
    created_by_name: str


class TagBatchDetail(TagBatchSummary):
    tags: list[TagSummary]
