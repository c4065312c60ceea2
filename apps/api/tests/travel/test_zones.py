from tests.support.artist import make_instant
from tests.support.travel import create_zone


def test_booking_copies_the_fee_and_travel_time_of_its_zone(artist):
    booking = artist.create_booking(travel_zone_id=create_zone(artist)["id"])

    assert (booking["travel_fee_cents"], booking["travel_before_min"], booking["travel_after_min"]) == (2500, 30, 30)


def test_values_sent_with_a_zone_replace_its_own(artist):
    booking = artist.create_booking(travel_zone_id=create_zone(artist)["id"], travel_fee_cents=0)

    assert (booking["travel_fee_cents"], booking["travel_before_min"]) == (0, 30)


def test_zone_travel_time_counts_in_conflicts(artist):
    artist.create_booking(start_at=make_instant("10:00"))

    body = artist.build_booking(start_at=make_instant("11:30"), travel_zone_id=create_zone(artist)["id"])

    assert artist.post("/bookings", body).json["code"] == "booking_conflict"


def test_deleting_a_zone_keeps_the_fee_of_its_bookings(artist):
    zone = create_zone(artist)
    booking = artist.create_booking(travel_zone_id=zone["id"])

    artist.delete(f"/travel-zones/{zone['id']}")

    saved = artist.get(f"/bookings/{booking['id']}").json
    assert (saved["travel_zone_id"], saved["travel_fee_cents"]) == (None, 2500)


def test_list_has_the_nearest_zone_first(artist):
    create_zone(artist, name="Albany", travel_min=60)
    create_zone(artist, name="Hudson", travel_min=15)

    assert [zone["name"] for zone in artist.get("/travel-zones").json["items"]] == ["Hudson", "Albany"]


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_zone(artist)

    with record_queries() as statements:
        artist.get("/travel-zones")

    assert len(statements) <= 3
