"""Moves pixels through a temporary file, where Pillow would hold a second full copy of an image in memory."""

from io import SEEK_END
from shutil import copyfileobj
from subprocess import DEVNULL, PIPE, CalledProcessError, Popen
from tempfile import TemporaryFile
from typing import IO

from PIL import Image
from PIL.Image import Transpose
from pillow_heif import open_heif

STRIP_HEIGHT_PX = 256
UPRIGHT = 1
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


def transform_image(image: Image.Image, mode: str, orientation: int) -> Image.Image:
    """Return `image` in `mode`, upright for its EXIF `orientation`. If that takes a new image, `image` is closed."""
    if mode == image.mode and orientation not in TRANSPOSE_BY_ORIENTATION:
        return image
    width, height = image.size
    with TemporaryFile() as pixel_file:
        for top, bottom in _list_row_ranges(height):
            pixel_file.write(image.crop((0, top, width, bottom)).convert(mode).tobytes())
        image.close()
        return _read_pixels(pixel_file, mode, (width, height), width * len(mode), orientation)


def decode_heif(content: IO[bytes]) -> Image.Image:
    """Return the primary image, which libheif has already turned upright."""
    heif = open_heif(content)
    with TemporaryFile() as pixel_file:
        pixel_file.write(heif.data)
        mode, size, row_byte_count = heif.mode, heif.size, heif.stride
        # Frees libheif's copy of the pixels.
        del heif
        return _read_pixels(pixel_file, mode, size, row_byte_count, UPRIGHT)


def decode_webp(content: IO[bytes], mode: str, size: tuple[int, int], orientation: int) -> Image.Image:
    """Return an upright still image. libwebp's `dwebp` holds one copy of the pixels, where Pillow holds four.

    Raises `ValueError` if `content` is damaged, and `CalledProcessError` if a signal ended `dwebp`.
    """
    command = ["dwebp", "-quiet", "-pam" if mode == "RGBA" else "-ppm", "-o", "-", "--", "-"]
    with TemporaryFile() as webp_file, TemporaryFile() as pixel_file:
        copyfileobj(content, webp_file)
        webp_file.seek(0)
        # This process writes the pixels, because `dwebp` has one exit status for damaged data and for a full disk.
        with Popen(command, stdin=webp_file, stdout=PIPE, stderr=DEVNULL) as decoder:
            assert decoder.stdout is not None
            copyfileobj(decoder.stdout, pixel_file)
        if decoder.returncode < 0:
            raise CalledProcessError(decoder.returncode, command)
        if decoder.returncode > 0:
            raise ValueError(f"dwebp ended with returncode={decoder.returncode}")
        return _read_pixels(pixel_file, mode, size, size[0] * len(mode), orientation)


def _read_pixels(
    pixel_file: IO[bytes], mode: str, size: tuple[int, int], row_byte_count: int, orientation: int
) -> Image.Image:
    """`pixel_file` ends with `size[1]` rows of raw pixels."""
    width, height = size
    is_sideways = orientation in SIDEWAYS_ORIENTATIONS
    upright = Image.new(mode, (height, width) if is_sideways else size)
    pixel_file.seek(-row_byte_count * height, SEEK_END)
    for top, bottom in _list_row_ranges(height):
        rows = pixel_file.read(row_byte_count * (bottom - top))
        strip = Image.frombytes(mode, (width, bottom - top), rows, "raw", mode, row_byte_count)
        if orientation in TRANSPOSE_BY_ORIENTATION:
            strip = strip.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
        offset = height - bottom if orientation in REVERSED_ORIENTATIONS else top
        upright.paste(strip, (offset, 0) if is_sideways else (0, offset))
    return upright


def _list_row_ranges(height: int) -> list[tuple[int, int]]:
    return [(top, min(top + STRIP_HEIGHT_PX, height)) for top in range(0, height, STRIP_HEIGHT_PX)]
