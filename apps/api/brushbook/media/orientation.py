"""Turns an image upright without the second full copy in memory that `ImageOps.exif_transpose` needs."""

from tempfile import TemporaryFile

from PIL import Image
from PIL.Image import Transpose

STRIP_HEIGHT_PX = 256
TRANSPOSE_BY_ORIENTATION = {
    2: Transpose.FLIP_LEFT_RIGHT,
    3: Transpose.ROTATE_180,
    4: Transpose.FLIP_TOP_BOTTOM,
    5: Transpose.TRANSPOSE,
    6: Transpose.ROTATE_270,
    7: Transpose.TRANSVERSE,
    8: Transpose.ROTATE_90,
}
# The orientations in which rows become columns, and those in which the first row becomes the last.
SIDEWAYS_ORIENTATIONS = (5, 6, 7, 8)
REVERSED_ORIENTATIONS = (3, 4, 6, 7)


def apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    """Return `image` upright for its EXIF `orientation`. If that takes a new image, `image` is closed."""
    if orientation not in TRANSPOSE_BY_ORIENTATION:
        return image
    mode, (width, height) = image.mode, image.size
    is_sideways = orientation in SIDEWAYS_ORIENTATIONS
    row_ranges = [(top, min(top + STRIP_HEIGHT_PX, height)) for top in range(0, height, STRIP_HEIGHT_PX)]

    with TemporaryFile() as pixel_file:
        byte_counts = [pixel_file.write(image.crop((0, top, width, bottom)).tobytes()) for top, bottom in row_ranges]
        image.close()
        pixel_file.seek(0)
        upright = Image.new(mode, (height, width) if is_sideways else (width, height))
        for (top, bottom), byte_count in zip(row_ranges, byte_counts, strict=True):
            strip = Image.frombytes(mode, (width, bottom - top), pixel_file.read(byte_count))
            offset = height - bottom if orientation in REVERSED_ORIENTATIONS else top
            position = (offset, 0) if is_sideways else (0, offset)
            upright.paste(strip.transpose(TRANSPOSE_BY_ORIENTATION[orientation]), position)
    return upright
