"""Starts or resumes the checkout of a booking or a document. Each has at most one payable session."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import exists, select

from brushbook.bookings.descriptions import describe_services
from brushbook.bookings.models import Booking
from brushbook.card_payments.accounts import find_active_account_ref
from brushbook.card_payments.calls import get_gateway, release_lock
from brushbook.card_payments.currencies import is_amount_chargeable
from brushbook.card_payments.gateway import CheckoutStatus, GatewayUnavailableError, SessionRequest
from brushbook.card_payments.models import UNSETTLED_STATUSES, Checkout
from brushbook.card_payments.payables import Payable, Portion, get_payable, list_card_amounts
from brushbook.card_payments.settlement import sync_checkout
from brushbook.card_payments.withdrawal import mark_withdrawn
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.errors import ConflictError, InvalidFieldError

# Stripe requires at least 30 minutes from the moment of the call, which a retry can delay by `RETRY_WINDOW`.
SESSION_LIFETIME = timedelta(minutes=32)
RETRY_WINDOW = timedelta(minutes=1)
MAX_DESCRIPTION_LENGTH = 250


class NothingToPayError(ConflictError):
    def __init__(self) -> None:
        super().__init__("nothing_to_pay", "No amount can be paid by card")


@dataclass(frozen=True, kw_only=True)
class CheckoutChoice:
    portion: Portion
    return_path: str
    tip_cents: int = 0
    customer_email: str | None = None


def start_checkout(source: Document | Booking, payable: Payable, choice: CheckoutChoice) -> str:
    """Return the URL to send the client to. Commits, and calls Stripe without the business lock.

    The caller holds the lock, and has read `payable` from `source` under it.
    """
    checkouts = _list_unsettled_checkouts(source, payable)
    # An earlier session may have been paid without its event having arrived.
    for earlier in checkouts:
        if not _is_resumable(earlier, payable, choice):
            mark_withdrawn(earlier)
        sync_checkout(earlier)
        if earlier.status in (CheckoutStatus.PAID, CheckoutStatus.PROCESSING):
            return build_success_url(earlier)
        payable = get_payable(source)

    if checkouts:
        checkouts = [each for each in _list_unsettled_checkouts(source, payable) if not each.is_withdrawn]
    if any(not _is_resumable(each, payable, choice) for each in checkouts):
        raise GatewayUnavailableError("A concurrent request opened a session for another amount")
    checkout = checkouts[0] if checkouts else _add_checkout(source, payable, choice)
    return checkout.url or _create_session(checkout)


def build_success_url(checkout: Checkout) -> str:
    return f"{get_config().public_url}/checkout/{checkout.token}"


def has_unsettled_checkout(client: Client) -> bool:
    """Money that may still arrive needs its client."""
    booking_ids = select(Booking.id).where(Booking.client_id == client.id)
    document_ids = select(Document.id).where(Document.client_id == client.id)
    has_checkout = exists().where(
        Checkout.business_id == client.business_id,
        Checkout.status.in_(UNSETTLED_STATUSES),
        Checkout.booking_id.in_(booking_ids) | Checkout.document_id.in_(document_ids),
    )
    return db.session.scalars(select(has_checkout)).one()


def _list_unsettled_checkouts(source: Document | Booking, payable: Payable) -> list[Checkout]:
    """A booking's earlier session may be for the booking itself, from before it had an invoice."""
    target_ids = (source.id, payable.target.id)
    statement = select(Checkout).where(
        Checkout.booking_id.in_(target_ids) | Checkout.document_id.in_(target_ids),
        Checkout.status.in_(UNSETTLED_STATUSES),
    )
    return list(db.session.scalars(statement))


def _is_resumable(checkout: Checkout, payable: Payable, choice: CheckoutChoice) -> bool:
    stored_values = (checkout.amount_cents, checkout.tip_cents, checkout.return_path)
    chosen_values = (list_card_amounts(payable).get(choice.portion), choice.tip_cents, choice.return_path)
    can_be_created = checkout.session_id is not None or get_now() - checkout.created_at < RETRY_WINDOW
    return stored_values == chosen_values and can_be_created and not checkout.is_withdrawn


def _add_checkout(source: Document | Booking, payable: Payable, choice: CheckoutChoice) -> Checkout:
    amount_cents = list_card_amounts(payable).get(choice.portion)
    if amount_cents is None:
        raise NothingToPayError
    if not is_amount_chargeable(amount_cents + choice.tip_cents, payable.currency):
        raise InvalidFieldError("tip", "The amount with the tip exceeds Stripe's maximum.")
    target = payable.target
    subject = target.title if isinstance(target, Document) else describe_services(target)
    description = f"Deposit: {subject}" if choice.portion is Portion.DEPOSIT else subject
    expires_at = get_now().replace(microsecond=0) + SESSION_LIFETIME
    checkout = Checkout(
        business_id=target.business_id,
        booking_id=target.id if isinstance(target, Booking) else None,
        document_id=target.id if isinstance(target, Document) else None,
        account_ref=find_active_account_ref(target.business),
        description=description[:MAX_DESCRIPTION_LENGTH],
        currency=payable.currency,
        amount_cents=amount_cents,
        tip_cents=choice.tip_cents,
        customer_email=choice.customer_email,
        return_path=choice.return_path,
        expires_at=expires_at,
        sync_due_at=expires_at,
    )
    if isinstance(source, Booking) and source.is_awaiting_checkout:
        source.checkout_expires_at = expires_at
    db.session.add(checkout)
    db.session.flush()
    return checkout


def _create_session(checkout: Checkout) -> str:
    account_ref = checkout.account_ref
    request = SessionRequest(
        checkout_id=str(checkout.id),
        description=checkout.description,
        currency=checkout.currency,
        amount_cents=checkout.amount_cents,
        tip_cents=checkout.tip_cents,
        customer_email=checkout.customer_email,
        success_url=build_success_url(checkout),
        cancel_url=get_config().public_url + checkout.return_path,
        expires_at=checkout.expires_at,
    )
    with release_lock(checkout.business):
        state = get_gateway().create_session(account_ref, request)
    # A session that was withdrawn during the call cannot be paid: nobody is given its URL.
    if checkout.is_withdrawn or state.url is None:
        raise NothingToPayError
    checkout.session_id, checkout.url = state.session_id, state.url
    return state.url
