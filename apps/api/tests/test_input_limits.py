import pytest

from tests.support.operations import list_artist_operations

INVALID_VALUES = [None, "", "x" * 100_001, "\x00", "\ud800", -1, 10**30, 1.5, float("inf"), [], [None], {}, True]
BODY_OPERATIONS = [operation for operation in list_artist_operations() if operation.body_schema]


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=lambda operation: operation.name)
def test_no_value_of_a_body_field_returns_500(artist, operation):
    request = operation.build_request(artist)

    failures = [
        (name, ascii(value)[:20])
        for name in operation.body_schema["properties"]
        for value in INVALID_VALUES
        if operation.send_request(artist, {**request, "body": {**request["body"], name: value}}).status_code == 500
    ]

    assert failures == []


def test_body_over_1_mb_returns_413(artist):
    response = artist.post("/clients", {"name": "Dana", "private_notes": "x" * 1024 * 1024})

    assert (response.status_code, response.json["details"]) == (413, {"max_bytes": 1024 * 1024})


def test_name_over_200_characters_names_the_field_and_the_limit(artist):
    response = artist.post("/clients", {"name": "x" * 201})

    assert response.status_code == 422
    assert "200" in response.json["details"]["fields"]["name"][0]


def test_notes_over_20000_characters_return_422(artist):
    assert artist.post("/clients", {"name": "Dana", "private_notes": "x" * 20_001}).status_code == 422


@pytest.mark.parametrize("body", ["{", "[]", "[" * 100_000, '{"name": ' + "9" * 5000 + "}"], ids=len)
def test_malformed_json_is_a_client_error(artist, body):
    assert artist.post("/clients", data=body, content_type="application/json").status_code in (400, 422)


@pytest.mark.parametrize("cursor", ["x", "W10=", "WyJhIiwgImIiXQ==", "NQ=="])
def test_invalid_cursor_returns_422(artist, cursor):
    assert artist.get("/clients", query_string={"cursor": cursor}).status_code == 422
