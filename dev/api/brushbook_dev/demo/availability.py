from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook.availability.operations import create_period
from brushbook_dev.demo.context import Demo

# Weekday (0 is Sunday) to its windows, as start and end hours.
WEEKLY_HOURS = {
    2: [(9, 13), (14, 18)],
    3: [(9, 13), (14, 18)],
    4: [(9, 13), (14, 18)],
    5: [(9, 19)],
    6: [(7, 20)],
}


def seed_availability(demo: Demo) -> None:
    business = demo.business
    for weekday, windows in WEEKLY_HOURS.items():
        for start_hour, end_hour in windows:
            create_period(
                business, AvailabilityWindow(weekday=weekday, start_min=start_hour * 60, end_min=end_hour * 60)
            )

    create_period(
        business, BlockedDate(date=demo.get_date(9), start_min=14 * 60, end_min=18 * 60, reason="Kit restock")
    )
    create_period(business, BlockedDate(date=demo.get_date(33), end_date=demo.get_date(37), reason="Family visit"))
    create_period(business, ExtraHours(date=demo.get_date(15), start_min=18 * 60, end_min=21 * 60))
