from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.tables import Table


class CashHandover(Table, table=True):
    __tablename__ = "cash_handovers"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "location_id", "at", "id"),
        Index(None, "filler_id", "at", "id"),
    )

    client_key: UUID | None = Field(default=None, unique=True)
    location_id: UUID = Field(foreign_key="locations.id")
    filler_id: UUID = Field(foreign_key="users.id")
    # Stored only to compare a retry with the first request.
    count_marker: str | None = None
    fill_count: int
    expected_minor: int = Field(sa_type=BigInteger)
    cash_counted_minor: int = Field(sa_type=BigInteger)
    slips_minor: int = Field(sa_type=BigInteger)
    note: str | None = None
    by_user: UUID = Field(foreign_key="users.id", index=True)
    at: datetime = Field(default_factory=get_current_time)
