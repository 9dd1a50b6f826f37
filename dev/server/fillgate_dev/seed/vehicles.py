"""Tags, vehicles, their photos and their review history."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from fillgate.access.models import Role, User
from fillgate.accounts.models import CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails, FieldChange
from fillgate.tags.models import QrTag, TagBatch
from fillgate.vehicles.models import Vehicle, VehicleStatus, VehicleType
from fillgate_dev.seed.dataset import HISTORY_DAY_COUNT, SAMPLE_IDS_BY_LABEL, SETUP_DAYS_AGO, Dataset
from fillgate_dev.seed.photos import build_sample_photo
from fillgate_dev.seed.stations import Station
from fillgate_dev.seed.vehicle_profiles import (
    MODELS_BY_PHOTO,
    VehicleProfile,
    generate_person_name,
    list_vehicle_profiles,
)

TAG_COUNT = 100
SUSPENSION_DAYS_AGO = 4


@dataclass(frozen=True)
class SeedVehicle:
    profile: VehicleProfile
    row: Vehicle
    station: Station
    account: CustomerAccount | None


def add_vehicles(
    dataset: Dataset, admin: User, stations: dict[str, Station], accounts: dict[str, CustomerAccount]
) -> list[SeedVehicle]:
    unused_tags = add_tag_batch(dataset, admin)
    vehicles = []
    for profile in list_vehicle_profiles(dataset.random):
        tag = unused_tags.pop(0)
        if profile.sample_label is not None:
            tag.id = SAMPLE_IDS_BY_LABEL[profile.sample_label]
        account = accounts[profile.account_name] if profile.account_name else None
        vehicle = add_vehicle(dataset, profile, tag, stations[profile.location_code], account)
        add_review_history(dataset, admin, vehicle)
        if profile.has_replaced_tag:
            replace_tag(dataset, vehicle, tag, unused_tags.pop(0))
        vehicles.append(vehicle)
    return vehicles


def add_tag_batch(dataset: Dataset, admin: User) -> list[QrTag]:
    at = dataset.get_time(SETUP_DAYS_AGO - 1, 14)
    batch = dataset.add_row(TagBatch(tag_count=TAG_COUNT, created_by=admin.id, created_at=at))
    dataset.add_audit_row(AuditAction.TAG_BATCH_CREATED, admin, at, batch.id, str(TAG_COUNT))
    return [dataset.add_row(QrTag(batch_id=batch.id, created_at=at)) for _ in range(TAG_COUNT)]


def add_vehicle(
    dataset: Dataset, profile: VehicleProfile, tag: QrTag, station: Station, account: CustomerAccount | None
) -> SeedVehicle:
    random = dataset.random
    if profile.status in {VehicleStatus.PENDING, VehicleStatus.REJECTED}:
        submitted_at = dataset.now - timedelta(hours=random.uniform(2, 12))
    else:
        submitted_at = dataset.get_time(HISTORY_DAY_COUNT + random.randint(1, 10), random.uniform(8, 16))
    make_model, cylinder_kg = MODELS_BY_PHOTO[profile.photo_name]
    registrar = station.get_user(Role.REGISTRAR)
    row = Vehicle(
        tag_id=tag.id,
        location_id=station.location.id,
        reg_number=profile.reg_number,
        owner_name=profile.account_name or generate_person_name(random),
        owner_phone=f"0800000{random.randrange(10_000):04}",
        type=VehicleType(profile.photo_name.partition("-")[0]),
        make_model=make_model,
        cylinder_kg=Decimal(cylinder_kg),
        cylinder_test_due_on=None if profile.test_due_in_days is None else dataset.get_date(-profile.test_due_in_days),
        account_id=account.id if account else None,
        submitted_by=registrar.id,
        submitted_at=submitted_at,
    )
    tag.vehicle_id = row.id
    row.photo_ids = [dataset.add_row(build_sample_photo(row.id, profile.photo_name)).id]
    dataset.add_audit_row(
        AuditAction.VEHICLE_SUBMITTED, registrar, submitted_at, row.id, row.reg_number, row.location_id
    )
    record_change(dataset, row, AuditAction.VEHICLE_PHOTO_ADDED, registrar, submitted_at + timedelta(seconds=4))
    return SeedVehicle(profile, dataset.add_row(row), station, account)


def record_change(
    dataset: Dataset, row: Vehicle, action: AuditAction, user: User, at: datetime, details: AuditDetails | None = None
) -> None:
    row.version += 1
    dataset.add_audit_row(action, user, at, row.id, row.reg_number, row.location_id, details)


def add_review_history(dataset: Dataset, admin: User, vehicle: SeedVehicle) -> None:
    """Apply the changes that lead from the submission to the status of the profile."""
    row, profile = vehicle.row, vehicle.profile
    incharge = vehicle.station.get_user(Role.INCHARGE)
    reviewed_at = row.submitted_at + timedelta(minutes=dataset.random.randint(10, 50))
    reason_details = AuditDetails(reason=profile.reason)
    row.status = profile.status
    if profile.status is VehicleStatus.PENDING and profile.reason is None:
        return

    row.reviewed_by, row.reviewed_at = incharge.id, reviewed_at
    if profile.status in {VehicleStatus.APPROVED, VehicleStatus.SUSPENDED}:
        record_change(dataset, row, AuditAction.VEHICLE_APPROVED, incharge, reviewed_at)
    else:
        record_change(dataset, row, AuditAction.VEHICLE_REJECTED, incharge, reviewed_at, reason_details)

    match profile.status:
        case VehicleStatus.PENDING:
            resubmit_vehicle(dataset, vehicle, reviewed_at + timedelta(minutes=40))
        case VehicleStatus.REJECTED:
            row.reject_reason = profile.reason
        case VehicleStatus.SUSPENDED:
            row.suspend_reason = profile.reason
            suspended_at = dataset.get_time(SUSPENSION_DAYS_AGO, 22.2)
            record_change(dataset, row, AuditAction.VEHICLE_SUSPENDED, admin, suspended_at, reason_details)


def resubmit_vehicle(dataset: Dataset, vehicle: SeedVehicle, at: datetime) -> None:
    row, registrar = vehicle.row, vehicle.station.get_user(Role.REGISTRAR)
    change = FieldChange(field="cylinderTestDueOn", old_value=None, new_value=str(row.cylinder_test_due_on))
    edited_at = at - timedelta(seconds=2)
    record_change(dataset, row, AuditAction.VEHICLE_UPDATED, registrar, edited_at, AuditDetails(changes=[change]))
    record_change(dataset, row, AuditAction.VEHICLE_RESUBMITTED, registrar, at)
    row.submitted_at = at


def replace_tag(dataset: Dataset, vehicle: SeedVehicle, old_tag: QrTag, new_tag: QrTag) -> None:
    row, registrar = vehicle.row, vehicle.station.get_user(Role.REGISTRAR)
    old_tag.revoked_at = dataset.get_time(10, 11)
    new_tag.vehicle_id, row.tag_id = row.id, new_tag.id
    change = FieldChange(field="tag", old_value=old_tag.short_code, new_value=new_tag.short_code)
    details = AuditDetails(changes=[change])
    record_change(dataset, row, AuditAction.VEHICLE_TAG_REPLACED, registrar, old_tag.revoked_at, details)
