import pytest


def test_every_kind_is_on_by_default(artist):
    settings = artist.get("/reminder-settings").json

    assert [value for name, value in settings.items() if name.endswith("_enabled")] == [True] * 5


def test_a_kind_that_is_off_sends_nothing(artist, worker):
    artist.create_booking()
    artist.patch("/reminder-settings", {"appointment_enabled": False})

    assert worker.run_at("2027-06-11 09:00") == []


def test_the_chosen_day_and_hour_apply(artist, worker):
    artist.create_booking()
    artist.patch("/reminder-settings", {"appointment_days": 3, "send_hour": 12})

    assert worker.run_at("2027-06-09 11:00") == []
    assert len(worker.run_at("2027-06-09 12:00")) == 1


@pytest.mark.parametrize("changes", [{"send_hour": 7}, {"summary_hour": 21}, {"overdue_days": 0}])
def test_a_value_out_of_range_is_422(artist, changes):
    response = artist.patch("/reminder-settings", changes)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, list(changes))


def test_there_is_a_preview_of_each_kind(artist):
    previews = artist.get("/reminder-previews").json["items"]

    assert [preview["kind"] for preview in previews] == ["appointment", "paperwork", "payment", "overdue", "summary"]
    assert previews[0]["subject"] == "Reminder: Wed, Jun 2 at 10:00 AM with Maren Okafor Beauty"


def test_previews_save_no_sample_record(artist):
    artist.get("/reminder-previews")

    assert [artist.get(path).json["items"] for path in ("/clients", "/bookings", "/documents")] == [[], [], []]
