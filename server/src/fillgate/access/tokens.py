"""Session tokens. A token only names a session row, which decides expiry and revocation."""

from dataclasses import dataclass
from uuid import UUID

import jwt

from fillgate.core.errors import UnauthenticatedError
from fillgate.core.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    auth_id: str
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {"sub": claims.auth_id, "sid": str(claims.session_id)}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, load_signing_key(settings), algorithms=[ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is malformed or has an invalid signature") from error
    return TokenClaims(auth_id=payload["sub"], session_id=UUID(payload["sid"]))
