from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Column, Computed, Index, String, UniqueConstraint, Uuid
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.tables import KILOGRAMS_TYPE, NAME_TYPE, Table, build_enum_type, build_trigram_index


class VehicleType(StrEnum):
    CAR = auto()
    TRICYCLE = auto()
    BUS = auto()
    TRUCK = auto()
    OTHER = auto()


class VehicleStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUSPENDED = auto()


class Vehicle(Table, table=True):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(None, "submitted_at", "id"),
        Index(None, "status", "submitted_at", "id"),
        Index(None, "status", "location_id"),
        Index(None, "submitted_by", "submitted_at", "id"),
        build_trigram_index("vehicles", "reg_number_key"),
        build_trigram_index("vehicles", "owner_name_key"),
        build_trigram_index("vehicles", "owner_phone"),
    )

    client_key: UUID | None = Field(default=None, unique=True)
    tag_id: UUID = Field(foreign_key="qr_tags.id", unique=True)
    location_id: UUID = Field(foreign_key="locations.id")
    reg_number: str
    # Uniqueness and search ignore hyphens.
    reg_number_key: str | None = Field(
        default=None,
        sa_column=Column(String, Computed("replace(reg_number, '-', '')", persisted=True), unique=True),
    )
    owner_name: str = Field(sa_type=NAME_TYPE)
    # Search reads this column, because ILIKE would convert the case of every row.
    owner_name_key: str | None = Field(
        default=None, sa_column=Column(String, Computed("lower(owner_name)", persisted=True))
    )
    owner_phone: str
    type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    make_model: str
    cylinder_kg: Decimal = Field(sa_type=KILOGRAMS_TYPE)
    cylinder_test_due_on: date | None = Field(default=None, index=True)
    account_id: UUID | None = Field(default=None, foreign_key="customer_accounts.id", index=True)
    # True from a registrar's change of `account_id` until an approval or an Admin's change.
    has_unreviewed_account: bool = False
    # A vehicle that is already inside can be filled while pending, but not from an account that nobody reviewed.
    chargeable_account_id: UUID | None = Field(
        default=None,
        sa_column=Column(
            Uuid, Computed("CASE WHEN NOT has_unreviewed_account THEN account_id ELSE NULL END", persisted=True)
        ),
    )
    # In display order. Held here so that lists and scans never read the photo table.
    photo_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    status: VehicleStatus = Field(default=VehicleStatus.PENDING, sa_type=build_enum_type(VehicleStatus))
    reject_reason: str | None = None
    suspend_reason: str | None = None
    submitted_by: UUID = Field(foreign_key="users.id")
    submitted_at: datetime = Field(default_factory=get_current_time)
    reviewed_by: UUID | None = Field(default=None, foreign_key="users.id")
    reviewed_at: datetime | None = None
    version: int = 1

    @property
    def photo_urls(self) -> list[str]:
        return [f"/vehicles/{self.id}/photos/{photo_id}" for photo_id in self.photo_ids]

    @property
    def first_photo_url(self) -> str | None:
        return self.photo_urls[0] if self.photo_ids else None


class VehiclePhoto(Table, table=True):
    __tablename__ = "vehicle_photos"
    __table_args__ = (UniqueConstraint("vehicle_id", "upload_sha256"),)

    vehicle_id: UUID = Field(foreign_key="vehicles.id")
    upload_sha256: str
    image: bytes
    thumbnail: bytes
