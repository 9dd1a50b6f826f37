import asyncio
from datetime import timedelta

import pytest

from fillgate.access.models import User
from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time


@pytest.fixture(params=["disable", "demote"])
def revoke_admin(request, location):
    if request.param == "disable":
        return lambda client, admin: client.post(f"/users/{admin.id}/disable")
    body = {"role": "filler", "locationIds": [str(location.id)]}
    return lambda client, admin: client.patch(f"/users/{admin.id}", json=body)


async def test_disabled_user_gets_account_disabled_at_the_next_request(admin_client, create_client, user):
    client = await create_client(user)

    await admin_client.post(f"/users/{user.id}/disable")

    response = await client.get("/me")
    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_enabling_restores_no_session(admin_client, create_client, user):
    client = await create_client(user)
    await admin_client.post(f"/users/{user.id}/disable")

    await admin_client.post(f"/users/{user.id}/enable")

    assert (await client.get("/me")).status_code == 401


async def test_each_status_change_is_audited_once(admin_client, user, get_audited_changes):
    for action in ("disable", "disable", "enable", "enable"):
        (await admin_client.post(f"/users/{user.id}/{action}")).raise_for_status()

    assert await get_audited_changes("user.disabled") == {"status": ("active", "disabled")}
    assert await get_audited_changes("user.enabled") == {"status": ("disabled", "active")}


async def test_sign_out_everywhere_revokes_every_session(admin_client, create_client, user):
    clients = [await create_client(user), await create_client(user)]

    await admin_client.delete(f"/users/{user.id}/sessions")

    assert [(await client.get("/me")).status_code for client in clients] == [401, 401]


@pytest.mark.parametrize(
    ("method", "path", "expected_action"),
    [("DELETE", "sessions", "user.sessions_revoked"), ("POST", "invitation", "user.invited")],
)
async def test_action_is_audited_with_its_author(admin_client, factory, user, method, path, expected_action):
    admin = await factory.get_default_user("admin")

    await admin_client.request(method, f"/users/{user.id}/{path}")

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.user_id, row.entity_id) == (expected_action, admin.id, user.id)


async def test_disabled_user_cannot_be_invited(admin_client, factory):
    user = await factory.create_user(status="disabled")

    assert (await admin_client.post(f"/users/{user.id}/invitation")).json()["code"] == "invalid_status_transition"


@pytest.mark.parametrize(("other_status", "expected_code"), [("active", "self_lockout"), ("disabled", "last_admin")])
async def test_admin_cannot_revoke_themselves(admin_client, factory, revoke_admin, other_status, expected_code):
    await factory.create_user(role="admin", status=other_status)

    response = await revoke_admin(admin_client, await factory.get_default_user("admin"))

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


@pytest.mark.parametrize("idle_minutes", [0, 30])
async def test_one_admin_remains_when_two_revoke_each_other(
    factory, create_client, revoke_admin, time_machine, idle_minutes
):
    first_admin, second_admin = await factory.get_default_user("admin"), await factory.create_user(role="admin")
    first_client, second_client = await create_client(first_admin), await create_client(second_admin)
    time_machine.move_to(get_current_time() + timedelta(minutes=idle_minutes))

    responses = await asyncio.gather(revoke_admin(first_client, second_admin), revoke_admin(second_client, first_admin))

    assert sorted(response.status_code for response in responses) == [200, 403]
    assert len(await factory.list_rows(User, role="admin", status="active")) == 1
