import asyncio
from datetime import UTC, datetime

from fillgate.core.database import lock_row
from fillgate.fills.models import Fill
from tests.support.locks import wait_until_blocking


async def test_replacement_and_original_link_to_each_other(create_receipt, post_void):
    result = (await post_void(await create_receipt(), quantityKg="4", paymentType="cash")).json()

    original, replacement = result["voidedFill"], result["replacementFill"]
    assert replacement["replacesFillId"] == original["id"]
    assert replacement["replacesReceiptNo"] == original["receiptNo"]
    assert original["replacedByFillId"] == replacement["id"]
    assert original["replacedByReceiptNo"] == replacement["receiptNo"]


async def test_replacement_inherits_from_the_original(factory, location, create_receipt, post_void):
    receipt = await create_receipt()
    await factory.create_price(location, 52_000)

    replacement = (await post_void(receipt, quantityKg="4", paymentType="cash")).json()["replacementFill"]

    fields = ("gateEntryId", "armId", "byUser", "fillerName", "at", "pricePerKgMinor")
    assert [replacement[field] for field in fields] == [receipt[field] for field in fields]
    assert replacement["amountMinor"] == 200_000


async def test_replacement_takes_the_next_number_of_the_original_business_date(factory, post_void):
    fill = await factory.create_fill(at=datetime(2026, 3, 5, 12, tzinfo=UTC))

    response = await post_void({"id": fill.id}, quantityKg="4", paymentType="cash")

    assert response.json()["replacementFill"]["receiptNo"] == "IKJ-20260305-0002"


async def test_replacement_does_not_recheck_vehicle_or_location(factory, location, create_receipt, post_void):
    vehicle = await factory.create_vehicle()
    receipt = await create_receipt(vehicle=vehicle)
    await factory.update_row(vehicle, status="suspended")
    await factory.update_row(location, active=False)

    assert (await post_void(receipt, quantityKg="4", paymentType="cash")).status_code == 200


async def test_replacement_rechecks_the_quantity(create_receipt, post_void):
    response = await post_void(await create_receipt(), quantityKg="105", paymentType="cash")

    assert response.json()["code"] == "quantity_exceeds_capacity"


async def test_replacement_amount_above_the_limit_is_refused(create_receipt, post_void, admin_client):
    replacement = {"quantityKg": "1.001", "paymentType": "cash", "pricePerKgMinor": 10**13}

    response = await post_void(await create_receipt(), client=admin_client, **replacement)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["quantityKg"])


async def test_replacement_may_spend_the_reversed_amount(factory, create_receipt, post_void):
    account = await factory.create_account(balance_minor=600_000)
    receipt = await create_receipt(account=account, payment_type="advance")

    response = await post_void(receipt, quantityKg="12", paymentType="advance")

    assert response.json()["replacementFill"]["balanceAfterMinor"] == 0
    assert (await factory.reload_row(account)).balance_minor == 0


async def test_refused_replacement_rolls_back_the_void(factory, create_receipt, post_void):
    account = await factory.create_account(balance_minor=600_000)
    receipt = await create_receipt(account=account, payment_type="advance")

    response = await post_void(receipt, quantityKg="12.001", paymentType="advance")

    assert response.json()["code"] == "insufficient_balance"
    assert [fill.voided_at for fill in await factory.list_rows(Fill)] == [None]
    assert (await factory.reload_row(account)).balance_minor == 75_000


async def test_replacement_keeps_the_account_after_the_vehicle_is_relinked(factory, create_receipt, post_void):
    account = await factory.create_account(balance_minor=600_000)
    vehicle = await factory.create_vehicle(account=account)
    receipt = await create_receipt(vehicle=vehicle, payment_type="advance")
    await factory.update_row(vehicle, account_id=(await factory.create_account(balance_minor=600_000)).id)

    response = await post_void(receipt, quantityKg="4", paymentType="advance")

    assert response.json()["replacementFill"]["accountId"] == str(account.id)


async def test_cash_corrected_to_credit_charges_the_account_of_the_vehicle(factory, create_receipt, post_void):
    account = await factory.create_account(kind="credit", credit_limit_minor=1_000_000)

    await post_void(await create_receipt(account=account), quantityKg="10.5", paymentType="credit")

    assert (await factory.reload_row(account)).balance_minor == 525_000


async def test_only_an_admin_may_change_the_price(create_receipt, post_void, admin_client):
    receipt = await create_receipt()
    replacement = {"quantityKg": "10", "paymentType": "cash", "pricePerKgMinor": 5000}

    incharge_response = await post_void(receipt, **replacement)
    admin_response = await post_void(receipt, client=admin_client, **replacement)

    assert incharge_response.status_code == 403
    assert admin_response.json()["replacementFill"]["amountMinor"] == 50_000


async def test_replacement_inherits_a_handover_that_commits_during_the_void(factory, post_void, handover):
    fill = await factory.create_fill()

    async with factory.session_factory.begin() as session:
        (await lock_row(session, Fill, fill.id)).handover_id = handover.id
        void_task = asyncio.create_task(post_void({"id": fill.id}, quantityKg="4", paymentType="cash"))
        await wait_until_blocking(session)

    assert (await void_task).json()["replacementFill"]["handoverId"] == str(handover.id)
