"""Countries, currencies and time zones. The phone's JavaScript engine cannot list them."""

from dataclasses import dataclass
from functools import cache
from zoneinfo import available_timezones

import phonenumbers
from babel import Locale
from babel.numbers import get_currency_name, get_currency_precision, get_territory_currencies

ENGLISH = Locale("en")
COUNTRY_CODES = frozenset(phonenumbers.SUPPORTED_REGIONS)
TIMEZONE_NAMES = frozenset(available_timezones() - {"localtime", "Factory"})


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    currency: str


@dataclass(frozen=True)
class Currency:
    code: str
    name: str
    exponent: int


@dataclass(frozen=True)
class Regions:
    countries: list[Country]
    currencies: list[Currency]
    timezones: list[str]


@cache
def list_regions() -> Regions:
    currencies_by_country = {code: get_territory_currencies(code) for code in COUNTRY_CODES}
    countries = [Country(code, ENGLISH.territories[code], codes[0]) for code, codes in currencies_by_country.items()]
    currencies = [
        Currency(code, get_currency_name(code, locale=ENGLISH), get_currency_precision(code))
        for code in {code for codes in currencies_by_country.values() for code in codes}
    ]
    return Regions(
        countries=sorted(countries, key=lambda country: country.name),
        currencies=sorted(currencies, key=lambda currency: (currency.name, currency.code)),
        timezones=sorted(name for name in TIMEZONE_NAMES if name == "UTC" or "/" in name),
    )
