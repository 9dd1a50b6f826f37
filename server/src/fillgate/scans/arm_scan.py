"""Resolves a scanned arm. It applies the arm rules of a fill, so the Filler sees a refusal before dispensing."""

from sqlalchemy import bindparam
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.core.clock import get_current_time
from fillgate.core.scan_codes import CodeKind, UnrecognisedCodeError, parse_scanned_code
from fillgate.locations.errors import ArmInactiveError, ArmLocationMismatchError
from fillgate.locations.models import Arm, Dispenser, Location
from fillgate.locations.prices import select_price_per_kg
from fillgate.locations.service import require_active_location
from fillgate.scans.schemas import ArmScan, ArmScanQuery

ARM_STATEMENT = (
    select(Arm, Dispenser, Location, select_price_per_kg(col(Location.id), bindparam("now")).scalar_subquery())
    .join_from(Arm, Dispenser)
    .join_from(Dispenser, Location)
    .where(or_(Arm.id == bindparam("id"), Arm.short_code == bindparam("short_code")))
)


async def scan_arm(session: AsyncSession, actor: Actor, query: ArmScanQuery) -> ArmScan:
    actor.require_location(query.location_id)
    code = parse_scanned_code(query.scanned_code, CodeKind.ARM)
    row = (await session.exec(ARM_STATEMENT, params=vars(code) | {"now": get_current_time()})).first()
    if row is None:
        raise UnrecognisedCodeError(f"no arm matches code={code.id or code.short_code}")
    arm, dispenser, location, price_per_kg_minor = row
    if location.id != query.location_id:
        raise ArmLocationMismatchError(f"arm_id={arm.id} does not belong to location_id={query.location_id}")
    require_active_location(location)
    if not arm.active:
        raise ArmInactiveError(f"arm_id={arm.id} is inactive")
    return ArmScan(id=arm.id, label=arm.label, dispenser_label=dispenser.label, price_per_kg_minor=price_per_kg_minor)
