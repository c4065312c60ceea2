from functools import cache
from io import BytesIO

from PIL import ExifTags, Image, ImageChops

from brushbook.bookings.models import Booking
from brushbook.media.files import save_media_files
from brushbook.media.images import ProcessedFile, process_image
from brushbook.media.models import Media, Photo
from brushbook.portfolio.models import PortfolioItem
from brushbook_dev.demo.context import PORTRAIT_DIRECTORY
from brushbook_dev.generated_data.dataset import Dataset, Row

PORTFOLIO_ITEM_COUNT = 50
CATEGORIES = ("Bridal", "Evening", "Editorial")
ROTATED_ORIENTATION = 6
# Edge of a noise cell in pixels: sensor noise, then texture that survives in the renditions.
NOISE_CELL_SIZES = (1, 6, 24)


@cache
def encode_camera_photo(width: int, height: int) -> bytes:
    """Return a JPEG that is stored sideways, as a phone's is, with noise so that it compresses like a photograph."""
    portrait = Image.open(PORTRAIT_DIRECTORY / "gold.png").convert("RGB")
    image = portrait.transpose(Image.Transpose.ROTATE_90).resize((width, height))
    for cell_size in NOISE_CELL_SIZES:
        noise = Image.effect_noise((width // cell_size, height // cell_size), 7).resize((width, height))
        image = ImageChops.add(image, noise.convert("RGB"), offset=-128)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_ORIENTATION
    output = BytesIO()
    image.save(output, "JPEG", quality=92, exif=exif)
    return output.getvalue()


def generate_photos(dataset: Dataset) -> None:
    """One photo for every second booking. Only the portfolio's photos have files."""
    processed = _process_camera_photo()
    business_id = dataset.business.id
    bookings = dataset.rows[Booking][::2]
    media_values = {"content_type": processed.content_type, "width": processed.width, "height": processed.height}
    media_rows: list[Row] = [{"id": dataset.create_id(), "business_id": business_id, **media_values} for _ in bookings]
    photos = [_build_photo(dataset, booking, media) for booking, media in zip(bookings, media_rows, strict=True)]
    dataset.insert_rows(Media, media_rows)
    dataset.insert_rows(Photo, photos)
    items = [_build_item(dataset, photo, sort) for sort, photo in enumerate(photos[:PORTFOLIO_ITEM_COUNT])]
    dataset.insert_rows(PortfolioItem, items)

    public_renditions = {name: content for name, content in processed.renditions.items() if name != "original"}
    for media in media_rows[:PORTFOLIO_ITEM_COUNT]:
        save_media_files(Media(**media), public_renditions)
    dataset.business.logo_media_id = media_rows[0]["id"]


@cache
def _process_camera_photo() -> ProcessedFile:
    return process_image(BytesIO(encode_camera_photo(4032, 3024)))


def _build_photo(dataset: Dataset, booking: Row, media: Row) -> Row:
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "client_id": booking["client_id"],
        "booking_id": booking["id"],
        "media_id": media["id"],
        "taken_at": booking["end_at"],
    }


def _build_item(dataset: Dataset, photo: Row, sort: int) -> Row:
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "photo_id": photo["id"],
        "caption": f"Look {sort + 1}",
        "category": dataset.random.choice(CATEGORIES),
        "sort": sort,
        "public": True,
        "public_token": dataset.random.randbytes(32).hex(),
    }
