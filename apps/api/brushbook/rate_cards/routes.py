from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.rate_cards import operations, schemas
from brushbook.rate_cards.models import RateCard
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("rate_cards", __name__, url_prefix="/rate-cards")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.RateCardPageSchema)
def list_rate_cards(query: Values) -> Page[RateCard]:
    return operations.list_rate_cards(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.RateCardCreateSchema)
@blueprint.response(201, schemas.RateCardSchema)
def create_rate_card(values: Values) -> RateCard:
    return operations.create_rate_card(get_current_business(), values)


@blueprint.get("/<uuid:rate_card_id>")
@blueprint.response(200, schemas.RateCardSchema)
def get_rate_card(rate_card_id: UUID) -> RateCard:
    return get_record_or_404(RateCard, get_current_business(), rate_card_id)


@blueprint.patch("/<uuid:rate_card_id>")
@blueprint.arguments(schemas.RateCardUpdateSchema)
@blueprint.response(200, schemas.RateCardSchema)
def update_rate_card(changes: Values, rate_card_id: UUID) -> RateCard:
    rate_card = get_record_or_404(RateCard, get_current_business(), rate_card_id)
    return operations.update_rate_card(rate_card, changes, get_current_edit())


@blueprint.delete("/<uuid:rate_card_id>")
@blueprint.response(204)
def delete_rate_card(rate_card_id: UUID) -> None:
    operations.delete_rate_card(get_record_or_404(RateCard, get_current_business(), rate_card_id))
