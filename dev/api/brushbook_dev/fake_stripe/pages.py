"""The fake's onboarding and checkout pages, and the bank's later actions on a payment.

A POST without fields completes either page.
"""

from babel.numbers import format_currency
from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from brushbook.card_payments.currencies import ZERO_DECIMAL_CURRENCIES
from brushbook_dev.fake_stripe.model import ACCOUNT_STAGES, FakeStripe, FakeStripeError


def create_pages_blueprint(fake: FakeStripe) -> Blueprint:
    blueprint = Blueprint("pages", __name__)

    @blueprint.get("/onboarding/<account_id>")
    def show_onboarding(account_id: str) -> str:
        return render_template("onboarding.html", account=fake.get_account(account_id))

    @blueprint.post("/onboarding/<account_id>")
    def submit_onboarding(account_id: str) -> ResponseReturnValue:
        stage = request.form.get("stage", "active")
        if stage in ACCOUNT_STAGES:
            fake.set_account_stage(account_id, stage)
        return redirect(fake.get_account(account_id)["return_url"], 303)

    @blueprint.get("/checkout/<session_id>")
    def show_checkout(session_id: str, *, is_declined: bool = False) -> str:
        sale = fake.get_sale(session_id)
        account = fake.get_account(sale["account"])
        return render_template("checkout.html", session=sale["session"], account=account, is_declined=is_declined)

    @blueprint.post("/checkout/<session_id>")
    def submit_checkout(session_id: str) -> ResponseReturnValue:
        session, action = fake.get_sale(session_id)["session"], request.form.get("action", "pay")
        if session["status"] != "open" or action == "decline":
            return show_checkout(session_id, is_declined=action == "decline")
        if action == "abandon":
            fake.expire_session(session_id)
            return redirect(session["cancel_url"], 303)
        if action == "delay":
            fake.complete_session(session_id, is_delayed=True)
        else:
            fake.complete_session(session_id)
            fake.settle_fee(session_id)
        return redirect(session["success_url"], 303)

    @blueprint.post("/payments/<payment_ref>/settlement/<any(paid, failed):outcome>")
    def settle_delayed_payment(payment_ref: str, outcome: str) -> ResponseReturnValue:
        fake.settle_delayed_payment(payment_ref, is_paid=outcome == "paid")
        return "", 204

    @blueprint.post("/payments/<payment_ref>/dispute/<any(needs_response, won, lost):status>")
    def set_dispute_status(payment_ref: str, status: str) -> ResponseReturnValue:
        fake.set_dispute_status(payment_ref, status)
        return "", 204

    @blueprint.app_template_filter("money")
    def format_amount(amount: int, currency: str) -> str:
        divisor = 1 if currency.upper() in ZERO_DECIMAL_CURRENCIES else 100
        return format_currency(amount / divisor, currency.upper(), locale="en_US")

    @blueprint.errorhandler(FakeStripeError)
    def handle_error(error: FakeStripeError) -> ResponseReturnValue:
        return error.code, error.status_code

    return blueprint
