from dataclasses import replace

import pytest

from brushbook.app import create_app
from brushbook.web.rate_limits import limiter
from tests.support.artist import Artist
from tests.support.documents import create_sent_document, get_page_path, record_payment


@pytest.fixture
def rate_limited_app(app, config, adapters):
    yield create_app(replace(config, rate_limit_enabled=True), adapters)
    limiter.enabled = False


@pytest.fixture
def artist(rate_limited_app):
    artist = Artist(rate_limited_app)
    artist.create_business()
    return artist


def test_sending_is_limited_per_business(artist):
    path = f"/documents/{create_sent_document(artist)['id']}/send"

    status_codes = [artist.post(path, {"channel": "link"}).status_code for _ in range(100)]

    assert status_codes == [200] * 99 + [429]


def test_payment_is_recorded_with_rate_limits_enabled(artist):
    assert record_payment(artist, create_sent_document(artist), 100)["status"] == "succeeded"


def test_answers_are_limited_per_link(rate_limited_app, artist):
    path = f"{get_page_path(create_sent_document(artist, type='quote'))}/accept"

    status_codes = [rate_limited_app.test_client().post(path).status_code for _ in range(31)]

    assert status_codes == [303] * 30 + [429]
