from collections.abc import Sequence
from uuid import UUID

from pydantic import MISSING
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role, User, UserStatus
from fillgate.access.service import revoke_user_sessions
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails, AuditValue, FieldChange
from fillgate.audit.service import apply_changes, record_audit
from fillgate.auth.codes import revoke_codes
from fillgate.auth.passwords import hash_new_password
from fillgate.auth.service import require_active_user
from fillgate.core.database import flush_changes, lock_row
from fillgate.core.errors import ForbiddenError
from fillgate.core.events import publish_access_change
from fillgate.mail.models import MailKind
from fillgate.mail.outbox import queue_mail
from fillgate.users.assignments import assign_locations
from fillgate.users.errors import (
    DuplicateEmailError,
    LastAdminError,
    SelfLockoutError,
    UserHasSignedInError,
    UserNotActiveError,
)
from fillgate.users.queries import can_delete_user, get_user_detail, list_user_locations
from fillgate.users.schemas import AdminCreate, UserCreate, UserDetail, UserUpdate


async def create_user(session: AsyncSession, actor: Actor, body: UserCreate) -> UserDetail:
    user = User(name=body.name, email=body.email, role=body.role)
    await save_user(session, user)
    await assign_locations(session, user, body.location_ids)
    await queue_mail(session, user.id, MailKind.INVITATION)
    await record_creation(session, actor.id, user)
    return await get_user_detail(session, user.id)


async def create_admin(session: AsyncSession, body: AdminCreate) -> None:
    """Create an Admin who has a password and therefore needs no invitation."""
    password_hash = await hash_new_password(body.password, name=body.name, email=body.email)
    user = User(name=body.name, email=body.email, role=Role.ADMIN, password_hash=password_hash)
    await save_user(session, user)
    await record_creation(session, user.id, user)


async def update_user(session: AsyncSession, actor: Actor, user_id: UUID, body: UserUpdate) -> UserDetail:
    user = await lock_managed_user(session, actor, user_id)
    if body.role not in {MISSING, Role.ADMIN}:
        await refuse_self_lockout(session, actor, user)
    changes = apply_changes(user, body.model_dump(exclude={"location_ids"}))
    await save_user(session, user)
    changes += await assign_locations(session, user, None if body.location_ids is MISSING else body.location_ids)

    changed_fields = {change.field for change in changes}
    if changed_fields & {"role", "locations"}:
        user.access_version += 1
        publish_access_change(session, user.id)
    if "email" in changed_fields:
        await revoke_sessions_and_codes(session, user)
        await queue_mail(session, user.id, MailKind.INVITATION)
    if changes:
        await record_user_audit(session, AuditAction.USER_UPDATED, actor.id, user, changes)
    return await get_user_detail(session, user.id)


async def delete_user(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    user = await lock_managed_user(session, actor, user_id)
    if not await can_delete_user(session, user):
        raise UserHasSignedInError(f"user_id={user.id} has signed in or authored an audit row and can only be disabled")
    values = await get_audited_values(session, user)
    changes = [FieldChange(field=field, old_value=value, new_value=None) for field, value in values.items()]
    await record_user_audit(session, AuditAction.USER_DELETED, actor.id, user, changes)
    await session.delete(user)


async def disable_user(session: AsyncSession, actor: Actor, user_id: UUID) -> UserDetail:
    user = await lock_managed_user(session, actor, user_id)
    await refuse_self_lockout(session, actor, user)
    if changes := apply_changes(user, {"status": UserStatus.DISABLED}):
        await revoke_sessions_and_codes(session, user)
        await record_user_audit(session, AuditAction.USER_DISABLED, actor.id, user, changes)
    return await get_user_detail(session, user.id)


async def enable_user(session: AsyncSession, actor: Actor, user_id: UUID) -> UserDetail:
    user = await lock_managed_user(session, actor, user_id)
    if changes := apply_changes(user, {"status": UserStatus.ACTIVE}):
        await record_user_audit(session, AuditAction.USER_ENABLED, actor.id, user, changes)
    return await get_user_detail(session, user.id)


async def resend_invitation(session: AsyncSession, actor: Actor, user_id: UUID) -> UserDetail:
    user = await lock_managed_user(session, actor, user_id)
    if user.status is UserStatus.DISABLED:
        raise UserNotActiveError(f"user_id={user.id} is disabled and cannot be invited")
    await queue_mail(session, user.id, MailKind.INVITATION)
    await record_user_audit(session, AuditAction.USER_INVITED, actor.id, user)
    return await get_user_detail(session, user.id)


async def sign_out_everywhere(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    user = await lock_managed_user(session, actor, user_id)
    await revoke_sessions_and_codes(session, user)
    await record_user_audit(session, AuditAction.USER_SESSIONS_REVOKED, actor.id, user)


async def lock_managed_user(session: AsyncSession, actor: Actor, user_id: UUID) -> User:
    """Lock the rows of `actor` and `user_id`, and return the latter.

    `actor` is then an active Admin until commit and cannot lock themselves out, so one active Admin always remains.
    """
    users = {row_id: await lock_row(session, User, row_id) for row_id in sorted({actor.id, user_id})}
    require_active_user(users[actor.id])
    if users[actor.id].role is not Role.ADMIN:
        raise ForbiddenError(f"user_id={actor.id} no longer has role=admin")
    return users[user_id]


async def refuse_self_lockout(session: AsyncSession, actor: Actor, user: User) -> None:
    if user.id != actor.id:
        return
    statement = select(func.count()).where(User.role == Role.ADMIN, User.status == UserStatus.ACTIVE)
    if (await session.exec(statement)).one() == 1:
        raise LastAdminError(f"user_id={user.id} is the only active Admin")
    raise SelfLockoutError(f"user_id={user.id} cannot disable or demote themselves")


async def save_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    message = f"email={user.email} belongs to another user"
    await flush_changes(session, {"uq_users_email": DuplicateEmailError(message, field_errors={"email": message})})


async def revoke_sessions_and_codes(session: AsyncSession, user: User) -> None:
    await revoke_user_sessions(session, user.id)
    await revoke_codes(session, user.id)


async def get_audited_values(session: AsyncSession, user: User) -> dict[str, AuditValue]:
    values: dict[str, AuditValue] = {"name": user.name, "email": user.email, "role": user.role.value}
    if locations := await list_user_locations(session, user.id):
        values["locations"] = [location.name for location in locations]
    return values


async def record_creation(session: AsyncSession, actor_id: UUID, user: User) -> None:
    values = await get_audited_values(session, user)
    changes = [FieldChange(field=field, old_value=None, new_value=value) for field, value in values.items()]
    await record_user_audit(session, AuditAction.USER_CREATED, actor_id, user, changes)


async def record_user_audit(
    session: AsyncSession, action: AuditAction, actor_id: UUID, user: User, changes: Sequence[FieldChange] = ()
) -> None:
    details = AuditDetails(changes=changes)
    await record_audit(session, action, user_id=actor_id, entity_id=user.id, subject=user.name, details=details)
