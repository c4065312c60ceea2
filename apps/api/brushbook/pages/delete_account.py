"""Deletes an account from a browser, for an artist who no longer has the app."""

from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from brushbook.accounts import deletion
from brushbook.accounts.codes import consume_code, get_valid_code
from brushbook.accounts.models import CodePurpose
from brushbook.accounts.schemas import EmailRequestSchema
from brushbook.errors import ForbiddenError, UnauthorizedError
from brushbook.pages.blueprint import PageBlueprint
from brushbook.web.rate_limits import limit_by_address_and_account, limiter

blueprint = PageBlueprint("delete_account", __name__, url_prefix="/delete-account")

WEB_PURPOSES = (CodePurpose.DELETE_ON_WEB,)
EXPIRED_LINK_MESSAGE = "That link has expired or was already used. Sign in again."


def _get_form_email() -> str:
    return ascii(request.form.get("email", "").strip().lower()[:254])


@blueprint.get("")
def show_sign_in() -> str:
    return _render_sign_in()


@blueprint.post("")
@limit_by_address_and_account("30 per hour", "5 per 15 minutes", _get_form_email)
def sign_in() -> ResponseReturnValue:
    try:
        email = EmailRequestSchema().load({"email": request.form.get("email", "")})["email"]
    except ValidationError:
        return _render_sign_in("Enter the email that you sign in with."), 422
    password = request.form.get("password")
    if not password:
        deletion.send_web_deletion_link(email)
        return redirect(url_for(".show_link_sent"), 303)
    try:
        code = deletion.create_web_deletion_code(email, password)
    except (UnauthorizedError, ForbiddenError):
        return _render_sign_in("That email and password don’t match."), 401
    return redirect(url_for(".show_confirmation", code=code), 303)


@blueprint.get("/link-sent")
def show_link_sent() -> str:
    return render_template(
        "delete_account/outcome.html",
        icon="mail",
        title="Check your mail",
        message="If that email has an account, we’ve sent it a link. It works once, for 15 minutes.",
    )


@blueprint.get("/confirm")
def show_confirmation() -> ResponseReturnValue:
    code = request.args.get("code", "")
    try:
        user = get_valid_code(code, WEB_PURPOSES).user
    except UnauthorizedError:
        return _render_sign_in(EXPIRED_LINK_MESSAGE), 401
    return render_template("delete_account/confirm.html", email=user.email, code=code)


@blueprint.post("/confirm")
@limiter.limit("30 per minute")
def delete_account() -> ResponseReturnValue:
    try:
        user = consume_code(request.form.get("code", ""), WEB_PURPOSES).user
    except UnauthorizedError:
        return _render_sign_in(EXPIRED_LINK_MESSAGE), 401
    deletion.delete_account(user)
    return redirect(url_for(".show_deleted"), 303)


@blueprint.get("/done")
def show_deleted() -> str:
    return render_template(
        "delete_account/outcome.html",
        icon="check",
        title="Your account was deleted",
        message="Your records, photos and booking page are gone. Uninstall the app to remove its offline copy.",
    )


def _render_sign_in(error: str | None = None) -> str:
    return render_template("delete_account/sign_in.html", email=request.form.get("email", ""), error=error)
