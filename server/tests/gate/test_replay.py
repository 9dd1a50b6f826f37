import asyncio

import pytest

from fillgate.audit.models import AuditLog
from fillgate.gate.models import GateEntry


async def test_replay_returns_first_entry(entry_client, allow_body):
    first_response = await entry_client.post("/gate-entries", json=allow_body)

    response = await entry_client.post("/gate-entries", json=allow_body)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_replay_precedes_other_rules(entry_client, factory, allow_body, vehicle, location):
    await entry_client.post("/gate-entries", json=allow_body)
    await factory.update_row(vehicle, status="suspended")
    await factory.update_row(location, active=False)

    assert (await entry_client.post("/gate-entries", json=allow_body)).status_code == 200


@pytest.mark.parametrize("decision", ["allowed", "rejected"])
async def test_concurrent_replays_create_one_entry(entry_client, factory, reject_body, decision):
    body = reject_body | {"decision": decision}

    responses = await asyncio.gather(*(entry_client.post("/gate-entries", json=body) for _ in range(6)))

    [entry] = await factory.list_rows(GateEntry)
    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert {response.json()["id"] for response in responses} == {str(entry.id)}
    assert len(await factory.list_rows(AuditLog)) == 1


async def test_client_key_with_other_values_is_refused(entry_client, allow_body, reject_body):
    await entry_client.post("/gate-entries", json=allow_body)

    response = await entry_client.post("/gate-entries", json=reject_body)

    assert (response.status_code, response.json()["code"]) == (409, "client_key_reused")


async def test_client_key_of_other_user_is_refused(entry_client, create_client, factory, allow_body):
    await entry_client.post("/gate-entries", json=allow_body)
    other_client = await create_client(await factory.create_user(role="entry"))

    response = await other_client.post("/gate-entries", json=allow_body)

    assert (response.status_code, response.json()["code"]) == (409, "client_key_reused")


async def test_requests_without_client_key_are_not_replays(entry_client, reject_body):
    del reject_body["clientKey"]

    responses = [await entry_client.post("/gate-entries", json=reject_body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
