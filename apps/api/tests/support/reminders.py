from datetime import datetime
from zoneinfo import ZoneInfo

from brushbook.reminders.operations import enqueue_due_reminders


class ReminderWorker:
    """Runs the reminder job and the outbox at chosen times. Each run has a new session, as after a restart."""

    def __init__(self, app, clock, artist, mailbox):
        self._app = app
        self._clock = clock
        self._artist = artist
        self._mailbox = mailbox

    def move_clock(self, time_text):
        """`time_text` is ISO 8601. Without an offset it is in the business's zone."""
        time = datetime.fromisoformat(time_text)
        self._clock.move_to(time.replace(tzinfo=time.tzinfo or ZoneInfo(self._artist.business["timezone"])).timestamp())
        self._artist.sign_in()

    def enqueue_reminders(self):
        with self._app.app_context():
            enqueue_due_reminders()

    def list_delivered_reminders(self):
        return [mail for mail in self._mailbox.list_mail() if mail.reminder_key]

    def run_at(self, time_text):
        """Return the reminders that were delivered at `time_text`."""
        previous_count = len(self.list_delivered_reminders())
        self.move_clock(time_text)
        self.enqueue_reminders()
        return self.list_delivered_reminders()[previous_count:]
