"""Counts of what needs an Admin's attention. Each uses the condition of the list that it links to."""

from datetime import timedelta
from typing import Any

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.accounts.attention import build_low_funds_filter
from fillgate.accounts.models import AccountKind, CustomerAccount
from fillgate.core.clock import get_current_time
from fillgate.fills.models import Fill
from fillgate.handovers.corrections import build_short_filter
from fillgate.handovers.models import CashHandover
from fillgate.locations.models import Location
from fillgate.locations.prices import select_price_per_kg
from fillgate.reports.schemas import AttentionReport
from fillgate.vehicles.cylinder_test import CylinderTestStatus
from fillgate.vehicles.search import build_cylinder_test_filter

RECENT_PERIOD = timedelta(days=7)


async def build_attention_report(session: AsyncSession) -> AttentionReport:
    now = get_current_time()
    recent_since = now - RECENT_PERIOD
    conditions_by_field = {
        "test_due_soon_count": await build_cylinder_test_filter(session, CylinderTestStatus.DUE_SOON),
        "test_overdue_count": await build_cylinder_test_filter(session, CylinderTestStatus.OVERDUE),
        "account_near_limit_count": (col(CustomerAccount.kind) == AccountKind.CREDIT) & build_low_funds_filter(),
        "account_low_balance_count": (col(CustomerAccount.kind) == AccountKind.ADVANCE) & build_low_funds_filter(),
        "location_without_price_count": col(Location.active) & ~select_price_per_kg(col(Location.id), now).exists(),
        "short_handover_count": (col(CashHandover.at) >= recent_since) & build_short_filter(),
        "void_count": col(Fill.voided_at) >= recent_since,
    }
    counts = (select(func.count()).where(condition).label(field) for field, condition in conditions_by_field.items())
    row = (await session.exec(Select[*tuple[Any, ...]](*counts))).one()
    return AttentionReport(**dict(zip(conditions_by_field, row, strict=True)), recent_since=recent_since)
