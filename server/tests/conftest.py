"""Requests commit on pooled connections, as in production, so `asyncio.gather` produces real races."""

import os
import secrets
from contextlib import AsyncExitStack
from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from sqlmodel import SQLModel

from fillgate.core.settings import Settings
from fillgate.main import create_app
from tests.support.databases import create_migrated_database
from tests.support.factory import Factory
from tests.support.live_server import build_environment
from tests.support.mail import MailServer


@pytest.fixture(scope="session")
def settings():
    with create_migrated_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15"),
            secret_key=secrets.token_hex(32),
            currency="NGN",
            mail_from="Fillgate <fillgate@example.com>",
            smtp_host="127.0.0.1",
            smtp_port=1025,
            smtp_security="none",
        )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(running_app):
    """The application on an empty database."""
    yield running_app
    await running_app.state.dispatcher.wait_until_idle()
    async with running_app.state.session_factory.begin() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await session.exec(table.delete())


@pytest.fixture
def factory(app, settings):
    return Factory(app.state.session_factory, settings)


@pytest.fixture
async def location(factory):
    """The location that the role fixtures are assigned to and that factory rows belong to by default."""
    return await factory.get_default_location()


@pytest.fixture
async def create_client(app, factory):
    """Return a function that creates a client signed in as `user`, or an anonymous one."""
    async with AsyncExitStack() as stack:

        async def create_user_client(user=None):
            headers = {"Authorization": f"Bearer {await factory.create_token(user)}"} if user else {}
            client = AsyncClient(transport=ASGITransport(app), base_url="http://fillgate", headers=headers)
            return await stack.enter_async_context(client)

        yield create_user_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def admin_client(create_client, factory):
    return await create_client(await factory.get_default_user("admin"))


@pytest.fixture
async def registrar_client(create_client, factory):
    return await create_client(await factory.get_default_user("registrar"))


@pytest.fixture
async def incharge_client(create_client, factory):
    return await create_client(await factory.get_default_user("incharge"))


@pytest.fixture
async def entry_client(create_client, factory):
    return await create_client(await factory.get_default_user("entry"))


@pytest.fixture
async def filler_client(create_client, factory):
    return await create_client(await factory.get_default_user("filler"))


@pytest.fixture
async def mail_server(app):
    server = MailServer(app)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
def set_valid_environment(settings, monkeypatch):
    for name, value in build_environment(settings, {}).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def set_clock_to_noon(time_machine):
    """Keep a test within one business date. The clock starts at 12:00 in Lagos and keeps running."""
    time_machine.move_to(datetime(2027, 3, 10, 11, tzinfo=UTC))
