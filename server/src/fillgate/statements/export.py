"""The CSV statement: one table whose first and last rows are the opening and closing balances."""

from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import Request
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.accounts.models import AccountEntryKind, AccountKind, CustomerAccount
from fillgate.core.csv_export import (
    CsvCell,
    CsvResponse,
    CsvRow,
    build_csv_response,
    convert_to_major_units,
    format_local_time,
    stream_items,
)
from fillgate.core.database import get_row
from fillgate.core.schemas import DateRangeQuery
from fillgate.core.settings import Settings
from fillgate.statements.periods import PeriodReader, get_opening_balance
from fillgate.statements.schemas import StatementEntry

COLUMN_NAMES = (
    "Account",
    "Date",
    "Type",
    "Receipt",
    "Location",
    "Vehicle",
    "Quantity (kg)",
    "Price per kg",
    "Note",
    "Amount",
    "Balance",
    "Currency",
)


async def export_statement(
    request: Request, session: AsyncSession, settings: Settings, account_id: UUID, period: DateRangeQuery
) -> CsvResponse:
    account = await get_row(session, CustomerAccount, account_id)
    reader = PeriodReader(account_id, period, await get_opening_balance(session, account_id, period.start_date))

    def build_row(cells: dict[str, CsvCell], balance_minor: int) -> CsvRow:
        balance = convert_to_major_units(balance_minor, settings.currency_exponent)
        row: dict[str, CsvCell] = {**cells, "Account": account.name, "Balance": balance, "Currency": settings.currency}
        return [row.get(column_name) for column_name in COLUMN_NAMES]

    async def generate_rows() -> AsyncIterator[CsvRow]:
        yield build_row({"Date": str(period.start_date), "Type": "Opening balance"}, reader.balance_minor)
        async for entry in stream_items(request, reader.fetch_entries):
            cells = build_entry_cells(entry, account.kind, settings.currency_exponent)
            yield build_row(cells, entry.balance_after_minor)
        yield build_row({"Date": str(period.end_date), "Type": "Closing balance"}, reader.balance_minor)

    return build_csv_response(f"statement-{period.start_date}-{period.end_date}.csv", COLUMN_NAMES, generate_rows())


def build_entry_cells(entry: StatementEntry, account_kind: AccountKind, currency_exponent: int) -> dict[str, CsvCell]:
    cells: dict[str, CsvCell] = {
        "Date": format_local_time(entry.created_at, entry.time_zone),
        "Type": get_entry_label(entry, account_kind),
        "Note": entry.note,
        "Amount": convert_to_major_units(entry.amount_minor, currency_exponent),
    }
    if fill := entry.fill:
        cells |= {
            "Receipt": fill.receipt_no,
            "Location": fill.location_name,
            "Vehicle": fill.reg_number,
            # Negative for a correction, so the column sums to the quantity billed.
            "Quantity (kg)": fill.quantity_kg if entry.kind == AccountEntryKind.FILL else -fill.quantity_kg,
            "Price per kg": convert_to_major_units(fill.price_per_kg_minor, currency_exponent),
        }
    return cells


def get_entry_label(entry: StatementEntry, account_kind: AccountKind) -> str:
    match entry.kind:
        case AccountEntryKind.FILL:
            return "Fill"
        case AccountEntryKind.TOPUP:
            return "Payment received" if account_kind == AccountKind.CREDIT else "Top-up"
        case AccountEntryKind.ADJUSTMENT:
            return "Receipt voided" if entry.fill else "Adjustment"
