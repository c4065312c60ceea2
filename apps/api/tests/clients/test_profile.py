from tests.support.clients import FULL_PROFILE, fill_client_limit, list_clients


def test_every_field_is_stored(artist):
    client_id = artist.create_client(**FULL_PROFILE)["id"]

    assert artist.get(f"/clients/{client_id}").json.items() >= FULL_PROFILE.items()


def test_list_runs_a_fixed_number_of_queries(artist, record_queries):
    fill_client_limit(artist)

    with record_queries() as statements:
        list_clients(artist)

    assert len(statements) <= 2


def test_archived_client_moves_to_the_archived_list(artist):
    client = artist.create_client()

    artist.post(f"/clients/{client['id']}/archive")

    assert (len(list_clients(artist)), len(list_clients(artist, archived=True))) == (0, 1)


def test_restored_client_returns_to_the_list(artist):
    client = artist.create_client()
    artist.post(f"/clients/{client['id']}/archive")

    artist.post(f"/clients/{client['id']}/restore")

    assert len(list_clients(artist)) == 1


def test_26th_client_is_refused_on_the_free_plan(artist):
    fill_client_limit(artist)

    assert artist.post("/clients", {"name": "Dana"}).json["code"] == "plan_limit_reached"


def test_restore_is_refused_at_the_client_limit(artist):
    client = artist.create_client()
    artist.post(f"/clients/{client['id']}/archive")
    fill_client_limit(artist)

    assert artist.post(f"/clients/{client['id']}/restore").json["code"] == "plan_limit_reached"
