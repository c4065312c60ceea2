from brushbook.application_plans.operations import create_application_plan
from brushbook.bookings.models import Booking, BookingKind, LocationType
from brushbook.bookings.operations import update_booking
from brushbook.clients.models import Client
from brushbook.looks.models import FaceArea, Look
from brushbook.looks.operations import create_look
from brushbook.media.models import PhotoAngle
from brushbook.media.photos import create_photo
from brushbook.patch_tests.models import PatchTestResult
from brushbook.patch_tests.operations import create_patch_test
from brushbook.projects.models import ProjectKind
from brushbook.projects.operations import create_project
from brushbook.sync.edits import Edit, Values
from brushbook_dev.demo.bookings import add_booking
from brushbook_dev.demo.context import Demo
from brushbook_dev.demo.photos import add_portrait
from brushbook_dev.demo.productions import FILM_RATES

# Area, name, shade, colour, and the regions that it colours.
Product = tuple[FaceArea, str, str, str | None, tuple[str, ...]]

SKIN, LIPS = ("skin",), ("lip_upper", "lip_lower")
BROWS, LIDS, CREASES, CHEEKS = ((f"{name}_left", f"{name}_right") for name in ("brow", "lid", "crease", "cheek"))
ESPRESSO_BROWS: Product = (FaceArea.BROWS, "Micro pencil", "Espresso", "#4A2E28", BROWS)
FILM_COMPANY = "Northlight Pictures"

SOFT_BRONZE: tuple[Product, ...] = (
    (FaceArea.SKIN, "Satin foundation", "Amber 34", "#C89565", SKIN),
    (FaceArea.EYES, "Cream shadow", "Bronze", "#A36F3F", LIDS + CREASES),
    (FaceArea.LINER, "Latex-free lash glue", "Clear", None, ()),
    (FaceArea.CHEEKS, "Liquid blush", "Peach", "#F0A582", CHEEKS),
    (FaceArea.LIPS, "Matte lipstick", "Rosewood", "#9C4A43", LIPS),
)
GILDED_EVENING: tuple[Product, ...] = (
    (FaceArea.SKIN, "Serum foundation", "Espresso 52", "#6E4128", SKIN),
    (FaceArea.BROWS, "Brow gel", "Soft Black", "#1C1719", BROWS),
    (FaceArea.EYES, "Loose pigment", "Old Gold", "#CFA24C", LIDS),
    (FaceArea.CHEEKS, "Liquid blush", "Berry", "#8B2950", CHEEKS),
    (FaceArea.LIPS, "Lip lacquer", "Wine", "#5E1D2E", LIPS),
)
CLASSIC_RED: tuple[Product, ...] = (
    (FaceArea.SKIN, "Satin foundation", "Porcelain 04", "#F6E0D0", SKIN),
    (FaceArea.EYES, "Cream shadow", "Taupe", "#8C7568", CREASES),
    (FaceArea.CHEEKS, "Powder blush", "Petal", "#EDB0B0", CHEEKS),
    (FaceArea.LIPS, "Matte lipstick", "True Red", "#BC1F2D", LIPS),
)
HARBOR_BALL: tuple[Product, ...] = (
    (FaceArea.SKIN, "Satin foundation", "Amber 34", "#DCAE88", SKIN),
    ESPRESSO_BROWS,
    (FaceArea.EYES, "Cream shadow", "Lagoon", "#38877F", LIDS),
    (FaceArea.EYES, "Cream shadow", "Ink", "#223B46", CREASES),
    (FaceArea.CHEEKS, "Liquid blush", "Terracotta", "#CF6C55", CHEEKS),
    (FaceArea.LIPS, "Matte lipstick", "Rosewood", "#9C4A43", LIPS),
)
# Title, scenes, shade and colour of the wound on each story day.
WOUND_STAGES = (
    ("fresh cut", ["31", "32"], "Fresh blood", "#A3141B"),
    ("bruised", ["40-43"], "New bruise", "#74355E"),
    ("healing", ["57A"], "Old bruise", "#A9A04C"),
)
WOUND_DAY_OFFSET = 24
WOUND_PLAN = {
    "on_set_min": 8 * 60,
    "wrap_min": 19 * 60,
    "setup_min": 30,
    "application_min": 180,
    "wardrobe_min": 20,
    "removal_min": 45,
    "patch_test_lead_h": 48,
}


def seed_looks(demo: Demo) -> None:
    trial_values = {"title": "Soft bronze", "notes": "Wants the lip a touch deeper on the day."}
    _add_look(demo, "dana-trial", SOFT_BRONZE, trial_values)
    _add_look(demo, "imani-past", GILDED_EVENING, {"title": "Gilded evening"})
    _add_look(demo, "bridget-past", CLASSIC_RED, {"title": "Classic red"})
    _seed_isolde(demo)
    _seed_wound_effect(demo)


def _add_look(demo: Demo, booking_key: str, products: tuple[Product, ...], values: Values) -> Look:
    """The look has its booking's key, and belongs to the first party member if there is one."""
    booking = demo.get_record(Booking, booking_key)
    look_values = {
        "booking_id": booking.id,
        "party_member_id": next((member.id for member in booking.party_members), None),
        "products": [
            {"area": area, "name": name, "shade": shade, "color": color} for area, name, shade, color, _ in products
        ],
        **values,
        "face_colors": {region: color for *_, color, regions in products for region in regions}
        | values.get("face_colors", {}),
    }
    return demo.register_record(booking_key, create_look(demo.business, look_values, Edit()))


def _add_patch_test(demo: Demo, performer: str, product: str, day_offset: int, result: PatchTestResult) -> None:
    person = {"client_id": demo.get_record(Client, FILM_COMPANY).id, "member_name": performer}
    values = {"product": product, "site": "Inner forearm", "tested_on": demo.get_date(day_offset), "result": result}
    create_patch_test(demo.business, {**person, **values})


def _seed_isolde(demo: Demo) -> None:
    held_day = demo.get_record(Booking, "production")
    if not held_day.party_members:
        update_booking(held_day, {"party_members": [{"name": "Anika Rao"}]}, Edit())
    _add_patch_test(demo, "Anika Rao", "Cream shadow", -9, PatchTestResult.PASSED)
    values = {
        "title": "harbor ball",
        "character": "Isolde",
        "look_number": "2",
        "story_day": "4",
        "face_colors": {"hair": "#8C7568"},
        "continuity_notes": "Wing ends level with the tail of the brow. The lip wears off from scene 22.",
    }
    reference = _add_look(demo, "salt-orchard-wrapped", HARBOR_BALL, {**values, "scenes": ["12", "13"]})
    _add_look(demo, "production", HARBOR_BALL, {**values, "scenes": ["14", "15", "22"]})
    photo_values = {"booking_id": reference.booking_id, "party_member_id": reference.party_member_id}
    photo_values |= {"media_id": add_portrait(demo, "teal").id}
    create_photo(demo.business, {**photo_values, "angle": PhotoAngle.FRONT}, Edit(reference.visit_at))


def _seed_wound_effect(demo: Demo) -> None:
    project_values = {"kind": ProjectKind.PRODUCTION, "title": "Low Tide", "rates": FILM_RATES}
    client_id = demo.get_record(Client, FILM_COMPANY).id
    project = create_project(demo.business, {**project_values, "client_id": client_id}, Edit())
    demo.register_record("low-tide", project)
    _add_patch_test(demo, "Jonah Reed", "Acrylic adhesive", -5, PatchTestResult.FAILED)
    _add_patch_test(demo, "Jonah Reed", "Silicone adhesive", -3, PatchTestResult.PASSED)

    for index, (title, scenes, shade, color) in enumerate(WOUND_STAGES):
        key, day_number = f"low-tide-{index + 1}", str(index + 1)
        day_values = {
            "kind": BookingKind.PRODUCTION,
            "project_id": project.id,
            "start_at": demo.get_instant(WOUND_DAY_OFFSET + index, "04:10"),
            "end_at": demo.get_instant(WOUND_DAY_OFFSET + index, "19:45"),
            "location_type": LocationType.ON_SET,
            "address": "Rondout Boatyard, Kingston",
            "party_members": [{"name": "Jonah Reed"}],
            "allow_conflict": True,
            "notify_client": False,
        }
        day = add_booking(demo, key, FILM_COMPANY, day_values)
        create_application_plan(demo.business, {"booking_id": day.id, **WOUND_PLAN})
        products: tuple[Product, ...] = (
            (FaceArea.SKIN, "Matte base", "Sand 12", "#E6BE9A", SKIN),
            ESPRESSO_BROWS,
            (FaceArea.EFFECTS, "Silicone adhesive", "", None, ()),
            (FaceArea.EFFECTS, "Alcohol palette", shade, color, ("cheek_right", "crease_right", "lid_right")),
        )
        continuity = {"character": "Marlow", "look_number": day_number, "story_day": day_number, "scenes": scenes}
        _add_look(demo, key, products, {"title": title, **continuity})
