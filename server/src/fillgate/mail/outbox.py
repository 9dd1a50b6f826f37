"""Queues mail in the transaction of its cause and tracks its delivery."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from arq import ArqRedis
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import User, UserStatus
from fillgate.core.clock import get_current_time
from fillgate.core.dispatcher import run_after_commit
from fillgate.mail.models import DeliveryState, MailKind, OutboxMail
from fillgate.mail.smtp import SEND_TIMEOUT_SECONDS, SendResult

SEND_MAIL_JOB = "send_mail"
# Longer than one attempt, so a mail that is being sent is not due.
RETRY_INTERVAL = timedelta(seconds=SEND_TIMEOUT_SECONDS + 10)


async def queue_mail(session: AsyncSession, user_id: UUID, kind: MailKind) -> None:
    """Replace the mail of `kind` for `user_id` with a new one. The caller holds the user's row lock."""
    await delete_mail(session, user_id, kind)
    mail = OutboxMail(user_id=user_id, kind=kind, next_attempt_at=get_current_time())
    session.add(mail)
    run_after_commit(session, lambda redis: enqueue_send_job(redis, mail.id))


async def delete_mail(session: AsyncSession, user_id: UUID, kind: MailKind) -> None:
    await session.exec(delete(OutboxMail).filter_by(user_id=user_id, kind=kind))


async def find_mail(session: AsyncSession, user_id: UUID, kind: MailKind) -> OutboxMail | None:
    return (await session.exec(select(OutboxMail).filter_by(user_id=user_id, kind=kind))).first()


async def enqueue_send_job(redis: ArqRedis, mail_id: UUID) -> None:
    # arq logs and stores job arguments, so `mail_id` is the only one.
    await redis.enqueue_job(SEND_MAIL_JOB, str(mail_id), _job_id=str(mail_id))


def build_due_filter() -> ColumnElement[bool]:
    """Match the mails to send now. A disabled user's invitation waits until they are enabled."""
    return and_(
        col(OutboxMail.next_attempt_at) <= get_current_time(),
        or_(OutboxMail.kind != MailKind.INVITATION, User.status == UserStatus.ACTIVE),
    )


async def list_due_mail_ids(session: AsyncSession) -> Sequence[UUID]:
    return (await session.exec(select(OutboxMail.id).join(User).where(build_due_filter()))).all()


async def claim_mail(session: AsyncSession, mail_id: UUID) -> tuple[OutboxMail, User] | None:
    """Reserve `mail_id` for one attempt and return it with its locked recipient, or None if it is not due."""
    # The mail is read by a second statement, whose snapshot includes the writes of the lock's previous holder.
    await session.exec(
        select(User.id).join(OutboxMail).where(OutboxMail.id == mail_id).with_for_update(of=User, key_share=True)
    )
    statement = select(OutboxMail, User).join(User).where(OutboxMail.id == mail_id, build_due_filter())
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    mail, user = row
    mail.next_attempt_at = get_current_time() + RETRY_INTERVAL
    return mail, user


async def record_send_result(session: AsyncSession, mail_id: UUID, result: SendResult) -> None:
    statement = update(OutboxMail).filter_by(id=mail_id)
    match result:
        case SendResult.ACCEPTED:
            statement = statement.values(state=DeliveryState.SENT, next_attempt_at=None, sent_at=get_current_time())
        case SendResult.ADDRESS_REFUSED:
            statement = statement.values(state=DeliveryState.FAILED, next_attempt_at=None)
        case SendResult.TEMPORARY_FAILURE:
            statement = statement.values(state=DeliveryState.FAILED)
    await session.exec(statement)
