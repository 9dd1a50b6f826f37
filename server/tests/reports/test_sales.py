from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

TODAY = {"startDate": "2027-03-10", "endDate": "2027-03-10"}
LAST_THREE_DAYS = {"startDate": "2027-03-08", "endDate": "2027-03-10"}


async def fetch_report(client, params):
    return (await client.get("/reports/sales", params=params)).raise_for_status().json()


def list_amounts(rows, key):
    return [(row[key], row["amountMinor"]) for row in rows]


async def test_totals_sum_the_fills_of_the_period(admin_client, create_sale):
    await create_sale(quantity_kg="10.5")
    await create_sale(quantity_kg="4")

    report = await fetch_report(admin_client, TODAY)

    assert report["totals"] == {"fillCount": 2, "quantityKg": "14.500", "amountMinor": 725_000}


async def test_company_without_locations_has_zero_totals(admin_client):
    report = await fetch_report(admin_client, TODAY)

    assert report["totals"] == report["previousTotals"] == {"fillCount": 0, "quantityKg": "0.000", "amountMinor": 0}


@pytest.mark.parametrize(("start_date", "end_date"), [("2027-01-01", "2027-01-31"), ("2027-02-01", "2027-02-28")])
async def test_months_divide_at_local_midnight(admin_client, create_sale, start_date, end_date):
    await create_sale("2027-01-31T23:59:59.5+01:00", "4")
    await create_sale("2027-02-01T00:00+01:00", "4")

    report = await fetch_report(admin_client, {"startDate": start_date, "endDate": end_date})

    assert report["totals"]["amountMinor"] == 200_000


async def test_series_has_a_bucket_for_each_day(admin_client, create_sale):
    await create_sale("2027-03-09T10:00+01:00")

    series = (await fetch_report(admin_client, LAST_THREE_DAYS))["series"]

    assert list_amounts(series, "businessDate") == [("2027-03-08", 0), ("2027-03-09", 50_000), ("2027-03-10", 0)]


async def test_series_of_one_day_has_a_bucket_for_each_local_hour(admin_client, factory, create_sale):
    await create_sale("2027-03-09T23:59+01:00")
    await create_sale("2027-03-10T00:10+01:00")
    await create_sale("2027-03-10T00:10+05:30", location=await factory.create_location(time_zone="Asia/Kolkata"))

    series = (await fetch_report(admin_client, TODAY))["series"]

    assert list_amounts(series, "hour") == [(0, 100_000), *((hour, 0) for hour in range(1, 24))]


async def test_hour_follows_daylight_saving_in_a_zone_named_like_an_abbreviation(admin_client, factory, create_sale):
    await create_sale("2026-07-01T00:10+02:00", location=await factory.create_location(time_zone="CET"))

    series = (await fetch_report(admin_client, {"startDate": "2026-07-01", "endDate": "2026-07-01"}))["series"]

    assert list_amounts(series, "hour")[0] == (0, 50_000)


async def test_unfinished_period_is_compared_up_to_the_same_time(admin_client, create_sale):
    await create_sale("2027-03-04T23:59+01:00", "1")
    await create_sale("2027-03-05T18:00+01:00", "2")
    await create_sale("2027-03-07T11:59+01:00", "4")
    await create_sale("2027-03-07T12:01+01:00", "8")

    report = await fetch_report(admin_client, LAST_THREE_DAYS)

    assert report["previousTotals"]["quantityKg"] == "6.000"


async def test_finished_period_is_compared_with_whole_days(admin_client, create_sale):
    await create_sale("2027-03-08T23:59+01:00", "1")
    await create_sale("2027-03-09T00:00+01:00", "2")

    report = await fetch_report(admin_client, {"startDate": "2027-03-09", "endDate": "2027-03-09"})

    assert report["previousTotals"]["quantityKg"] == "1.000"


async def test_comparison_keeps_the_local_time_across_daylight_saving(admin_client, factory, create_sale, time_machine):
    location = await factory.create_location(time_zone="America/New_York")
    await create_sale("2027-03-13T11:59-05:00", "1", location=location)
    await create_sale("2027-03-13T12:01-05:00", "2", location=location)
    time_machine.move_to(datetime(2027, 3, 14, 16, tzinfo=UTC))

    report = await fetch_report(admin_client, {"startDate": "2027-03-14", "endDate": "2027-03-14"})

    assert report["previousTotals"]["quantityKg"] == "1.000"


async def test_payment_breakdown_lists_every_type(admin_client, factory, create_sale):
    await create_sale(quantity_kg="2", account=await factory.create_account(kind="credit"))
    await create_sale()

    rows = (await fetch_report(admin_client, TODAY))["byPaymentType"]

    assert list_amounts(rows, "paymentType") == [("cash", 50_000), ("credit", 100_000), ("advance", 0)]


@pytest.mark.parametrize(
    ("breakdown", "key", "attribute"),
    [
        ("byLocation", "locationName", "location_name"),
        ("byArm", "armId", "arm_id"),
        ("byFiller", "fillerName", "filler_name"),
    ],
)
async def test_breakdown_is_ordered_by_amount(admin_client, factory, create_sale, breakdown, key, attribute):
    small_fill = await create_sale()
    large_fill = await create_sale(
        quantity_kg="2", location=await factory.create_location(), filler=await factory.create_user()
    )

    rows = (await fetch_report(admin_client, TODAY))[breakdown]

    expected = [(str(getattr(fill, attribute)), fill.amount_minor) for fill in (large_fill, small_fill)]
    assert list_amounts(rows, key) == expected


async def test_inactive_location_is_listed_only_with_sales(admin_client, factory, create_sale):
    await create_sale(location=await factory.create_location(name="Closed today", active=False))
    await factory.create_location(name="Closed last year", active=False)

    rows = (await fetch_report(admin_client, TODAY))["byLocation"]

    assert list_amounts(rows, "locationName") == [("Closed today", 50_000), ("Ikeja Station", 0)]


async def test_void_fill_leaves_the_report_as_without_it(admin_client, location, create_sale):
    expected = await fetch_report(admin_client, TODAY)
    fill = await create_sale()

    await admin_client.post(f"/fills/{fill.id}/void", json={"reason": "No gas delivered"})

    assert await fetch_report(admin_client, TODAY) == expected


async def test_vehicles_inside_are_the_open_unexpired_entries(incharge_client, factory, now):
    await factory.create_gate_entry()
    await factory.create_gate_entry(at=now - timedelta(hours=6, seconds=1))
    await factory.create_gate_entry(state="filled")
    await factory.create_gate_entry(location=await factory.create_location())

    assert (await fetch_report(incharge_client, TODAY))["vehiclesInsideCount"] == 1


async def test_incharge_report_covers_only_assigned_locations(incharge_client, factory, create_sale):
    await create_sale()
    expected = await fetch_report(incharge_client, TODAY)
    other_location = await factory.create_location()

    await create_sale(location=other_location)
    await create_sale("2027-03-09T08:00+01:00", location=other_location)

    assert await fetch_report(incharge_client, TODAY) == expected


async def test_location_id_selects_one_location(admin_client, factory, location, create_sale):
    await create_sale()
    await create_sale(location=await factory.create_location())

    report = await fetch_report(admin_client, TODAY | {"locationId": str(location.id)})

    assert report["totals"]["fillCount"] == 1


async def test_unassigned_location_is_forbidden(incharge_client, factory):
    params = TODAY | {"locationId": str((await factory.create_location()).id)}

    assert (await incharge_client.get("/reports/sales", params=params)).status_code == 403


@pytest.mark.parametrize(
    ("params", "expected_status"),
    [
        ({"locationId": str(uuid4())}, 404),
        ({"startDate": "2027-03-11"}, 422),
        ({"startDate": "2026-03-09"}, 422),
        ({"startDate": "2026-03-10"}, 200),
    ],
)
async def test_query_is_validated(admin_client, params, expected_status):
    assert (await admin_client.get("/reports/sales", params=TODAY | params)).status_code == expected_status
