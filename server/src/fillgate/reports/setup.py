"""The facts behind the first-run checklist."""

from typing import Any

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.models import Role, User
from fillgate.locations.models import Arm, Location, Price
from fillgate.reports.schemas import SetupReport
from fillgate.tags.models import QrTag


async def build_setup_report(session: AsyncSession) -> SetupReport:
    first_location_id = select(Location.id).order_by(col(Location.active).desc(), col(Location.id)).limit(1)
    statement = Select[*tuple[Any, ...]](
        select(Location.id).exists().label("has_location"),
        exists().where(col(Price.cancelled_at).is_(None)).label("has_price"),
        select(Arm.id).exists().label("has_arm"),
        exists().where(col(User.role) != Role.ADMIN).label("has_users"),
        select(QrTag.id).exists().label("has_tags"),
        first_location_id.label("location_id"),
    )
    return SetupReport.model_validate((await session.exec(statement)).one())
