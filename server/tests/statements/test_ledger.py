from uuid import uuid4


async def test_ledger_pages_show_the_running_balance_newest_first(admin_client, factory):
    account = await factory.create_account(balance_minor=1000)
    await factory.create_account_entry(account, 200)
    await factory.create_account_entry(account, -50)
    path = f"/accounts/{account.id}/entries"

    first_page = (await admin_client.get(path, params={"limit": 2})).json()
    second_page = (await admin_client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    assert [item["balanceAfterMinor"] for item in first_page["items"] + second_page["items"]] == [1150, 1200, 1000]


async def test_fill_and_its_correction_name_the_receipt(admin_client, factory):
    account = await factory.create_account(kind="credit")
    fill = await factory.create_fill(account=account, quantity_kg="4")
    await admin_client.post(f"/fills/{fill.id}/void", json={"reason": "Wrong vehicle"})

    correction, charge = (await admin_client.get(f"/accounts/{account.id}/entries")).json()["items"]

    assert (correction["kind"], charge["kind"], charge["isFillVoid"]) == ("adjustment", "fill", True)
    assert correction["fill"] == charge["fill"]
    assert charge["fill"] == {
        "id": str(fill.id),
        "receiptNo": fill.receipt_no,
        "regNumber": fill.reg_number,
        "quantityKg": "4.000",
        "pricePerKgMinor": 50_000,
        "locationName": "Ikeja Station",
    }


async def test_ledger_of_an_unknown_account_is_not_found(admin_client):
    assert (await admin_client.get(f"/accounts/{uuid4()}/entries")).status_code == 404
