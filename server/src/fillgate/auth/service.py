from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role, SignInMethod, User, UserLocation, UserSession, UserStatus
from fillgate.access.service import create_user_session, revoke_user_sessions
from fillgate.audit.models import AuditAction
from fillgate.audit.service import record_audit
from fillgate.auth.codes import redeem_code, revoke_codes
from fillgate.auth.errors import CurrentPasswordInvalidError, InvalidCredentialsError
from fillgate.auth.models import AttemptKind
from fillgate.auth.passwords import hash_new_password, verify_password
from fillgate.auth.rate_limits import enforce_rate_limit, record_attempt
from fillgate.auth.schemas import CodeVerification, CurrentUser, LoginRequest, PasswordUpdate, SignInResult
from fillgate.core.clock import get_current_time
from fillgate.core.database import get_row, lock_row
from fillgate.core.errors import AccountDisabledError, UnauthenticatedError
from fillgate.core.events import publish_access_change
from fillgate.core.settings import Settings
from fillgate.locations.models import Location
from fillgate.locations.schemas import LocationSummary
from fillgate.mail.models import MailKind
from fillgate.mail.outbox import queue_mail

PASSWORD_RESET_WINDOW = timedelta(minutes=10)


async def sign_in_with_password(session: AsyncSession, settings: Settings, body: LoginRequest) -> SignInResult:
    await enforce_rate_limit(session, body.email, AttemptKind.WRONG_PASSWORD)
    user = await lock_user_by_email(session, body.email)
    is_valid = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        record_attempt(session, body.email, AttemptKind.WRONG_PASSWORD)
        raise InvalidCredentialsError("email or password is incorrect")
    return await complete_sign_in(session, settings, user, SignInMethod.PASSWORD)


async def request_sign_in_code(session: AsyncSession, email: str) -> None:
    """Queue a code for the user of `email`, if any. A disabled user gets one too, and learns their status with it."""
    await enforce_rate_limit(session, email, AttemptKind.CODE_REQUEST)
    record_attempt(session, email, AttemptKind.CODE_REQUEST)
    if user := await lock_user_by_email(session, email):
        await revoke_codes(session, user.id)
        await queue_mail(session, user.id, MailKind.SIGN_IN_CODE)


async def sign_in_with_code(session: AsyncSession, settings: Settings, body: CodeVerification) -> SignInResult:
    await enforce_rate_limit(session, body.email, AttemptKind.WRONG_CODE)
    user = await lock_user_by_email(session, body.email)
    if user is None or not await redeem_code(session, settings, user.id, body.code):
        record_attempt(session, body.email, AttemptKind.WRONG_CODE)
        raise InvalidCredentialsError("code is incorrect, expired or already used")
    return await complete_sign_in(session, settings, user, SignInMethod.CODE)


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    """Lock the user of `email`, so a concurrent revocation either precedes the sign-in or sees its session."""
    return (await session.exec(select(User).where(User.email == email).with_for_update(key_share=True))).first()


async def complete_sign_in(session: AsyncSession, settings: Settings, user: User, method: SignInMethod) -> SignInResult:
    require_active_user(user)
    token = create_user_session(session, settings, user, method)
    return SignInResult(token=token, user=await build_current_user(session, settings, user))


def require_active_user(user: User) -> None:
    if user.status is UserStatus.DISABLED:
        raise AccountDisabledError(f"user_id={user.id} is disabled")


async def sign_out(session: AsyncSession, actor: Actor) -> None:
    await lock_row(session, User, actor.id)
    await session.exec(delete(UserSession).where(col(UserSession.id) == actor.session_id))
    await revoke_codes(session, actor.id)
    publish_access_change(session, actor.id)


async def set_password(session: AsyncSession, actor: Actor, body: PasswordUpdate) -> None:
    """Set the password of `actor` and revoke their other sessions."""
    if not is_recent_code_session(await get_actor_session(session, actor)):
        await require_current_password(session, await get_row(session, User, actor.id), body.current_password)
    user = await lock_row(session, User, actor.id)
    # The lock's previous holder may have disabled the user or revoked this session.
    require_active_user(user)
    user_session = await get_actor_session(session, actor)
    user.password_hash = await hash_new_password(body.new_password, name=user.name, email=user.email)
    await revoke_user_sessions(session, user.id, except_session_id=user_session.id)
    await revoke_codes(session, user.id)
    await record_audit(session, AuditAction.USER_PASSWORD_SET, user_id=user.id, entity_id=user.id, subject=user.name)


async def get_actor_session(session: AsyncSession, actor: Actor) -> UserSession:
    user_session = await session.get(UserSession, actor.session_id, populate_existing=True)
    if user_session is None:
        raise UnauthenticatedError("the token's session is revoked")
    return user_session


def is_recent_code_session(user_session: UserSession) -> bool:
    session_age = get_current_time() - user_session.created_at
    return user_session.method is SignInMethod.CODE and session_age <= PASSWORD_RESET_WINDOW


async def require_current_password(session: AsyncSession, user: User, current_password: str | None) -> None:
    await enforce_rate_limit(session, user.email, AttemptKind.WRONG_PASSWORD)
    if not current_password or not await verify_password(current_password, user.password_hash):
        record_attempt(session, user.email, AttemptKind.WRONG_PASSWORD)
        message = "currentPassword is missing or incorrect"
        raise CurrentPasswordInvalidError(message, field_errors={"currentPassword": message})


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
