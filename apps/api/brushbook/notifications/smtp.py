import re
import smtplib
import ssl

from flask import current_app
from flask_mail import Attachment, Connection, Message

from brushbook.config import SmtpConfig
from brushbook.notifications.mailer import MailRejectedError
from brushbook.notifications.models import OutboundMail

SMTP_TIMEOUT_S = 15
MIN_PERMANENT_REPLY_CODE = 500
# Flask-Mail loses the quoting of a display name, so these characters would start another address.
ADDRESS_DELIMITERS = re.compile(r'[\s"<>,;:@()\[\]\\]+')


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, config: SmtpConfig) -> None:
        super().__init__(current_app.extensions["mail"])
        self._config = config

    def configure_host(self) -> smtplib.SMTP:
        config, context = self._config, ssl.create_default_context()
        if config.security == "tls":
            host: smtplib.SMTP = smtplib.SMTP_SSL(config.server, config.port, timeout=SMTP_TIMEOUT_S, context=context)
        else:
            host = smtplib.SMTP(config.server, config.port, timeout=SMTP_TIMEOUT_S)
        if config.security == "starttls":
            host.starttls(context=context)
        if config.username and config.password:
            host.login(config.username, config.password)
        return host


class SmtpMailer:
    def __init__(self, config: SmtpConfig) -> None:
        self._config = config

    def send_mail(self, mail: OutboundMail) -> None:
        message = Message(
            subject=mail.subject,
            sender=(ADDRESS_DELIMITERS.sub(" ", mail.sender_name).strip(), self._config.sender),
            recipients=[mail.recipient],
            reply_to=mail.reply_to,
            body=mail.text,
            html=mail.html,
            attachments=[Attachment(item.filename, item.content_type, item.content) for item in mail.attachments],
        )
        # A stable Message-ID lets the recipient's server drop a copy that is resent after a worker crash.
        message.msgId = f"<{mail.id}@{self._config.sender.rpartition('@')[2]}>"
        try:
            with _VerifiedConnection(self._config) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            if all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values()):
                raise MailRejectedError(f"SMTP server refused the recipient of mail id={mail.id}") from error
            raise
        except smtplib.SMTPDataError as error:
            if error.smtp_code >= MIN_PERMANENT_REPLY_CODE:
                raise MailRejectedError(f"SMTP server refused the content of mail id={mail.id}") from error
            raise
