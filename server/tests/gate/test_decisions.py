import asyncio
from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time
from fillgate.gate.models import GateEntry
from fillgate.gate.service import expire_entry


async def test_allow_creates_open_entry(entry_client, factory, allow_body):
    response = await entry_client.post("/gate-entries", json=allow_body)

    [entry] = await factory.list_rows(GateEntry, state="open")
    assert (response.status_code, response.json()["id"], response.json()["state"]) == (201, str(entry.id), "open")


async def test_allow_is_audited(entry_client, factory, allow_body, vehicle, location):
    await entry_client.post("/gate-entries", json=allow_body)

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.subject, row.location_id) == ("gate_entry.allowed", vehicle.reg_number, location.id)


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
async def test_allow_refuses_unapproved_vehicle(entry_client, factory, allow_body, vehicle, status):
    await factory.update_row(vehicle, status=status)

    response = await entry_client.post("/gate-entries", json=allow_body)

    assert (response.status_code, response.json()["code"]) == (409, "vehicle_not_approved")
    assert await factory.list_rows(GateEntry) == []


async def test_allow_admits_vehicle_registered_elsewhere(entry_client, factory, allow_body, vehicle):
    await factory.update_row(vehicle, location_id=(await factory.create_location()).id)

    assert (await entry_client.post("/gate-entries", json=allow_body)).status_code == 201


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-31T18:29:59Z", (201, None)), ("2027-01-31T18:30:00Z", (409, "cylinder_test_overdue"))],
)
async def test_cylinder_test_is_overdue_from_next_local_day(
    create_client, factory, allow_body, vehicle, location, time_machine, now, expected
):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    await factory.update_row(location, time_zone="Asia/Kolkata")
    await factory.update_row(vehicle, cylinder_test_due_on=date(2027, 1, 31))
    client = await create_client(await factory.get_default_user("entry"))

    response = await client.post("/gate-entries", json=allow_body)

    assert (response.status_code, response.json().get("code")) == expected


async def test_allow_refuses_vehicle_that_is_inside(entry_client, factory, allow_body, vehicle, time_machine):
    entry = await factory.create_gate_entry(vehicle=vehicle, at=get_current_time().replace(microsecond=0))
    time_machine.move_to(entry.at + timedelta(hours=6), tick=False)

    response = await entry_client.post("/gate-entries", json=allow_body)

    assert (response.status_code, response.json()["code"]) == (409, "already_inside")


async def test_open_entry_elsewhere_does_not_block_allow(entry_client, factory, allow_body, vehicle):
    await factory.create_gate_entry(vehicle=vehicle, location=await factory.create_location())

    assert (await entry_client.post("/gate-entries", json=allow_body)).status_code == 201


async def test_filled_vehicle_can_enter_again(entry_client, factory, allow_body, vehicle):
    await factory.create_fill(vehicle=vehicle)

    assert (await entry_client.post("/gate-entries", json=allow_body)).status_code == 201


async def test_allow_expires_entry_older_than_six_hours(entry_client, factory, allow_body, vehicle):
    old_entry = await factory.create_gate_entry(vehicle=vehicle, at=get_current_time() - timedelta(hours=6, seconds=1))

    response = await entry_client.post("/gate-entries", json=allow_body)

    assert response.status_code == 201
    assert (await factory.reload_row(old_entry)).state == "expired"


async def test_expiry_does_not_overwrite_filled_state(factory):
    entry = await factory.create_gate_entry(state="filled")

    async with factory.session_factory.begin() as session:
        await expire_entry(session, entry.id)

    assert (await factory.reload_row(entry)).state == "filled"


@pytest.mark.parametrize("has_expired_entry", [False, True])
async def test_concurrent_allows_create_one_open_entry(create_client, factory, allow_body, vehicle, has_expired_entry):
    if has_expired_entry:
        await factory.create_gate_entry(vehicle=vehicle, at=get_current_time() - timedelta(hours=7))
    clients = [await create_client(await factory.create_user(role="entry")) for _ in range(6)]

    responses = await asyncio.gather(
        *(client.post("/gate-entries", json=allow_body | {"clientKey": str(uuid4())}) for client in clients)
    )

    assert [response.json()["code"] for response in responses if response.is_error] == ["already_inside"] * 5
    assert len(await factory.list_rows(GateEntry, state="open")) == 1
    assert len(await factory.list_rows(AuditLog)) == 1


@pytest.mark.parametrize("status", ["approved", "pending", "rejected", "suspended"])
async def test_reject_creates_entry_without_state(entry_client, factory, reject_body, vehicle, status):
    await factory.update_row(vehicle, status=status)

    response = await entry_client.post("/gate-entries", json=reject_body)

    [entry] = await factory.list_rows(GateEntry)
    assert (response.status_code, entry.state, entry.reason) == (201, None, "Plate does not match")


async def test_reject_is_audited_with_reason(entry_client, factory, reject_body):
    await entry_client.post("/gate-entries", json=reject_body)

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.details) == ("gate_entry.rejected", {"reason": "Plate does not match"})


async def test_reject_keeps_open_entry(entry_client, factory, reject_body, vehicle):
    entry = await factory.create_gate_entry(vehicle=vehicle)

    response = await entry_client.post("/gate-entries", json=reject_body)

    assert (response.status_code, (await factory.reload_row(entry)).state) == (201, "open")


@pytest.mark.parametrize("fields", [{}, {"reason": None}, {"reason": "  "}, {"reason": "x" * 501}, {"reason": "a\0"}])
async def test_reject_requires_valid_reason(entry_client, allow_body, fields):
    response = await entry_client.post("/gate-entries", json=allow_body | {"decision": "rejected"} | fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["reason"])


@pytest.mark.parametrize("decision", ["allowed", "rejected"])
async def test_inactive_location_refuses_decision(entry_client, factory, reject_body, location, decision):
    await factory.update_row(location, active=False)

    response = await entry_client.post("/gate-entries", json=reject_body | {"decision": decision})

    assert (response.status_code, response.json()["code"]) == (409, "location_inactive")


async def test_unknown_vehicle_is_not_found(entry_client, allow_body):
    response = await entry_client.post("/gate-entries", json=allow_body | {"vehicleId": str(uuid4())})

    assert response.status_code == 404
