"""Error pages. They read nothing from the database, which may be the cause."""

from typing import NamedTuple

from flask import Response, current_app, make_response, render_template, request
from sqlalchemy.exc import DataError, OperationalError
from werkzeug.exceptions import HTTPException

from brushbook.errors import ApiError


class ErrorText(NamedTuple):
    icon: str
    title: str
    message: str


INACTIVE_LINK_TEXT = ErrorText(
    "link",
    "This link is no longer active",
    "It may have been replaced, or part of it may be missing. Ask your artist to send you a new one.",
)
REFUSED_TEXT = ErrorText("alert", "That didn’t go through", "Go back, reload the page and try again.")
FAILED_TEXT = ErrorText("alert", "Something went wrong", "The problem is on our side. Please try again in a moment.")
TEXT_BY_STATUS = {
    404: ErrorText(
        "search",
        "We can’t find that page",
        "The address may have changed, or the artist isn’t taking bookings online right now. "
        "Check the link, or get in touch with them directly.",
    ),
    413: ErrorText("document", "That’s too much to send", "Go back, shorten what you wrote and try again."),
    429: ErrorText("clock", "Too many tries", "Wait a few minutes, then reload this page to try again."),
    503: ErrorText("clock", "We’ll be right back", "We can’t be reached just now. Reload this page in a moment."),
}


def render_error_page(status_code: int) -> Response:
    if status_code == 404 and "token" in (request.view_args or {}):
        text = INACTIVE_LINK_TEXT
    else:
        text = TEXT_BY_STATUS.get(status_code, REFUSED_TEXT if status_code < 500 else FAILED_TEXT)
    return make_response(render_template("error.html", text=text), status_code)


def handle_api_error(error: ApiError) -> Response:
    return render_error_page(error.status_code)


def handle_http_error(error: HTTPException) -> Response:
    return render_error_page(error.code or 500)


def handle_unstorable_value(_error: DataError) -> Response:
    # In a GET, the value is a slug or a token with a NUL character.
    return render_error_page(404 if request.method == "GET" else 422)


def handle_database_outage(error: OperationalError) -> Response:
    current_app.logger.error("PostgreSQL (DATABASE_URL) is unavailable: %s", error.orig)
    return render_error_page(503)
