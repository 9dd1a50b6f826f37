import pytest


async def list_completed_steps(client):
    return {
        field
        for field, value in (await client.get("/reports/setup")).raise_for_status().json().items()
        if value is True
    }


async def test_empty_company_has_no_completed_step(admin_client):
    assert await list_completed_steps(admin_client) == set()


@pytest.mark.parametrize(
    ("factory_method", "expected_steps"),
    [
        ("create_location", {"hasLocation", "hasPrice"}),
        ("create_arm", {"hasLocation", "hasPrice", "hasArm"}),
        ("create_user", {"hasLocation", "hasPrice", "hasUsers"}),
        ("create_tag", {"hasTags"}),
    ],
)
async def test_created_rows_complete_their_steps(admin_client, factory, factory_method, expected_steps):
    await getattr(factory, factory_method)()

    assert await list_completed_steps(admin_client) == expected_steps


async def test_cancelled_price_does_not_complete_the_price_step(admin_client, factory, now):
    await factory.create_price(await factory.create_location(price_per_kg_minor=None), 50_000, cancelled_at=now)

    assert await list_completed_steps(admin_client) == {"hasLocation"}


async def test_steps_open_an_active_location(admin_client, factory):
    await factory.create_location(active=False)
    location = await factory.create_location()

    assert (await admin_client.get("/reports/setup")).json()["locationId"] == str(location.id)
