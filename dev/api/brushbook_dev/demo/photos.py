from functools import cache
from io import BytesIO

from brushbook.bookings.models import Booking
from brushbook.clients.models import Client
from brushbook.database.records import add_record
from brushbook.media.files import save_media_files
from brushbook.media.images import ProcessedFile, process_image
from brushbook.media.models import Media, Photo, PhotoStage
from brushbook.media.photos import create_photo
from brushbook.portfolio.operations import create_item
from brushbook.sync.edits import Edit
from brushbook_dev.demo.context import PORTRAIT_DIRECTORY, Demo

# Portrait, booking key and stage.
BOOKING_PHOTOS = (
    ("bridal-before", "dana-trial", PhotoStage.CHECK_IN),
    ("bridal-after", "dana-trial", PhotoStage.CHECK_OUT),
    ("gold", "imani-past", PhotoStage.FINISHED),
    ("red", "bridget-past", PhotoStage.FINISHED),
    ("plum", "hana-past", PhotoStage.FINISHED),
    ("copper", "noor-past", PhotoStage.CHECK_OUT),
)
STUDIO_PORTRAITS = ("teal", "rose")
# Portrait, caption, category, credits and whether it is public.
PORTFOLIO_ITEMS = (
    ("bridal-after", "Soft bronze bridal", "Bridal", "Hair by Jo Lindqvist", True),
    ("gold", "Gilded evening", "Evening", "", True),
    ("red", "Classic red", "Evening", "", True),
    ("teal", "Isolde", "Editorial", "The Salt Orchard, Northlight Pictures", False),
    ("plum", "Plum smoke", "Editorial", "Photo by Halden Studio for Fieldnote Magazine", True),
    ("rose", "Rose veil", "Bridal", "", True),
    ("copper", "Copper glow", "Evening", "", False),
)


def seed_photos(demo: Demo) -> None:
    business = demo.business
    for portrait, booking_key, stage in BOOKING_PHOTOS:
        booking = demo.get_record(Booking, booking_key)
        taken_at = booking.start_at if stage is PhotoStage.CHECK_IN else booking.end_at
        values = {"media_id": add_portrait(demo, portrait).id, "booking_id": booking.id, "stage": stage}
        demo.register_record(portrait, create_photo(business, values, Edit(taken_at)))
    for portrait in STUDIO_PORTRAITS:
        demo.register_record(portrait, create_photo(business, {"media_id": add_portrait(demo, portrait).id}, Edit()))
    demo.get_record(Client, "Dana Reyes").photo_consent = True
    _seed_portfolio(demo)


def add_portrait(demo: Demo, name: str) -> Media:
    processed = _process_portrait(name)
    media = Media(content_type=processed.content_type, width=processed.width, height=processed.height)
    add_record(demo.business, media)
    save_media_files(media, processed.renditions)
    return media


def _seed_portfolio(demo: Demo) -> None:
    before_id = demo.get_record(Photo, "bridal-before").id
    for sort, (portrait, caption, category, credit_text, is_public) in enumerate(PORTFOLIO_ITEMS):
        values = {
            "photo_id": demo.get_record(Photo, portrait).id,
            "pair_photo_id": before_id if portrait == "bridal-after" else None,
            "caption": caption,
            "category": category,
            "credits": credit_text,
            "sort": sort,
            "public": is_public,
            "consent_confirmed": True,
        }
        demo.register_record(caption, create_item(demo.business, values))


@cache
def _process_portrait(name: str) -> ProcessedFile:
    return process_image(BytesIO((PORTRAIT_DIRECTORY / f"{name}.png").read_bytes()))
