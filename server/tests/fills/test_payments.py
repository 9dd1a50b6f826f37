import asyncio

import pytest

from fillgate.accounts.models import AccountEntry
from fillgate.gate.models import GateEntry


async def test_advance_fill_is_deducted_from_the_balance(factory, create_receipt):
    account = await factory.create_account(balance_minor=300_000)

    receipt = await create_receipt(account=account, quantity_kg="4", payment_type="advance")

    [entry] = await factory.list_rows(AccountEntry, kind="fill")
    assert (receipt["accountName"], receipt["balanceAfterMinor"]) == (account.name, 100_000)
    assert (str(entry.fill_id), entry.amount_minor, entry.balance_after_minor) == (receipt["id"], -200_000, 100_000)
    assert (await factory.reload_row(account)).balance_minor == 100_000


async def test_advance_fill_above_the_balance_is_refused(factory, post_fill):
    account = await factory.create_account(balance_minor=300_000)

    response = await post_fill(account=account, payment_type="advance")

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_balance")
    assert (await factory.reload_row(account)).balance_minor == 300_000


async def test_credit_fill_may_reach_the_limit(factory, create_receipt):
    account = await factory.create_account(kind="credit", credit_limit_minor=625_000, balance_minor=100_000)

    assert (await create_receipt(account=account, payment_type="credit"))["balanceAfterMinor"] == 625_000


async def test_credit_fill_above_the_limit_is_refused(factory, post_fill):
    account = await factory.create_account(kind="credit", credit_limit_minor=624_999, balance_minor=100_000)

    assert (await post_fill(account=account, payment_type="credit")).json()["code"] == "credit_limit_exceeded"


@pytest.mark.parametrize("payment_type", ["credit", "advance"])
async def test_account_payment_requires_an_account(post_fill, payment_type):
    assert (await post_fill(payment_type=payment_type)).json()["code"] == "account_required"


async def test_account_of_the_other_kind_is_refused(factory, post_fill):
    account = await factory.create_account(kind="advance", balance_minor=1_000_000)

    assert (await post_fill(account=account, payment_type="credit")).json()["code"] == "account_required"


async def test_cash_fill_does_not_charge_the_account_of_the_vehicle(factory, create_receipt):
    account = await factory.create_account(balance_minor=1_000_000)

    receipt = await create_receipt(account=account)

    assert receipt["accountId"] is None
    assert (await factory.reload_row(account)).balance_minor == 1_000_000


async def test_concurrent_fills_at_two_locations_cannot_overdraw_an_account(factory, create_client):
    account = await factory.create_account(balance_minor=300_000)
    locations = [await factory.create_location(), await factory.create_location()]
    client = await create_client(await factory.create_user(locations=locations))
    bodies = [
        await factory.build_fill_request(location=location, account=account, quantity_kg="4", payment_type="advance")
        for location in locations
    ]

    responses = await asyncio.gather(*(client.post("/fills", json=body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (await factory.reload_row(account)).balance_minor == 100_000
    assert sorted(entry.state for entry in await factory.list_rows(GateEntry)) == ["filled", "open"]
