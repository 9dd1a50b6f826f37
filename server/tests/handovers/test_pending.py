from datetime import datetime


async def list_pending(client, **params):
    return (await client.get("/cash-handovers/pending", params=params)).json()["items"]


async def test_pending_counts_every_payment_type_and_expects_the_cash(incharge_client, factory):
    first_fill = await factory.create_fill(quantity_kg="10.5")
    await factory.create_fill(quantity_kg="2", account=await factory.create_account(kind="credit"))
    await factory.create_fill(quantity_kg="1", account=await factory.create_account(balance_minor=50_000))

    [pending] = await list_pending(incharge_client)

    assert (pending["expectedMinor"], datetime.fromisoformat(pending["firstFillAt"])) == (525_000, first_fill.at)
    assert pending["totals"] == {
        "fillCount": 3,
        "cashFillCount": 1,
        "quantityKg": "13.500",
        "cashMinor": 525_000,
        "creditMinor": 100_000,
        "advanceMinor": 50_000,
    }


async def test_pending_counts_a_replacement_instead_of_its_original(incharge_client, factory, void_fill):
    await void_fill(await factory.create_fill(quantity_kg="10"), quantity_kg="1")

    [pending] = await list_pending(incharge_client)

    assert (pending["fillCount"], pending["expectedMinor"]) == (1, 50_000)


async def test_nothing_is_pending_if_every_fill_is_void(incharge_client, factory, void_fill):
    await void_fill(await factory.create_fill())

    assert await list_pending(incharge_client) == []


async def test_each_role_sees_only_its_groups(admin_client, incharge_client, filler_client, factory):
    await factory.create_fill(quantity_kg="1")
    await factory.create_fill(quantity_kg="2", filler=await factory.create_user())
    await factory.create_fill(quantity_kg="3", location=await factory.create_location())

    assert [item["expectedMinor"] for item in await list_pending(admin_client)] == [50_000, 100_000, 150_000]
    assert [item["expectedMinor"] for item in await list_pending(incharge_client)] == [50_000, 100_000]
    assert [item["expectedMinor"] for item in await list_pending(filler_client)] == [50_000, 150_000]


async def test_filler_cannot_request_the_cash_of_another_filler(filler_client, factory):
    fill = await factory.create_fill(filler=await factory.create_user())

    assert await list_pending(filler_client, fillerId=str(fill.by_user)) == []
