from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.database import get_row
from fillgate.locations.models import Location


async def record_location_change(
    session: AsyncSession, actor: Actor, location_id: UUID, action: AuditAction, details: AuditDetails | None = None
) -> None:
    """Audit a change to a location or to one of its prices, dispensers or arms."""
    location = await get_row(session, Location, location_id)
    await record_audit(
        session,
        action,
        user_id=actor.id,
        entity_id=location.id,
        subject=location.name,
        location_id=location.id,
        details=details,
    )
