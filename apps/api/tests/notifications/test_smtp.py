from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from brushbook.notifications.mailer import MailRejectedError
from brushbook.notifications.models import MailAttachment, OutboundMail
from brushbook.notifications.smtp import SmtpMailer
from tests.support.network import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address.startswith("unknown"):
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def send_mail(app, config, smtp_server):
    mailer = SmtpMailer(replace(config.smtp, server="127.0.0.1", port=smtp_server.port, security="none"))

    def send(**values):
        defaults = {"recipient": "dana@example.com", "subject": "Booked", "text": "Text", "html": "<p>Text</p>"}
        with app.app_context():
            mailer.send_mail(OutboundMail(**{**defaults, **values}))

    return send


@pytest.mark.parametrize("artist_name", ["Zoë Müller", "Maren Okafor"])
def test_sender_name_cannot_add_an_address(send_mail, smtp_server, artist_name):
    send_mail(sender_name=f'"{artist_name}" <Beauty>, Hair')

    [sender] = smtp_server.handler.messages[0]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (f"{artist_name} Beauty Hair", "mail@brushbook.example")


def test_attachment_is_delivered(send_mail, smtp_server):
    send_mail(attachments=[MailAttachment(filename="invoice.pdf", content_type="application/pdf", content=b"%PDF")])

    [attachment] = smtp_server.handler.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("invoice.pdf", b"%PDF")


def test_unknown_recipient_is_a_permanent_failure(send_mail):
    with pytest.raises(MailRejectedError):
        send_mail(recipient="unknown@example.com")
