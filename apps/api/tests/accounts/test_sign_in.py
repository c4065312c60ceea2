from datetime import timedelta

import pytest

EMAIL = "maren@example.com"
CREDENTIALS = {"email": EMAIL, "password": "correct horse"}


@pytest.fixture
def tokens(visitor, mailbox):
    visitor.post("/auth/signup", json=CREDENTIALS)
    return visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(EMAIL)}).json


def get_account(visitor, token):
    return visitor.get("/account", headers={"Authorization": f"Bearer {token}"})


def test_verification_signs_in(visitor, tokens):
    assert get_account(visitor, tokens["access_token"]).json["email"] == EMAIL


def test_sign_in_ignores_email_case_and_spaces(visitor, tokens):
    assert visitor.post("/auth/signin", json={**CREDENTIALS, "email": " Maren@Example.com "}).status_code == 200


def test_sign_in_before_verification_returns_403(visitor):
    visitor.post("/auth/signup", json=CREDENTIALS)

    response = visitor.post("/auth/signin", json=CREDENTIALS)

    assert (response.status_code, response.json["code"]) == (403, "email_unverified")


def test_wrong_password_and_unknown_email_get_the_same_401(visitor, tokens):
    wrong_password = visitor.post("/auth/signin", json={"email": EMAIL, "password": "wrong"})
    unknown_email = visitor.post("/auth/signin", json={"email": "nobody@example.com", "password": "wrong"})

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_sign_up_with_a_registered_email_answers_like_a_new_one(visitor, tokens):
    second_credentials = {"email": EMAIL, "password": "another password"}

    assert visitor.post("/auth/signup", json=second_credentials).status_code == 201
    assert visitor.post("/auth/signin", json=second_credentials).status_code == 403


def test_sign_up_with_a_registered_email_keeps_its_password(visitor, tokens):
    visitor.post("/auth/signup", json={"email": EMAIL, "password": "another password"})

    assert visitor.post("/auth/signin", json=CREDENTIALS).status_code == 200


def test_password_longer_than_72_bytes_is_compared_in_full(visitor, mailbox):
    visitor.post("/auth/signup", json={"email": EMAIL, "password": "é" * 80 + "a"})
    visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(EMAIL)})

    assert visitor.post("/auth/signin", json={"email": EMAIL, "password": "é" * 80 + "b"}).status_code == 401


def test_resend_mails_a_working_code(visitor, mailbox):
    visitor.post("/auth/signup", json=CREDENTIALS)
    visitor.post("/auth/resend", json={"email": EMAIL})
    visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(EMAIL)})

    assert len(mailbox.list_mail(EMAIL)) == 2
    assert visitor.post("/auth/signin", json=CREDENTIALS).status_code == 200


def test_code_is_single_use(visitor, mailbox, tokens):
    assert visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(EMAIL)}).status_code == 401


def test_code_expires_after_15_minutes(visitor, mailbox, clock):
    visitor.post("/auth/magic", json={"email": EMAIL})
    code = mailbox.get_latest_code(EMAIL)
    clock.shift(timedelta(minutes=15, seconds=1))

    assert visitor.post("/auth/verify", json={"code": code}).status_code == 401


def test_magic_link_clears_the_password_of_an_unverified_account(visitor, mailbox):
    visitor.post("/auth/signup", json=CREDENTIALS)
    visitor.post("/auth/magic", json={"email": EMAIL})
    visitor.post("/auth/verify", json={"code": mailbox.get_latest_code(EMAIL)})

    assert visitor.post("/auth/signin", json=CREDENTIALS).status_code == 401


def test_password_reset_replaces_the_password(visitor, mailbox, tokens):
    visitor.post("/auth/forgot-password", json={"email": EMAIL})
    visitor.post("/auth/reset-password", json={"code": mailbox.get_latest_code(EMAIL), "password": "new password"})

    assert visitor.post("/auth/signin", json=CREDENTIALS).status_code == 401
    assert visitor.post("/auth/signin", json={"email": EMAIL, "password": "new password"}).status_code == 200


def test_password_reset_revokes_existing_sessions(visitor, mailbox, tokens):
    visitor.post("/auth/forgot-password", json={"email": EMAIL})
    visitor.post("/auth/reset-password", json={"code": mailbox.get_latest_code(EMAIL), "password": "new password"})

    assert get_account(visitor, tokens["access_token"]).status_code == 401


def test_refresh_replaces_an_expired_access_token(visitor, tokens, clock):
    clock.shift(timedelta(hours=1))

    new_tokens = visitor.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]}).json

    assert get_account(visitor, tokens["access_token"]).status_code == 401
    assert get_account(visitor, new_tokens["access_token"]).status_code == 200


def test_sign_out_revokes_both_tokens(visitor, tokens):
    body = {"refresh_token": tokens["refresh_token"]}

    visitor.post("/auth/signout", json=body)

    assert get_account(visitor, tokens["access_token"]).status_code == 401
    assert visitor.post("/auth/refresh", json=body).status_code == 401


def test_refresh_token_is_not_an_access_token(visitor, tokens):
    assert get_account(visitor, tokens["refresh_token"]).status_code == 401
