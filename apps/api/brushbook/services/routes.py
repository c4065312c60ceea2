from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.services import operations, schemas
from brushbook.services.models import Service
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("services", __name__, url_prefix="/services")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ServicePageSchema)
def list_services(query: Values) -> Page[Service]:
    return operations.list_services(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.ServiceCreateSchema)
@blueprint.response(201, schemas.ServiceSchema)
def create_service(values: Values) -> Service:
    return operations.create_service(get_current_business(), values)


@blueprint.get("/<uuid:service_id>")
@blueprint.response(200, schemas.ServiceSchema)
def get_service(service_id: UUID) -> Service:
    return get_record_or_404(Service, get_current_business(), service_id)


@blueprint.patch("/<uuid:service_id>")
@blueprint.arguments(schemas.ServiceUpdateSchema)
@blueprint.response(200, schemas.ServiceSchema)
def update_service(changes: Values, service_id: UUID) -> Service:
    service = get_record_or_404(Service, get_current_business(), service_id)
    return operations.update_service(service, changes, get_current_edit())


@blueprint.delete("/<uuid:service_id>")
@blueprint.response(204)
def delete_service(service_id: UUID) -> None:
    operations.delete_service(get_record_or_404(Service, get_current_business(), service_id))
