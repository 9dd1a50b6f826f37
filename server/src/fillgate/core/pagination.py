"""Keyset pagination: the cost of a page does not depend on its depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import literal, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from fillgate.core.errors import ValidationFailedError
from fillgate.core.fields import NormalizedText
from fillgate.core.schemas import RequestSchema, ResponseSchema
from fillgate.core.tables import Table

ItemT = TypeVar("ItemT")

CURSOR_ADAPTERS: dict[object, TypeAdapter[Any]] = {
    datetime: TypeAdapter(tuple[AwareDatetime, UUID]),
    str: TypeAdapter(tuple[Annotated[str, NormalizedText], UUID]),
    int: TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)], UUID]),
}


class PageQuery(RequestSchema):
    limit: int = Field(default=30, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=1000)


class Page(ResponseSchema, Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any],
    query: PageQuery,
    *,
    table: type[Table],
    sort_field: str,
    descending: bool = False,
    build_item: Callable[..., ItemT],
) -> Page[ItemT]:
    """Return one page of `statement`, ordered by `sort_field` and `id` of `table`.

    `statement` selects `table` first. `build_item` receives the selected values of one row as arguments.
    """
    columns = (col(getattr(table, sort_field)), col(table.id))
    if query.cursor is not None:
        cursor_key = tuple_(*map(literal, decode_cursor(query.cursor, table.model_fields[sort_field].annotation)))
        statement = statement.where(tuple_(*columns) < cursor_key if descending else tuple_(*columns) > cursor_key)
    statement = statement.order_by(*(column.desc() if descending else column.asc() for column in columns))

    # One extra row shows whether a next page exists.
    result = await session.exec(statement.limit(query.limit + 1))
    rows = [(value,) for value in result] if isinstance(statement, SelectOfScalar) else list(result)
    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1][0]
        next_cursor = encode_cursor(getattr(last_row, sort_field), last_row.id)
    return Page(items=[build_item(*row) for row in rows[: query.limit]], next_cursor=next_cursor)


def encode_cursor(sort_value: object, row_id: UUID) -> str:
    return urlsafe_b64encode(to_json([sort_value, row_id])).decode()


def decode_cursor(cursor: str, sort_type: object) -> tuple[object, UUID]:
    try:
        sort_value, row_id = CURSOR_ADAPTERS[sort_type].validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not a nextCursor value of this list"
        raise ValidationFailedError(message, field_errors={"cursor": message}) from error
    return sort_value, row_id
