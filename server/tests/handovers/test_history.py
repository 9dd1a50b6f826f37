from decimal import Decimal

import pytest


async def list_ids(client, **params):
    return [item["id"] for item in (await client.get("/cash-handovers", params=params)).json()["items"]]


@pytest.mark.parametrize(
    ("replacement", "expected_difference_minor"),
    [({"quantity_kg": "10.5"}, 0), ({}, 525_000), ({"quantity_kg": "10.5", "payment_type": "advance"}, 525_000)],
)
async def test_later_void_changes_only_the_corrected_difference(
    incharge_client, factory, record_handover, void_fill, replacement, expected_difference_minor
):
    account = await factory.create_account(balance_minor=600_000)
    vehicle = await factory.create_vehicle(account=account, cylinder_kg=Decimal(120))
    fill = await factory.create_fill(vehicle=vehicle, quantity_kg="105")
    handover = await record_handover(cashCountedMinor=525_000, note="One receipt looks wrong")

    await void_fill(fill, **replacement)

    detail = (await incharge_client.get(f"/cash-handovers/{handover['id']}")).json()
    assert (detail["differenceMinor"], detail["correctedDifferenceMinor"]) == (-4_725_000, expected_difference_minor)


async def test_short_filter_applies_corrections(admin_client, factory, record_handover, void_fill):
    handover_ids = []
    for counted_minor, corrected_kg in [(50_000, None), (100_000, None), (50_000, "1"), (100_000, "3")]:
        fill = await factory.create_fill(quantity_kg="2")
        handover_ids.append((await record_handover(cashCountedMinor=counted_minor, note="Counted twice"))["id"])
        if corrected_kg is not None:
            await void_fill(fill, quantity_kg=corrected_kg)

    assert await list_ids(admin_client, shortOnly=True) == [handover_ids[3], handover_ids[0]]


@pytest.mark.parametrize(
    ("parameter", "field"), [("locationId", "locationId"), ("fillerId", "fillerId"), ("since", "at")]
)
async def test_list_is_filtered(admin_client, factory, record_handover, parameter, field):
    await factory.create_fill()
    await record_handover()
    await factory.create_fill(filler=await factory.create_user(), location=await factory.create_location())
    handover = await record_handover()

    assert await list_ids(admin_client, **{parameter: handover[field]}) == [handover["id"]]


async def test_filler_reads_only_their_own_handovers(filler_client, factory, record_handover):
    await factory.create_fill()
    own_handover = await record_handover()
    await factory.create_fill(filler=await factory.create_user())
    other_handover = await record_handover()

    assert await list_ids(filler_client) == [own_handover["id"]]
    assert (await filler_client.get(f"/cash-handovers/{own_handover['id']}")).status_code == 200
    assert (await filler_client.get(f"/cash-handovers/{other_handover['id']}")).status_code == 403


@pytest.mark.parametrize("since", ["0001-01-01T00:00+14:00", "9999-12-31T23:59-12:00"])
async def test_time_outside_the_supported_range_is_a_field_error(admin_client, since):
    response = await admin_client.get("/cash-handovers", params={"since": since})

    assert list(response.json()["fieldErrors"]) == ["since"]
