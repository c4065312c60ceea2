"""The currencies that can be charged, from docs.stripe.com/currencies."""

from fractions import Fraction

from babel.numbers import get_currency_precision

from brushbook.payments.amounts import round_cents

# In Stripe's units, by settlement currency.
MINIMUM_AMOUNTS = {
    **dict.fromkeys(("AUD", "BRL", "CAD", "CHF", "EUR", "INR", "JPY", "NZD", "SGD", "USD"), 50),
    **dict.fromkeys(("AED", "MYR", "PLN", "RON"), 200),
    **dict.fromkeys(("NOK", "SEK"), 300),
    **dict.fromkeys(("MXN", "THB"), 1000),
    "CZK": 1500,
    "DKK": 250,
    "GBP": 30,
    "HKD": 400,
    "HUF": 17_500,
}
MAXIMUM_AMOUNT = 99_999_999
# Stripe charges the others with two decimals, including those that are displayed with none.
ZERO_DECIMAL_CURRENCIES = ("JPY",)


def is_currency_supported(currency: str) -> bool:
    return currency in MINIMUM_AMOUNTS


def is_amount_chargeable(cents: int, currency: str) -> bool:
    if not is_currency_supported(currency):
        return False
    return MINIMUM_AMOUNTS[currency] <= convert_to_stripe_amount(cents, currency) <= MAXIMUM_AMOUNT


def convert_to_stripe_amount(cents: int, currency: str) -> int:
    return round_cents(cents * _get_scale(currency))


def convert_from_stripe_amount(amount: Fraction | int, currency: str) -> int:
    return round_cents(amount / _get_scale(currency))


def _get_scale(currency: str) -> Fraction:
    stripe_exponent = 0 if currency in ZERO_DECIMAL_CURRENCIES else 2
    return Fraction(10**stripe_exponent, 10 ** get_currency_precision(currency))
