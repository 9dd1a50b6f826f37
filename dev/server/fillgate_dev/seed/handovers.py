"""One cash handover for each Filler and past day. Today's fills stay uncovered."""

from collections import defaultdict

from fillgate.access.models import Role, User
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.fills.models import Fill, PaymentType
from fillgate.handovers.models import CashHandover
from fillgate_dev.seed.corrections import Correction
from fillgate_dev.seed.dataset import HISTORY_DAY_COUNT, Dataset
from fillgate_dev.seed.stations import Station

# The Filler and the age in days of the one handover that stays short after corrections.
SHORT_HANDOVER = ("Segun Akinola", 2)
SHORTFALL_MINOR = 150_000
SLIP_PROBABILITY = 0.15


def add_handovers(
    dataset: Dataset, stations: dict[str, Station], fills: list[Fill], corrections: list[Correction]
) -> None:
    fills_by_shift = defaultdict(list)
    for fill in fills:
        fills_by_shift[fill.location_id, fill.by_user, fill.business_date].append(fill)

    for station in stations.values():
        for filler in station.list_users(Role.FILLER):
            for days_ago in range(1, HISTORY_DAY_COUNT + 1):
                if shift_fills := fills_by_shift[station.location.id, filler.id, dataset.get_date(days_ago)]:
                    add_handover(dataset, station, filler, days_ago, shift_fills, corrections)


def add_handover(
    dataset: Dataset, station: Station, filler: User, days_ago: int, fills: list[Fill], corrections: list[Correction]
) -> None:
    incharge = station.get_user(Role.INCHARGE)
    cash_amounts = [fill.amount_minor for fill in fills if fill.payment_type is PaymentType.CASH]
    fill_ids = {fill.id for fill in fills}
    shortfall_minor = sum(item.uncollected_cash_minor for item in corrections if item.fill.id in fill_ids)
    note = "One receipt looks wrong, checking it" if shortfall_minor else None
    if (filler.name, days_ago) == SHORT_HANDOVER:
        shortfall_minor += SHORTFALL_MINOR
        note = "Gave a driver too much change"
    slips_minor = 0 if note else sum(amount for amount in cash_amounts if dataset.random.random() < SLIP_PROBABILITY)

    handover = CashHandover(
        location_id=station.location.id,
        filler_id=filler.id,
        fill_count=len(fills),
        expected_minor=sum(cash_amounts),
        cash_counted_minor=sum(cash_amounts) - slips_minor - shortfall_minor,
        slips_minor=slips_minor,
        note=note,
        by_user=incharge.id,
        at=dataset.get_time(days_ago, dataset.random.uniform(22.1, 22.6)),
    )
    dataset.add_row(handover)
    for fill in fills:
        fill.handover_id = handover.id
    details = AuditDetails(amount_minor=handover.cash_counted_minor + slips_minor, reason=note)
    action = AuditAction.CASH_HANDOVER_CREATED
    dataset.add_audit_row(action, incharge, handover.at, handover.id, filler.name, handover.location_id, details)
