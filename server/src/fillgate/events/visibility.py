"""Decides which events a user receives."""

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.core.events import Entity, Event

# Delivered only from the user's locations.
LOCATION_TOPICS: dict[Role, set[Entity]] = {
    Role.ADMIN: set(Entity),
    Role.REGISTRAR: {Entity.LOCATION, Entity.VEHICLE},
    Role.INCHARGE: {Entity.LOCATION, Entity.VEHICLE, Entity.GATE_ENTRY, Entity.FILL, Entity.CASH_HANDOVER},
    # A fill changes the state of its gate entry.
    Role.ENTRY: {Entity.LOCATION, Entity.GATE_ENTRY, Entity.FILL},
    Role.FILLER: {Entity.LOCATION, Entity.GATE_ENTRY, Entity.FILL, Entity.CASH_HANDOVER},
}

# Delivered from every location, because vehicles and accounts are valid at all of them.
GLOBAL_TOPICS: dict[Role, set[Entity]] = {
    Role.REGISTRAR: {Entity.ACCOUNT},
    Role.ENTRY: {Entity.VEHICLE},
    Role.FILLER: {Entity.VEHICLE, Entity.ACCOUNT},
}


def get_visible_event(actor: Actor, event: Event) -> Event | None:
    """Return `event` as `actor` receives it, or None if they do not."""
    if event.topic in GLOBAL_TOPICS.get(actor.role, ()):
        return Event(topic=event.topic, location_id=None)
    is_location_visible = event.location_id is None or actor.has_location(event.location_id)
    return event if is_location_visible and event.topic in LOCATION_TOPICS[actor.role] else None
