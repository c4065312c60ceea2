"""Factories for looks, patch tests and application plans."""

FOUNDATION = {"area": "skin", "name": "Satin foundation", "brand": "Aurelle", "shade": "Amber 34", "color": "#C89565"}
PLAN_TIMES = {
    "on_set_min": 480,
    "wrap_min": 1140,
    "setup_min": 30,
    "application_min": 180,
    "wardrobe_min": 20,
    "removal_min": 45,
}


def create_look(artist, booking=None, **values):
    booking = booking or artist.create_booking(allow_conflict=True)
    return artist.create("/looks", {"booking_id": booking["id"], "products": [FOUNDATION], **values})


def create_patch_test(artist, **values):
    if "client_id" not in values:
        values["client_id"] = artist.create_client()["id"]
    defaults = {"product": "Prosthetic adhesive", "tested_on": "2027-06-01", "result": "passed"}
    return artist.create("/patch-tests", {**defaults, **values})


def create_application_plan(artist, booking=None, **values):
    booking = booking or artist.create_booking(allow_conflict=True)
    return artist.create("/application-plans", {"booking_id": booking["id"], **PLAN_TIMES, **values})
