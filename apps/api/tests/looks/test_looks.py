import pytest

from tests.support.artist import make_instant
from tests.support.bridal import create_party
from tests.support.looks import FOUNDATION, PLAN_TIMES, create_application_plan, create_look, create_patch_test


def list_ids(artist, path):
    return [record["id"] for record in artist.get(path).json["items"]]


def get_products_used(artist, client_id):
    return artist.get(f"/clients/{client_id}").json["products_used"]


def test_products_fill_the_profile_once(artist):
    client = artist.create_client(products_used=["Brow gel"])
    for time in ("10:00", "14:00"):
        create_look(artist, artist.create_booking(client_id=client["id"], start_at=make_instant(time)))

    assert get_products_used(artist, client["id"]) == ["Brow gel", "Aurelle Satin foundation, Amber 34"]


def test_a_product_added_later_fills_the_profile(artist):
    look = create_look(artist, products=[])

    artist.patch(f"/looks/{look['id']}", {"products": [{"name": "Matte lipstick", "shade": "Rosewood"}]})

    assert get_products_used(artist, look["client_id"]) == ["Matte lipstick, Rosewood"]


def test_a_guests_products_stay_off_the_clients_profile(artist):
    party = create_party(artist)

    look = create_look(artist, party, party_member_id=party["party_members"][1]["id"])

    assert (look["member_name"], get_products_used(artist, party["client_id"])) == ("Tess Moreau", [])


def test_the_member_with_the_clients_name_is_the_client(artist):
    party = create_party(artist)

    look = create_look(artist, party, party_member_id=party["party_members"][0]["id"])

    assert (look["client_id"], look["member_name"]) == (party["client_id"], "")


def test_a_look_follows_a_member_who_becomes_a_client(artist):
    party = create_party(artist)
    member_id = party["party_members"][1]["id"]
    look = create_look(artist, party, party_member_id=member_id)
    client = artist.create_client(name="Tess Moreau")

    artist.patch(f"/bookings/{party['id']}", {"party_members": [{"id": member_id, "client_id": client["id"]}]})

    assert list_ids(artist, f"/looks?client_ids={client['id']}") == [look["id"]]
    assert list_ids(artist, f"/looks?client_ids={party['client_id']}") == []


def test_a_second_look_for_one_person_and_booking_is_409(artist):
    look = create_look(artist)

    response = artist.post("/looks", {"booking_id": look["booking_id"]})

    assert (response.status_code, response.json["code"]) == (409, "look_already_exists")


def test_a_member_of_another_booking_is_404(artist):
    member_id = create_party(artist)["party_members"][0]["id"]

    response = artist.post("/looks", {"booking_id": create_party(artist)["id"], "party_member_id": member_id})

    assert response.status_code == 404


@pytest.mark.parametrize("face_colors", [{"skin": "red"}, {"skin": '#fff"/><x'}, {"nose": "#FFFFFF"}])
def test_invalid_face_colors_are_422(artist, face_colors):
    response = artist.patch(f"/looks/{create_look(artist)['id']}", {"face_colors": face_colors})

    assert response.status_code == 422


def test_upcoming_list_has_the_past_looks_of_upcoming_clients_only(artist):
    returning_visit, other_visit = (
        artist.create_booking(start_at=make_instant(time, "2026-06-13")) for time in ("10:00", "14:00")
    )
    look = create_look(artist, returning_visit)
    create_look(artist, other_visit)
    artist.create_booking(client_id=returning_visit["client_id"])

    assert list_ids(artist, "/looks?upcoming=true") == [look["id"]]


def test_used_products_are_distinct(artist):
    create_look(artist)
    create_look(artist, products=[FOUNDATION, {**FOUNDATION, "shade": "Amber 36"}])

    products = artist.get("/used-products").json["items"]

    assert sorted(product["shade"] for product in products) == ["Amber 34", "Amber 36"]


def test_a_second_application_plan_for_one_day_is_409(artist):
    plan = create_application_plan(artist)

    response = artist.post("/application-plans", {"booking_id": plan["booking_id"], **PLAN_TIMES})

    assert (response.status_code, response.json["code"]) == (409, "application_plan_already_exists")


@pytest.mark.parametrize(
    ("path", "create_record"),
    [("/looks", create_look), ("/patch-tests", create_patch_test), ("/application-plans", create_application_plan)],
)
def test_list_query_count_is_bounded(artist, record_queries, path, create_record):
    for _ in range(5):
        create_record(artist)

    with record_queries() as queries:
        records = artist.get(path).json["items"]

    assert len(records) == 5
    assert len(queries) <= 4
