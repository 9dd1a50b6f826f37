import asyncio
from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import uuid4

import pytest

from fillgate.audit.models import AuditLog
from fillgate.core.clock import get_current_time
from fillgate.core.database import lock_row
from fillgate.fills.models import Fill
from fillgate.handovers.models import CashHandover
from tests.support.locks import wait_until_blocking


async def test_handover_covers_fills_of_every_payment_type(factory, record_handover):
    await factory.create_fill()
    await factory.create_fill(account=await factory.create_account(kind="credit"))

    handover = await record_handover()

    assert (handover["fillCount"], handover["expectedMinor"], handover["differenceMinor"]) == (2, 525_000, 0)
    assert await factory.list_rows(Fill, handover_id=None) == []


async def test_other_fillers_and_locations_stay_uncovered(incharge_client, factory, begin_count):
    fill = await factory.create_fill()
    body = await begin_count()
    await factory.create_fill(at=fill.at, filler=await factory.create_user())
    await factory.create_fill(at=fill.at, location=await factory.create_location())

    await incharge_client.post("/cash-handovers", json=body)

    assert [row.id for row in await factory.list_rows(Fill) if row.handover_id] == [fill.id]


async def test_fill_made_during_the_count_stays_uncovered(incharge_client, factory, begin_count):
    await factory.create_fill()
    body = await begin_count()
    later_fill = await factory.create_fill()

    await incharge_client.post("/cash-handovers", json=body)

    assert [fill.id for fill in await factory.list_rows(Fill, handover_id=None)] == [later_fill.id]


async def test_earlier_fill_that_commits_during_the_count_is_detected(incharge_client, factory, begin_count):
    fill = await factory.create_fill()
    body = await begin_count()
    await factory.create_fill(at=fill.at - timedelta(seconds=1), account=await factory.create_account(kind="credit"))

    response = await incharge_client.post("/cash-handovers", json=body)

    assert response.json()["code"] == "handover_changed"


async def test_cash_sum_that_changed_during_the_count_is_refused(incharge_client, factory, begin_count, void_fill):
    fill = await factory.create_fill()
    body = await begin_count()
    await void_fill(fill, quantity_kg="1")

    response = await incharge_client.post("/cash-handovers", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "handover_changed")
    assert await factory.list_rows(CashHandover) == []


async def test_correction_that_keeps_the_cash_sum_is_covered(incharge_client, factory, begin_count, void_fill):
    fill = await factory.create_fill(account=await factory.create_account(balance_minor=600_000))
    body = await begin_count()
    await void_fill(fill, quantity_kg="1", payment_type="advance")

    response = await incharge_client.post("/cash-handovers", json=body)

    assert response.json()["totals"]["advanceMinor"] == 50_000


async def test_slips_count_towards_the_expected_amount(factory, record_handover):
    await factory.create_fill()

    assert (await record_handover(cashCountedMinor=500_000, slipsMinor=25_000))["differenceMinor"] == 0


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"cashCountedMinor": 524_999}, "note"),
        ({"slipsMinor": 1}, "note"),
        ({"cashCountedMinor": -1}, "cashCountedMinor"),
        ({"countMarker": "invalid"}, "countMarker"),
        ({"countMarker": urlsafe_b64encode(b'["0001-01-01T00:00+14:00",1]').decode()}, "countMarker"),
        ({"countMarker": "é"}, "countMarker"),
        ({"countMarker": "WzAsMV0=\x00"}, "countMarker"),
    ],
)
async def test_invalid_count_names_the_field(incharge_client, factory, begin_count, values, field):
    await factory.create_fill()

    response = await incharge_client.post("/cash-handovers", json=await begin_count(**values))

    assert list(response.json()["fieldErrors"]) == [field]
    assert await factory.list_rows(CashHandover) == []


async def test_cash_of_a_disabled_filler_at_an_inactive_location_can_be_counted(factory, record_handover):
    filler = await factory.create_user(status="disabled")
    await factory.create_fill(filler=filler, location=await factory.create_location(active=False))

    assert (await record_handover())["fillerName"] == filler.name


async def test_handover_is_audited(factory, location, record_handover):
    fill = await factory.create_fill()

    await record_handover()

    [row] = await factory.list_rows(AuditLog, action="cash_handover.created")
    assert (row.subject, row.location_id, row.details) == (fill.filler_name, location.id, {"amount_minor": 525_000})


async def test_concurrent_retries_return_one_handover(incharge_client, factory, begin_count):
    await factory.create_fill()
    body = await begin_count()

    responses = await asyncio.gather(*(incharge_client.post("/cash-handovers", json=body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert len({response.json()["id"] for response in responses}) == 1


async def test_client_key_of_another_user_is_refused(admin_client, incharge_client, factory, begin_count):
    await factory.create_fill()
    body = await begin_count()
    await incharge_client.post("/cash-handovers", json=body)

    response = await admin_client.post("/cash-handovers", json=body)

    assert response.json()["code"] == "client_key_reused"


async def test_client_key_with_another_amount_is_refused(incharge_client, factory, begin_count):
    await factory.create_fill()
    body = await begin_count()
    await incharge_client.post("/cash-handovers", json=body)

    response = await incharge_client.post("/cash-handovers", json=body | {"cashCountedMinor": 1})

    assert response.json()["code"] == "client_key_reused"


@pytest.mark.parametrize("payment_type", ["cash", "credit"])
async def test_concurrent_counts_cover_a_fill_once(incharge_client, factory, begin_count, payment_type):
    await factory.create_fill(payment_type=payment_type)
    bodies = [await begin_count(), await begin_count()]

    responses = await asyncio.gather(*(incharge_client.post("/cash-handovers", json=body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(await factory.list_rows(CashHandover)) == 1


async def test_count_that_waits_for_a_void_covers_the_replacement(incharge_client, factory, begin_count):
    fill = await factory.create_fill(payment_type="credit")
    body = await begin_count()
    replacement_values = {"id": uuid4(), "client_key": uuid4(), "receipt_no": "IKJ-2", "replaces_fill_id": fill.id}

    async with factory.session_factory.begin() as void_session:
        (await lock_row(void_session, Fill, fill.id)).voided_at = get_current_time()
        await void_session.flush()
        count_task = asyncio.create_task(incharge_client.post("/cash-handovers", json=body))
        await wait_until_blocking(void_session)
        void_session.add(Fill(**fill.model_dump(exclude={"search_key"}, warnings=False) | replacement_values))

    assert (await count_task).status_code == 201
    assert await factory.list_rows(Fill, handover_id=None) == []


async def test_concurrent_void_leaves_no_replacement_uncovered(incharge_client, factory, begin_count, void_fill):
    fills = [await factory.create_fill(quantity_kg="4") for _ in range(4)]
    body = await begin_count()

    await asyncio.gather(incharge_client.post("/cash-handovers", json=body), *(void_fill(fill, "4") for fill in fills))

    [handover] = await factory.list_rows(CashHandover)
    assert [fill.handover_id for fill in await factory.list_rows(Fill)] == [handover.id] * 8
