from dataclasses import replace

import pytest

from brushbook.app import create_app
from brushbook.web.rate_limits import limiter
from tests.support.artist import Artist
from tests.support.network import find_free_port


@pytest.fixture
def app_without_redis(app, config, adapters):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    yield create_app(replace(config, redis_url=redis_url, rate_limit_enabled=True, trusted_proxy_count=1), adapters)
    limiter.enabled = False


def test_booking_succeeds_without_redis(app_without_redis):
    artist = Artist(app_without_redis)
    artist.create_business()

    assert artist.post("/bookings", artist.build_booking()).status_code == 201


def test_mail_requests_are_limited_per_account_across_addresses(app_without_redis):
    visitor = app_without_redis.test_client()

    responses = [
        visitor.post(
            "/auth/magic", json={"email": "maren@example.com"}, headers={"X-Forwarded-For": f"127.0.1.{index}"}
        )
        for index in range(6)
    ]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
