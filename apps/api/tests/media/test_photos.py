from uuid import uuid4

import pytest

from tests.support.artist import make_instant
from tests.support.media import PDF_CONTENT, create_photo, list_stored_files, post_file, upload_image


def list_photo_ids(artist, query):
    return [photo["id"] for photo in artist.get(f"/photos?{query}").json["items"]]


def test_photo_of_a_booking_is_listed_under_its_client(artist):
    booking = artist.create_booking()
    create_photo(artist)

    photo = create_photo(artist, booking_id=booking["id"], stage="check_in")

    assert list_photo_ids(artist, f"client_id={booking['client_id']}") == [photo["id"]]


def test_party_photo_is_listed_under_a_member_who_became_a_client(artist):
    booking = artist.create_booking(kind="party", party_members=[{"name": "Tess Moreau"}])
    member_id = booking["party_members"][0]["id"]
    create_photo(artist, booking_id=booking["id"])
    member_photo = create_photo(artist, booking_id=booking["id"], party_member_id=member_id)
    client_id = artist.create_client(name="Tess Moreau")["id"]

    artist.patch(f"/bookings/{booking['id']}", {"party_members": [{"id": member_id, "client_id": client_id}]})

    photos = artist.get(f"/photos?client_id={client_id}").json["items"]
    assert [(photo["id"], photo["member_client_id"]) for photo in photos] == [(member_photo["id"], client_id)]


def test_client_must_be_the_bookings_client(artist):
    values = {"booking_id": artist.create_booking()["id"], "client_id": artist.create_client()["id"]}

    response = artist.post("/photos", {"media_id": upload_image(artist)["media_id"], **values})

    assert "client_id" in response.json["details"]["fields"]


def test_pending_photo_gets_its_size_when_the_upload_arrives(artist):
    photo = create_photo(artist, media_id=str(uuid4()), upload_pending=True)
    assert photo["width"] is None

    upload_image(artist, id=photo["media_id"])

    assert artist.get(f"/photos/{photo['id']}").json["width"] == 64


def test_unknown_media_is_404_unless_its_upload_is_pending(artist):
    assert artist.post("/photos", {"media_id": str(uuid4())}).status_code == 404


def test_pdf_is_not_a_photo(artist):
    media_id = post_file(artist, PDF_CONTENT).json["media_id"]

    assert artist.post("/photos", {"media_id": media_id}).json["code"] == "not_an_image"


@pytest.mark.parametrize("field_name", ["media_id", "client_id", "booking_id"])
def test_id_of_another_business_is_404(artist, other_artist, field_name):
    other_photo = create_photo(other_artist, booking_id=other_artist.create_booking()["id"])
    body = {"media_id": str(uuid4()), "upload_pending": True, field_name: other_photo[field_name]}

    assert artist.post("/photos", body).status_code == 404


def test_upcoming_lists_photos_of_clients_booked_within_60_days(artist):
    near_booking = artist.create_booking()
    far_booking = artist.create_booking(start_at=make_instant("10:00", "2027-10-02"))
    near_photo = create_photo(artist, client_id=near_booking["client_id"])
    create_photo(artist, client_id=far_booking["client_id"])

    assert list_photo_ids(artist, "upcoming=true") == [near_photo["id"]]


def test_deleting_a_photo_removes_its_files(artist, config):
    artist.delete(f"/photos/{create_photo(artist)['id']}")

    assert list_stored_files(config, artist) == []


def test_deleting_a_photo_keeps_a_file_that_another_photo_uses(artist):
    first = create_photo(artist)
    second = create_photo(artist, media_id=first["media_id"])

    artist.delete(f"/photos/{first['id']}")

    assert artist.get(second["url"]).status_code == 200


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_photo(artist)

    with record_queries() as statements:
        artist.get("/photos")

    assert len(statements) <= 2
