"""Maintains `DailySales`. Its rows are locked last, after the receipt counter."""

from typing import Literal

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.fills.models import DailySales, Fill

INSERT_STATEMENT = insert(DailySales)
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    constraint="pk_daily_sales",
    set_={
        "fill_count": DailySales.fill_count + INSERT_STATEMENT.excluded.fill_count,
        "quantity_kg": DailySales.quantity_kg + INSERT_STATEMENT.excluded.quantity_kg,
        "amount_minor": DailySales.amount_minor + INSERT_STATEMENT.excluded.amount_minor,
    },
).execution_options(dml_strategy="raw")


async def update_daily_sales(session: AsyncSession, fill: Fill, *, sign: Literal[1, -1] = 1) -> None:
    """Add `fill` to the totals of its business date, or subtract it if `sign` is -1."""
    values = {
        "business_date": fill.business_date,
        "location_id": fill.location_id,
        "arm_id": fill.arm_id,
        "filler_id": fill.by_user,
        "payment_type": fill.payment_type,
        "fill_count": sign,
        "quantity_kg": sign * fill.quantity_kg,
        "amount_minor": sign * fill.amount_minor,
    }
    await session.exec(UPSERT_STATEMENT, params=values)
