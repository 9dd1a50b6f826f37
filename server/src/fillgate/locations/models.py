from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field, SQLModel

from fillgate.core.clock import get_current_time
from fillgate.core.scan_codes import CodeKind, build_payload, generate_short_code
from fillgate.core.tables import NAME_TYPE, Table


class Location(Table, table=True):
    __tablename__ = "locations"

    code: str = Field(unique=True)
    name: str = Field(sa_type=NAME_TYPE)
    time_zone: str
    active: bool = True


class Price(Table, table=True):
    __tablename__ = "prices"
    __table_args__ = (Index(None, "location_id", "effective_from", "id"),)

    location_id: UUID = Field(foreign_key="locations.id")
    price_per_kg_minor: int = Field(sa_type=BigInteger)
    currency: str
    effective_from: datetime
    cancelled_at: datetime | None = None
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_current_time)


class Dispenser(Table, table=True):
    __tablename__ = "dispensers"
    __table_args__ = (Index("uq_dispensers_label", "location_id", text("lower(label)"), unique=True),)

    location_id: UUID = Field(foreign_key="locations.id")
    label: str = Field(sa_type=NAME_TYPE)


class Arm(Table, table=True):
    __tablename__ = "arms"
    __table_args__ = (Index("uq_arms_label", "dispenser_id", text("lower(label)"), unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dispenser_id: UUID = Field(foreign_key="dispensers.id")
    label: str = Field(sa_type=NAME_TYPE)
    short_code: str = Field(default_factory=lambda: generate_short_code(CodeKind.ARM), unique=True)
    active: bool = True
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def qr_payload(self) -> str:
        return build_payload(CodeKind.ARM, self.id)


class ReceiptCounter(SQLModel, table=True):
    """The last receipt sequence number of one location and business date."""

    __tablename__ = "receipt_counters"

    location_id: UUID = Field(foreign_key="locations.id", primary_key=True)
    business_date: date = Field(primary_key=True)
    last_sequence: int
