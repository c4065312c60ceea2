from datetime import timedelta

from brushbook.bookings.models import Booking, BookingItem
from brushbook.bookings.statuses import BookingStatus
from brushbook.clients.models import Client
from brushbook.services.models import Service
from brushbook_dev.generated_data.dataset import Dataset, Row

BOOKED_DAY_COUNT = 60
START_HOURS = (9, 12, 15)
DURATION = timedelta(minutes=60)
BUFFER_MIN = 15
STREETS = ("Ferry Lane", "Mercer Street", "Mill Road", "Orchard Avenue", "Wall Street")
UPCOMING_STATUSES = (*[BookingStatus.CONFIRMED] * 9, BookingStatus.REQUESTED)
PAST_STATUSES = (*[BookingStatus.COMPLETED] * 18, BookingStatus.CANCELLED, BookingStatus.NO_SHOW)


def generate_bookings(dataset: Dataset) -> None:
    """Three bookings a day, from BOOKED_DAY_COUNT days ahead back as far as the size requires."""
    bookings = [_build_booking(dataset, index) for index in range(dataset.size.booking_count)]
    dataset.insert_rows(Booking, bookings)
    dataset.insert_rows(BookingItem, [_build_item(dataset, booking) for booking in bookings])


def _build_booking(dataset: Dataset, index: int) -> Row:
    day_index, hour_index = divmod(index, len(START_HOURS))
    day_offset = BOOKED_DAY_COUNT - day_index
    start_at = dataset.get_instant(day_offset, START_HOURS[hour_index])
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "client_id": dataset.pick_id(Client),
        "status": dataset.random.choice(UPCOMING_STATUSES if day_offset >= 0 else PAST_STATUSES),
        "address": f"{index % 400 + 1} {dataset.random.choice(STREETS)}, Kingston" if index % 2 else "",
        "start_at": start_at,
        "end_at": start_at + DURATION,
        "buffer_min": BUFFER_MIN,
        "busy_start_at": start_at,
        "busy_end_at": start_at + DURATION + timedelta(minutes=BUFFER_MIN),
    }


def _build_item(dataset: Dataset, booking: Row) -> Row:
    service = dataset.pick_row(Service)
    copied_values = {name: service[name] for name in ("name", "duration_min", "buffer_min", "price_cents")}
    return {"id": dataset.create_id(), "booking_id": booking["id"], "service_id": service["id"], **copied_values}
