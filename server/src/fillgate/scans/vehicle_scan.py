"""Resolves a scanned tag to everything that the role's next screen shows, in one SELECT."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid, bindparam, true
from sqlmodel import and_, case, col, func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.accounts.models import CustomerAccount
from fillgate.core.clock import get_current_time
from fillgate.core.errors import NotFoundError, ValidationFailedError
from fillgate.core.scan_codes import CodeKind, ScannedCode, UnrecognisedCodeError, build_payload, parse_scanned_code
from fillgate.gate.admission import ScanResult, evaluate_admission
from fillgate.gate.models import HAS_STORED_OPEN_STATE, GateEntry, GateEntryState
from fillgate.locations.models import Location
from fillgate.locations.prices import select_price_per_kg
from fillgate.scans.scanned_vehicle import LAST_FILL, build_scanned_vehicle
from fillgate.scans.schemas import (
    OpenGateEntry,
    ScannedAccount,
    ScannedTag,
    ScannedTagState,
    VehicleScan,
    VehicleScanQuery,
)
from fillgate.tags.models import QrTag
from fillgate.vehicles.models import Vehicle

RECENT_FILL_MAX_AGE = timedelta(hours=1)

# Built once because every scan runs it. Everything after the tag is null unless the tag is linked.
SCAN_STATEMENT = (
    Select[
        QrTag,
        Vehicle | None,
        CustomerAccount | None,
        GateEntry | None,
        str | None,
        int | None,
        datetime | None,
        UUID | None,
    ](
        QrTag,
        Vehicle,
        CustomerAccount,
        GateEntry,
        col(Location.time_zone),
        select_price_per_kg(col(Location.id), bindparam("now")).scalar_subquery(),
        LAST_FILL.c.at,
        case((LAST_FILL.c.by_user == bindparam("user_id"), LAST_FILL.c.id)),
    )
    .select_from(QrTag)
    .outerjoin(Vehicle, col(Vehicle.tag_id) == QrTag.id)
    .outerjoin(CustomerAccount, col(CustomerAccount.id) == Vehicle.chargeable_account_id)
    .outerjoin(Location, col(Location.id) == func.coalesce(bindparam("location_id", type_=Uuid), Vehicle.location_id))
    .outerjoin(
        GateEntry, and_(GateEntry.vehicle_id == Vehicle.id, GateEntry.location_id == Location.id, HAS_STORED_OPEN_STATE)
    )
    .outerjoin(LAST_FILL, true())
)
SCAN_BY_ID_STATEMENT = SCAN_STATEMENT.where(QrTag.id == bindparam("id"))
SCAN_BY_SHORT_CODE_STATEMENT = SCAN_STATEMENT.where(QrTag.short_code == bindparam("short_code"))


async def scan_vehicle(session: AsyncSession, actor: Actor, query: VehicleScanQuery) -> VehicleScan:
    require_scan_location(actor, query.location_id)
    code = parse_scanned_code(query.scanned_code, CodeKind.VEHICLE)
    now = get_current_time()
    statement = SCAN_BY_SHORT_CODE_STATEMENT if code.id is None else SCAN_BY_ID_STATEMENT
    parameters = vars(code) | {"location_id": query.location_id, "user_id": actor.id, "now": now}
    row = (await session.exec(statement, params=parameters)).first()
    if row is None:
        return build_unknown_tag_scan(code)
    tag, vehicle, account, entry, time_zone, price_per_kg_minor, last_fill_at, own_last_fill_id = row
    if vehicle is None:
        result = ScanResult.UNREGISTERED if tag.revoked_at is None else ScanResult.TAG_REPLACED
        return VehicleScan(result=result, tag=build_scanned_tag(tag))
    if time_zone is None:
        raise NotFoundError(f"Location id={query.location_id} does not exist")

    scan = VehicleScan(
        result=evaluate_admission(vehicle, entry, time_zone, now),
        tag=build_scanned_tag(tag),
        vehicle=build_scanned_vehicle(vehicle, last_fill_at, time_zone, now),
        is_in_user_locations=actor.has_location(vehicle.location_id),
    )
    is_inside = entry is not None and entry.get_state(now) is GateEntryState.OPEN
    if actor.role in {Role.FILLER, Role.ENTRY} and is_inside:
        scan.gate_entry = OpenGateEntry.model_validate(entry)
    if actor.role in {Role.FILLER, Role.ADMIN} and account is not None:
        scan.account = ScannedAccount.model_validate(account)
    if actor.role is Role.FILLER:
        scan.price_per_kg_minor = price_per_kg_minor
        if not is_inside and last_fill_at is not None and now - last_fill_at <= RECENT_FILL_MAX_AGE:
            scan.recent_receipt_id = own_last_fill_id
    return scan


def require_scan_location(actor: Actor, location_id: UUID | None) -> None:
    """An Admin may omit `location_id`; the scan then uses the vehicle's own location."""
    if location_id is not None:
        actor.require_location(location_id)
    elif actor.role is not Role.ADMIN:
        message = f"locationId is required for role={actor.role}"
        raise ValidationFailedError(message, field_errors={"locationId": message})


def build_unknown_tag_scan(code: ScannedCode) -> VehicleScan:
    """An unknown payload is an unused pre-printed tag. Only the server issues short codes."""
    if code.id is None:
        raise UnrecognisedCodeError(f"no tag has short_code={code.short_code}")
    tag = ScannedTag(state=ScannedTagState.UNUSED, payload=build_payload(CodeKind.VEHICLE, code.id), short_code=None)
    return VehicleScan(result=ScanResult.UNREGISTERED, tag=tag)


def build_scanned_tag(tag: QrTag) -> ScannedTag:
    if tag.revoked_at is not None:
        state = ScannedTagState.REPLACED
    elif tag.vehicle_id is not None:
        state = ScannedTagState.LINKED
    else:
        state = ScannedTagState.UNUSED
    return ScannedTag(state=state, payload=tag.payload, short_code=tag.short_code)
