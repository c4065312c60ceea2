import pytest

from brushbook.portfolio.operations import FREE_PORTFOLIO_LIMIT
from tests.support.media import create_photo, create_portfolio_item, list_stored_files


def list_items(artist):
    return artist.get("/portfolio-items").json["items"]


def publish_item(artist, item, **values):
    return artist.patch(f"/portfolio-items/{item['id']}", {"public": True, **values})


def create_client_item(artist, photo_consent):
    client = artist.create_client(photo_consent=photo_consent)
    return create_portfolio_item(artist, photo_id=create_photo(artist, client_id=client["id"])["id"])


def create_member_item(artist, member_client):
    members = [{"name": member_client["name"], "client_id": member_client["id"]}]
    booking = artist.create_booking(kind="party", party_members=members)
    photo = create_photo(artist, booking_id=booking["id"], party_member_id=booking["party_members"][0]["id"])
    return create_portfolio_item(artist, photo_id=photo["id"])


def test_item_is_private_by_default(artist):
    assert create_portfolio_item(artist)["public"] is False


def test_new_item_comes_first(artist):
    create_portfolio_item(artist, caption="Older")
    create_portfolio_item(artist, caption="Newer")

    assert [item["caption"] for item in list_items(artist)] == ["Newer", "Older"]


def test_kind_before_after_requires_a_pair_photo(artist):
    response = artist.post("/portfolio-items", {"photo_id": create_photo(artist)["id"], "kind": "before_after"})

    assert "pair_photo_id" in response.json["details"]["fields"]


def test_deleting_the_before_photo_leaves_a_look(artist):
    item = create_portfolio_item(artist, pair_photo_id=create_photo(artist)["id"])

    artist.delete(f"/photos/{item['pair_photo_id']}")

    assert [item["kind"] for item in list_items(artist)] == ["look"]


def test_free_plan_refuses_the_51st_item(artist):
    photo_id = create_photo(artist)["id"]
    for _ in range(FREE_PORTFOLIO_LIMIT):
        create_portfolio_item(artist, photo_id=photo_id)

    response = artist.post("/portfolio-items", {"photo_id": photo_id})

    assert (response.json["code"], response.json["details"]["limit"]) == ("plan_limit_reached", 50)


def test_deleting_an_item_deletes_a_photo_that_has_no_client(artist, config):
    item = create_portfolio_item(artist, pair_photo_id=create_photo(artist)["id"])

    artist.delete(f"/portfolio-items/{item['id']}")

    assert list_stored_files(config, artist) == []


def test_replacing_a_photo_deletes_the_previous_one(artist):
    item = create_portfolio_item(artist)

    artist.patch(f"/portfolio-items/{item['id']}", {"photo_id": create_photo(artist)["id"]})

    assert artist.get(item["photo"]["url"]).status_code == 404


def test_deleting_an_item_keeps_a_clients_photo(artist):
    item = create_client_item(artist, photo_consent=None)

    artist.delete(f"/portfolio-items/{item['id']}")

    assert artist.get(item["photo"]["url"]).status_code == 200


def test_deleting_a_client_removes_their_items_and_files(artist, config):
    item = create_client_item(artist, photo_consent=None)

    artist.delete(f"/clients/{item['photo']['client_id']}")

    assert (list_items(artist), list_stored_files(config, artist)) == ([], [])


@pytest.mark.parametrize(
    ("photo_consent", "is_confirmed", "expected_code"),
    [(True, False, None), (None, True, None), (None, False, "consent_required"), (False, True, "consent_withdrawn")],
)
def test_publishing_a_clients_photo_depends_on_consent(artist, photo_consent, is_confirmed, expected_code):
    item = create_client_item(artist, photo_consent)

    assert publish_item(artist, item, consent_confirmed=is_confirmed).json.get("code") == expected_code


def test_creating_a_public_item_needs_consent(artist):
    photo = create_photo(artist, client_id=artist.create_client()["id"])

    assert artist.post("/portfolio-items", {"photo_id": photo["id"], "public": True}).json["code"] == "consent_required"


def test_adding_a_clients_photo_to_a_public_item_needs_consent(artist):
    item = create_portfolio_item(artist, public=True)
    photo = create_photo(artist, client_id=artist.create_client()["id"])

    response = artist.patch(f"/portfolio-items/{item['id']}", {"pair_photo_id": photo["id"]})

    assert response.json["code"] == "consent_required"


def test_editing_a_public_item_does_not_ask_for_consent_again(artist):
    item = create_client_item(artist, photo_consent=None)
    publish_item(artist, item, consent_confirmed=True)

    assert artist.patch(f"/portfolio-items/{item['id']}", {"caption": "New"}).json["public"] is True


def test_withdrawing_consent_unpublishes(artist):
    item = create_client_item(artist, photo_consent=True)
    publish_item(artist, item)

    artist.patch(f"/clients/{item['photo']['client_id']}", {"photo_consent": False})

    assert [item["public"] for item in list_items(artist)] == [False]


def test_party_member_who_withdrew_consent_cannot_be_published(artist):
    item = create_member_item(artist, artist.create_client(name="Tess Moreau", photo_consent=False))

    assert publish_item(artist, item, consent_confirmed=True).json["code"] == "consent_withdrawn"


def test_party_member_withdrawing_consent_unpublishes(artist):
    member_client = artist.create_client(name="Tess Moreau")
    item = create_member_item(artist, member_client)
    assert publish_item(artist, item, consent_confirmed=True).json["public"] is True

    artist.patch(f"/clients/{member_client['id']}", {"photo_consent": False})

    assert [item["public"] for item in list_items(artist)] == [False]


def test_deleting_a_party_members_client_removes_their_photos(artist):
    member_client = artist.create_client(name="Tess Moreau")
    create_member_item(artist, member_client)
    preview = artist.get(f"/clients/{member_client['id']}/deletion-preview").json

    artist.delete(f"/clients/{member_client['id']}")

    assert preview["record_counts"] == {"photos": 1, "portfolio_items": 1}
    assert (artist.get("/photos").json["items"], list_items(artist)) == ([], [])


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(3):
        create_portfolio_item(artist, pair_photo_id=create_photo(artist)["id"])

    with record_queries() as statements:
        artist.get("/portfolio-items")

    assert len(statements) <= 2
