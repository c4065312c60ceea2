import errno
import struct
import zlib
from io import BytesIO

import pytest
from PIL import Image, ImageOps

from tests.support.media import (
    ICC_PROFILE,
    PDF_CONTENT,
    build_exif,
    download_image,
    encode_image,
    list_stored_files,
    post_file,
    upload_image,
)

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
RENDITIONS = ["original", "large", "medium", "thumbnail"]


def make_noise_image():
    return Image.effect_noise((256, 256), 60).convert("RGB")


def make_png_with_declared_size(width, height):
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize("image_format", FORMATS)
def test_format_is_detected_by_content_not_by_file_name(artist, image_format):
    media = upload_image(artist, encode_image(image_format=image_format))

    assert (media["width"], media["height"]) == (64, 48)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_original_is_stored_upright(artist, orientation):
    source = Image.effect_noise((20, 600), 60).convert("RGBA")
    source.putalpha(128)
    source.info["exif"] = build_exif(orientation)
    expected = ImageOps.exif_transpose(source)

    media = upload_image(artist, encode_image(source, "PNG", exif=build_exif(orientation)))

    stored = download_image(artist, media["url"])
    assert (stored.size, stored.tobytes()) == (expected.size, expected.tobytes())


def test_transparent_webp_keeps_its_pixels(artist):
    source = make_noise_image()
    source.putalpha(128)

    media = upload_image(artist, encode_image(source, "WEBP", lossless=True))

    assert download_image(artist, media["url"]).tobytes() == source.tobytes()


def test_animated_webp_is_stored_as_its_first_frame(artist):
    first_frame, second_frame = (Image.new("RGB", (64, 48), color) for color in ("white", "black"))

    media = upload_image(artist, encode_image(first_frame, "WEBP", save_all=True, append_images=[second_frame]))

    assert download_image(artist, media["url"]).getpixel((0, 0)) == (255, 255, 255)


def test_missing_webp_decoder_is_a_server_error(artist, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert post_file(artist, encode_image(image_format="WEBP")).status_code >= 500


def test_killed_webp_decoder_is_a_server_error(artist, monkeypatch, tmp_path):
    decoder_path = tmp_path / "dwebp"
    decoder_path.write_text("#!/bin/sh\nkill -KILL $$\n")
    decoder_path.chmod(0o755)
    monkeypatch.setenv("PATH", str(tmp_path))

    assert post_file(artist, encode_image(image_format="WEBP")).status_code >= 500


def test_full_temporary_directory_does_not_make_a_webp_corrupt(artist, monkeypatch):
    class FullFile(BytesIO):
        def write(self, _content):
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("brushbook.media.pixels.TemporaryFile", FullFile)

    assert post_file(artist, encode_image(image_format="WEBP")).json["code"] == "storage_full"


@pytest.mark.parametrize("image_format", FORMATS)
def test_rotated_photo_reports_its_upright_size(artist, image_format):
    media = upload_image(artist, encode_image(image_format=image_format, exif=build_exif(orientation=6)))

    assert (media["width"], media["height"]) == (48, 64)


@pytest.mark.parametrize("image_format", FORMATS)
def test_stored_files_have_no_metadata(artist, config, image_format):
    content = encode_image(None, image_format, exif=build_exif(description="MARKER"), xmp=b"MARKER", comment="MARKER")

    upload_image(artist, content)

    paths = list_stored_files(config, artist)
    assert len(paths) == len(RENDITIONS)
    assert not any(b"MARKER" in path.read_bytes() or b"Exif" in path.read_bytes() for path in paths)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("rendition", RENDITIONS)
def test_colour_profile_is_kept(artist, image_format, rendition):
    media = upload_image(artist, encode_image(image_format=image_format, icc_profile=ICC_PROFILE))

    assert download_image(artist, f"{media['url']}?rendition={rendition}").info["icc_profile"] == ICC_PROFILE


def test_renditions_shrink_and_the_original_does_not(artist):
    media = upload_image(artist, encode_image(Image.new("RGB", (3000, 1500))))

    sizes = [download_image(artist, f"{media['url']}?rendition={name}").size for name in RENDITIONS]

    assert sizes == [(3000, 1500), (2000, 1000), (1000, 500), (480, 240)]


@pytest.mark.parametrize(
    ("image", "image_format"),
    [
        (Image.new("I;16", (8, 8), 128 * 256), "PNG"),
        (Image.new("L", (8, 8), 128), "JPEG"),
        (Image.new("CMYK", (8, 8), (127, 127, 127, 0)), "JPEG"),
        (Image.new("RGB", (8, 8), (128, 128, 128)).quantize(), "PNG"),
    ],
)
def test_other_colour_modes_keep_their_tone(artist, image, image_format):
    media = upload_image(artist, encode_image(image, image_format))

    assert download_image(artist, media["url"]).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_refused_and_nothing_is_stored(artist, config, image_format):
    content = encode_image(make_noise_image(), image_format)

    response = post_file(artist, content[: len(content) // 2])

    assert (response.status_code, response.json["code"]) == (422, "corrupt_file")
    assert list_stored_files(config, artist) == []


@pytest.mark.parametrize("content", [b"", b"<svg/>", encode_image(image_format="GIF")], ids=["empty", "svg", "gif"])
def test_other_file_types_are_refused(artist, content):
    response = post_file(artist, content)

    assert (response.status_code, response.json["code"]) == (422, "unsupported_file")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(11_000, 10_001), (60_000, 60_000), (70_000, 1)])
def test_image_over_the_pixel_limit_is_refused_before_decoding(artist, size):
    response = post_file(artist, make_png_with_declared_size(*size))

    assert (response.status_code, response.json["code"]) == (422, "too_many_pixels")


@pytest.mark.parametrize("size_bytes", [40 * 1024 * 1024 + 1, 41 * 1024 * 1024])
def test_file_over_40_mb_is_refused(artist, size_bytes):
    response = post_file(artist, bytes(size_bytes))

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")


def test_pdf_is_returned_unchanged_as_an_attachment(artist):
    response = artist.get(post_file(artist, PDF_CONTENT).json["url"])

    assert (response.data, response.mimetype) == (PDF_CONTENT, "application/pdf")
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_truncated_pdf_is_refused(artist):
    assert post_file(artist, PDF_CONTENT[:12]).json["code"] == "corrupt_file"
