"""Lets a device bring its stored client list up to date without reading every page again."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import String, cast, select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clients.operations import build_list_filter
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.web.schemas import MAX_PAGE_SIZE

# `updated_at` is set before the commit, so a row can become visible after its `updated_at`.
COMMIT_DELAY_MARGIN = timedelta(minutes=1)


@dataclass(frozen=True)
class ClientChanges:
    as_of: datetime
    ids: Sequence[str]
    items: Sequence[Client]
    has_more: bool


def list_client_changes(business: Business, since: datetime, *, archived: bool) -> ClientChanges:
    as_of = get_now()
    list_filter = build_list_filter(business, archived=archived)
    ids = db.session.scalars(select(cast(Client.id, String)).where(list_filter).order_by(Client.normalized_name)).all()
    is_changed = Client.updated_at >= since - COMMIT_DELAY_MARGIN
    clients = db.session.scalars(select(Client).where(list_filter, is_changed).limit(MAX_PAGE_SIZE + 1)).all()
    return ClientChanges(as_of, ids, clients[:MAX_PAGE_SIZE], has_more=len(clients) > MAX_PAGE_SIZE)
