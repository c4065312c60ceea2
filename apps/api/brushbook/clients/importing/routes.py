from flask import request

from brushbook.clients.importing import operations, schemas
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business

MAX_FILE_BYTES = 20 * 1024 * 1024

blueprint = ArtistBlueprint("client_import", __name__, url_prefix="/clients/import")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES


@blueprint.post("")
@blueprint.arguments(schemas.ClientImportFileSchema, location="files")
@blueprint.arguments(schemas.ClientImportQuerySchema, location="query")
@blueprint.response(200, schemas.ImportReportSchema)
def import_clients(files: Values, query: Values) -> operations.ImportReport:
    run_import = operations.preview_import if query["dry_run"] else operations.import_clients
    return run_import(get_current_business(), files["file"].read(), query.get("mapping"))
