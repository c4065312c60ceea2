"""What the server needs from the card processor. Amounts are in our minor units, not the processor's."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, StrEnum, auto
from typing import Protocol

from brushbook.errors import ConflictError, ServiceUnavailableError


class AccountStatus(StrEnum):
    # The server has no Stripe keys.
    UNAVAILABLE = "unavailable"
    UNSUPPORTED_COUNTRY = "unsupported_country"
    UNSUPPORTED_CURRENCY = "unsupported_currency"
    NOT_CONNECTED = "not_connected"
    PENDING = "pending"
    ACTIVE = "active"
    RESTRICTED = "restricted"
    DISCONNECTED = "disconnected"


class CheckoutStatus(StrEnum):
    OPEN = "open"
    # The client finished the checkout, and the bank has not answered yet.
    PROCESSING = "processing"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"


class DisputeStatus(StrEnum):
    OPEN = "open"
    WON = "won"
    LOST = "lost"


class EventKind(Enum):
    ACCOUNT_UPDATED = auto()
    ACCOUNT_DISCONNECTED = auto()
    SESSION_CHANGED = auto()
    CHARGE_CHANGED = auto()


class GatewayUnavailableError(ServiceUnavailableError):
    """The outcome of the call is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__("payment_provider_unavailable", message)


class GatewayRefusedError(ConflictError):
    def __init__(self, message: str) -> None:
        super().__init__("payment_provider_refused", message)


class CountryRefusedError(GatewayRefusedError):
    pass


class InvalidSignatureError(Exception):
    pass


GATEWAY_ERRORS = (GatewayUnavailableError, GatewayRefusedError)


@dataclass(frozen=True, kw_only=True)
class AccountState:
    status: AccountStatus
    details_submitted: bool


@dataclass(frozen=True, kw_only=True)
class SessionRequest:
    # Also the idempotency key.
    checkout_id: str
    description: str
    currency: str
    amount_cents: int
    tip_cents: int
    customer_email: str | None
    success_url: str
    cancel_url: str
    expires_at: datetime


@dataclass(frozen=True, kw_only=True)
class SessionState:
    session_id: str
    status: CheckoutStatus
    url: str | None
    currency: str
    gross_cents: int
    payment_ref: str | None = None
    paid_at: datetime | None = None
    fee_cents: int | None = None
    refunded_cents: int = 0
    dispute_status: DisputeStatus | None = None
    disputed_cents: int = 0


@dataclass(frozen=True, kw_only=True)
class GatewayEvent:
    """Says which object changed. Events repeat and arrive in any order, so its state is read again."""

    kind: EventKind
    account_ref: str
    session_id: str | None = None
    payment_ref: str | None = None
    checkout_id: str | None = None
    # Null for a refund or a dispute, whose amount is not the payment's.
    gross_cents: int | None = None
    currency: str | None = None


class PaymentGateway(Protocol):
    """Every method but `parse_event` makes a network call, and raises one of `GATEWAY_ERRORS` when that fails."""

    def create_account(self, *, country: str, email: str, name: str) -> str: ...

    def create_onboarding_url(self, account_ref: str, *, return_url: str, refresh_url: str) -> str: ...

    def fetch_account(self, account_ref: str) -> AccountState: ...

    def create_session(self, account_ref: str, request: SessionRequest) -> SessionState: ...

    def fetch_session(self, account_ref: str, session_id: str) -> SessionState: ...

    def expire_session(self, account_ref: str, session_id: str) -> None:
        """Refused unless the session is open."""

    def create_refund(
        self, account_ref: str, payment_ref: str, *, amount_cents: int, currency: str, idempotency_key: str
    ) -> None: ...

    def parse_event(self, payload: bytes, signature: str) -> GatewayEvent | None:
        """Raise `InvalidSignatureError`, or return None for an event of another mode, type or currency."""
