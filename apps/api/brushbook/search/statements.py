"""The two search statements. They are cached by term count, because building one takes longer than running it."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from brushbook.clients.models import Client
from brushbook.search.sources import SOURCES, Source

MAX_RESULTS_PER_TYPE = 10

AnySelect = Select[*tuple[Any, ...]]
AnyUnion = CompoundSelect[*tuple[Any, ...]]


@cache
def build_client_statement(term_count: int) -> AnyUnion:
    """Parameters: `business_id`, `phone`, and `word_start_<index>` and `substring_<index>` for each term."""
    word_start_match = _match_terms(Client.name_search_text, "word_start", term_count)
    substring_match = _match_terms(Client.search_text, "substring", term_count)
    phone_match = Client.search_text.like(bindparam("phone", type_=Text))
    return union_all(
        _select_clients(word_start_match, rank=0), _select_clients(or_(substring_match, phone_match), rank=1)
    )


@cache
def build_record_statement(term_count: int) -> AnyUnion:
    """Parameters: `business_id`, `timezone`, `client_ids`, and `indexed_<index>` for each term."""
    client_ids = bindparam("client_ids", type_=ARRAY(Uuid))
    branches = []
    for source in SOURCES:
        text_match = _match_terms(source.search_text, "indexed", term_count)
        branches.append(_select_records(source, and_(source.model.business_id == bindparam("business_id"), text_match)))
        if source.client_id is not None:
            branches.append(_select_records(source, source.client_id == any_(client_ids)))
    return union_all(*branches)


def _match_terms(column: SQLColumnExpression[str], parameter_prefix: str, term_count: int) -> ColumnElement[bool]:
    return and_(*(column.like(bindparam(f"{parameter_prefix}_{index}", type_=Text)) for index in range(term_count)))


def _select_clients(match: ColumnElement[bool], rank: int) -> AnySelect:
    return (
        select(
            literal(rank).label("rank"),
            Client.id,
            Client.name,
            Client.normalized_name,
            Client.email,
            Client.phone,
            Client.archived_at,
        )
        .where(Client.business_id == bindparam("business_id"), match)
        .order_by(Client.normalized_name, Client.id)
        .limit(MAX_RESULTS_PER_TYPE)
    )


def _select_records(source: Source, match: ColumnElement[bool]) -> AnySelect:
    return (
        select(
            literal(source.result_type.value).label("type"),
            source.model.id,
            source.title.label("title"),
            source.detail.label("detail"),
            cast(source.status, Text).label("status"),
            _convert_to_instant(source.dated_at).label("dated_at"),
            source.model.created_at,
        )
        .where(source.condition, match)
        .order_by(source.dated_at.desc(), source.model.created_at.desc())
        .limit(MAX_RESULTS_PER_TYPE)
    )


def _convert_to_instant(column: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
    """A date becomes its midnight in the business's time zone."""
    if not isinstance(column.label(None).type, Date):
        return column
    return func.timezone(bindparam("timezone", type_=Text), cast(column, DateTime))
