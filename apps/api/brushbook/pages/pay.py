"""P3: the page of a quote or an invoice."""

from flask import Response, redirect, render_template, request, url_for
from marshmallow import Schema, ValidationError
from sqlalchemy import select
from werkzeug.wrappers import Response as RedirectResponse

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.card_payments.payables import list_target_amounts
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.documents.lifecycle import answer_quote, get_document_by_token_or_404, mark_viewed
from brushbook.documents.models import Document
from brushbook.documents.pdf import get_pdf_filename, render_document_pdf
from brushbook.documents.preview import get_previewed_document_or_404
from brushbook.documents.statuses import DocumentStatus
from brushbook.documents.view import build_document_view
from brushbook.errors import InvalidFieldError
from brushbook.pages.blueprint import PageBlueprint, allow_framing
from brushbook.pdf.renderer import build_pdf_response
from brushbook.web.fields import Text
from brushbook.web.rate_limits import limit_by_address_and_account

MAX_REASON_LENGTH = 2000

blueprint = PageBlueprint("document_page", __name__, url_prefix="/pay")
limit_by_address_and_token = limit_by_address_and_account("60/hour", "30/hour", lambda: request.path)


class DeclineFormSchema(Schema):
    reason = Text(MAX_REASON_LENGTH)


@blueprint.get("/<token>")
def show_document(token: str) -> str:
    document = get_document_by_token_or_404(token)
    mark_viewed(document)
    return _render_page(document, token)


@blueprint.get("/preview/<token>")
def preview_document(token: str) -> str:
    allow_framing()
    return _render_page(get_previewed_document_or_404(token), token=None)


@blueprint.get("/<token>/pdf")
@limit_by_address_and_token
def download_document(token: str) -> Response:
    document = get_document_by_token_or_404(token)
    return build_pdf_response(render_document_pdf(document), get_pdf_filename(document))


@blueprint.post("/<token>/accept")
@limit_by_address_and_token
def accept_quote(token: str) -> RedirectResponse:
    return _answer_and_redirect(token, DocumentStatus.ACCEPTED, reason="")


@blueprint.post("/<token>/decline")
@limit_by_address_and_token
def decline_quote(token: str) -> RedirectResponse:
    return _answer_and_redirect(token, DocumentStatus.DECLINED, read_decline_reason())


def read_decline_reason() -> str:
    try:
        form = DeclineFormSchema().load({"reason": request.form.get("reason", "").replace("\r\n", "\n")})
    except ValidationError as error:
        raise InvalidFieldError("reason", f"Must be text of at most {MAX_REASON_LENGTH} characters.") from error
    return str(form["reason"]).strip()


def _answer_and_redirect(token: str, answer: DocumentStatus, reason: str) -> RedirectResponse:
    """A quote that is no longer open is left as it is; its page says why."""
    quote = get_document_by_token_or_404(token)
    lock_business(quote.business)
    db.session.refresh(quote)
    if not quote.is_invoice and quote.status is DocumentStatus.SENT:
        answer_quote(quote, answer, reason)
    return redirect(url_for(".show_document", token=token), 303)


def _is_job_completed(document: Document) -> bool:
    statuses = db.session.scalars(select(Booking.status).where(Booking.id.in_(document.booking_ids)))
    return set(statuses) == {BookingStatus.COMPLETED}


def _render_page(document: Document, token: str | None) -> str:
    """Without `token` the page is a preview, on which nothing can be done."""
    return render_template(
        "pay/document.html",
        business=document.business,
        document=document,
        view=build_document_view(document),
        token=token,
        is_job_completed=_is_job_completed(document),
        card_amounts=list_target_amounts(document),
        max_reason_length=MAX_REASON_LENGTH,
    )
