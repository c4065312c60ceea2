import hashlib
import json
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError, UnprocessableError
from brushbook.sync.models import IdempotencyRecord

MAX_KEY_LENGTH = 200
RETENTION = timedelta(days=90)


class IdempotencyKeyReusedError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__("idempotency_key_reused", "Idempotency-Key was already used with another request")


@dataclass(frozen=True)
class IdempotentRequest:
    key: str
    request_hash: str


def build_idempotent_request(scope: str, key: str, content: object) -> IdempotentRequest:
    """`scope` separates the artist's keys from visitors' keys; `content` is everything that a retry repeats."""
    if not 0 < len(key) <= MAX_KEY_LENGTH or not key.isprintable():
        raise InvalidFieldError("Idempotency-Key", f"Must be 1 to {MAX_KEY_LENGTH} printable characters.")
    content_hash = hashlib.sha256(json.dumps(content, sort_keys=True, default=str).encode()).hexdigest()
    return IdempotentRequest(f"{scope}:{key}", content_hash)


def find_stored_response(business: Business, request: IdempotentRequest) -> IdempotencyRecord | None:
    """The caller must hold the business lock, or a concurrent retry would miss the first answer."""
    record = db.session.get(IdempotencyRecord, (business.id, request.key))
    if record is not None and record.request_hash != request.request_hash:
        raise IdempotencyKeyReusedError
    return record


def store_response(business: Business, request: IdempotentRequest, status_code: int, body: object) -> None:
    """A request that releases the business lock for a call to Stripe can overlap its own retry."""
    statement = insert(IdempotencyRecord).values(
        business_id=business.id,
        key=request.key,
        request_hash=request.request_hash,
        status_code=status_code,
        response_body=body,
    )
    db.session.execute(statement.on_conflict_do_nothing())


def delete_expired_responses() -> None:
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < get_now() - RETENTION))
