from uuid import UUID

from flask import Response

from brushbook.clients.models import Client
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.documents import lifecycle, operations, queries, schemas, settings
from brushbook.documents.models import Document, InvoiceSettings
from brushbook.documents.pdf import get_pdf_filename, render_document_pdf
from brushbook.documents.preview import build_preview_url
from brushbook.pdf.renderer import PDF_RESPONSE_SCHEMA, build_pdf_response
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.rate_limits import limit_by_address_and_account

blueprint = ArtistBlueprint("documents", __name__)


@blueprint.get("/documents")
@blueprint.arguments(schemas.DocumentQuerySchema, location="query")
@blueprint.response(200, schemas.DocumentPageSchema)
def list_documents(query: Values) -> Page[Document]:
    return queries.list_documents(get_current_business(), query)


@blueprint.post("/documents")
@blueprint.arguments(schemas.DocumentCreateSchema)
@blueprint.response(201, schemas.DocumentSchema)
def create_document(values: Values) -> Document:
    return operations.create_document(get_current_business(), values, get_current_edit())


@blueprint.get("/documents/unpaid-summary")
@blueprint.response(200, schemas.UnpaidSummarySchema)
def get_unpaid_summary() -> queries.UnpaidSummary:
    return queries.summarize_unpaid_invoices(get_current_business())


@blueprint.get("/documents/<uuid:document_id>")
@blueprint.response(200, schemas.DocumentSchema)
def get_document(document_id: UUID) -> Document:
    return get_document_or_404(document_id)


@blueprint.patch("/documents/<uuid:document_id>")
@blueprint.arguments(schemas.DocumentUpdateSchema)
@blueprint.response(200, schemas.DocumentSchema)
def update_document(changes: Values, document_id: UUID) -> Document:
    return operations.update_document(get_document_or_404(document_id), changes, get_current_edit())


@blueprint.delete("/documents/<uuid:document_id>")
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    operations.delete_draft(get_document_or_404(document_id))


@blueprint.post("/documents/<uuid:document_id>/send")
@limit_by_address_and_account("200/hour", "100/hour", lambda: str(get_current_business().id))
@blueprint.arguments(schemas.DocumentSendSchema)
@blueprint.response(200, schemas.DocumentSchema)
def send_document(options: Values, document_id: UUID) -> Document:
    return lifecycle.send_document(get_document_or_404(document_id), options)


@blueprint.post("/documents/<uuid:document_id>/accept")
@blueprint.response(200, schemas.DocumentSchema)
def accept_quote(document_id: UUID) -> Document:
    return lifecycle.accept_quote(get_document_or_404(document_id))


@blueprint.post("/documents/<uuid:document_id>/convert")
@blueprint.response(201, schemas.DocumentSchema)
def convert_quote(document_id: UUID) -> Document:
    return operations.convert_quote(get_document_or_404(document_id), get_current_edit())


@blueprint.post("/documents/<uuid:document_id>/duplicate")
@blueprint.response(201, schemas.DocumentSchema)
def duplicate_document(document_id: UUID) -> Document:
    return operations.duplicate_document(get_document_or_404(document_id), get_current_edit())


@blueprint.post("/documents/<uuid:document_id>/void")
@blueprint.response(200, schemas.DocumentSchema)
def void_document(document_id: UUID) -> Document:
    return lifecycle.void_document(get_document_or_404(document_id))


@blueprint.post("/documents/<uuid:document_id>/revoke-link")
@blueprint.response(200, schemas.DocumentSchema)
def revoke_document_link(document_id: UUID) -> Document:
    return lifecycle.revoke_link(get_document_or_404(document_id))


@blueprint.post("/documents/<uuid:document_id>/renew-link")
@blueprint.response(200, schemas.DocumentSchema)
def renew_document_link(document_id: UUID) -> Document:
    return lifecycle.renew_link(get_document_or_404(document_id))


@blueprint.get("/documents/<uuid:document_id>/pdf")
@blueprint.response(200, PDF_RESPONSE_SCHEMA, content_type="application/pdf")
def get_document_pdf(document_id: UUID) -> Response:
    document = get_document_or_404(document_id)
    return build_pdf_response(render_document_pdf(document), get_pdf_filename(document))


@blueprint.get("/documents/<uuid:document_id>/preview")
@blueprint.response(200, schemas.DocumentPreviewSchema)
def get_document_preview(document_id: UUID) -> Values:
    return {"url": build_preview_url(get_document_or_404(document_id))}


@blueprint.get("/clients/<uuid:client_id>/figures")
@blueprint.response(200, schemas.ClientFiguresSchema)
def get_client_figures(client_id: UUID) -> queries.ClientFigures:
    return queries.calculate_client_figures(get_record_or_404(Client, get_current_business(), client_id))


@blueprint.get("/invoice-settings")
@blueprint.response(200, schemas.InvoiceSettingsSchema)
def get_invoice_settings() -> InvoiceSettings:
    return settings.get_invoice_settings(get_current_business())


@blueprint.patch("/invoice-settings")
@blueprint.arguments(schemas.InvoiceSettingsUpdateSchema)
@blueprint.response(200, schemas.InvoiceSettingsSchema)
def update_invoice_settings(changes: Values) -> InvoiceSettings:
    return settings.update_invoice_settings(get_current_business(), changes, get_current_edit())


def get_document_or_404(document_id: UUID) -> Document:
    return get_record_or_404(Document, get_current_business(), document_id)
