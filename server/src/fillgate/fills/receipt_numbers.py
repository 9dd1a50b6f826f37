import re
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.locations.models import Location, ReceiptCounter

UNSEPARATED_RECEIPT_NO_PATTERN = re.compile("([0-9A-Z]{1,8})([0-9]{8})([0-9]{4})")
INCREMENT_STATEMENT = (
    insert(ReceiptCounter)
    .on_conflict_do_update(constraint="pk_receipt_counters", set_={"last_sequence": ReceiptCounter.last_sequence + 1})
    .returning(col(ReceiptCounter.last_sequence))
    .execution_options(dml_strategy="raw")
)


async def allocate_receipt_no(session: AsyncSession, location: Location, business_date: date) -> str:
    """Return the next number. The counter row stays locked until commit, so a rollback leaves no gap."""
    values = {"location_id": location.id, "business_date": business_date, "last_sequence": 1}
    sequence = (await session.exec(INCREMENT_STATEMENT, params=values)).scalar_one()
    return format_receipt_no(location, business_date, sequence)


def format_receipt_no(location: Location, business_date: date, sequence: int) -> str:
    return f"{location.code}-{business_date:%Y%m%d}-{sequence:04}"


def parse_receipt_no(characters: str) -> str | None:
    """Return the receipt number that consists of `characters` and hyphens, if they have that form."""
    match = UNSEPARATED_RECEIPT_NO_PATTERN.fullmatch(characters)
    return "-".join(match.groups()) if match else None
