import asyncio
from uuid import uuid4

import pytest

from fillgate.accounts.entries import MAX_BALANCE_MINOR
from fillgate.accounts.models import AccountEntry
from fillgate.audit.models import AuditLog


async def post_entry(client, account, **values):
    body = {"clientKey": str(uuid4()), "kind": "topup", "amountMinor": 400} | values
    return await client.post(f"/accounts/{account.id}/entries", json=body)


@pytest.mark.parametrize(
    ("account_kind", "entry_kind", "amount_minor", "expected_change_minor"),
    [
        ("advance", "topup", 400, 400),
        ("advance", "topup", 2_147_483_648, 2_147_483_648),
        ("credit", "topup", 400, -400),
        ("credit", "topup", 1500, -1500),
        ("advance", "adjustment", -400, -400),
        ("credit", "adjustment", 400, 400),
    ],
)
async def test_entry_stores_the_signed_change(
    admin_client, factory, account_kind, entry_kind, amount_minor, expected_change_minor
):
    account = await factory.create_account(kind=account_kind, balance_minor=1000)

    response = await post_entry(admin_client, account, kind=entry_kind, amountMinor=amount_minor, note="Transfer")

    assert (response.status_code, response.json()["amountMinor"]) == (201, expected_change_minor)
    assert (await factory.reload_row(account)).balance_minor == 1000 + expected_change_minor


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"amountMinor": 0}, "amountMinor"),
        ({"amountMinor": -1}, "amountMinor"),
        ({"amountMinor": 1.5}, "amountMinor"),
        ({"amountMinor": 10**13 + 1}, "amountMinor"),
        ({"kind": "fill"}, "kind"),
        ({"kind": "adjustment"}, "note"),
        ({"kind": "adjustment", "note": "  "}, "note"),
    ],
)
async def test_invalid_entry_names_the_field(admin_client, factory, values, field):
    response = await post_entry(admin_client, await factory.create_account(), **values)

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(("kind", "balance_minor"), [("advance", MAX_BALANCE_MINOR), ("credit", -MAX_BALANCE_MINOR)])
async def test_balance_cannot_exceed_its_limit(admin_client, factory, kind, balance_minor):
    account = await factory.create_account(kind=kind, balance_minor=balance_minor)

    response = await post_entry(admin_client, account, amountMinor=1)

    assert str(MAX_BALANCE_MINOR) in response.json()["fieldErrors"]["amountMinor"]


@pytest.mark.parametrize("kind", ["advance", "credit"])
async def test_concurrent_retries_write_one_entry(admin_client, factory, kind):
    account, client_key = await factory.create_account(kind=kind), str(uuid4())

    responses = await asyncio.gather(*(post_entry(admin_client, account, clientKey=client_key) for _ in range(3)))

    [entry] = await factory.list_rows(AccountEntry)
    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert {response.json()["id"] for response in responses} == {str(entry.id)}


async def test_concurrent_topups_are_all_added(admin_client, factory):
    account = await factory.create_account()

    responses = await asyncio.gather(*(post_entry(admin_client, account) for _ in range(3)))

    assert sorted(response.json()["balanceAfterMinor"] for response in responses) == [400, 800, 1200]


@pytest.mark.parametrize("values", [{"amountMinor": 401}, {"note": "Cash"}, {"kind": "adjustment"}])
async def test_client_key_with_other_values_is_refused(admin_client, factory, values):
    account, client_key = await factory.create_account(), str(uuid4())
    await post_entry(admin_client, account, clientKey=client_key)

    response = await post_entry(admin_client, account, clientKey=client_key, **values)

    assert response.json()["code"] == "client_key_reused"


async def test_client_key_is_accepted_for_one_account_only(admin_client, factory):
    accounts, client_key = [await factory.create_account() for _ in range(2)], str(uuid4())

    responses = await asyncio.gather(*(post_entry(admin_client, account, clientKey=client_key) for account in accounts))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_topup_is_audited_with_the_amount_received(admin_client, factory):
    account = await factory.create_account(kind="credit")

    await post_entry(admin_client, account)

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.subject, row.details) == ("account.topped_up", account.name, {"amount_minor": 400})
