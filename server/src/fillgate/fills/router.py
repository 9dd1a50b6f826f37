from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from fillgate.access.dependencies import AdminOrInchargeActor, FillerActor, ReceiptReaderActor
from fillgate.core.csv_export import CSV_RESPONSES, CsvResponse
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page
from fillgate.core.replays import describe_replay, set_creation_status
from fillgate.core.settings import SettingsDep
from fillgate.fills import corrections, export, history, receipts, service
from fillgate.fills.schemas import (
    FillCreate,
    FillVoid,
    FillVoidResult,
    ReceiptDetail,
    ReceiptExportQuery,
    ReceiptListQuery,
    ReceiptSummary,
)

router = APIRouter(tags=["fills"])


@router.post("/fills", status_code=201, responses=describe_replay(ReceiptDetail))
async def create_fill(
    session: SessionDep, settings: SettingsDep, actor: FillerActor, body: FillCreate, response: Response
) -> ReceiptDetail:
    fill, is_replay = await service.create_fill(session, settings, actor, body)
    set_creation_status(response, is_replay=is_replay)
    return await receipts.build_receipt(session, actor, fill)


@router.post("/fills/{fill_id}/void")
async def void_fill(session: SessionDep, actor: AdminOrInchargeActor, fill_id: UUID, body: FillVoid) -> FillVoidResult:
    return await corrections.void_fill(session, actor, fill_id, body)


@router.get("/receipts")
async def list_receipts(
    session: SessionDep, actor: ReceiptReaderActor, query: Annotated[ReceiptListQuery, Query()]
) -> Page[ReceiptSummary]:
    return await history.list_receipts(session, actor, query)


@router.get("/receipts.csv", response_class=CsvResponse, responses=CSV_RESPONSES)
async def export_receipts(
    request: Request, settings: SettingsDep, actor: ReceiptReaderActor, query: Annotated[ReceiptExportQuery, Query()]
) -> CsvResponse:
    return export.export_receipts(request, settings, actor, query)


@router.get("/receipts/{fill_id}")
async def get_receipt(session: SessionDep, actor: ReceiptReaderActor, fill_id: UUID) -> ReceiptDetail:
    return await receipts.get_receipt(session, actor, fill_id)
