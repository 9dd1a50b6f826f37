from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fillgate.access.dependencies import AdminActor
from fillgate.core.database import SessionDep
from fillgate.users import queries, service
from fillgate.users.schemas import UserCreate, UserDetail, UserPage, UserQuery, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(session: SessionDep, _actor: AdminActor, query: Annotated[UserQuery, Query()]) -> UserPage:
    return await queries.list_users(session, query)


@router.post("/users", status_code=201)
async def create_user(session: SessionDep, actor: AdminActor, body: UserCreate) -> UserDetail:
    return await service.create_user(session, actor, body)


@router.get("/users/{user_id}")
async def get_user(session: SessionDep, _actor: AdminActor, user_id: UUID) -> UserDetail:
    return await queries.get_user_detail(session, user_id)


@router.patch("/users/{user_id}")
async def update_user(session: SessionDep, actor: AdminActor, user_id: UUID, body: UserUpdate) -> UserDetail:
    return await service.update_user(session, actor, user_id, body)


@router.delete("/users/{user_id}", status_code=204)
async def delete_user(session: SessionDep, actor: AdminActor, user_id: UUID) -> None:
    await service.delete_user(session, actor, user_id)


@router.post("/users/{user_id}/disable")
async def disable_user(session: SessionDep, actor: AdminActor, user_id: UUID) -> UserDetail:
    return await service.disable_user(session, actor, user_id)


@router.post("/users/{user_id}/enable")
async def enable_user(session: SessionDep, actor: AdminActor, user_id: UUID) -> UserDetail:
    return await service.enable_user(session, actor, user_id)


@router.post("/users/{user_id}/invitation")
async def resend_invitation(session: SessionDep, actor: AdminActor, user_id: UUID) -> UserDetail:
    return await service.resend_invitation(session, actor, user_id)


@router.delete("/users/{user_id}/sessions", status_code=204)
async def sign_out_everywhere(session: SessionDep, actor: AdminActor, user_id: UUID) -> None:
    await service.sign_out_everywhere(session, actor, user_id)
