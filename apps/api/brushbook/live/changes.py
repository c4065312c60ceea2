"""Publishes a `change` event for each record that a transaction wrote, after the commit."""

from collections import defaultdict
from uuid import UUID

import socketio
from flask import Flask, current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from brushbook.businesses.models import Business
from brushbook.config import Config
from brushbook.database.base import BusinessRecord
from brushbook.database.session import db

MAX_EVENTS_PER_TYPE = 10
REDIS_TIMEOUT_S = 0.5


def init_change_publisher(app: Flask, config: Config) -> None:
    app.extensions["brushbook.change_publisher"] = socketio.RedisManager(
        config.redis_url,
        channel=config.redis_namespace,
        write_only=True,
        redis_options={"socket_timeout": REDIS_TIMEOUT_S, "socket_connect_timeout": REDIS_TIMEOUT_S, "retry": None},
    )


def record_change(business_id: UUID, resource_type: str, record_id: UUID | None = None) -> None:
    """Queue an event. ORM writes do this by themselves; call it after a bulk statement."""
    db.session.info.setdefault("changes", defaultdict(set))[business_id, resource_type].add(record_id)


@event.listens_for(db.session, "after_flush")
def _record_flushed_changes(session: Session, _context: object) -> None:
    for record in (*session.new, *session.dirty, *session.deleted):
        if isinstance(record, BusinessRecord):
            record_change(record.business_id, record.__tablename__, record.id)
        elif isinstance(record, Business):
            record_change(record.id, record.__tablename__, record.id)


@event.listens_for(db.session, "after_rollback")
def _discard_changes(session: Session) -> None:
    session.info.pop("changes", None)


@event.listens_for(db.session, "after_commit")
def _publish_changes(session: Session) -> None:
    # RedisManager logs a connection failure and does not raise, so a write succeeds with Redis down.
    publisher = current_app.extensions["brushbook.change_publisher"]
    for (business_id, resource_type), record_ids in session.info.pop("changes", {}).items():
        for record_id in record_ids if len(record_ids) <= MAX_EVENTS_PER_TYPE else [None]:
            payload = {"type": resource_type, "id": record_id and str(record_id)}
            publisher.emit("change", payload, namespace="/", room=str(business_id))
