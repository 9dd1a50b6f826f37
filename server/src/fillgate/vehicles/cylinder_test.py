from datetime import date, timedelta
from enum import StrEnum

DUE_SOON_DAYS = 30


class CylinderTestStatus(StrEnum):
    VALID = "valid"
    DUE_SOON = "due_soon"
    OVERDUE = "overdue"


def get_cylinder_test_status(due_on: date | None, today: date) -> CylinderTestStatus | None:
    """Classify `due_on` against `today`, the location's local date. `due_on` itself is valid."""
    if due_on is None:
        return None
    if due_on < today:
        return CylinderTestStatus.OVERDUE
    if due_on <= today + timedelta(days=DUE_SOON_DAYS):
        return CylinderTestStatus.DUE_SOON
    return CylinderTestStatus.VALID
