"""Runs Redis commands after the commit and outside the request, so Redis never fails or stalls one."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

from arq import ArqRedis
from redis import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

logger = logging.getLogger(__name__)

COMMAND_TIMEOUT_SECONDS = 2
SESSION_INFO_KEY = "redis_commands"

RedisCommand = Callable[[ArqRedis], Awaitable[object]]


def run_after_commit(session: AsyncSession, command: RedisCommand) -> None:
    """Schedule `command` for after the commit of `session`. A rollback discards it."""
    session.info.setdefault(SESSION_INFO_KEY, []).append(command)


class Dispatcher:
    def __init__(self, redis: ArqRedis) -> None:
        self._redis = redis
        # The event loop holds only weak references to tasks.
        self._tasks: set[asyncio.Task[None]] = set()

    def dispatch_commands(self, session: AsyncSession) -> None:
        """Start the commands scheduled on the committed `session` without waiting for them."""
        if commands := session.info.pop(SESSION_INFO_KEY, None):
            task = asyncio.create_task(self._run_commands(commands))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)

    async def _run_commands(self, commands: list[RedisCommand]) -> None:
        try:
            async with asyncio.timeout(COMMAND_TIMEOUT_SECONDS):
                for command in commands:
                    await command(self._redis)
        except (RedisError, OSError) as error:
            logger.warning("Redis command dropped: %r", error)
