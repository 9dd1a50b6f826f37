"""Runs Redis commands after the commit and outside the request, so Redis never fails or stalls one."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Coroutine

from arq import ArqRedis
from redis import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

logger = logging.getLogger(__name__)

COMMAND_TIMEOUT_SECONDS = 2
COMMANDS_KEY = "redis_commands"
MESSAGES_KEY = "redis_messages"

RedisCommand = Callable[[ArqRedis], Awaitable[object]]


def run_after_commit(session: AsyncSession, command: RedisCommand) -> None:
    """Schedule `command` for after the commit of `session`. A rollback discards it."""
    session.info.setdefault(COMMANDS_KEY, []).append(command)


def publish_after_commit(session: AsyncSession, channel: str, message: str) -> None:
    """Publish `message` after the commit of `session`. Equal messages that are still pending are published once."""
    session.info.setdefault(MESSAGES_KEY, []).append((channel, message))


async def await_reply(reply: Awaitable[object]) -> bool:
    """Return whether Redis answered within `COMMAND_TIMEOUT_SECONDS`."""
    try:
        async with asyncio.timeout(COMMAND_TIMEOUT_SECONDS):
            await reply
    except (RedisError, OSError) as error:
        logger.warning("Redis command dropped: %r", error)
        return False
    return True


class Dispatcher:
    def __init__(self, redis: ArqRedis) -> None:
        self._redis = redis
        # The event loop holds only weak references to tasks.
        self._tasks: set[asyncio.Task[object]] = set()
        self._pending_messages: list[tuple[str, str]] = []
        self._publisher_task: asyncio.Task[object] | None = None

    def dispatch_commands(self, session: AsyncSession) -> None:
        """Start the commands and messages scheduled on the committed `session` without waiting for them."""
        for command in session.info.pop(COMMANDS_KEY, ()):
            self._start_task(await_reply(command(self._redis)))
        for message in session.info.pop(MESSAGES_KEY, ()):
            if message not in self._pending_messages:
                self._pending_messages.append(message)
        # One task publishes them all. Under load, a task per request times out waiting for the Redis pool's lock.
        if self._pending_messages and (self._publisher_task is None or self._publisher_task.done()):
            self._publisher_task = self._start_task(self._publish_pending_messages())

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)

    def _start_task(self, coroutine: Coroutine[object, object, object]) -> asyncio.Task[object]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return task

    async def _publish_pending_messages(self) -> None:
        while self._pending_messages:
            if not await await_reply(self._redis.publish(*self._pending_messages.pop(0))):
                self._pending_messages.clear()
