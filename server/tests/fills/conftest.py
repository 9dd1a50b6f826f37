import pytest


@pytest.fixture
def post_fill(factory, filler_client):
    """Return a function that admits a vehicle and posts its fill. It takes the arguments of `build_fill_request`."""

    async def post_fill_request(**values):
        return await filler_client.post("/fills", json=await factory.build_fill_request(**values))

    return post_fill_request


@pytest.fixture
def create_receipt(post_fill):
    async def create_fill_receipt(**values):
        return (await post_fill(**values)).raise_for_status().json()

    return create_fill_receipt


@pytest.fixture
def post_void(incharge_client):
    """Return a function that voids `receipt`. Further keyword arguments form the replacement."""

    async def post_void_request(receipt, *, client=incharge_client, **replacement):
        body = {"reason": "Mistyped", "replacement": replacement or None}
        return await client.post(f"/fills/{receipt['id']}/void", json=body)

    return post_void_request


@pytest.fixture
async def handover(factory, location):
    return await factory.create_handover()
