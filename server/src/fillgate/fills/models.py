from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from fillgate.core.tables import KILOGRAMS_TYPE, Table, build_enum_type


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
        Index("uq_fills_gate_entry_id", "gate_entry_id", unique=True, postgresql_where=text("voided_at IS NULL")),
        Index("ix_fills_without_handover", "location_id", "by_user", postgresql_where=text("handover_id IS NULL")),
        Index(None, "handover_id", postgresql_where=text("handover_id IS NOT NULL")),
        Index(None, "voided_at", postgresql_where=text("voided_at IS NOT NULL")),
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
