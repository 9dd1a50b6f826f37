import asyncio
import secrets
from datetime import timedelta

import pytest

from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time


@pytest.fixture
async def client(create_client, user):
    return await create_client(user)


@pytest.fixture
def body(password):
    return {"currentPassword": password, "newPassword": secrets.token_urlsafe()}


async def test_new_password_replaces_the_old_one(client, body, sign_in, password):
    await client.put("/me/password", json=body)

    assert ((await sign_in(body["newPassword"])).status_code, (await sign_in(password)).status_code) == (200, 401)


@pytest.mark.parametrize("current_password", ["wrong", "", None])
async def test_wrong_or_missing_current_password_is_refused(client, body, current_password):
    response = await client.put("/me/password", json=body | {"currentPassword": current_password})

    assert (response.status_code, response.json()["code"]) == (422, "current_password_invalid")


@pytest.mark.parametrize("current_password", ["wrong", None])
async def test_refused_current_password_counts_towards_the_limit(client, body, sign_in, password, current_password):
    for _ in range(10):
        await client.put("/me/password", json=body | {"currentPassword": current_password})

    responses = [await client.put("/me/password", json=body), await sign_in(password)]

    assert [response.json()["code"] for response in responses] == ["rate_limited", "rate_limited"]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 204), (11, 422)])
async def test_recent_code_session_needs_no_current_password(
    anonymous_client, verify_code, code, time_machine, minutes, expected_status
):
    headers = {"Authorization": f"Bearer {(await verify_code(code)).json()['token']}"}
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    response = await anonymous_client.put("/me/password", json={"newPassword": secrets.token_hex()}, headers=headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 204), (128, 204), (129, 422)])
async def test_password_has_10_to_128_characters(client, body, length, expected_status):
    response = await client.put("/me/password", json=body | {"newPassword": secrets.token_urlsafe(length)[:length]})

    assert response.status_code == expected_status


async def test_password_has_no_composition_rule(client, body):
    lowercase_password = "".join(secrets.choice("abcdefghijklmnop") for _ in range(20))

    assert (await client.put("/me/password", json=body | {"newPassword": lowercase_password})).status_code == 204


@pytest.mark.parametrize(
    "text", ["password123", "1234567890", "Qwertyuiop", "a" * 128, "filler@example.com", "Chidinma Okwuosa"]
)
async def test_common_or_personal_password_is_refused(client, body, text):
    response = await client.put("/me/password", json=body | {"newPassword": text})

    assert (response.status_code, response.json()["code"]) == (422, "password_too_common")


async def test_long_email_is_refused_as_password(client, body, factory, user):
    email = "oluwadamilare.chukwuemeka.ogunlade-fashakin@example.com"
    await factory.update_row(user, email=email)

    response = await client.put("/me/password", json=body | {"newPassword": email})

    assert (response.status_code, response.json()["code"]) == (422, "password_too_common")


async def test_change_revokes_only_the_other_sessions(client, body, create_client, user):
    other_client = await create_client(user)

    await client.put("/me/password", json=body)

    assert ((await client.get("/me")).status_code, (await other_client.get("/me")).status_code) == (200, 401)


async def test_change_revokes_the_unused_code(client, body, verify_code, code):
    await client.put("/me/password", json=body)

    assert (await verify_code(code)).status_code == 401


async def test_only_one_of_two_concurrent_changes_succeeds(client, body, create_client, user):
    other_client = await create_client(user)

    responses = await asyncio.gather(client.put("/me/password", json=body), other_client.put("/me/password", json=body))

    assert sorted(response.status_code for response in responses) == [204, 401]


async def test_change_is_audited_without_values(client, body, factory, user):
    await client.put("/me/password", json=body)

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.user_id, row.entity_id, row.details) == ("user.password_set", user.id, user.id, {})
