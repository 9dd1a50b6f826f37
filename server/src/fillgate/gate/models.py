from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Index, literal_column, text
from sqlmodel import Field, col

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
    by_user: UUID = Field(foreign_key="users.id", index=True)
    at: datetime = Field(default_factory=get_current_time)
    # Null for a rejected decision. A stored `open` counts as expired after GATE_ENTRY_LIFETIME.
    state: GateEntryState | None = Field(default=None, sa_type=build_enum_type(GateEntryState))

    def get_state(self, now: datetime) -> GateEntryState | None:
        """Return the state at `now`, with expiry applied."""
        if self.state == GateEntryState.OPEN and now - self.at > GATE_ENTRY_LIFETIME:
            return GateEntryState.EXPIRED
        return self.state


# The value is a literal because a prepared plan cannot match a bound parameter to the partial index.
HAS_STORED_OPEN_STATE = col(GateEntry.state) == literal_column(f"'{GateEntryState.OPEN}'")


def build_state_filter(state: GateEntryState, now: datetime) -> ColumnElement[bool]:
    """Match the entries whose `get_state(now)` is `state`."""
    is_within_lifetime = col(GateEntry.at) >= now - GATE_ENTRY_LIFETIME
    match state:
        case GateEntryState.OPEN:
            return HAS_STORED_OPEN_STATE & is_within_lifetime
        case GateEntryState.EXPIRED:
            return (col(GateEntry.state) == state) | (HAS_STORED_OPEN_STATE & ~is_within_lifetime)
        case GateEntryState.FILLED:
            return col(GateEntry.state) == state
