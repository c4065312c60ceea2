from uuid import UUID, uuid4, uuid5

from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.media import operations, photos, schemas
from brushbook.media.files import translate_write_errors
from brushbook.media.logos import get_logo_or_404
from brushbook.media.models import Media, Photo, Rendition
from brushbook.media.responses import BINARY_BODY, send_media
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.blueprint import ApiBlueprint

MULTIPART_OVERHEAD_BYTES = 64 * 1024

media_blueprint = ArtistBlueprint("media", __name__, url_prefix="/media")
photo_blueprint = ArtistBlueprint("photos", __name__, url_prefix="/photos")
logo_blueprint = ApiBlueprint("logos", __name__, url_prefix="/logos")


@media_blueprint.before_request
def receive_upload() -> None:
    """Spool the multipart body to disk under the upload's own size limit."""
    if request.method != "POST":
        return
    request.max_content_length = operations.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    try:
        with translate_write_errors():
            request.get_data(parse_form_data=True)
    except RequestEntityTooLarge as error:
        raise operations.FileTooLargeError from error


@media_blueprint.post("")
@media_blueprint.arguments(schemas.MediaFormSchema, location="form")
@media_blueprint.arguments(schemas.MediaFileSchema, location="files")
@media_blueprint.response(201, schemas.MediaSchema)
def upload_media(form: Values, files: Values) -> Media:
    business = get_current_business()
    key = request.headers.get("Idempotency-Key")
    media_id = form.get("id") or (uuid5(business.id, key) if key else uuid4())
    return operations.store_upload(business, media_id, files["file"].stream)


@media_blueprint.get("/<uuid:media_id>")
@media_blueprint.arguments(schemas.RenditionQuerySchema, location="query")
@media_blueprint.response(200, BINARY_BODY, content_type="application/octet-stream")
def download_media(query: Values, media_id: UUID) -> Response:
    media = get_record_or_404(Media, get_current_business(), media_id)
    return send_media(media, query["rendition"], "private, max-age=31536000, immutable")


@media_blueprint.delete("/<uuid:media_id>")
@media_blueprint.response(204)
def delete_media(media_id: UUID) -> None:
    business = get_current_business()
    operations.delete_media(business, get_record_or_404(Media, business, media_id))


@photo_blueprint.get("")
@photo_blueprint.arguments(schemas.PhotoQuerySchema, location="query")
@photo_blueprint.response(200, schemas.PhotoPageSchema)
def list_photos(query: Values) -> Page[Photo]:
    return photos.list_photos(get_current_business(), query)


@photo_blueprint.post("")
@photo_blueprint.arguments(schemas.PhotoCreateSchema)
@photo_blueprint.response(201, schemas.PhotoSchema)
def create_photo(values: Values) -> Photo:
    return photos.create_photo(get_current_business(), values, get_current_edit())


@photo_blueprint.get("/<uuid:photo_id>")
@photo_blueprint.response(200, schemas.PhotoSchema)
def get_photo(photo_id: UUID) -> Photo:
    return get_record_or_404(Photo, get_current_business(), photo_id)


@photo_blueprint.patch("/<uuid:photo_id>")
@photo_blueprint.arguments(schemas.PhotoUpdateSchema)
@photo_blueprint.response(200, schemas.PhotoSchema)
def update_photo(changes: Values, photo_id: UUID) -> Photo:
    return photos.update_photo(get_record_or_404(Photo, get_current_business(), photo_id), changes, get_current_edit())


@photo_blueprint.delete("/<uuid:photo_id>")
@photo_blueprint.response(204)
def delete_photo(photo_id: UUID) -> None:
    photos.delete_photo(get_record_or_404(Photo, get_current_business(), photo_id))


@logo_blueprint.get("/<uuid:business_id>")
@logo_blueprint.response(200, BINARY_BODY, content_type="image/*")
def download_logo(business_id: UUID) -> Response:
    return send_media(get_logo_or_404(business_id), Rendition.THUMBNAIL, "public, max-age=86400")
