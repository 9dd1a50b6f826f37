from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Column, Computed, Index, Numeric, Text, text
from sqlmodel import Field, SQLModel

from fillgate.core.tables import KILOGRAMS_TYPE, Table, build_enum_type

# Every search reads a GIN index's pending list sequentially. The limit is in kilobytes; the default is 4096.
GIN_PARAMETERS = {"gin_pending_list_limit": 256}


class PaymentType(StrEnum):
    CASH = auto()
    CREDIT = auto()
    ADVANCE = auto()


class Fill(Table, table=True):
    __tablename__ = "fills"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "location_id", "at", "id"),
        Index(None, "by_user", "at", "id"),
        Index(None, "vehicle_id", "at", "id"),
        Index(None, "payment_type", "at", "id"),
        Index("ix_fills_voided", "at", "id", postgresql_where=text("voided_at IS NOT NULL")),
        Index("uq_fills_gate_entry_id", "gate_entry_id", unique=True, postgresql_where=text("voided_at IS NULL")),
        Index("ix_fills_without_handover", "location_id", "by_user", postgresql_where=text("handover_id IS NULL")),
        Index(None, "handover_id", postgresql_where=text("handover_id IS NOT NULL")),
        Index("ix_fills_void_by_handover", "handover_id", postgresql_where=text("voided_at IS NOT NULL")),
        Index(None, "voided_at", postgresql_where=text("voided_at IS NOT NULL")),
        Index(None, "voided_by", postgresql_where=text("voided_by IS NOT NULL")),
        Index(
            "ix_fills_search_key_trigram",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
            postgresql_with=GIN_PARAMETERS,
        ),
        Index(
            "ix_fills_search_key_characters",
            text("string_to_array(search_key, NULL::text)"),
            postgresql_using="gin",
            postgresql_with=GIN_PARAMETERS,
        ),
    )

    client_key: UUID = Field(unique=True)
    gate_entry_id: UUID = Field(foreign_key="gate_entries.id")
    vehicle_id: UUID = Field(foreign_key="vehicles.id")
    location_id: UUID = Field(foreign_key="locations.id")
    arm_id: UUID = Field(foreign_key="arms.id")
    quantity_kg: Decimal = Field(sa_type=KILOGRAMS_TYPE)
    price_per_kg_minor: int = Field(sa_type=BigInteger)
    amount_minor: int = Field(sa_type=BigInteger)
    payment_type: PaymentType = Field(sa_type=build_enum_type(PaymentType))
    account_id: UUID | None = Field(default=None, foreign_key="customer_accounts.id")
    receipt_no: str = Field(unique=True)
    business_date: date
    by_user: UUID = Field(foreign_key="users.id")
    at: datetime
    handover_id: UUID | None = Field(default=None, foreign_key="cash_handovers.id")

    # The receipt is a snapshot: these columns keep their values through later renames and payments.
    location_name: str
    time_zone: str
    currency: str
    reg_number: str
    dispenser_label: str
    arm_label: str
    filler_name: str
    account_name: str | None = None
    balance_after_minor: int | None = Field(default=None, sa_type=BigInteger)

    voided_at: datetime | None = None
    voided_by: UUID | None = Field(default=None, foreign_key="users.id")
    void_reason: str | None = None
    replaces_fill_id: UUID | None = Field(default=None, foreign_key="fills.id")
    replaced_by_fill_id: UUID | None = Field(default=None, foreign_key="fills.id")

    # Both numbers without hyphens, each followed by a space.
    search_key: str | None = Field(
        default=None,
        sa_column=Column(Text, Computed("replace(receipt_no || ' ' || reg_number || ' ', '-', '')", persisted=True)),
    )


class DailySales(SQLModel, table=True):
    """Totals of the non-void fills, updated in the transaction of each fill and void. Voids can leave zeros."""

    __tablename__ = "daily_sales"

    business_date: date = Field(primary_key=True)
    location_id: UUID = Field(foreign_key="locations.id", primary_key=True)
    arm_id: UUID = Field(foreign_key="arms.id", primary_key=True)
    filler_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    payment_type: PaymentType = Field(sa_type=build_enum_type(PaymentType), primary_key=True)
    fill_count: int
    quantity_kg: Decimal = Field(sa_type=Numeric(15, 3))
    amount_minor: int = Field(sa_type=BigInteger)
