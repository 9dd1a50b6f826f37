"""Descriptions of the seeded vehicles: one for each state that a screen can show, then generated ones."""

from dataclasses import dataclass
from random import Random
from string import ascii_uppercase

from fillgate.vehicles.models import VehicleStatus
from fillgate_dev.seed.accounts import CITY_KEKE, HARBOUR_HAULAGE, LAGOON_TRANSIT, LONGEST_NAME, METRO_CABS

GENERATED_VEHICLE_COUNT = 38

# By photo name, which starts with the vehicle type: make and model, and cylinder capacity in kg.
MODELS_BY_PHOTO = {
    "car-blue": ("Toyota Corolla", 14),
    "car-red": ("Hyundai Accent", 12),
    "car-silver": ("Toyota Camry", 16),
    "tricycle-yellow": ("Bajaj RE", 5),
    "tricycle-green": ("TVS King", 6),
    "bus-green": ("Yutong ZK6", 120),
    "bus-blue": ("Ashok Leyland Falcon", 90),
    "truck-red": ("Howo T5G", 160),
    "truck-blue": ("Tata LPT 1613", 110),
    "other-yellow": ("Volkswagen T3", 20),
}
# Photo name, account name and relative frequency.
FLEET_MIX = (
    ("car-blue", METRO_CABS, 5),
    ("car-red", None, 5),
    ("car-silver", None, 5),
    ("tricycle-yellow", None, 3),
    ("tricycle-green", CITY_KEKE, 3),
    ("other-yellow", None, 5),
    ("bus-blue", None, 1),
)
PLATE_PREFIXES = ("AAA", "AGL", "BDG", "EPE", "FKJ", "JJJ", "KRD", "KSF", "LSD", "LSR")
FIRST_NAMES = ("Adewale", "Aisha", "Bolanle", "Chidi", "Efosa", "Garba", "Ibrahim", "Kemi", "Nkechi", "Rasheed")
LAST_NAMES = ("Abubakar", "Adeyemi", "Balogun", "Ekwueme", "Igwe", "Lawani", "Ogunbiyi", "Okon", "Sanni", "Umeh")


@dataclass(frozen=True)
class VehicleProfile:
    reg_number: str
    photo_name: str
    account_name: str | None = None
    location_code: str = "IKJ"
    status: VehicleStatus = VehicleStatus.APPROVED
    # The reason of the rejection or suspension. A pending vehicle with a reason was resubmitted.
    reason: str | None = None
    test_due_in_days: int | None = 540
    # The label of its tag in sample-codes.json. With `has_replaced_tag`, the label of the revoked tag.
    sample_label: str | None = None
    has_replaced_tag: bool = False
    waiting_minutes: int | None = None


PENDING, REJECTED, SUSPENDED = VehicleStatus.PENDING, VehicleStatus.REJECTED, VehicleStatus.SUSPENDED

FIXED_PROFILES = (
    VehicleProfile("KJA-482-XA", "car-blue", METRO_CABS, waiting_minutes=11, sample_label="Already inside"),
    VehicleProfile("EKY-093-QB", "tricycle-yellow", waiting_minutes=7),
    VehicleProfile("LND-771-YC", "bus-green", LAGOON_TRANSIT, waiting_minutes=4),
    VehicleProfile("APP-215-ZD", "truck-red", waiting_minutes=0),
    VehicleProfile("FST-118-AA", "car-silver", sample_label="Approved, pays cash"),
    VehicleProfile("KJA-517-XA", "car-blue", METRO_CABS, sample_label="Approved, advance account"),
    VehicleProfile("LND-204-YC", "bus-green", LAGOON_TRANSIT, sample_label="Approved, credit account"),
    VehicleProfile("EKY-446-QB", "tricycle-green", CITY_KEKE, sample_label="Approved, low advance balance"),
    VehicleProfile("WMW-8888-MWM", "truck-blue", LONGEST_NAME, sample_label="Approved, longest values"),
    VehicleProfile("GGE-352-HK", "car-red", test_due_in_days=21, sample_label="Cylinder test due soon"),
    VehicleProfile("LND-530-YC", "bus-blue", LAGOON_TRANSIT, "LEK", test_due_in_days=9),
    VehicleProfile("APP-806-ZD", "truck-blue", HARBOUR_HAULAGE, "IBD", test_due_in_days=27),
    VehicleProfile("MUS-307-QC", "tricycle-yellow", test_due_in_days=-19, sample_label="Cylinder test overdue"),
    VehicleProfile("MUS-921-DL", "other-yellow", location_code="LEK", test_due_in_days=-3),
    VehicleProfile("KTU-274-GB", "car-red", has_replaced_tag=True, sample_label="Replaced tag"),
    VehicleProfile("AKD-663-FM", "other-yellow", status=SUSPENDED, reason="Leaking valve", sample_label="Suspended"),
    VehicleProfile("SMK-954-XE", "truck-blue", status=REJECTED, reason="Plate not readable", sample_label="Rejected"),
    VehicleProfile("SMK-187-CP", "car-red", location_code="LEK", status=REJECTED, reason="Wrong account"),
    VehicleProfile("KTU-739-EH", "car-silver", status=PENDING, reason="No test certificate"),
    VehicleProfile("GGE-640-KT", "bus-green", LAGOON_TRANSIT, status=PENDING, sample_label="Pending"),
    VehicleProfile("AKD-058-QB", "tricycle-green", CITY_KEKE, "LEK", status=PENDING),
    VehicleProfile("BDJ-412-AE", "car-red", location_code="IBD", status=PENDING, test_due_in_days=None),
)


def list_vehicle_profiles(random: Random) -> list[VehicleProfile]:
    return [*FIXED_PROFILES, *(generate_profile(random) for _ in range(GENERATED_VEHICLE_COUNT))]


def generate_profile(random: Random) -> VehicleProfile:
    photo_name, account_name, _ = random.choices(FLEET_MIX, [frequency for _, _, frequency in FLEET_MIX])[0]
    suffix = "".join(random.choices(ascii_uppercase, k=2))
    return VehicleProfile(
        f"{random.choice(PLATE_PREFIXES)}-{random.randint(100, 999)}-{suffix}",
        photo_name,
        account_name,
        location_code=random.choice(("IKJ", "IKJ", "LEK", "LEK", "IBD")),
        test_due_in_days=random.randint(90, 1000),
    )


def generate_person_name(random: Random) -> str:
    return f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}"
