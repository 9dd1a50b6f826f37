from datetime import timedelta

import jwt
import pytest

from fillgate.access.models import UserSession
from fillgate.core.clock import get_current_time


async def test_request_without_token_is_unauthenticated(anonymous_client):
    response = await anonymous_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_unauthenticated(anonymous_client, factory):
    claims = jwt.decode(await factory.create_token(await factory.create_user()), options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("attribute", "age", "expected_status"),
    [
        ("last_used_at", timedelta(days=13, hours=23), 200),
        ("last_used_at", timedelta(days=14, seconds=1), 401),
        ("created_at", timedelta(days=89, hours=23), 200),
        ("created_at", timedelta(days=90, seconds=1), 401),
    ],
)
async def test_session_expires_by_idle_time_and_total_age(filler_client, factory, attribute, age, expected_status):
    [user_session] = await factory.list_rows(UserSession)
    await factory.update_row(user_session, **{attribute: get_current_time() - age})

    response = await filler_client.get("/me")

    assert response.status_code == expected_status


async def test_request_restarts_idle_timeout(filler_client, factory):
    start_time = get_current_time()
    [user_session] = await factory.list_rows(UserSession)
    await factory.update_row(user_session, last_used_at=start_time - timedelta(days=13))

    await filler_client.get("/me")

    assert (await factory.reload_row(user_session)).last_used_at >= start_time


async def test_response_carries_access_version(filler_client, factory):
    await factory.update_row(await factory.get_default_user("filler"), access_version=7)

    response = await filler_client.get("/me")

    assert response.headers["Fillgate-Access-Version"] == "7"
