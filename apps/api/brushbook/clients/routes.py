from uuid import UUID

from brushbook.clients import operations, schemas
from brushbook.clients.models import Client
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("clients", __name__, url_prefix="/clients")


@blueprint.get("")
@blueprint.arguments(schemas.ClientQuerySchema, location="query")
@blueprint.response(200, schemas.ClientPageSchema)
def list_clients(query: Values) -> Page[Client]:
    return operations.list_clients(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.ClientCreateSchema)
@blueprint.response(201, schemas.ClientSchema)
def create_client(values: Values) -> Client:
    return operations.create_client(get_current_business(), values)


@blueprint.get("/<uuid:client_id>")
@blueprint.response(200, schemas.ClientSchema)
def get_client(client_id: UUID) -> Client:
    return get_record_or_404(Client, get_current_business(), client_id)


@blueprint.patch("/<uuid:client_id>")
@blueprint.arguments(schemas.ClientUpdateSchema)
@blueprint.response(200, schemas.ClientSchema)
def update_client(changes: Values, client_id: UUID) -> Client:
    business = get_current_business()
    client = get_record_or_404(Client, business, client_id)
    return operations.update_client(business, client, changes, get_current_edit())
