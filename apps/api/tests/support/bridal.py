"""Factories for projects, parties, timelines and inquiries."""

from urllib.parse import urlsplit
from uuid import uuid4

from tests.support.artist import make_instant

INQUIRY_FORM = {
    "name": "Nina Castell",
    "email": "nina@example.com",
    "date": "2027-09-18",
    "ready_by": "13:00",
    "headcount": "7",
    "venue": "Hollow Oak Farm",
    "message": "Soft and glowing, please.",
}


def create_project(artist, **values):
    if "client_id" not in values:
        values["client_id"] = artist.create_client()["id"]
    return artist.create("/projects", {"title": "Reyes wedding", **values})


def create_party(artist, **values):
    """Create a booking that is ready by 13:00, for Dana and Tess."""
    members = [
        {"id": str(uuid4()), "name": "Dana Reyes", "role": "Bride"},
        {"id": str(uuid4()), "name": "Tess Moreau", "role": "Bridesmaid"},
    ]
    times = {"start_at": make_instant("10:30"), "end_at": make_instant("13:00")}
    defaults = {"kind": "party", "party_members": members, "items": [], "allow_conflict": True, **times}
    return artist.create_booking(**{**defaults, **values})


def make_entry(entry_type, offset_min, duration_min, member=None, artist_index=0):
    return {
        "type": entry_type,
        "party_member_id": member and member["id"],
        "artist_index": artist_index,
        "offset_min": offset_min,
        "duration_min": duration_min,
    }


def create_timeline(artist, booking=None, **values):
    """Plan set-up at 10:30, the second member at 10:45, the first at 11:30 and touch-ups at 12:45."""
    booking = booking or create_party(artist)
    bride, bridesmaid = booking["party_members"]
    entries = [
        make_entry("setup", -150, 15, artist_index=None),
        make_entry("person", -135, 45, bridesmaid),
        make_entry("person", -90, 75, bride),
        make_entry("touch_ups", -15, 15, artist_index=None),
    ]
    body = {"booking_id": booking["id"], "artist_names": ["Maren"], "entries": entries}
    return artist.create("/timelines", {**body, **values})


def share_timeline(artist, timeline):
    """Return the path of the live link."""
    return urlsplit(artist.post(f"/timelines/{timeline['id']}/share").json["public_url"]).path


def share_party_link(artist, booking, **values):
    """Return the path of the party link."""
    return urlsplit(artist.post(f"/bookings/{booking['id']}/party-link", values).json["url"]).path


def list_party_answers(artist, booking):
    return artist.get(f"/party-answers?booking_id={booking['id']}").json["items"]


def create_party_answer(artist, booking=None, name="Tess"):
    booking = booking or create_party(artist)
    artist.post(share_party_link(artist, booking), data={"name": name, "answer-allergies": "Lanolin"})
    return list_party_answers(artist, booking)[-1]


def publish_inquiry_form(artist):
    """Return the path of the "Ask about a date" page."""
    artist.create_service()
    artist.create_window()
    artist.patch("/business", {"published": True})
    return f"/book/{artist.business['slug']}/ask"


def create_inquiry(artist, **values):
    artist.post(publish_inquiry_form(artist), data={**INQUIRY_FORM, **values})
    return artist.get("/inquiries").json["items"][-1]
