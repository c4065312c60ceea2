"""Signed tokens that let the artist browse their own page, published or not."""

from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from brushbook.businesses.models import Business
from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.errors import NotFoundError

PREVIEW_LIFETIME_S = 3600


def build_preview_url(business: Business) -> str:
    return f"{business.page_url}?preview={_build_serializer().dumps(str(business.id))}"


def get_previewed_business(slug: str, token: str) -> Business:
    try:
        business_id = UUID(_build_serializer().loads(token, max_age=PREVIEW_LIFETIME_S))
    except BadData as error:
        raise NotFoundError("preview token is invalid or expired") from error
    business = db.session.get(Business, business_id)
    if business is None or business.slug != slug:
        raise NotFoundError(f"preview token is not for slug={slug!r}")
    return business


def _build_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt="page-preview")
