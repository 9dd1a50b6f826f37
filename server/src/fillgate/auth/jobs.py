"""The worker's jobs. `ctx` holds its `settings`, `session_factory` and `redis`."""

from typing import Any
from uuid import UUID

from sqlmodel import col, delete, or_

from fillgate.access.models import UserSession
from fillgate.access.service import SESSION_IDLE_TIMEOUT, SESSION_LIFETIME
from fillgate.auth.codes import CODE_LIFETIME, CODE_LIFETIME_MINUTES, issue_code
from fillgate.auth.models import SignInAttempt, SignInCode
from fillgate.core.clock import get_current_time
from fillgate.core.database import SessionFactory
from fillgate.core.settings import Settings
from fillgate.mail import outbox
from fillgate.mail.messages import build_message
from fillgate.mail.models import MailKind
from fillgate.mail.smtp import send_message

JobContext = dict[str, Any]


async def send_mail(ctx: JobContext, mail_id: str) -> None:
    """Make one attempt to send the outbox row `mail_id`, if it is due."""
    settings: Settings = ctx["settings"]
    session_factory: SessionFactory = ctx["session_factory"]

    # This commits before the SMTP exchange, so a code is valid when it arrives and a slow server blocks no request.
    async with session_factory.begin() as session:
        claim = await outbox.claim_mail(session, UUID(mail_id))
        if claim is None:
            return
        mail, user = claim
        if mail.kind is MailKind.INVITATION:
            message = build_message(settings, mail.kind, user)
        elif get_current_time() - mail.created_at > CODE_LIFETIME:
            await session.delete(mail)
            return
        else:
            code = await issue_code(session, settings, user.id)
            message = build_message(settings, mail.kind, user, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)

    result = await send_message(settings, message)
    async with session_factory.begin() as session:
        await outbox.record_send_result(session, mail.id, result)


async def enqueue_due_mails(ctx: JobContext) -> None:
    """Enqueue the mails whose last attempt failed or whose job never reached Redis."""
    async with ctx["session_factory"]() as session:
        mail_ids = await outbox.list_due_mail_ids(session)
    for mail_id in mail_ids:
        await outbox.enqueue_send_job(ctx["redis"], mail_id)


async def prune_expired_rows(ctx: JobContext) -> None:
    """Delete expired attempts, codes and sessions. Requests check expiry themselves and do not depend on this."""
    now = get_current_time()
    is_session_expired = or_(
        UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT, UserSession.created_at < now - SESSION_LIFETIME
    )
    for statement in (
        delete(SignInAttempt).where(col(SignInAttempt.expires_at) <= now),
        delete(SignInCode).where(col(SignInCode.expires_at) <= now),
        delete(UserSession).where(is_session_expired),
    ):
        async with ctx["session_factory"].begin() as session:
            await session.exec(statement)
