from uuid import UUID

from fillgate.core.schemas import ResponseSchema


class LocationSummary(ResponseSchema):
    id: UUID
    code: str
    name: str
    time_zone: str
    active: bool
