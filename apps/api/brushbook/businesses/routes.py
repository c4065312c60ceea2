from brushbook.businesses import operations, schemas
from brushbook.businesses.models import Business
from brushbook.businesses.regions import Regions, list_regions
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit, get_current_identity

blueprint = ArtistBlueprint("business", __name__)


@blueprint.post("/business")
@blueprint.arguments(schemas.BusinessCreateSchema)
@blueprint.response(201, schemas.BusinessSchema)
def create_business(values: Values) -> Business:
    identity = get_current_identity()
    identity.business = operations.create_business(identity.user, values)
    return identity.business


@blueprint.get("/business")
@blueprint.response(200, schemas.BusinessSchema)
def get_business() -> Business:
    return get_current_business()


@blueprint.patch("/business")
@blueprint.arguments(schemas.BusinessUpdateSchema)
@blueprint.response(200, schemas.BusinessSchema)
def update_business(changes: Values) -> Business:
    return operations.update_business(get_current_business(), changes, get_current_edit())


@blueprint.get("/business/slug-availability")
@blueprint.arguments(schemas.SlugQuerySchema, location="query")
@blueprint.response(200, schemas.SlugAvailabilitySchema)
def check_slug(query: Values) -> Values:
    slug = query["slug"]
    return {"slug": slug, "available": operations.is_slug_available(get_current_identity().user, slug)}


@blueprint.get("/regions")
@blueprint.response(200, schemas.RegionsSchema)
def get_regions() -> Regions:
    return list_regions()
