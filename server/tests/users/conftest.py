import pytest

from fillgate.audit.models import AuditLog


@pytest.fixture
async def user(factory):
    return await factory.create_user(name="Ada Obi", email="ada@example.com")


@pytest.fixture
def get_audited_changes(factory):
    """Return a function that maps each field of the only audit row of `action` to its old and new value."""

    async def get_changes(action):
        [row] = await factory.list_rows(AuditLog, action=action)
        return {change["field"]: (change["old_value"], change["new_value"]) for change in row.details["changes"]}

    return get_changes
