from uuid import uuid4

import pytest

from tests.support.images import build_image, upload_photo


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle(status="pending", reg_number="ABC-123", owner_name="Ada")


@pytest.fixture
def url(vehicle):
    return f"/vehicles/{vehicle.id}"


async def test_detail_names_related_records(incharge_client, factory):
    account = await factory.create_account(name="Lagoon Transit", kind="credit")
    vehicle = await factory.create_vehicle(account=account)

    response = await incharge_client.get(f"/vehicles/{vehicle.id}")

    expected = {
        "accountName": "Lagoon Transit",
        "accountKind": "credit",
        "locationName": "Ikeja Station",
        "timeZone": "Africa/Lagos",
        "submittedByName": (await factory.get_default_user("registrar")).name,
    }
    assert response.json().items() >= expected.items()


async def test_vehicle_of_unassigned_location_is_forbidden(registrar_client, factory):
    vehicle = await factory.create_vehicle(location=await factory.create_location())

    assert (await registrar_client.get(f"/vehicles/{vehicle.id}")).status_code == 403


async def test_unknown_vehicle_is_not_found(admin_client):
    assert (await admin_client.get(f"/vehicles/{uuid4()}")).status_code == 404


async def test_first_submission_has_no_previous_review(incharge_client, url):
    assert (await incharge_client.get(url)).json()["previousReview"] is None


async def test_resubmission_shows_earlier_reason_and_net_changes(registrar_client, incharge_client, vehicle, url):
    await incharge_client.post(f"{url}/reject", json={"version": 1, "reason": "Wrong number"})
    await registrar_client.patch(url, json={"version": 2, "regNumber": "ABC-124", "ownerName": "Obi"})
    await registrar_client.patch(url, json={"version": 3, "regNumber": "ABC-125", "ownerName": "Ada"})
    await upload_photo(registrar_client, vehicle, build_image())
    await registrar_client.post(f"{url}/resubmit", json={"version": 5})

    response = await incharge_client.get(url)

    assert response.json()["previousReview"] == {
        "rejectReason": "Wrong number",
        "changes": [{"field": "regNumber", "oldValue": "ABC-123", "newValue": "ABC-125"}],
        "addedPhotoCount": 1,
        "removedPhotoCount": 0,
    }


async def test_previous_review_starts_at_latest_decision(registrar_client, incharge_client, url):
    await incharge_client.post(f"{url}/reject", json={"version": 1, "reason": "Wrong owner"})
    await registrar_client.patch(url, json={"version": 2, "ownerName": "Obi"})
    await registrar_client.post(f"{url}/resubmit", json={"version": 3})
    await incharge_client.post(f"{url}/approve", json={"version": 4})

    response = await registrar_client.patch(url, json={"version": 5, "cylinderKg": 20})

    review = response.json()["previousReview"]
    assert review["rejectReason"] is None
    assert review["changes"] == [{"field": "cylinderKg", "oldValue": "14.000", "newValue": "20.000"}]
