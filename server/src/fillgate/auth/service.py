from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role, SignInMethod, User, UserLocation, UserSession, UserStatus
from fillgate.access.service import create_user_session
from fillgate.auth.errors import InvalidCredentialsError
from fillgate.auth.passwords import verify_password
from fillgate.auth.schemas import CurrentUser, LoginRequest, SignInResult
from fillgate.core.errors import AccountDisabledError
from fillgate.core.events import publish_access_change
from fillgate.core.settings import Settings
from fillgate.locations.models import Location
from fillgate.locations.schemas import LocationSummary


async def sign_in_with_password(session: AsyncSession, settings: Settings, body: LoginRequest) -> SignInResult:
    user = (await session.exec(select(User).where(User.email == body.email))).first()
    is_valid = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    if user.status is UserStatus.DISABLED:
        raise AccountDisabledError(f"user_id={user.id} is disabled")
    token = create_user_session(session, settings, user, SignInMethod.PASSWORD)
    return SignInResult(token=token, user=await build_current_user(session, settings, user))


async def sign_out(session: AsyncSession, actor: Actor) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == actor.session_id))
    publish_access_change(session, actor.id)


async def build_current_user(session: AsyncSession, settings: Settings, user: User) -> CurrentUser:
    statement = select(Location).order_by(Location.name)
    if user.role is not Role.ADMIN:
        statement = statement.join(UserLocation).where(UserLocation.user_id == user.id)
    return CurrentUser(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        has_password=user.password_hash is not None,
        access_version=user.access_version,
        locations=[LocationSummary.model_validate(location) for location in await session.exec(statement)],
        currency=settings.currency,
        currency_exponent=settings.currency_exponent,
    )
