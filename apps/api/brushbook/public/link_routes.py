"""The artist's routes for links into the clients' pages."""

from uuid import UUID

from brushbook.bookings.models import Booking
from brushbook.bookings.routes import get_booking_or_404
from brushbook.public import schemas
from brushbook.public.preview import build_preview_url
from brushbook.sync.edits import Values
from brushbook.tokens import generate_token
from brushbook.web.artist import ArtistBlueprint, get_current_business

blueprint = ArtistBlueprint("page_links", __name__)


@blueprint.get("/business/page-preview")
@blueprint.response(200, schemas.PagePreviewSchema)
def get_page_preview() -> Values:
    """Return an address that shows the booking page for one hour, published or not, and books nothing."""
    return {"url": build_preview_url(get_current_business())}


@blueprint.get("/bookings/<uuid:booking_id>/manage-link")
@blueprint.response(200, schemas.ManageLinkSchema)
def get_manage_link(booking_id: UUID) -> Booking:
    return get_booking_or_404(booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/manage-link/renew")
@blueprint.response(200, schemas.ManageLinkSchema)
def renew_manage_link(booking_id: UUID) -> Booking:
    booking = get_booking_or_404(booking_id)
    booking.manage_token = generate_token()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/manage-link/revoke")
@blueprint.response(200, schemas.ManageLinkSchema)
def revoke_manage_link(booking_id: UUID) -> Booking:
    booking = get_booking_or_404(booking_id)
    booking.manage_token = None
    return booking
