import asyncio
from datetime import datetime

import pytest

from fillgate.accounts.models import AccountEntry, CustomerAccount
from fillgate.audit.models import AuditLog
from fillgate.core.database import lock_row
from fillgate.gate.models import GateEntry
from tests.support.locks import wait_until_blocking


async def test_void_keeps_the_receipt_and_marks_it(factory, create_receipt, post_void):
    receipt = await create_receipt()

    result = (await post_void(receipt)).json()

    assert result["replacementFill"] is None
    assert result["voidedFill"]["voidedAt"] is not None
    assert result["voidedFill"] | {"voidedAt": None} == receipt | {
        "voidReason": "Mistyped",
        "voidedByName": (await factory.get_default_user("incharge")).name,
    }


async def test_void_does_not_reopen_the_gate_entry(factory, create_receipt, post_void):
    (await post_void(await create_receipt())).raise_for_status()

    assert [entry.state for entry in await factory.list_rows(GateEntry)] == ["filled"]


async def test_void_is_audited_with_its_reason(factory, create_receipt, post_void):
    await post_void(await create_receipt())

    [audit_row] = await factory.list_rows(AuditLog, action="fill.voided")
    assert audit_row.details["reason"] == "Mistyped"


async def test_void_requires_a_reason(create_receipt, incharge_client):
    receipt = await create_receipt()

    response = await incharge_client.post(f"/fills/{receipt['id']}/void", json={"reason": "  "})

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_void_at_an_unassigned_location_is_refused(factory, post_void):
    fill = await factory.create_fill(location=await factory.create_location())

    assert (await post_void({"id": fill.id})).status_code == 403


@pytest.mark.parametrize(("kind", "expected_change_minor"), [("advance", 525_000), ("credit", -525_000)])
async def test_void_reverses_the_stored_amount(
    factory, location, create_receipt, post_void, kind, expected_change_minor
):
    account = await factory.create_account(kind=kind, balance_minor=600_000, credit_limit_minor=2_000_000)
    receipt = await create_receipt(account=account, payment_type=kind)
    await factory.create_price(location, 52_000)

    await post_void(receipt)

    [entry] = await factory.list_rows(AccountEntry, kind="adjustment", fill_id=receipt["id"])
    assert entry.amount_minor == expected_change_minor
    assert entry.created_at > datetime.fromisoformat(receipt["at"])
    assert (await factory.reload_row(account)).balance_minor == 600_000


async def test_concurrent_voids_reverse_the_amount_once(factory, create_receipt, post_void):
    account = await factory.create_account(balance_minor=600_000)
    receipt = await create_receipt(account=account, payment_type="advance")

    responses = await asyncio.gather(post_void(receipt), post_void(receipt))

    assert {response.json().get("code") for response in responses} == {None, "fill_already_voided"}
    assert (await factory.reload_row(account)).balance_minor == 600_000


async def test_void_preserves_a_concurrent_change_of_the_balance(factory, create_receipt, post_void):
    account = await factory.create_account(balance_minor=600_000)
    receipt = await create_receipt(account=account, payment_type="advance")

    async with factory.session_factory.begin() as session:
        (await lock_row(session, CustomerAccount, account.id)).balance_minor += 100_000
        void_task = asyncio.create_task(post_void(receipt))
        await wait_until_blocking(session)
    await void_task

    assert (await factory.reload_row(account)).balance_minor == 700_000
