"""The rows of the seed. They are collected in memory, because one insert per table keeps the seed fast."""

import json
from collections import defaultdict
from datetime import date, datetime, timedelta
from random import Random
from typing import TypeVar
from uuid import UUID

from sqlmodel import SQLModel

from fillgate.access.models import User
from fillgate.audit.models import AuditAction, AuditLog
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import serialize_details
from fillgate.core.clock import get_business_date, get_time_range
from fillgate_dev.paths import SAMPLE_CODES_PATH

TIME_ZONE = "Africa/Lagos"
CURRENCY = "NGN"
# Days before today on which the company was set up, and on which sales began.
SETUP_DAYS_AGO = 45
HISTORY_DAY_COUNT = 30

SAMPLE_IDS_BY_LABEL = {
    code["label"]: UUID(code["payload"].partition(":")[2]) for code in json.loads(SAMPLE_CODES_PATH.read_bytes())
}

RowT = TypeVar("RowT", bound=SQLModel)


class Dataset:
    """The same `now` gives the same rows, apart from generated ids, short codes and the password salt."""

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.random = Random(1)
        self.rows_by_table: dict[object, list[SQLModel]] = defaultdict(list)

    def get_date(self, days_ago: int) -> date:
        return get_business_date(self.now, TIME_ZONE) - timedelta(days=days_ago)

    def get_time(self, days_ago: int, hour: float) -> datetime:
        """Return the instant at the local, possibly fractional `hour` of the day `days_ago` before today."""
        day_start, _ = get_time_range(self.get_date(days_ago), self.get_date(days_ago), TIME_ZONE)
        return day_start + timedelta(hours=hour)

    def generate_uuid(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def add_row(self, row: RowT) -> RowT:
        self.rows_by_table[row.__tablename__].append(row)
        return row

    def add_audit_row(
        self,
        action: AuditAction,
        user: User,
        at: datetime,
        entity_id: UUID,
        subject: str,
        location_id: UUID | None = None,
        details: AuditDetails | None = None,
    ) -> None:
        self.add_row(
            AuditLog(
                action=action,
                user_id=user.id,
                at=at,
                entity=action.entity,
                entity_id=entity_id,
                subject=subject,
                location_id=location_id,
                details=serialize_details(details),
            )
        )
