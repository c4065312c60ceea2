"""Turns an uploaded image into upright renditions that carry a colour profile and no other metadata."""

import errno
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from PIL.WebPImagePlugin import WebPImageFile
from pillow_heif import register_heif_opener

from brushbook.errors import UnprocessableError
from brushbook.media.models import JPEG_TYPE, PNG_TYPE, Rendition
from brushbook.media.pixels import UPRIGHT, decode_heif, decode_webp, transform_image

MAX_PIXEL_COUNT = 110_000_000
# The largest width or height that JPEG can encode.
MAX_EDGE_PX = 65_500
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# Largest first, because each rendition is resized from the previous one.
LONG_EDGE_BY_RENDITION = {Rendition.LARGE: 2000, Rendition.MEDIUM: 1000, Rendition.THUMBNAIL: 480}
JPEG_QUALITY_BY_RENDITION = {Rendition.ORIGINAL: 94, Rendition.LARGE: 85, Rendition.MEDIUM: 80, Rendition.THUMBNAIL: 75}
# What the decoders raise for damaged data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, RuntimeError, ImageCms.PyCMSError)
# `dwebp` is not installed, or the temporary directory is full. The phone must keep the photo and retry.
SERVER_ERROR_NUMBERS = (errno.ENOENT, errno.ENOSPC, errno.EDQUOT)

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class ProcessedFile:
    content_type: str
    renditions: dict[Rendition, bytes]
    width: int | None = None
    height: int | None = None


def process_image(content: IO[bytes]) -> ProcessedFile:
    """Encode every rendition: as PNG if the image has transparent pixels, otherwise as JPEG."""
    image, icc_profile = _decode_image(content)
    width, height = image.size
    content_type = PNG_TYPE if image.mode == "RGBA" else JPEG_TYPE
    renditions = {Rendition.ORIGINAL: _encode_image(image, Rendition.ORIGINAL, icc_profile)}
    for rendition in LONG_EDGE_BY_RENDITION:
        size = calculate_rendition_size(width, height, rendition)
        image = image.resize(size, Image.Resampling.BICUBIC, reducing_gap=1)
        renditions[rendition] = _encode_image(image, rendition, icc_profile)
    return ProcessedFile(content_type, renditions, width, height)


def calculate_rendition_size(width: int, height: int, rendition: Rendition) -> tuple[int, int]:
    scale = min(1, LONG_EDGE_BY_RENDITION[rendition] / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def _decode_image(content: IO[bytes]) -> tuple[Image.Image, bytes | None]:
    """Return the upright RGB or RGBA pixels and the colour profile that describes them."""
    try:
        image: Image.Image = Image.open(content, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_EDGE_PX:
            raise _build_size_error()
        icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA", "P") else None
        if image.format == "HEIF":
            content.seek(0)
            image = decode_heif(content)
        elif isinstance(image, WebPImageFile) and not image.is_animated:
            content.seek(0)
            image = decode_webp(content, image.mode, image.size, _get_orientation(image))
        image.load()
        orientation = _get_orientation(image)
        image = _convert_to_rgb(image)
    except UnidentifiedImageError as error:
        raise UnprocessableError("unsupported_file", "file is not a JPEG, PNG, WebP, HEIC or PDF") from error
    except Image.DecompressionBombError as error:
        raise _build_size_error() from error
    except DECODING_ERRORS as error:
        if isinstance(error, OSError) and error.errno in SERVER_ERROR_NUMBERS:
            raise
        raise UnprocessableError("corrupt_file", "file is truncated or its image data is damaged") from error
    is_transparent = image.mode == "RGBA" and image.getextrema()[-1] != (255, 255)
    return transform_image(image, "RGBA" if is_transparent else "RGB", orientation), icc_profile


def _get_orientation(image: Image.Image) -> int:
    orientation: int = image.getexif().get(ExifTags.Base.Orientation, UPRIGHT)
    return orientation


def _build_size_error() -> UnprocessableError:
    message = f"The image exceeds {MAX_PIXEL_COUNT} pixels, or {MAX_EDGE_PX} pixels on one edge"
    return UnprocessableError("too_many_pixels", message, {"max_pixels": MAX_PIXEL_COUNT})


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "CMYK" and image.info.get("icc_profile"):
        source_profile = BytesIO(image.info["icc_profile"])
        transform = ImageCms.buildTransform(source_profile, ImageCms.createProfile("sRGB"), "CMYK", "RGB")
        return transform.apply(image)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _encode_image(image: Image.Image, rendition: Rendition, icc_profile: bytes | None) -> bytes:
    # The JPEG encoder copies a comment from `info` unless it is given one; no other metadata is copied.
    output = BytesIO()
    is_thumbnail = rendition is Rendition.THUMBNAIL
    if image.mode == "RGBA":
        image.save(output, "PNG", icc_profile=icc_profile, compress_level=6 if is_thumbnail else 1)
    else:
        quality = JPEG_QUALITY_BY_RENDITION[rendition]
        image.save(output, "JPEG", icc_profile=icc_profile, quality=quality, optimize=is_thumbnail, comment=b"")
    return output.getvalue()
