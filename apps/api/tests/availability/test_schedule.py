from datetime import date

import pytest

from brushbook.availability.open_slots import find_open_slots
from brushbook.availability.slots import SlotRequest
from brushbook.businesses.models import Business
from brushbook.database.session import db
from tests.support.artist import BOOKING_DATE, make_instant

ONE_HOUR = SlotRequest(booked_min=60)


@pytest.fixture
def list_start_times(app, artist):
    artist.patch("/business", {"slot_interval_min": 60})
    artist.create_window(start_min=540, end_min=720)

    def list_times(request=ONE_HOUR):
        day = date.fromisoformat(BOOKING_DATE)
        with app.app_context():
            business = db.session.get(Business, artist.business["id"])
            return [f"{slot.astimezone(business.zone):%H:%M}" for slot in find_open_slots(business, request, day, day)]

    return list_times


def test_blocked_range_covers_the_dates_between_its_ends(artist, list_start_times):
    artist.create("/blocked-dates", {"date": "2027-06-01", "end_date": "2027-06-30"})

    assert list_start_times() == []


def test_part_day_block_leaves_the_other_hours_open(artist, list_start_times):
    artist.create("/blocked-dates", {"date": BOOKING_DATE, "start_min": 600, "end_min": 660})

    assert list_start_times() == ["09:00", "11:00"]


def test_extra_hours_add_a_window_on_their_date(artist, list_start_times):
    artist.create("/extra-hours", {"date": BOOKING_DATE, "start_min": 1080, "end_min": 1140})

    assert list_start_times() == ["09:00", "10:00", "11:00", "18:00"]


def test_travel_time_may_lie_outside_the_window(list_start_times):
    assert list_start_times(SlotRequest(60, travel_before_min=45, travel_after_min=45)) == ["09:00", "10:00", "11:00"]


def test_travel_time_must_be_free_of_other_bookings(artist, list_start_times):
    artist.create_booking(start_at=make_instant("07:30"))

    assert list_start_times(SlotRequest(60, travel_before_min=45)) == ["10:00", "11:00"]


def test_window_that_ends_before_it_starts_returns_422(artist):
    assert artist.post("/availability-windows", {"weekday": 1, "start_min": 600, "end_min": 540}).status_code == 422


def test_block_with_only_a_start_time_returns_422(artist):
    assert artist.post("/blocked-dates", {"date": BOOKING_DATE, "start_min": 600}).status_code == 422
