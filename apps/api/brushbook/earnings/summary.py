"""Earnings by the month of payment, in the business's time zone. A refund reduces the month of its payment."""

from dataclasses import dataclass
from datetime import date, datetime, time

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.payments.models import IS_RECEIVED, Payment

MONTH_COUNT = 6
# Only columns of the index `ix_payments_received`, so that no table row is read.
GROSS_CENTS = Payment.amount_cents + Payment.tip_cents
RETURNED_CENTS = Payment.refunded_cents + Payment.chargeback_cents
NET_CENTS = GROSS_CENTS - RETURNED_CENTS - func.coalesce(Payment.fee_cents, 0)


@dataclass(frozen=True)
class MonthEarnings:
    start_date: date
    gross_cents: int = 0
    fee_cents: int = 0
    # Refunds and lost disputes.
    returned_cents: int = 0
    pending_fee_count: int = 0

    @property
    def net_cents(self) -> int:
        return self.gross_cents - self.fee_cents - self.returned_cents


@dataclass(frozen=True)
class Earnings:
    all_time_net_cents: int
    # Oldest first; the last is this month.
    months: list[MonthEarnings]


def summarize_earnings(business: Business) -> Earnings:
    statement = select(func.coalesce(func.sum(NET_CENTS), 0)).where(Payment.business_id == business.id, IS_RECEIVED)
    return Earnings(int(db.session.scalars(statement).one()), _list_months(business))


def _list_months(business: Business) -> list[MonthEarnings]:
    # The last boundary is the start of next month.
    dates = [_add_months(business.today, offset) for offset in range(1 - MONTH_COUNT, 2)]
    boundaries = [datetime.combine(start_date, time.min, business.zone) for start_date in dates]
    month_number = func.width_bucket(Payment.paid_at, array(boundaries)).label("month_number")
    rows = db.session.execute(
        select(
            month_number,
            func.sum(GROSS_CENTS),
            func.coalesce(func.sum(Payment.fee_cents), 0),
            func.sum(RETURNED_CENTS),
            func.count().filter(Payment.fee_cents.is_(None)),
        )
        .where(Payment.business_id == business.id, IS_RECEIVED)
        .where(Payment.paid_at >= boundaries[0], Payment.paid_at < boundaries[-1])
        .group_by("month_number")
    )
    totals = {row[0]: [int(value) for value in row[1:]] for row in rows}
    return [MonthEarnings(start_date, *totals.get(number, [])) for number, start_date in enumerate(dates[:-1], start=1)]


def _add_months(day: date, month_count: int) -> date:
    """Return the first day of that month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)
