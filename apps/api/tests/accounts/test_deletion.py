from urllib.parse import parse_qs, urlsplit

import pytest

from brushbook.database.base import Base
from tests.support.accounts import PASSWORD
from tests.support.artist import Artist


def is_deleted(artist):
    return artist.get("/account").status_code == 401


def request_web_code(artist, visitor, mailbox):
    visitor.post("/delete-account", data={"email": artist.email})
    return mailbox.get_latest_code(artist.email)


def test_password_deletes_the_account(password_artist):
    response = password_artist.post("/account/delete", {"password": PASSWORD}, headers={"Idempotency-Key": "key"})

    assert response.status_code == 204
    assert is_deleted(password_artist)


@pytest.mark.parametrize("body", [{}, {"password": "wrong password"}, {"code": "unknown"}])
def test_account_stays_without_a_valid_credential(password_artist, body):
    password_artist.post("/account/delete", body)

    assert not is_deleted(password_artist)


def test_empty_password_does_not_delete_an_account_that_has_none(artist):
    assert artist.post("/account/delete", {"password": ""}).status_code == 403


def test_mailed_code_deletes_an_account_without_a_password_or_business(app, mailbox):
    artist = Artist(app)
    artist.post("/account/deletion-link")

    artist.post("/account/delete", {"code": mailbox.get_latest_code(artist.email)})

    assert is_deleted(artist)


def test_code_of_another_account_deletes_neither(artist, other_artist, mailbox):
    other_artist.post("/account/deletion-link")

    artist.post("/account/delete", {"code": mailbox.get_latest_code(other_artist.email)})

    assert [is_deleted(artist), is_deleted(other_artist)] == [False, False]


def test_deletion_is_confirmed_by_mail(password_artist, mailbox):
    password_artist.post("/account/delete", {"password": PASSWORD})

    assert [mail.subject for mail in mailbox.list_mail()] == ["Your Brushbook account was deleted"]


def test_web_page_deletes_after_a_password_sign_in(password_artist, visitor):
    response = visitor.post("/delete-account", data={"email": password_artist.email, "password": PASSWORD})

    visitor.post("/delete-account/confirm", data=parse_qs(urlsplit(response.location).query))

    assert is_deleted(password_artist)


def test_web_page_deletes_with_a_mailed_link(artist, visitor, mailbox):
    code = request_web_code(artist, visitor, mailbox)

    response = visitor.post("/delete-account/confirm", data={"code": code}, follow_redirects=True)

    assert "Your account was deleted" in response.text
    assert is_deleted(artist)


def test_opening_the_mailed_link_deletes_nothing(artist, visitor, mailbox):
    response = visitor.get("/delete-account/confirm", query_string={"code": request_web_code(artist, visitor, mailbox)})

    assert artist.email in response.text
    assert not is_deleted(artist)


def test_web_page_refuses_a_wrong_password(password_artist, visitor):
    response = visitor.post("/delete-account", data={"email": password_artist.email, "password": "wrong password"})

    assert response.status_code == 401
    assert "don’t match" in response.text


def test_web_page_refuses_a_sign_in_code(artist, visitor, mailbox):
    visitor.post("/auth/magic", json={"email": artist.email})

    visitor.post("/delete-account/confirm", data={"code": mailbox.get_latest_code(artist.email)})

    assert not is_deleted(artist)


def test_web_page_does_not_reveal_whether_an_email_has_an_account(artist, visitor):
    responses = [visitor.post("/delete-account", data={"email": email}) for email in (artist.email, "no@example.com")]

    assert {(response.status_code, response.location) for response in responses} == {(303, "/delete-account/link-sent")}


def test_web_page_refuses_a_malformed_email(visitor):
    assert visitor.post("/delete-account", data={"email": "maren\x00"}).status_code == 422


def test_no_foreign_key_can_block_a_deletion(app):
    foreign_keys = [key for table in Base.metadata.sorted_tables for key in table.foreign_keys]

    assert [str(key.parent) for key in foreign_keys if key.ondelete not in ("CASCADE", "SET NULL")] == []
