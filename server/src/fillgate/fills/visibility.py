"""Who may read receipts and cash handovers: a Filler their own at any location, other roles by location."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.core.errors import ForbiddenError


def require_read_access(actor: Actor, *, location_id: UUID, filler_id: UUID) -> None:
    if actor.role is not Role.FILLER:
        actor.require_location(location_id)
    elif filler_id != actor.id:
        raise ForbiddenError(f"the record does not belong to user_id={actor.id}")


def build_read_filter(
    actor: Actor, location_column: Mapped[Any], filler_column: Mapped[Any], location_id: UUID | None
) -> ColumnElement[bool]:
    """Match the rows that `actor` may read. A `location_id` must be assigned and restricts them further."""
    location_filter = actor.build_location_filter(location_column, location_id)
    if actor.role is not Role.FILLER:
        return location_filter
    is_own_row = filler_column == actor.id
    return is_own_row if location_id is None else is_own_row & location_filter
