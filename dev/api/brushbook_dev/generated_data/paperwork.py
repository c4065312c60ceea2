from brushbook.bookings.models import Booking
from brushbook.forms.merging import MergeField, render_body, render_sections
from brushbook.forms.models import SentDocument, SentDocumentStatus, Template, TemplateType
from brushbook.forms.starters import load_starters
from brushbook_dev.generated_data.dataset import Dataset, Row

PAPERWORK_SHARE = 0.25
MERGE_VALUES: dict[str, str] = dict.fromkeys(MergeField, "Sample value")


def generate_paperwork(dataset: Dataset) -> None:
    """Every starter as a template, and a completed contract or form for a share of the bookings."""
    templates = [
        {
            "id": dataset.create_id(),
            "business_id": dataset.business.id,
            **{name: starter[name] for name in ("type", "title", "body", "fields")},
        }
        for starter in load_starters()
    ]
    dataset.insert_rows(Template, templates)
    bookings = [booking for booking in dataset.rows[Booking] if dataset.random.random() < PAPERWORK_SHARE]
    dataset.insert_rows(SentDocument, [_build_sent_document(dataset, booking) for booking in bookings])


def _build_sent_document(dataset: Dataset, booking: Row) -> Row:
    template = dataset.pick_row(Template)
    is_contract = template["type"] is TemplateType.CONTRACT
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "created_at": booking["start_at"],
        "template_id": template["id"],
        "client_id": booking["client_id"],
        "booking_id": booking["id"],
        "type": template["type"],
        "status": SentDocumentStatus.SIGNED if is_contract else SentDocumentStatus.SUBMITTED,
        "public_token": dataset.random.randbytes(32).hex(),
        "title": template["title"],
        "client_name": "Sample client",
        "business_name": dataset.business.name,
        "rendered_body": render_body(template["body"], MERGE_VALUES),
        "sections": render_sections(template["body"], MERGE_VALUES),
        "fields": template["fields"],
        "answers": {field["id"]: "Sample answer" for field in template["fields"]},
        "allergy_answer": None if is_contract else "Latex",
        "signed_at": booking["start_at"] if is_contract else None,
        "submitted_at": None if is_contract else booking["start_at"],
    }
