"""Checks each field that goes over the wire against the `stripe` library's parameter types."""

import re
from collections.abc import Mapping
from types import UnionType
from typing import Literal, Union, get_args, get_origin, get_type_hints

import pytest
from stripe import StripeContext, params
from typing_extensions import is_typeddict

from brushbook.card_payments.currencies import convert_from_stripe_amount, convert_to_stripe_amount
from tests.support.stripe import list_payments, open_session

# The parameter types extend RequestOptions, whose forward references are resolved in the subclass's module.
REQUEST_OPTION_NAMES = {"Mapping": Mapping, "StripeContext": StripeContext}
PARAMETER_TYPES = {
    "POST /v1/accounts": params.AccountCreateParams,
    "GET /v1/accounts/<id>": params.AccountRetrieveParams,
    "POST /v1/account_links": params.AccountLinkCreateParams,
    "POST /v1/checkout/sessions": params.checkout.SessionCreateParams,
    "GET /v1/checkout/sessions/<id>": params.checkout.SessionRetrieveParams,
    "POST /v1/checkout/sessions/<id>/expire": params.checkout.SessionExpireParams,
    "POST /v1/refunds": params.RefundCreateParams,
    "GET /v1/disputes": params.DisputeListParams,
}


def matches_type(hint, path, value):
    """`path` is a form key split at its brackets. An enum that also allows any string must match the enum."""
    origin, arguments = get_origin(hint), get_args(hint)
    if origin in (Union, UnionType):
        has_enum = any(get_origin(option) is Literal and get_args(option) != ("",) for option in arguments)
        return any(matches_type(option, path, value) for option in arguments if not (has_enum and option is str))
    if is_typeddict(hint):
        hints = get_type_hints(hint, localns=REQUEST_OPTION_NAMES)
        return bool(path) and path[0] in hints and matches_type(hints[path[0]], path[1:], value)
    if origin in (list, dict):
        return bool(path) and (origin is dict or path[0].isdigit()) and matches_type(arguments[-1], path[1:], value)
    if origin is Literal:
        return not path and value in arguments
    return not path and {str: True, int: value.isdigit(), bool: value in ("true", "false")}.get(hint, False)


def matches_parameter(route, key, value):
    return matches_type(PARAMETER_TYPES[route], re.findall(r"[^\[\]]+", key), value)


def get_route(request):
    return f"{request.method} {re.sub(r'(acct|cs)_[0-9a-f]+', '<id>', request.path)}"


@pytest.fixture
def requests(stripe, page):
    """At least one request of each kind."""
    session_id = open_session(page.visitor, page.create_booking()["manage_path"], tip="20")
    stripe.pay_session(session_id)
    page.artist.post(f"/payments/{list_payments(page.artist)[0]['id']}/refund", {"amount_cents": 100})
    stripe.set_dispute_status(session_id, "needs_response")
    stripe.deliver_events()
    assert {get_route(request) for request in stripe.requests} == set(PARAMETER_TYPES)
    return stripe.requests


def test_every_field_matches_the_library_types(requests):
    fields = [(get_route(request), key, value) for request in requests for key, value in request.values.items()]

    assert [field for field in fields if not matches_parameter(*field)] == []


@pytest.mark.parametrize(
    ("key", "value"), [("payment_method_types[0]", "card"), ("mode", "once"), ("expires_at", "tomorrow")]
)
def test_type_check_rejects_a_wrong_field(key, value):
    assert not matches_parameter("POST /v1/checkout/sessions", key, value)


def test_money_requests_are_made_on_the_artists_account(requests, account_id):
    money_requests = [request for request in requests if not request.path.startswith("/v1/account")]

    assert {request.headers.get("Stripe-Account") for request in money_requests} == {account_id}


def test_session_turns_adaptive_pricing_off(stripe, page):
    page.book()

    assert stripe.list_posts("/v1/checkout/sessions")[0].values["adaptive_pricing[enabled]"] == "false"


@pytest.mark.parametrize(
    ("currency", "cents", "stripe_amount"), [("USD", 4500, 4500), ("JPY", 4500, 4500), ("ISK", 45, 4500)]
)
def test_amounts_convert_between_display_and_stripe_exponents(currency, cents, stripe_amount):
    assert convert_to_stripe_amount(cents, currency) == stripe_amount
    assert convert_from_stripe_amount(stripe_amount, currency) == cents
