from sqlalchemy import exists, func, select

from brushbook.businesses.models import Business, Plan
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError
from brushbook.media.models import Photo
from brushbook.media.photos import delete_photo
from brushbook.plans.limits import build_limit_error
from brushbook.portfolio.consent import check_consent
from brushbook.portfolio.models import PORTFOLIO_ORDER, PortfolioItem
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.tokens import generate_token

FREE_PORTFOLIO_LIMIT = 50


def list_items(business: Business, query: Values) -> Page[PortfolioItem]:
    return paginate(select(PortfolioItem).where(PortfolioItem.business_id == business.id), PORTFOLIO_ORDER, query)


def count_items(business: Business) -> int:
    return db.session.scalars(select(func.count()).where(PortfolioItem.business_id == business.id)).one()


def create_item(business: Business, values: Values) -> PortfolioItem:
    """Add an item at the start of the portfolio, unless `values` has a `sort`."""
    if business.plan is Plan.FREE and count_items(business) >= FREE_PORTFOLIO_LIMIT:
        raise build_limit_error("portfolio_items", FREE_PORTFOLIO_LIMIT)
    first_sort = select(func.min(PortfolioItem.sort) - 1).where(PortfolioItem.business_id == business.id)
    values = {"sort": db.session.scalar(first_sort) or 0, **values}
    kind, is_consent_confirmed = values.pop("kind", None), values.pop("consent_confirmed", False)
    item = PortfolioItem(**values)
    _load_photos(business, item)
    if kind not in (None, item.kind):
        raise InvalidFieldError("pair_photo_id", "Required when kind=before_after, and only then.")
    if item.public:
        _publish_item(item, is_consent_confirmed=is_consent_confirmed)
    return add_record(business, item)


def update_item(business: Business, item: PortfolioItem, changes: Values, edit: Edit) -> PortfolioItem:
    changes = dict(changes)
    is_consent_confirmed = changes.pop("consent_confirmed", False)
    previous_photos = item.photos
    apply_changes(item, changes, edit)
    _load_photos(business, item)
    if not item.public:
        item.public_token = None
    elif item.public_token is None or item.photos != previous_photos:
        _publish_item(item, is_consent_confirmed=is_consent_confirmed)
    _delete_unused_photos([photo for photo in previous_photos if photo not in item.photos])
    return item


def delete_item(item: PortfolioItem) -> None:
    db.session.delete(item)
    _delete_unused_photos(item.photos)


def _load_photos(business: Business, item: PortfolioItem) -> None:
    if item.photo_id == item.pair_photo_id:
        raise InvalidFieldError("pair_photo_id", "Must differ from photo_id.")
    with db.session.no_autoflush:
        item.photo = get_record_or_404(Photo, business, item.photo_id)
        item.pair_photo = get_record_or_404(Photo, business, item.pair_photo_id) if item.pair_photo_id else None


def _publish_item(item: PortfolioItem, *, is_consent_confirmed: bool) -> None:
    check_consent(item, is_confirmed=is_consent_confirmed)
    item.public_token = generate_token()


def _delete_unused_photos(photos: list[Photo]) -> None:
    """A photo without a client is reachable only through the portfolio, so it goes with its last item."""
    for photo in photos:
        is_used = exists().where((PortfolioItem.photo_id == photo.id) | (PortfolioItem.pair_photo_id == photo.id))
        if photo.client_id is None and not db.session.scalar(select(is_used)):
            delete_photo(photo)
