from flask import Flask
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from jinja2 import StrictUndefined
from werkzeug.middleware.proxy_fix import ProxyFix

from brushbook.adapters import Adapters
from brushbook.blueprints import API_BLUEPRINTS
from brushbook.card_payments import webhook as stripe_webhook
from brushbook.config import Config
from brushbook.database.session import init_database
from brushbook.live.changes import REDIS_TIMEOUT_S, init_change_publisher
from brushbook.pages.registration import register_pages
from brushbook.plans.commands import plan_commands
from brushbook.web.error_handlers import register_error_handlers
from brushbook.web.headers import set_security_headers
from brushbook.web.openapi import register_api
from brushbook.web.rate_limits import limiter
from brushbook.web.transaction import end_transaction

MAX_BODY_BYTES = 1024 * 1024


def create_app(config: Config, adapters: Adapters) -> Flask:
    app = Flask("brushbook", static_folder=None)
    app.extensions["brushbook.config"] = config
    app.extensions["brushbook.adapters"] = adapters
    app.config.update(_build_flask_settings(config))
    app.jinja_options = {"undefined": StrictUndefined, "trim_blocks": True, "lstrip_blocks": True}
    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_database(app, config.database_url)
    JWTManager(app)
    Mail(app)
    Compress(app)
    limiter.init_app(app)
    init_change_publisher(app, config)
    app.after_request(set_security_headers)
    app.after_request(end_transaction)

    register_api(app, API_BLUEPRINTS)
    register_pages(app)
    app.register_blueprint(stripe_webhook.blueprint)
    register_error_handlers(app)
    app.cli.add_command(plan_commands)
    return app


def _build_flask_settings(config: Config) -> dict[str, object]:
    return {
        "SECRET_KEY": config.secret_key,
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "RATELIMIT_ENABLED": config.rate_limit_enabled,
        "RATELIMIT_KEY_PREFIX": config.redis_namespace,
        "RATELIMIT_STORAGE_URI": config.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_timeout": REDIS_TIMEOUT_S,
            "socket_connect_timeout": REDIS_TIMEOUT_S,
            "retry": None,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_HEADERS_ENABLED": True,
    }
