from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import Engine, event

from fillgate.core.clock import get_business_date, get_current_time


async def test_card_has_vehicle_fields_without_owner(entry_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle(photo_ids=[uuid4()], cylinder_test_due_on=date(2999, 3, 14))

    scan = await scan_vehicle(entry_client, vehicle)

    assert scan["vehicle"] == {
        "id": str(vehicle.id),
        "regNumber": vehicle.reg_number,
        "type": "car",
        "makeModel": "Toyota Corolla",
        "cylinderKg": "14.000",
        "status": "approved",
        "cylinderTestDueOn": "2999-03-14",
        "cylinderTestStatus": "valid",
        "photoUrl": vehicle.photo_urls[0],
        "lastFillAt": None,
        "timeZone": "Africa/Lagos",
    }


@pytest.mark.parametrize("status", ["approved", "pending", "rejected", "suspended"])
async def test_result_follows_status(entry_client, factory, scan_vehicle, status):
    vehicle = await factory.create_vehicle(status=status)

    assert (await scan_vehicle(entry_client, vehicle))["result"] == status


@pytest.mark.parametrize(
    ("days_until_due", "expected"),
    [(60, ("approved", "valid")), (0, ("approved", "due_soon")), (-1, ("test_overdue", "overdue"))],
)
@pytest.mark.usefixtures("set_clock_to_noon")
async def test_result_follows_cylinder_test(entry_client, factory, location, scan_vehicle, days_until_due, expected):
    today = get_business_date(get_current_time(), location.time_zone)
    vehicle = await factory.create_vehicle(cylinder_test_due_on=today + timedelta(days=days_until_due))

    scan = await scan_vehicle(entry_client, vehicle)

    assert (scan["result"], scan["vehicle"]["cylinderTestStatus"]) == expected


@pytest.mark.parametrize(
    ("values", "expected_result"),
    [
        ({}, "already_inside"),
        ({"status": "pending"}, "already_inside"),
        ({"status": "rejected"}, "already_inside"),
        ({"cylinder_test_due_on": date(2020, 1, 1)}, "already_inside"),
        ({"status": "suspended"}, "suspended"),
    ],
)
async def test_only_suspension_overrides_open_entry(filler_client, factory, scan_vehicle, values, expected_result):
    vehicle = await factory.create_vehicle(**values)
    entry = await factory.create_gate_entry(vehicle=vehicle)

    scan = await scan_vehicle(filler_client, vehicle)

    assert (scan["result"], scan["gateEntry"]["id"]) == (expected_result, str(entry.id))


async def test_expired_entry_is_ignored(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle()
    await factory.create_gate_entry(vehicle=vehicle, at=get_current_time() - timedelta(hours=6, seconds=1))

    scan = await scan_vehicle(filler_client, vehicle)

    assert (scan["result"], scan["gateEntry"]) == ("approved", None)


async def test_open_entry_at_another_location_is_ignored(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle()
    await factory.create_gate_entry(vehicle=vehicle, location=await factory.create_location())

    scan = await scan_vehicle(filler_client, vehicle)

    assert (scan["result"], scan["gateEntry"]) == ("approved", None)


@pytest.mark.parametrize(
    ("role", "expected_fields"),
    [
        ("admin", {"account"}),
        ("registrar", set()),
        ("entry", {"gateEntry"}),
        ("filler", {"account", "gateEntry", "pricePerKgMinor"}),
    ],
)
async def test_role_receives_only_its_fields(create_client, factory, scan_vehicle, role, expected_fields):
    vehicle = await factory.create_vehicle(account=await factory.create_account())
    await factory.create_gate_entry(vehicle=vehicle)

    scan = await scan_vehicle(await create_client(await factory.get_default_user(role)), vehicle)

    assert {field for field in ("account", "gateEntry", "pricePerKgMinor") if scan[field]} == expected_fields


async def test_filler_receives_available_funds(filler_client, factory, scan_vehicle):
    account = await factory.create_account(kind="credit", credit_limit_minor=1_000_000, balance_minor=300_000)

    scan = await scan_vehicle(filler_client, await factory.create_vehicle(account=account))

    assert scan["account"] == {"name": account.name, "kind": "credit", "availableMinor": 700_000}


async def test_price_is_that_of_scanning_location(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle(location=await factory.create_location(price_per_kg_minor=99_900))

    assert (await scan_vehicle(filler_client, vehicle))["pricePerKgMinor"] == 50_000


async def test_last_fill_is_newest_non_void_fill(entry_client, factory, scan_vehicle):
    vehicle, now = await factory.create_vehicle(), get_current_time()
    await factory.create_fill(vehicle=vehicle, at=now - timedelta(days=2))
    fill = await factory.create_fill(vehicle=vehicle, at=now - timedelta(days=1))
    await factory.create_fill(vehicle=vehicle, voided_at=now)
    await factory.create_fill()

    scan = await scan_vehicle(entry_client, vehicle)

    assert datetime.fromisoformat(scan["vehicle"]["lastFillAt"]) == fill.at


@pytest.mark.parametrize(("age_minutes", "is_offered"), [(1, True), (61, False)])
async def test_own_receipt_is_offered_for_an_hour(filler_client, factory, scan_vehicle, age_minutes, is_offered):
    vehicle = await factory.create_vehicle()
    fill = await factory.create_fill(vehicle=vehicle, at=get_current_time() - timedelta(minutes=age_minutes))

    scan = await scan_vehicle(filler_client, vehicle)

    assert scan["recentReceiptId"] == (str(fill.id) if is_offered else None)


async def test_receipt_of_other_filler_is_not_offered(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle()
    await factory.create_fill(vehicle=vehicle, filler=await factory.create_user())

    assert (await scan_vehicle(filler_client, vehicle))["recentReceiptId"] is None


async def test_receipt_is_not_offered_after_new_entry(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle()
    await factory.create_fill(vehicle=vehicle)
    await factory.create_gate_entry(vehicle=vehicle)

    assert (await scan_vehicle(filler_client, vehicle))["recentReceiptId"] is None


async def test_scan_runs_one_statement_after_authentication(filler_client, factory, scan_vehicle):
    vehicle = await factory.create_vehicle(account=await factory.create_account())
    statements = []

    @event.listens_for(Engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    await scan_vehicle(filler_client, vehicle)
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2
