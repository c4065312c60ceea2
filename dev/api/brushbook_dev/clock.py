from datetime import datetime, time

import time_machine

from brushbook_dev.demo.business import DEMO_ZONE


def set_time_of_day(time_of_day: time) -> None:
    """Move this process's clock to `time_of_day` of today in the demo's time zone. The clock keeps running."""
    start_at = datetime.combine(datetime.now(DEMO_ZONE), time_of_day, DEMO_ZONE)
    # A timestamp, because a datetime with a ZoneInfo would also change the process's time zone.
    time_machine.travel(start_at.timestamp()).start()
