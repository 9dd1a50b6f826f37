"""Reads pending and recorded handovers."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.core.errors import NotFoundError
from fillgate.core.pagination import Page, fetch_page
from fillgate.fills.models import Fill
from fillgate.fills.visibility import build_read_filter, require_read_access
from fillgate.handovers.corrections import build_corrected_expected_amount, build_short_filter
from fillgate.handovers.coverage import encode_marker
from fillgate.handovers.fill_groups import list_fill_groups
from fillgate.handovers.models import CashHandover
from fillgate.handovers.schemas import (
    CashHandoverDetail,
    CashHandoverQuery,
    CashHandoverSummary,
    PendingHandover,
    PendingHandoverQuery,
)
from fillgate.locations.models import Location


def build_access_filter(
    actor: Actor, query: PendingHandoverQuery, location_column: Mapped[Any], filler_column: Mapped[Any]
) -> ColumnElement[bool]:
    """Select the rows that match `query` and that `actor` may read."""
    condition = build_read_filter(actor, location_column, filler_column, query.location_id)
    return condition if query.filler_id is None else condition & (filler_column == query.filler_id)


async def list_pending_handovers(
    session: AsyncSession, actor: Actor, query: PendingHandoverQuery
) -> list[PendingHandover]:
    groups = await list_fill_groups(
        session,
        col(Fill.handover_id).is_(None),
        build_access_filter(actor, query, col(Fill.location_id), col(Fill.by_user)),
    )
    return [
        PendingHandover(
            **dict(group),
            expected_minor=group.cash_minor,
            totals=group.totals,
            count_marker=encode_marker(group.marker),
        )
        for group in groups
        if group.fill_count > 0
    ]


def build_summary_statement() -> Select[CashHandover, Location, str, str, int]:
    filler, recorder = aliased(User), aliased(User)
    return (
        Select[CashHandover, Location, str, str, int](
            CashHandover, Location, col(filler.name), col(recorder.name), build_corrected_expected_amount()
        )
        .join(Location, col(Location.id) == CashHandover.location_id)
        .join(filler, col(filler.id) == CashHandover.filler_id)
        .join(recorder, col(recorder.id) == CashHandover.by_user)
    )


def build_summary(
    handover: CashHandover, location: Location, filler_name: str, by_user_name: str, corrected_expected_minor: int
) -> CashHandoverSummary:
    received_minor = handover.cash_counted_minor + handover.slips_minor
    return CashHandoverSummary(
        **handover.model_dump(),
        location_name=location.name,
        time_zone=location.time_zone,
        filler_name=filler_name,
        by_user_name=by_user_name,
        difference_minor=received_minor - handover.expected_minor,
        corrected_expected_minor=corrected_expected_minor,
        corrected_difference_minor=received_minor - corrected_expected_minor,
    )


async def list_handovers(session: AsyncSession, actor: Actor, query: CashHandoverQuery) -> Page[CashHandoverSummary]:
    statement = build_summary_statement().where(
        build_access_filter(actor, query, col(CashHandover.location_id), col(CashHandover.filler_id))
    )
    if query.short_only:
        statement = statement.where(build_short_filter())
    if query.since is not None:
        statement = statement.where(CashHandover.at >= query.since)
    return await fetch_page(
        session, statement, query, table=CashHandover, sort_field="at", descending=True, build_item=build_summary
    )


async def get_handover(session: AsyncSession, actor: Actor, handover_id: UUID) -> CashHandoverDetail:
    row = (await session.exec(build_summary_statement().where(CashHandover.id == handover_id))).first()
    if row is None:
        raise NotFoundError(f"CashHandover id={handover_id} does not exist")
    summary = build_summary(*row)
    require_read_access(actor, location_id=summary.location_id, filler_id=summary.filler_id)
    [group] = await list_fill_groups(session, col(Fill.handover_id) == handover_id)
    return CashHandoverDetail(
        **dict(summary), totals=group.totals, first_fill_at=group.first_fill_at, last_fill_at=group.last_fill_at
    )
