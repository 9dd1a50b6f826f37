from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.tables import Table, build_enum_type

GATE_ENTRY_LIFETIME = timedelta(hours=6)


class GateDecision(StrEnum):
    ALLOWED = auto()
    REJECTED = auto()


class GateEntryState(StrEnum):
    OPEN = auto()
    FILLED = auto()
    EXPIRED = auto()


class GateEntry(Table, table=True):
    __tablename__ = "gate_entries"
    __table_args__ = (
        Index(None, "location_id", "at", "id"),
        Index(
            "uq_gate_entries_open", "location_id", "vehicle_id", unique=True, postgresql_where=text("state = 'open'")
        ),
    )

    client_key: UUID | None = Field(default=None, unique=True)
    vehicle_id: UUID = Field(foreign_key="vehicles.id")
    location_id: UUID = Field(foreign_key="locations.id")
    decision: GateDecision = Field(sa_type=build_enum_type(GateDecision))
    reason: str | None = None
    by_user: UUID = Field(foreign_key="users.id")
    at: datetime = Field(default_factory=get_current_time)
    # Null for a rejected decision. A stored `open` counts as expired after GATE_ENTRY_LIFETIME.
    state: GateEntryState | None = Field(default=None, sa_type=build_enum_type(GateEntryState))

    def get_state(self, now: datetime) -> GateEntryState | None:
        """Return the state at `now`, with expiry applied."""
        if self.state == GateEntryState.OPEN and now - self.at > GATE_ENTRY_LIFETIME:
            return GateEntryState.EXPIRED
        return self.state
