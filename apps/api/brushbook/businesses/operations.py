from sqlalchemy import exists, func, select

from brushbook.accounts.models import User
from brushbook.availability.models import AvailabilityWindow
from brushbook.businesses.models import Business, DistanceUnit
from brushbook.database.session import db
from brushbook.documents.settings import check_currency_change
from brushbook.errors import ConflictError, NotFoundError, UnprocessableError
from brushbook.media.logos import update_logo
from brushbook.services.models import Service
from brushbook.sync.edits import Edit, Values, apply_changes

COUNTRIES_USING_MILES = ("GB", "US")
KILOMETER_DEFAULTS = {"distance_unit": DistanceUnit.KILOMETERS, "mileage_rate_cents": 45}


def create_business(owner: User, values: Values) -> Business:
    db.session.refresh(owner, with_for_update={"key_share": True})
    if db.session.scalar(select(exists().where(Business.owner_id == owner.id))):
        raise ConflictError("already_exists", "The account already has a business")
    if "id" in values and db.session.get(Business, values["id"]) is not None:
        raise NotFoundError(f"Business id={values['id']} does not exist")
    _reserve_slug(owner, values["slug"])
    mileage_defaults = {} if values["country"] in COUNTRIES_USING_MILES else KILOMETER_DEFAULTS
    business = Business(owner_id=owner.id, **{**mileage_defaults, **values})
    db.session.add(business)
    db.session.flush()
    update_logo(business, previous_media_id=None)
    return business


def update_business(business: Business, changes: Values, edit: Edit) -> Business:
    if "slug" in changes:
        _reserve_slug(business.owner, changes["slug"])
    if "currency" in changes:
        check_currency_change(business, changes["currency"])
    if changes.get("published"):
        _check_publishable(business)
    previous_logo_media_id = business.logo_media_id
    apply_changes(business, changes, edit)
    update_logo(business, previous_logo_media_id)
    return business


def is_slug_available(owner: User, slug: str) -> bool:
    return not db.session.scalar(select(exists().where(Business.slug == slug, Business.owner_id != owner.id)))


def _reserve_slug(owner: User, slug: str) -> None:
    # Serialise writers of the same slug, so that the second gets this error and not a constraint violation.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(slug))))
    if not is_slug_available(owner, slug):
        raise ConflictError("slug_taken", f"slug={slug} belongs to another business")


def _check_publishable(business: Business) -> None:
    has_service = exists().where(Service.business_id == business.id, Service.visible, ~Service.is_add_on)
    has_window = exists().where(AvailabilityWindow.business_id == business.id)
    if not db.session.scalar(select(has_service & has_window)):
        raise UnprocessableError("publish_blocked", "Add a visible service and a booking window")
