import pytest

ONE_MINUTE_OLD = {"Mutation-Age-Ms": "60000"}


@pytest.fixture
def path(artist):
    return f"/clients/{artist.create_client()['id']}"


def test_older_edit_does_not_replace_a_newer_one(artist, path):
    artist.patch(path, {"allergies": "Latex"})

    assert artist.patch(path, {"allergies": "None"}, headers=ONE_MINUTE_OLD).json["allergies"] == "Latex"


def test_older_edit_sets_the_fields_without_a_newer_edit(artist, path):
    artist.patch(path, {"allergies": "Latex"})

    client = artist.patch(path, {"allergies": "None", "skin_type": "Dry"}, headers=ONE_MINUTE_OLD).json

    assert client["skin_type"] == "Dry"


def test_edits_of_one_device_apply_in_arrival_order(artist, path):
    artist.patch(path, {"allergies": "Latex"}, headers={"Device-Id": "phone"})

    client = artist.patch(path, {"allergies": "Nickel"}, headers={"Device-Id": "phone", **ONE_MINUTE_OLD}).json

    assert client["allergies"] == "Nickel"


def test_negative_age_does_not_date_an_edit_in_the_future(artist, path):
    artist.patch(path, {"allergies": "Latex"}, headers={"Mutation-Age-Ms": "-60000"})

    assert artist.patch(path, {"allergies": "Nickel"}).json["allergies"] == "Nickel"
