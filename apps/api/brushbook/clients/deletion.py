from dataclasses import dataclass

from sqlalchemy import exists, select

from brushbook.businesses.models import Business
from brushbook.card_payments.checkouts import has_unsettled_checkout
from brushbook.clients.changes import delete_with_tombstone
from brushbook.clients.models import Client
from brushbook.clients.operations import archive_client
from brushbook.clients.references import find_cascaded_ids
from brushbook.database.session import db
from brushbook.forms.models import SentDocument
from brushbook.live.changes import record_change
from brushbook.media.photos import delete_client_photos
from brushbook.payments.models import RECEIVED_STATUSES, Payment


@dataclass(frozen=True)
class DeletionPreview:
    is_archived_instead: bool
    record_counts: dict[str, int]


def preview_deletion(client: Client) -> DeletionPreview:
    if _has_retained_records(client):
        return DeletionPreview(is_archived_instead=True, record_counts={})
    record_counts = {table_name: len(row_ids) for table_name, row_ids in find_cascaded_ids(client).items()}
    return DeletionPreview(is_archived_instead=False, record_counts=record_counts)


def delete_client(business: Business, client: Client) -> None:
    """Delete `client` with everything linked to it, or archive it when it has records that must be retained."""
    if _has_retained_records(client):
        archive_client(client)
        return
    cascaded_ids = find_cascaded_ids(client)
    delete_client_photos(client)
    delete_with_tombstone(client)
    for table_name in cascaded_ids:
        record_change(business.id, table_name)


def _has_retained_records(client: Client) -> bool:
    has_payment = exists().where(Payment.client_id == client.id, Payment.status.in_(RECEIVED_STATUSES))
    has_contract = exists().where(SentDocument.client_id == client.id, SentDocument.signed_at.is_not(None))
    return db.session.scalars(select(has_payment | has_contract)).one() or has_unsettled_checkout(client)
