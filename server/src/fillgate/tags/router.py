from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fillgate.access.dependencies import AdminActor
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page, PageQuery
from fillgate.tags import service
from fillgate.tags.schemas import TagBatchCreate, TagBatchDetail, TagBatchSummary

router = APIRouter(tags=["tags"])


@router.get("/tag-batches")
async def list_tag_batches(
    session: SessionDep, _actor: AdminActor, query: Annotated[PageQuery, Query()]
) -> Page[TagBatchSummary]:
    return await service.list_tag_batches(session, query)


@router.post("/tag-batches", status_code=201)
async def create_tag_batch(session: SessionDep, actor: AdminActor, body: TagBatchCreate) -> TagBatchDetail:
    return await service.create_tag_batch(session, actor, body)


@router.get("/tag-batches/{batch_id}")
async def get_tag_batch(session: SessionDep, _actor: AdminActor, batch_id: UUID) -> TagBatchDetail:
    return await service.get_tag_batch(session, batch_id)
