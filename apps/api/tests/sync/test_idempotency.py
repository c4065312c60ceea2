KEY = {"Idempotency-Key": "key-1"}


def test_retry_replays_the_first_answer(artist):
    first = artist.post("/clients", {"name": "Dana"}, headers=KEY)

    retry = artist.post("/clients", {"name": "Dana"}, headers=KEY)

    assert (retry.status_code, retry.json) == (201, first.json)
    assert len(artist.get("/clients").json["items"]) == 1


def test_retry_of_a_delete_returns_204(artist):
    path = f"/services/{artist.create_service()['id']}"
    artist.delete(path, headers=KEY)

    assert artist.delete(path, headers=KEY).status_code == 204


def test_same_key_with_another_body_returns_422(artist):
    artist.post("/clients", {"name": "Dana"}, headers=KEY)

    assert artist.post("/clients", {"name": "Noor"}, headers=KEY).status_code == 422


def test_failure_is_not_stored(artist):
    artist.post("/clients", {"name": ""}, headers=KEY)

    assert artist.post("/clients", {"name": "Dana"}, headers=KEY).status_code == 201


def test_keys_are_scoped_to_the_business(artist, other_artist):
    first = artist.post("/clients", {"name": "Dana"}, headers=KEY)

    assert other_artist.post("/clients", {"name": "Dana"}, headers=KEY).json["id"] != first.json["id"]
