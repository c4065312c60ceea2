from flask import Response, send_file

from brushbook.exports import operations
from brushbook.exports.models import Export
from brushbook.exports.schemas import ExportSchema
from brushbook.media.responses import BINARY_BODY
from brushbook.web.artist import ArtistBlueprint, get_current_business

blueprint = ArtistBlueprint("exports", __name__, url_prefix="/export")

ZIP_TYPE = "application/zip"


@blueprint.post("")
@blueprint.response(202, ExportSchema)
def request_export() -> Export:
    return operations.request_export(get_current_business())


@blueprint.get("")
@blueprint.response(200, ExportSchema)
def get_export() -> Export:
    return operations.get_export_or_404(get_current_business())


@blueprint.get("/file")
@blueprint.response(200, BINARY_BODY, content_type=ZIP_TYPE)
def download_export() -> Response:
    export = operations.get_export_or_404(get_current_business())
    response = send_file(
        operations.open_export_file(export), ZIP_TYPE, as_attachment=True, download_name="brushbook-export.zip"
    )
    response.headers["Content-Length"] = str(export.byte_count)
    response.headers["Cache-Control"] = "no-store"
    return response
