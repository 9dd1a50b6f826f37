import asyncio
from uuid import uuid4

import pytest

from fillgate.audit.models import AuditLog


async def create_dispenser(client, location, label="Dispenser 1"):
    return (await client.post(f"/locations/{location.id}/dispensers", json={"label": label})).json()


async def create_arm(client, dispenser, label="Arm A"):
    return (await client.post(f"/dispensers/{dispenser['id']}/arms", json={"label": label})).json()


@pytest.fixture
async def dispenser(admin_client, location):
    return await create_dispenser(admin_client, location)


async def test_location_lists_dispensers_and_arms_in_creation_order(admin_client, location, dispenser):
    empty_dispenser = await create_dispenser(admin_client, location, "Bus bay")
    arms = [await create_arm(admin_client, dispenser, label) for label in ("Right", "Left")]

    response = await admin_client.get(f"/locations/{location.id}")

    assert response.json()["dispensers"] == [dispenser | {"arms": arms}, empty_dispenser | {"arms": []}]


async def test_arm_payload_contains_its_id(admin_client, dispenser):
    arm = await create_arm(admin_client, dispenser)

    assert arm["qrPayload"] == f"ARM:{arm['id']}"


async def test_colliding_short_code_is_regenerated(admin_client, factory, dispenser, monkeypatch):
    await factory.create_arm(short_code="A000-0000", location=await factory.create_location())
    short_codes = iter(["A000-0000", "A111-1111"])
    monkeypatch.setattr("fillgate.locations.dispensers.generate_short_code", lambda _kind: next(short_codes))

    assert (await create_arm(admin_client, dispenser))["shortCode"] == "A111-1111"


async def test_dispenser_label_is_unique_in_any_case_under_concurrency(admin_client, location):
    bodies = await asyncio.gather(*(create_dispenser(admin_client, location, label) for label in ("Île 1", "île 1")))

    assert {body.get("code") for body in bodies} == {None, "duplicate_label"}


async def test_duplicate_arm_label_is_refused(admin_client, dispenser):
    await create_arm(admin_client, dispenser, "Arm A")

    assert (await create_arm(admin_client, dispenser, " arm  a"))["code"] == "duplicate_label"


async def test_labels_may_repeat_under_another_parent(admin_client, factory, dispenser):
    await create_arm(admin_client, dispenser, "Arm A")

    other_dispenser = await create_dispenser(admin_client, await factory.create_location(), dispenser["label"])

    assert (await create_arm(admin_client, other_dispenser, "Arm A"))["label"] == "Arm A"


async def test_dispenser_cannot_be_renamed_to_duplicate_label(admin_client, location, dispenser):
    await create_dispenser(admin_client, location, "Bus bay")

    response = await admin_client.patch(f"/dispensers/{dispenser['id']}", json={"label": "Bus bay"})

    assert response.json()["code"] == "duplicate_label"


async def test_arm_cannot_be_renamed_to_duplicate_label(admin_client, dispenser):
    await create_arm(admin_client, dispenser, "Left")
    arm = await create_arm(admin_client, dispenser, "Right")

    response = await admin_client.patch(f"/arms/{arm['id']}", json={"label": "Left"})

    assert response.json()["code"] == "duplicate_label"


@pytest.mark.parametrize("body", [{"label": "Left"}, {"active": False}])
async def test_arm_update_keeps_printed_codes(admin_client, dispenser, body):
    arm = await create_arm(admin_client, dispenser)

    response = await admin_client.patch(f"/arms/{arm['id']}", json=body)

    assert response.json() == arm | body


@pytest.mark.parametrize("path", ["/locations/{}/dispensers", "/dispensers/{}/arms"])
async def test_unknown_parent_is_not_found(admin_client, path):
    assert (await admin_client.post(path.format(uuid4()), json={"label": "A"})).status_code == 404


async def test_changes_are_audited_under_location(admin_client, factory, location, dispenser):
    arm = await create_arm(admin_client, dispenser)
    await admin_client.patch(f"/dispensers/{dispenser['id']}", json={"label": "Bus bay"})
    await admin_client.patch(f"/arms/{arm['id']}", json={"active": False})

    rows = await factory.list_rows(AuditLog, entity_id=location.id)

    assert [(row.action, row.details["label"]) for row in rows] == [
        ("location.dispenser_created", "Dispenser 1"),
        ("location.arm_created", "Dispenser 1 · Arm A"),
        ("location.dispenser_updated", "Bus bay"),
        ("location.arm_updated", "Bus bay · Arm A"),
    ]
