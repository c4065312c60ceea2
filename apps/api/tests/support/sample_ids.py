"""What test_isolation.py needs to call every route with valid input."""

from tests.support.activity import create_activity
from tests.support.bridal import create_inquiry, create_party, create_party_answer, create_project, create_timeline
from tests.support.documents import create_document, record_payment
from tests.support.forms import create_contract_template, create_form_template, send_paperwork, send_template
from tests.support.looks import create_application_plan, create_look, create_patch_test
from tests.support.media import create_photo, create_portfolio_item, upload_image
from tests.support.productions import RATES, create_rate_card

# Path parameter or request field: creates a record for the artist and returns it.
RECORD_FACTORIES = {
    "application_plan_id": create_application_plan,
    "activity_id": create_activity,
    "blocked_date_id": lambda artist: artist.create("/blocked-dates", {"date": "2027-06-12"}),
    "booking_id": lambda artist: artist.create_booking(allow_conflict=True),
    "bride_service_id": lambda artist: artist.create_service(),
    "client_id": lambda artist: artist.create_client(),
    "contract_template_id": create_contract_template,
    "document_id": create_document,
    "duplicate_id": lambda artist: artist.create_client(),
    "expense_id": lambda artist: artist.create("/expenses", {"unit_cost_cents": 100}),
    "extra_hours_id": lambda artist: artist.create(
        "/extra-hours", {"date": "2027-06-13", "start_min": 0, "end_min": 60}
    ),
    "form_template_id": create_form_template,
    "intake_form_id": create_form_template,
    "inquiry_id": create_inquiry,
    "logo_media_id": lambda artist: {"id": upload_image(artist)["media_id"]},
    "look_id": create_look,
    "media_id": lambda artist: {"id": upload_image(artist)["media_id"]},
    "pair_photo_id": create_photo,
    "paperwork_link_id": lambda artist: send_paperwork(artist, artist.create_booking(allow_conflict=True)),
    "party_answer_id": create_party_answer,
    "party_member_id": lambda artist: create_party(artist)["party_members"][0],
    "party_service_id": lambda artist: artist.create_service(),
    "patch_test_id": create_patch_test,
    "payer_id": lambda artist: artist.create_client(),
    "payment_id": lambda artist: record_payment(artist, create_document(artist), 100),
    "photo_id": create_photo,
    "portfolio_item_id": create_portfolio_item,
    "quote_id": lambda artist: create_document(artist, type="quote"),
    "rate_card_id": create_rate_card,
    "receipt_media_id": lambda artist: {"id": upload_image(artist)["media_id"]},
    "sent_document_id": lambda artist: send_template(artist, create_contract_template(artist)),
    "project_id": create_project,
    "series_id": lambda artist: artist.create("/series", {"client_id": artist.create_client()["id"]}),
    "service_id": lambda artist: artist.create_service(),
    "template_id": create_contract_template,
    "travel_zone_id": lambda artist: artist.create("/travel-zones", {"name": "Hudson"}),
    "timeline_id": create_timeline,
    "window_id": lambda artist: artist.create_window(),
}

# operationId: fields to add where the required fields alone do not make a valid body.
EXTRA_BODY_FIELDS = {
    "createRateCard": {"rates": RATES},
    "createBooking": {"items": [{"name": "Lashes", "duration_min": 15}], "allow_conflict": True},
}
