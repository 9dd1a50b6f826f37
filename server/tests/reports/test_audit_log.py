from decimal import Decimal
from uuid import uuid4

import pytest

from fillgate.audit.schemas import AuditDetails, FieldChange


async def list_entries(client, path="/audit-log", **params):
    return (await client.get(path, params=params)).raise_for_status().json()["items"]


async def list_subjects(client, path="/audit-log", **params):
    return [entry["subject"] for entry in await list_entries(client, path, **params)]


async def test_pages_run_from_newest_to_oldest(admin_client, create_audit_row):
    for subject in ("first", "second", "third"):
        await create_audit_row(subject)

    page = (await admin_client.get("/audit-log", params={"limit": 2})).json()

    assert [entry["subject"] for entry in page["items"]] == ["third", "second"]
    assert await list_subjects(admin_client, cursor=page["nextCursor"]) == ["first"]


async def test_entry_names_its_user_and_location(admin_client, factory, location, create_audit_row):
    user = await factory.create_user(name="Ngozi Eze")
    await create_audit_row("ABC-123", user_id=user.id, location_id=location.id)

    [entry] = await list_entries(admin_client)

    assert (
        entry.items() >= {"userName": "Ngozi Eze", "locationName": "Ikeja Station", "timeZone": "Africa/Lagos"}.items()
    )


async def test_entry_has_typed_details(admin_client, create_audit_row):
    change = FieldChange(field="active", old_value=True, new_value=False)
    await create_audit_row("ABC-123", details=AuditDetails(changes=[change], quantity_kg=Decimal("10.5")))

    [entry] = await list_entries(admin_client)

    assert entry["details"]["changes"] == [{"field": "active", "oldValue": True, "newValue": False}]
    assert entry["details"]["quantityKg"] == "10.500"


async def test_gate_entry_row_carries_its_vehicle_id(admin_client, factory, create_audit_row):
    gate_entry = await factory.create_gate_entry()
    await create_audit_row("ABC-123", "gate_entry.allowed", entity_id=gate_entry.id)

    [entry] = await list_entries(admin_client)

    assert entry["vehicleId"] == str(gate_entry.vehicle_id)


@pytest.mark.parametrize("parameter", ["userId", "entity", "entityId"])
async def test_filter_selects_matching_rows(admin_client, factory, create_audit_row, parameter):
    user, entity_id = await factory.create_user(), uuid4()
    await create_audit_row("matching", "fill.created", user_id=user.id, entity_id=entity_id)
    await create_audit_row("other")
    values = {"userId": str(user.id), "entity": "fill", "entityId": str(entity_id)}

    assert await list_subjects(admin_client, **{parameter: values[parameter]}) == ["matching"]


async def test_time_range_includes_its_start_and_excludes_its_end(admin_client, create_audit_row):
    for subject in ("12:00", "12:01", "12:02"):
        await create_audit_row(subject)

    subjects = await list_subjects(admin_client, startAt="2027-03-10T12:01+01:00", endAt="2027-03-10T12:02+01:00")

    assert subjects == ["12:01"]


@pytest.mark.parametrize(
    ("start_at", "expected_status"),
    [("2027-03-10T12:00", 422), ("0001-01-01T00:00+23:00", 422), ("2027-03-10T12:00+23:00", 200)],
)
async def test_time_is_validated(admin_client, start_at, expected_status):
    assert (await admin_client.get("/audit-log", params={"startAt": start_at})).status_code == expected_status


async def test_activity_holds_vehicle_gate_and_fill_rows(incharge_client, location, create_audit_row):
    for action in ("vehicle.approved", "gate_entry.allowed", "fill.created", "location.updated"):
        await create_audit_row(action, action, location_id=location.id)

    subjects = await list_subjects(incharge_client, "/activity")

    assert subjects == ["fill.created", "gate_entry.allowed", "vehicle.approved"]


async def test_activity_covers_only_assigned_locations(incharge_client, factory, location, create_audit_row):
    await create_audit_row("assigned", location_id=location.id)
    await create_audit_row("other", location_id=(await factory.create_location()).id)

    assert await list_subjects(incharge_client, "/activity") == ["assigned"]


async def test_activity_of_an_unassigned_location_is_forbidden(incharge_client, factory):
    params = {"locationId": str((await factory.create_location()).id)}

    assert (await incharge_client.get("/activity", params=params)).status_code == 403


async def test_vehicle_history_holds_only_the_rows_of_that_vehicle(incharge_client, factory, create_audit_row):
    vehicle = await factory.create_vehicle()
    await create_audit_row("matching", entity_id=vehicle.id)
    await create_audit_row("other")

    assert await list_subjects(incharge_client, f"/vehicles/{vehicle.id}/history") == ["matching"]


async def test_vehicle_history_of_an_unassigned_location_is_forbidden(incharge_client, factory):
    vehicle = await factory.create_vehicle(location=await factory.create_location())

    assert (await incharge_client.get(f"/vehicles/{vehicle.id}/history")).status_code == 403


async def test_vehicle_history_refuses_the_id_of_another_entity(incharge_client, location):
    assert (await incharge_client.get(f"/vehicles/{location.id}/history")).status_code == 404
