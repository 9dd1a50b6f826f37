from datetime import datetime, timedelta

from fillgate.access.models import Role
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.core.clock import get_business_date
from fillgate.gate.models import GateDecision, GateEntry, GateEntryState
from fillgate.vehicles.cylinder_test import CylinderTestStatus, get_cylinder_test_status
from fillgate.vehicles.models import VehicleStatus
from fillgate_dev.seed.dataset import TIME_ZONE, Dataset
from fillgate_dev.seed.vehicles import SUSPENSION_DAYS_AGO, SeedVehicle
from fillgate_dev.seed.visits import Visit

# Most drivers who know that they would be rejected do not come.
REJECTED_VISIT_PROBABILITY = 0.3


def get_rejection_reason(dataset: Dataset, visit: Visit) -> str | None:
    """Return the reason for a rejection at the time of `visit`, or None if the vehicle may enter."""
    vehicle = visit.vehicle.row
    business_date = get_business_date(visit.at, TIME_ZONE)
    if vehicle.status in {VehicleStatus.PENDING, VehicleStatus.REJECTED}:
        return "Registration not approved"
    if vehicle.status is VehicleStatus.SUSPENDED and business_date > dataset.get_date(SUSPENSION_DAYS_AGO):
        return "Vehicle suspended"
    if get_cylinder_test_status(vehicle.cylinder_test_due_on, business_date) is CylinderTestStatus.OVERDUE:
        return "Cylinder test overdue"
    return None


def add_rejected_entries(dataset: Dataset, visits: list[Visit]) -> None:
    for visit in visits:
        reason = get_rejection_reason(dataset, visit)
        if reason is not None and dataset.random.random() < REJECTED_VISIT_PROBABILITY:
            add_gate_entry(dataset, visit, visit.at, reason=reason)


def add_open_entries(dataset: Dataset, vehicles: list[SeedVehicle]) -> None:
    for vehicle in vehicles:
        if vehicle.profile.waiting_minutes is not None:
            at = dataset.now - timedelta(minutes=vehicle.profile.waiting_minutes)
            add_gate_entry(dataset, Visit(at, vehicle, vehicle.station), at, state=GateEntryState.OPEN)


def add_gate_entry(
    dataset: Dataset, visit: Visit, at: datetime, *, state: GateEntryState | None = None, reason: str | None = None
) -> GateEntry:
    """Add an allowed entry if `state` is given, otherwise a rejected one."""
    vehicle, user = visit.vehicle.row, visit.station.get_user(Role.ENTRY)
    entry = GateEntry(
        vehicle_id=vehicle.id,
        location_id=visit.station.location.id,
        decision=GateDecision.ALLOWED if state else GateDecision.REJECTED,
        reason=reason,
        by_user=user.id,
        at=at,
        state=state,
    )
    action = AuditAction.GATE_ENTRY_ALLOWED if state else AuditAction.GATE_ENTRY_REJECTED
    details = AuditDetails(reason=reason)
    dataset.add_audit_row(action, user, at, entry.id, vehicle.reg_number, entry.location_id, details)
    return dataset.add_row(entry)
