"""Password hashing and strength. Both block (Argon2: about 50 ms and 64 MiB), so they run in a bounded thread pool."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from zxcvbn import zxcvbn

from fillgate.auth.errors import PasswordTooCommonError

# A score of 2 means at least 10^6 guesses, which the wrong-password limit spreads over years.
MIN_STRENGTH_SCORE = 2
# The running time of zxcvbn grows steeply with the length of its input.
SCORED_PREFIX_LENGTH = 32

password_hasher = PasswordHash.recommended()
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")
# One request hashes while another runs its statements.
hashing_semaphore = asyncio.Semaphore(2)


async def limit_hashing_concurrency() -> AsyncIterator[None]:
    """Make a request wait for the hashing thread before it takes a database connection."""
    async with hashing_semaphore:
        yield


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, password_hasher.hash, password)


async def hash_new_password(password: str, *, name: str, email: str) -> str:
    """Hash `password`, or raise `PasswordTooCommonError` if it is common or derived from `name` or `email`."""
    known_words = ["fillgate", name, *name.split(), email, email.partition("@")[0]]
    known_prefixes = [word[:SCORED_PREFIX_LENGTH] for word in known_words]
    strength = await asyncio.get_running_loop().run_in_executor(
        executor, zxcvbn, password[:SCORED_PREFIX_LENGTH], known_prefixes
    )
    if strength["score"] < MIN_STRENGTH_SCORE:
        message = "password is too common or too similar to the user's name or email"
        raise PasswordTooCommonError(message, field_errors={"newPassword": message})
    return await hash_password(password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A missing `password_hash` costs the same work and never matches."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(executor, password_hasher.verify, password, password_hash)
