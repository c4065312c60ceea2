import base64
import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, Generic, TypeVar

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from brushbook.database.session import db
from brushbook.errors import InvalidFieldError

ItemT = TypeVar("ItemT")
SortKey = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def paginate(
    statement: Select[ItemT], sort_key: SortKey, query: Mapping[str, Any], *, descending: bool = False
) -> Page[ItemT]:
    """Return the page for `query["limit"]` and `query["cursor"]`. `sort_key` must be unique and not nullable."""
    if "cursor" in query:
        row_key, cursor_key = tuple_(*sort_key), _decode_cursor(query["cursor"], sort_key)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    order = [column.desc() if descending else column.asc() for column in sort_key]
    rows = db.session.scalars(statement.order_by(*order).limit(query["limit"] + 1)).all()
    items = rows[: query["limit"]]
    return Page(items, _encode_cursor(items[-1], sort_key) if len(rows) > len(items) else None)


def _encode_cursor(item: object, sort_key: SortKey) -> str:
    values = [str(getattr(item, column.key)) for column in sort_key]
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    try:
        values = json.loads(base64.urlsafe_b64decode(cursor))
        return tuple(_parse_value(column, str(value)) for column, value in zip(sort_key, values, strict=True))
    except (ValueError, TypeError) as error:
        raise InvalidFieldError("cursor", "Not a next_cursor value of this list.") from error


def _parse_value(column: InstrumentedAttribute[Any], text: str) -> Any:
    value_type = column.type.python_type
    return value_type.fromisoformat(text) if value_type in (date, datetime) else value_type(text)
