"""House calls with their zones and expenses, add-ons, and a repeat client."""

from decimal import Decimal
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from brushbook.bookings.models import Booking, LocationType
from brushbook.bookings.operations import update_booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.transitions import change_status
from brushbook.clients.models import Client
from brushbook.clients.operations import update_client
from brushbook.documents.models import LineSourceType
from brushbook.expenses.models import Expense, ExpenseKind
from brushbook.expenses.operations import create_expense
from brushbook.media.operations import store_upload
from brushbook.payments.operations import record_manual_payment
from brushbook.series.operations import create_series
from brushbook.services.models import OfferedAt, Service
from brushbook.services.operations import create_service, update_service
from brushbook.sync.edits import Edit, Values
from brushbook.travel.models import TravelZone
from brushbook.travel.operations import create_travel_zone
from brushbook_dev.demo.bookings import add_booking, complete_booking
from brushbook_dev.demo.context import Demo
from brushbook_dev.demo.documents import add_document, add_payment, make_line

ZONES: tuple[Values, ...] = (
    {"name": "Hudson", "description": "In town and Greenport", "fee_cents": 2_000, "travel_min": 15},
    {"name": "Columbia County", "description": "Chatham, Ghent, Germantown", "fee_cents": 6_000, "travel_min": 30},
    {"name": "Albany and Kingston", "description": "Up to 50 miles", "fee_cents": 9_500, "travel_min": 60},
)
SERVICES: tuple[Values, ...] = (
    {
        "name": "Glam at home",
        "description": "Event makeup at your own mirror. I bring the chair and the light.",
        "duration_min": 75,
        "buffer_min": 15,
        "price_cents": 16_500,
        "offered_at": OfferedAt.MOBILE,
    },
    {"name": "Brow shaping", "duration_min": 15, "price_cents": 2_500, "is_add_on": True},
    {"name": "Airbrush finish", "duration_min": 15, "price_cents": 3_500, "is_add_on": True},
)
# Client: zone, address and access notes.
HOMES = {
    "Sofía Álvarez": ("Hudson", "31 Union Street, Apt 3\nHudson, NY 12534", "Meters on Union. Buzzer 3, no lift."),
    "Amara Whitfield": ("Columbia County", "640 Orchard Road\nGhent, NY 12075", "Park by the barn. Gate code 4471."),
}
RECEIPT_TEXT = "ALDER ROW GARAGE\n\nIN   07:41\nOUT  11:52\n\nTOTAL  $18.00\n\nTHANK YOU"


def seed_travel(demo: Demo) -> None:
    for values in ZONES:
        demo.register_record(values["name"], create_travel_zone(demo.business, values))
    for values in SERVICES:
        demo.register_record(values["name"], create_service(demo.business, values))
    for name in ("Event makeup", "Bridal trial"):
        update_service(demo.get_record(Service, name), {"offered_at": OfferedAt.STUDIO}, Edit())
    for name, (_zone_name, address, access_notes) in HOMES.items():
        _update_client(demo, name, {"address": address, "access_notes": access_notes})

    _add_house_call(demo, "house-call", "Sofía Álvarez", 1, "09:30")
    _add_house_call(demo, "second-house-call", "Amara Whitfield", 1, "12:30")
    _seed_paid_house_call(demo)
    _seed_wedding_trip(demo)
    _seed_series(demo)
    _seed_late_cancellation(demo)


def _update_client(demo: Demo, name: str, changes: Values) -> None:
    update_client(demo.business, demo.get_record(Client, name), changes, Edit())


def _add_house_call(demo: Demo, key: str, client_name: str, day_offset: int, start_time: str) -> Booking:
    zone_name, address, access_notes = HOMES[client_name]
    values = {
        "start_at": demo.get_instant(day_offset, start_time),
        "items": [{"service_id": demo.get_record(Service, "Glam at home").id}],
        "location_type": LocationType.MOBILE,
        "travel_zone_id": demo.get_record(TravelZone, zone_name).id,
        "address": address,
        "access_notes": access_notes,
        "allow_conflict": True,
    }
    return add_booking(demo, key, client_name, values)


def _add_expense(demo: Demo, key: str, values: Values) -> Expense:
    return demo.register_record(key, create_expense(demo.business, values))


def _add_mileage(demo: Demo, key: str, booking: Booking, distance: str) -> None:
    values = {
        "kind": ExpenseKind.MILEAGE,
        "booking_id": booking.id,
        "date": booking.start_at.astimezone(demo.business.zone).date(),
        "qty": Decimal(distance),
        "unit_cost_cents": demo.business.mileage_rate_cents,
    }
    _add_expense(demo, key, values)


def _seed_paid_house_call(demo: Demo) -> None:
    booking = _add_house_call(demo, "past-house-call", "Amara Whitfield", -5, "11:00")
    complete_booking(booking)
    _add_mileage(demo, "mileage", booking, "23")
    toll_values = {"kind": ExpenseKind.TRAVEL, "description": "Bridge toll", "unit_cost_cents": 350}
    toll = _add_expense(
        demo, "toll", {**toll_values, "booking_id": booking.id, "date": demo.get_date(-5), "is_billable": True}
    )
    line_items = [
        make_line("Glam at home", 16_500),
        make_line("Travel fee", booking.travel_fee_cents),
        {**make_line(toll.description, 350), "source_type": LineSourceType.EXPENSE, "source_id": toll.id},
    ]
    values = {"client_id": booking.client_id, "booking_id": booking.id, "issue_date": demo.get_date(-5)}
    invoice = add_document(demo, "past-house-call", {**values, "line_items": line_items})
    add_payment(demo, invoice, {"amount_cents": invoice.total_cents, "paid_at": booking.end_at})


def _seed_wedding_trip(demo: Demo) -> None:
    wedding = demo.get_record(Booking, "wedding")
    changes = {
        "travel_zone_id": demo.get_record(TravelZone, "Columbia County").id,
        "access_notes": "Garage on Alder Row. Ask the desk for a luggage cart.",
        "allow_conflict": True,
    }
    update_booking(wedding, changes, Edit())
    _add_mileage(demo, "wedding-mileage", wedding, "18.5")
    parking_values = {"kind": ExpenseKind.PARKING, "description": "Hotel garage", "unit_cost_cents": 1_800}
    _add_expense(
        demo,
        "parking",
        {**parking_values, "booking_id": wedding.id, "is_billable": True, "receipt_media_id": _upload_receipt(demo)},
    )
    lash_values = {"kind": ExpenseKind.MATERIALS, "description": "Strip lashes", "unit_cost_cents": 450}
    _add_expense(demo, "lashes", {**lash_values, "qty": Decimal(12), "date": demo.get_date(-2)})


def _upload_receipt(demo: Demo) -> UUID:
    image, content = Image.new("RGB", (360, 480), "ivory"), BytesIO()
    ImageDraw.Draw(image).multiline_text((36, 60), RECEIPT_TEXT, fill="black", font_size=28, spacing=14)
    image.save(content, "JPEG")
    return store_upload(demo.business, uuid4(), content).id


def _seed_series(demo: Demo) -> None:
    client_name = "Hana Kobayashi"
    _update_client(demo, client_name, {"is_deposit_exempt": True})
    series = create_series(demo.business, {"client_id": demo.get_record(Client, client_name).id, "interval": 2})
    # The second visit overlaps "imani-upcoming".
    for index, day_offset in enumerate(range(6, 76, 14)):
        values = {
            "series_id": series.id,
            "start_at": demo.get_instant(day_offset, "18:00"),
            "items": [{"service_id": demo.get_record(Service, "Event makeup").id}],
            "allow_conflict": True,
            "notify_client": False,
        }
        add_booking(demo, f"series-{index + 1}", client_name, values)


def _seed_late_cancellation(demo: Demo) -> None:
    _update_client(demo, "Jules Tanaka", {"is_booking_blocked": True})
    values = {
        "start_at": demo.get_instant(-1, "11:00"),
        "items": [{"service_id": demo.get_record(Service, "Event makeup").id}],
        "deposit_cents": 4_200,
        "allow_conflict": True,
    }
    booking = add_booking(demo, "late-cancellation", "Bridget O’Connell", values)
    payment_values = {"amount_cents": 4_200, "paid_at": demo.get_instant(-9, "12:00"), "send_receipt": False}
    record_manual_payment(demo.business, {"booking_id": booking.id, **payment_values})
    change_status(booking, BookingStatus.CANCELLED, Edit(demo.get_instant(-1, "08:00")))
