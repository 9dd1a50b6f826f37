"""Sliding-window limits per email."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.auth.errors import RateLimitedError
from fillgate.auth.models import AttemptKind, SignInAttempt
from fillgate.core.clock import get_current_time
from fillgate.core.database import lock_key


@dataclass(frozen=True)
class RateLimit:
    max_attempts: int
    window_minutes: int


RATE_LIMITS = {
    AttemptKind.WRONG_PASSWORD: RateLimit(max_attempts=10, window_minutes=15),
    AttemptKind.CODE_REQUEST: RateLimit(max_attempts=5, window_minutes=60),
    AttemptKind.WRONG_CODE: RateLimit(max_attempts=20, window_minutes=24 * 60),
}


async def enforce_rate_limit(session: AsyncSession, email: str, kind: AttemptKind) -> None:
    """Raise `RateLimitedError` if `email` has no attempt of `kind` left.

    An advisory lock, held until commit, serialises concurrent attempts. Call this before locking the user's row.
    """
    await lock_key(session, f"{kind}:{email}")
    statement = select(func.count()).where(
        SignInAttempt.email == email, SignInAttempt.kind == kind, SignInAttempt.expires_at > get_current_time()
    )
    limit = RATE_LIMITS[kind]
    if (await session.exec(statement)).one() >= limit.max_attempts:
        raise RateLimitedError(
            f"limit of {limit.max_attempts} attempts of kind={kind} in {limit.window_minutes} minutes is reached"
        )


def record_attempt(session: AsyncSession, email: str, kind: AttemptKind) -> None:
    expires_at = get_current_time() + timedelta(minutes=RATE_LIMITS[kind].window_minutes)
    session.add(SignInAttempt(email=email, kind=kind, expires_at=expires_at))
