import csv
from datetime import UTC, datetime

import pytest

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}
FILL_TIME = datetime(2026, 3, 5, 12, tzinfo=UTC)


async def export_rows(client, **query):
    response = (await client.get("/receipts.csv", params=MARCH | query)).raise_for_status()
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_export_has_local_times_and_major_units(factory, admin_client):
    await factory.create_fill(at=FILL_TIME)

    [row] = await export_rows(admin_client)

    assert (row["Date and time"], row["Quantity (kg)"], row["Amount"]) == ("2026-03-05 13:00:00", "10.500", "5250.00")


@pytest.mark.parametrize(
    ("name", "expected"), [('North "Big", Ltd', 'North "Big", Ltd'), ("दिल्ली", "दिल्ली"), ("=1+1", "'=1+1")]
)
async def test_account_name_stays_text_in_one_cell(factory, admin_client, name, expected):
    await factory.create_fill(at=FILL_TIME, account=await factory.create_account(name=name, balance_minor=600_000))

    assert [row["Account"] for row in await export_rows(admin_client)] == [expected]


async def test_export_marks_void_receipts(factory, admin_client, post_void):
    fill = await factory.create_fill(at=FILL_TIME)
    await post_void({"id": fill.id}, quantityKg="4", paymentType="cash")

    rows = await export_rows(admin_client)

    assert [(row["Status"], row["Void reason"]) for row in rows] == [("Valid", ""), ("Void", "Mistyped")]


async def test_export_applies_the_search_term(factory, admin_client):
    await factory.create_fill(at=FILL_TIME)
    fill = await factory.create_fill(at=FILL_TIME)

    assert [row["Receipt number"] for row in await export_rows(admin_client, q=fill.reg_number)] == [fill.receipt_no]


@pytest.mark.parametrize("query", [{}, MARCH | {"endDate": "2027-03-02"}, MARCH | {"endDate": "2026-02-28"}])
async def test_export_requires_a_range_of_1_to_366_days(admin_client, query):
    assert (await admin_client.get("/receipts.csv", params=query)).status_code == 422


async def test_export_of_an_unassigned_location_is_refused(factory, incharge_client):
    query = MARCH | {"locationId": str((await factory.create_location()).id)}

    assert (await incharge_client.get("/receipts.csv", params=query)).status_code == 403
