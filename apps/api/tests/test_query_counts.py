"""Requests every list route of openapi.json on the demo business, which has rows of every feature."""

import pytest

from brushbook.database.session import db
from brushbook_dev.demo import create_demo
from tests.support.artist import Artist
from tests.support.operations import list_artist_operations, resolve_reference

MAX_QUERY_COUNT = 12


def is_list_operation(operation):
    content = operation.definition["responses"].get("200", {}).get("content", {})
    schema = resolve_reference(content.get("application/json", {}).get("schema", {}))
    return operation.method == "GET" and "items" in schema.get("properties", {})


@pytest.fixture
def statements_by_path(app, record_queries):
    with app.app_context():
        business = create_demo().business
        db.session.commit()
        artist = Artist(app, business.owner)
    statements_by_path = {}
    for operation in filter(is_list_operation, list_artist_operations()):
        request = operation.build_request(artist)
        with record_queries() as statements:
            response = operation.send_request(artist, request)
        assert response.status_code == 200, operation.path
        statements_by_path[operation.path] = statements
    assert "/bookings" in statements_by_path
    return statements_by_path


def test_list_route_runs_a_bounded_number_of_queries(statements_by_path):
    query_counts = {path: len(statements) for path, statements in statements_by_path.items()}

    assert {path: count for path, count in query_counts.items() if count > MAX_QUERY_COUNT} == {}


def test_list_route_repeats_no_query_for_each_row(statements_by_path):
    assert [path for path, statements in statements_by_path.items() if len(set(statements)) < len(statements)] == []
