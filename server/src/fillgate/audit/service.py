from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.audit.models import AuditAction, AuditLog
from fillgate.audit.schemas import AuditDetails, FieldChange
from fillgate.core.events import publish_event
from fillgate.core.tables import Table

INSERT_STATEMENT = insert(AuditLog).execution_options(dml_strategy="raw")


def serialize_details(details: AuditDetails | None) -> dict[str, object]:
    return details.model_dump(mode="json", exclude_defaults=True) if details else {}


async def record_audit(
    session: AsyncSession,
    action: AuditAction,
    *,
    user_id: UUID,
    entity_id: UUID,
    subject: str,
    location_id: UUID | None = None,
    details: AuditDetails | None = None,
) -> None:
    """Insert the audit row in the transaction of the change, and publish its event after the commit."""
    values = {
        "user_id": user_id,
        "action": action,
        "entity": action.entity,
        "entity_id": entity_id,
        "location_id": location_id,
        "subject": subject,
        "details": serialize_details(details),
    }
    await session.exec(INSERT_STATEMENT, params=values)
    publish_event(session, action.entity, location_id)


def apply_changes(row: Table, new_values: Mapping[str, object]) -> list[FieldChange]:
    """Assign `new_values` to `row` and return the old and new value of each attribute that differs."""
    changes = [
        FieldChange(
            field=to_camel(attribute),
            old_value=to_jsonable_python(getattr(row, attribute)),
            new_value=to_jsonable_python(new_value),
        )
        for attribute, new_value in new_values.items()
        if getattr(row, attribute) != new_value
    ]
    row.sqlmodel_update(dict(new_values))
    return changes
