"""Resolves a scanned arm. It applies the arm rules of a fill, so the Filler sees a refusal before dispensing."""

from sqlalchemy import bindparam
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.core.clock import get_current_time
from fillgate.core.scan_codes import CodeKind, UnrecognisedCodeError, parse_scanned_code
from fillgate.fills.service import validate_arm
from fillgate.locations.models import Arm, Dispenser, Location
from fillgate.locations.prices import select_price_per_kg
from fillgate.scans.schemas import ArmScan, ArmScanQuery

ARM_STATEMENT = (
    select(Arm, Dispenser, Location, select_price_per_kg(col(Location.id), bindparam("now")).scalar_subquery())
    .join_from(Arm, Dispenser)
    .join(Location, col(Location.id) == bindparam("location_id"))
    .where(or_(Arm.id == bindparam("id"), Arm.short_code == bindparam("short_code")))
)


async def scan_arm(session: AsyncSession, actor: Actor, query: ArmScanQuery) -> ArmScan:
    actor.require_location(query.location_id)
    code = parse_scanned_code(query.scanned_code, CodeKind.ARM)
    parameters = vars(code) | {"location_id": query.location_id, "now": get_current_time()}
    row = (await session.exec(ARM_STATEMENT, params=parameters)).first()
    if row is None:
        raise UnrecognisedCodeError(f"no arm matches code={code.id or code.short_code}")
    arm, dispenser, location, price_per_kg_minor = row
    validate_arm(arm, dispenser, location)
    return ArmScan(id=arm.id, label=arm.label, dispenser_label=dispenser.label, price_per_kg_minor=price_per_kg_minor)
