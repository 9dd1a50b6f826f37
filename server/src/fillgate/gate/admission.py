"""The admission rule. A scan reports its result and Allow enforces it."""

from datetime import datetime
from enum import StrEnum, auto

from fillgate.core.clock import get_business_date
from fillgate.gate.models import GateEntry, GateEntryState
from fillgate.vehicles.cylinder_test import CylinderTestStatus, get_cylinder_test_status
from fillgate.vehicles.models import Vehicle, VehicleStatus


class ScanResult(StrEnum):
    """Only `approved` can be allowed in, and only `already_inside` can be filled."""

    APPROVED = auto()
    PENDING = auto()
    REJECTED = auto()
    SUSPENDED = auto()
    TEST_OVERDUE = auto()
    ALREADY_INSIDE = auto()
    UNREGISTERED = auto()
    TAG_REPLACED = auto()


def evaluate_admission(vehicle: Vehicle, entry: GateEntry | None, time_zone: str, now: datetime) -> ScanResult:
    """Classify `vehicle` at a location in `time_zone`. `entry` is its entry there with the stored state `open`."""
    # A suspension is the only change that blocks the fill of an admitted vehicle, so it alone precedes `entry`.
    if vehicle.status is VehicleStatus.SUSPENDED:
        return ScanResult.SUSPENDED
    if entry is not None and entry.get_state(now) is GateEntryState.OPEN:
        return ScanResult.ALREADY_INSIDE
    if vehicle.status is not VehicleStatus.APPROVED:
        return ScanResult(vehicle.status)
    today = get_business_date(now, time_zone)
    if get_cylinder_test_status(vehicle.cylinder_test_due_on, today) is CylinderTestStatus.OVERDUE:
        return ScanResult.TEST_OVERDUE
    return ScanResult.APPROVED
