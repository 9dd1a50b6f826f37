import asyncio

import pytest
from sqlmodel import func, select

from fillgate.core.database import create_engine, create_read_engine

TERMINATION_TIMEOUT_MS = 60_000


@pytest.fixture(params=[create_engine, create_read_engine])
async def engine(request, settings):
    engine = request.param(settings)
    yield engine
    await engine.dispose()


async def get_backend_pid(engine):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.pg_backend_pid()))


async def test_pool_reuses_an_open_connection(engine):
    assert await get_backend_pid(engine) == await get_backend_pid(engine)


async def test_pool_replaces_a_connection_that_the_server_closed(engine, factory):
    closed_pid = await get_backend_pid(engine)
    async with factory.session_factory() as session:
        await session.exec(select(func.pg_terminate_backend(closed_pid, TERMINATION_TIMEOUT_MS)))

    assert await get_backend_pid(engine) != closed_pid


async def test_new_caller_does_not_overtake_a_waiting_one(settings):
    engine = create_engine(settings, pool_size=1)
    connection = await engine.connect()
    waiting_task = asyncio.create_task(get_backend_pid(engine))
    await connection.scalar(select(1))

    await connection.close()
    await get_backend_pid(engine)

    assert waiting_task.done()
    await engine.dispose()
