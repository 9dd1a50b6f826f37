from fastapi import APIRouter

from fillgate.access.dependencies import AnyActor
from fillgate.access.models import User
from fillgate.auth import service
from fillgate.auth.schemas import CurrentUser, LoginRequest, SignInResult
from fillgate.core.database import SessionDep, get_row
from fillgate.core.settings import SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in_with_password(session: SessionDep, settings: SettingsDep, body: LoginRequest) -> SignInResult:
    return await service.sign_in_with_password(session, settings, body)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: SessionDep, actor: AnyActor) -> None:
    await service.sign_out(session, actor)


@router.get("/me")
async def get_current_user(session: SessionDep, settings: SettingsDep, actor: AnyActor) -> CurrentUser:
    return await service.build_current_user(session, settings, await get_row(session, User, actor.id))
