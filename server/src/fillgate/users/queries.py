"""Reads users for the list and detail screens."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import case, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import User, UserLocation, UserSession, UserStatus
from fillgate.access.service import is_session_expired
from fillgate.audit.models import AuditLog
from fillgate.core.errors import NotFoundError
from fillgate.core.pagination import fetch_page
from fillgate.locations.models import Location
from fillgate.locations.schemas import LocationSummary
from fillgate.mail.models import MailKind
from fillgate.mail.outbox import find_mail
from fillgate.users.schemas import (
    Invitation,
    UserDetail,
    UserDisplayStatus,
    UserPage,
    UserQuery,
    UserSessionSummary,
    UserSummary,
)

DISPLAY_STATUS = case(
    (col(User.status) == UserStatus.DISABLED, UserDisplayStatus.DISABLED.value),
    (col(User.last_sign_in_at).is_(None), UserDisplayStatus.INVITED.value),
    else_=UserDisplayStatus.ACTIVE.value,
)


async def list_users(session: AsyncSession, query: UserQuery) -> UserPage:
    filters = build_filters(query)
    statement = select(User, DISPLAY_STATUS).where(*filters)
    page = await fetch_page(session, statement, query, table=User, sort_field="name", build_item=lambda *row: row)
    locations = await get_locations_by_user(session, [user.id for user, _ in page.items])
    return UserPage(
        items=[build_user_summary(user, display_status, locations[user.id]) for user, display_status in page.items],
        next_cursor=page.next_cursor,
        total_count=(await session.exec(select(func.count()).select_from(User).where(*filters))).one(),
    )


def build_filters(query: UserQuery) -> list[ColumnElement[bool]]:
    filters = []
    if query.q:
        filters.append(or_(*(col(column).icontains(query.q, autoescape=True) for column in (User.name, User.email))))
    if query.role:
        filters.append(col(User.role) == query.role)
    if query.location_id:
        filters.append(col(User.id).in_(select(UserLocation.user_id).filter_by(location_id=query.location_id)))
    if query.status:
        filters.append(DISPLAY_STATUS.in_([query.status.value]))
    return filters


async def get_user_detail(session: AsyncSession, user_id: UUID) -> UserDetail:
    row = (await session.exec(select(User, DISPLAY_STATUS).where(User.id == user_id))).first()
    if row is None:
        raise NotFoundError(f"User id={user_id} does not exist")
    user, display_status = row
    summary = build_user_summary(user, display_status, await list_user_locations(session, user.id))
    invitation = await find_mail(session, user.id, MailKind.INVITATION)
    return UserDetail(
        **dict(summary),
        created_at=user.created_at,
        last_sign_in_at=user.last_sign_in_at,
        has_password=user.password_hash is not None,
        can_delete=await can_delete_user(session, user),
        active_sessions=await list_active_sessions(session, user.id),
        invitation=Invitation.model_validate(invitation) if invitation else None,
    )


def build_user_summary(user: User, display_status: str, locations: list[Location]) -> UserSummary:
    return UserSummary(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        status=user.status,
        display_status=UserDisplayStatus(display_status),
        location_ids=[location.id for location in locations],
        locations=[LocationSummary.model_validate(location) for location in locations],
    )


async def get_locations_by_user(session: AsyncSession, user_ids: list[UUID]) -> defaultdict[UUID, list[Location]]:
    statement = select(UserLocation.user_id, Location).join(Location).where(col(UserLocation.user_id).in_(user_ids))
    locations_by_user = defaultdict(list)
    for user_id, location in await session.exec(statement.order_by(Location.name)):
        locations_by_user[user_id].append(location)
    return locations_by_user


async def list_user_locations(session: AsyncSession, user_id: UUID) -> list[Location]:
    return (await get_locations_by_user(session, [user_id]))[user_id]


async def list_active_sessions(session: AsyncSession, user_id: UUID) -> list[UserSessionSummary]:
    statement = select(UserSession).filter_by(user_id=user_id).order_by(col(UserSession.last_used_at).desc())
    return [
        UserSessionSummary.model_validate(user_session)
        for user_session in await session.exec(statement)
        if not is_session_expired(user_session.created_at, user_session.last_used_at)
    ]


async def can_delete_user(session: AsyncSession, user: User) -> bool:
    """Return whether `user` never acted. An Admin from the command line is the author of their own creation."""
    authored_rows = select(AuditLog.id).where(AuditLog.user_id == user.id).limit(1)
    return user.last_sign_in_at is None and (await session.exec(authored_rows)).first() is None
