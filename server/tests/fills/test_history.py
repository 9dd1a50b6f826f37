from datetime import datetime

import pytest

from fillgate.core.clock import get_current_time
from fillgate.fills import history


async def list_receipt_numbers(client, **query):
    """Return the numbers on all pages."""
    page = (await client.get("/receipts", params=query)).raise_for_status().json()
    numbers = [item["receiptNo"] for item in page["items"]]
    if page["nextCursor"] is None:
        return numbers
    return numbers + await list_receipt_numbers(client, **query | {"cursor": page["nextCursor"]})


async def test_each_role_lists_its_receipts_newest_first(factory, filler_client, incharge_client, admin_client):
    other_filler = await factory.create_user()
    fills = [
        await factory.create_fill(filler=other_filler, location=await factory.create_location()),
        await factory.create_fill(filler=other_filler),
        await factory.create_fill(),
    ]
    numbers = [fill.receipt_no for fill in reversed(fills)]

    assert await list_receipt_numbers(filler_client) == numbers[:1]
    assert await list_receipt_numbers(incharge_client) == numbers[:2]
    assert await list_receipt_numbers(admin_client) == numbers


@pytest.mark.parametrize("parameter", ["locationId", "vehicleId", "paymentType", "voided"])
async def test_filter_selects_only_matching_receipts(factory, admin_client, parameter):
    await factory.create_fill()
    fill = await factory.create_fill(
        location=await factory.create_location(), payment_type="credit", voided_at=get_current_time()
    )
    values = {"locationId": fill.location_id, "vehicleId": fill.vehicle_id, "paymentType": "credit", "voided": True}

    assert await list_receipt_numbers(admin_client, **{parameter: str(values[parameter])}) == [fill.receipt_no]


async def test_handover_filter_selects_the_covered_receipts(factory, admin_client, handover):
    await factory.create_fill()
    fill = await factory.create_fill(handover_id=handover.id)

    assert await list_receipt_numbers(admin_client, handoverId=str(handover.id)) == [fill.receipt_no]


@pytest.mark.parametrize(
    ("time_zone", "offset"), [("Asia/Kolkata", "+05:30"), ("Pacific/Kiritimati", "+14:00"), ("Etc/GMT+12", "-12:00")]
)
async def test_date_range_is_inclusive_in_the_time_zone_of_the_location(factory, admin_client, time_zone, offset):
    location = await factory.create_location(code="DEL", time_zone=time_zone)
    for local_time in ("2025-12-31T23:59:59.5", "2026-01-01T00:00", "2026-01-31T23:59:59.5", "2026-02-01T00:00"):
        await factory.create_fill(location=location, at=datetime.fromisoformat(local_time + offset))

    numbers = await list_receipt_numbers(admin_client, startDate="2026-01-01", endDate="2026-01-31")

    assert numbers == ["DEL-20260131-0001", "DEL-20260101-0001"]


@pytest.mark.parametrize("term", ["ABC-987-QZ", "abc 987", "c98", "987qz", "ab", "qz", "z"])
async def test_search_matches_part_of_a_registration_number(factory, filler_client, term):
    await factory.create_fill()
    fill = await factory.create_fill(vehicle=await factory.create_vehicle(reg_number="ABC-987-QZ"))

    assert await list_receipt_numbers(filler_client, q=term) == [fill.receipt_no]


@pytest.mark.parametrize("term", ["IKJ-20260305-0002", "ikj 20260305 0002", "0305-0002", "0002"])
async def test_search_matches_part_of_a_receipt_number(factory, filler_client, term):
    for _ in range(2):
        await factory.create_fill(at=datetime.fromisoformat("2026-03-05T12:00Z"))

    assert await list_receipt_numbers(filler_client, q=term) == ["IKJ-20260305-0002"]


@pytest.mark.parametrize("term", ["%", "___", ".*", "\\", "[", "北京", "ZZZ"])
async def test_wildcard_or_absent_term_matches_nothing(factory, filler_client, term):
    await factory.create_fill()

    assert await list_receipt_numbers(filler_client, q=term) == []


async def test_search_excludes_the_receipts_of_other_fillers(factory, filler_client):
    fill = await factory.create_fill(filler=await factory.create_user())

    assert await list_receipt_numbers(filler_client, q=fill.receipt_no) == []


async def test_search_pages_include_matches_outside_the_window(factory, filler_client, monkeypatch):
    monkeypatch.setattr(history, "SEARCH_WINDOW_ROW_COUNT", 3)
    vehicle = await factory.create_vehicle(reg_number="ABC-987")
    vehicles = (vehicle, vehicle, None, None, None, vehicle, vehicle, vehicle)
    fills = [await factory.create_fill(vehicle=fill_vehicle) for fill_vehicle in vehicles]

    numbers = await list_receipt_numbers(filler_client, q="abc", limit=2)

    assert numbers == [fill.receipt_no for fill in reversed(fills) if fill.vehicle_id == vehicle.id]


async def test_widened_window_returns_each_match_once(factory, filler_client, monkeypatch):
    monkeypatch.setattr(history, "SEARCH_WINDOW_ROW_COUNT", 4)
    vehicle = await factory.create_vehicle(reg_number="ABC-987")
    fills = [await factory.create_fill(vehicle=vehicle if index % 4 else None) for index in range(12)]

    numbers = await list_receipt_numbers(filler_client, q="abc", limit=4)

    assert numbers == [fill.receipt_no for fill in reversed(fills) if fill.vehicle_id == vehicle.id]


async def test_filler_lists_their_receipt_of_a_location_that_is_no_longer_assigned(factory, filler_client):
    fill = await factory.create_fill(location=await factory.create_location())

    assert await list_receipt_numbers(filler_client) == [fill.receipt_no]
