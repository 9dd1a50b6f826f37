import pytest

from tests.support.live_server import start_live_server


@pytest.fixture(scope="module")
async def server(settings):
    async with start_live_server(settings) as client:
        yield client


@pytest.fixture
async def filler(factory):
    return await factory.get_default_user("filler")


@pytest.fixture
async def token(factory, filler):
    return await factory.create_token(filler)
