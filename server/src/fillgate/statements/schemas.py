from datetime import date
from uuid import UUID

from fillgate.accounts.schemas import AccountEntryDetail, AccountOption
from fillgate.core.fields import Kilograms
from fillgate.core.schemas import ResponseSchema


class AccountEntryFill(ResponseSchema):
    """The receipt that a `fill` entry charges or an `adjustment` entry reverses."""

    id: UUID
    receipt_no: str
    reg_number: str
    quantity_kg: Kilograms
    price_per_kg_minor: int
    location_name: str


class StatementEntry(AccountEntryDetail):
    """Holds only values that never change. `businessDate` is the date of `createdAt` in `timeZone`."""

    time_zone: str
    business_date: date
    fill: AccountEntryFill | None


class LedgerEntry(StatementEntry):
    created_by_name: str
    is_fill_void: bool


class StatementTotals(ResponseSchema):
    """Signed changes of the balance, which sum to closing minus opening. `quantityKg` is net of corrections."""

    fills_minor: int
    corrections_minor: int
    topups_minor: int
    adjustments_minor: int
    quantity_kg: Kilograms


class AccountStatement(ResponseSchema):
    account: AccountOption
    currency: str
    start_date: date
    end_date: date
    opening_balance_minor: int
    closing_balance_minor: int
    totals: StatementTotals
    entries: list[StatementEntry]
