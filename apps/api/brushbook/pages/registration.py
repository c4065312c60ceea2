from flask import Flask, Response, request
from werkzeug.exceptions import NotFound

from brushbook.formatting import JINJA_FILTERS
from brushbook.pages import (
    app_links,
    assets,
    checkout,
    delete_account,
    inquiry,
    manage,
    paperwork,
    party,
    pay,
    portfolio,
    sign,
    timeline,
)
from brushbook.pages.blueprint import set_page_headers
from brushbook.pages.book import routes as book_routes
from brushbook.pages.error_pages import render_error_page

PAGE_BLUEPRINTS = (
    app_links.blueprint,
    assets.blueprint,
    book_routes.blueprint,
    checkout.blueprint,
    delete_account.blueprint,
    inquiry.blueprint,
    manage.blueprint,
    paperwork.blueprint,
    party.blueprint,
    pay.blueprint,
    sign.blueprint,
    portfolio.blueprint,
    timeline.blueprint,
)


def register_pages(app: Flask) -> None:
    app.jinja_env.filters.update(JINJA_FILTERS)
    app.before_request(_render_unknown_path_for_browser)
    for blueprint in PAGE_BLUEPRINTS:
        app.register_blueprint(blueprint)


def _render_unknown_path_for_browser() -> Response | None:
    if not isinstance(request.routing_exception, NotFound):
        return None
    if request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html":
        return set_page_headers(render_error_page(404))
    return None
