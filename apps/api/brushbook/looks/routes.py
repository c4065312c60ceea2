from uuid import UUID

from flask import Response

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.looks import operations, queries, schemas
from brushbook.looks.models import Look
from brushbook.looks.pdf import render_continuity_book, render_look_pdf
from brushbook.pdf.renderer import PDF_RESPONSE_SCHEMA, build_pdf_response
from brushbook.projects.routes import get_project_or_404
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("looks", __name__)


@blueprint.get("/looks")
@blueprint.arguments(schemas.LookQuerySchema, location="query")
@blueprint.response(200, schemas.LookPageSchema)
def list_looks(query: Values) -> Page[Look]:
    return queries.list_looks(get_current_business(), query)


@blueprint.post("/looks")
@blueprint.arguments(schemas.LookCreateSchema)
@blueprint.response(201, schemas.LookSchema)
def create_look(values: Values) -> Look:
    return operations.create_look(get_current_business(), values, get_current_edit())


@blueprint.get("/looks/<uuid:look_id>")
@blueprint.response(200, schemas.LookSchema)
def get_look(look_id: UUID) -> Look:
    return get_look_or_404(look_id)


@blueprint.patch("/looks/<uuid:look_id>")
@blueprint.arguments(schemas.LookUpdateSchema)
@blueprint.response(200, schemas.LookSchema)
def update_look(changes: Values, look_id: UUID) -> Look:
    return operations.update_look(get_look_or_404(look_id), changes, get_current_edit())


@blueprint.delete("/looks/<uuid:look_id>")
@blueprint.response(204)
def delete_look(look_id: UUID) -> None:
    operations.delete_look(get_look_or_404(look_id))


@blueprint.get("/looks/<uuid:look_id>/pdf")
@blueprint.response(200, PDF_RESPONSE_SCHEMA, content_type="application/pdf")
def get_look_pdf(look_id: UUID) -> Response:
    return build_pdf_response(render_look_pdf(get_current_business(), get_look_or_404(look_id)), "Look.pdf")


@blueprint.get("/used-products")
@blueprint.response(200, schemas.UsedProductListSchema)
def list_used_products() -> Page[object]:
    return Page(queries.list_used_products(get_current_business()), None)


@blueprint.get("/projects/<uuid:project_id>/continuity-book")
@blueprint.response(200, PDF_RESPONSE_SCHEMA, content_type="application/pdf")
def get_continuity_book(project_id: UUID) -> Response:
    content = render_continuity_book(get_current_business(), get_project_or_404(project_id))
    return build_pdf_response(content, "Continuity book.pdf")


def get_look_or_404(look_id: UUID) -> Look:
    return get_record_or_404(Look, get_current_business(), look_id)
