from flask import Blueprint, Response, g, request
from sqlalchemy.exc import DataError, OperationalError
from werkzeug.exceptions import HTTPException

from brushbook.errors import ApiError
from brushbook.pages import error_pages

POLICY_DIRECTIVES = (
    "default-src 'none'",
    "script-src 'self'",
    "connect-src 'self'",
    "font-src 'self'",
    "img-src 'self' data:",
    # Browsers apply it to the redirect that follows a post too.
    "form-action 'self' https://checkout.stripe.com",
    "base-uri 'none'",
)


class PageBlueprint(Blueprint):
    """HTML routes for clients: errors are pages, and a page loads nothing from another host."""

    def __init__(self, name: str, import_name: str, url_prefix: str | None = None) -> None:
        super().__init__(name, import_name, url_prefix=url_prefix)
        self.after_request(set_page_headers)
        self.after_request(_expose_redirect_to_script)
        self.register_error_handler(ApiError, error_pages.handle_api_error)
        self.register_error_handler(DataError, error_pages.handle_unstorable_value)
        self.register_error_handler(OperationalError, error_pages.handle_database_outage)
        # Flask prefers the application's handler of a status code to a blueprint's handler of a class.
        for error_class_or_status in (HTTPException, 413, 422):
            self.register_error_handler(error_class_or_status, error_pages.handle_http_error)


def allow_framing() -> None:
    """Let any site frame the current response. Only for a page on which nothing can be changed."""
    g.is_framing_allowed = True


def set_page_headers(response: Response) -> Response:
    directives = [*POLICY_DIRECTIVES]
    if "style_hash" in g:
        directives.append(f"style-src 'self' 'sha256-{g.style_hash}'")
    if "is_framing_allowed" not in g:
        directives.append("frame-ancestors 'none'")
    response.headers.setdefault("Content-Security-Policy", "; ".join(directives))
    if "token" in (request.view_args or {}):
        response.headers["X-Robots-Tag"] = "noindex"
    return response


def _expose_redirect_to_script(response: Response) -> Response:
    """`fetch` hides a redirect's address, so forms.js gets it in a 204 response and navigates by itself."""
    if response.status_code in (302, 303) and request.headers.get("X-Requested-With") == "fetch":
        response.status_code = 204
    return response
