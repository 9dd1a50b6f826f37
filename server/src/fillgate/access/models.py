from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from fillgate.core.clock import get_current_time
from fillgate.core.tables import NAME_TYPE, Table, build_enum_type


class Role(StrEnum):
    ADMIN = auto()
    REGISTRAR = auto()
    INCHARGE = auto()
    ENTRY = auto()
    FILLER = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    DISABLED = auto()


class SignInMethod(StrEnum):
    PASSWORD = auto()
    CODE = auto()


class User(Table, table=True):
    __tablename__ = "users"

    # The subject claim of the user's tokens.
    auth_id: str = Field(default_factory=lambda: uuid4().hex, unique=True)
    name: str = Field(sa_type=NAME_TYPE)
    email: str = Field(unique=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_type=build_enum_type(UserStatus))
    password_hash: str | None = None
    # Incremented when the role or the locations change; the app compares it on every response.
    access_version: int = 1
    last_sign_in_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)


class UserLocation(SQLModel, table=True):
    __tablename__ = "user_locations"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True, ondelete="CASCADE")
    location_id: UUID = Field(foreign_key="locations.id", primary_key=True)


class UserSession(Table, table=True):
    """A sign-in on one device. Revoking it deletes the row."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    method: SignInMethod = Field(sa_type=build_enum_type(SignInMethod))
    created_at: datetime = Field(default_factory=get_current_time)
    last_used_at: datetime = Field(default_factory=get_current_time)
