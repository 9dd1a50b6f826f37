from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.tables import NAME_TYPE, Table, build_enum_type


class AccountKind(StrEnum):
    CREDIT = auto()
    ADVANCE = auto()


class AccountEntryKind(StrEnum):
    TOPUP = auto()
    FILL = auto()
    ADJUSTMENT = auto()


class CustomerAccount(Table, table=True):
    """`balance_minor` is the amount owed on a credit account and the money held on an advance account."""

    __tablename__ = "customer_accounts"
    __table_args__ = (Index(None, "name", "id"),)

    client_key: UUID | None = Field(default=None, unique=True)
    # Identifies the user and values of the creating request, so a retry is recognised after later edits too.
    request_sha256: str | None = None
    name: str = Field(sa_type=NAME_TYPE)
    kind: AccountKind = Field(sa_type=build_enum_type(AccountKind))
    credit_limit_minor: int = Field(default=0, sa_type=BigInteger)
    balance_minor: int = Field(default=0, sa_type=BigInteger)

    @property
    def available_minor(self) -> int:
        """The largest amount that a fill may cost."""
        funds = self.credit_limit_minor - self.balance_minor if self.kind == AccountKind.CREDIT else self.balance_minor
        return max(funds, 0)


class AccountEntry(Table, table=True):
    """Append-only. `amount_minor` is the signed change of the account's balance."""

    __tablename__ = "account_entries"
    __table_args__ = (
        Index(None, "account_id", "created_at", "id"),
        Index("ix_account_entries_manual", "account_id", "created_at", "id", postgresql_where=text("fill_id IS NULL")),
    )

    account_id: UUID = Field(foreign_key="customer_accounts.id")
    client_key: UUID | None = Field(default=None, unique=True)
    kind: AccountEntryKind = Field(sa_type=build_enum_type(AccountEntryKind))
    amount_minor: int = Field(sa_type=BigInteger)
    balance_after_minor: int = Field(sa_type=BigInteger)
    fill_id: UUID | None = Field(default=None, foreign_key="fills.id")
    note: str | None = None
    created_by: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime = Field(default_factory=get_current_time)
    # The zone that dates an entry without a fill. An entry with a fill is dated in `Fill.time_zone`.
    time_zone: str | None = None
