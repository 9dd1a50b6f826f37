import asyncio

from sqlalchemy import text

BLOCKED_LOCK_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_until_blocking(session):
    """Return when another connection waits for a lock that `session` holds."""
    async with asyncio.timeout(30):
        while (await session.exec(BLOCKED_LOCK_QUERY)).first() is None:
            pass
