"""SQL expressions for the state of a `CashHandover` after later voids and replacements."""

from sqlalchemy import BigInteger, ColumnElement
from sqlmodel import case, cast, col, exists, func, select

from fillgate.fills.models import Fill, PaymentType
from fillgate.handovers.models import CashHandover


def build_sales_sum(payment_type: PaymentType) -> ColumnElement[int]:
    """Return the aggregate of `amount_minor` over the non-void fills of `payment_type`."""
    total = func.sum(Fill.amount_minor).filter(col(Fill.voided_at).is_(None), col(Fill.payment_type) == payment_type)
    return cast(func.coalesce(total, 0), BigInteger)


def build_corrected_expected_amount() -> ColumnElement[int]:
    """Return the current sum of the handover's cash fills. Only a handover that covers a void fill is summed again."""
    is_covered = col(Fill.handover_id) == CashHandover.id
    has_void_fill = exists().where(is_covered, col(Fill.voided_at).is_not(None)).correlate(CashHandover)
    cash_sum = select(build_sales_sum(PaymentType.CASH)).where(is_covered).correlate(CashHandover).scalar_subquery()
    return case((has_void_fill, cash_sum), else_=col(CashHandover.expected_minor))


def build_short_filter() -> ColumnElement[bool]:
    """Match a handover whose cash and slips are less than its corrected expected amount."""
    return col(CashHandover.cash_counted_minor) + col(CashHandover.slips_minor) < build_corrected_expected_amount()
