from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, delete, select

from brushbook.bookings.members import check_is_member
from brushbook.bookings.models import Booking, PartyMember
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError
from brushbook.live.changes import record_change
from brushbook.media.models import Media, Photo
from brushbook.media.operations import delete_unreferenced_media, reserve_image
from brushbook.sync.edits import Edit, Values, apply_changes

UPCOMING_PERIOD = timedelta(days=60)


def list_photos(business: Business, query: Values) -> Page[Photo]:
    statement = select(Photo).where(Photo.business_id == business.id)
    if "client_id" in query:
        client = get_record_or_404(Client, business, query["client_id"])
        statement = statement.where(Photo.id.in_(select_client_photo_ids(client)))
    if "booking_id" in query:
        statement = statement.where(Photo.booking_id == get_record_or_404(Booking, business, query["booking_id"]).id)
    if query["upcoming"]:
        statement = statement.where(Photo.client_id.in_(_select_upcoming_client_ids(business)))
    return paginate(statement, (Photo.taken_at, Photo.id), query, descending=True)


def create_photo(business: Business, values: Values, edit: Edit) -> Photo:
    values = {"taken_at": edit.made_at, **values}
    if not values.pop("upload_pending", False):
        get_record_or_404(Media, business, values["media_id"])
    photo = Photo(**values, media=reserve_image(business, values["media_id"]))
    if photo.client_id is not None:
        get_record_or_404(Client, business, photo.client_id)
    if photo.booking_id is not None:
        booking = get_record_or_404(Booking, business, photo.booking_id)
        if photo.client_id not in (None, booking.client_id):
            raise InvalidFieldError("client_id", f"Must be the client of booking_id={booking.id}.")
        photo.client_id = booking.client_id
    if photo.party_member_id is not None:
        check_is_member(business, photo.booking_id, photo.party_member_id)
    return add_record(business, photo)


def update_photo(photo: Photo, changes: Values, edit: Edit) -> Photo:
    apply_changes(photo, changes, edit)
    return photo


def delete_photo(photo: Photo) -> None:
    _delete_photos(photo.business_id, Photo.id == photo.id)


def select_client_photo_ids(client: Client) -> CompoundSelect[UUID]:
    """Select the ids of the client's own photos and of those taken of them in another client's party."""
    member_ids = select(PartyMember.id).where(PartyMember.client_id == client.id)
    own_ids = select(Photo.id).where(Photo.client_id == client.id)
    return own_ids.union(select(Photo.id).where(Photo.party_member_id.in_(member_ids)))


def list_client_photo_ids(client: Client) -> list[UUID]:
    return list(db.session.scalars(select_client_photo_ids(client)))


def delete_client_photos(client: Client) -> None:
    """Delete the client's photos, their portfolio items and, after the commit, their files."""
    _delete_photos(client.business_id, Photo.id.in_(list_client_photo_ids(client)))


def _delete_photos(business_id: UUID, condition: ColumnElement[bool]) -> None:
    delete_unreferenced_media(db.session.scalars(delete(Photo).where(condition).returning(Photo.media_id)).all())
    record_change(business_id, "photos")
    record_change(business_id, "portfolio_items")


def _select_upcoming_client_ids(business: Business) -> Select[UUID]:
    now = get_now()
    is_upcoming = Booking.start_at.between(now - timedelta(days=1), now + UPCOMING_PERIOD)
    return select(Booking.client_id).where(Booking.business_id == business.id, is_upcoming)
