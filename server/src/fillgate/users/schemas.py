from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from fillgate.access.models import Role, SignInMethod, UserStatus
from fillgate.auth.schemas import NewPassword
from fillgate.core.fields import Email, Name, SearchText
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.locations.schemas import LocationSummary
from fillgate.mail.models import DeliveryState


def refuse_encoded_word(email: str) -> str:
    """Refuse RFC 2047 syntax, which a mail header decodes into another recipient."""
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email


RecipientEmail = Annotated[Email, AfterValidator(refuse_encoded_word)]
LocationIds = Annotated[list[UUID], Field(max_length=500)]


class UserDisplayStatus(StrEnum):
    """`invited` is an active user who never signed in."""

    INVITED = auto()
    ACTIVE = auto()
    DISABLED = auto()


class UserQuery(PageQuery):
    q: SearchText = ""
    role: Role | None = None
    location_id: UUID | None = None
    status: UserDisplayStatus | None = None


class UserCreate(RequestSchema):
    name: Name
    email: RecipientEmail
    role: Role
    # Ignored for an Admin, who covers all locations.
    location_ids: LocationIds = Field(default_factory=list)


class AdminCreate(RequestSchema):
    name: Name
    email: RecipientEmail
    password: NewPassword


class UserUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    email: RecipientEmail | MISSING = MISSING
    role: Role | MISSING = MISSING
    location_ids: LocationIds | MISSING = MISSING


class UserSummary(ResponseSchema):
    id: UUID
    name: str
    email: str
    role: Role
    status: UserStatus
    display_status: UserDisplayStatus
    # Both are empty for an Admin.
    location_ids: list[UUID]
    locations: list[LocationSummary]


class UserPage(Page[UserSummary]):
    # The number of users that match the query, on all pages.
    total_count: int


class UserSessionSummary(ResponseSchema):
    id: UUID
    method: SignInMethod
    created_at: datetime
    last_used_at: datetime


class Invitation(ResponseSchema):
    state: DeliveryState
    # With state `failed`, false means that the mail server refused the address permanently.
    will_retry: bool
    created_at: datetime
    sent_at: datetime | None


class UserDetail(UserSummary):
    created_at: datetime
    last_sign_in_at: datetime | None
    has_password: bool
    can_delete: bool
    active_sessions: list[UserSessionSummary]
    invitation: Invitation | None
