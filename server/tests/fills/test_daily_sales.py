import asyncio
from decimal import Decimal

import pytest

from fillgate.fills.models import DailySales


async def list_totals(factory):
    rows = await factory.list_rows(DailySales)
    return [(row.payment_type, row.fill_count, row.quantity_kg, row.amount_minor) for row in rows]


async def test_void_is_subtracted(factory, create_receipt, post_void):
    await post_void(await create_receipt())

    assert await list_totals(factory) == [("cash", 0, 0, 0)]


async def test_replacement_is_counted_under_its_own_payment_type(factory, create_receipt, post_void):
    account = await factory.create_account(kind="credit", credit_limit_minor=1_000_000)

    await post_void(await create_receipt(account=account), quantityKg="4", paymentType="credit")

    assert await list_totals(factory) == [("cash", 0, 0, 0), ("credit", 1, 4, 200_000)]


@pytest.mark.usefixtures("set_clock_to_noon")
async def test_concurrent_fills_and_corrections_on_one_arm_sum_exactly(factory, filler_client, post_void):
    arm = await factory.create_arm()
    bodies = [await factory.build_fill_request() | {"armId": str(arm.id)} for _ in range(10)]
    receipts = [(await filler_client.post("/fills", json=body)).json() for body in bodies[:5]]

    await asyncio.gather(
        *(post_void(receipt, quantityKg="4", paymentType="cash") for receipt in receipts),
        *(filler_client.post("/fills", json=body) for body in bodies[5:]),
    )

    assert await list_totals(factory) == [("cash", 10, Decimal("72.5"), 3_625_000)]
