import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest

from brushbook.bookings.statuses import BookingStatus, is_transition_allowed
from brushbook.clock import get_now

VECTORS = json.loads((Path(__file__).parents[4] / "vectors/transitions.json").read_text())


@pytest.fixture
def path(artist):
    return f"/bookings/{artist.create_booking()['id']}"


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["status"])
def test_transition_table_matches_the_vectors(vector):
    status = BookingStatus(vector["status"])

    next_statuses = [candidate for candidate in BookingStatus if is_transition_allowed(status, candidate)]

    assert sorted(next_statuses) == sorted(vector["expected_next_statuses"])


def test_check_out_before_check_in_returns_409(artist, path):
    response = artist.post(f"{path}/check-out")

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


def test_check_in_is_stamped_with_the_time_of_the_tap(artist, path):
    booking = artist.post(f"{path}/check-in", headers={"Mutation-Age-Ms": "3600000"}).json

    age = get_now() - datetime.fromisoformat(booking["checked_in_at"])
    assert timedelta(hours=1) <= age < timedelta(hours=1, minutes=1)


def test_undo_reverts_a_check_in(artist, path):
    artist.post(f"{path}/check-in")

    booking = artist.post(f"{path}/undo", {"expected_status": "checked_in"}).json

    assert (booking["status"], booking["checked_in_at"]) == ("confirmed", None)


def test_undo_with_a_stale_expected_status_returns_409(artist, path):
    artist.post(f"{path}/check-in")
    artist.post(f"{path}/check-out")

    assert artist.post(f"{path}/undo", {"expected_status": "checked_in"}).status_code == 409


def test_reopening_into_a_taken_time_returns_409(artist, path):
    artist.post(f"{path}/cancel")
    artist.create_booking()

    assert artist.post(f"{path}/undo", {"expected_status": "cancelled"}).json["code"] == "booking_conflict"
