from decimal import Decimal

from brushbook.bookings.models import Booking, BookingKind, LocationType
from brushbook.bookings.operations import create_booking, update_booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.clients.models import Client
from brushbook.documents.lifecycle import accept_quote, mark_sent
from brushbook.documents.models import LineSourceType
from brushbook.documents.statuses import DocumentType
from brushbook.expenses.models import ExpenseKind
from brushbook.expenses.operations import create_expense
from brushbook.formatting import format_date
from brushbook.productions.models import DayType, FileType
from brushbook.projects.models import Project, ProjectKind
from brushbook.projects.operations import create_project
from brushbook.rate_cards.operations import create_rate_card
from brushbook.sync.edits import Edit, Values
from brushbook_dev.demo.bookings import complete_booking
from brushbook_dev.demo.context import Demo
from brushbook_dev.demo.documents import add_document, make_line
from brushbook_dev.demo.photos import add_portrait

FILM_RATES = {
    "day_rate_cents": 85_000,
    "half_day_rate_cents": 52_500,
    "prep_day_rate_cents": 42_500,
    "travel_day_rate_cents": 42_500,
    "day_min": 600,
    "half_day_min": 300,
    "overtime_tiers": [{"after_min": 0, "rate_percent": 150}, {"after_min": 120, "rate_percent": 200}],
    "overtime_step_min": 30,
    "meal_break_min": 0,
    "kit_fee_cents": 7_500,
    "agency_rate_bp": 0,
    "cancellation_fee_percent": 100,
    "cancellation_notice_h": 48,
}
COMMERCIAL_RATES = {
    **FILM_RATES,
    "day_rate_cents": 80_000,
    "half_day_rate_cents": 50_000,
    "kit_fee_cents": 5_000,
    "agency_rate_bp": 2_000,
    "cancellation_fee_percent": 50,
}
CREW_CONTACTS = [
    {"name": "Theo Lindqvist", "role": "1st assistant director", "phone": "(845) 555-0117"},
    {"name": "Mina Okoro", "role": "Production coordinator", "phone": "(845) 555-0164"},
]
STAGE_ADDRESS = "Stage 2, Ferry Lane Studios, Kingston"
CHALLENGED_DAY_OFFSET = 9


def seed_productions(demo: Demo) -> None:
    for name, rates in (("Film and TV", FILM_RATES), ("Commercial", COMMERCIAL_RATES)):
        demo.register_record(name, create_rate_card(demo.business, {"name": name, "rates": rates}))
    film = _add_film(demo)
    update_booking(demo.get_record(Booking, "production"), {"project_id": film.id}, Edit())
    _seed_invoiced_day(demo, film)
    _seed_wrapped_day(demo, film)
    _seed_challenge(demo, film)
    _seed_quote(demo, film)


def _add_production(demo: Demo, key: str, client_name: str, values: Values) -> Project:
    values = {"kind": ProjectKind.PRODUCTION, "client_id": demo.get_record(Client, client_name).id, **values}
    return demo.register_record(key, create_project(demo.business, values, Edit()))


def _add_film(demo: Demo) -> Project:
    reference = {"media_id": add_portrait(demo, "teal").id, "name": "Director’s reference", "file_type": FileType.IMAGE}
    values = {
        "title": "The Salt Orchard",
        "rates": FILM_RATES,
        "po_number": "NL-20417",
        "net_days": 30,
        "crew_contacts": CREW_CONTACTS,
        "attachments": [reference],
    }
    return _add_production(demo, "salt-orchard", "Northlight Pictures", values)


def _add_day(demo: Demo, key: str, project: Project, day_offset: int, values: Values) -> Booking:
    defaults = {
        "kind": BookingKind.PRODUCTION,
        "client_id": project.client_id,
        "project_id": project.id,
        "start_at": demo.get_instant(day_offset, "07:00"),
        "end_at": demo.get_instant(day_offset, "17:00"),
        "location_type": LocationType.ON_SET,
        "address": STAGE_ADDRESS,
        "allow_conflict": True,
        "notify_client": False,
    }
    return demo.register_record(key, create_booking(demo.business, {**defaults, **values}, Edit()))


def _seed_invoiced_day(demo: Demo, film: Project) -> None:
    day = _add_day(demo, "salt-orchard-prep", film, -9, {"day_type": DayType.PREP})
    complete_booking(day)
    date_text = format_date(day.start_at, demo.business, "short")
    lines = [make_line(f"{film.title}, {date_text}: Prep day", 42_500), make_line(f"{date_text}: Kit fee", 7_500)]
    values = {
        "client_id": film.client_id,
        "booking_id": day.id,
        "line_items": [{**line, "source_type": LineSourceType.BOOKING, "source_id": day.id} for line in lines],
        "po_number": film.po_number,
        "net_days": film.net_days,
        "issue_date": demo.get_date(-8),
    }
    mark_sent(add_document(demo, "salt-orchard-prep", values))


def _seed_wrapped_day(demo: Demo, film: Project) -> None:
    values = {"actual_wrap_at": demo.get_instant(-6, "20:10"), "party_members": [{"name": "Anika Rao"}]}
    day = _add_day(demo, "salt-orchard-wrapped", film, -6, values)
    complete_booking(day)
    billable = {"date": demo.get_date(-6), "is_billable": True}
    parking = {"booking_id": day.id, "kind": ExpenseKind.PARKING, "unit_cost_cents": 3_200}
    materials = {
        "project_id": film.id,
        "kind": ExpenseKind.MATERIALS,
        "description": "Sea-glass pigments",
        "qty": Decimal(3),
        "unit_cost_cents": 2_400,
        "markup_percent": 20,
    }
    for expense_values in (parking, materials):
        create_expense(demo.business, {**billable, **expense_values})


def _seed_quote(demo: Demo, film: Project) -> None:
    values = {
        "type": DocumentType.QUOTE,
        "client_id": film.client_id,
        "booking_id": demo.get_record(Booking, "salt-orchard-prep").id,
        "line_items": [
            make_line("Prep day", 42_500),
            make_line("Day rate", 85_000, "3"),
            make_line("Kit fee", 7_500, "4"),
        ],
        "po_number": film.po_number,
        "issue_date": demo.get_date(-14),
    }
    quote = add_document(demo, "salt-orchard-quote", values)
    mark_sent(quote)
    accept_quote(quote)


def _seed_challenge(demo: Demo, film: Project) -> None:
    story_values = {"title": "Winter beauty story", "rates": COMMERCIAL_RATES}
    story = _add_production(demo, "beauty-story", "Fieldnote Magazine", story_values)
    first_values = {"hold_rank": 1, "challenge_deadline_at": demo.get_instant(1, "07:00")}
    second_values = {
        "hold_rank": 2,
        "hold_expires_at": demo.get_instant(4, "23:59"),
        "address": "Foundry Loft, 14 Front Street, Hudson",
    }
    for key, project, values in (("challenged-hold", film, first_values), ("second-hold", story, second_values)):
        _add_day(demo, key, project, CHALLENGED_DAY_OFFSET, {"status": BookingStatus.REQUESTED, **values})
