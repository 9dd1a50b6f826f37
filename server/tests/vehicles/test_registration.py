import asyncio
from uuid import UUID, uuid4

import pytest

from fillgate.audit.models import AuditLog
from fillgate.tags.models import QrTag
from fillgate.vehicles.models import Vehicle


async def test_submitted_vehicle_appears_in_pending_queue(registrar_client, incharge_client, build_registration):
    response = await registrar_client.post("/vehicles", json=build_registration())

    queue = await incharge_client.get("/vehicles", params={"status": "pending"})
    assert response.status_code == 201
    assert [item["id"] for item in queue.json()["items"]] == [response.json()["id"]]


async def test_submission_is_audited(registrar_client, factory, build_registration, location):
    await registrar_client.post("/vehicles", json=build_registration())

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.subject, row.location_id) == ("vehicle.submitted", "ABC-123", location.id)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("regNumber", " abc 123 xy ", "ABC123XY"),
        ("regNumber", "abc–123", "ABC-123"),
        ("regNumber", "a12", "A12"),
        ("regNumber", "ABCD 1234 EFGH", "ABCD1234EFGH"),
        ("ownerPhone", "+234 (800) 000-0142", "+2348000000142"),
        ("ownerPhone", "\u202a001 2345\u202c", "0012345"),
        ("ownerPhone", "\u200e\u2066001 2345\u2069", "0012345"),
        ("ownerPhone", "1" * 15, "1" * 15),
        ("ownerName", "  Ada   Obi ", "Ada Obi"),
        ("ownerName", "a" * 120, "a" * 120),
        ("cylinderKg", 1, "1.000"),
        ("cylinderKg", 12.345, "12.345"),
        ("cylinderKg", "12,5", "12.500"),
        ("cylinderKg", "200", "200.000"),
    ],
)
async def test_valid_field_is_normalised(registrar_client, build_registration, field, value, expected):
    response = await registrar_client.post("/vehicles", json=build_registration(**{field: value}))

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("regNumber", "AB"),
        ("regNumber", "A" * 13),
        ("regNumber", "ABC/123"),
        ("regNumber", "---"),
        ("ownerPhone", "123456"),
        ("ownerPhone", "1" * 16),
        ("ownerPhone", "0800+000142"),
        ("ownerName", " "),
        ("ownerName", "\u200b \u200e"),
        ("ownerName", "a" * 121),
        ("makeModel", "Toyota\x00"),
        ("type", "boat"),
        ("cylinderKg", 0),
        ("cylinderKg", "0.999"),
        ("cylinderKg", "200.001"),
        ("cylinderKg", "14.0001"),
        ("cylinderKg", "1_5"),
        ("cylinderKg", "NaN"),
        ("cylinderKg", "1e999999999"),
        ("cylinderTestDueOn", "2027-02-30"),
        ("status", "approved"),
    ],
)
async def test_invalid_field_is_named_in_error(registrar_client, build_registration, field, value):
    response = await registrar_client.post("/vehicles", json=build_registration(**{field: value}))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize("reg_number", ["abc-123", "ABC123", "A-BC 12-3"])
async def test_duplicate_reg_number_is_refused(registrar_client, factory, build_registration, reg_number):
    await factory.create_vehicle(reg_number="ABC-123", status="suspended")

    response = await registrar_client.post("/vehicles", json=build_registration(regNumber=reg_number))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_reg_number")


async def test_refused_registration_leaves_tag_unused(registrar_client, factory, build_registration):
    await factory.create_vehicle(reg_number="ABC-123")
    tag = await factory.create_tag()

    await registrar_client.post("/vehicles", json=build_registration(tagCode=tag.payload))

    assert (await factory.reload_row(tag)).vehicle_id is None


async def test_concurrent_registrations_of_one_number_create_one_vehicle(registrar_client, build_registration):
    responses = await asyncio.gather(*(registrar_client.post("/vehicles", json=build_registration()) for _ in range(2)))

    assert {response.json().get("code") for response in responses} == {None, "duplicate_reg_number"}


async def test_unseen_payload_becomes_linked_tag(registrar_client, factory, build_registration):
    tag_id = uuid4()

    response = await registrar_client.post("/vehicles", json=build_registration(tagCode=f"VT:{tag_id}"))

    assert (await factory.get_row(QrTag, tag_id)).vehicle_id == UUID(response.json()["id"])


async def test_typed_short_code_identifies_tag(registrar_client, factory, build_registration):
    tag = await factory.create_tag(short_code="7K4M-92QD")

    response = await registrar_client.post("/vehicles", json=build_registration(tagCode="7k4m 92qd"))

    assert (response.json()["tagId"], response.json()["tagShortCode"]) == (str(tag.id), "7K4M-92QD")


@pytest.mark.parametrize(
    ("tag_code", "expected_code"),
    [
        ("hello", "unrecognised_code"),
        ("7K4M-92QD", "unrecognised_code"),
        (f"ARM:{UUID(int=1)}", "unexpected_code_kind"),
    ],
)
async def test_code_that_is_not_a_tag_is_refused(registrar_client, build_registration, tag_code, expected_code):
    response = await registrar_client.post("/vehicles", json=build_registration(tagCode=tag_code))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("is_stored", [True, False])
async def test_concurrent_claims_of_one_tag_create_one_vehicle(
    registrar_client, factory, build_registration, is_stored
):
    tag = await factory.create_tag() if is_stored else QrTag()
    bodies = [build_registration(tagCode=tag.payload, regNumber=f"ABC-{index}") for index in range(4)]

    responses = await asyncio.gather(*(registrar_client.post("/vehicles", json=body) for body in bodies))

    assert [response.json().get("code") for response in responses].count("tag_already_linked") == 3
    assert len(await factory.list_rows(Vehicle)) == 1


async def test_inactive_location_takes_no_registration(registrar_client, factory, build_registration, location):
    await factory.update_row(location, active=False)

    response = await registrar_client.post("/vehicles", json=build_registration())

    assert response.json()["code"] == "location_inactive"


async def test_unassigned_location_takes_no_registration(registrar_client, factory, build_registration):
    other_location = await factory.create_location()

    response = await registrar_client.post("/vehicles", json=build_registration(locationId=str(other_location.id)))

    assert response.status_code == 403


async def test_unknown_account_is_refused(registrar_client, build_registration):
    response = await registrar_client.post("/vehicles", json=build_registration(accountId=str(uuid4())))

    assert response.status_code == 404


async def test_replay_of_edited_draft_returns_first_vehicle(registrar_client, build_registration):
    body = build_registration()
    first_response = await registrar_client.post("/vehicles", json=body)

    response = await registrar_client.post("/vehicles", json=body | {"regNumber": "XYZ-999"})

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_replays_return_one_vehicle(registrar_client, build_registration):
    body = build_registration()

    responses = await asyncio.gather(*(registrar_client.post("/vehicles", json=body) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert len({response.json()["id"] for response in responses}) == 1


async def test_client_key_of_another_user_is_refused(registrar_client, create_client, factory, build_registration):
    body = build_registration()
    await registrar_client.post("/vehicles", json=body)
    other_client = await create_client(await factory.create_user(role="registrar"))

    response = await other_client.post("/vehicles", json=body)

    assert response.json()["code"] == "client_key_reused"
