"""Argon2 hashing. One hash blocks for about 50 ms and takes 64 MiB, so it runs in a bounded thread pool."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash

password_hasher = PasswordHash.recommended()
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, password_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A missing `password_hash` costs the same work and never matches."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(executor, password_hasher.verify, password, password_hash)
