from uuid import uuid4

import pytest


async def scan_arm(client, code, location):
    return (await client.get("/scans/arm", params={"scannedCode": code, "locationId": str(location.id)})).json()


async def test_payload_returns_labels_and_price(filler_client, factory, location):
    arm = await factory.create_arm(label="Arm B")

    scan = await scan_arm(filler_client, arm.qr_payload, location)

    assert scan.pop("dispenserLabel").startswith("Dispenser ")
    assert scan == {"id": str(arm.id), "label": "Arm B", "pricePerKgMinor": 50_000}


async def test_typed_short_code_finds_arm(filler_client, factory, location):
    await factory.create_arm()
    arm = await factory.create_arm(short_code="ATX1-8MA2")

    assert (await scan_arm(filler_client, "atx1 8ma2", location))["id"] == str(arm.id)


async def test_inactive_arm_is_refused(filler_client, factory, location):
    arm = await factory.create_arm(active=False)

    assert (await scan_arm(filler_client, arm.qr_payload, location))["code"] == "arm_inactive"


async def test_arm_of_other_location_is_refused(filler_client, factory, location):
    arm = await factory.create_arm(location=await factory.create_location())

    assert (await scan_arm(filler_client, arm.qr_payload, location))["code"] == "arm_location_mismatch"


async def test_arm_of_inactive_location_is_refused(filler_client, factory, location):
    arm = await factory.create_arm()
    await factory.update_row(location, active=False)

    assert (await scan_arm(filler_client, arm.qr_payload, location))["code"] == "location_inactive"


@pytest.mark.parametrize(("prefix", "expected_code"), [("ARM", "unrecognised_code"), ("VT", "unexpected_code_kind")])
async def test_payload_without_arm_is_refused(filler_client, location, prefix, expected_code):
    assert (await scan_arm(filler_client, f"{prefix}:{uuid4()}", location))["code"] == expected_code
