"""Aggregates fills by location and Filler."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.models import User
from fillgate.fills.models import Fill, PaymentType
from fillgate.handovers.corrections import build_sales_sum
from fillgate.handovers.coverage import CountMarker
from fillgate.handovers.schemas import HandoverTotals
from fillgate.locations.models import Location


class FillGroup(HandoverTotals):
    location_id: UUID
    location_name: str
    time_zone: str
    filler_id: UUID
    filler_name: str
    first_fill_at: datetime
    last_fill_at: datetime
    original_fill_count: int

    @property
    def marker(self) -> CountMarker:
        return CountMarker(self.last_fill_at, self.original_fill_count)

    @property
    def totals(self) -> HandoverTotals:
        return HandoverTotals(**dict(self))


async def list_fill_groups(session: AsyncSession, *fill_filters: ColumnElement[bool]) -> list[FillGroup]:
    """Return one group per location and Filler of the fills that match `fill_filters`, oldest first."""
    is_sale = col(Fill.voided_at).is_(None)
    statement = (
        Select[*tuple[Any, ...]](
            col(Location.id).label("location_id"),
            col(Location.name).label("location_name"),
            col(Location.time_zone),
            col(User.id).label("filler_id"),
            col(User.name).label("filler_name"),
            func.min(Fill.at).label("first_fill_at"),
            func.max(Fill.at).label("last_fill_at"),
            func.count().filter(col(Fill.replaces_fill_id).is_(None)).label("original_fill_count"),
            func.count().filter(is_sale).label("fill_count"),
            func.count().filter(is_sale, col(Fill.payment_type) == PaymentType.CASH).label("cash_fill_count"),
            func.coalesce(func.sum(Fill.quantity_kg).filter(is_sale), 0).label("quantity_kg"),
            build_sales_sum(PaymentType.CASH).label("cash_minor"),
            build_sales_sum(PaymentType.CREDIT).label("credit_minor"),
            build_sales_sum(PaymentType.ADVANCE).label("advance_minor"),
        )
        .select_from(Fill)
        .join(Location, col(Location.id) == Fill.location_id)
        .join(User, col(User.id) == Fill.by_user)
        .where(*fill_filters)
        .group_by(col(Location.id), col(User.id))
        .order_by("first_fill_at")
    )
    return [FillGroup.model_validate(row) for row in await session.exec(statement)]
