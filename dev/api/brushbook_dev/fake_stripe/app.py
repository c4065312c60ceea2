from pathlib import Path
from threading import Thread

import requests
from flask import Flask, Response, request
from sqlalchemy import URL
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from brushbook.config import Config
from brushbook_dev.environment import get_data_directory, get_loopback_url
from brushbook_dev.fake_stripe.api import create_api_blueprint
from brushbook_dev.fake_stripe.model import FakeStripe, sign_event
from brushbook_dev.fake_stripe.pages import create_pages_blueprint
from brushbook_dev.fake_stripe.store import StripeObject

FAKE_STRIPE_PATH = "/dev/stripe"
DELIVERY_TIMEOUT_S = 30


def get_stripe_directory(database_url: URL) -> Path:
    return get_data_directory(database_url) / "stripe"


def create_fake_stripe_app(fake: FakeStripe, pages_url: str) -> Flask:
    """`pages_url` is the app's address as a client's browser sees it."""
    app = Flask(__name__)
    app.register_blueprint(create_api_blueprint(fake, pages_url))
    app.register_blueprint(create_pages_blueprint(fake))
    return app


def mount_fake_stripe(app: Flask, config: Config) -> None:
    fake = FakeStripe(get_stripe_directory(config.database_url))
    fake_app = create_fake_stripe_app(fake, config.public_url + FAKE_STRIPE_PATH)
    _deliver_events_after_requests(fake_app, fake, f"{get_loopback_url()}/webhooks/stripe")
    app.wsgi_app = DispatcherMiddleware(app.wsgi_app, {FAKE_STRIPE_PATH: fake_app})  # type: ignore[method-assign]


def _deliver_events_after_requests(app: Flask, fake: FakeStripe, webhook_url: str) -> None:
    def post_events(events: list[StripeObject]) -> None:
        for event in events:
            body, headers = sign_event(event)
            requests.post(webhook_url, body, headers=headers, timeout=DELIVERY_TIMEOUT_S)

    @app.after_request
    def deliver_events(response: Response) -> Response:
        if request.method != "POST":
            return response
        if request.blueprint == "pages":
            post_events(fake.take_events())
        else:
            # The API's caller may hold the business lock, which the webhook needs.
            Thread(target=post_events, args=(fake.take_events(),), daemon=True).start()
        return response
