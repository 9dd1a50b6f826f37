"""Determines which fills a handover covers."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import NamedTuple

from pydantic import TypeAdapter
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.core.errors import ValidationFailedError
from fillgate.core.fields import Instant
from fillgate.fills.models import Fill
from fillgate.handovers.models import CashHandover


class CountMarker(NamedTuple):
    """Identifies the uncovered fills that were present when a count began.

    A replacement keeps the time of its original, so `last_fill_at` includes corrections made during the count.
    `original_fill_count` excludes replacements. It differs if another handover has covered some of the fills,
    or if a fill with an earlier time committed after the count began.
    """

    last_fill_at: Instant
    original_fill_count: int


MARKER_ADAPTER = TypeAdapter(CountMarker)


def encode_marker(marker: CountMarker) -> str:
    return urlsafe_b64encode(MARKER_ADAPTER.dump_json(marker)).decode()


def decode_marker(text: str) -> CountMarker:
    try:
        return MARKER_ADAPTER.validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        message = "countMarker is not a value returned by GET /cash-handovers/pending"
        raise ValidationFailedError(message, field_errors={"countMarker": message}) from error


async def cover_fills(session: AsyncSession, handover: CashHandover, marker: CountMarker) -> None:
    """Assign the uncovered fills up to `marker`, void ones included, to `handover` and lock them until commit."""
    statement = (
        update(Fill)
        .where(col(Fill.location_id) == handover.location_id, col(Fill.by_user) == handover.filler_id)
        .where(col(Fill.handover_id).is_(None), col(Fill.at) <= marker.last_fill_at)
        .values(handover_id=handover.id)
    )
    # An UPDATE that waited for a void does not see the replacement, so it repeats until it matches no row.
    while (await session.exec(statement)).rowcount > 0:
        pass
