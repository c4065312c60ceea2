"""Production entry point of the HTTP server: `gunicorn brushbook.wsgi:app`."""

import os

from brushbook.adapters import Adapters
from brushbook.app import create_app
from brushbook.config import load_config
from brushbook.media.storage import DirectoryStorage
from brushbook.notifications.smtp import SmtpMailer

config = load_config(os.environ)
adapters = Adapters(
    mailer=SmtpMailer(config.smtp),
    storage=DirectoryStorage(config.media_directory),
)
app = create_app(config, adapters)
