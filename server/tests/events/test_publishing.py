"""Changes that affect more than the location of their audit row."""

from unittest.mock import AsyncMock

import pytest

from fillgate.core.events import Event


@pytest.fixture
def list_published_events(app, monkeypatch):
    publish = AsyncMock()
    monkeypatch.setattr(app.state.redis, "publish", publish)

    async def list_events():
        await app.state.dispatcher.wait_until_idle()
        return [Event.model_validate_json(call.args[1], by_alias=True) for call in publish.await_args_list]

    return list_events


async def test_account_fill_publishes_an_account_event_to_every_location(filler_client, factory, list_published_events):
    account = await factory.create_account(balance_minor=600_000)
    body = await factory.build_fill_request(account=account, payment_type="advance")

    await filler_client.post("/fills", json=body)

    assert Event(topic="account", location_id=None) in await list_published_events()


async def test_moved_vehicle_publishes_an_event_to_both_locations(admin_client, factory, list_published_events):
    vehicle, new_location = await factory.create_vehicle(), await factory.create_location()

    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"version": 1, "locationId": str(new_location.id)})

    assert {event.location_id for event in await list_published_events()} == {vehicle.location_id, new_location.id}
