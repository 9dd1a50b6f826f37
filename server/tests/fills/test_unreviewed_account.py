"""An account that a registrar links to a vehicle that is already inside."""

import pytest


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle()


@pytest.fixture
async def gate_entry(factory, vehicle):
    return await factory.create_gate_entry(vehicle=vehicle)


@pytest.fixture
def link_account(factory, vehicle):
    async def link_funded_account(client):
        account = await factory.create_account(balance_minor=1_000_000)
        body = {"version": (await factory.reload_row(vehicle)).version, "accountId": str(account.id)}
        (await client.patch(f"/vehicles/{vehicle.id}", json=body)).raise_for_status()

    return link_funded_account


@pytest.fixture(autouse=True)
async def link_unreviewed_account(gate_entry, link_account, registrar_client):
    await link_account(registrar_client)


async def test_account_payment_is_refused(post_fill, gate_entry):
    assert (await post_fill(gate_entry=gate_entry, payment_type="advance")).json()["code"] == "account_required"


async def test_cash_payment_succeeds(post_fill, gate_entry):
    assert (await post_fill(gate_entry=gate_entry)).status_code == 201


async def test_replacement_cannot_charge_the_account(create_receipt, post_void, gate_entry):
    receipt = await create_receipt(gate_entry=gate_entry)

    response = await post_void(receipt, quantityKg="4", paymentType="advance")

    assert response.json()["code"] == "account_required"


async def test_scan_omits_the_account(filler_client, location, vehicle):
    query = {"scannedCode": f"VT:{vehicle.tag_id}", "locationId": str(location.id)}

    assert (await filler_client.get("/scans/vehicle", params=query)).json()["account"] is None


async def test_queue_omits_the_account(filler_client, location):
    [item] = (await filler_client.get("/queue", params={"locationId": str(location.id)})).json()["items"]

    assert item["account"] is None


@pytest.mark.parametrize(
    ("review", "fields", "expected_status"), [("approve", {}, 201), ("reject", {"reason": "Wrong account"}, 409)]
)
async def test_review_decides_whether_the_account_pays(
    incharge_client, vehicle, post_fill, gate_entry, review, fields, expected_status
):
    body = {"version": vehicle.version + 1} | fields
    (await incharge_client.post(f"/vehicles/{vehicle.id}/{review}", json=body)).raise_for_status()

    assert (await post_fill(gate_entry=gate_entry, payment_type="advance")).status_code == expected_status


async def test_account_that_an_admin_links_needs_no_review(link_account, admin_client, post_fill, gate_entry):
    await link_account(admin_client)

    assert (await post_fill(gate_entry=gate_entry, payment_type="advance")).status_code == 201
