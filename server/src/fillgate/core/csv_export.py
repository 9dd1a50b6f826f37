"""Streamed CSV downloads that spreadsheet programs open correctly."""

import csv
import re
from collections.abc import AsyncIterable, AsyncIterator, Awaitable, Callable, Sequence
from datetime import datetime
from decimal import Decimal
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import Request
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.core.pagination import ItemT, Page, PageQuery

BATCH_ROW_COUNT = 500
CHUNK_CHARACTER_COUNT = 64 * 1024
# Without it, Excel decodes the file in the system code page.
BYTE_ORDER_MARK = "\ufeff"
# Excel also starts a cell after a semicolon in locales that have a decimal comma.
FORMULA_START_PATTERN = re.compile(r'(?<![^;])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"text/csv": {"schema": {"type": "string"}}}}}

CsvCell = str | int | Decimal | None
CsvRow = Sequence[CsvCell]


class BatchQuery(PageQuery):
    """A page query for internal reads, which the API's page size limit does not apply to."""

    limit: int = BATCH_ROW_COUNT


class CsvResponse(StreamingResponse):
    """Has no `media_type`, which OpenAPI would apply to the route's JSON errors too. Routes pass `CSV_RESPONSES`."""


def build_csv_response(filename: str, header: Sequence[str], rows: AsyncIterable[CsvRow]) -> CsvResponse:
    """Stream `rows` as an attachment. `filename` is not escaped, so it must be ASCII without quotes."""
    return CsvResponse(
        encode_rows(header, rows),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )


async def stream_items(
    request: Request, fetch_batch: Callable[[AsyncSession, PageQuery], Awaitable[Page[ItemT]]]
) -> AsyncIterator[ItemT]:
    """Yield the items of every page of `fetch_batch`.

    The request's session closes before the response body starts. Each batch opens its own session and
    closes it before yielding, so a slow download holds no pooled connection.
    """
    query = BatchQuery()
    while True:
        async with request.app.state.read_session_factory() as session:
            page = await fetch_batch(session, query)
        for item in page.items:
            yield item
        if page.next_cursor is None:
            return
        query = BatchQuery(cursor=page.next_cursor)


def convert_to_major_units(amount_minor: int, currency_exponent: int) -> Decimal:
    return Decimal(amount_minor).scaleb(-currency_exponent)


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return `instant` in `time_zone`, in a format that spreadsheet programs parse as a date and time."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None).isoformat(" ", "seconds")


def escape_formula(cell: CsvCell) -> CsvCell:
    """Insert an apostrophe before text that would be evaluated. A number is unchanged, also when negative."""
    return FORMULA_START_PATTERN.sub("'", cell) if isinstance(cell, str) else cell


async def encode_rows(header: Sequence[str], rows: AsyncIterable[CsvRow]) -> AsyncIterator[str]:
    buffer = StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(header)
    async for row in rows:
        writer.writerow(map(escape_formula, row))
        if buffer.tell() >= CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()
