"""The current time and conversions between instants and business dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# No time zone is further from UTC, in either direction.
MAX_UTC_OFFSET = timedelta(hours=14)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date of `instant` in the IANA `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_time_range(start_date: date, end_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open interval that covers `start_date` to `end_date`, both inclusive, in `time_zone`."""
    zone = ZoneInfo(time_zone)
    return datetime.combine(start_date, time.min, zone), datetime.combine(end_date + timedelta(days=1), time.min, zone)
