"""The records are created once, in a transaction that never commits, and each request is rolled back."""

import pytest
from httpx import ASGITransport, AsyncClient

from fillgate.access.models import SignInMethod
from fillgate.core.database import create_engine, create_session_factory
from fillgate.main import create_app
from tests.access_matrix.records import create_records
from tests.access_matrix.routes import ROLES
from tests.support.factory import Factory


@pytest.fixture(scope="module")
async def connection(settings):
    engine = create_engine(settings)
    async with engine.connect() as connection:
        await connection.begin()
        yield connection
    await engine.dispose()


@pytest.fixture(scope="module")
def factory(connection, settings):
    session_factory = create_session_factory(connection.engine)
    session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
    return Factory(session_factory, settings)


@pytest.fixture(scope="module")
async def client(settings, factory):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        app.state.session_factory = app.state.read_session_factory = factory.session_factory
        async with AsyncClient(transport=ASGITransport(app), base_url="http://fillgate") as client:
            yield client


@pytest.fixture(scope="module")
async def other_location(factory):
    return await factory.create_location()


@pytest.fixture(scope="module")
async def headers_by_caller(factory, other_location):
    """The request headers of each (role, condition). An Admin is assigned no location."""
    headers = {}
    for role in ROLES:
        users = {
            "author": await factory.get_default_user(role),
            "assigned location": await factory.create_user(role=role),
            "other location": await factory.create_user(
                role=role, locations=[] if role == "admin" else [other_location]
            ),
            "disabled": await factory.create_user(role=role, status="disabled"),
        }
        for condition, user in users.items():
            # A code session may set a password without the current one.
            token = await factory.create_token(user, SignInMethod.CODE)
            headers[role, condition] = {"Authorization": f"Bearer {token}"}
    return headers | {(None, "no token"): {}}


@pytest.fixture(scope="module")
async def placeholders(factory, client, headers_by_caller, other_location):
    values = await create_records(factory)
    response = await client.get("/cash-handovers/pending", headers=headers_by_caller["admin", "author"])
    [pending_handover] = response.json()["items"]
    return values | {"other_location_id": other_location.id, "count_marker": pending_handover["countMarker"]}
