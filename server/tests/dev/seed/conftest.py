"""These tests only read, so they share one seeded database."""

from datetime import UTC, datetime, timedelta

import pytest

from fillgate.access.models import User
from fillgate.main import create_app
from fillgate_dev.seed.database import seed_database
from fillgate_dev.seed.users import LOGIN_EMAILS
from tests.support.databases import create_migrated_database

# 00:20 on 10 March in Lagos: the history spans two months, and today has barely begun.
SEED_TIME = datetime(2027, 3, 9, 23, 20, tzinfo=UTC)


@pytest.fixture(scope="session")
async def app(settings):
    with create_migrated_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        async with app.router.lifespan_context(app):
            async with app.state.session_factory.begin() as session:
                await seed_database(session, SEED_TIME)
            yield app


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(SEED_TIME + timedelta(minutes=1))


@pytest.fixture
def create_login_client(create_client, factory):
    """Return a function that creates a client signed in as the test login of `role`."""

    async def create_role_client(role):
        [user] = await factory.list_rows(User, email=LOGIN_EMAILS[role])
        return await create_client(user)

    return create_role_client


@pytest.fixture
async def admin_client(create_login_client):
    return await create_login_client("admin")
