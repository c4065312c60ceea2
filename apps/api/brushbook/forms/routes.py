from uuid import UUID

from flask import Response

from brushbook.bookings.models import Booking
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.forms import links, operations, readiness, review, schemas, templates
from brushbook.forms.models import PaperworkLink, SentDocument, Template
from brushbook.forms.pdf import get_contract_filename, render_contract_pdf
from brushbook.forms.starters import load_starters
from brushbook.pdf.renderer import PDF_RESPONSE_SCHEMA, build_pdf_response
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.rate_limits import limit_by_address_and_account
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("forms", __name__)
limit_sending = limit_by_address_and_account("200/hour", "100/hour", lambda: str(get_current_business().id))


@blueprint.get("/templates")
@blueprint.arguments(schemas.TemplateQuerySchema, location="query")
@blueprint.response(200, schemas.TemplatePageSchema)
def list_templates(query: Values) -> Page[Template]:
    return templates.list_templates(get_current_business(), query)


@blueprint.post("/templates")
@blueprint.arguments(schemas.TemplateCreateSchema)
@blueprint.response(201, schemas.TemplateSchema)
def create_template(values: Values) -> Template:
    return templates.create_template(get_current_business(), values)


@blueprint.get("/templates/starters")
@blueprint.response(200, schemas.StarterTemplatePageSchema)
def list_starter_templates() -> Page[Values]:
    return Page(load_starters(), None)


@blueprint.post("/templates/preview")
@blueprint.arguments(schemas.TemplatePreviewRequestSchema)
@blueprint.response(200, schemas.TemplatePreviewSchema)
def preview_template(values: Values) -> Values:
    """Fill the merge fields of `body` and list those that would stop it from being sent. Stores nothing."""
    return operations.preview_body(get_current_business(), values)


@blueprint.get("/templates/<uuid:template_id>")
@blueprint.response(200, schemas.TemplateSchema)
def get_template(template_id: UUID) -> Template:
    return get_record_or_404(Template, get_current_business(), template_id)


@blueprint.patch("/templates/<uuid:template_id>")
@blueprint.arguments(schemas.TemplateUpdateSchema)
@blueprint.response(200, schemas.TemplateSchema)
def update_template(changes: Values, template_id: UUID) -> Template:
    template = get_record_or_404(Template, get_current_business(), template_id)
    return templates.update_template(template, changes, get_current_edit())


@blueprint.delete("/templates/<uuid:template_id>")
@blueprint.response(204)
def delete_template(template_id: UUID) -> None:
    templates.delete_template(get_record_or_404(Template, get_current_business(), template_id))


@blueprint.get("/sent-documents")
@blueprint.arguments(schemas.SentDocumentQuerySchema, location="query")
@blueprint.response(200, schemas.SentDocumentPageSchema)
def list_sent_documents(query: Values) -> Page[SentDocument]:
    return operations.list_sent_documents(get_current_business(), query)


@blueprint.post("/sent-documents")
@limit_sending
@blueprint.arguments(schemas.SentDocumentCreateSchema)
@blueprint.response(201, schemas.SentDocumentSchema)
def create_sent_document(values: Values) -> SentDocument:
    return operations.send_template(get_current_business(), values)


@blueprint.get("/sent-documents/<uuid:sent_document_id>")
@blueprint.response(200, schemas.SentDocumentSchema)
def get_sent_document(sent_document_id: UUID) -> SentDocument:
    return get_sent_document_or_404(sent_document_id)


@blueprint.delete("/sent-documents/<uuid:sent_document_id>")
@blueprint.response(204)
def delete_sent_document(sent_document_id: UUID) -> None:
    operations.delete_sent_document(get_sent_document_or_404(sent_document_id))


@blueprint.post("/sent-documents/<uuid:sent_document_id>/send")
@limit_sending
@blueprint.arguments(schemas.DeliverySchema)
@blueprint.response(200, schemas.SentDocumentSchema)
def resend_sent_document(options: Values, sent_document_id: UUID) -> SentDocument:
    return operations.deliver_document(get_sent_document_or_404(sent_document_id), options)


@blueprint.post("/sent-documents/<uuid:sent_document_id>/revoke-link")
@blueprint.response(200, schemas.SentDocumentSchema)
def revoke_sent_document_link(sent_document_id: UUID) -> SentDocument:
    return operations.revoke_link(get_sent_document_or_404(sent_document_id))


@blueprint.post("/sent-documents/<uuid:sent_document_id>/renew-link")
@blueprint.response(200, schemas.SentDocumentSchema)
def renew_sent_document_link(sent_document_id: UUID) -> SentDocument:
    return operations.renew_link(get_sent_document_or_404(sent_document_id))


@blueprint.post("/sent-documents/<uuid:sent_document_id>/review")
@blueprint.arguments(schemas.FormReviewSchema)
@blueprint.response(200, schemas.SentDocumentSchema)
def review_sent_document(values: Values, sent_document_id: UUID) -> SentDocument:
    return review.review_form(get_sent_document_or_404(sent_document_id), values["applied_fields"])


@blueprint.get("/sent-documents/<uuid:sent_document_id>/pdf")
@blueprint.response(200, PDF_RESPONSE_SCHEMA, content_type="application/pdf")
def get_sent_document_pdf(sent_document_id: UUID) -> Response:
    contract = get_sent_document_or_404(sent_document_id)
    return build_pdf_response(render_contract_pdf(contract), get_contract_filename(contract))


@blueprint.post("/paperwork-links")
@limit_sending
@blueprint.arguments(schemas.PaperworkLinkCreateSchema)
@blueprint.response(201, schemas.PaperworkLinkSchema)
def create_paperwork_link(values: Values) -> PaperworkLink:
    """Send a booking's paperwork as one link. Sending again replaces the link's steps."""
    return links.send_paperwork(get_current_business(), values)


@blueprint.post("/paperwork-links/<uuid:paperwork_link_id>/send")
@limit_sending
@blueprint.arguments(schemas.DeliverySchema)
@blueprint.response(200, schemas.PaperworkLinkSchema)
def resend_paperwork_link(options: Values, paperwork_link_id: UUID) -> PaperworkLink:
    """Deliver the link again. A revoked link gets a new address."""
    return links.deliver_link(get_record_or_404(PaperworkLink, get_current_business(), paperwork_link_id), options)


@blueprint.post("/paperwork-links/<uuid:paperwork_link_id>/revoke-link")
@blueprint.response(200, schemas.PaperworkLinkSchema)
def revoke_paperwork_link(paperwork_link_id: UUID) -> PaperworkLink:
    return links.revoke_link(get_record_or_404(PaperworkLink, get_current_business(), paperwork_link_id))


@blueprint.get("/readiness")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ReadinessPageSchema)
def list_readiness(query: Values) -> Page[readiness.Readiness]:
    """Return the checklists of the open bookings of the next 60 days."""
    return readiness.list_upcoming_readiness(get_current_business(), query)


@blueprint.get("/bookings/<uuid:booking_id>/readiness")
@blueprint.response(200, schemas.ReadinessSchema)
def get_readiness(booking_id: UUID) -> readiness.Readiness:
    return readiness.build_readiness([get_record_or_404(Booking, get_current_business(), booking_id)])[0]


def get_sent_document_or_404(sent_document_id: UUID) -> SentDocument:
    return get_record_or_404(SentDocument, get_current_business(), sent_document_id)
