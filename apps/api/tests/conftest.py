import os
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade
from sqlalchemy import event, text

from brushbook.adapters import Adapters
from brushbook.app import create_app
from brushbook.card_payments.stripe_gateway import StripeGateway
from brushbook.config import load_config
from brushbook.database.migrations import init_migrations
from brushbook.database.session import db
from brushbook.media.storage import DirectoryStorage
from brushbook_dev.fake_stripe.model import FAKE_STRIPE_CONFIG
from tests.support.artist import Artist
from tests.support.database import create_temporary_database
from tests.support.mailbox import Mailbox, RecordingMailer
from tests.support.stripe import StripeDouble

START_TIME = datetime(2027, 6, 1, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def environ(tmp_path_factory):
    """The production environment variables for the test database."""
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
            "SECRET_KEY": "test-secret-key-of-32-characters!",
            "PUBLIC_URL": "http://localhost",
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "MAIL_SERVER": "localhost",
            "MAIL_SENDER": "mail@brushbook.example",
            "RATELIMIT_ENABLED": "false",
        }


@pytest.fixture(scope="session")
def config(environ):
    return replace(load_config(environ), bcrypt_rounds=4)


@pytest.fixture(scope="session")
def adapters(config):
    return Adapters(
        mailer=RecordingMailer(),
        storage=DirectoryStorage(config.media_directory),
    )


@pytest.fixture(scope="session")
def migrated_app(config, adapters):
    app = create_app(config, adapters)
    init_migrations(app)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def clock():
    """The running clock; `clock.move_to` and `clock.shift` change it."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def app(migrated_app, adapters, clock):
    """The application, with empty tables."""
    with migrated_app.app_context():
        db.session.execute(text("DELETE FROM users; DELETE FROM outbound_mail"))
        db.session.commit()
    adapters.mailer.sent_mail.clear()
    adapters.mailer.error = None
    return migrated_app


@pytest.fixture
def visitor(app):
    """An HTTP client without a token."""
    return app.test_client()


@pytest.fixture
def artist(app):
    artist = Artist(app)
    artist.create_business()
    return artist


@pytest.fixture
def other_artist(app):
    artist = Artist(app)
    artist.create_business(name="Other Studio")
    return artist


@pytest.fixture
def mailbox(app, adapters):
    return Mailbox(app, adapters.mailer)


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SQL statements run inside it."""
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_args):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def stripe_config():
    return FAKE_STRIPE_CONFIG


@pytest.fixture
def stripe(app, adapters, stripe_config, tmp_path, monkeypatch):
    double = StripeDouble(tmp_path, app)
    with double.serve() as base_url:
        gateway = StripeGateway(replace(stripe_config, api_url=base_url))
        monkeypatch.setitem(app.extensions, "brushbook.adapters", replace(adapters, payment_gateway=gateway))
        yield double
