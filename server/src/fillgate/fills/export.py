"""Receipts as a CSV download."""

from functools import partial
from typing import Any

from fastapi import Request
from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.core.csv_export import (
    CsvResponse,
    CsvRow,
    build_csv_response,
    convert_to_major_units,
    format_local_time,
    stream_items,
)
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.settings import Settings
from fillgate.fills.history import build_fill_filter, bundle_fill_columns, search_fills
from fillgate.fills.schemas import ReceiptExportQuery

HEADER = (
    "Receipt number",
    "Date and time",
    "Location",
    "Vehicle",
    "Dispenser",
    "Arm",
    "Quantity (kg)",
    "Price per kg",
    "Amount",
    "Currency",
    "Payment type",
    "Account",
    "Filler",
    "Status",
    "Void reason",
)
COLUMNS = bundle_fill_columns(
    "id",
    "receipt_no",
    "at",
    "time_zone",
    "location_name",
    "reg_number",
    "dispenser_label",
    "arm_label",
    "quantity_kg",
    "price_per_kg_minor",
    "amount_minor",
    "currency",
    "payment_type",
    "account_name",
    "filler_name",
    "voided_at",
    "void_reason",
)


def export_receipts(request: Request, settings: Settings, actor: Actor, query: ReceiptExportQuery) -> CsvResponse:
    # Built before the response starts, so that a forbidden location still gets an error status.
    condition = build_fill_filter(actor, query)
    build_item = partial(build_csv_row, currency_exponent=settings.currency_exponent)

    async def fetch_batch(session: AsyncSession, page_query: PageQuery) -> Page[CsvRow]:
        return await search_fills(session, condition, query.q, page_query, columns=COLUMNS, build_item=build_item)

    filename = f"receipts-{query.start_date}-to-{query.end_date}.csv"
    return build_csv_response(filename, HEADER, stream_items(request, fetch_batch))


def build_csv_row(fill: Row[Any], currency_exponent: int) -> CsvRow:
    return (
        fill.receipt_no,
        format_local_time(fill.at, fill.time_zone),
        fill.location_name,
        fill.reg_number,
        fill.dispenser_label,
        fill.arm_label,
        fill.quantity_kg,
        convert_to_major_units(fill.price_per_kg_minor, currency_exponent),
        convert_to_major_units(fill.amount_minor, currency_exponent),
        fill.currency,
        fill.payment_type.capitalize(),
        fill.account_name,
        fill.filler_name,
        "Valid" if fill.voided_at is None else "Void",
        fill.void_reason,
    )
