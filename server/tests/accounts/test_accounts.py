import asyncio
from uuid import uuid4

import pytest

from fillgate.accounts.models import AccountEntry, CustomerAccount
from fillgate.audit.models import AuditLog


def build_account_request(**values):
    defaults = {"clientKey": str(uuid4()), "name": "Lagoon Transit", "kind": "credit", "creditLimitMinor": 1_000_000}
    return defaults | {"openingBalanceMinor": 250_000, "openingBalanceNote": "December invoice"} | values


async def test_opening_balance_is_an_adjustment(admin_client, factory):
    response = await admin_client.post("/accounts", json=build_account_request())

    assert response.status_code == 201
    assert (response.json()["balanceMinor"], response.json()["availableMinor"]) == (250_000, 750_000)
    [entry] = await factory.list_rows(AccountEntry)
    assert (entry.kind, entry.amount_minor, entry.note) == ("adjustment", 250_000, "December invoice")


async def test_name_and_kind_are_sufficient(admin_client, factory):
    response = await admin_client.post("/accounts", json={"name": "  Metro   Cabs ", "kind": "advance"})

    assert (response.json()["name"], response.json()["balanceMinor"]) == ("Metro Cabs", 0)
    assert await factory.list_rows(AccountEntry) == []


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"name": " "}, "name"),
        ({"kind": "advance"}, "creditLimitMinor"),
        ({"creditLimitMinor": -1}, "creditLimitMinor"),
        ({"openingBalanceMinor": 10**13 + 1}, "openingBalanceMinor"),
        ({"openingBalanceNote": None}, "openingBalanceNote"),
    ],
)
async def test_invalid_account_is_not_created(admin_client, factory, values, field):
    response = await admin_client.post("/accounts", json=build_account_request(**values))

    assert list(response.json()["fieldErrors"]) == [field]
    assert await factory.list_rows(CustomerAccount) == []


async def test_concurrent_retries_create_one_account(admin_client, factory):
    body = build_account_request()

    responses = await asyncio.gather(*(admin_client.post("/accounts", json=body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert [account.balance_minor for account in await factory.list_rows(CustomerAccount)] == [250_000]


async def test_retry_is_recognised_after_a_rename(admin_client):
    body = build_account_request()
    account_id = (await admin_client.post("/accounts", json=body)).json()["id"]
    await admin_client.patch(f"/accounts/{account_id}", json={"name": "Renamed"})

    response = await admin_client.post("/accounts", json=body)

    assert (response.status_code, response.json()["id"]) == (200, account_id)


async def test_client_key_with_other_values_is_refused(admin_client):
    body = build_account_request()
    await admin_client.post("/accounts", json=body)

    response = await admin_client.post("/accounts", json=body | {"openingBalanceMinor": 1})

    assert response.json()["code"] == "client_key_reused"


async def test_client_key_of_another_admin_is_refused(admin_client, create_client, factory):
    clients = [admin_client, await create_client(await factory.create_user(role="admin"))]
    body = build_account_request()

    responses = await asyncio.gather(*(client.post("/accounts", json=body) for client in clients))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_detail_counts_linked_vehicles(admin_client, factory):
    account = await factory.create_account()
    await factory.create_vehicle(account=account)
    await factory.create_vehicle()

    assert (await admin_client.get(f"/accounts/{account.id}")).json()["vehicleCount"] == 1


async def test_unknown_account_is_not_found(admin_client):
    assert (await admin_client.get(f"/accounts/{uuid4()}")).status_code == 404


async def test_limit_below_the_amount_owed_leaves_no_funds(admin_client, factory):
    account = await factory.create_account(kind="credit", credit_limit_minor=1000, balance_minor=500)

    response = await admin_client.patch(f"/accounts/{account.id}", json={"creditLimitMinor": 400})

    assert (response.json()["availableMinor"], response.json()["needsAttention"]) == (0, True)


async def test_update_audits_the_changed_fields(admin_client, factory):
    account = await factory.create_account(kind="credit", credit_limit_minor=1000)

    await admin_client.patch(f"/accounts/{account.id}", json={"name": account.name, "creditLimitMinor": 2000})

    [row] = await factory.list_rows(AuditLog, action="account.updated")
    assert row.details["changes"] == [{"field": "creditLimitMinor", "old_value": 1000, "new_value": 2000}]


@pytest.mark.parametrize(
    "body",
    [{"kind": "credit"}, {"balanceMinor": 1}, {"name": None}, {"creditLimitMinor": None}, {"creditLimitMinor": 1}],
)
async def test_invalid_update_of_an_advance_account_is_refused(admin_client, factory, body):
    account = await factory.create_account(kind="advance")

    response = await admin_client.patch(f"/accounts/{account.id}", json=body)

    assert list(response.json()["fieldErrors"]) == list(body)
