import pytest

from tests.support.reminders import ReminderWorker


@pytest.fixture
def worker(app, clock, artist, mailbox):
    return ReminderWorker(app, clock, artist, mailbox)


@pytest.fixture
def smtp_outage(adapters):
    """Call it with True to start the outage and with False to end it."""

    def set_outage(is_down):
        adapters.mailer.error = ConnectionRefusedError() if is_down else None

    return set_outage
