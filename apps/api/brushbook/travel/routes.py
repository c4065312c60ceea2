from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.sync.edits import Values
from brushbook.travel import operations, schemas
from brushbook.travel.models import TravelZone
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("travel_zones", __name__, url_prefix="/travel-zones")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TravelZonePageSchema)
def list_travel_zones(query: Values) -> Page[TravelZone]:
    return operations.list_travel_zones(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.TravelZoneCreateSchema)
@blueprint.response(201, schemas.TravelZoneSchema)
def create_travel_zone(values: Values) -> TravelZone:
    return operations.create_travel_zone(get_current_business(), values)


@blueprint.get("/<uuid:travel_zone_id>")
@blueprint.response(200, schemas.TravelZoneSchema)
def get_travel_zone(travel_zone_id: UUID) -> TravelZone:
    return get_record_or_404(TravelZone, get_current_business(), travel_zone_id)


@blueprint.patch("/<uuid:travel_zone_id>")
@blueprint.arguments(schemas.TravelZoneUpdateSchema)
@blueprint.response(200, schemas.TravelZoneSchema)
def update_travel_zone(changes: Values, travel_zone_id: UUID) -> TravelZone:
    zone = get_record_or_404(TravelZone, get_current_business(), travel_zone_id)
    return operations.update_travel_zone(zone, changes, get_current_edit())


@blueprint.delete("/<uuid:travel_zone_id>")
@blueprint.response(204)
def delete_travel_zone(travel_zone_id: UUID) -> None:
    operations.delete_travel_zone(get_record_or_404(TravelZone, get_current_business(), travel_zone_id))
