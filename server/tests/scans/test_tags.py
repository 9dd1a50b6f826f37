from uuid import uuid4

import pytest

from fillgate.core.clock import get_current_time


async def test_blank_tag_is_unused(registrar_client, factory, scan_tag):
    tag = await factory.create_tag()

    scan = await scan_tag(registrar_client, tag.payload)

    assert (scan["result"], scan["vehicle"]) == ("unregistered", None)
    assert scan["tag"] == {"state": "unused", "payload": tag.payload, "shortCode": tag.short_code}


async def test_unknown_payload_is_unused_tag_with_canonical_payload(registrar_client, scan_tag):
    payload = f"VT:{uuid4()}"

    scan = await scan_tag(registrar_client, payload.swapcase().replace("-", " "))

    assert scan["result"] == "unregistered"
    assert scan["tag"] == {"state": "unused", "payload": payload, "shortCode": None}


@pytest.mark.parametrize("code", ["7K4M-92QD", "7k4m92qd", " 7k4m 92qd "])
async def test_typed_short_code_finds_tag(registrar_client, factory, scan_tag, code):
    tag = await factory.create_tag(short_code="7K4M-92QD")

    assert (await scan_tag(registrar_client, code))["tag"]["payload"] == tag.payload


async def test_replaced_tag_does_not_identify_its_former_vehicle(filler_client, factory, scan_tag):
    entry = await factory.create_gate_entry()
    tag = await factory.create_tag(vehicle_id=entry.vehicle_id, revoked_at=get_current_time())

    scan = await scan_tag(filler_client, tag.payload)

    assert (scan["result"], scan["tag"]["state"]) == ("tag_replaced", "replaced")
    assert (scan["vehicle"], scan["gateEntry"]) == (None, None)


@pytest.mark.parametrize(
    ("code", "expected_code"),
    [
        ("7K4M-92QD", "unrecognised_code"),
        ("https://example.com", "unrecognised_code"),
        ("VT:\0", "unrecognised_code"),
        ("ARM:0b6f6c2e-51a5-4c0e-9d53-0f6a1c2b3d4e", "unexpected_code_kind"),
    ],
)
async def test_invalid_code_is_refused(entry_client, scan_tag, code, expected_code):
    assert (await scan_tag(entry_client, code))["code"] == expected_code


@pytest.mark.parametrize("is_assigned", [True, False])
async def test_linked_tag_reports_whether_location_is_assigned(registrar_client, factory, scan_vehicle, is_assigned):
    vehicle = await factory.create_vehicle(location=None if is_assigned else await factory.create_location())

    scan = await scan_vehicle(registrar_client, vehicle)

    assert (scan["tag"]["state"], scan["isInUserLocations"]) == ("linked", is_assigned)


async def test_admin_scans_without_location(admin_client, factory):
    vehicle = await factory.create_vehicle(location=await factory.create_location(time_zone="Asia/Kolkata"))

    scan = (await admin_client.get("/scans/vehicle", params={"scannedCode": f"VT:{vehicle.tag_id}"})).json()

    assert (scan["result"], scan["vehicle"]["timeZone"]) == ("approved", "Asia/Kolkata")


async def test_admin_scan_at_unknown_location_is_not_found(admin_client, factory):
    params = {"scannedCode": f"VT:{(await factory.create_vehicle()).tag_id}", "locationId": str(uuid4())}

    assert (await admin_client.get("/scans/vehicle", params=params)).status_code == 404


async def test_other_roles_require_location(entry_client):
    response = await entry_client.get("/scans/vehicle", params={"scannedCode": f"VT:{uuid4()}"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["locationId"])
