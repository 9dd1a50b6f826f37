import asyncio
from datetime import UTC, datetime

import pytest

from fillgate.core.clock import get_business_date, get_current_time
from fillgate.core.database import lock_row
from fillgate.locations.models import Location, ReceiptCounter
from tests.support.locks import wait_until_blocking


@pytest.mark.usefixtures("set_clock_to_noon")
async def test_concurrent_first_fills_of_the_day_get_gapless_numbers(factory, filler_client):
    bodies = [await factory.build_fill_request() for _ in range(20)]

    responses = await asyncio.gather(*(filler_client.post("/fills", json=body) for body in bodies))

    suffixes = sorted(response.json()["receiptNo"][-5:] for response in responses)
    assert suffixes == [f"-{sequence:04}" for sequence in range(1, 21)]


async def test_sequence_restarts_at_midnight_in_the_time_zone_of_the_location(factory, create_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 31, 18, 29, 59, tzinfo=UTC), tick=False)
    location = await factory.create_location(code="DEL", time_zone="Asia/Kolkata")
    client = await create_client(await factory.create_user(locations=[location]))

    january_response = await client.post("/fills", json=await factory.build_fill_request(location=location))
    time_machine.shift(1)
    february_response = await client.post("/fills", json=await factory.build_fill_request(location=location))

    assert january_response.json()["receiptNo"] == "DEL-20270131-0001"
    assert february_response.json()["receiptNo"] == "DEL-20270201-0001"


@pytest.mark.usefixtures("set_clock_to_noon")
async def test_sequence_grows_a_digit_after_9999(factory, location, create_receipt):
    business_date = get_business_date(get_current_time(), location.time_zone)
    await factory.save_row(ReceiptCounter(location_id=location.id, business_date=business_date, last_sequence=9999))

    assert (await create_receipt())["receiptNo"] == f"IKJ-{business_date:%Y%m%d}-10000"


async def test_first_receipt_uses_a_concurrently_changed_location_code(factory, location, filler_client):
    body = await factory.build_fill_request()

    async with factory.session_factory.begin() as session:
        (await lock_row(session, Location, location.id)).code = "NEW"
        fill_task = asyncio.create_task(filler_client.post("/fills", json=body))
        await wait_until_blocking(session)

    assert (await fill_task).json()["receiptNo"].startswith("NEW-")
