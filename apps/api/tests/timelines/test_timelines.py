from tests.support.artist import make_instant
from tests.support.bridal import create_party, create_timeline, make_entry, share_timeline
from tests.support.documents import read_pdf_pages

FINISHED_AT = make_instant("11:30")


def get_row_html(page_text, label):
    return next(row for row in page_text.split("<li ")[1:] if label in row)


def test_second_timeline_of_a_booking_returns_409(artist):
    timeline = create_timeline(artist)

    response = artist.post("/timelines", {"booking_id": timeline["booking_id"], "artist_names": ["Jo"]})

    assert (response.status_code, response.json["code"]) == (409, "timeline_exists")


def test_seven_artists_return_422(artist):
    timeline = create_timeline(artist)

    assert artist.patch(f"/timelines/{timeline['id']}", {"artist_names": list("ABCDEFG")}).status_code == 422


def test_entry_of_an_unnamed_artist_returns_422(artist):
    timeline = create_timeline(artist)

    response = artist.patch(f"/timelines/{timeline['id']}", {"entries": [make_entry("break", -30, 15, artist_index=1)]})

    assert response.status_code == 422


def test_timeline_has_no_link_until_it_is_shared(artist):
    assert create_timeline(artist)["public_url"] is None


def test_sharing_again_keeps_the_link(artist):
    timeline = create_timeline(artist)

    assert share_timeline(artist, timeline) == share_timeline(artist, timeline)


def test_revoked_link_returns_404(artist, visitor):
    timeline = create_timeline(artist)
    path = share_timeline(artist, timeline)

    artist.post(f"/timelines/{timeline['id']}/revoke-link")

    assert (visitor.get(path).status_code, visitor.get(f"{path}/pdf").status_code) == (404, 404)


def test_page_shows_each_start_in_the_business_time_zone(artist, visitor):
    page_text = visitor.get(share_timeline(artist, create_timeline(artist))).text

    assert "<strong>10:45 AM</strong>" in get_row_html(page_text, "Tess Moreau")


def test_page_follows_a_moved_booking(artist, visitor):
    timeline = create_timeline(artist)
    path = share_timeline(artist, timeline)

    artist.patch(f"/bookings/{timeline['booking_id']}", {"start_at": make_instant("12:30")})

    assert "<strong>12:45 PM</strong>" in get_row_html(visitor.get(path).text, "Tess Moreau")


def test_delay_shifts_only_unfinished_members(artist, visitor):
    booking = create_party(artist)
    finished_member = {"id": booking["party_members"][1]["id"], "finished_at": FINISHED_AT}
    artist.patch(f"/bookings/{booking['id']}", {"party_members": [finished_member]})

    page_text = visitor.get(share_timeline(artist, create_timeline(artist, booking, delay_min=10))).text

    assert "<strong>10:45 AM</strong>" in get_row_html(page_text, "Tess Moreau")
    assert "<strong>11:40 AM</strong>" in get_row_html(page_text, "Dana Reyes")


def test_page_omits_a_removed_member(artist, visitor):
    booking = create_party(artist)
    path = share_timeline(artist, create_timeline(artist, booking))
    removed_member = {"id": booking["party_members"][1]["id"], "deleted": True}

    artist.patch(f"/bookings/{booking['id']}", {"party_members": [removed_member]})

    assert "Tess Moreau" not in visitor.get(path).text


def test_page_says_that_the_booking_was_cancelled(artist, visitor):
    timeline = create_timeline(artist)
    artist.post(f"/bookings/{timeline['booking_id']}/cancel")

    assert "This booking was cancelled" in visitor.get(share_timeline(artist, timeline)).text


def test_pdf_lists_the_party(artist):
    response = artist.get(f"/timelines/{create_timeline(artist, ceremony_min=840)['id']}/pdf")

    assert "Tess Moreau" in read_pdf_pages(response.data)[0]


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_timeline(artist)

    with record_queries() as queries:
        artist.get("/timelines?upcoming=true")

    assert len(queries) <= 3
