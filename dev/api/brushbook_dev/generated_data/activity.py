from datetime import timedelta

from brushbook.activity.models import Activity, ActivityKind
from brushbook.bookings.models import Booking
from brushbook_dev.generated_data.dataset import Dataset, Row

UNREAD_ROW_COUNT = 60


def generate_activity(dataset: Dataset) -> None:
    """One row for each booking."""
    rows = [_build_activity(dataset, booking, index) for index, booking in enumerate(dataset.rows[Booking])]
    dataset.insert_rows(Activity, rows)


def _build_activity(dataset: Dataset, booking: Row, index: int) -> Row:
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "created_at": dataset.get_instant(0) - timedelta(minutes=10 * index),
        "kind": ActivityKind.REQUESTED,
        "is_read": index >= UNREAD_ROW_COUNT,
        "name": "Dana Reyes",
        "subject": "Event makeup",
        "start_at": booking["start_at"],
        "client_id": booking["client_id"],
        "booking_id": booking["id"],
    }
