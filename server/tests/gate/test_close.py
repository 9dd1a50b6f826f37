import asyncio
from datetime import timedelta

import pytest

from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time
from fillgate.fills.models import Fill


async def test_close_expires_entry(filler_client, factory):
    entry = await factory.create_gate_entry()

    response = await filler_client.post(f"/gate-entries/{entry.id}/close")

    assert response.json()["state"] == (await factory.reload_row(entry)).state == "expired"


async def test_close_is_audited_with_closing_user(filler_client, factory):
    entry = await factory.create_gate_entry()

    await filler_client.post(f"/gate-entries/{entry.id}/close")

    [row] = await factory.list_rows(AuditLog, entity_id=entry.id)
    assert (row.action, row.user_id) == ("gate_entry.closed", (await factory.get_default_user("filler")).id)


@pytest.mark.parametrize(("state", "age_hours"), [("filled", 0), ("expired", 0), (None, 0), ("open", 7)])
async def test_close_refuses_entry_that_is_not_open(filler_client, factory, state, age_hours):
    entry = await factory.create_gate_entry(state=state, at=get_current_time() - timedelta(hours=age_hours))

    response = await filler_client.post(f"/gate-entries/{entry.id}/close")

    assert (response.status_code, response.json()["code"]) == (409, "gate_entry_not_open")


async def test_close_refuses_entry_of_unassigned_location(filler_client, factory):
    entry = await factory.create_gate_entry(location=await factory.create_location())

    assert (await filler_client.post(f"/gate-entries/{entry.id}/close")).status_code == 403


async def test_only_one_of_concurrent_close_and_fill_succeeds(entry_client, filler_client, factory):
    entry = await factory.create_gate_entry()
    body = await factory.build_fill_request(gate_entry=entry)

    responses = await asyncio.gather(
        filler_client.post("/fills", json=body), entry_client.post(f"/gate-entries/{entry.id}/close")
    )

    assert [response.json()["code"] for response in responses if response.is_error] == ["gate_entry_not_open"]
    assert (await factory.reload_row(entry)).state == ("filled" if await factory.list_rows(Fill) else "expired")
