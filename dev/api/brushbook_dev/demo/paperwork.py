from datetime import timedelta

from brushbook.bookings.models import Booking
from brushbook.documents.models import Document
from brushbook.forms.answers import load_answers
from brushbook.forms.completion import Signature, sign_contract, store_answers
from brushbook.forms.links import send_paperwork
from brushbook.forms.models import SentDocument, Template
from brushbook.forms.operations import send_template
from brushbook.forms.review import review_form
from brushbook.forms.starters import load_starters
from brushbook.forms.templates import create_template
from brushbook.sync.edits import Values
from brushbook_dev.demo.context import Demo

STARTER_IDS = ("bridal-contract", "editorial-contract", "freelance-contract", "bridal-intake", "freelance-intake")
USER_AGENT = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) Version/18.5 Mobile Safari/604.1"
BRIDE_ANSWERS = {
    "allergies": "Latex",
    "skin_type": "Combination",
    "look": "Soft and glowing, with a rose lip",
    "extras": ["False lashes", "Touch-up kit"],
    "photographer": "10:30",
    "photo_consent": True,
}
TRIAL_ANSWERS = {
    "allergies": "Lanolin, and most fragranced primers",
    "skin_type": "Dry",
    "look": "Classic: a soft wing and a red lip",
    "extras": ["False lashes"],
    "photo_consent": True,
}


def seed_paperwork(demo: Demo) -> None:
    for starter in load_starters():
        if starter["id"] in STARTER_IDS:
            values = {name: starter[name] for name in ("type", "title", "body", "fields")}
            demo.register_record(starter["id"], create_template(demo.business, values))

    signed_contract = _add_sent_document(demo, "signed", "bridal-contract", "wedding", day_offset=-10)
    sign_contract(signed_contract, Signature("Dana Reyes", "203.0.113.24", USER_AGENT))
    signed_contract.signed_at = signed_contract.sent_at + timedelta(minutes=32)
    signed_contract.viewed_at = signed_contract.sent_at + timedelta(minutes=25)
    signed_contract.copy_due_at = None
    review_form(_add_submitted_form(demo, "reviewed", "wedding", BRIDE_ANSWERS, day_offset=-10), [])
    _add_submitted_form(demo, "unreviewed", "amara-trial", TRIAL_ANSWERS, day_offset=-1)
    _add_sent_document(demo, "unsigned", "bridal-contract", "amara-wedding", day_offset=-2)
    _add_sent_document(demo, "unanswered", "freelance-intake", "sofia-upcoming", day_offset=-1)

    link_values = {
        "booking_id": demo.get_record(Booking, "quote-request").id,
        "quote_id": demo.get_record(Document, "open-quote").id,
        "contract_template_id": demo.get_record(Template, "editorial-contract").id,
        "form_template_id": demo.get_record(Template, "freelance-intake").id,
        "includes_deposit": True,
    }
    demo.register_record("link", send_paperwork(demo.business, link_values))


def _add_sent_document(demo: Demo, key: str, template_key: str, booking_key: str, day_offset: int) -> SentDocument:
    booking = demo.get_record(Booking, booking_key)
    values = {
        "template_id": demo.get_record(Template, template_key).id,
        "client_id": booking.client_id,
        "booking_id": booking.id,
        "channel": "link",
    }
    document = demo.register_record(key, send_template(demo.business, values))
    document.created_at = document.sent_at = demo.get_instant(day_offset, "10:00")
    document.sent_to = booking.client.email
    return document


def _add_submitted_form(demo: Demo, key: str, booking_key: str, answers: Values, day_offset: int) -> SentDocument:
    form = _add_sent_document(demo, key, "bridal-intake", booking_key, day_offset)
    store_answers(form, load_answers(form.fields, answers))
    form.viewed_at = form.sent_at + timedelta(minutes=35)
    form.submitted_at = form.sent_at + timedelta(minutes=41)
    return form
