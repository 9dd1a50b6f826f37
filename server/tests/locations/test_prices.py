import asyncio
from datetime import datetime, timedelta

import pytest

from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time


def get_future_time(*, hours):
    return get_current_time() + timedelta(hours=hours)


async def post_price(client, location, **fields):
    return await client.post(f"/locations/{location.id}/prices", json={"pricePerKgMinor": 52_000} | fields)


async def get_current_and_scheduled_amounts(client, location):
    detail = (await client.get(f"/locations/{location.id}")).json()
    return detail["currentPrice"]["pricePerKgMinor"], [price["pricePerKgMinor"] for price in detail["scheduledPrices"]]


async def test_price_without_time_takes_effect_immediately(admin_client, location):
    await post_price(admin_client, location)

    assert await get_current_and_scheduled_amounts(admin_client, location) == (52_000, [])


async def test_scheduled_prices_are_listed_earliest_first(admin_client, location):
    for hours, amount in [(2, 54_000), (1, 53_000)]:
        effective_from = get_future_time(hours=hours).isoformat()
        await post_price(admin_client, location, pricePerKgMinor=amount, effectiveFrom=effective_from)

    assert await get_current_and_scheduled_amounts(admin_client, location) == (50_000, [53_000, 54_000])


async def test_scheduled_price_is_current_at_its_effective_time(admin_client, location, time_machine):
    effective_from = get_future_time(hours=1).replace(microsecond=0)
    await post_price(admin_client, location, effectiveFrom=effective_from.isoformat())

    time_machine.move_to(effective_from, tick=False)

    assert await get_current_and_scheduled_amounts(admin_client, location) == (52_000, [])


async def test_backdated_price_is_refused(admin_client, location):
    one_minute_ago = get_current_time() - timedelta(minutes=1)

    response = await post_price(admin_client, location, effectiveFrom=one_minute_ago.isoformat())

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["effectiveFrom"])


async def test_start_of_current_minute_is_stored_as_current_time(admin_client, location, time_machine):
    now = get_future_time(hours=1).replace(second=40, microsecond=0)
    time_machine.move_to(now, tick=False)

    response = await post_price(admin_client, location, effectiveFrom=now.replace(second=0).isoformat())

    assert datetime.fromisoformat(response.json()["effectiveFrom"]) == now


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("pricePerKgMinor", 0),
        ("pricePerKgMinor", 500.5),
        ("pricePerKgMinor", 10**13 + 1),
        ("effectiveFrom", "2999-01-01T00:00:00"),
        ("effectiveFrom", "0001-01-01T00:00:00+14:00"),
        ("effectiveFrom", "9999-12-31T23:59:59-12:00"),
    ],
)
async def test_invalid_field_is_named_in_error(admin_client, location, field, value):
    response = await post_price(admin_client, location, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_cancelled_price_never_takes_effect(admin_client, factory, location, time_machine):
    price = await factory.create_price(location, 52_000, effective_from=get_future_time(hours=1))

    await admin_client.post(f"/prices/{price.id}/cancel")
    time_machine.move_to(get_future_time(hours=2))

    assert await get_current_and_scheduled_amounts(admin_client, location) == (50_000, [])


async def test_effective_price_cannot_be_cancelled(admin_client, factory, location):
    price = await factory.create_price(location, 52_000)

    response = await admin_client.post(f"/prices/{price.id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "price_already_effective")


async def test_repeated_cancellation_succeeds_and_is_audited_once(admin_client, factory, location):
    price = (await post_price(admin_client, location, effectiveFrom=get_future_time(hours=1).isoformat())).json()
    await admin_client.post(f"/prices/{price['id']}/cancel")

    response = await admin_client.post(f"/prices/{price['id']}/cancel")

    actions = [row.action for row in await factory.list_rows(AuditLog)]
    assert response.status_code == 200
    assert actions == ["location.price_created", "location.price_cancelled"]


async def test_history_has_status_of_each_price_latest_first(admin_client, factory, location):
    await factory.create_price(location, 51_000)
    await factory.create_price(location, 52_000, effective_from=get_future_time(hours=1))
    await factory.create_price(
        location, 53_000, effective_from=get_future_time(hours=2), cancelled_at=get_current_time()
    )

    response = await admin_client.get(f"/locations/{location.id}/prices")

    assert [item["status"] for item in response.json()["items"]] == ["cancelled", "scheduled", "current", "superseded"]


async def test_concurrent_repeats_schedule_one_price(admin_client, location):
    effective_from = get_future_time(hours=1).isoformat()

    responses = await asyncio.gather(
        *(post_price(admin_client, location, effectiveFrom=effective_from) for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_current_and_scheduled_amounts(admin_client, location) == (50_000, [52_000])


async def test_cancelled_price_can_be_scheduled_again(admin_client, location):
    effective_from = get_future_time(hours=1).isoformat()
    price = (await post_price(admin_client, location, effectiveFrom=effective_from)).json()
    await admin_client.post(f"/prices/{price['id']}/cancel")

    await post_price(admin_client, location, effectiveFrom=effective_from)

    assert await get_current_and_scheduled_amounts(admin_client, location) == (50_000, [52_000])


async def test_overridden_price_can_be_scheduled_again(admin_client, location, time_machine):
    effective_from = get_future_time(hours=1).replace(microsecond=0)
    for amount in (52_000, 53_000, 52_000):
        await post_price(admin_client, location, pricePerKgMinor=amount, effectiveFrom=effective_from.isoformat())

    time_machine.move_to(effective_from, tick=False)

    assert await get_current_and_scheduled_amounts(admin_client, location) == (52_000, [])


async def test_repeated_immediate_price_returns_the_current_one(admin_client, location):
    price = (await post_price(admin_client, location)).json()

    assert (await post_price(admin_client, location)).json() == price
