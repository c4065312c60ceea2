"""A client's consent to public photos: `photo_consent` is true if given, false if withdrawn, null if not asked."""

from sqlalchemy import ColumnElement, select, union

from brushbook.bookings.models import PartyMember
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.errors import ConflictError
from brushbook.media.models import Photo
from brushbook.portfolio.models import PortfolioItem
from brushbook.sync.edits import Edit, apply_changes


def check_consent(item: PortfolioItem, *, is_confirmed: bool) -> None:
    """Refuse to publish `item` unless its clients consent, on record or by the artist's confirmation."""
    client_ids = [photo.client_id for photo in item.photos]
    clients = db.session.scalars(select(Client).where(Client.id.in_(client_ids)).order_by(Client.name)).all()
    member_ids = [photo.party_member_id for photo in item.photos]
    member_clients = db.session.scalars(
        select(Client).join(PartyMember, PartyMember.client_id == Client.id).where(PartyMember.id.in_(member_ids))
    ).all()
    if withdrawn_names := sorted({each.name for each in (*clients, *member_clients) if each.photo_consent is False}):
        message = "The client in the photo has photo_consent=false"
        raise ConflictError("consent_withdrawn", message, {"client_names": withdrawn_names})
    # The client's consent does not cover the other people in their party.
    member_names = db.session.scalars(select(PartyMember.name).where(PartyMember.id.in_(member_ids))).all()
    unasked_names = sorted({*member_names, *(client.name for client in clients if client.photo_consent is None)})
    if unasked_names and not is_confirmed:
        message = "The client in the photo has photo_consent=null; send consent_confirmed=true"
        raise ConflictError("consent_required", message, {"client_names": unasked_names})


def unpublish_if_withdrawn(client: Client) -> None:
    if client.photo_consent is not False:
        return
    for item in db.session.scalars(select(PortfolioItem).where(_build_client_filter(client), PortfolioItem.public)):
        apply_changes(item, {"public": False}, Edit())
        item.public_token = None


def _build_client_filter(client: Client) -> ColumnElement[bool]:
    member_ids = select(PartyMember.id).where(PartyMember.client_id == client.id)
    photo_ids = union(
        select(Photo.id).where(Photo.client_id == client.id),
        select(Photo.id).where(Photo.party_member_id.in_(member_ids)),
    )
    shows_client = PortfolioItem.photo_id.in_(photo_ids) | PortfolioItem.pair_photo_id.in_(photo_ids)
    return (PortfolioItem.business_id == client.business_id) & shows_client
