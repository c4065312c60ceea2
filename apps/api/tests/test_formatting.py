from datetime import UTC, datetime

import pytest

from brushbook import formatting
from brushbook.businesses.models import Business
from brushbook.businesses.regions import COUNTRY_CODES

INSTANT = datetime(2027, 6, 13, 1, 30, tzinfo=UTC)


def make_business(country="US", currency="USD", timezone="America/New_York"):
    return Business(country=country, currency=currency, timezone=timezone)


@pytest.mark.parametrize(("currency", "expected"), [("USD", "$150.00"), ("JPY", "¥15,000"), ("KWD", "KWD\xa015.000")])
def test_money_has_the_decimals_of_its_currency(currency, expected):
    assert formatting.format_money(15000, make_business(currency=currency)) == expected


@pytest.mark.parametrize(("cents", "expected"), [(14000, "$140"), (14050, "$140.50")])
def test_price_omits_zero_decimals(cents, expected):
    assert formatting.format_price(cents, make_business()) == expected


def test_instant_is_shown_in_the_business_zone():
    assert formatting.format_datetime(INSTANT, make_business(), "full") == "Saturday, June 12, 2027 at 9:30 PM"


def test_country_sets_the_date_order_and_clock():
    business = make_business("GB", "GBP", "Europe/London")

    assert formatting.format_datetime(INSTANT, business) == "13 June 2027 at 02:30"


def test_zone_name_is_the_same_all_year():
    assert formatting.format_zone_name(make_business()) == "Eastern Time"


@pytest.mark.parametrize("style", ["short", "medium", "long", "weekday", "weekday_long", "full", "month_year"])
def test_every_country_has_every_date_style(style):
    assert all(formatting.format_date(INSTANT, make_business(country), style) for country in COUNTRY_CODES)


@pytest.mark.parametrize(("duration_min", "expected"), [(90, "90 min"), (120, "2 h"), (135, "2 h 15 min")])
def test_long_duration_is_shown_in_hours(duration_min, expected):
    assert formatting.format_duration(duration_min) == expected
