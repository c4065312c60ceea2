from uuid import UUID

from brushbook.bookings.routes import get_booking_or_404
from brushbook.cancellations import operations
from brushbook.cancellations.schemas import CancellationFeeSchema
from brushbook.documents.models import Document
from brushbook.documents.schemas import DocumentSchema
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_edit

blueprint = ArtistBlueprint("cancellations", __name__, url_prefix="/bookings")


@blueprint.post("/<uuid:booking_id>/cancellation-fee")
@blueprint.arguments(CancellationFeeSchema)
@blueprint.response(201, DocumentSchema)
def invoice_cancellation_fee(body: Values, booking_id: UUID) -> Document:
    return operations.invoice_cancellation_fee(get_booking_or_404(booking_id), body["amount_cents"], get_current_edit())
