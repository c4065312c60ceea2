"""Production entry point of the HTTP server: `gunicorn brushbook.wsgi:app`."""

import os

from brushbook.adapters import Adapters
from brushbook.app import create_app
from brushbook.card_payments.stripe_gateway import StripeGateway
from brushbook.config import load_config
from brushbook.media.storage import DirectoryStorage
from brushbook.notifications.smtp import SmtpMailer
from brushbook.plans.store_config import load_app_store, load_google_play

config = load_config(os.environ)
adapters = Adapters(
    mailer=SmtpMailer(config.smtp),
    storage=DirectoryStorage(config.media_directory),
    payment_gateway=StripeGateway(config.stripe) if config.stripe else None,
    app_store=load_app_store(os.environ),
    google_play=load_google_play(os.environ),
)
app = create_app(config, adapters)
