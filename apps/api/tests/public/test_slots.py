import json
from datetime import datetime
from pathlib import Path

import pytest

from tests.support.artist import Artist, make_instant

VECTORS = json.loads((Path(__file__).parents[4] / "vectors/slots.json").read_text())
ACTIONS_BY_STATUS = {"cancelled": ["cancel"], "checked_in": ["check-in"], "no_show": ["no-show"]}
ACTIONS_BY_STATUS["completed"] = ["check-in", "check-out"]


def create_vector_booking(artist, duration_min, buffer_min, status, **values):
    booking = artist.create_booking(
        items=[{"name": "Makeup", "duration_min": duration_min, "buffer_min": buffer_min}],
        status="requested" if status == "requested" else "confirmed",
        allow_conflict=True,
        **values,
    )
    for action in ACTIONS_BY_STATUS.get(status, []):
        artist.post(f"/bookings/{booking['id']}/{action}")


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_slots_match_the_vector(app, visitor, clock, vector):
    now = datetime.fromisoformat(vector["now"])
    clock.move_to(now, tick=False)
    artist = Artist(app)
    slug = artist.create_business(timezone=vector["timezone"])["slug"]
    service_ids = [artist.create_service(**service)["id"] for service in vector["services"]]
    for window in vector["windows"]:
        artist.create_window(**window)
    for blocked_date in vector["blocked_dates"]:
        artist.create("/blocked-dates", {"date": blocked_date})
    for booking in vector["bookings"]:
        create_vector_booking(artist, **booking)
    rules = {name: vector[name] for name in ("slot_interval_min", "min_notice_h", "max_ahead_days")}
    artist.patch("/business", {**rules, "published": True})

    query = {"service_id": service_ids, "start_date": vector["date"], "end_date": vector["date"]}
    response = visitor.get(f"/public/{slug}/slots", query_string=query)

    assert response.json == {"slots": vector["expected_slots"]}


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2027-08-12", 200), ("2027-08-13", 422), ("2027-06-11", 422)]
)
def test_slot_query_spans_1_to_62_days(page, end_date, expected_status):
    assert page.get_slots(end_date=end_date).status_code == expected_status


def test_hidden_service_has_no_slots(page):
    assert page.get_slots(service_id=page.artist.create_service(visible=False)["id"]).status_code == 404


def test_service_of_another_business_has_no_slots(page, other_artist):
    assert page.get_slots(service_id=other_artist.create_service()["id"]).status_code == 404


def test_query_count_of_a_month_is_bounded(page, record_queries):
    with record_queries() as statements:
        page.get_slots(end_date="2027-07-12")

    assert len(statements) <= 4


def test_public_business_lists_only_visible_services(page):
    page.artist.create_service(name="Friends and family", visible=False)

    assert [service["name"] for service in page.visitor.get(page.api_path).json["services"]] == ["Event makeup"]


def test_public_business_has_the_next_open_slots(page):
    assert page.visitor.get(page.api_path).json["next_slots"][0] == make_instant("09:00", "2027-06-05")


def test_unpublished_business_returns_404(page):
    page.artist.patch("/business", {"published": False})

    responses = [page.visitor.get(page.api_path), page.get_slots(), page.book()]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_part_day_block_removes_only_its_hours(page):
    page.artist.create("/blocked-dates", {"date": "2027-06-12", "start_min": 540, "end_min": 645})

    assert page.get_slots().json["slots"] == [make_instant("10:45")]


def test_extra_hours_open_only_their_date(page):
    page.artist.create("/extra-hours", {"date": "2027-06-14", "start_min": 600, "end_min": 675})

    slots = page.get_slots(start_date="2027-06-13", end_date="2027-06-18").json["slots"]

    assert slots == [make_instant("10:00", "2027-06-14")]
