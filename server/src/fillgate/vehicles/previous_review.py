"""Derives from the audit log what changed since a vehicle was last approved or rejected."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.audit.models import AuditAction, AuditLog
from fillgate.audit.schemas import AuditDetails, FieldChange
from fillgate.vehicles.schemas import PreviousReview

REVIEW_ACTIONS = {AuditAction.VEHICLE_APPROVED, AuditAction.VEHICLE_REJECTED}


def merge_changes(rows: Iterable[AuditLog]) -> list[FieldChange]:
    """Return each field's first old and last new value in `rows`, without the status and reverted fields."""
    changes_by_field: dict[str, FieldChange] = {}
    for row in rows:
        for change in AuditDetails.model_validate(row.details).changes:
            changes_by_field.setdefault(change.field, change).new_value = change.new_value
    changes_by_field.pop("status", None)
    return [change for change in changes_by_field.values() if change.old_value != change.new_value]


async def fetch_previous_review(session: AsyncSession, vehicle_id: UUID) -> PreviousReview | None:
    statement = select(AuditLog).where(AuditLog.entity_id == vehicle_id).order_by(col(AuditLog.at), col(AuditLog.id))
    rows = (await session.exec(statement)).all()
    review_indexes = [index for index, row in enumerate(rows) if row.action in REVIEW_ACTIONS]
    if not review_indexes:
        return None
    review_row, *later_rows = rows[review_indexes[-1] :]
    later_actions = [row.action for row in later_rows]
    return PreviousReview(
        reject_reason=AuditDetails.model_validate(review_row.details).reason,
        changes=merge_changes(later_rows),
        added_photo_count=later_actions.count(AuditAction.VEHICLE_PHOTO_ADDED),
        removed_photo_count=later_actions.count(AuditAction.VEHICLE_PHOTO_REMOVED),
    )
