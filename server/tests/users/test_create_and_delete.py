import asyncio
from uuid import UUID

import pytest

from fillgate.access.models import User


@pytest.fixture
def body(location):
    return {"name": " Ada  Obi ", "email": " Filler@Example.com", "role": "filler", "locationIds": [str(location.id)]}


async def test_created_user_is_normalised_and_invited(admin_client, body):
    response = await admin_client.post("/users", json=body)

    user = response.json()
    assert (response.status_code, user["name"], user["email"]) == (201, "Ada Obi", "filler@example.com")
    assert (user["status"], user["displayStatus"], user["invitation"]["state"]) == ("active", "invited", "waiting")


async def test_creation_is_audited(admin_client, body, get_audited_changes):
    await admin_client.post("/users", json=body)

    assert await get_audited_changes("user.created") == {
        "name": (None, "Ada Obi"),
        "email": (None, "filler@example.com"),
        "role": (None, "filler"),
        "locations": (None, ["Ikeja Station"]),
    }


async def test_email_in_another_letter_case_is_a_duplicate(admin_client, body):
    await admin_client.post("/users", json=body)

    error = (await admin_client.post("/users", json=body | {"email": "FILLER@example.com"})).json()

    assert (error["code"], list(error["fieldErrors"])) == ("duplicate_email", ["email"])


async def test_concurrent_duplicates_create_one_user(admin_client, body):
    responses = await asyncio.gather(*(admin_client.post("/users", json=body) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("locationIds", []),
        ("locationIds", [str(UUID(int=1))]),
        ("name", " "),
        ("name", "a" * 121),
        ("email", "ada@example.com\r\nBcc: other@example.com"),
        ("email", "=?utf-8?q?other?=@example.com"),
        ("role", "owner"),
    ],
)
async def test_invalid_value_is_a_field_error_and_saves_nothing(admin_client, factory, body, field, value):
    response = await admin_client.post("/users", json=body | {field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
    assert await factory.list_rows(User, role="filler") == []


async def test_repeated_location_is_assigned_once(admin_client, body):
    response = await admin_client.post("/users", json=body | {"locationIds": body["locationIds"] * 2})

    assert response.json()["locationIds"] == body["locationIds"]


async def test_admin_is_assigned_no_location(admin_client, body):
    assert (await admin_client.post("/users", json=body | {"role": "admin"})).json()["locations"] == []


async def test_invited_user_can_be_deleted(admin_client, body):
    user = (await admin_client.post("/users", json=body)).json()

    await admin_client.delete(f"/users/{user['id']}")

    assert (user["canDelete"], (await admin_client.get(f"/users/{user['id']}")).status_code) == (True, 404)


async def test_deletion_is_audited(admin_client, user, get_audited_changes):
    await admin_client.delete(f"/users/{user.id}")

    assert (await get_audited_changes("user.deleted"))["email"] == ("ada@example.com", None)


async def test_user_who_signed_in_cannot_be_deleted(admin_client, create_client, user):
    await (await create_client(user)).post("/auth/logout")

    response = await admin_client.delete(f"/users/{user.id}")

    assert (response.status_code, response.json()["code"]) == (409, "user_has_signed_in")
