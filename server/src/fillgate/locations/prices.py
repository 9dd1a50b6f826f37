from datetime import datetime
from uuid import UUID

from sqlalchemy import SQLColumnExpression
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from fillgate.locations.models import Price


def select_price_per_kg(
    location_id: UUID | SQLColumnExpression[UUID], at: datetime | SQLColumnExpression[datetime]
) -> SelectOfScalar[int]:
    """Select the `price_per_kg_minor` in effect at `at`. Use `.scalar_subquery()` to embed it in another query."""
    return (
        select(Price.price_per_kg_minor)
        .where(Price.location_id == location_id, col(Price.effective_from) <= at, col(Price.cancelled_at).is_(None))
        .order_by(col(Price.effective_from).desc(), col(Price.id).desc())
        .limit(1)
    )
