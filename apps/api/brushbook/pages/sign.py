"""P2: the page on which a client signs a contract or fills in a form."""

from flask import Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.forms import completion
from brushbook.forms.answers import InvalidAnswersError
from brushbook.forms.completion import Signature, get_sent_document_by_token_or_404
from brushbook.forms.models import SentDocument
from brushbook.forms.pdf import get_contract_filename, render_contract_pdf
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.form_inputs import read_answers
from brushbook.pdf.renderer import build_pdf_response
from brushbook.web.fields import MAX_NAME_LENGTH, Name
from brushbook.web.rate_limits import limit_by_address_and_account

MAX_USER_AGENT_LENGTH = 500
CONSENT_VALUES = ("on", "true", "1", "yes")

blueprint = PageBlueprint("sign", __name__, url_prefix="/sign")
limit_by_address_and_path = limit_by_address_and_account("60/hour", "30/hour", lambda: request.path)


@blueprint.get("/<token>")
def show_document(token: str) -> str:
    document = get_sent_document_by_token_or_404(token)
    completion.mark_viewed(document)
    return render_document_page(document, request.path, {})


@blueprint.post("/<token>")
@limit_by_address_and_path
def submit_document(token: str) -> ResponseReturnValue:
    # Read the body first, so that a slow connection does not hold the lock.
    request.get_data(parse_form_data=True)
    lock_business(get_sent_document_by_token_or_404(token).business)
    db.session.expire_all()
    document = get_sent_document_by_token_or_404(token)
    try:
        complete_document(document)
    except InvalidAnswersError as error:
        return render_document_page(document, request.path, error.field_errors), 422
    return redirect(url_for(".show_document", token=token), 303)


@blueprint.get("/<token>/pdf")
@limit_by_address_and_path
def download_contract(token: str) -> Response:
    return build_contract_response(get_sent_document_by_token_or_404(token))


def build_contract_response(contract: SentDocument) -> Response:
    return build_pdf_response(render_contract_pdf(contract), get_contract_filename(contract))


def complete_document(document: SentDocument) -> None:
    """Sign or submit `document` with the posted values, or raise `InvalidAnswersError`."""
    if document.is_contract:
        completion.sign_contract(document, _read_signature())
    else:
        completion.submit_form(document, read_answers(document.fields, prefix=""))


def render_document_page(document: SentDocument, action_url: str, errors: dict[str, str], **context: object) -> str:
    """The page shows only what this request posted: never stored answers or profile data."""
    return render_template(
        "sign/contract.html" if document.is_contract else "sign/form.html",
        business=document.business,
        document=document,
        action_url=action_url,
        answers=read_answers(document.fields, prefix=""),
        errors=errors,
        consent_text=completion.CONSENT_TEXT,
        **context,
    )


def _read_signature() -> Signature:
    name, field_errors = "", {}
    try:
        name = Name().deserialize(request.form.get("signature_name", ""))
    except ValidationError:
        field_errors["signature_name"] = f"Type your full name, in up to {MAX_NAME_LENGTH} characters."
    if request.form.get("consent", "").lower() not in CONSENT_VALUES:
        field_errors["consent"] = "Tick this box to sign."
    if field_errors:
        raise InvalidAnswersError(field_errors)
    return Signature(name, request.remote_addr or "", request.user_agent.string[:MAX_USER_AGENT_LENGTH])
