import asyncio

import pytest

from fillgate.audit.models import AuditLog

LOCATION_BODY = {"code": "LEK", "name": "Lekki", "timeZone": "Africa/Lagos"}


async def test_first_price_is_current_immediately(admin_client):
    response = await admin_client.post("/locations", json=LOCATION_BODY | {"pricePerKgMinor": 50_000})

    price = response.json()["currentPrice"]
    assert (response.status_code, price["pricePerKgMinor"], price["currency"]) == (201, 50_000, "NGN")


async def test_first_price_is_optional(admin_client):
    assert (await admin_client.post("/locations", json=LOCATION_BODY)).json()["currentPrice"] is None


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("code", " lekki123 ", "LEKKI123"),
        ("timeZone", "america/new york", "America/New_York"),
        ("timeZone", "Asia/Calcutta", "Asia/Calcutta"),
    ],
)
async def test_valid_field_is_normalised(admin_client, field, value, expected):
    response = await admin_client.post("/locations", json=LOCATION_BODY | {field: value})

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", ""),
        ("code", "A" * 9),
        ("code", "LE-K"),
        ("name", "a" * 121),
        ("timeZone", "Africa"),
        ("timeZone", "localtime"),
        ("pricePerKgMinor", 0),
    ],
)
async def test_invalid_field_is_named_in_error(admin_client, field, value):
    response = await admin_client.post("/locations", json=LOCATION_BODY | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_concurrent_requests_with_one_code_create_one_location(admin_client):
    responses = await asyncio.gather(*(admin_client.post("/locations", json=LOCATION_BODY) for _ in range(2)))

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (201, "LEK"),
        (409, "duplicate_location_code"),
    }


@pytest.mark.parametrize("body", [{"code": "NEW"}, {"name": "Ikeja North"}, {"timeZone": "UTC"}, {"active": False}])
async def test_update_changes_only_given_field(admin_client, location, body):
    original = (await admin_client.get(f"/locations/{location.id}")).json()

    updated = (await admin_client.patch(f"/locations/{location.id}", json=body)).json()

    assert {field: updated[field] for field in (*LOCATION_BODY, "active") if updated[field] != original[field]} == body


@pytest.mark.parametrize("field", ["code", "name", "timeZone", "active"])
async def test_update_refuses_null(admin_client, location, field):
    response = await admin_client.patch(f"/locations/{location.id}", json={field: None})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_update_refuses_code_of_another_location(admin_client, factory, location):
    await factory.create_location(code="LEK")

    response = await admin_client.patch(f"/locations/{location.id}", json={"code": "lek"})

    assert response.json()["code"] == "duplicate_location_code"


async def test_code_is_locked_by_first_receipt(admin_client, factory, location):
    await factory.create_fill()

    response = await admin_client.patch(f"/locations/{location.id}", json={"code": "NEW"})

    assert (response.status_code, response.json()["code"]) == (409, "location_code_locked")


async def test_unchanged_locked_code_does_not_block_update(admin_client, factory, location):
    await factory.create_fill()

    response = await admin_client.patch(f"/locations/{location.id}", json={"code": "ikj", "name": "Ikeja North"})

    assert (response.json()["name"], response.json()["isCodeLocked"]) == ("Ikeja North", True)


async def test_changes_are_audited(admin_client, factory):
    location = (await admin_client.post("/locations", json=LOCATION_BODY)).json()
    await admin_client.patch(f"/locations/{location['id']}", json={"active": False})

    assert [row.action for row in await factory.list_rows(AuditLog)] == ["location.created", "location.updated"]


async def test_list_has_current_price_and_active_arm_count(admin_client, factory):
    await factory.create_arm()
    await factory.create_arm(active=False)
    await factory.create_location(name="apapa", price_per_kg_minor=None)

    response = await admin_client.get("/locations")

    rows = [(item["name"], item["pricePerKgMinor"], item["armCount"]) for item in response.json()["items"]]
    assert rows == [("apapa", None, 0), ("Ikeja Station", 50_000, 1)]


@pytest.mark.usefixtures("location")
@pytest.mark.parametrize("params", [{"q": "EKK"}, {"q": "lk1"}, {"active": False}])
async def test_list_applies_filter(admin_client, factory, params):
    await factory.create_location(name="Lekki", code="LK1", active=False)

    response = await admin_client.get("/locations", params=params)

    assert [item["name"] for item in response.json()["items"]] == ["Lekki"]


async def test_list_covers_only_assigned_locations(filler_client, factory):
    await factory.create_location()

    assert [item["code"] for item in (await filler_client.get("/locations")).json()["items"]] == ["IKJ"]
