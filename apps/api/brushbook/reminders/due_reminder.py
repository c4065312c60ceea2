from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from brushbook.notifications.content import MailContent

# How long a reminder without a deadline of its own can still be sent after its day, following an outage.
CATCH_UP_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class DueReminder:
    # A business sends each key once. A key holds the date that it is about, so a new date is a new reminder.
    key: str
    recipient: str
    build_content: Callable[[], MailContent]
