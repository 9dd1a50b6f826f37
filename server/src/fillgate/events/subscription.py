import asyncio
from collections import deque
from enum import Enum, auto

from fillgate.access.actor import Actor
from fillgate.core.events import Event


class Signal(Enum):
    """An instruction to the socket's task. It is not sent to the client."""

    HEARTBEAT_DUE = auto()
    ACCESS_CHANGED = auto()
    REDIS_DISCONNECTED = auto()
    CLIENT_DISCONNECTED = auto()


class Subscription:
    """The queue of one socket. It holds equal items once, so it stays bounded however slowly the socket sends."""

    def __init__(self, actor: Actor) -> None:
        self.actor = actor
        self._items: deque[Event | Signal] = deque()
        self._item_count = asyncio.Semaphore(0)

    def put_item(self, item: Event | Signal) -> None:
        if item not in self._items:
            self._items.append(item)
            self._item_count.release()

    async def get_item(self) -> Event | Signal:
        await self._item_count.acquire()
        return self._items.popleft()
