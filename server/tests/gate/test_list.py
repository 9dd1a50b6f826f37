from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from fillgate.core.clock import get_current_time


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


async def test_row_describes_vehicle_and_deciding_user(incharge_client, factory, location):
    vehicle = await factory.create_vehicle(photo_ids=[uuid4(), uuid4()])
    entry = await factory.create_gate_entry(vehicle=vehicle)

    [item] = (await incharge_client.get("/gate-entries")).json()["items"]

    assert datetime.fromisoformat(item.pop("at")) == entry.at
    assert item == {
        "id": str(entry.id),
        "vehicleId": str(vehicle.id),
        "regNumber": vehicle.reg_number,
        "vehicleType": "car",
        "makeModel": "Toyota Corolla",
        "photoUrl": vehicle.photo_urls[0],
        "locationId": str(location.id),
        "decision": "allowed",
        "reason": None,
        "state": "open",
        "byUser": str(entry.by_user),
        "byUserName": (await factory.get_default_user("entry")).name,
        "timeZone": "Africa/Lagos",
    }


async def test_pages_are_newest_first(entry_client, factory):
    entry_ids = [str((await factory.create_gate_entry()).id) for _ in range(3)]

    first_page = await entry_client.get("/gate-entries", params={"limit": 2})
    second_page = await entry_client.get("/gate-entries", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_ids(first_page) + get_item_ids(second_page) == entry_ids[::-1]


async def test_list_omits_unassigned_locations(entry_client, factory):
    await factory.create_gate_entry(location=await factory.create_location())

    assert get_item_ids(await entry_client.get("/gate-entries")) == []


@pytest.mark.parametrize(("state", "expected_count"), [("open", 1), ("filled", 1), ("expired", 2)])
async def test_state_filter_computes_expiry(entry_client, factory, state, expected_count):
    expired_time = get_current_time() - timedelta(hours=6, seconds=1)
    await factory.create_gate_entry()
    await factory.create_gate_entry(at=expired_time)
    await factory.create_gate_entry(state="expired")
    await factory.create_gate_entry(state="filled", at=expired_time)
    await factory.create_gate_entry(decision="rejected", state=None, at=expired_time)

    response = await entry_client.get("/gate-entries", params={"state": state})

    assert [item["state"] for item in response.json()["items"]] == [state] * expected_count


async def test_decision_filter_selects_rejections(entry_client, factory):
    await factory.create_gate_entry()
    rejection = await factory.create_gate_entry(decision="rejected", state=None)

    response = await entry_client.get("/gate-entries", params={"decision": "rejected"})

    assert get_item_ids(response) == [str(rejection.id)]


async def test_today_starts_at_local_midnight(create_client, factory, location, time_machine):
    local_midnight = datetime.fromisoformat("2027-01-31T18:30:00Z")
    time_machine.move_to(local_midnight + timedelta(hours=1))
    await factory.update_row(location, time_zone="Asia/Kolkata")
    await factory.create_gate_entry(at=local_midnight - timedelta(seconds=1))
    entry = await factory.create_gate_entry(at=local_midnight)
    client = await create_client(await factory.get_default_user("entry"))

    response = await client.get("/gate-entries", params={"locationId": str(location.id), "today": True})

    assert get_item_ids(response) == [str(entry.id)]
    assert response.json()["todayCounts"] == {"allowed": 1, "rejected": 0}


@pytest.mark.usefixtures("set_clock_to_noon")
async def test_today_counts_cover_location_regardless_of_filters(entry_client, factory, location):
    await factory.create_gate_entry()
    await factory.create_gate_entry(state="filled")
    await factory.create_gate_entry(decision="rejected", state=None)
    await factory.create_gate_entry(location=await factory.create_location())
    params = {"locationId": str(location.id), "today": True, "decision": "allowed", "state": "open", "limit": 1}

    response = await entry_client.get("/gate-entries", params=params)

    assert response.json()["todayCounts"] == {"allowed": 2, "rejected": 1}


async def test_today_requires_location(entry_client):
    response = await entry_client.get("/gate-entries", params={"today": True})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["locationId"])
