from brushbook.bookings.models import Booking, PartyMember
from brushbook.bookings.operations import update_booking
from brushbook.clients.models import Client
from brushbook.inquiries.operations import submit_inquiry
from brushbook.party.operations import share_link, submit_answer
from brushbook.party.settings import update_bridal_settings
from brushbook.projects.models import ProjectKind
from brushbook.projects.operations import create_project
from brushbook.services.models import Service
from brushbook.sync.edits import Edit, Values
from brushbook.timelines.operations import create_timeline, share_timeline
from brushbook_dev.demo.context import Demo

MEMBER_DETAILS: dict[str, Values] = {
    "Dana Reyes": {"role": "Bride"},
    "Elena Reyes": {"role": "Mother of the bride", "phone": "+15185550177", "ready_by_min": 9 * 60 + 30},
    "Priya Nair": {"role": "Maid of honor", "phone": "+15185550129", "email": "priya.nair@example.com"},
    "Tess Moreau": {"role": "Bridesmaid"},
    "Camille Ito": {"role": "Bridesmaid"},
    "Zuri Bell": {"role": "Bridesmaid"},
}
# Member, artist_index, offset_min and duration_min, as the app plans them.
PLAN = (
    ("Elena Reyes", 0, -195, 45),
    ("Priya Nair", 0, -150, 45),
    ("Dana Reyes", 0, -105, 90),
    ("Tess Moreau", 1, -195, 45),
    ("Camille Ito", 1, -150, 45),
    ("Zuri Bell", 1, -105, 45),
)


def seed_bridal(demo: Demo) -> None:
    settings = {
        "bride_service_id": demo.get_record(Service, "Bridal makeup").id,
        "party_service_id": demo.get_record(Service, "Party makeup").id,
        "minimum_cents": 60_000,
        "early_start_fee_cents": 5_000,
        "extra_artist_fee_cents": 10_000,
    }
    update_bridal_settings(demo.business, settings, Edit())
    _seed_projects(demo)
    wedding = demo.get_record(Booking, "wedding")
    for name, details in MEMBER_DETAILS.items():
        # The long-name variant of the demo appends a suffix to each name.
        member = next(member for member in wedding.party_members if member.name.startswith(name))
        for attribute, value in details.items():
            setattr(member, attribute, value)
        demo.register_record(name, member)
    _seed_timeline(demo, wedding)
    _seed_party_answers(demo, wedding)
    _seed_inquiries(demo)


def _seed_projects(demo: Demo) -> None:
    _add_project(demo, "Dana Reyes", {"dana-consultation": "", "dana-trial": "", "wedding": "Wedding morning"})
    _add_project(demo, "Hana Kobayashi", {"hana-trial": "", "hana-wedding": ""})
    _add_project(demo, "Amara Whitfield", {"amara-trial": "", "amara-wedding": ""})


def _add_project(demo: Demo, client_name: str, title_by_booking_key: dict[str, str]) -> None:
    values = {"client_id": demo.get_record(Client, client_name).id, "title": f"{client_name}’s wedding"}
    project = demo.register_record(client_name, create_project(demo.business, values, Edit()))
    for key, title in title_by_booking_key.items():
        update_booking(demo.get_record(Booking, key), {"project_id": project.id, "title": title}, Edit())


def _seed_timeline(demo: Demo, wedding: Booking) -> None:
    shared = {"party_member_id": None, "artist_index": None, "duration_min": 15}
    person_entries = [
        {
            "type": "person",
            "party_member_id": str(demo.get_record(PartyMember, name).id),
            "artist_index": artist_index,
            "offset_min": offset_min,
            "duration_min": duration_min,
        }
        for name, artist_index, offset_min, duration_min in PLAN
    ]
    values = {
        "booking_id": wedding.id,
        "artist_names": ["Maren", "Jo"],
        "setup_min": 15,
        "touch_up_min": 15,
        "earliest_arrival_min": 5 * 60,
        "ceremony_min": 13 * 60,
        "entries": [
            {"type": "setup", "offset_min": -210, **shared},
            *person_entries,
            {"type": "touch_ups", "offset_min": -15, **shared},
        ],
    }
    demo.register_record("wedding", share_timeline(create_timeline(demo.business, values)))


def _seed_party_answers(demo: Demo, wedding: Booking) -> None:
    link = share_link(wedding, None)
    matched_answer = submit_answer(
        link, "Priya", "", {"allergies": "Lanolin", "skin_type": "Dry", "look": "Warm bronze eyes and a nude lip."}
    )
    matched_answer.party_member_id = demo.get_record(PartyMember, "Priya Nair").id
    submit_answer(
        link, "Cami", "518 555 0163", {"allergies": "None", "skin_type": "Oily", "look": "Natural, with winged liner."}
    )


def _seed_inquiries(demo: Demo) -> None:
    wedding = {
        "kind": ProjectKind.WEDDING,
        "name": "Nina Castell",
        "email": "nina.castell@example.com",
        "phone": "+15185550191",
        "date": demo.get_date(153),
        "ready_by_min": 13 * 60,
        "headcount": 7,
        "venue": "Hollow Oak Farm, Ghent",
        "message": "Me, four bridesmaids and both mothers. I’d love something soft and glowing.",
    }
    shoot = {
        "kind": ProjectKind.PRODUCTION,
        "name": "Theo Lindqvist",
        "email": "theo@lindqvist.example",
        "date": demo.get_date(20),
        "ready_by_min": 10 * 60,
        "headcount": 2,
        "venue": "Foundry Loft, Hudson",
        "message": "A knitwear lookbook with two models. Clean skin, one change at midday.",
    }
    demo.register_record("wedding", submit_inquiry(demo.business, wedding))
    demo.register_record("shoot", submit_inquiry(demo.business, shoot))
