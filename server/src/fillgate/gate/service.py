"""Records gate decisions and closes open entries."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.clock import get_current_time
from fillgate.core.database import lock_row
from fillgate.core.errors import ClientKeyReusedError, NotFoundError
from fillgate.gate.admission import ScanResult, evaluate_admission
from fillgate.gate.errors import (
    AlreadyInsideError,
    CylinderTestOverdueError,
    GateEntryNotOpenError,
    VehicleNotApprovedError,
)
from fillgate.gate.models import HAS_STORED_OPEN_STATE, GateDecision, GateEntry, GateEntryState
from fillgate.gate.queries import SUMMARY_STATEMENT, build_summary
from fillgate.gate.schemas import GateEntryCreate, GateEntrySummary
from fillgate.locations.models import Location
from fillgate.locations.service import require_active_location
from fillgate.vehicles.models import Vehicle

# Built once because every decision runs them.
DECISION_CONTEXT_STATEMENT = (
    select(
        Vehicle,
        Location,
        GateEntry,
        exists().where(col(GateEntry.client_key) == bindparam("client_key")).correlate(None),
    )
    .join_from(Vehicle, Location, col(Location.id) == bindparam("location_id"))
    .outerjoin(
        GateEntry, and_(GateEntry.vehicle_id == Vehicle.id, GateEntry.location_id == Location.id, HAS_STORED_OPEN_STATE)
    )
    .where(Vehicle.id == bindparam("vehicle_id"))
)
INSERT_STATEMENT = (
    insert(GateEntry).on_conflict_do_nothing().returning(col(GateEntry.id)).execution_options(dml_strategy="raw")
)


async def create_gate_entry(
    session: AsyncSession, actor: Actor, body: GateEntryCreate
) -> tuple[GateEntrySummary, bool]:
    """Record the decision. Return its entry and whether an earlier request with `client_key` created it."""
    actor.require_location(body.location_id)
    row = (await session.exec(DECISION_CONTEXT_STATEMENT, params=body.model_dump())).first()
    if row is None:
        raise NotFoundError(f"Vehicle id={body.vehicle_id} does not exist")
    vehicle, location, previous_entry, is_client_key_used = row
    if is_client_key_used and (replay := await find_replay(session, actor, body)):
        return replay, True
    require_active_location(location)

    is_allowed = body.decision is GateDecision.ALLOWED
    entry = GateEntry(**body.model_dump(), by_user=actor.id, state=GateEntryState.OPEN if is_allowed else None)
    if is_allowed:
        require_admission(vehicle, previous_entry, location, entry.at)
        if previous_entry is not None:
            await expire_entry(session, previous_entry.id)

    if (await session.exec(INSERT_STATEMENT, params=entry.model_dump())).first() is None:
        # A concurrent request committed the same `client_key`, or an open entry for the same vehicle.
        if replay := await find_replay(session, actor, body):
            return replay, True
        raise AlreadyInsideError(f"vehicle_id={vehicle.id} was admitted by a concurrent request")
    await record_audit(
        session,
        AuditAction.GATE_ENTRY_ALLOWED if is_allowed else AuditAction.GATE_ENTRY_REJECTED,
        user_id=actor.id,
        entity_id=entry.id,
        subject=vehicle.reg_number,
        location_id=location.id,
        details=AuditDetails(reason=body.reason),
    )
    return build_summary(entry, vehicle, actor.name, location.time_zone), False


async def find_replay(session: AsyncSession, actor: Actor, body: GateEntryCreate) -> GateEntrySummary | None:
    """Return the entry stored under `body.client_key`, which must have the same user and values."""
    if body.client_key is None:
        return None
    row = (await session.exec(SUMMARY_STATEMENT.where(GateEntry.client_key == body.client_key))).first()
    if row is None:
        return None
    entry = build_summary(*row)
    requested_values = body.model_dump(exclude={"client_key"}) | {"by_user": actor.id}
    if entry.model_dump(include=set(requested_values)) != requested_values:
        raise ClientKeyReusedError(f"client_key={body.client_key} was used by another user or with other values")
    return entry


def require_admission(vehicle: Vehicle, previous_entry: GateEntry | None, location: Location, now: datetime) -> None:
    result = evaluate_admission(vehicle, previous_entry, location.time_zone, now)
    if result is ScanResult.ALREADY_INSIDE:
        raise AlreadyInsideError(f"vehicle_id={vehicle.id} has an open entry at location_id={location.id}")
    if result is ScanResult.TEST_OVERDUE:
        raise CylinderTestOverdueError(f"cylinder_test_due_on={vehicle.cylinder_test_due_on} is in the past")
    if result is not ScanResult.APPROVED:
        raise VehicleNotApprovedError(f"vehicle_id={vehicle.id} has status={vehicle.status}")


async def expire_entry(session: AsyncSession, gate_entry_id: UUID) -> None:
    # The state condition preserves `filled` if a fill that began before the expiry commits first.
    statement = update(GateEntry).where(col(GateEntry.id) == gate_entry_id, HAS_STORED_OPEN_STATE)
    await session.exec(statement.values(state=GateEntryState.EXPIRED))


async def close_gate_entry(session: AsyncSession, actor: Actor, gate_entry_id: UUID) -> GateEntrySummary:
    """Expire the open entry of a vehicle that left without a fill."""
    entry = await lock_row(session, GateEntry, gate_entry_id)
    actor.require_location(entry.location_id)
    state = entry.get_state(get_current_time())
    if state is not GateEntryState.OPEN:
        raise GateEntryNotOpenError(f"gate_entry_id={entry.id} has state={state}")
    entry.state = GateEntryState.EXPIRED
    summary = build_summary(*(await session.exec(SUMMARY_STATEMENT.where(GateEntry.id == entry.id))).one())
    await record_audit(
        session,
        AuditAction.GATE_ENTRY_CLOSED,
        user_id=actor.id,
        entity_id=entry.id,
        subject=summary.reg_number,
        location_id=entry.location_id,
    )
    return summary
