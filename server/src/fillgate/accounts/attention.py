"""The condition under which an account needs an Admin's attention."""

from sqlalchemy import ColumnElement
from sqlmodel import case, col, func, select

from fillgate.accounts.models import AccountEntry, AccountKind, CustomerAccount

LOW_FUNDS_PERCENT = 20


def build_low_funds_filter() -> ColumnElement[bool]:
    """Match a `CustomerAccount` whose available funds are at most `LOW_FUNDS_PERCENT` of its reference amount.

    The reference amount of a credit account is its limit. That of an advance account is its balance after
    the latest top-up or positive manual adjustment. An account with no available funds always matches.
    """
    balance_minor = col(CustomerAccount.balance_minor)
    limit_minor = col(CustomerAccount.credit_limit_minor)
    funded_balance_minor = (
        select(AccountEntry.balance_after_minor)
        .where(AccountEntry.account_id == CustomerAccount.id)
        .where(col(AccountEntry.fill_id).is_(None), AccountEntry.amount_minor > 0)
        .order_by(col(AccountEntry.created_at).desc(), col(AccountEntry.id).desc())
        .limit(1)
        .correlate(CustomerAccount)
        .scalar_subquery()
    )
    is_near_limit = (limit_minor - balance_minor) * 100 <= limit_minor * LOW_FUNDS_PERCENT
    # GREATEST ignores the NULL of an account that was never funded.
    is_balance_low = balance_minor * 100 <= func.greatest(funded_balance_minor, 0) * LOW_FUNDS_PERCENT
    return case((col(CustomerAccount.kind) == AccountKind.CREDIT, is_near_limit), else_=is_balance_low)
