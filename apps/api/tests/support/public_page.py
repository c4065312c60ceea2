"""A visitor of one artist's published page."""

from html.parser import HTMLParser
from urllib.parse import urlsplit

from tests.support.artist import BOOKING_DATE, make_instant

CONTACT = {"name": "Dana Reyes", "email": "dana@example.com", "phone": "518 555 0134"}


class PublicPage:
    """Publishes a 60-minute service with a 15-minute buffer, in a Saturday window from 9:00 to 12:00."""

    def __init__(self, artist, visitor):
        self.artist = artist
        self.visitor = visitor
        self.service = artist.create_service()
        artist.create_window()
        artist.patch("/business", {"published": True})
        self.api_path = f"/public/{artist.business['slug']}"
        self.path = f"/book/{artist.business['slug']}"

    def get_slots(self, **query):
        defaults = {"service_id": self.service["id"], "start_date": BOOKING_DATE, "end_date": BOOKING_DATE}
        return self.visitor.get(f"{self.api_path}/slots", query_string={**defaults, **query})

    def build_body(self, time="09:00", **values):
        defaults = {"service_ids": [self.service["id"]], "client": CONTACT, "policies_accepted": True}
        return {**defaults, "start_at": make_instant(time), **values}

    def book(self, time="09:00", headers=None, **values):
        return self.visitor.post(f"{self.api_path}/book", json=self.build_body(time, **values), headers=headers)

    def create_booking(self, time="09:00", **values):
        """Return the booking as the artist sees it, with its `manage_path`."""
        result = self.book(time, **values).json
        return {**self.artist.get(f"/bookings/{result['id']}").json, "manage_path": urlsplit(result["manage_url"]).path}

    def open_step(self, step, **query):
        return self.visitor.get(f"{self.path}/{step}", query_string={"service_id": self.service["id"], **query})

    def fill_details(self, time="09:00", **query):
        """Return the fields of the details form, as a visitor would submit it."""
        return {**read_inputs(self.open_step("details", start_at=make_instant(time), **query)), **CONTACT}

    def list_bookings(self):
        return self.artist.get("/bookings").json["items"]


def list_elements(response, tag):
    """Return the attributes of each `tag` element of an HTML response."""
    elements = []
    parser = HTMLParser()
    parser.handle_starttag = lambda name, attributes: elements.append(dict(attributes)) if name == tag else None
    parser.feed(response.text)
    return elements


def read_inputs(response):
    return {element["name"]: element["value"] for element in list_elements(response, "input")}


def list_offered_times(response):
    return [element["value"] for element in list_elements(response, "input") if element["type"] == "radio"]
