from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fillgate.access.dependencies import AdminActor, AdminOrInchargeActor
from fillgate.audit.schemas import ActivityQuery, AuditLogEntry, AuditLogQuery
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page, PageQuery
from fillgate.reports import audit_log
from fillgate.reports.attention import build_attention_report
from fillgate.reports.sales import build_sales_report
from fillgate.reports.schemas import AttentionReport, SalesReport, SalesReportQuery, SetupReport
from fillgate.reports.setup import build_setup_report

router = APIRouter(tags=["reports"])


@router.get("/reports/sales")
async def get_sales_report(
    session: SessionDep, actor: AdminOrInchargeActor, query: Annotated[SalesReportQuery, Query()]
) -> SalesReport:
    return await build_sales_report(session, actor, query)


@router.get("/reports/attention")
async def get_attention_report(session: SessionDep, _actor: AdminActor) -> AttentionReport:
    return await build_attention_report(session)


@router.get("/reports/setup")
async def get_setup_report(session: SessionDep, _actor: AdminActor) -> SetupReport:
    return await build_setup_report(session)


@router.get("/audit-log")
async def list_audit_log(
    session: SessionDep, _actor: AdminActor, query: Annotated[AuditLogQuery, Query()]
) -> Page[AuditLogEntry]:
    return await audit_log.list_audit_log(session, query)


@router.get("/activity")
async def list_activity(
    session: SessionDep, actor: AdminOrInchargeActor, query: Annotated[ActivityQuery, Query()]
) -> Page[AuditLogEntry]:
    return await audit_log.list_activity(session, actor, query)


@router.get("/vehicles/{vehicle_id}/history")
async def list_vehicle_history(
    session: SessionDep, actor: AdminOrInchargeActor, vehicle_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[AuditLogEntry]:
    return await audit_log.list_vehicle_history(session, actor, vehicle_id, query)
