from collections.abc import Callable
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.search import patterns
from brushbook.search.results import Result, ResultType
from brushbook.search.statements import MAX_RESULTS_PER_TYPE, build_client_statement, build_record_statement

FOLD_QUERY = select(func.fold_text(bindparam("query", type_=Text)))


def search_records(business: Business, query: str) -> list[Result]:
    """Return the records that contain every word of `query`, and those of the matching clients, grouped by type."""
    folded_query = db.session.connection().execute(FOLD_QUERY, {"query": query}).scalar_one()
    terms = patterns.split_terms(folded_query)
    if not terms:
        return []
    clients = _search_clients(business, terms, patterns.build_phone_pattern(folded_query))
    return [*clients, *_search_other_records(business, terms, [client.id for client in clients])]


def _search_clients(business: Business, terms: list[str], phone_pattern: str | None) -> list[Result]:
    parameters = {
        "business_id": business.id,
        "phone": phone_pattern,
        **_bind_patterns("word_start", patterns.build_word_start_pattern, terms),
        **_bind_patterns("substring", patterns.build_substring_pattern, terms),
    }
    rows = db.session.connection().execute(build_client_statement(len(terms)), parameters)
    ranked_rows = sorted(rows, key=lambda row: (row.rank, row.archived_at is not None, row.normalized_name))
    results = [
        Result(ResultType.CLIENT, row.id, row.name, row.email or row.phone or "", row.archived_at and "archived")
        for row in ranked_rows
    ]
    return _take_distinct(results)


def _search_other_records(business: Business, terms: list[str], client_ids: list[UUID]) -> list[Result]:
    parameters = {
        "business_id": business.id,
        "timezone": business.timezone,
        "client_ids": client_ids,
        **_bind_patterns("indexed", patterns.build_indexed_pattern, terms),
    }
    rows = db.session.connection().execute(build_record_statement(len(terms)), parameters)
    results = [
        Result(ResultType(row.type), row.id, row.title, row.detail, row.status, row.dated_at)
        for row in sorted(rows, key=lambda row: row.dated_at or row.created_at, reverse=True)
    ]
    groups = ([result for result in results if result.type is result_type] for result_type in ResultType)
    return [result for group in groups for result in _take_distinct(group)]


def _bind_patterns(prefix: str, build_pattern: Callable[[str], str], terms: list[str]) -> dict[str, str]:
    return {f"{prefix}_{index}": build_pattern(term) for index, term in enumerate(terms)}


def _take_distinct(results: list[Result]) -> list[Result]:
    results_by_id: dict[UUID, Result] = {}
    for result in results:
        results_by_id.setdefault(result.id, result)
    return list(results_by_id.values())[:MAX_RESULTS_PER_TYPE]
