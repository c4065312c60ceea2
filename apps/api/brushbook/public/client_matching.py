"""Finds or creates the client of a page booking. A visitor is not authenticated, so no existing client is changed."""

from sqlalchemy import exists, or_, select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_phone, normalize_text
from brushbook.database.session import db
from brushbook.sync.edits import Values


def is_contact_blocked(business: Business, contact: Values) -> bool:
    """The email or the phone number matches, whatever the name."""
    matches = [Client.email == contact["email"]]
    if phone := normalize_phone(contact["phone"], business.country):
        matches.append(Client.phone == phone)
    is_blocked = exists().where(Client.business_id == business.id, Client.is_booking_blocked, or_(*matches))
    return bool(db.session.scalar(select(is_blocked)))


def find_or_create_client(business: Business, contact: Values) -> Client:
    """The plan's client limit does not apply: a page booking is always accepted."""
    email, normalized_name = contact["email"], normalize_text(contact["name"])
    similar_clients = db.session.scalars(
        select(Client)
        .where(Client.business_id == business.id, or_(Client.email == email, Client.normalized_name == normalized_name))
        .order_by(Client.archived_at.is_not(None), Client.created_at)
    ).all()
    same_email_clients = [client for client in similar_clients if client.email == email]
    for client in same_email_clients:
        if client.normalized_name.replace(" ", "") == normalized_name.replace(" ", ""):
            return client

    possible_duplicates = same_email_clients or similar_clients
    new_client = Client(
        business_id=business.id,
        name=contact["name"],
        email=email,
        phone=normalize_phone(contact["phone"], business.country),
        possible_duplicate_of_id=possible_duplicates[0].id if possible_duplicates else None,
    )
    db.session.add(new_client)
    db.session.flush()
    return new_client
