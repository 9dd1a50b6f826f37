import asyncio
from unittest.mock import ANY, Mock

import pytest

from fillgate.audit.models import AuditLog
from fillgate.users import service


async def test_update_is_audited_with_old_and_new_values(admin_client, factory, user, get_audited_changes):
    lekki = await factory.create_location(name="Lekki")
    body = {"name": "Ada Eze", "email": "eze@example.com", "role": "entry", "locationIds": [str(lekki.id)]}

    await admin_client.patch(f"/users/{user.id}", json=body)

    assert await get_audited_changes("user.updated") == {
        "name": ("Ada Obi", "Ada Eze"),
        "email": ("ada@example.com", "eze@example.com"),
        "role": ("filler", "entry"),
        "locations": (["Ikeja Station"], ["Lekki"]),
    }


async def test_unchanged_values_are_not_audited(admin_client, factory, user, location):
    body = {"name": user.name, "email": user.email.upper(), "role": "filler", "locationIds": [str(location.id)]}

    response = await admin_client.patch(f"/users/{user.id}", json=body)

    assert (response.status_code, await factory.list_rows(AuditLog)) == (200, [])


async def test_role_change_applies_at_the_next_request(admin_client, create_client, user):
    client = await create_client(user)

    await admin_client.patch(f"/users/{user.id}", json={"role": "admin"})

    response = await client.get("/users")
    assert (response.status_code, response.headers["Fillgate-Access-Version"]) == (200, "2")


async def test_location_change_applies_at_the_next_request(admin_client, create_client, factory, user):
    client, lekki = await create_client(user), await factory.create_location(name="Lekki")

    await admin_client.patch(f"/users/{user.id}", json={"locationIds": [str(lekki.id)]})

    profile = (await client.get("/me")).json()
    assert ([location["name"] for location in profile["locations"]], profile["accessVersion"]) == (["Lekki"], 2)


async def test_role_change_is_published_to_open_sockets(admin_client, user, monkeypatch):
    monkeypatch.setattr(service, "publish_access_change", Mock())

    await admin_client.patch(f"/users/{user.id}", json={"role": "entry"})

    service.publish_access_change.assert_called_once_with(ANY, user.id)


async def test_rename_keeps_sessions_and_access_version(admin_client, create_client, user):
    client = await create_client(user)

    await admin_client.patch(f"/users/{user.id}", json={"name": "Ada Eze"})

    profile = (await client.get("/me")).json()
    assert (profile["name"], profile["accessVersion"]) == ("Ada Eze", 1)


async def test_email_change_revokes_sessions(admin_client, create_client, user):
    client = await create_client(user)

    await admin_client.patch(f"/users/{user.id}", json={"email": "new@example.com"})

    assert (await client.get("/me")).status_code == 401


async def test_email_of_another_user_is_a_duplicate(admin_client, factory, user):
    response = await admin_client.patch(f"/users/{user.id}", json={"email": (await factory.create_user()).email})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_email")


@pytest.mark.parametrize("field", ["name", "email", "role", "locationIds"])
async def test_null_is_a_field_error(admin_client, user, field):
    response = await admin_client.patch(f"/users/{user.id}", json={field: None})

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(("role", "body"), [("filler", {"locationIds": []}), ("admin", {"role": "filler"})])
async def test_non_admin_needs_a_location(admin_client, factory, role, body):
    user = await factory.create_user(role=role)

    response = await admin_client.patch(f"/users/{user.id}", json=body)

    assert list(response.json()["fieldErrors"]) == ["locationIds"]


async def test_concurrent_updates_each_increment_access_version(admin_client, factory, user):
    await asyncio.gather(
        *(admin_client.patch(f"/users/{user.id}", json={"role": role}) for role in ("entry", "incharge"))
    )

    assert (await factory.reload_row(user)).access_version == 3
