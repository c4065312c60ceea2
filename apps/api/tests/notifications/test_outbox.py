from datetime import timedelta

import pytest

from brushbook.notifications.mailer import MailRejectedError

EMAIL = "maren@example.com"


@pytest.fixture
def fail_first_attempt(visitor, mailbox, adapters):
    def fail(error):
        visitor.post("/auth/magic", json={"email": EMAIL})
        adapters.mailer.error = error
        mailbox.list_mail()
        adapters.mailer.error = None

    return fail


def test_mail_is_sent_once(visitor, mailbox):
    visitor.post("/auth/magic", json={"email": EMAIL})
    mailbox.list_mail()

    assert len(mailbox.list_mail()) == 1


def test_mail_is_retried_after_a_temporary_failure(fail_first_attempt, mailbox, clock):
    fail_first_attempt(ConnectionRefusedError())
    clock.shift(timedelta(seconds=5))

    assert len(mailbox.list_mail()) == 1


def test_rejected_mail_is_not_retried(fail_first_attempt, mailbox, clock):
    fail_first_attempt(MailRejectedError())
    clock.shift(timedelta(minutes=10))

    assert mailbox.list_mail() == []


def test_expired_mail_is_not_sent(fail_first_attempt, mailbox, clock):
    fail_first_attempt(ConnectionRefusedError())
    clock.shift(timedelta(minutes=16))

    assert mailbox.list_mail() == []
