from uuid import UUID

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.media.models import Media
from brushbook.media.operations import delete_unreferenced_media, reserve_image


def update_logo(business: Business, previous_media_id: UUID | None) -> None:
    """Check a changed `business.logo_media_id` and delete the file that it replaces."""
    if business.logo_media_id == previous_media_id:
        return
    business.logo = reserve_image(business, business.logo_media_id) if business.logo_media_id else None
    if previous_media_id is not None:
        delete_unreferenced_media([previous_media_id])


def get_logo_or_404(business_id: UUID) -> Media:
    business = db.session.get(Business, business_id)
    if business is None or business.logo is None or not business.logo.is_image:
        raise NotFoundError(f"Business id={business_id} has no logo")
    return business.logo
