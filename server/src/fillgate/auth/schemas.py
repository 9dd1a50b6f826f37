from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fillgate.access.models import Role
from fillgate.core.fields import Email
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.locations.schemas import LocationSummary


class LoginRequest(RequestSchema):
    email: Email
    password: Annotated[str, StringConstraints(min_length=1, max_length=128)]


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
