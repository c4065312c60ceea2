"""Paying by card: the page that chooses the amount and the tip, and the page that Stripe returns to."""

import re
from contextlib import suppress
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_precision
from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.card_payments.calls import lock_and_reload
from brushbook.card_payments.checkouts import CheckoutChoice, NothingToPayError, start_checkout
from brushbook.card_payments.gateway import GATEWAY_ERRORS
from brushbook.card_payments.models import UNSETTLED_STATUSES, Checkout
from brushbook.card_payments.payables import Payable, Portion, get_payable, list_card_amounts
from brushbook.card_payments.settlement import sync_checkout
from brushbook.database.session import db
from brushbook.documents.lifecycle import get_document_by_token_or_404
from brushbook.documents.models import Document
from brushbook.errors import InvalidFieldError, NotFoundError
from brushbook.forms.links import CLOSED_STATUSES, StepKind, find_current_step, list_steps
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.paperwork import get_link_or_404
from brushbook.payments.amounts import calculate_percentage
from brushbook.public.client_changes import find_booking_by_token
from brushbook.web.rate_limits import limit_by_address_and_account

TIP_PERCENTS = (15, 20, 25)
TIP_PATTERN = re.compile(r"([0-9]{1,9})(?:[.,]([0-9]+))?")
RETRY_MESSAGE = "We couldn’t reach the card service. Nothing was charged. Please try again in a moment."
TIP_MESSAGE = "Enter the tip as a number, like 20."

blueprint = PageBlueprint("checkout", __name__)
limit_by_address_and_path = limit_by_address_and_account("120/hour", "60/hour", lambda: request.path)


@dataclass(frozen=True)
class Origin:
    """What a token pays for, and the page that it opens."""

    source: Document | Booking
    path: str
    is_payable: bool = True


@blueprint.get("/pay/<token>/checkout", defaults={"section": "pay"})
@blueprint.get("/manage/<token>/checkout", defaults={"section": "manage"})
def show_form(section: str, token: str) -> ResponseReturnValue:
    return _render_form(_get_origin(section, token), RETRY_MESSAGE if "retry" in request.args else None, status=200)


@blueprint.post("/pay/<token>/checkout", defaults={"section": "pay"})
@blueprint.post("/manage/<token>/checkout", defaults={"section": "manage"})
@limit_by_address_and_path
def submit_form(section: str, token: str) -> ResponseReturnValue:
    origin = _get_origin(section, token)
    portion_name = request.form.get("portion")
    if not origin.is_payable or portion_name not in list(Portion):
        return _render_form(origin, "Choose what you’d like to pay.", status=422)
    lock_and_reload(origin.source.business)
    payable = get_payable(origin.source)
    try:
        tip_cents = _read_tip(payable)
        choice = CheckoutChoice(portion=Portion(portion_name), tip_cents=tip_cents, return_path=origin.path)
        return redirect(start_checkout(origin.source, payable, choice), 303)
    except InvalidFieldError:
        return _render_form(origin, tip_error=TIP_MESSAGE, status=422)
    except NothingToPayError:
        return _render_form(origin, "The amount has changed. Please check it and try again.", status=409)
    except GATEWAY_ERRORS:
        # Keeps a payment of an earlier session that was recorded before the failure.
        db.session.commit()
        return _render_form(origin, RETRY_MESSAGE, status=503)


@blueprint.get("/checkout/<token>")
@limit_by_address_and_path
def show_outcome(token: str) -> str:
    """Opening this page proves nothing: it asks Stripe what became of the session."""
    checkout = db.session.scalar(select(Checkout).where(Checkout.token == token))
    if checkout is None:
        raise NotFoundError("No checkout has this token")
    if checkout.status in UNSETTLED_STATUSES:
        with suppress(*GATEWAY_ERRORS):
            sync_checkout(checkout)
    return render_template("checkout/outcome.html", business=checkout.business, checkout=checkout)


def _get_origin(section: str, token: str) -> Origin:
    if section == "pay":
        return Origin(get_document_by_token_or_404(token), url_for("document_page.show_document", token=token))
    path = url_for("manage.show_page", token=token)
    if booking := find_booking_by_token(token):
        return Origin(booking, path)
    # The paperwork link puts the contract before the deposit.
    link = get_link_or_404(token)
    step = None if link.booking.status in CLOSED_STATUSES else find_current_step(list_steps(link))
    return Origin(link.booking, path, is_payable=step is not None and step.kind is StepKind.DEPOSIT)


def _list_tips(payable: Payable) -> dict[str, int]:
    return {str(percent): calculate_percentage(payable.tip_base_cents, percent) for percent in TIP_PERCENTS}


def _read_tip(payable: Payable) -> int:
    tip_name = request.form.get("tip", "")
    if tip_name != "other":
        return _list_tips(payable).get(tip_name, 0)
    exponent = get_currency_precision(payable.currency)
    match = TIP_PATTERN.fullmatch(request.form.get("tip_amount", "").strip() or "0")
    if match is None or len(match[2] or "") > exponent:
        raise InvalidFieldError("tip_amount", f"Must be a number with at most {exponent} decimals.")
    return int(Decimal(f"{match[1]}.{match[2] or 0}").scaleb(exponent))


def _render_form(
    origin: Origin, error: str | None = None, *, tip_error: str | None = None, status: int
) -> ResponseReturnValue:
    payable = get_payable(origin.source)
    amounts = list_card_amounts(payable) if origin.is_payable else {}
    if not amounts:
        return redirect(origin.path, 303)
    requested_portion = request.values.get("portion")
    page = render_template(
        "checkout/form.html",
        business=origin.source.business,
        origin=origin,
        booking=origin.source if isinstance(origin.source, Booking) else None,
        document=payable.target if isinstance(payable.target, Document) else None,
        currency=payable.currency,
        amounts=amounts,
        portion=requested_portion if requested_portion in amounts else next(iter(amounts)),
        tips=_list_tips(payable),
        form=request.form,
        error=error,
        tip_error=tip_error,
    )
    return page, status
