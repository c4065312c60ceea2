"""The pages behind mailed links that continue in the app. Mail programs do not open the app's own URL scheme."""

from urllib.parse import urlencode
from uuid import UUID

from flask import abort, render_template, request

from brushbook.config import get_config
from brushbook.pages.blueprint import PageBlueprint

blueprint = PageBlueprint("app_links", __name__, url_prefix="/open")


@blueprint.get("/verify")
def show_sign_in_link() -> str:
    return _render_code_page("verify", "Continue in the app", "Open Brushbook to finish signing in.")


@blueprint.get("/reset-password")
def show_password_reset_link() -> str:
    return _render_code_page("reset-password", "Choose a new password", "Open Brushbook to set your new password.")


@blueprint.get("/confirm-email")
def show_email_change_link() -> str:
    return _render_code_page("confirm-email", "Confirm your new email", "Open Brushbook to finish the change.")


@blueprint.get("/delete-account")
def show_deletion_link() -> str:
    return _render_code_page("delete-account", "Continue in the app", "Open Brushbook to delete your account.")


@blueprint.get("/bookings/<uuid:booking_id>")
def show_booking_link(booking_id: UUID) -> str:
    return render_template(
        "open_app.html",
        app_url=f"{get_config().app_link_url}bookings/{booking_id}",
        title="Continue in the app",
        message="Open Brushbook to see this booking.",
    )


@blueprint.get("/payments/<uuid:payment_id>")
def show_payment_link(payment_id: UUID) -> str:
    return render_template(
        "open_app.html",
        app_url=f"{get_config().app_link_url}payments/{payment_id}",
        title="Continue in the app",
        message="Open Brushbook to see this payment.",
    )


@blueprint.get("/card-payments")
def show_onboarding_return() -> str:
    """Stripe's onboarding ends here, or comes here with `expired` when its link was used or is too old."""
    return render_template(
        "checkout/onboarding_return.html",
        app_url=f"{get_config().app_link_url}card-payments",
        is_expired="expired" in request.args,
    )


def _render_code_page(app_path: str, title: str, message: str) -> str:
    """The code is passed on unread: only the app consumes it."""
    code = request.args.get("code") or abort(404)
    return render_template(
        "open_app.html",
        app_url=f"{get_config().app_link_url}{app_path}?{urlencode({'code': code})}",
        title=title,
        message=f"{message} The link works once, for 15 minutes.",
    )
