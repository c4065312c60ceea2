"""The one link: /manage/<token> shows the first step that is not done."""

from uuid import UUID

from flask import Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from brushbook.card_payments.payables import list_target_amounts
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.documents import lifecycle
from brushbook.documents.settings import get_invoice_settings
from brushbook.documents.statuses import DocumentStatus
from brushbook.documents.view import build_document_view
from brushbook.errors import NotFoundError
from brushbook.forms import completion
from brushbook.forms.answers import InvalidAnswersError
from brushbook.forms.links import CLOSED_STATUSES, Step, StepKind, find_current_step, find_link_by_token, list_steps
from brushbook.forms.models import PaperworkLink
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.pay import MAX_REASON_LENGTH, read_decline_reason
from brushbook.pages.sign import (
    build_contract_response,
    complete_document,
    limit_by_address_and_path,
    render_document_page,
)
from brushbook.payments.deposits import get_booking_deposit

blueprint = PageBlueprint("paperwork", __name__, url_prefix="/manage")


def render_paperwork_page(token: str) -> str | None:
    link = find_link_by_token(token)
    if link is None:
        return None
    link.viewed_at = link.viewed_at or get_now()
    return _render_current_step(link, {})


@blueprint.post("/<token>/quote/<uuid:quote_id>/<any(accepted, declined):answer>")
@limit_by_address_and_path
def answer_quote(token: str, quote_id: UUID, answer: str) -> ResponseReturnValue:
    reason = read_decline_reason()
    link = _lock_link(token)
    quote = link.quote
    if _find_open_step(link) and quote and quote.id == quote_id and quote.status is DocumentStatus.SENT:
        lifecycle.answer_quote(quote, DocumentStatus(answer), reason)
    return _redirect_to_current_step(token)


@blueprint.post("/<token>/documents/<uuid:document_id>")
@limit_by_address_and_path
def submit_document(token: str, document_id: UUID) -> ResponseReturnValue:
    """A post for anything but the current step, such as a contract that has been replaced, changes nothing."""
    link = _lock_link(token)
    step = _find_open_step(link)
    if step is not None and step.sent_document is not None and step.sent_document.id == document_id:
        try:
            complete_document(step.sent_document)
        except InvalidAnswersError as error:
            return _render_current_step(link, error.field_errors), 422
    return _redirect_to_current_step(token)


@blueprint.get("/<token>/contract.pdf")
@limit_by_address_and_path
def download_contract(token: str) -> Response:
    contract = get_link_or_404(token).contract
    if contract is None or not contract.is_complete:
        raise NotFoundError("The link has no signed contract")
    return build_contract_response(contract)


def get_link_or_404(token: str) -> PaperworkLink:
    link = find_link_by_token(token)
    if link is None:
        raise NotFoundError("No paperwork link has this token")
    return link


def _lock_link(token: str) -> PaperworkLink:
    # Read the body first, so that a slow connection does not hold the lock.
    request.get_data(parse_form_data=True)
    lock_business(get_link_or_404(token).business)
    db.session.expire_all()
    return get_link_or_404(token)


def _find_open_step(link: PaperworkLink) -> Step | None:
    return None if link.booking.status in CLOSED_STATUSES else find_current_step(list_steps(link))


def _redirect_to_current_step(token: str) -> ResponseReturnValue:
    return redirect(url_for("manage.show_page", token=token), 303)


def _render_current_step(link: PaperworkLink, errors: dict[str, str]) -> str:
    steps = list_steps(link)
    is_closed = link.booking.status in CLOSED_STATUSES
    step = None if is_closed else find_current_step(steps)
    context: dict[str, object] = {"link": link, "steps": steps, "current_step": step}
    if step is None:
        return render_template("paperwork/summary.html", business=link.business, is_closed=is_closed, **context)
    if step.sent_document is not None:
        completion.mark_viewed(step.sent_document)
        action_url = url_for("paperwork.submit_document", token=link.public_token, document_id=step.sent_document.id)
        return render_document_page(step.sent_document, action_url, errors, **context)
    if step.kind is StepKind.QUOTE and link.quote is not None:
        lifecycle.mark_viewed(link.quote)
        return render_template(
            "paperwork/quote.html",
            business=link.business,
            view=build_document_view(link.quote),
            max_reason_length=MAX_REASON_LENGTH,
            **context,
        )
    return _render_deposit_step(link, context)


def _render_deposit_step(link: PaperworkLink, context: dict[str, object]) -> str:
    return render_template(
        "paperwork/deposit.html",
        business=link.business,
        deposit=get_booking_deposit(link.booking),
        card_amounts=list_target_amounts(link.booking),
        payment_instructions=get_invoice_settings(link.business).payment_instructions,
        **context,
    )
