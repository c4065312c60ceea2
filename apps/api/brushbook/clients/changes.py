"""Lets a device bring its stored client list up to date without reading every page again."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client, ClientTombstone
from brushbook.clients.operations import build_list_filter
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.web.schemas import MAX_PAGE_SIZE

# `updated_at` is set before the commit, so a row can become visible after its `updated_at`.
COMMIT_DELAY_MARGIN = timedelta(minutes=1)


@dataclass(frozen=True)
class ClientChanges:
    as_of: datetime
    items: Sequence[Client]
    removed_ids: Sequence[UUID]
    total_count: int
    has_more: bool


def list_client_changes(business: Business, since: datetime, *, archived: bool) -> ClientChanges:
    as_of = get_now()
    start = since - COMMIT_DELAY_MARGIN
    list_filter = build_list_filter(business, archived=archived)
    clients = db.session.scalars(
        select(Client).where(list_filter, Client.updated_at >= start).limit(MAX_PAGE_SIZE + 1)
    ).all()
    moved_ids = select(Client.id).where(build_list_filter(business, archived=not archived), Client.updated_at >= start)
    deleted_ids = select(ClientTombstone.client_id).where(
        ClientTombstone.business_id == business.id, ClientTombstone.created_at >= start
    )
    summary = select(
        select(func.count()).where(list_filter).scalar_subquery(),
        func.array(moved_ids.union_all(deleted_ids).scalar_subquery()),
    )
    total_count, removed_ids = db.session.execute(summary).one()
    return ClientChanges(
        as_of, clients[:MAX_PAGE_SIZE], removed_ids, total_count, has_more=len(clients) > MAX_PAGE_SIZE
    )


def delete_with_tombstone(client: Client) -> None:
    db.session.add(ClientTombstone(business_id=client.business_id, client_id=client.id))
    db.session.delete(client)
