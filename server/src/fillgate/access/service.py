"""Creates, verifies and revokes sessions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.access.models import Role, SignInMethod, User, UserLocation, UserSession, UserStatus
from fillgate.access.tokens import TokenClaims, decode_token, encode_token
from fillgate.core.clock import get_current_time
from fillgate.core.errors import AccountDisabledError, UnauthenticatedError
from fillgate.core.events import publish_access_change
from fillgate.core.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=14)
SESSION_LIFETIME = timedelta(days=90)
# `last_used_at` is written at most this often, so most requests authenticate without a write.
LAST_USED_RESOLUTION = timedelta(minutes=10)

# Built once because every request runs it. The outer join finds a disabled user whose sessions are revoked.
ACTOR_STATEMENT = (
    Select[UUID, str, Role, UserStatus, int, list[UUID], datetime | None, datetime | None](
        col(User.id),
        col(User.name),
        col(User.role),
        col(User.status),
        col(User.access_version),
        func.array(select(UserLocation.location_id).where(UserLocation.user_id == User.id).scalar_subquery()),
        col(UserSession.created_at),
        col(UserSession.last_used_at),
    )
    .outerjoin(UserSession, and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id")))
    .where(User.auth_id == bindparam("auth_id"))
)


def create_user_session(session: AsyncSession, settings: Settings, user: User, method: SignInMethod) -> str:
    """Record a sign-in of `user` and return its token."""
    user_session = UserSession(user_id=user.id, method=method)
    session.add(user_session)
    user.last_sign_in_at = user_session.created_at
    return encode_token(TokenClaims(auth_id=user.auth_id, session_id=user_session.id), settings)


def is_session_expired(created_at: datetime, last_used_at: datetime) -> bool:
    now = get_current_time()
    return now - last_used_at > SESSION_IDLE_TIMEOUT or now - created_at > SESSION_LIFETIME


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Actor:
    """Return the actor of `token` with their current role and locations."""
    claims = decode_token(token, settings.secret_key)
    row = (await session.exec(ACTOR_STATEMENT, params=vars(claims))).first()
    if row is None:
        raise UnauthenticatedError("the token's user does not exist")
    user_id, name, role, status, access_version, location_ids, created_at, last_used_at = row
    if status is UserStatus.DISABLED:
        raise AccountDisabledError(f"user_id={user_id} is disabled")
    if created_at is None or last_used_at is None or is_session_expired(created_at, last_used_at):
        raise UnauthenticatedError("the token's session is revoked or expired")

    now = get_current_time()
    if now - last_used_at > LAST_USED_RESOLUTION:
        await session.exec(update(UserSession).where(col(UserSession.id) == claims.session_id).values(last_used_at=now))
        # Committed ahead of the request's own work, which would otherwise hold this row lock out of order.
        await session.commit()
    return Actor(user_id, name, role, frozenset(location_ids), access_version, claims.session_id)


async def revoke_user_sessions(session: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    await session.exec(
        delete(UserSession).where(col(UserSession.user_id) == user_id, col(UserSession.id) != except_session_id)
    )
    publish_access_change(session, user_id)
