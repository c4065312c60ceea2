import pytest

from brushbook.config import ConfigError, load_config
from tests.support.artist import Artist
from tests.support.stripe import get_last_segment


def get_status(artist):
    return artist.get("/payments/account").json["status"]


def test_account_is_unavailable_without_stripe_keys(artist):
    assert get_status(artist) == "unavailable"


def test_connect_returns_409_without_stripe_keys(artist):
    assert artist.post("/payments/connect").json["code"] == "card_payments_unavailable"


def test_config_refuses_a_secret_key_without_a_webhook_secret(environ):
    with pytest.raises(ConfigError, match="STRIPE_WEBHOOK_SECRET"):
        load_config({**environ, "STRIPE_SECRET_KEY": "sk_test_fake"})


def test_account_starts_as_not_connected(stripe, artist):
    assert get_status(artist) == "not_connected"


@pytest.mark.parametrize(
    ("stage", "expected_status"),
    [("new", "pending"), ("verifying", "pending"), ("active", "active"), ("restricted", "restricted")],
)
def test_account_event_sets_the_status(stripe, artist, stage, expected_status):
    stripe.connect_account(artist, stage)

    assert get_status(artist) == expected_status


def test_second_connect_reuses_the_account(stripe, artist):
    artist.post("/payments/connect")
    artist.post("/payments/connect")

    assert len(stripe.list_posts("/v1/accounts")) == 1


def test_refresh_reads_the_status_without_an_event(stripe, artist):
    stripe.set_account_stage(get_last_segment(artist.post("/payments/connect").json["url"]), "active")

    assert artist.post("/payments/account/refresh").json["status"] == "active"


def test_late_account_event_does_not_restore_an_old_status(stripe, artist, account_id):
    stripe.set_account_stage(account_id, "restricted")
    stripe.set_account_stage(account_id, "active")

    for event in reversed(stripe.take_events()):
        stripe.deliver_event(event)

    assert get_status(artist) == "active"


def test_deauthorization_disconnects_the_account(stripe, artist, account_id):
    stripe.deauthorize_account(account_id)
    stripe.deliver_events()

    assert get_status(artist) == "disconnected"


def test_refresh_finds_a_deauthorization_whose_event_was_lost(stripe, artist, account_id):
    stripe.deauthorize_account(account_id)

    assert artist.post("/payments/account/refresh").json["status"] == "disconnected"


def test_connect_after_disconnection_creates_a_new_account(stripe, artist, account_id):
    stripe.deauthorize_account(account_id)
    stripe.deliver_events()

    assert stripe.connect_account(artist) != account_id


def test_refused_country_is_stored_as_a_status(stripe, app):
    artist = Artist(app)
    artist.create_business(country="EC")

    assert artist.post("/payments/connect").json["code"] == "country_unsupported"
    assert get_status(artist) == "unsupported_country"


def test_unsupported_currency_is_reported_without_calling_stripe(stripe, app):
    artist = Artist(app)
    artist.create_business(currency="KWD")

    assert artist.post("/payments/connect").json["code"] == "currency_unsupported"
    assert stripe.requests == []


def test_connect_returns_503_while_stripe_is_down(stripe, artist):
    stripe.is_down = True

    assert artist.post("/payments/connect").status_code == 503
