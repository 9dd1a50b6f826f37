from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fillgate.access.dependencies import AdminOrInchargeActor, ReceiptReaderActor
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page
from fillgate.core.replays import describe_replay, set_creation_status
from fillgate.handovers import queries, service
from fillgate.handovers.schemas import (
    CashHandoverCreate,
    CashHandoverDetail,
    CashHandoverQuery,
    CashHandoverSummary,
    PendingHandoverList,
    PendingHandoverQuery,
)

router = APIRouter(tags=["handovers"])


@router.get("/cash-handovers")
async def list_cash_handovers(
    session: SessionDep, actor: ReceiptReaderActor, query: Annotated[CashHandoverQuery, Query()]
) -> Page[CashHandoverSummary]:
    return await queries.list_handovers(session, actor, query)


@router.post("/cash-handovers", status_code=201, responses=describe_replay(CashHandoverDetail))
async def create_cash_handover(
    session: SessionDep, actor: AdminOrInchargeActor, body: CashHandoverCreate, response: Response
) -> CashHandoverDetail:
    handover, is_replay = await service.create_handover(session, actor, body)
    set_creation_status(response, is_replay=is_replay)
    return await queries.get_handover(session, actor, handover.id)


@router.get("/cash-handovers/pending")
async def list_pending_handovers(
    session: SessionDep, actor: ReceiptReaderActor, query: Annotated[PendingHandoverQuery, Query()]
) -> PendingHandoverList:
    return PendingHandoverList(items=await queries.list_pending_handovers(session, actor, query))


@router.get("/cash-handovers/{handover_id}")
async def get_cash_handover(session: SessionDep, actor: ReceiptReaderActor, handover_id: UUID) -> CashHandoverDetail:
    return await queries.get_handover(session, actor, handover_id)
