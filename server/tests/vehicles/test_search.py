from datetime import UTC, date, datetime
from uuid import UUID

import pytest

OWN_ID = UUID(int=1)
OTHER_ID = UUID(int=2)


async def list_reg_numbers(client, **params):
    response = await client.get("/vehicles", params=params)
    return [item["regNumber"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("abc123", ["ABC-123"]),
        ("b-c 1", ["ABC-123"]),
        ("ÉMEKA", ["ABC-123"]),
        ("+234 (801) 555", ["ABC-123"]),
        ("%", ["XYZ-789"]),
        ("_", []),
        ("-", []),
        ("\\", []),
        ("  ", ["XYZ-789", "ABC-123"]),
    ],
)
async def test_search_matches_number_owner_or_phone(admin_client, factory, text, expected):
    await factory.create_vehicle(reg_number="ABC-123", owner_name="Chidi Émeka", owner_phone="+2348015550100")
    await factory.create_vehicle(reg_number="XYZ-789", owner_name="100% Cabs")

    assert await list_reg_numbers(admin_client, q=text) == expected


@pytest.mark.parametrize("params", [{"q": "a" * 101}, {"limit": 101}])
async def test_query_beyond_limit_is_refused(admin_client, params):
    response = await admin_client.get("/vehicles", params=params)

    assert response.json()["fieldErrors"].keys() == params.keys()


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["THIRD", "SECOND", "FIRST"]),
        ({"order": "oldest"}, ["FIRST", "SECOND", "THIRD"]),
        ({"status": "pending"}, ["FIRST", "THIRD"]),
        ({"status": "pending", "order": "newest"}, ["THIRD", "FIRST"]),
    ],
)
async def test_list_is_ordered_by_submission_time(admin_client, factory, params, expected):
    for reg_number, status in [("FIRST", "pending"), ("SECOND", "approved"), ("THIRD", "pending")]:
        await factory.create_vehicle(reg_number=reg_number, status=status)

    assert await list_reg_numbers(admin_client, **params) == expected


async def test_cursor_continues_list(admin_client, factory):
    vehicles = [await factory.create_vehicle() for _ in range(3)]
    first_page = (await admin_client.get("/vehicles", params={"limit": 2})).json()

    assert await list_reg_numbers(admin_client, cursor=first_page["nextCursor"]) == [vehicles[0].reg_number]


async def test_list_covers_only_assigned_locations(create_client, factory):
    locations = [await factory.create_location() for _ in range(3)]
    for index, location in enumerate(locations):
        await factory.create_vehicle(location=location, reg_number=f"LOC-{index}")
    client = await create_client(await factory.create_user(role="incharge", locations=locations[:2]))

    assert await list_reg_numbers(client) == ["LOC-1", "LOC-0"]


async def test_location_filter(admin_client, factory):
    await factory.create_vehicle()
    vehicle = await factory.create_vehicle(location=await factory.create_location())

    assert await list_reg_numbers(admin_client, locationId=str(vehicle.location_id)) == [vehicle.reg_number]


async def test_mine_excludes_submissions_of_other_registrars(registrar_client, factory):
    await factory.create_vehicle(submitted_by=(await factory.create_user(role="registrar")).id)
    vehicle = await factory.create_vehicle()

    assert await list_reg_numbers(registrar_client, mine=True) == [vehicle.reg_number]


@pytest.mark.parametrize(
    ("status", "expected"),
    [("overdue", {"YESTERDAY"}), ("due_soon", {"TODAY", "DAY-30", "TODAY-UTC"}), ("valid", {"DAY-31"})],
)
async def test_cylinder_test_status_uses_date_of_each_location(create_client, factory, time_machine, status, expected):
    time_machine.move_to(datetime(2027, 2, 28, 23, 30, tzinfo=UTC))  # 1 March in Africa/Lagos
    due_dates = {
        "YESTERDAY": date(2027, 2, 28),
        "TODAY": date(2027, 3, 1),
        "DAY-30": date(2027, 3, 31),
        "DAY-31": date(2027, 4, 1),
        "NO-DATE": None,
    }
    for reg_number, due_on in due_dates.items():
        await factory.create_vehicle(reg_number=reg_number, cylinder_test_due_on=due_on)
    utc_location = await factory.create_location(time_zone="UTC")
    await factory.create_vehicle(reg_number="TODAY-UTC", cylinder_test_due_on=date(2027, 2, 28), location=utc_location)
    client = await create_client(await factory.get_default_user("admin"))

    response = await client.get("/vehicles", params={"cylinderTestStatus": status})

    statuses = {item["regNumber"]: item["cylinderTestStatus"] for item in response.json()["items"]}
    assert statuses == dict.fromkeys(expected, status)


async def test_counts_apply_filters(admin_client, factory):
    account = await factory.create_account()
    await factory.create_vehicle()
    for status in ("pending", "pending", "suspended"):
        await factory.create_vehicle(account=account, status=status)

    response = await admin_client.get("/vehicles/counts", params={"accountId": str(account.id)})

    assert response.json() == {"pending": 2, "approved": 0, "rejected": 0, "suspended": 1, "total": 3}


async def test_counts_exclude_unassigned_locations(incharge_client, factory):
    await factory.create_vehicle()
    await factory.create_vehicle(location=await factory.create_location())

    assert (await incharge_client.get("/vehicles/counts")).json()["total"] == 1


@pytest.mark.parametrize(
    ("stored_client_key", "params", "expected"),
    [
        (None, {"regNumber": "ABC-124"}, True),
        (None, {"regNumber": "abc 123"}, False),
        (None, {"regNumber": "ABC-123", "excludeVehicleId": str(OWN_ID)}, True),
        (None, {"regNumber": "ABC-123", "excludeVehicleId": str(OTHER_ID)}, False),
        (OWN_ID, {"regNumber": "ABC-123", "clientKey": str(OWN_ID)}, True),
        (OWN_ID, {"regNumber": "ABC-123", "clientKey": str(OTHER_ID)}, False),
        (None, {"regNumber": "ABC-123", "clientKey": str(OTHER_ID)}, False),
    ],
)
async def test_reg_number_availability_covers_all_locations(
    registrar_client, factory, stored_client_key, params, expected
):
    other_location = await factory.create_location()
    await factory.create_vehicle(id=OWN_ID, client_key=stored_client_key, reg_number="ABC-123", location=other_location)

    response = await registrar_client.get("/vehicles/reg-number-availability", params=params)

    assert response.json() == {"available": expected}
