from dataclasses import dataclass

from flask import current_app

from brushbook.card_payments.gateway import PaymentGateway
from brushbook.media.storage import Storage
from brushbook.notifications.mailer import Mailer
from brushbook.plans.app_store import AppStore
from brushbook.plans.google_play import GooglePlay


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The outside services that an entry point passes to `create_app`."""

    mailer: Mailer
    storage: Storage
    # Without one, every page says "pay at appointment".
    payment_gateway: PaymentGateway | None = None
    app_store: AppStore | None = None
    google_play: GooglePlay | None = None


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["brushbook.adapters"]
    return adapters
