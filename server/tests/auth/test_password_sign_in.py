import asyncio
from unittest.mock import Mock

import pytest

from fillgate.access.models import UserSession
from fillgate.auth import passwords, service


async def test_sign_in_returns_a_working_token(sign_in, anonymous_client, user, password):
    token = (await sign_in(password)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.id)


async def test_email_is_trimmed_and_case_insensitive(sign_in, password):
    assert (await sign_in(password, " Filler@Example.COM ")).status_code == 200


@pytest.mark.parametrize("email", ["unknown@example.com", "passwordless@example.com", "disabled@example.com"])
async def test_refusal_does_not_reveal_the_account(sign_in, factory, password_hash, email):
    await factory.create_user(email="passwordless@example.com")
    await factory.create_user(email="disabled@example.com", status="disabled", password_hash=password_hash)

    response = await sign_in("wrong", email)

    assert (response.status_code, response.json()) == (401, (await sign_in("wrong")).json())


@pytest.mark.parametrize("email", ["filler@example.com", "unknown@example.com"])
async def test_refusal_computes_one_hash(sign_in, monkeypatch, email):
    hasher = Mock(wraps=passwords.password_hasher)
    monkeypatch.setattr(passwords, "password_hasher", hasher)

    await sign_in("wrong", email)

    assert len(hasher.method_calls) == 1


async def test_valid_password_of_disabled_user_gets_account_disabled(sign_in, factory, user, password):
    await factory.update_row(user, status="disabled")

    response = await sign_in(password)

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_disable_during_hashing_leaves_no_session(sign_in, admin_client, factory, user, password, monkeypatch):
    hashing_started = asyncio.Event()

    async def verify_password(*arguments):
        hashing_started.set()
        return await passwords.verify_password(*arguments)

    async def disable_user():
        await hashing_started.wait()
        await admin_client.post(f"/users/{user.id}/disable")

    monkeypatch.setattr(service, "verify_password", verify_password)

    await asyncio.gather(sign_in(password), disable_user())

    assert await factory.list_rows(UserSession, user_id=user.id) == []


async def test_burst_of_sign_ins_holds_at_most_two_connections(app, sign_in, monkeypatch):
    connection_counts = []

    async def verify_password(*arguments):
        connection_counts.append(app.state.session_factory.kw["bind"].pool.checkedout())
        return await passwords.verify_password(*arguments)

    monkeypatch.setattr(service, "verify_password", verify_password)

    await asyncio.gather(*(sign_in("wrong", f"user{index}@example.com") for index in range(12)))

    assert max(connection_counts) <= 2


async def test_sign_out_revokes_only_its_own_session(create_client, user):
    client, other_client = await create_client(user), await create_client(user)

    await client.post("/auth/logout")

    assert ((await client.get("/me")).status_code, (await other_client.get("/me")).status_code) == (401, 200)
