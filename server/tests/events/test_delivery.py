import asyncio
from uuid import uuid4

import pytest

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.core.events import EVENT_CHANNEL, Entity, Event
from fillgate.events.subscription import Signal, Subscription
from fillgate.events.visibility import get_visible_event
from tests.events.sockets import RECEIVE_TIMEOUT_SECONDS

LOCATION_ID = uuid4()


def build_actor(role):
    return Actor(uuid4(), "User", Role(role), frozenset({LOCATION_ID}), 1, uuid4())


def list_visible_topics(role, location_id):
    actor = build_actor(role)
    return {topic for topic in Entity if get_visible_event(actor, Event(topic=topic, location_id=location_id))}


@pytest.mark.parametrize(
    ("role", "expected_topics"),
    [
        ("admin", set(Entity)),
        ("registrar", {"location", "vehicle", "account"}),
        ("incharge", {"location", "vehicle", "gate_entry", "fill", "cash_handover"}),
        ("entry", {"location", "vehicle", "gate_entry", "fill"}),
        ("filler", {"location", "vehicle", "gate_entry", "fill", "cash_handover", "account"}),
    ],
)
def test_role_receives_its_topics_from_assigned_location(role, expected_topics):
    assert list_visible_topics(role, LOCATION_ID) == expected_topics


@pytest.mark.parametrize(
    ("role", "expected_topics"),
    [
        ("admin", set(Entity)),
        ("registrar", {"account"}),
        ("incharge", set()),
        ("entry", {"vehicle"}),
        ("filler", {"vehicle", "account"}),
    ],
)
def test_role_receives_only_global_topics_from_other_location(role, expected_topics):
    assert list_visible_topics(role, uuid4()) == expected_topics


def test_global_topic_omits_source_location():
    event = get_visible_event(build_actor("filler"), Event(topic="vehicle", location_id=uuid4()))

    assert event == Event(topic="vehicle", location_id=None)


async def test_subscription_queues_equal_events_once():
    subscription = Subscription(build_actor("filler"))

    for _ in range(1000):
        subscription.put_item(Event(topic="fill", location_id=LOCATION_ID))
    subscription.put_item(Signal.HEARTBEAT_DUE)

    assert await subscription.get_item() == Event(topic="fill", location_id=LOCATION_ID)
    assert await subscription.get_item() is Signal.HEARTBEAT_DUE


async def test_unread_subscription_does_not_block_others(app):
    broadcaster, actor = app.state.broadcaster, build_actor("incharge")
    event = Event(topic="fill", location_id=LOCATION_ID)

    async with broadcaster.open_subscription(actor), broadcaster.open_subscription(actor) as subscription:
        for _ in range(100):
            await app.state.redis.publish(EVENT_CHANNEL, event.model_dump_json())

            assert await asyncio.wait_for(subscription.get_item(), RECEIVE_TIMEOUT_SECONDS) == event
