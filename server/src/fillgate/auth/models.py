from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from fillgate.core.tables import Table, build_enum_type


class AttemptKind(StrEnum):
    WRONG_PASSWORD = auto()
    CODE_REQUEST = auto()
    WRONG_CODE = auto()


class SignInAttempt(Table, table=True):
    """An attempt that counts towards a rate limit until `expires_at`. `email` need not belong to a user."""

    __tablename__ = "sign_in_attempts"
    __table_args__ = (Index(None, "email", "kind", "expires_at"),)

    email: str
    kind: AttemptKind = Field(sa_type=build_enum_type(AttemptKind))
    expires_at: datetime


class SignInCode(SQLModel, table=True):
    """A user's unused one-time code. Using or revoking it deletes the row."""

    __tablename__ = "sign_in_codes"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True, ondelete="CASCADE")
    code_hash: str
    wrong_attempt_count: int = 0
    expires_at: datetime
