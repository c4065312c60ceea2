import re

from brushbook.notifications.delivery import send_due_mail


class RecordingMailer:
    def __init__(self):
        self.sent_mail = []
        self.error = None

    def send_mail(self, mail):
        if self.error:
            raise self.error
        # Load the attachments before the outbox deletes their rows.
        list(mail.attachments)
        self.sent_mail.append(mail)


class Mailbox:
    def __init__(self, app, mailer):
        self._app = app
        self._mailer = mailer

    def list_mail(self, recipient=None):
        """Send the outbox and return the delivered mail, oldest first."""
        with self._app.app_context():
            send_due_mail()
        return [mail for mail in self._mailer.sent_mail if recipient in (None, mail.recipient)]

    def get_latest_code(self, recipient):
        return re.search(r"code=([\w-]+)", self.list_mail(recipient)[-1].text).group(1)
