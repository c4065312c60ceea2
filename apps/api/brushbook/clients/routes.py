from uuid import UUID

from brushbook.clients import deletion, merging, operations, schemas
from brushbook.clients.changes import ClientChanges, list_client_changes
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


@blueprint.get("/changes")
@blueprint.arguments(schemas.ClientChangesQuerySchema, location="query")
@blueprint.response(200, schemas.ClientChangesSchema)
def get_client_changes(query: Values) -> ClientChanges:
    """List what changed since an earlier response of this route or of `GET /clients`."""
    return list_client_changes(get_current_business(), query["since"], archived=query["archived"])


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


@blueprint.delete("/<uuid:client_id>")
@blueprint.response(204)
def delete_client(client_id: UUID) -> None:
    """Delete a client. One with a succeeded payment or a signed contract is archived instead."""
    business = get_current_business()
    deletion.delete_client(business, get_record_or_404(Client, business, client_id))


@blueprint.get("/<uuid:client_id>/deletion-preview")
@blueprint.response(200, schemas.ClientDeletionPreviewSchema)
def preview_client_deletion(client_id: UUID) -> deletion.DeletionPreview:
    return deletion.preview_deletion(get_record_or_404(Client, get_current_business(), client_id))


@blueprint.post("/<uuid:client_id>/archive")
@blueprint.response(200, schemas.ClientSchema)
def archive_client(client_id: UUID) -> Client:
    return operations.archive_client(get_record_or_404(Client, get_current_business(), client_id))


@blueprint.post("/<uuid:client_id>/restore")
@blueprint.response(200, schemas.ClientSchema)
def restore_client(client_id: UUID) -> Client:
    business = get_current_business()
    return operations.restore_client(business, get_record_or_404(Client, business, client_id))


@blueprint.post("/<uuid:client_id>/merge")
@blueprint.arguments(schemas.ClientMergeSchema)
@blueprint.response(200, schemas.ClientSchema)
def merge_clients(values: Values, client_id: UUID) -> Client:
    business = get_current_business()
    client = get_record_or_404(Client, business, client_id)
    return merging.merge_clients(business, client, get_record_or_404(Client, business, values["duplicate_id"]))


@blueprint.post("/<uuid:client_id>/dismiss-duplicate")
@blueprint.response(200, schemas.ClientSchema)
def dismiss_client_duplicate(client_id: UUID) -> Client:
    return operations.dismiss_duplicate(get_record_or_404(Client, get_current_business(), client_id))
