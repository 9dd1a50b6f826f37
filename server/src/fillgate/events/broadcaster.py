"""The process's one Redis subscriber, which distributes messages to the subscriptions of its sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from fillgate.access.actor import Actor
from fillgate.core.events import ACCESS_CHANNEL, EVENT_CHANNEL, Event
from fillgate.events.errors import SocketCloseError
from fillgate.events.schemas import CloseCode
from fillgate.events.subscription import Signal, Subscription
from fillgate.events.visibility import get_visible_event

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
PING_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


class Broadcaster:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._subscriptions: set[Subscription] = set()
        self._connected = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, actor: Actor) -> AsyncIterator[Subscription]:
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                # The connection can fail again between `set` and the resumption of this task.
                while not self._connected.is_set():
                    await self._connected.wait()
        except TimeoutError as error:
            raise SocketCloseError(CloseCode.SERVICE_UNAVAILABLE) from error
        subscription = Subscription(actor)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def run_subscriber(self) -> None:
        """Receive messages until cancelled, and subscribe again after each Redis failure."""
        while True:
            try:
                await self._receive_messages()
            except (RedisError, OSError) as error:
                if self._connected.is_set():
                    logger.warning("Redis subscription lost: %r", error)
                self._connected.clear()
                for subscription in self._subscriptions:
                    subscription.put_item(Signal.REDIS_DISCONNECTED)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub() as pubsub:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await pubsub.subscribe(EVENT_CHANNEL, ACCESS_CHANNEL)
            while True:
                message = await receive_message(pubsub)
                if message["type"] == "subscribe":
                    self._connected.set()
                elif message["type"] == "message":
                    self._dispatch_message(message["channel"].decode(), message["data"])

    def _dispatch_message(self, channel: str, payload: bytes) -> None:
        try:
            if channel == ACCESS_CHANNEL:
                self._broadcast_access_change(UUID(payload.decode()))
            else:
                self._broadcast_event(Event.model_validate_json(payload, by_alias=True))
        except ValueError:
            # During an upgrade, a newer process can publish a topic that this one does not define.
            logger.warning("invalid message ignored on channel=%s", channel)

    def _broadcast_access_change(self, user_id: UUID) -> None:
        for subscription in self._subscriptions:
            if subscription.actor.id == user_id:
                subscription.put_item(Signal.ACCESS_CHANGED)

    def _broadcast_event(self, event: Event) -> None:
        for subscription in self._subscriptions:
            if visible_event := get_visible_event(subscription.actor, event):
                subscription.put_item(visible_event)


async def receive_message(pubsub: PubSub) -> dict[str, Any]:
    """Return the next message. An idle connection is pinged, so a stalled one raises `TimeoutError`."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
    if message is None:
        raise TimeoutError(f"Redis did not answer PING within {REDIS_TIMEOUT_SECONDS} seconds")
    return message
