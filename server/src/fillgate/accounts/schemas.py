from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import MISSING, ValidationInfo, field_validator

from fillgate.accounts.models import AccountEntryKind, AccountKind
from fillgate.core.fields import AmountMinor, Name, Reason, SearchText, SignedAmountMinor
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.schemas import RequestSchema, ResponseSchema


class AccountQuery(PageQuery):
    q: SearchText = ""
    kind: AccountKind | None = None
    needs_attention: bool = False


class AccountCreate(RequestSchema):
    """`openingBalanceMinor` is the amount owed on a credit account and the money held on an advance account."""

    client_key: UUID | None = None
    name: Name
    kind: AccountKind
    credit_limit_minor: AmountMinor = 0
    opening_balance_minor: SignedAmountMinor = 0
    opening_balance_note: Reason | None = None


class AccountUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    credit_limit_minor: AmountMinor | MISSING = MISSING


class AccountOption(ResponseSchema):
    """The part of an account that a registrar may see."""

    id: UUID
    name: str
    kind: AccountKind


class AccountSummary(AccountOption):
    credit_limit_minor: int
    balance_minor: int
    available_minor: int
    needs_attention: bool


class AccountPage(Page[AccountSummary | AccountOption]):
    """An Admin receives `AccountSummary` items and a registrar `AccountOption` items."""


class AccountDetail(AccountSummary):
    vehicle_count: int


class AccountEntryCreate(RequestSchema):
    """`amountMinor` is the money received for a `topup` and the signed change of the balance for an `adjustment`."""

    client_key: UUID
    kind: Literal["topup", "adjustment"]
    amount_minor: SignedAmountMinor
    note: Reason | None = None

    @field_validator("amount_minor")
    @classmethod
    def validate_amount(cls, amount_minor: int, info: ValidationInfo) -> int:
        if amount_minor == 0:
            raise ValueError("amountMinor must not be 0")
        if amount_minor < 0 and info.data.get("kind") == AccountEntryKind.TOPUP:
            raise ValueError("amountMinor must be positive for kind=topup")
        return amount_minor


class AccountEntryDetail(ResponseSchema):
    """`amountMinor` is the signed change of the balance."""

    id: UUID
    account_id: UUID
    kind: AccountEntryKind
    amount_minor: int
    balance_after_minor: int
    fill_id: UUID | None
    note: str | None
    created_by: UUID
    created_at: datetime
