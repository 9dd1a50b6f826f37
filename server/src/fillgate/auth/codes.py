"""One-time sign-in codes. Callers hold the user's row lock."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.auth.models import SignInCode
from fillgate.core.clock import get_current_time
from fillgate.core.settings import Settings
from fillgate.mail.models import MailKind
from fillgate.mail.outbox import delete_mail

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_WRONG_ATTEMPTS = 5


def hash_code(settings: Settings, user_id: UUID, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{user_id}:{code}".encode(), "sha256").hexdigest()


async def issue_code(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Return a new code for `user_id`, which replaces the previous one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_current_time() + CODE_LIFETIME
    await session.merge(
        SignInCode(user_id=user_id, code_hash=hash_code(settings, user_id, code), expires_at=expires_at)
    )
    return code


async def redeem_code(session: AsyncSession, settings: Settings, user_id: UUID, code: str) -> bool:
    """Return whether `code` is valid for `user_id`. A match deletes the stored code; a mismatch is counted."""
    stored_code = await session.get(SignInCode, user_id, with_for_update=True)
    if stored_code is None:
        return False
    if stored_code.expires_at <= get_current_time() or stored_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS:
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, user_id, code)):
        stored_code.wrong_attempt_count += 1
        return False
    await session.delete(stored_code)
    return True


async def revoke_codes(session: AsyncSession, user_id: UUID) -> None:
    """Delete the unused code of `user_id`, and the request for one that the worker has yet to issue."""
    await delete_mail(session, user_id, MailKind.SIGN_IN_CODE)
    await session.exec(delete(SignInCode).filter_by(user_id=user_id))
