from datetime import datetime

from werkzeug.utils import secure_filename

from brushbook.businesses.models import Business
from brushbook.errors import NotFoundError
from brushbook.formatting import format_date
from brushbook.forms.models import SentDocument
from brushbook.pdf.renderer import render_pdf


def render_contract_pdf(contract: SentDocument) -> bytes:
    if not contract.is_contract:
        # Answers are private, so a form has no PDF.
        raise NotFoundError(f"SentDocument id={contract.id} has type={contract.type} and no PDF")
    return render_pdf("pdf/contract.html", contract.business, document=contract, evidence=_list_evidence(contract))


def get_contract_filename(contract: SentDocument) -> str:
    return f"{secure_filename(contract.title)[:80] or 'Agreement'}.pdf"


def _list_evidence(contract: SentDocument) -> list[tuple[str, str | None]]:
    if contract.signed_at is None:
        return []
    business = contract.business
    return [
        ("Consent", contract.consent_text),
        ("Link sent to", contract.sent_to or f"Shared by {contract.business_name}"),
        ("Sent", _format_timestamp(contract.sent_at, business)),
        ("Viewed", _format_timestamp(contract.viewed_at or contract.signed_at, business)),
        ("Signed", _format_timestamp(contract.signed_at, business)),
        ("IP address", contract.signer_ip),
        ("Browser", contract.signer_user_agent),
        ("SHA-256 of the text", contract.body_sha256),
    ]


def _format_timestamp(instant: datetime, business: Business) -> str:
    return f"{format_date(instant, business)}, {instant.astimezone(business.zone):%H:%M:%S (UTC%z)}"
