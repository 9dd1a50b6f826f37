from datetime import datetime, timedelta

import pytest

from fillgate.core.clock import get_current_time


async def get_queue(client, location):
    return (await client.get("/queue", params={"locationId": str(location.id)})).json()


async def test_items_are_oldest_first(filler_client, factory, location):
    newer_entry = await factory.create_gate_entry()
    older_entry = await factory.create_gate_entry(at=get_current_time() - timedelta(hours=5))

    queue = await get_queue(filler_client, location)

    assert [item["gateEntry"]["id"] for item in queue["items"]] == [str(older_entry.id), str(newer_entry.id)]


async def test_queue_has_only_open_entries_of_location(filler_client, factory, location):
    await factory.create_gate_entry(at=get_current_time() - timedelta(hours=6, seconds=1))
    await factory.create_gate_entry(state="filled")
    await factory.create_gate_entry(state="expired")
    await factory.create_gate_entry(decision="rejected", state=None)
    await factory.create_gate_entry(location=await factory.create_location())

    assert (await get_queue(filler_client, location))["items"] == []


@pytest.mark.parametrize("status", ["approved", "pending", "suspended"])
async def test_item_equals_scan_of_its_vehicle(filler_client, factory, location, scan_vehicle, status):
    vehicle = await factory.create_vehicle(status=status, account=await factory.create_account(balance_minor=300_000))
    await factory.create_fill(vehicle=vehicle)
    await factory.create_gate_entry(vehicle=vehicle)
    scan = await scan_vehicle(filler_client, vehicle)

    queue = await get_queue(filler_client, location)

    assert queue["items"] == [{field: scan[field] for field in ("result", "vehicle", "account", "gateEntry")}]


async def test_queue_has_current_price_and_next_price_time(filler_client, factory, location):
    now = get_current_time()
    await factory.create_price(location, 51_000, effective_from=now + timedelta(hours=1), cancelled_at=now)
    await factory.create_price(location, 52_000, effective_from=now + timedelta(hours=2))
    await factory.create_price(location, 53_000, effective_from=now + timedelta(hours=3))

    queue = await get_queue(filler_client, location)

    assert queue["pricePerKgMinor"] == 50_000
    assert datetime.fromisoformat(queue["nextPriceEffectiveFrom"]) == now + timedelta(hours=2)


async def test_missing_price_is_null(create_client, factory):
    location = await factory.create_location(price_per_kg_minor=None)

    queue = await get_queue(await create_client(await factory.create_user(locations=[location])), location)

    assert (queue["pricePerKgMinor"], queue["nextPriceEffectiveFrom"]) == (None, None)


async def test_fill_count_covers_own_non_void_fills_of_local_day(create_client, factory, location, time_machine):
    local_midnight = datetime.fromisoformat("2027-01-31T23:00:00Z")
    time_machine.move_to(local_midnight + timedelta(minutes=30))
    await factory.create_fill(at=local_midnight)
    await factory.create_fill(at=local_midnight - timedelta(seconds=1))
    await factory.create_fill(voided_at=get_current_time())
    await factory.create_fill(filler=await factory.create_user())
    await factory.create_fill(location=await factory.create_location())

    queue = await get_queue(await create_client(await factory.get_default_user("filler")), location)

    assert queue["todayFillCount"] == 1
