"""A location's dispensers and their arms."""

from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import apply_changes
from fillgate.core.database import flush_changes, get_row, lock_row
from fillgate.core.scan_codes import CodeKind, generate_short_code
from fillgate.locations.changes import record_location_change
from fillgate.locations.errors import DuplicateLabelError
from fillgate.locations.models import Arm, Dispenser, Location
from fillgate.locations.schemas import (
    ArmCreate,
    ArmDetail,
    ArmUpdate,
    DispenserCreate,
    DispenserDetail,
    DispenserSummary,
    DispenserUpdate,
)


async def list_dispensers(session: AsyncSession, location_id: UUID) -> list[DispenserDetail]:
    """Return the dispensers of `location_id` with their arms, both in creation order."""
    result = await session.exec(
        select(Dispenser, Arm)
        .outerjoin(Arm)
        .where(Dispenser.location_id == location_id)
        .order_by(col(Dispenser.id), col(Arm.created_at))
    )
    details_by_id: dict[UUID, DispenserDetail] = {}
    for dispenser, arm in result:
        detail = details_by_id.setdefault(dispenser.id, DispenserDetail(**dispenser.model_dump(), arms=[]))
        if arm is not None:
            detail.arms.append(ArmDetail.model_validate(arm))
    return list(details_by_id.values())


async def flush_label(session: AsyncSession, label: str) -> None:
    message = f"label={label!r} is already in use"
    error = DuplicateLabelError(message, field_errors={"label": message})
    await flush_changes(session, {"uq_dispensers_label": error, "uq_arms_label": error})


async def create_dispenser(
    session: AsyncSession, actor: Actor, location_id: UUID, body: DispenserCreate
) -> DispenserSummary:
    location = await get_row(session, Location, location_id)
    dispenser = Dispenser(location_id=location.id, label=body.label)
    session.add(dispenser)
    await flush_label(session, dispenser.label)
    details = AuditDetails(label=dispenser.label)
    await record_location_change(session, actor, location.id, AuditAction.DISPENSER_CREATED, details)
    return DispenserSummary.model_validate(dispenser)


async def update_dispenser(
    session: AsyncSession, actor: Actor, dispenser_id: UUID, body: DispenserUpdate
) -> DispenserSummary:
    dispenser = await lock_row(session, Dispenser, dispenser_id)
    if changes := apply_changes(dispenser, body.model_dump()):
        await flush_label(session, dispenser.label)
        details = AuditDetails(label=dispenser.label, changes=changes)
        await record_location_change(session, actor, dispenser.location_id, AuditAction.DISPENSER_UPDATED, details)
    return DispenserSummary.model_validate(dispenser)


async def generate_unused_short_code(session: AsyncSession) -> str:
    while True:
        short_code = generate_short_code(CodeKind.ARM)
        if not await session.scalar(select(exists().where(col(Arm.short_code) == short_code))):
            return short_code


async def create_arm(session: AsyncSession, actor: Actor, dispenser_id: UUID, body: ArmCreate) -> ArmDetail:
    dispenser = await get_row(session, Dispenser, dispenser_id)
    arm = Arm(dispenser_id=dispenser.id, label=body.label, short_code=await generate_unused_short_code(session))
    session.add(arm)
    await flush_label(session, arm.label)
    details = AuditDetails(label=f"{dispenser.label} · {arm.label}")
    await record_location_change(session, actor, dispenser.location_id, AuditAction.ARM_CREATED, details)
    return ArmDetail.model_validate(arm)


async def update_arm(session: AsyncSession, actor: Actor, arm_id: UUID, body: ArmUpdate) -> ArmDetail:
    arm = await lock_row(session, Arm, arm_id)
    if changes := apply_changes(arm, body.model_dump()):
        await flush_label(session, arm.label)
        dispenser = await get_row(session, Dispenser, arm.dispenser_id)
        details = AuditDetails(label=f"{dispenser.label} · {arm.label}", changes=changes)
        await record_location_change(session, actor, dispenser.location_id, AuditAction.ARM_UPDATED, details)
    return ArmDetail.model_validate(arm)
