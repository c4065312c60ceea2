from sqlalchemy import update

from brushbook.clients.models import Client
from brushbook.database.session import db
from tests.support.clients import FULL_PROFILE, list_clients


def merge_clients(artist, kept, duplicate):
    return artist.post(f"/clients/{kept['id']}/merge", {"duplicate_id": duplicate["id"]})


def mark_possible_duplicate(app, client, original):
    with app.app_context():
        statement = update(Client).where(Client.id == client["id"]).values(possible_duplicate_of_id=original["id"])
        db.session.execute(statement)
        db.session.commit()


def test_merge_leaves_one_client(artist):
    kept = artist.create_client()

    merge_clients(artist, kept, artist.create_client())

    assert [client["id"] for client in list_clients(artist)] == [kept["id"]]


def test_merge_fills_empty_fields(artist):
    kept = artist.create_client(name=FULL_PROFILE["name"], email=None)

    assert merge_clients(artist, kept, artist.create_client(**FULL_PROFILE)).json.items() >= FULL_PROFILE.items()


def test_merge_keeps_both_notes(artist):
    kept, duplicate = artist.create_client(allergies="Latex"), artist.create_client(allergies="Lanolin")

    assert merge_clients(artist, kept, duplicate).json["allergies"] == "Latex\nLanolin"


def test_merge_lists_each_product_once(artist):
    kept = artist.create_client(products_used=["Primer", "Blush"])
    duplicate = artist.create_client(products_used=["Blush", "Liner"])

    assert merge_clients(artist, kept, duplicate).json["products_used"] == ["Primer", "Blush", "Liner"]


def test_merge_keeps_a_differing_email_in_the_private_notes(artist):
    kept, duplicate = artist.create_client(private_notes="Early"), artist.create_client(email="work@example.com")

    assert merge_clients(artist, kept, duplicate).json["private_notes"] == "Early\nOther email: work@example.com"


def test_merge_is_refused_when_the_notes_would_exceed_their_limit(artist):
    kept, duplicate = artist.create_client(private_notes="a" * 15_000), artist.create_client(private_notes="b" * 15_000)

    assert merge_clients(artist, kept, duplicate).json["code"] == "merged_notes_too_long"


def test_merge_keeps_a_withdrawn_photo_consent(artist):
    kept, duplicate = artist.create_client(photo_consent=True), artist.create_client(photo_consent=False)

    assert merge_clients(artist, kept, duplicate).json["photo_consent"] is False


def test_merge_with_itself_returns_422(artist):
    client = artist.create_client()

    assert merge_clients(artist, client, client).status_code == 422


def test_merging_an_active_client_into_an_archived_one_restores_it(artist):
    kept = artist.create_client()
    artist.post(f"/clients/{kept['id']}/archive")

    assert merge_clients(artist, kept, artist.create_client()).json["archived_at"] is None


def test_merged_client_is_not_its_own_possible_duplicate(app, artist):
    kept, duplicate = artist.create_client(), artist.create_client()
    mark_possible_duplicate(app, kept, duplicate)

    merge_clients(artist, kept, duplicate)

    assert list_clients(artist)[0]["possible_duplicate_of_id"] is None


def test_dismiss_clears_the_possible_duplicate(app, artist):
    client = artist.create_client()
    mark_possible_duplicate(app, client, artist.create_client())

    assert artist.post(f"/clients/{client['id']}/dismiss-duplicate").json["possible_duplicate_of_id"] is None
