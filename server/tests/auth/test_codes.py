import asyncio
import secrets
from datetime import timedelta

import pytest
from pydantic import SecretStr

from fillgate.core.clock import get_current_time


@pytest.mark.parametrize("separator", ["", " ", "-"])
async def test_mailed_code_signs_in(verify_code, user, code, separator):
    response = await verify_code(f"{code[:3]}{separator}{code[3:]}\n")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("text", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦", 123456])
async def test_malformed_code_is_a_field_error(verify_code, text):
    assert list((await verify_code(text)).json()["fieldErrors"]) == ["code"]


async def test_code_is_single_use_under_concurrency(verify_code, code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(verify_code, code, time_machine, age_minutes, expected_status):
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_five_wrong_attempts_invalidate_the_code(verify_code, code, wrong_code, wrong_count, expected_status):
    await asyncio.gather(*(verify_code(wrong_code) for _ in range(wrong_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_next_request_revokes_the_code(request_code, verify_code, code):
    await request_code()

    assert (await verify_code(code)).status_code == 401


async def test_new_code_works_after_five_wrong_attempts(verify_code, mail_server, anonymous_client, user, wrong_code):
    await asyncio.gather(*(verify_code(wrong_code) for _ in range(5)))

    new_code = await mail_server.request_code(anonymous_client, user.email)

    assert (await verify_code(new_code)).status_code == 200


async def test_stored_hash_depends_on_the_secret_key(verify_code, code, settings, monkeypatch):
    monkeypatch.setattr(settings, "secret_key", SecretStr(secrets.token_hex(32)))

    assert (await verify_code(code)).status_code == 401


async def test_request_for_unknown_email_succeeds_without_mail(request_code, mail_server):
    response = await request_code("unknown@example.com")
    await mail_server.deliver_due_mails()

    assert (response.status_code, mail_server.messages) == (204, [])


async def test_refusal_does_not_reveal_the_account(verify_code, wrong_code):
    response = await verify_code(wrong_code, "unknown@example.com")

    assert (response.status_code, response.json()) == (401, (await verify_code(wrong_code)).json())


async def test_only_a_valid_code_reveals_a_disabled_account(verify_code, factory, user, mail_server, anonymous_client):
    await factory.update_row(user, status="disabled")

    wrong_response = await verify_code("000000")
    valid_response = await verify_code(await mail_server.request_code(anonymous_client, user.email))

    assert (wrong_response.json()["code"], valid_response.json()["code"]) == ("invalid_credentials", "account_disabled")


async def test_sign_out_revokes_the_code(verify_code, create_client, user, code):
    await (await create_client(user)).post("/auth/logout")

    assert (await verify_code(code)).status_code == 401


async def test_sign_out_cancels_an_unsent_code(request_code, create_client, user, mail_server):
    await request_code()

    await (await create_client(user)).post("/auth/logout")
    await mail_server.deliver_due_mails()

    assert mail_server.messages == []


async def test_sign_out_everywhere_revokes_the_code(verify_code, admin_client, user, code):
    await admin_client.delete(f"/users/{user.id}/sessions")

    assert (await verify_code(code)).status_code == 401


async def test_enabling_does_not_restore_the_code(verify_code, admin_client, user, code):
    await admin_client.post(f"/users/{user.id}/disable")
    await admin_client.post(f"/users/{user.id}/enable")

    assert (await verify_code(code)).status_code == 401


async def test_email_change_revokes_the_code(verify_code, admin_client, user, code):
    (await admin_client.patch(f"/users/{user.id}", json={"email": "new@example.com"})).raise_for_status()

    assert (await verify_code(code, "new@example.com")).status_code == 401
