"""`PaymentGateway` on Stripe Connect, with direct charges on the artist's account."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

import stripe
from stripe.params.checkout import SessionCreateParamsLineItem

from brushbook.card_payments import stripe_objects
from brushbook.card_payments.currencies import convert_from_stripe_amount, convert_to_stripe_amount
from brushbook.card_payments.gateway import (
    AccountState,
    AccountStatus,
    CountryRefusedError,
    GatewayEvent,
    GatewayRefusedError,
    GatewayUnavailableError,
    InvalidSignatureError,
    SessionRequest,
    SessionState,
)
from brushbook.config import StripeConfig

# Two attempts and the delay between them end well inside the app's 15 seconds.
TIMEOUT_S = 4
RETRY_COUNT = 1
BEAUTY_SHOP_CATEGORY_CODE = "7230"

logger = logging.getLogger(__name__)


class StripeGateway:
    def __init__(self, config: StripeConfig) -> None:
        url = config.api_url
        stripe.enable_telemetry = False
        self._config = config
        self._client = stripe.StripeClient(
            config.secret_key,
            base_addresses={"api": url, "connect": url, "files": url, "meter_events": url} if url else None,
            max_network_retries=RETRY_COUNT,
            http_client=stripe.RequestsClient(timeout=TIMEOUT_S),
        )

    def create_account(self, *, country: str, email: str, name: str) -> str:
        with _translate_errors():
            account = self._client.v1.accounts.create(
                {
                    "country": country,
                    "email": email,
                    "business_profile": {"name": name, "mcc": BEAUTY_SHOP_CATEGORY_CODE},
                    "capabilities": {"card_payments": {"requested": True}, "transfers": {"requested": True}},
                    "controller": {
                        "fees": {"payer": "account"},
                        "losses": {"payments": "stripe"},
                        "requirement_collection": "stripe",
                        "stripe_dashboard": {"type": "full"},
                    },
                }
            )
        return account.id

    def create_onboarding_url(self, account_ref: str, *, return_url: str, refresh_url: str) -> str:
        with _translate_errors():
            link = self._client.v1.account_links.create(
                {
                    "account": account_ref,
                    "type": "account_onboarding",
                    "return_url": return_url,
                    "refresh_url": refresh_url,
                }
            )
        return link.url

    def fetch_account(self, account_ref: str) -> AccountState:
        with _translate_errors():
            try:
                return stripe_objects.read_account(self._client.v1.accounts.retrieve(account_ref))
            except stripe.PermissionError as error:
                if error.error is None or error.error.code != "account_invalid":
                    raise
                return AccountState(status=AccountStatus.DISCONNECTED, details_submitted=False)

    def create_session(self, account_ref: str, request: SessionRequest) -> SessionState:
        line_items = [_build_line_item(request.description, request.amount_cents, request.currency)]
        if request.tip_cents:
            line_items.append(_build_line_item("Tip", request.tip_cents, request.currency))
        metadata = {stripe_objects.CHECKOUT_ID_KEY: request.checkout_id}
        parameters: stripe.params.checkout.SessionCreateParams = {
            "mode": "payment",
            "line_items": line_items,
            "allowed_payment_method_types": ["card"],
            "adaptive_pricing": {"enabled": False},
            "expires_at": int(request.expires_at.timestamp()),
            "success_url": request.success_url,
            "cancel_url": request.cancel_url,
            "metadata": metadata,
            "payment_intent_data": {"description": request.description, "metadata": metadata},
        }
        if request.customer_email:
            parameters["customer_email"] = request.customer_email
        with _translate_errors():
            session = self._client.v1.checkout.sessions.create(
                parameters, {"stripe_account": account_ref, "idempotency_key": request.checkout_id}
            )
        return stripe_objects.read_session(session)

    def fetch_session(self, account_ref: str, session_id: str) -> SessionState:
        options: stripe.RequestOptions = {"stripe_account": account_ref}
        with _translate_errors():
            session = self._client.v1.checkout.sessions.retrieve(
                session_id, {"expand": ["payment_intent.latest_charge.balance_transaction"]}, options
            )
            state = stripe_objects.read_session(session)
            charge = stripe_objects.find_charge(session)
            if charge is None or not charge.disputed:
                return state
            disputes = self._client.v1.disputes.list({"charge": charge.id, "limit": 1}, options).data
        if not disputes:
            return state
        return replace(
            state,
            dispute_status=stripe_objects.read_dispute_status(disputes[0]),
            disputed_cents=convert_from_stripe_amount(disputes[0].amount, state.currency),
        )

    def expire_session(self, account_ref: str, session_id: str) -> None:
        # No retry: the caller may hold the business lock, and the reconciliation job tries again.
        with _translate_errors():
            self._client.v1.checkout.sessions.expire(
                session_id, options={"stripe_account": account_ref, "max_network_retries": 0}
            )

    def create_refund(
        self, account_ref: str, payment_ref: str, *, amount_cents: int, currency: str, idempotency_key: str
    ) -> None:
        with _translate_errors():
            refund = self._client.v1.refunds.create(
                {"payment_intent": payment_ref, "amount": convert_to_stripe_amount(amount_cents, currency)},
                {"stripe_account": account_ref, "idempotency_key": idempotency_key},
            )
        if refund.status in ("failed", "canceled"):
            raise GatewayRefusedError(f"Refund id={refund.id} has status={refund.status}")

    def parse_event(self, payload: bytes, signature: str) -> GatewayEvent | None:
        try:
            event = self._client.construct_event(payload, signature, self._config.webhook_secret)
        # Comparing a signature that is not ASCII raises TypeError.
        except (stripe.SignatureVerificationError, ValueError, TypeError) as error:
            raise InvalidSignatureError from error
        return stripe_objects.read_event(event) if event.livemode == self._config.is_live else None


def _build_line_item(name: str, cents: int, currency: str) -> SessionCreateParamsLineItem:
    return {
        "quantity": 1,
        "price_data": {
            "currency": currency.lower(),
            "unit_amount": convert_to_stripe_amount(cents, currency),
            "product_data": {"name": name},
        },
    }


@contextmanager
def _translate_errors() -> Iterator[None]:
    """Stripe's message can quote a client's address, so only its class, code and request id are passed on."""
    try:
        yield
    except stripe.StripeError as error:
        message = f"Stripe call failed: {type(error).__name__} code={error.code} request_id={error.request_id}"
        logger.warning(message)
        is_invalid_request = isinstance(error, stripe.InvalidRequestError)
        if error.code == "country_unsupported" or (is_invalid_request and getattr(error, "param", None) == "country"):
            raise CountryRefusedError(message) from None
        if is_invalid_request or isinstance(error, stripe.CardError | stripe.PermissionError):
            raise GatewayRefusedError(message) from None
        raise GatewayUnavailableError(message) from None
