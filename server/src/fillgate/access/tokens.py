"""Session tokens. A token only names a session row, which decides expiry and revocation."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from fillgate.core.errors import UnauthenticatedError
from fillgate.core.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    auth_id: str
    session_id: UUID


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {"sub": claims.auth_id, "sid": str(claims.session_id)}
    return jwt.encode(payload, load_signing_key(settings.secret_key), ALGORITHM)


@lru_cache(maxsize=4096)
def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    """Verify the signature of `token`. No claim depends on the time, so a valid result is cached."""
    try:
        payload = jwt.decode(
            token, load_signing_key(secret_key), algorithms=[ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is malformed or has an invalid signature") from error
    return TokenClaims(auth_id=payload["sub"], session_id=UUID(payload["sid"]))
