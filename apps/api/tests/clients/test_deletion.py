def test_preview_counts_linked_records(artist):
    client_id = artist.create_booking()["client_id"]

    preview = artist.get(f"/clients/{client_id}/deletion-preview").json

    assert (preview["is_archived_instead"], preview["record_counts"]["bookings"]) == (False, 1)


def test_delete_removes_the_bookings_of_that_client_only(artist):
    deleted_booking, other_booking = artist.create_booking(), artist.create_booking(allow_conflict=True)

    artist.delete(f"/clients/{deleted_booking['client_id']}")

    assert [booking["id"] for booking in artist.get("/bookings").json["items"]] == [other_booking["id"]]
