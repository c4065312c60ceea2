from typing import Protocol

from brushbook.notifications.models import OutboundMail


class MailRejectedError(Exception):
    """The mail can never be delivered, so it is not retried."""


class Mailer(Protocol):
    def send_mail(self, mail: OutboundMail) -> None:
        """Raise `MailRejectedError` on a permanent failure and `OSError` on a temporary one."""
