from calendar import monthrange
from collections.abc import Sequence
from datetime import date, timedelta
from enum import StrEnum

from brushbook.patch_tests.models import PatchTest, PatchTestResult


class PatchTestStatus(StrEnum):
    """From the most to the least serious."""

    FAILED = "failed"
    MISSING = "missing"
    EXPIRED = "expired"
    TOO_RECENT = "too_recent"
    PENDING = "pending"
    PASSED = "passed"


def calculate_last_valid_date(test: PatchTest) -> date:
    year, month_index = divmod(test.tested_on.year * 12 + test.tested_on.month - 1 + test.validity_months, 12)
    return date(year, month_index + 1, min(test.tested_on.day, monthrange(year, month_index + 1)[1]))


def evaluate_tests(tests: Sequence[PatchTest], visit_date: date, lead_h: int) -> PatchTestStatus:
    """Return one person's best status. A failed test voids every test up to its date."""
    failure_dates = [test.tested_on for test in tests if test.result is PatchTestResult.FAILED]
    later_tests = [test for test in tests if test.tested_on > max(failure_dates, default=date.min)]
    statuses = [_evaluate_test(test, visit_date, lead_h) for test in later_tests]
    default_status = PatchTestStatus.FAILED if failure_dates else PatchTestStatus.MISSING
    return max(statuses, key=list(PatchTestStatus).index, default=default_status)


def find_most_serious(statuses: Sequence[PatchTestStatus]) -> PatchTestStatus:
    return min(statuses, key=list(PatchTestStatus).index)


def _evaluate_test(test: PatchTest, visit_date: date, lead_h: int) -> PatchTestStatus:
    if visit_date > calculate_last_valid_date(test):
        return PatchTestStatus.EXPIRED
    if visit_date - test.tested_on < timedelta(hours=lead_h):
        return PatchTestStatus.TOO_RECENT
    return PatchTestStatus.PASSED if test.result is PatchTestResult.PASSED else PatchTestStatus.PENDING
