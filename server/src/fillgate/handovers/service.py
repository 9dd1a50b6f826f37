"""Records a cash handover."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import record_audit
from fillgate.core.database import flush_changes, get_row, lock_row
from fillgate.core.errors import ClientKeyReusedError, ValidationFailedError
from fillgate.fills.models import Fill
from fillgate.handovers.coverage import CountMarker, cover_fills, decode_marker
from fillgate.handovers.errors import HandoverChangedError
from fillgate.handovers.fill_groups import FillGroup, list_fill_groups
from fillgate.handovers.models import CashHandover
from fillgate.handovers.schemas import CashHandoverCreate
from fillgate.locations.models import Location


async def create_handover(session: AsyncSession, actor: Actor, body: CashHandoverCreate) -> tuple[CashHandover, bool]:
    """Return the handover and whether the request is a replay. The Filler's lock serialises counts and retries."""
    filler = await lock_row(session, User, body.filler_id)
    reuse_error = ClientKeyReusedError(f"client_key={body.client_key} was used by another user or with other values")
    values = body.model_dump() | {"by_user": actor.id}
    if body.client_key is not None:
        statement = select(CashHandover).where(CashHandover.client_key == body.client_key)
        if handover := (await session.exec(statement)).first():
            if handover.model_dump(include=set(values)) != values:
                raise reuse_error
            return handover, True

    actor.require_location(body.location_id)
    await get_row(session, Location, body.location_id)
    marker = decode_marker(body.count_marker)
    handover = CashHandover(**body.model_dump(), by_user=actor.id, fill_count=0)
    session.add(handover)
    await flush_changes(session, {"uq_cash_handovers_client_key": reuse_error})
    await cover_fills(session, handover, marker)
    handover.fill_count = (await verify_covered_fills(session, handover, marker)).fill_count

    received_minor = body.cash_counted_minor + body.slips_minor
    if received_minor != body.expected_minor and body.note is None:
        message = f"note is required for a difference of {received_minor - body.expected_minor} minor units"
        raise ValidationFailedError(message, field_errors={"note": message})

    await record_audit(
        session,
        AuditAction.CASH_HANDOVER_CREATED,
        user_id=actor.id,
        entity_id=handover.id,
        subject=filler.name,
        location_id=handover.location_id,
        details=AuditDetails(amount_minor=received_minor, reason=body.note),
    )
    return handover, False


async def verify_covered_fills(session: AsyncSession, handover: CashHandover, marker: CountMarker) -> FillGroup:
    """Return the fills that `handover` covers, if they and their cash sum are as they were when the count began."""
    groups = await list_fill_groups(session, col(Fill.handover_id) == handover.id)
    if not groups or groups[0].marker != marker:
        raise HandoverChangedError(f"the uncovered fills of filler_id={handover.filler_id} do not match countMarker")
    [group] = groups
    if group.cash_minor != handover.expected_minor:
        raise HandoverChangedError(f"expected_minor changed from {handover.expected_minor} to {group.cash_minor}")
    return group
