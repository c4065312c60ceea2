from dataclasses import dataclass

from flask import current_app

from brushbook.media.storage import Storage
from brushbook.notifications.mailer import Mailer


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The outside services that an entry point passes to `create_app`."""

    mailer: Mailer
    storage: Storage


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["brushbook.adapters"]
    return adapters
