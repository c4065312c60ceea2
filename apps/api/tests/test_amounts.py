from decimal import Decimal

import pytest

from brushbook.payments.amounts import calculate_deposit, round_cents
from brushbook.services.models import DepositType, PriceType, Service

TAX_RATE_BP = 1000


def make_service(deposit_type, deposit_value=0, price_cents=10000, **values):
    return Service(deposit_type=deposit_type, deposit_value=deposit_value, price_cents=price_cents, **values)


@pytest.mark.parametrize(("amount", "expected"), [("0.5", 1), ("2.5", 3), ("2.499", 2), ("-2.5", -3)])
def test_half_rounds_away_from_zero(amount, expected):
    assert round_cents(Decimal(amount)) == expected


def test_percent_deposit_is_of_the_price_before_tax():
    assert calculate_deposit([make_service(DepositType.PERCENT, 30)], TAX_RATE_BP) == 3000


def test_full_deposit_includes_tax():
    assert calculate_deposit([make_service(DepositType.FULL)], TAX_RATE_BP) == 11000


def test_fixed_deposit_is_capped_at_the_total():
    assert calculate_deposit([make_service(DepositType.FIXED, 50000)], TAX_RATE_BP) == 11000


def test_services_add_their_deposits():
    services = [make_service(DepositType.PERCENT, 30), make_service(DepositType.FIXED, 2500)]

    assert calculate_deposit(services, TAX_RATE_BP) == 5500


def test_quote_only_service_has_no_deposit():
    assert calculate_deposit([make_service(DepositType.FIXED, 2500, price_type=PriceType.QUOTE)], TAX_RATE_BP) == 0
