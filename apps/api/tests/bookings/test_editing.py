from datetime import datetime
from uuid import uuid4

from tests.support.artist import make_instant


def parse_instant(text):
    return datetime.fromisoformat(text)


def test_end_is_the_start_plus_the_durations(artist):
    items = [{"service_id": artist.create_service(duration_min=minutes)["id"]} for minutes in (60, 30)]

    booking = artist.create_booking(items=items)

    assert parse_instant(booking["end_at"]) == parse_instant(make_instant("11:30"))


def test_party_keeps_its_own_length_when_it_moves(artist):
    booking = artist.create_booking(kind="party", end_at=make_instant("14:00"))

    moved = artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("11:00")}).json

    assert parse_instant(moved["end_at"]) == parse_instant(make_instant("15:00"))


def test_single_booking_without_items_returns_422(artist):
    assert artist.post("/bookings", artist.build_booking(items=[])).status_code == 422


def test_deleting_a_service_leaves_its_copy_on_the_booking(artist):
    service = artist.create_service()
    booking = artist.create_booking(items=[{"service_id": service["id"]}])

    artist.delete(f"/services/{service['id']}")

    [item] = artist.get(f"/bookings/{booking['id']}").json["items"]
    assert item == {**booking["items"][0], "service_id": None}


def test_overlap_with_a_buffer_returns_409(artist):
    existing = artist.create_booking(start_at=make_instant("10:00"))

    response = artist.post("/bookings", artist.build_booking(start_at=make_instant("11:10")))

    assert (response.status_code, response.json["code"]) == (409, "booking_conflict")
    assert [conflict["id"] for conflict in response.json["details"]["conflicts"]] == [existing["id"]]


def test_booking_may_start_when_the_previous_buffer_ends(artist):
    artist.create_booking(start_at=make_instant("10:00"))

    assert artist.post("/bookings", artist.build_booking(start_at=make_instant("11:15"))).status_code == 201


def test_travel_time_counts_as_overlap(artist):
    artist.create_booking(start_at=make_instant("10:00"))

    body = artist.build_booking(start_at=make_instant("11:30"), travel_before_min=30)

    assert artist.post("/bookings", body).status_code == 409


def test_allow_conflict_saves_an_overlap(artist):
    artist.create_booking()

    assert artist.post("/bookings", artist.build_booking(allow_conflict=True)).status_code == 201


def test_saved_overlap_does_not_block_a_notes_edit(artist):
    artist.create_booking()
    booking = artist.create_booking(allow_conflict=True)

    assert artist.patch(f"/bookings/{booking['id']}", {"notes": "Bring lashes"}).status_code == 200


def test_refused_move_stores_nothing(artist):
    artist.create_booking(start_at=make_instant("10:00"))
    booking = artist.create_booking(start_at=make_instant("14:00"))

    artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("10:30"), "notes": "Moved"})

    assert artist.get(f"/bookings/{booking['id']}").json == booking


def test_holds_of_different_rank_do_not_conflict(artist):
    artist.create_booking(status="requested", hold_rank=1)

    assert artist.post("/bookings", artist.build_booking(status="requested", hold_rank=2)).status_code == 201


def test_members_added_by_two_devices_both_survive(artist):
    path = f"/bookings/{artist.create_booking(kind='party')['id']}"

    artist.patch(path, {"party_members": [{"id": str(uuid4()), "name": "Priya"}]})
    artist.patch(path, {"party_members": [{"id": str(uuid4()), "name": "Tess"}]}, headers={"Mutation-Age-Ms": "60000"})

    assert [member["name"] for member in artist.get(path).json["party_members"]] == ["Priya", "Tess"]


def test_deleting_a_member_removes_their_items(artist):
    member_id, service_id = str(uuid4()), artist.create_service()["id"]
    items = [{"service_id": service_id}, {"service_id": service_id, "party_member_id": member_id}]
    booking = artist.create_booking(kind="party", party_members=[{"id": member_id, "name": "Priya"}], items=items)

    response = artist.patch(f"/bookings/{booking['id']}", {"party_members": [{"id": member_id, "deleted": True}]})

    assert response.json["items"] == booking["items"][:1]


def test_editing_a_deleted_item_returns_409(artist):
    booking = artist.create_booking()

    response = artist.patch(f"/bookings/{booking['id']}", {"items": [{"id": str(uuid4()), "price_cents": 500}]})

    assert (response.status_code, response.json["code"]) == (409, "child_not_found")


def test_201_items_return_422(artist):
    items = [{"name": "Lashes", "duration_min": 5}] * 201

    assert artist.post("/bookings", artist.build_booking(items=items)).status_code == 422


def test_range_query_includes_a_booking_that_started_earlier(artist):
    booking = artist.create_booking(start_at=make_instant("23:30", "2027-06-11"))
    artist.create_booking(start_at=make_instant("10:00", "2027-06-13"))

    page = artist.get("/bookings", query_string={"start_at": make_instant("00:00"), "end_at": make_instant("23:59")})

    assert [item["id"] for item in page.json["items"]] == [booking["id"]]
