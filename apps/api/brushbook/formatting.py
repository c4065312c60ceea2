"""Text for pages, mail and PDFs, in the business's time zone and the English locale of its country."""

import re
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Literal

from babel import Locale, dates, localedata, numbers

from brushbook.businesses.models import Business

INTERNATIONAL_ENGLISH = "en_001"
LETTER_BEFORE_DIGIT = re.compile(r"(?<=[A-Za-z])(?=[0-9])")

DateStyle = Literal["short", "medium", "long", "weekday", "weekday_long", "full", "month_year"]

# The other styles are CLDR date formats of the same name.
SKELETON_BY_STYLE = {"short": "MMMd", "weekday": "MMMEd", "month_year": "yMMMM"}


@cache
def get_locale(country: str) -> Locale:
    identifier = f"en_{country}"
    return Locale.parse(identifier if localedata.exists(identifier) else INTERNATIONAL_ENGLISH)


def format_money(cents: int, business: Business, currency: str | None = None) -> str:
    """Return "$140.00". `currency` replaces the business's, for a record that stores its own."""
    currency = currency or business.currency
    amount = Decimal(cents).scaleb(-numbers.get_currency_precision(currency))
    return _separate_symbol(numbers.format_currency(amount, currency, locale=get_locale(business.country)))


def format_price(cents: int, business: Business) -> str:
    """Return "$140" for a whole amount and "$140.50" otherwise."""
    units, remainder = divmod(cents, 10**business.currency_exponent)
    if remainder:
        return format_money(cents, business)
    locale = get_locale(business.country)
    pattern = locale.currency_formats["standard"].pattern.replace(".00", "")
    return _separate_symbol(numbers.format_currency(units, business.currency, pattern, locale, currency_digits=False))


def format_date(value: date | datetime, business: Business, style: DateStyle = "long") -> str:
    day = value.astimezone(business.zone).date() if isinstance(value, datetime) else value
    locale = get_locale(business.country)
    return dates.format_date(day, _get_date_pattern(locale, style), locale)


def format_time(instant: datetime, business: Business) -> str:
    text = dates.format_time(instant.astimezone(business.zone).time(), "short", locale=get_locale(business.country))
    # The page fonts and some mail programs have no narrow no-break space.
    return text.replace("\N{NARROW NO-BREAK SPACE}", " ")


def format_time_range(start_at: datetime, end_at: datetime, business: Business) -> str:
    """Return "9:00 AM – 10:00 AM"; an end on another day carries its date."""
    is_same_day = start_at.astimezone(business.zone).date() == end_at.astimezone(business.zone).date()
    end_text = format_time(end_at, business) if is_same_day else format_datetime(end_at, business, "weekday")
    return f"{format_time(start_at, business)} – {end_text}"


def format_datetime(instant: datetime, business: Business, style: DateStyle = "long") -> str:
    return f"{format_date(instant, business, style)} at {format_time(instant, business)}"


def format_duration(duration_min: int) -> str:
    """Return minutes up to "90 min", then "2 h" or "2 h 15 min"."""
    if duration_min <= 90:
        return f"{duration_min} min"
    hours, minutes = divmod(duration_min, 60)
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_zone_name(business: Business) -> str:
    """Return "Eastern Time"."""
    return dates.get_timezone_name(business.zone, locale=get_locale(business.country))


def _separate_symbol(amount_text: str) -> str:
    """Turn "CHF140" into "CHF 140". Babel omits CLDR's space after a symbol that ends in a letter."""
    return LETTER_BEFORE_DIGIT.sub("\N{NO-BREAK SPACE}", amount_text)


def _get_date_pattern(locale: Locale, style: DateStyle) -> str:
    if style in SKELETON_BY_STYLE:
        return str(locale.datetime_skeletons[SKELETON_BY_STYLE[style]].pattern)
    if style == "weekday_long":
        return f"EEEE, {locale.datetime_skeletons['MMMMd'].pattern}"
    return style


JINJA_FILTERS = {
    "money": format_money,
    "price": format_price,
    "date": format_date,
    "time": format_time,
    "time_range": format_time_range,
    "datetime": format_datetime,
    "duration": format_duration,
    "zone_name": format_zone_name,
}
