import csv
from decimal import Decimal
from io import StringIO

import pytest
from fastapi import Request
from sqlmodel import select

from fillgate.accounts.models import CustomerAccount
from fillgate.core.csv_export import (
    BATCH_ROW_COUNT,
    CHUNK_CHARACTER_COUNT,
    convert_to_major_units,
    encode_rows,
    escape_formula,
    stream_items,
)
from fillgate.core.pagination import fetch_page


async def encode_chunks(rows):
    async def generate_rows():
        for row in rows:
            yield row

    return [chunk async for chunk in encode_rows(["Name"], generate_rows())]


def stream_account_names(app):
    async def fetch_names(session, query):
        return await fetch_page(
            session,
            select(CustomerAccount),
            query,
            table=CustomerAccount,
            sort_field="name",
            build_item=lambda row: row.name,
        )

    return stream_items(Request({"type": "http", "app": app}), fetch_names)


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "＝1+1"])
def test_formula_is_prefixed_with_an_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


def test_formula_after_a_semicolon_is_escaped():
    assert escape_formula("Fleet;=1+1") == "Fleet;'=1+1"


@pytest.mark.parametrize("cell", ["KJA-123", "a=b", "paid; thanks", -5, Decimal("-500.00"), None])
def test_other_cells_are_unchanged(cell):
    assert escape_formula(cell) == cell


@pytest.mark.parametrize(
    ("amount_minor", "exponent", "expected"),
    [(-50_000, 2, "-500.00"), (0, 2, "0.00"), (500, 0, "500"), (1, 3, "0.001"), (10**15, 2, "10000000000000.00")],
)
def test_amount_is_converted_with_the_currency_exponent(amount_minor, exponent, expected):
    assert str(convert_to_major_units(amount_minor, exponent)) == expected


async def test_file_starts_with_a_byte_order_mark():
    assert await encode_chunks([]) == ["\ufeffName\r\n"]


@pytest.mark.parametrize("text", ['North "Big", Ltd', "दिल्ली परिवहन", "two\nlines"])
async def test_text_stays_in_one_cell(text):
    [chunk] = await encode_chunks([[text]])

    assert list(csv.reader(StringIO(chunk)))[1:] == [[text]]


async def test_full_buffer_is_sent_and_cleared():
    text = "x" * CHUNK_CHARACTER_COUNT

    assert await encode_chunks([[text], ["last"]]) == [f"\ufeffName\r\n{text}\r\n", "last\r\n"]


async def test_stream_reads_every_batch(app):
    names = [f"Fleet {index:04}" for index in range(BATCH_ROW_COUNT + 1)]
    async with app.state.session_factory.begin() as session:
        session.add_all(CustomerAccount(name=name, kind="advance") for name in names)

    assert [name async for name in stream_account_names(app)] == names


async def test_suspended_stream_holds_no_connection(app, factory):
    await factory.create_account()
    pool = app.state.read_session_factory.kw["bind"].pool

    assert [pool.checkedout() async for _ in stream_account_names(app)] == [0]
