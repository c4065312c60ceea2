from flask import Response, send_file

from brushbook.media.files import open_media_file
from brushbook.media.models import Media, Rendition

BINARY_BODY = {"type": "string", "format": "binary"}


def send_media(media: Media, rendition: Rendition, cache_control: str, etag: str | bool = False) -> Response:
    response = send_file(
        open_media_file(media, rendition),
        mimetype=media.content_type,
        as_attachment=not media.is_image,
        download_name=f"{rendition}.{media.extension}",
        etag=etag,
    )
    response.headers["Cache-Control"] = cache_control
    return response
