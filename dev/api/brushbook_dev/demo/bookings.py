from uuid import uuid4

from brushbook.bookings.models import Booking, BookingKind, BookingSource, LocationType
from brushbook.bookings.operations import create_booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.transitions import change_status
from brushbook.clients.models import Client
from brushbook.services.models import Service
from brushbook.sync.edits import Edit, Values
from brushbook_dev.demo.context import Demo

# Key, client, service, days from today, start time and status.
SINGLE_BOOKINGS = (
    ("imani-spring", "Imani Cole", "Event makeup", -128, "16:00", BookingStatus.COMPLETED),
    ("hana-trial", "Hana Kobayashi", "Bridal trial", -97, "10:00", BookingStatus.COMPLETED),
    ("hana-wedding", "Hana Kobayashi", "Bridal makeup", -66, "09:00", BookingStatus.COMPLETED),
    ("imani-past", "Imani Cole", "Event makeup", -41, "17:00", BookingStatus.COMPLETED),
    ("bridget-past", "Bridget O’Connell", "Event makeup", -26, "15:00", BookingStatus.COMPLETED),
    ("no-show", "Jules Tanaka", "Event makeup", -16, "11:00", BookingStatus.NO_SHOW),
    ("dana-consultation", "Dana Reyes", "Consultation", -11, "12:00", BookingStatus.COMPLETED),
    ("dana-trial", "Dana Reyes", "Bridal trial", -7, "10:00", BookingStatus.COMPLETED),
    ("sofia-past", "Sofía Álvarez", "Event makeup", -4, "16:30", BookingStatus.COMPLETED),
    ("cancelled", "Amara Whitfield", "Event makeup", -3, "14:00", BookingStatus.CANCELLED),
    ("noor-past", "Noor Haddad", "Event makeup", -2, "10:00", BookingStatus.COMPLETED),
    ("hana-past", "Hana Kobayashi", "Event makeup", -1, "15:00", BookingStatus.COMPLETED),
    ("imani-today", "Imani Cole", "Event makeup", 0, "13:00", BookingStatus.CONFIRMED),
    ("conflict", "Noor Haddad", "Event makeup", 0, "13:30", BookingStatus.CONFIRMED),
    ("bridget-upcoming", "Bridget O’Connell", "Event makeup", 1, "16:00", BookingStatus.CONFIRMED),
    ("amara-trial", "Amara Whitfield", "Bridal trial", 4, "10:00", BookingStatus.CONFIRMED),
    ("sofia-upcoming", "Sofía Álvarez", "Event makeup", 6, "16:30", BookingStatus.CONFIRMED),
    ("request", "Lena Fischer", "Bridal trial", 7, "10:00", BookingStatus.REQUESTED),
    ("quote-request", "Odile Marsh", "Editorial and film", 12, "09:00", BookingStatus.REQUESTED),
    ("imani-upcoming", "Imani Cole", "Event makeup", 20, "17:00", BookingStatus.CONFIRMED),
    ("amara-wedding", "Amara Whitfield", "Bridal makeup", 48, "09:00", BookingStatus.CONFIRMED),
)
PARTY_GUEST_NAMES = ("Elena Reyes", "Priya Nair", "Tess Moreau", "Camille Ito", "Zuri Bell")


def seed_bookings(demo: Demo) -> None:
    _seed_wedding(demo)
    _seed_productions(demo)
    for key, client_name, service_name, day_offset, start_time, status in SINGLE_BOOKINGS:
        values: Values = {
            "start_at": demo.get_instant(day_offset, start_time),
            "items": [{"service_id": demo.get_record(Service, service_name).id}],
            "allow_conflict": key == "conflict",
        }
        if status is BookingStatus.REQUESTED:
            values |= {"status": status, "source": BookingSource.PAGE}
        booking = add_booking(demo, key, client_name, values)
        if status is BookingStatus.COMPLETED:
            complete_booking(booking)
        elif status is not booking.status:
            change_status(booking, status, Edit())


def add_booking(demo: Demo, key: str, client_name: str, values: Values) -> Booking:
    client = demo.get_record(Client, client_name)
    return demo.register_record(key, create_booking(demo.business, {"client_id": client.id, **values}, Edit()))


def complete_booking(booking: Booking) -> None:
    change_status(booking, BookingStatus.CHECKED_IN, Edit(booking.start_at))
    change_status(booking, BookingStatus.COMPLETED, Edit(booking.end_at))


def _seed_wedding(demo: Demo) -> None:
    bride, *guests = [{"id": uuid4(), "name": name} for name in ("Dana Reyes", *PARTY_GUEST_NAMES)]
    party_makeup_id = demo.get_record(Service, "Party makeup").id
    guest_items = [{"service_id": party_makeup_id, "party_member_id": guest["id"]} for guest in guests]
    bride_item = {"service_id": demo.get_record(Service, "Bridal makeup").id, "party_member_id": bride["id"]}
    values = {
        "kind": BookingKind.PARTY,
        "start_at": demo.get_instant(0, "08:00"),
        "end_at": demo.get_instant(0, "11:30"),
        "location_type": LocationType.MOBILE,
        "address": "The Larkspur Hotel, Suite 12\n48 Alder Row, Hudson",
        "travel_before_min": 30,
        "travel_after_min": 30,
        "notes": "Ceremony at 1:00 PM. Park behind the hotel and use the garden entrance.",
        "party_members": [bride, *guests],
        "items": [*guest_items, bride_item],
    }
    add_booking(demo, "wedding", "Dana Reyes", values)


def _seed_productions(demo: Demo) -> None:
    service_id = demo.get_record(Service, "Editorial and film").id
    editorial_values = {
        "kind": BookingKind.PRODUCTION,
        "start_at": demo.get_instant(-35, "08:00"),
        "end_at": demo.get_instant(-35, "16:00"),
        "location_type": LocationType.ON_SET,
        "address": "Foundry Loft, 14 Front Street, Hudson",
        "items": [{"service_id": service_id, "price_cents": 75_000}],
    }
    complete_booking(add_booking(demo, "editorial", "Fieldnote Magazine", editorial_values))

    film_values = {
        "kind": BookingKind.PRODUCTION,
        "status": BookingStatus.REQUESTED,
        "hold_rank": 1,
        "start_at": demo.get_instant(3, "06:00"),
        "end_at": demo.get_instant(3, "18:00"),
        "location_type": LocationType.ON_SET,
        "address": "Stage 2, Ferry Lane Studios, Kingston",
        "notes": "Harbor ball, scenes 14, 15 and 22.",
    }
    add_booking(demo, "production", "Northlight Pictures", film_values)
