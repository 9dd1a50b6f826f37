from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from fillgate.access.models import Role
from fillgate.core.fields import Email
from fillgate.core.scan_codes import SEPARATOR_PATTERN
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.locations.schemas import LocationSummary

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128


def remove_separators(value: object) -> object:
    return SEPARATOR_PATTERN.sub("", value) if isinstance(value, str) else value


NewPassword = Annotated[str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class LoginRequest(RequestSchema):
    email: Email
    password: Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class CodeRequest(RequestSchema):
    email: Email


class CodeVerification(RequestSchema):
    email: Email
    code: Annotated[str, StringConstraints(pattern="^[0-9]{6}$"), BeforeValidator(remove_separators)]


class PasswordUpdate(RequestSchema):
    new_password: NewPassword
    # Not needed for 10 minutes after a sign-in by code.
    current_password: Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)] | None = None


class CurrentUser(ResponseSchema):
    id: UUID
    name: str
    email: str
    role: Role
    has_password: bool
    access_version: int
    # The assigned locations; for an Admin, all locations.
    locations: list[LocationSummary]
    currency: str
    currency_exponent: int


class SignInResult(ResponseSchema):
    token: str
    user: CurrentUser
