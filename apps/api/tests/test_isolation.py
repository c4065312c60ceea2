"""Walks every route: no token is 401, and another business's id is 404."""

import re
from uuid import uuid4

import pytest

from brushbook.web.artist import ArtistBlueprint
from tests.support.operations import create_sample_id, list_artist_operations

# First path segments of the routes that need no access token.
PUBLIC_SEGMENTS = {
    "auth",
    "book",
    "checkout",
    "delete-account",
    "feeds",
    "health",
    "logos",
    "manage",
    "open",
    "party",
    "pay",
    "portfolio-images",
    "public",
    "sign",
    "static",
    "timeline",
    "webhooks",
}
OPERATIONS = list_artist_operations()
ID_INPUTS = [
    pytest.param(operation, location, name, id=f"{operation.name}-{location}-{name}")
    for operation in OPERATIONS
    # It needs an account without a business; tests/media/test_uploads.py covers its one id.
    if operation.name != "createBusiness"
    for location, name in operation.list_id_names()
]


def test_every_route_outside_the_public_segments_requires_a_token(app):
    unprotected_rules = [
        rule.rule
        for rule in app.url_map.iter_rules()
        if not isinstance(app.blueprints.get(rule.endpoint.rpartition(".")[0]), ArtistBlueprint)
        and rule.rule.split("/")[1] not in PUBLIC_SEGMENTS
    ]

    assert unprotected_rules == []


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}], ids=["missing", "malformed"])
def test_every_artist_route_returns_401_without_a_valid_token(visitor, headers):
    status_by_name = {
        operation.name: visitor.open(
            re.sub(r"{\w+}", str(uuid4()), operation.path), method=operation.method, headers=headers
        ).status_code
        for operation in OPERATIONS
    }

    assert {name: status for name, status in status_by_name.items() if status != 401} == {}


@pytest.mark.parametrize(("operation", "location", "name"), ID_INPUTS)
def test_id_of_another_business_returns_404(artist, other_artist, operation, location, name):
    request = operation.build_request(artist)
    request[location][name] = create_sample_id(name, other_artist)

    response = operation.send_request(artist, request)

    assert response.status_code == 404, response.json


def test_create_with_the_id_of_another_business_returns_404(artist, other_artist):
    assert artist.post("/clients", {"id": other_artist.create_client()["id"], "name": "Dana"}).status_code == 404


def test_booking_item_with_the_service_of_another_business_returns_404(artist, other_artist):
    body = artist.build_booking(items=[{"service_id": other_artist.create_service()["id"]}])

    assert artist.post("/bookings", body).status_code == 404


def test_child_row_id_of_another_business_returns_404(artist, other_artist):
    item = {"id": other_artist.create_booking()["items"][0]["id"], "name": "Lashes", "duration_min": 15}

    assert artist.post("/bookings", artist.build_booking(items=[item])).status_code == 404
