from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import Mapped

from fillgate.access.models import Role
from fillgate.core.errors import ForbiddenError


@dataclass(frozen=True)
class Actor:
    """The authenticated user of a request, with the rights read from the database for that request."""

    id: UUID
    name: str
    role: Role
    location_ids: frozenset[UUID]
    access_version: int
    session_id: UUID

    def has_location(self, location_id: UUID) -> bool:
        return self.role is Role.ADMIN or location_id in self.location_ids

    def require_location(self, location_id: UUID) -> None:
        if not self.has_location(location_id):
            raise ForbiddenError(f"location_id={location_id} is not assigned to user_id={self.id}")

    def build_location_filter(self, column: Mapped[Any], location_id: UUID | None = None) -> ColumnElement[bool]:
        """Restrict `column` to `location_id`, which must be assigned, or else to all of the actor's locations."""
        if location_id is not None:
            self.require_location(location_id)
            return column == location_id
        return true() if self.role is Role.ADMIN else column.in_(self.location_ids)
