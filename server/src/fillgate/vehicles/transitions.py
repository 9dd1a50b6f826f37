"""The state machine of `Vehicle.status`."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.core.clock import get_current_time
from fillgate.vehicles.changes import lock_vehicle, save_next_version
from fillgate.vehicles.details import get_vehicle
from fillgate.vehicles.errors import InvalidStatusTransitionError
from fillgate.vehicles.models import VehicleStatus
from fillgate.vehicles.schemas import VehicleDetail


@dataclass(frozen=True)
class Transition:
    source: VehicleStatus
    target: VehicleStatus
    action: AuditAction


APPROVE = Transition(VehicleStatus.PENDING, VehicleStatus.APPROVED, AuditAction.VEHICLE_APPROVED)
REJECT = Transition(VehicleStatus.PENDING, VehicleStatus.REJECTED, AuditAction.VEHICLE_REJECTED)
RESUBMIT = Transition(VehicleStatus.REJECTED, VehicleStatus.PENDING, AuditAction.VEHICLE_RESUBMITTED)
SUSPEND = Transition(VehicleStatus.APPROVED, VehicleStatus.SUSPENDED, AuditAction.VEHICLE_SUSPENDED)
REINSTATE = Transition(VehicleStatus.SUSPENDED, VehicleStatus.APPROVED, AuditAction.VEHICLE_REINSTATED)


async def apply_transition(
    session: AsyncSession,
    actor: Actor,
    vehicle_id: UUID,
    transition: Transition,
    expected_version: int,
    reason: str | None = None,
) -> VehicleDetail:
    vehicle = await lock_vehicle(session, actor, vehicle_id, expected_version)
    if vehicle.status is not transition.source:
        raise InvalidStatusTransitionError(f"expected status={transition.source}, got status={vehicle.status}")

    vehicle.status = transition.target
    vehicle.reject_reason = reason if transition is REJECT else None
    vehicle.suspend_reason = reason if transition is SUSPEND else None
    if transition in (APPROVE, REJECT):
        vehicle.reviewed_by = actor.id
        vehicle.reviewed_at = get_current_time()
    if transition is APPROVE:
        vehicle.has_unreviewed_account = False
    if transition is RESUBMIT:
        vehicle.submitted_at = get_current_time()
    await save_next_version(session, actor, vehicle, transition.action, AuditDetails(reason=reason))
    return await get_vehicle(session, actor, vehicle_id)
