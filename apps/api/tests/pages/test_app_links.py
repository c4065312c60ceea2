import pytest

from tests.support.public_page import list_elements


@pytest.mark.parametrize("path", ["verify", "reset-password"])
def test_button_passes_the_code_to_the_app(visitor, path):
    response = visitor.get(f"/open/{path}", query_string={"code": 'a&b"'})

    assert [link["href"] for link in list_elements(response, "a")] == [f"brushbook://{path}?code=a%26b%22"]


def test_opening_the_page_does_not_consume_the_code(visitor, artist, mailbox):
    visitor.post("/auth/magic", json={"email": artist.email})
    code = mailbox.get_latest_code(artist.email)

    visitor.get(f"/open/verify?code={code}")

    assert visitor.post("/auth/verify", json={"code": code}).status_code == 200


def test_link_without_a_code_returns_404(visitor):
    assert visitor.get("/open/verify").status_code == 404
