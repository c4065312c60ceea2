from dataclasses import replace

import pytest

from brushbook.app import create_app
from brushbook.web.rate_limits import limiter
from tests.support.artist import Artist


@pytest.fixture
def rate_limited_app(app, config, adapters):
    yield create_app(replace(config, rate_limit_enabled=True), adapters)
    limiter.enabled = False


def test_password_attempts_before_deletion_are_limited_per_account(rate_limited_app):
    artist = Artist(rate_limited_app)

    status_codes = [artist.post("/account/delete", {"password": "wrong"}).status_code for _ in range(11)]

    assert status_codes == [403] * 10 + [429]
