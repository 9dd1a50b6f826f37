async def test_receipt_is_unchanged_by_renames_prices_and_payments(factory, location, create_receipt, filler_client):
    account = await factory.create_account(balance_minor=600_000)
    vehicle = await factory.create_vehicle(account=account)
    receipt = await create_receipt(vehicle=vehicle, payment_type="advance")
    for row in (location, account, await factory.get_default_user("filler")):
        await factory.update_row(row, name="Renamed")
    await factory.update_row(vehicle, reg_number="NEW-1")
    await factory.create_price(location, 52_000)
    await factory.create_account_entry(account, 100_000)

    assert (await filler_client.get(f"/receipts/{receipt['id']}")).json() == receipt


async def test_filler_cannot_read_the_receipt_of_another_filler(factory, filler_client):
    fill = await factory.create_fill(filler=await factory.create_user())

    assert (await filler_client.get(f"/receipts/{fill.id}")).status_code == 403


async def test_incharge_cannot_read_a_receipt_of_an_unassigned_location(factory, incharge_client):
    fill = await factory.create_fill(location=await factory.create_location())

    assert (await incharge_client.get(f"/receipts/{fill.id}")).status_code == 403


async def test_correction_options_project_the_reversal_without_writing_it(factory, incharge_client):
    account = await factory.create_account(balance_minor=600_000)
    fill = await factory.create_fill(account=account)

    response = await incharge_client.get(f"/receipts/{fill.id}")

    assert response.json()["correctionOptions"] == {
        "maxQuantityKg": "15.400",
        "accountKind": "advance",
        "accountName": account.name,
        "availableMinor": 600_000,
    }
    assert (await factory.reload_row(account)).balance_minor == 75_000


async def test_filler_gets_no_correction_options(create_receipt):
    assert (await create_receipt())["correctionOptions"] is None
