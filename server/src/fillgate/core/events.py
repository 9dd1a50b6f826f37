"""Change notifications, published on Redis after the commit. They carry no data: clients refetch."""

from enum import StrEnum, auto
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.core.dispatcher import publish_after_commit
from fillgate.core.schemas import ResponseSchema

EVENT_CHANNEL = "fillgate:events"
ACCESS_CHANNEL = "fillgate:access"


class Entity(StrEnum):
    """The kind of record that an audit row or an event refers to."""

    USER = auto()
    LOCATION = auto()
    TAG_BATCH = auto()
    VEHICLE = auto()
    GATE_ENTRY = auto()
    FILL = auto()
    ACCOUNT = auto()
    CASH_HANDOVER = auto()


class Event(ResponseSchema):
    topic: Entity
    location_id: UUID | None


def publish_event(session: AsyncSession, topic: Entity, location_id: UUID | None) -> None:
    message = Event(topic=topic, location_id=location_id).model_dump_json(by_alias=True)
    publish_after_commit(session, EVENT_CHANNEL, message)


def publish_access_change(session: AsyncSession, user_id: UUID) -> None:
    """Make the open sockets of `user_id` recheck their session, role and locations."""
    publish_after_commit(session, ACCESS_CHANNEL, str(user_id))
