"""Chooses fills that count as mistyped, and corrects them with the product's own service."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.fills.amounts import calculate_amount_minor
from fillgate.fills.corrections import void_fill
from fillgate.fills.models import Fill, PaymentType
from fillgate.fills.schemas import FillReplacement, FillVoid
from fillgate_dev.seed.accounts import METRO_CABS
from fillgate_dev.seed.dataset import Dataset
from fillgate_dev.seed.stations import Station


@dataclass(frozen=True)
class Correction:
    fill: Fill
    at: datetime
    reason: str
    replacement: FillReplacement | None = None

    @property
    def uncollected_cash_minor(self) -> int:
        """The cash that the original receipt shows and the driver did not pay."""
        recorded_minor = self.fill.amount_minor if self.fill.payment_type is PaymentType.CASH else 0
        if self.replacement is None or self.replacement.payment_type is not PaymentType.CASH:
            return recorded_minor
        return recorded_minor - calculate_amount_minor(self.replacement.quantity_kg, self.fill.price_per_kg_minor)


def plan_corrections(dataset: Dataset, station: Station, fills: list[Fill]) -> list[Correction]:
    """Choose among the fills of `station`. Each is corrected shortly after its handover."""
    fleet_vehicle_ids = {fill.vehicle_id for fill in fills if fill.account_name == METRO_CABS}

    def find_last_fill(days_ago: int, payment_type: PaymentType, *, is_fleet_vehicle: bool) -> Fill:
        return next(
            fill
            for fill in reversed(fills)
            if fill.location_id == station.location.id
            and fill.business_date <= dataset.get_date(days_ago)
            and fill.payment_type is payment_type
            and (fill.vehicle_id in fleet_vehicle_ids) is is_fleet_vehicle
        )

    def halve_quantity(fill: Fill) -> FillReplacement:
        return FillReplacement(quantity_kg=round(fill.quantity_kg / 2, 2), payment_type=fill.payment_type)

    cancelled_fill = find_last_fill(5, PaymentType.CASH, is_fleet_vehicle=False)
    cash_fill = find_last_fill(3, PaymentType.CASH, is_fleet_vehicle=False)
    advance_fill = find_last_fill(6, PaymentType.ADVANCE, is_fleet_vehicle=True)
    fleet_cash_fill = find_last_fill(1, PaymentType.CASH, is_fleet_vehicle=True)
    advance_payment = FillReplacement(quantity_kg=fleet_cash_fill.quantity_kg, payment_type=PaymentType.ADVANCE)
    return [
        Correction(cancelled_fill, dataset.get_time(4, 8.5), "Dispenser fault, no gas was delivered"),
        Correction(cash_fill, dataset.get_time(2, 9.2), "Wrong quantity", halve_quantity(cash_fill)),
        Correction(
            advance_fill, dataset.get_time(5, 8.8), "Quantity differs from the meter log", halve_quantity(advance_fill)
        ),
        Correction(fleet_cash_fill, dataset.get_time(1, 22.8), "Wrong payment type", advance_payment),
    ]


async def apply_corrections(session: AsyncSession, station: Station, corrections: list[Correction]) -> None:
    user = station.get_user(Role.INCHARGE)
    actor = Actor(user.id, user.name, user.role, frozenset([station.location.id]), user.access_version, uuid4())
    for correction in corrections:
        body = FillVoid(reason=correction.reason, replacement=correction.replacement)
        with time_machine.travel(correction.at.timestamp(), tick=False):
            await void_fill(session, actor, correction.fill.id, body)
