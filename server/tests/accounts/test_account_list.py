import pytest


async def list_names(client, **params):
    return [item["name"] for item in (await client.get("/accounts", params=params)).json()["items"]]


async def test_pages_are_ordered_by_name(admin_client, factory):
    for name in ("Zenith", "beta", "Alpha"):
        await factory.create_account(name=name)

    page = (await admin_client.get("/accounts", params={"limit": 2})).json()

    assert [item["name"] for item in page["items"]] == ["Alpha", "beta"]
    assert await list_names(admin_client, cursor=page["nextCursor"]) == ["Zenith"]


@pytest.mark.parametrize(("q", "expected"), [(" éko ", ["ÉKO Buses"]), ("%", ["100% Gas"]), ("_", []), ("\\", [])])
async def test_search_matches_literal_text_in_any_case(admin_client, factory, q, expected):
    await factory.create_account(name="ÉKO Buses")
    await factory.create_account(name="100% Gas")

    assert await list_names(admin_client, q=q) == expected


async def test_list_is_filtered_by_kind(admin_client, factory):
    await factory.create_account(kind="advance")
    account = await factory.create_account(kind="credit")

    assert await list_names(admin_client, kind="credit") == [account.name]


async def test_admin_receives_balances(admin_client, factory):
    await factory.create_account(kind="credit", credit_limit_minor=1000, balance_minor=300)

    [item] = (await admin_client.get("/accounts")).json()["items"]

    assert (item["balanceMinor"], item["availableMinor"], item["needsAttention"]) == (300, 700, False)


async def test_registrar_receives_only_id_name_and_kind(registrar_client, factory):
    account = await factory.create_account(balance_minor=300)

    response = await registrar_client.get("/accounts")

    assert response.json()["items"] == [{"id": str(account.id), "name": account.name, "kind": "advance"}]


async def test_registrar_cannot_filter_by_funds(registrar_client):
    assert (await registrar_client.get("/accounts", params={"needsAttention": True})).status_code == 403


async def test_credit_account_needs_attention_from_80_percent_of_its_limit(admin_client, factory):
    for name, balance_minor in [("Below", 799), ("Near", 800), ("Over", 1001), ("In credit", -5)]:
        await factory.create_account(name=name, kind="credit", credit_limit_minor=1000, balance_minor=balance_minor)

    assert await list_names(admin_client, needsAttention=True) == ["Near", "Over"]


async def test_advance_account_needs_attention_at_20_percent_of_its_funded_balance(admin_client, factory):
    await factory.create_account(name="Never funded")
    for name, quantity_kg in [("Sufficient", "7.999"), ("Low", "8")]:
        account = await factory.create_account(name=name, balance_minor=500_000)
        await factory.create_fill(account=account, quantity_kg=quantity_kg)

    assert await list_names(admin_client, needsAttention=True) == ["Low", "Never funded"]
