"""Builds the Flask app with the dev adapters."""

import re
from dataclasses import replace

from flask import Flask, Response, request

from brushbook.adapters import Adapters
from brushbook.app import create_app
from brushbook.card_payments.stripe_gateway import StripeGateway
from brushbook.config import Config
from brushbook.database.migrations import init_migrations
from brushbook.media.storage import DirectoryStorage
from brushbook_dev.app_store import FakeAppStoreSigner
from brushbook_dev.environment import get_data_directory, get_loopback_url
from brushbook_dev.fake_stripe.app import FAKE_STRIPE_PATH, mount_fake_stripe
from brushbook_dev.fake_stripe.model import FAKE_STRIPE_CONFIG
from brushbook_dev.mailbox import FileMailer
from brushbook_dev.routes import create_dev_blueprint
from brushbook_dev.store_routes import create_store_blueprint

FRAME_ANCESTORS_PATTERN = re.compile(r"frame-ancestors [^;]*;?")


def create_dev_app(config: Config) -> Flask:
    mailer = FileMailer(get_data_directory(config.database_url) / "mailbox.jsonl")
    app_store_signer = FakeAppStoreSigner()
    adapters = Adapters(
        mailer=mailer,
        storage=DirectoryStorage(config.media_directory),
        payment_gateway=StripeGateway(replace(FAKE_STRIPE_CONFIG, api_url=get_loopback_url() + FAKE_STRIPE_PATH)),
        app_store=app_store_signer.create_verifier(),
    )
    app = create_app(config, adapters)
    init_migrations(app)
    app.config["TEMPLATES_AUTO_RELOAD"] = True
    app.register_blueprint(create_dev_blueprint(mailer))
    app.register_blueprint(create_store_blueprint(app_store_signer))
    app.after_request(_allow_preview_origin)
    mount_fake_stripe(app, config)
    return app


def _allow_preview_origin(response: Response) -> Response:
    """The preview calls the API from another origin, and its web view is an iframe."""
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "*"
    if request.method == "OPTIONS":
        response.headers["Access-Control-Allow-Methods"] = "*"
        response.headers["Access-Control-Allow-Headers"] = request.headers.get("Access-Control-Request-Headers", "")
        response.headers["Access-Control-Max-Age"] = "3600"
    if policy := response.headers.get("Content-Security-Policy"):
        response.headers["Content-Security-Policy"] = FRAME_ANCESTORS_PATTERN.sub("", policy)
    return response
