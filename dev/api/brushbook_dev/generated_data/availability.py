from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook_dev.generated_data.dataset import Dataset, Row


def generate_availability(dataset: Dataset) -> None:
    def build_row(**values: object) -> Row:
        return {"id": dataset.create_id(), "business_id": dataset.business.id, **values}

    windows = [build_row(weekday=weekday, start_min=9 * 60, end_min=19 * 60) for weekday in range(7)]
    blocked_dates = [build_row(date=dataset.get_date(offset), reason="Away") for offset in (-40, -12, 17, 45)]
    extra_hours = [build_row(date=dataset.get_date(offset), start_min=19 * 60, end_min=21 * 60) for offset in (5, 26)]
    dataset.insert_rows(AvailabilityWindow, windows)
    dataset.insert_rows(BlockedDate, blocked_dates)
    dataset.insert_rows(ExtraHours, extra_hours)
