"""Decides when each vehicle comes to a station."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from fillgate_dev.seed.dataset import HISTORY_DAY_COUNT, Dataset
from fillgate_dev.seed.stations import Station
from fillgate_dev.seed.vehicle_profiles import FIXED_PROFILES
from fillgate_dev.seed.vehicles import SeedVehicle

# The morning and the evening: the probability that a vehicle comes, and the relative frequency of each local hour.
DAY_PERIODS = (
    (0.85, {5: 1, 6: 5, 7: 9, 8: 8, 9: 5, 10: 3, 11: 3, 12: 3}),
    (0.55, {13: 3, 14: 3, 15: 4, 16: 6, 17: 9, 18: 8, 19: 5, 20: 2, 21: 1}),
)
# From Monday to Sunday.
WEEKDAY_FACTORS = (1.0, 0.9, 0.95, 0.9, 1.1, 0.8, 0.5)
OTHER_STATION_CODES = {"IKJ": "LEK", "LEK": "IKJ", "IBD": "IKJ"}
OTHER_STATION_PROBABILITY = 0.15
RECENT_VISIT_COUNT = 8
RECENT_PERIOD = timedelta(minutes=90)


@dataclass(frozen=True)
class Visit:
    """`at` is the time of the fill, or of the rejection at the gate."""

    at: datetime
    vehicle: SeedVehicle
    station: Station


def plan_visits(dataset: Dataset, stations: dict[str, Station], vehicles: list[SeedVehicle]) -> list[Visit]:
    """Return the completed visits in time order."""
    recent_start = max(dataset.now - RECENT_PERIOD, dataset.get_time(0, 0))
    # These vehicles always come in the recent period, so today has sales at any hour.
    recent_vehicles = [vehicle for vehicle in vehicles if vehicle.profile not in FIXED_PROFILES][:RECENT_VISIT_COUNT]
    visits = [
        Visit(recent_start + (dataset.now - recent_start) * dataset.random.random(), vehicle, vehicle.station)
        for vehicle in recent_vehicles
    ]
    for vehicle in vehicles:
        has_recent_visit = vehicle in recent_vehicles or vehicle.profile.waiting_minutes is not None
        end_at = recent_start - RECENT_PERIOD if has_recent_visit else dataset.now
        for days_ago in range(HISTORY_DAY_COUNT + 1):
            day_visits = plan_day_visits(dataset, stations, vehicle, days_ago)
            visits += [visit for visit in day_visits if vehicle.row.submitted_at < visit.at < end_at]
    return sorted(visits, key=lambda visit: visit.at)


def plan_day_visits(dataset: Dataset, stations: dict[str, Station], vehicle: SeedVehicle, days_ago: int) -> list[Visit]:
    random = dataset.random
    visits = []
    for probability, frequencies_by_hour in DAY_PERIODS:
        if random.random() < probability * WEEKDAY_FACTORS[dataset.get_date(days_ago).weekday()]:
            hour = random.choices(list(frequencies_by_hour), list(frequencies_by_hour.values()))[0]
            other_station = stations[OTHER_STATION_CODES[vehicle.profile.location_code]]
            station = other_station if random.random() < OTHER_STATION_PROBABILITY else vehicle.station
            visits.append(Visit(dataset.get_time(days_ago, hour + random.random()), vehicle, station))
    return visits
