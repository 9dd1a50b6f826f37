from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from fillgate.access.dependencies import AdminActor
from fillgate.core.csv_export import CSV_RESPONSES, CsvResponse
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.schemas import DateRangeQuery
from fillgate.core.settings import SettingsDep
from fillgate.statements import export, service
from fillgate.statements.schemas import AccountStatement, LedgerEntry

router = APIRouter(tags=["statements"])


@router.get("/accounts/{account_id}/entries")
async def list_account_entries(
    session: SessionDep, _actor: AdminActor, account_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[LedgerEntry]:
    """List the account's entries, newest first."""
    return await service.list_entries(session, account_id, query)


@router.get("/accounts/{account_id}/statement")
async def get_account_statement(
    session: SessionDep,
    settings: SettingsDep,
    _actor: AdminActor,
    account_id: UUID,
    period: Annotated[DateRangeQuery, Query()],
) -> AccountStatement:
    return await service.get_statement(session, settings, account_id, period)


@router.get("/accounts/{account_id}/statement.csv", response_class=CsvResponse, responses=CSV_RESPONSES)
async def export_account_statement(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    _actor: AdminActor,
    account_id: UUID,
    period: Annotated[DateRangeQuery, Query()],
) -> CsvResponse:
    return await export.export_statement(request, session, settings, account_id, period)
