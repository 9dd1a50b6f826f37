import asyncio
from datetime import date
from uuid import UUID

import pytest

from fillgate.audit.models import AuditLog

ACCOUNT_ID = UUID(int=1)
UNKNOWN_ID = UUID(int=2)
EDITS_WITH_REVIEW = [
    ("admin", "regNumber", "NEW-1"),
    ("admin", "cylinderKg", "20.000"),
    ("registrar", "regNumber", "NEW-1"),
    ("registrar", "cylinderKg", "20.000"),
    ("registrar", "cylinderTestDueOn", "2030-01-01"),
    ("registrar", "accountId", str(ACCOUNT_ID)),
]
EDITS_WITHOUT_REVIEW = [
    ("admin", "cylinderTestDueOn", "2030-01-01"),
    ("admin", "accountId", str(ACCOUNT_ID)),
    ("registrar", "ownerName", "Ada Obi"),
    ("registrar", "ownerPhone", "0700000001"),
    ("registrar", "type", "bus"),
    ("registrar", "makeModel", "Kia Rio"),
]


@pytest.fixture(autouse=True)
async def account(factory):
    return await factory.create_account(id=ACCOUNT_ID, name="Lagoon Transit")


@pytest.fixture
def patch_vehicle(create_client, factory):
    async def patch_as_role(vehicle, role, fields):
        client = await create_client(await factory.get_default_user(role))
        return await client.patch(f"/vehicles/{vehicle.id}", json={"version": vehicle.version} | fields)

    return patch_as_role


@pytest.mark.parametrize(("role", "field", "value"), EDITS_WITH_REVIEW)
async def test_reviewed_field_returns_approved_vehicle_to_pending(patch_vehicle, factory, role, field, value):
    response = await patch_vehicle(await factory.create_vehicle(), role, {field: value})

    assert response.json().items() >= {field: value, "status": "pending", "version": 2}.items()


@pytest.mark.parametrize(("role", "field", "value"), EDITS_WITH_REVIEW)
async def test_reviewed_field_is_refused_while_suspended(patch_vehicle, factory, role, field, value):
    response = await patch_vehicle(await factory.create_vehicle(status="suspended"), role, {field: value})

    assert response.json()["code"] == "invalid_status_transition"


@pytest.mark.parametrize("status", ["approved", "suspended"])
@pytest.mark.parametrize(("role", "field", "value"), EDITS_WITHOUT_REVIEW)
async def test_other_field_keeps_status(patch_vehicle, factory, status, role, field, value):
    response = await patch_vehicle(await factory.create_vehicle(status=status), role, {field: value})

    assert response.json().items() >= {field: value, "status": status, "version": 2}.items()


async def test_vehicle_that_returns_to_pending_is_last_in_queue(patch_vehicle, incharge_client, factory):
    vehicle = await factory.create_vehicle(reg_number="OLD-1")
    await factory.create_vehicle(status="pending", reg_number="NEW-1")

    await patch_vehicle(vehicle, "registrar", {"cylinderKg": 20})

    queue = await incharge_client.get("/vehicles", params={"status": "pending"})
    assert [item["regNumber"] for item in queue.json()["items"]] == ["NEW-1", "OLD-1"]


async def test_rejected_vehicle_stays_rejected_through_edit(patch_vehicle, factory):
    vehicle = await factory.create_vehicle(status="rejected", reject_reason="Wrong number")

    response = await patch_vehicle(vehicle, "registrar", {"regNumber": "NEW-1"})

    assert (response.json()["status"], response.json()["rejectReason"]) == ("rejected", "Wrong number")


async def test_equal_values_are_not_a_change(patch_vehicle, factory, location):
    vehicle = await factory.create_vehicle(reg_number="ABC-123")
    fields = {"regNumber": "abc-123", "cylinderKg": 14, "accountId": None, "locationId": str(location.id)}

    response = await patch_vehicle(vehicle, "registrar", fields)

    assert (response.json()["status"], response.json()["version"]) == ("approved", 1)


@pytest.mark.parametrize("field", ["accountId", "cylinderTestDueOn"])
async def test_null_clears_optional_field(patch_vehicle, factory, account, field):
    vehicle = await factory.create_vehicle(account=account, cylinder_test_due_on=date(2030, 1, 1))

    response = await patch_vehicle(vehicle, "admin", {field: None})

    assert response.json()[field] is None


@pytest.mark.parametrize(
    "field", ["regNumber", "ownerName", "ownerPhone", "type", "makeModel", "cylinderKg", "locationId"]
)
async def test_null_is_refused_for_required_field(patch_vehicle, factory, field):
    response = await patch_vehicle(await factory.create_vehicle(), "admin", {field: None})

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("field", ["accountId", "locationId"])
async def test_unknown_reference_is_refused(patch_vehicle, factory, field):
    response = await patch_vehicle(await factory.create_vehicle(), "admin", {field: str(UNKNOWN_ID)})

    assert response.status_code == 404


async def test_reg_number_of_another_vehicle_is_refused(patch_vehicle, factory):
    await factory.create_vehicle(reg_number="ABC-123")
    vehicle = await factory.create_vehicle()

    response = await patch_vehicle(vehicle, "admin", {"regNumber": "abc123", "accountId": str(ACCOUNT_ID)})

    assert response.json()["code"] == "duplicate_reg_number"


async def test_one_of_two_concurrent_edits_is_stale(patch_vehicle, factory):
    vehicle = await factory.create_vehicle()

    responses = await asyncio.gather(*(patch_vehicle(vehicle, "admin", {"ownerName": name}) for name in ("Ada", "Obi")))

    assert {response.json().get("code") for response in responses} == {None, "stale_version"}


async def test_audit_row_has_old_and_new_display_values(patch_vehicle, factory):
    lekki = await factory.create_location(name="Lekki")
    fields = {"cylinderKg": 20, "accountId": str(ACCOUNT_ID), "locationId": str(lekki.id)}

    await patch_vehicle(await factory.create_vehicle(), "admin", fields)

    [row] = await factory.list_rows(AuditLog)
    assert {change["field"]: (change["old_value"], change["new_value"]) for change in row.details["changes"]} == {
        "status": ("approved", "pending"),
        "location": ("Ikeja Station", "Lekki"),
        "account": (None, "Lagoon Transit"),
        "cylinderKg": ("14.000", "20.000"),
    }


async def test_moved_vehicle_keeps_status(patch_vehicle, factory):
    lekki = await factory.create_location(name="Lekki")

    response = await patch_vehicle(await factory.create_vehicle(), "admin", {"locationId": str(lekki.id)})

    assert (response.json()["locationName"], response.json()["status"]) == ("Lekki", "approved")


async def test_vehicle_cannot_move_to_inactive_location(patch_vehicle, factory):
    inactive_location = await factory.create_location(active=False)

    response = await patch_vehicle(await factory.create_vehicle(), "admin", {"locationId": str(inactive_location.id)})

    assert response.json()["code"] == "location_inactive"


async def test_registrar_cannot_move_vehicle_between_assigned_locations(create_client, factory, location):
    lekki = await factory.create_location()
    client = await create_client(await factory.create_user(role="registrar", locations=[location, lekki]))
    vehicle = await factory.create_vehicle()

    response = await client.patch(f"/vehicles/{vehicle.id}", json={"version": 1, "locationId": str(lekki.id)})

    assert response.status_code == 403
