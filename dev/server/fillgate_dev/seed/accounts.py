"""Customer accounts, and ledgers that are derived from their fills so that each ends at a chosen balance."""

from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import User
from fillgate.accounts.models import AccountEntry, AccountEntryKind, AccountKind, CustomerAccount
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.fills.models import Fill
from fillgate.fills.payments import calculate_balance_change
from fillgate_dev.seed.dataset import SETUP_DAYS_AGO, TIME_ZONE, Dataset

LAGOON_TRANSIT = "Lagoon Transit"
HARBOUR_HAULAGE = "Harbour Haulage"
METRO_CABS = "Metro Cabs"
CITY_KEKE = "City Keke Riders"
LONGEST_NAME = "Trans-Saharan Heavy Haulage & Cold Chain Logistics (Nig) Plc"

TOPUP_DAYS_AGO = (24, 18, 12, 6)
TOPUP_MULTIPLE_MINOR = 100_000


@dataclass(frozen=True)
class AccountProfile:
    kind: AccountKind
    closing_balance_minor: int
    credit_limit_minor: int = 0


PROFILES_BY_NAME = {
    LAGOON_TRANSIT: AccountProfile(AccountKind.CREDIT, 164_000_000, credit_limit_minor=200_000_000),
    HARBOUR_HAULAGE: AccountProfile(AccountKind.CREDIT, 61_250_000, credit_limit_minor=150_000_000),
    METRO_CABS: AccountProfile(AccountKind.ADVANCE, 24_800_000),
    CITY_KEKE: AccountProfile(AccountKind.ADVANCE, 180_000),
    LONGEST_NAME: AccountProfile(AccountKind.ADVANCE, 9_999_999_999),
}


def get_opening_time(dataset: Dataset) -> datetime:
    return dataset.get_time(SETUP_DAYS_AGO - 1, 10)


def add_accounts(dataset: Dataset, admin: User) -> dict[str, CustomerAccount]:
    """Return the accounts by name. `add_ledger` sets their balances."""
    accounts = {}
    for name, profile in PROFILES_BY_NAME.items():
        account = CustomerAccount(name=name, kind=profile.kind, credit_limit_minor=profile.credit_limit_minor)
        accounts[name] = dataset.add_row(account)
        dataset.add_audit_row(AuditAction.ACCOUNT_CREATED, admin, get_opening_time(dataset), account.id, name)
    return accounts


def add_ledger(dataset: Dataset, admin: User, account: CustomerAccount, fills: list[Fill]) -> None:
    """Add an entry for each of `fills`, top-ups that fund them, and the opening balance."""
    entries = [
        AccountEntry(
            account_id=account.id,
            kind=AccountEntryKind.FILL,
            amount_minor=calculate_balance_change(fill),
            balance_after_minor=0,
            fill_id=fill.id,
            created_by=fill.by_user,
            created_at=fill.at,
        )
        for fill in fills
    ]

    def add_manual_entry(kind: AccountEntryKind, amount_minor: int, note: str, at: datetime) -> None:
        entries.append(
            AccountEntry(
                account_id=account.id,
                kind=kind,
                amount_minor=amount_minor,
                balance_after_minor=0,
                note=note,
                created_by=admin.id,
                created_at=at,
                time_zone=TIME_ZONE,
            )
        )
        action = AuditAction.ACCOUNT_TOPPED_UP if kind is AccountEntryKind.TOPUP else AuditAction.ACCOUNT_ADJUSTED
        details = AuditDetails(amount_minor=abs(amount_minor), reason=note)
        dataset.add_audit_row(action, admin, at, account.id, account.name, details=details)

    topup_sign = -1 if account.kind is AccountKind.CREDIT else 1
    topup_times = [dataset.get_time(days_ago, dataset.random.uniform(9, 12)) for days_ago in TOPUP_DAYS_AGO]
    for start_at, end_at in pairwise([*topup_times, dataset.now]):
        spent_minor = sum(fill.amount_minor for fill in fills if start_at <= fill.at < end_at)
        # Rounding down leaves every earlier period with at least the closing funds, so no fill passes a limit.
        if topup_minor := spent_minor - spent_minor % TOPUP_MULTIPLE_MINOR:
            add_manual_entry(AccountEntryKind.TOPUP, topup_sign * topup_minor, "Bank transfer", start_at)

    opening_minor = PROFILES_BY_NAME[account.name].closing_balance_minor - sum(entry.amount_minor for entry in entries)
    add_manual_entry(AccountEntryKind.ADJUSTMENT, opening_minor, "Opening balance", get_opening_time(dataset))

    for entry in entries:
        account.balance_minor += entry.amount_minor
        dataset.add_row(entry)


async def update_running_balances(session: AsyncSession) -> None:
    """Set `balance_after_minor` of every entry and account fill, once all entries exist."""
    balance_minor = func.sum(AccountEntry.amount_minor).over(
        partition_by=col(AccountEntry.account_id), order_by=(col(AccountEntry.created_at), col(AccountEntry.id))
    )
    for entry, fill, balance_after_minor in await session.exec(
        select(AccountEntry, Fill, balance_minor).outerjoin(Fill)
    ):
        entry.balance_after_minor = int(balance_after_minor)
        if entry.kind is AccountEntryKind.FILL:
            fill.balance_after_minor = entry.balance_after_minor
