from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.inquiries import operations, schemas
from brushbook.inquiries.models import Inquiry
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.rate_limits import limit_by_address_and_account

blueprint = ArtistBlueprint("inquiries", __name__, url_prefix="/inquiries")


@blueprint.get("")
@blueprint.arguments(schemas.InquiryQuerySchema, location="query")
@blueprint.response(200, schemas.InquiryPageSchema)
def list_inquiries(query: Values) -> Page[Inquiry]:
    return operations.list_inquiries(get_current_business(), query)


@blueprint.get("/<uuid:inquiry_id>")
@blueprint.response(200, schemas.InquirySchema)
def get_inquiry(inquiry_id: UUID) -> Inquiry:
    return get_inquiry_or_404(inquiry_id)


@blueprint.post("/<uuid:inquiry_id>/accept")
@blueprint.arguments(schemas.InquiryAcceptSchema)
@blueprint.response(200, schemas.InquirySchema)
def accept_inquiry(values: Values, inquiry_id: UUID) -> Inquiry:
    return operations.accept_inquiry(get_current_business(), get_inquiry_or_404(inquiry_id), values["booking_id"])


@blueprint.post("/<uuid:inquiry_id>/decline")
@limit_by_address_and_account("120/hour", "60/hour", lambda: str(get_current_business().id))
@blueprint.arguments(schemas.InquiryDeclineSchema)
@blueprint.response(200, schemas.InquirySchema)
def decline_inquiry(values: Values, inquiry_id: UUID) -> Inquiry:
    return operations.decline_inquiry(get_current_business(), get_inquiry_or_404(inquiry_id), values["message"])


@blueprint.delete("/<uuid:inquiry_id>")
@blueprint.response(204)
def delete_inquiry(inquiry_id: UUID) -> None:
    operations.delete_inquiry(get_inquiry_or_404(inquiry_id))


def get_inquiry_or_404(inquiry_id: UUID) -> Inquiry:
    return get_record_or_404(Inquiry, get_current_business(), inquiry_id)
