from datetime import UTC, datetime
from uuid import uuid4

import pytest

from fillgate.audit.models import AuditAction
from fillgate.audit.service import record_audit


@pytest.fixture(autouse=True)
def now(time_machine):
    """Wednesday 10 March 2027, 12:00 in Lagos."""
    instant = datetime(2027, 3, 10, 11, tzinfo=UTC)
    time_machine.move_to(instant, tick=False)
    return instant


@pytest.fixture
def create_sale(factory):
    """Return a function that creates a fill at the ISO 8601 time `at`."""

    async def create_fill(at="2027-03-10T08:00+01:00", quantity_kg="1", **values):
        return await factory.create_fill(at=datetime.fromisoformat(at), quantity_kg=quantity_kg, **values)

    return create_fill


@pytest.fixture
def create_audit_row(factory, time_machine):
    """Return a function that records an audit row and advances the clock by one minute."""

    async def record_audit_row(subject, action="vehicle.submitted", **values):
        defaults = {"user_id": (await factory.get_default_user("admin")).id, "entity_id": uuid4()}
        async with factory.session_factory.begin() as session:
            await record_audit(session, AuditAction(action), subject=subject, **defaults | values)
        time_machine.shift(60)

    return record_audit_row
