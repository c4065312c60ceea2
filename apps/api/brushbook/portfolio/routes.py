from uuid import UUID

from flask import Response

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.media.responses import BINARY_BODY, send_media
from brushbook.portfolio import operations, schemas
from brushbook.portfolio.gallery import get_public_media_or_404
from brushbook.portfolio.models import PortfolioItem
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.blueprint import ApiBlueprint
from brushbook.web.schemas import PageQuerySchema

item_blueprint = ArtistBlueprint("portfolio", __name__, url_prefix="/portfolio-items")
image_blueprint = ApiBlueprint("portfolio_images", __name__, url_prefix="/portfolio-images")


@item_blueprint.get("")
@item_blueprint.arguments(PageQuerySchema, location="query")
@item_blueprint.response(200, schemas.PortfolioItemPageSchema)
def list_portfolio_items(query: Values) -> Page[PortfolioItem]:
    return operations.list_items(get_current_business(), query)


@item_blueprint.post("")
@item_blueprint.arguments(schemas.PortfolioItemCreateSchema)
@item_blueprint.response(201, schemas.PortfolioItemSchema)
def create_portfolio_item(values: Values) -> PortfolioItem:
    return operations.create_item(get_current_business(), values)


@item_blueprint.get("/<uuid:portfolio_item_id>")
@item_blueprint.response(200, schemas.PortfolioItemSchema)
def get_portfolio_item(portfolio_item_id: UUID) -> PortfolioItem:
    return get_record_or_404(PortfolioItem, get_current_business(), portfolio_item_id)


@item_blueprint.patch("/<uuid:portfolio_item_id>")
@item_blueprint.arguments(schemas.PortfolioItemUpdateSchema)
@item_blueprint.response(200, schemas.PortfolioItemSchema)
def update_portfolio_item(changes: Values, portfolio_item_id: UUID) -> PortfolioItem:
    business = get_current_business()
    item = get_record_or_404(PortfolioItem, business, portfolio_item_id)
    return operations.update_item(business, item, changes, get_current_edit())


@item_blueprint.delete("/<uuid:portfolio_item_id>")
@item_blueprint.response(204)
def delete_portfolio_item(portfolio_item_id: UUID) -> None:
    operations.delete_item(get_record_or_404(PortfolioItem, get_current_business(), portfolio_item_id))


@image_blueprint.get("/<token>")
@image_blueprint.arguments(schemas.PublicImageQuerySchema, location="query")
@image_blueprint.response(200, BINARY_BODY, content_type="image/*")
def download_portfolio_image(query: Values, token: str) -> Response:
    media = get_public_media_or_404(token, query["side"])
    # Caches revalidate on every use, so unpublishing takes effect at once. New photos get a new token.
    return send_media(media, query["rendition"], "no-cache", etag=token)
