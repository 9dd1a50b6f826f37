"""Creates a fill for an admitted vehicle."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.core.clock import get_business_date, get_current_time
from fillgate.core.errors import ApiError, ClientKeyReusedError, NotFoundError
from fillgate.core.settings import Settings
from fillgate.fills.amounts import calculate_amount_minor, validate_amount, validate_quantity
from fillgate.fills.errors import PriceChangedError, PriceNotSetError
from fillgate.fills.models import Fill
from fillgate.fills.payments import lock_paying_account
from fillgate.fills.recording import record_fill, record_fill_audit
from fillgate.fills.schemas import FillCreate
from fillgate.gate.errors import GateEntryNotOpenError, VehicleNotApprovedError
from fillgate.gate.models import GateEntry, GateEntryState
from fillgate.locations.errors import ArmInactiveError, ArmLocationMismatchError
from fillgate.locations.models import Arm, Dispenser, Location
from fillgate.locations.prices import select_price_per_kg
from fillgate.locations.service import require_active_location
from fillgate.vehicles.models import Vehicle, VehicleStatus

CONTEXT_STATEMENT = (
    Select[GateEntry, Vehicle, Location, Arm, Dispenser, int | None](
        GateEntry,
        Vehicle,
        Location,
        Arm,
        Dispenser,
        select_price_per_kg(col(Location.id), bindparam("at")).scalar_subquery(),
    )
    .join_from(GateEntry, Vehicle, col(Vehicle.id) == GateEntry.vehicle_id)
    .join(Location, col(Location.id) == GateEntry.location_id)
    .join(Arm, col(Arm.id) == bindparam("arm_id"))
    .join(Dispenser, col(Dispenser.id) == Arm.dispenser_id)
    .where(GateEntry.id == bindparam("gate_entry_id"))
    .with_for_update(of=[Location, GateEntry], key_share=True)
)


@dataclass(frozen=True)
class FillContext:
    """The rows that decide a fill at the instant `at`.

    `gate_entry` is locked against a second fill, and `location` against a change of its code.
    """

    gate_entry: GateEntry
    vehicle: Vehicle
    location: Location
    arm: Arm
    dispenser: Dispenser
    price_per_kg_minor: int | None
    at: datetime


async def create_fill(session: AsyncSession, settings: Settings, actor: Actor, body: FillCreate) -> tuple[Fill, bool]:
    """Return the fill of `body`, and whether the request is a replay.

    `clientKey` takes precedence over every other rule, yet a first attempt needs no lookup of it: a replay
    always fails validation, because its gate entry is filled, and any other reuse violates the unique constraint.
    """
    try:
        context = await lock_fill_context(session, body)
        actor.require_location(context.location.id)
        validate_admission(context)
        validate_arm(context.arm, context.dispenser, context.location)
        validate_quantity(body.quantity_kg, context.vehicle.cylinder_kg)
        validate_price(context, body.expected_price_per_kg_minor)
        fill = build_fill(context, settings, actor, body)
        validate_amount(fill.amount_minor)
        account = await lock_paying_account(session, context.vehicle.chargeable_account_id, fill)
    except ApiError:
        replayed_fill = await find_replayed_fill(session, actor, body)
        if replayed_fill is None:
            raise
        return replayed_fill, True

    context.gate_entry.state = GateEntryState.FILLED
    await record_fill(session, fill, context.location, account, user_id=actor.id)
    await record_fill_audit(session, AuditAction.FILL_CREATED, fill, user_id=actor.id)
    return fill, False


async def find_replayed_fill(session: AsyncSession, actor: Actor, body: FillCreate) -> Fill | None:
    """Return the fill that has the `clientKey` of `body`, provided that its user and values are the same."""
    fill = (await session.exec(select(Fill).where(Fill.client_key == body.client_key))).first()
    if fill is not None and (
        fill.by_user != actor.id
        or fill.gate_entry_id != body.gate_entry_id
        or fill.arm_id != body.arm_id
        or fill.quantity_kg != body.quantity_kg
        or fill.payment_type != body.payment_type
        or fill.price_per_kg_minor != body.expected_price_per_kg_minor
    ):
        raise ClientKeyReusedError(f"clientKey={body.client_key} belongs to a fill with another user or other values")
    return fill


async def lock_fill_context(session: AsyncSession, body: FillCreate) -> FillContext:
    at = get_current_time()
    parameters = {"gate_entry_id": body.gate_entry_id, "arm_id": body.arm_id, "at": at}
    row = (await session.exec(CONTEXT_STATEMENT, params=parameters)).first()
    if row is None:
        raise NotFoundError(f"gateEntryId={body.gate_entry_id} or armId={body.arm_id} does not exist")
    return FillContext(*row, at)


def validate_admission(context: FillContext) -> None:
    state = context.gate_entry.get_state(context.at)
    if state != GateEntryState.OPEN:
        raise GateEntryNotOpenError(f"gateEntryId={context.gate_entry.id} has state={state}")
    # No other status blocks the fill, because the gas may already be dispensed.
    if context.vehicle.status == VehicleStatus.SUSPENDED:
        raise VehicleNotApprovedError(f"vehicleId={context.vehicle.id} is suspended")


def validate_arm(arm: Arm, dispenser: Dispenser, location: Location) -> None:
    """Require an active `arm` whose `dispenser` is at `location`, which must be active too."""
    if dispenser.location_id != location.id:
        raise ArmLocationMismatchError(f"armId={arm.id} does not belong to locationId={location.id}")
    require_active_location(location)
    if not arm.active:
        raise ArmInactiveError(f"armId={arm.id} is inactive")


def validate_price(context: FillContext, expected_price_per_kg_minor: int) -> None:
    if context.price_per_kg_minor is None:
        raise PriceNotSetError(f"locationId={context.location.id} has no price in effect")
    if context.price_per_kg_minor != expected_price_per_kg_minor:
        raise PriceChangedError(
            f"expectedPricePerKgMinor={expected_price_per_kg_minor}, but pricePerKgMinor={context.price_per_kg_minor}"
        )


def build_fill(context: FillContext, settings: Settings, actor: Actor, body: FillCreate) -> Fill:
    """Return the unsaved fill. `record_fill` assigns its receipt number and account."""
    return Fill(
        receipt_no="",
        client_key=body.client_key,
        gate_entry_id=context.gate_entry.id,
        vehicle_id=context.vehicle.id,
        location_id=context.location.id,
        arm_id=context.arm.id,
        quantity_kg=body.quantity_kg,
        price_per_kg_minor=body.expected_price_per_kg_minor,
        amount_minor=calculate_amount_minor(body.quantity_kg, body.expected_price_per_kg_minor),
        payment_type=body.payment_type,
        business_date=get_business_date(context.at, context.location.time_zone),
        by_user=actor.id,
        at=context.at,
        location_name=context.location.name,
        time_zone=context.location.time_zone,
        currency=settings.currency,
        reg_number=context.vehicle.reg_number,
        dispenser_label=context.dispenser.label,
        arm_label=context.arm.label,
        filler_name=actor.name,
    )
