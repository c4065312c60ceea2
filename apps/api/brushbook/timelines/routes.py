from uuid import UUID

from flask import Response

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.pdf.renderer import PDF_RESPONSE_SCHEMA
from brushbook.sync.edits import Values
from brushbook.timelines import operations, schemas
from brushbook.timelines.models import Timeline
from brushbook.timelines.pdf import build_timeline_pdf_response
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("timelines", __name__, url_prefix="/timelines")


@blueprint.get("")
@blueprint.arguments(schemas.TimelineQuerySchema, location="query")
@blueprint.response(200, schemas.TimelinePageSchema)
def list_timelines(query: Values) -> Page[Timeline]:
    return operations.list_timelines(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.TimelineCreateSchema)
@blueprint.response(201, schemas.TimelineSchema)
def create_timeline(values: Values) -> Timeline:
    return operations.create_timeline(get_current_business(), values)


@blueprint.patch("/<uuid:timeline_id>")
@blueprint.arguments(schemas.TimelineUpdateSchema)
@blueprint.response(200, schemas.TimelineSchema)
def update_timeline(changes: Values, timeline_id: UUID) -> Timeline:
    return operations.update_timeline(get_timeline_or_404(timeline_id), changes, get_current_edit())


@blueprint.delete("/<uuid:timeline_id>")
@blueprint.response(204)
def delete_timeline(timeline_id: UUID) -> None:
    operations.delete_timeline(get_timeline_or_404(timeline_id))


@blueprint.post("/<uuid:timeline_id>/share")
@blueprint.response(200, schemas.TimelineSchema)
def share_timeline(timeline_id: UUID) -> Timeline:
    return operations.share_timeline(get_timeline_or_404(timeline_id))


@blueprint.post("/<uuid:timeline_id>/revoke-link")
@blueprint.response(200, schemas.TimelineSchema)
def revoke_timeline_link(timeline_id: UUID) -> Timeline:
    return operations.revoke_link(get_timeline_or_404(timeline_id))


@blueprint.get("/<uuid:timeline_id>/pdf")
@blueprint.response(200, PDF_RESPONSE_SCHEMA, content_type="application/pdf")
def get_timeline_pdf(timeline_id: UUID) -> Response:
    return build_timeline_pdf_response(get_timeline_or_404(timeline_id))


def get_timeline_or_404(timeline_id: UUID) -> Timeline:
    return get_record_or_404(Timeline, get_current_business(), timeline_id)
