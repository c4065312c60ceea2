from tests.support.bridal import create_party
from tests.support.media import create_photo, create_portfolio_item


def test_member_with_the_client_of_another_business_returns_404(artist, other_artist):
    members = [{"name": "Tess", "client_id": other_artist.create_client()["id"]}]

    assert artist.patch(f"/bookings/{create_party(artist)['id']}", {"party_members": members}).status_code == 404


def test_member_stays_when_their_client_is_deleted(artist):
    client = artist.create_client(name="Tess Moreau")
    booking = create_party(artist, party_members=[{"name": "Tess Moreau", "client_id": client["id"]}])

    artist.delete(f"/clients/{client['id']}")

    assert artist.get(f"/bookings/{booking['id']}").json["party_members"][0]["client_id"] is None


def test_photo_names_its_member(artist):
    booking = create_party(artist)
    member_id = booking["party_members"][1]["id"]

    assert create_photo(artist, booking_id=booking["id"], party_member_id=member_id)["party_member_id"] == member_id


def test_publishing_a_member_photo_needs_that_member_to_consent(artist):
    booking = create_party(artist, client_id=artist.create_client(photo_consent=True)["id"])
    photo = create_photo(artist, booking_id=booking["id"], party_member_id=booking["party_members"][1]["id"])
    item = create_portfolio_item(artist, photo_id=photo["id"])

    response = artist.patch(f"/portfolio-items/{item['id']}", {"public": True})

    assert response.json["details"]["client_names"] == ["Tess Moreau"]


def test_changed_setting_keeps_the_other_defaults(artist):
    artist.patch("/bridal-settings", {"early_start_fee_cents": 5000})

    settings = artist.get("/bridal-settings").json
    assert (settings["early_start_fee_cents"], settings["deposit_percent"]) == (5000, 30)
