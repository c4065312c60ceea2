"""A business with a marker in every private field, and every public address that it has.

A new private field is a name in PRIVATE_FIELDS; a new kind of record also needs `make_markers` where it is created.
A new public page is a line in `list_public_urls`.
"""

from urllib.parse import urlsplit

from tests.support.artist import BOOKING_DATE, make_instant
from tests.support.bridal import create_party, create_project, create_timeline, share_party_link, share_timeline
from tests.support.calendar_feed import create_feed_url
from tests.support.documents import create_document, create_sent_document, link_to_booking, record_payment
from tests.support.expenses import create_expense
from tests.support.forms import (
    SIGNATURE,
    create_contract_template,
    create_form_template,
    get_public_path,
    send_paperwork,
    send_template,
    submit_step,
)
from tests.support.looks import FOUNDATION, create_look, create_patch_test
from tests.support.media import create_photo, create_portfolio_item
from tests.support.public_page import PublicPage
from tests.support.stripe import open_invoice_session
from tests.support.travel import create_zone

MARKER_PREFIX = "zqmarker"
PRIVATE_FIELDS = {
    "answers": ("allergies", "other"),
    "bookings": ("access_notes", "notes"),
    "clients": ("access_notes", "allergies", "preferences", "private_notes", "skin_notes", "skin_type", "undertone"),
    "expenses": ("description",),
    "looks": ("notes",),
    "party_members": ("allergies",),
    "patch_tests": ("notes", "product", "site"),
    "projects": ("notes",),
}
FORM_FIELDS = [
    {"id": "allergies", "label": "Allergies", "type": "text", "profile_field": "allergies", "required": True},
    {"id": "other", "label": "Anything else", "type": "text"},
]
CONTRACT_BODY = "{client_name} {services} {location} {event_date} {total}"


def make_markers(resource):
    return {name: f"{MARKER_PREFIX}-{resource}-{name}" for name in PRIVATE_FIELDS[resource]}


class Scenario:
    """Runs every flow that sends mail or publishes a page. `responses` holds what the visitor's writes returned."""

    def __init__(self, artist, visitor, stripe):
        self.artist = artist
        self.visitor = visitor
        self.responses = []
        self.page = PublicPage(artist, visitor)
        self.zone = create_zone(artist)
        self.client = artist.create_client(**make_markers("clients"), products_used=[f"{MARKER_PREFIX}-products"])
        self.form_template = create_form_template(artist, fields=FORM_FIELDS)
        self.booking = create_party(
            artist,
            client_id=self.client["id"],
            project_id=create_project(artist, client_id=self.client["id"], **make_markers("projects"))["id"],
            status="requested",
            start_at=make_instant("14:00"),
            end_at=make_instant("16:30"),
            party_members=[{"name": name, **make_markers("party_members")} for name in ("Dana Reyes", "Elena Reyes")],
            **make_markers("bookings"),
        )
        self._book_on_page()
        self._record_look()
        self._complete_paperwork()
        self._pay_invoice()
        self._book_house_calls()
        self._share_with_party()
        self._pay_by_card(stripe)
        photo = create_photo(artist, client_id=self.client["id"], booking_id=self.booking["id"])
        create_portfolio_item(artist, photo_id=photo["id"], public=True, consent_confirmed=True)

    def list_public_urls(self):
        page, service_query = self.page, f"service_id={self.page.service['id']}"
        image_url = self.visitor.get(page.api_path).json["portfolio"][0]["image"]["url"]
        look_token = urlsplit(image_url).path.split("/")[-1]
        return [
            page.api_path,
            f"{page.api_path}/slots?{service_query}&start_date={BOOKING_DATE}&end_date={BOOKING_DATE}",
            page.path,
            f"{page.path}/location?{service_query}",
            f"{page.path}/time?{service_query}&location={self.zone['id']}",
            f"{page.path}/details?{service_query}&location=studio&start_at={make_instant('09:00')}",
            f"{page.path}/portfolio",
            f"{page.path}/portfolio/{look_token}",
            f"{page.path}/ask",
            f"{page.path}/ask/sent",
            create_feed_url(self.artist),
            self.page_booking_url,
            f"{self.page_booking_url}/calendar.ics",
            f"{self.page_booking_url}/move",
            f"{self.page_booking_url}/cancel",
            self.artist.get(f"/bookings/{self.booking['id']}/manage-link").json["url"],
            self.link["public_url"],
            f"{self.link['public_url']}/contract.pdf",
            self.contract["public_url"],
            f"{self.contract['public_url']}/pdf",
            self.submitted_form["public_url"],
            self.open_form["public_url"],
            self.invoice["public_url"],
            f"{self.invoice['public_url']}/pdf",
            self.artist.get(f"/documents/{self.invoice['id']}/preview").json["url"],
            f"{self.invoice['public_url']}/checkout",
            self.checkout_outcome_path,
            self.party_path,
            f"{self.party_path}/sent",
            self.timeline_path,
            f"{self.timeline_path}/pdf",
        ]

    def list_artist_pdf_paths(self):
        return [
            f"/looks/{self.look['id']}/pdf",
            f"/projects/{self.booking['project_id']}/continuity-book",
            f"/documents/{self.invoice['id']}/pdf",
            f"/sent-documents/{self.contract['id']}/pdf",
        ]

    def _record_look(self):
        member_id = self.booking["party_members"][0]["id"]
        products = [{**FOUNDATION, "tags": [f"{MARKER_PREFIX}-tags"]}]
        self.look = create_look(
            self.artist, self.booking, party_member_id=member_id, products=products, **make_markers("looks")
        )
        create_patch_test(self.artist, client_id=self.client["id"], **make_markers("patch_tests"))

    def _book_on_page(self):
        """The visitor has the client's name and email, so the booking joins the client's record."""
        self.artist.patch(f"/services/{self.page.service['id']}", {"intake_form_id": self.form_template["id"]})
        response = self.page.book(intake_answers={self.form_template["id"]: make_markers("answers")})
        self.page_booking_url = response.json["manage_url"]
        self.artist.patch(f"/bookings/{response.json['id']}", make_markers("bookings"))
        self.artist.post(f"/bookings/{response.json['id']}/confirm")
        move_response = self.visitor.post(f"{self.page_booking_url}/move", data={"start_at": make_instant("10:30")})
        self.responses += [response, move_response]

    def _book_house_calls(self):
        """A series in a travel zone, with an expense that is not billed."""
        series = self.artist.create("/series", {"client_id": self.client["id"]})
        values = {"client_id": self.client["id"], "series_id": series["id"], "travel_zone_id": self.zone["id"]}
        start_at = make_instant("10:00", "2027-06-16")
        self.artist.create_booking(start_at=start_at, location_type="mobile", **values, **make_markers("bookings"))
        self.artist.post(f"/series/{series['id']}/notify", {"event": "booked", "start_at": start_at})
        create_expense(self.artist, booking_id=self.booking["id"], **make_markers("expenses"))

    def _complete_paperwork(self):
        artist = self.artist
        self.link = send_paperwork(
            artist,
            self.booking,
            quote_id=create_document(artist, type="quote", deposit_percent=30, **link_to_booking(self.booking))["id"],
            contract_template_id=create_contract_template(artist, body=CONTRACT_BODY)["id"],
            form_template_id=self.form_template["id"],
            includes_deposit=True,
        )
        for data in (None, SIGNATURE, make_markers("answers")):
            self.responses.append(self.visitor.get(get_public_path(self.link)))
            submit_step(self.visitor, self.link, data)
        self.responses.append(self.visitor.get(get_public_path(self.link)))
        self.contract = artist.get(f"/sent-documents/{self.link['contract_id']}").json
        self.submitted_form = artist.get(f"/sent-documents/{self.link['form_id']}").json
        artist.post(f"/sent-documents/{self.link['form_id']}/review", {"applied_fields": ["allergies"]})
        self.open_form = send_template(artist, self.form_template, client_id=self.client["id"])

    def _share_with_party(self):
        self.timeline_path = share_timeline(self.artist, create_timeline(self.artist, self.booking))
        self.party_path = share_party_link(self.artist, self.booking)
        answer = {"name": "Elena Reyes", "answer-allergies": make_markers("answers")["allergies"]}
        self.responses.append(self.visitor.post(self.party_path, data=answer))

    def _pay_invoice(self):
        self.invoice = create_sent_document(self.artist, **link_to_booking(self.booking))
        self.artist.post(f"/documents/{self.invoice['id']}/send", {"attach_pdf": True})
        record_payment(self.artist, self.invoice, 5000)

    def _pay_by_card(self, stripe):
        stripe.connect_account(self.artist)
        invoice = create_sent_document(self.artist, **link_to_booking(self.booking))
        session_id = open_invoice_session(self.visitor, invoice)
        stripe.pay_session(session_id)
        self.checkout_outcome_path = stripe.get_success_path(session_id)
