import asyncio

from redis import RedisError
from redis.asyncio import Redis
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.health.schemas import Health, ServiceStatus

REDIS_TIMEOUT_SECONDS = 0.5


async def get_health(session: AsyncSession, redis: Redis) -> Health:
    """Probe both services. A database error propagates and becomes a 503 response."""
    # Redis is probed first, so its timeout holds no database connection.
    redis_status = await get_redis_status(redis)
    await session.exec(select(1))
    return Health(database=ServiceStatus.OK, redis=redis_status)


async def get_redis_status(redis: Redis) -> ServiceStatus:
    try:
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await redis.ping()
    except (RedisError, OSError):
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK
