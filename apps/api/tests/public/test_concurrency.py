"""Concurrent requests to several server processes, on the real clock."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Barrier

import pytest
import requests

from tests.support.gunicorn import run_gunicorn

REQUEST_TIMEOUT_S = 120


@pytest.fixture
def clock():
    """The server processes do not share a controlled clock."""


@pytest.fixture(scope="module")
def server_url(migrated_app, environ):
    with run_gunicorn("brushbook.wsgi:app", environ, "--workers", "3", "--threads", "4", "--preload") as url:
        yield url


@pytest.fixture
def overlapping_slots(page):
    start_date = datetime.now(UTC).date() + timedelta(days=7)
    return page.get_slots(start_date=start_date, end_date=start_date + timedelta(days=6)).json["slots"][:4]


def post_concurrently(url, bodies_and_keys):
    barrier = Barrier(len(bodies_and_keys))

    def post_booking(body_and_key):
        body, key = body_and_key
        barrier.wait()
        return requests.post(url, json=body, headers={"Idempotency-Key": key}, timeout=REQUEST_TIMEOUT_S)

    with ThreadPoolExecutor(len(bodies_and_keys)) as executor:
        return list(executor.map(post_booking, bodies_and_keys))


def test_100_overlapping_bookings_store_one(page, server_url, overlapping_slots):
    bodies_and_keys = [(page.build_body(start_at=overlapping_slots[index % 4]), f"key-{index}") for index in range(100)]

    responses = post_concurrently(f"{server_url}{page.api_path}/book", bodies_and_keys)

    outcomes = Counter((response.status_code, response.json().get("message")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "slot no longer available"): 99}
    assert len(page.list_bookings()) == 1


def test_50_replays_of_one_key_store_one(page, server_url, overlapping_slots):
    body = page.build_body(start_at=overlapping_slots[0])

    responses = post_concurrently(f"{server_url}{page.api_path}/book", [(body, "key")] * 50)

    (booking,) = page.list_bookings()
    assert {(response.status_code, response.json()["id"]) for response in responses} == {(201, booking["id"])}
