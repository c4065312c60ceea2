from dataclasses import replace

import pytest

from tests.support.accounts import PASSWORD, sign_in

NEW_EMAIL = "new@example.com"
NEW_PASSWORD = "battery staple"


def change_password(artist, current_password=PASSWORD):
    return artist.post("/account/password", {"current_password": current_password, "password": NEW_PASSWORD})


def confirm_new_email(artist, mailbox):
    return artist.post("/account/email/confirm", {"code": mailbox.get_latest_code(NEW_EMAIL)})


def open_second_session(artist):
    """Return the refresh body of the session that `artist` used until now."""
    refresh_body = {"refresh_token": artist.tokens.refresh_token}
    artist.sign_in()
    return refresh_body


def test_changed_password_replaces_the_old_one(password_artist, visitor):
    change_password(password_artist)

    assert sign_in(visitor, password_artist.email, NEW_PASSWORD).status_code == 200
    assert sign_in(visitor, password_artist.email, PASSWORD).status_code == 401


def test_password_change_needs_the_current_password(password_artist):
    response = change_password(password_artist, "wrong password")

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_account_without_a_password_cannot_set_one_without_a_mailed_code(artist):
    assert change_password(artist, "").status_code == 403


def test_password_change_signs_out_only_the_other_devices(password_artist, visitor):
    other_refresh_body = open_second_session(password_artist)

    change_password(password_artist)

    assert visitor.post("/auth/refresh", json=other_refresh_body).status_code == 401
    assert password_artist.get("/account").status_code == 200


def test_account_counts_the_other_devices(artist, other_artist):
    open_second_session(artist)

    assert artist.get("/account").json["other_session_count"] == 1


def test_sign_out_others_keeps_this_device_and_other_accounts(artist, other_artist, visitor):
    other_refresh_body = open_second_session(artist)

    artist.post("/account/sign-out-others")

    assert visitor.post("/auth/refresh", json=other_refresh_body).status_code == 401
    assert [owner.get("/account").status_code for owner in (artist, other_artist)] == [200, 200]


def test_email_is_unchanged_until_the_code_is_confirmed(artist):
    artist.post("/account/email", {"email": NEW_EMAIL})

    assert artist.get("/account").json["email"] == artist.email


def test_confirmed_email_signs_in(password_artist, visitor, mailbox):
    password_artist.post("/account/email", {"email": NEW_EMAIL, "password": PASSWORD})

    confirm_new_email(password_artist, mailbox)

    assert sign_in(visitor, NEW_EMAIL).status_code == 200


def test_email_change_needs_the_password_of_an_account_that_has_one(password_artist):
    assert password_artist.post("/account/email", {"email": NEW_EMAIL}).status_code == 403


def test_email_change_notifies_the_old_address(artist, mailbox):
    artist.post("/account/email", {"email": NEW_EMAIL})

    confirm_new_email(artist, mailbox)

    assert NEW_EMAIL in mailbox.list_mail(artist.email)[-1].text


def test_email_change_revokes_links_mailed_to_the_old_address(artist, visitor, mailbox):
    visitor.post("/auth/magic", json={"email": artist.email})
    old_code = mailbox.get_latest_code(artist.email)
    artist.post("/account/email", {"email": NEW_EMAIL})

    confirm_new_email(artist, mailbox)

    assert visitor.post("/auth/verify", json={"code": old_code}).status_code == 401


def test_email_of_another_account_is_accepted_but_gets_no_code(artist, other_artist, mailbox):
    response = artist.post("/account/email", {"email": other_artist.email})

    assert response.status_code == 202
    assert "code=" not in mailbox.list_mail(other_artist.email)[-1].text


def test_email_change_replaces_an_unverified_sign_up(artist, visitor, mailbox):
    visitor.post("/auth/signup", json={"email": NEW_EMAIL, "password": PASSWORD})
    artist.post("/account/email", {"email": NEW_EMAIL})

    assert confirm_new_email(artist, mailbox).json["email"] == NEW_EMAIL


def test_email_that_was_taken_before_confirmation_returns_409(artist, other_artist, mailbox):
    artist.post("/account/email", {"email": NEW_EMAIL})
    code = mailbox.get_latest_code(NEW_EMAIL)
    other_artist.post("/account/email", {"email": NEW_EMAIL})
    confirm_new_email(other_artist, mailbox)

    assert artist.post("/account/email/confirm", {"code": code}).json["code"] == "email_taken"


def test_email_code_of_another_account_is_invalid(artist, other_artist, mailbox):
    other_artist.post("/account/email", {"email": NEW_EMAIL})

    assert confirm_new_email(artist, mailbox).json["code"] == "code_invalid"


def test_email_code_does_not_sign_in(artist, visitor, mailbox):
    artist.post("/account/email", {"email": NEW_EMAIL})

    assert visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(NEW_EMAIL)}).status_code == 401


@pytest.mark.parametrize("privacy_url", ["https://brushbook.example/privacy", None])
def test_legal_links_come_from_configuration(app, config, visitor, monkeypatch, privacy_url):
    monkeypatch.setitem(app.extensions, "brushbook.config", replace(config, privacy_url=privacy_url))

    assert visitor.get("/auth/legal-links").json["privacy_url"] == privacy_url
