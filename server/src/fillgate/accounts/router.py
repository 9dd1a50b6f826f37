from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fillgate.access.dependencies import AdminActor, AdminOrRegistrarActor
from fillgate.accounts import entries, service
from fillgate.accounts.schemas import (
    AccountCreate,
    AccountDetail,
    AccountEntryCreate,
    AccountEntryDetail,
    AccountPage,
    AccountQuery,
    AccountUpdate,
)
from fillgate.core.database import SessionDep
from fillgate.core.replays import describe_replay, set_creation_status

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
async def list_accounts(
    session: SessionDep, actor: AdminOrRegistrarActor, query: Annotated[AccountQuery, Query()]
) -> AccountPage:
    return await service.list_accounts(session, actor, query)


@router.post("/accounts", status_code=201, responses=describe_replay(AccountDetail))
async def create_account(
    session: SessionDep, actor: AdminActor, body: AccountCreate, response: Response
) -> AccountDetail:
    account, is_replay = await service.create_account(session, actor, body)
    set_creation_status(response, is_replay=is_replay)
    return account


@router.get("/accounts/{account_id}")
async def get_account(session: SessionDep, _actor: AdminActor, account_id: UUID) -> AccountDetail:
    return await service.get_account(session, account_id)


@router.patch("/accounts/{account_id}")
async def update_account(
    session: SessionDep, actor: AdminActor, account_id: UUID, body: AccountUpdate
) -> AccountDetail:
    return await service.update_account(session, actor, account_id, body)


@router.post(
    "/accounts/{account_id}/entries",
    status_code=201,
    responses=describe_replay(AccountEntryDetail),
)
async def create_account_entry(
    session: SessionDep, actor: AdminActor, account_id: UUID, body: AccountEntryCreate, response: Response
) -> AccountEntryDetail:
    entry, is_replay = await entries.create_entry(session, actor, account_id, body)
    set_creation_status(response, is_replay=is_replay)
    return AccountEntryDetail.model_validate(entry)
