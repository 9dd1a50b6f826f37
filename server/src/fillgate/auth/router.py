from fastapi import APIRouter, Depends

from fillgate.access.dependencies import AnyActor
from fillgate.access.models import User
from fillgate.auth import service
from fillgate.auth.passwords import limit_hashing_concurrency
from fillgate.auth.schemas import CodeRequest, CodeVerification, CurrentUser, LoginRequest, PasswordUpdate, SignInResult
from fillgate.core.database import SessionDep, get_row
from fillgate.core.settings import SettingsDep

router = APIRouter(tags=["auth"])

# A route's `dependencies` are entered before those of its parameters, and exited after the commit.
HASHING_LIMIT = Depends(limit_hashing_concurrency, scope="function")


@router.post("/auth/login", dependencies=[HASHING_LIMIT])
async def sign_in_with_password(session: SessionDep, settings: SettingsDep, body: LoginRequest) -> SignInResult:
    return await service.sign_in_with_password(session, settings, body)


@router.post("/auth/code/request", status_code=204)
async def request_sign_in_code(session: SessionDep, body: CodeRequest) -> None:
    await service.request_sign_in_code(session, body.email)


@router.post("/auth/code/verify")
async def sign_in_with_code(session: SessionDep, settings: SettingsDep, body: CodeVerification) -> SignInResult:
    return await service.sign_in_with_code(session, settings, body)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: SessionDep, actor: AnyActor) -> None:
    await service.sign_out(session, actor)


@router.get("/me")
async def get_current_user(session: SessionDep, settings: SettingsDep, actor: AnyActor) -> CurrentUser:
    return await service.build_current_user(session, settings, await get_row(session, User, actor.id))


@router.put("/me/password", status_code=204, dependencies=[HASHING_LIMIT])
async def set_password(session: SessionDep, actor: AnyActor, body: PasswordUpdate) -> None:
    await service.set_password(session, actor, body)
