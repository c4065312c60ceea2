import pytest

from tests.support.bridal import create_party
from tests.support.looks import create_application_plan, create_patch_test


@pytest.fixture
def booking(artist):
    """On 12 June 2027, for a service that requires a test 48 hours ahead."""
    service = artist.create_service(patch_test_lead_h=48)
    return artist.create_booking(status="requested", items=[{"service_id": service["id"]}])


def get_status(artist, booking):
    items = artist.get(f"/bookings/{booking['id']}/readiness").json["items"]
    return next((item["status"] for item in items if item["kind"] == "patch_test"), None)


@pytest.mark.parametrize(
    ("tests", "expected_status"),
    [
        ([], "missing"),
        ([("2027-06-10", "passed")], "passed"),
        ([("2027-06-11", "passed")], "too_recent"),
        ([("2027-06-10", "pending")], "pending"),
        ([("2027-06-10", "failed")], "failed"),
        ([("2026-12-12", "passed")], "passed"),
        ([("2026-12-11", "passed")], "expired"),
        ([("2026-08-31", "passed")], "expired"),
        ([("2027-05-01", "passed"), ("2027-06-01", "failed")], "failed"),
        ([("2027-05-01", "failed"), ("2027-06-01", "passed")], "passed"),
        ([("2027-05-01", "passed"), ("2027-06-11", "pending")], "passed"),
    ],
)
def test_checklist_status(artist, booking, tests, expected_status):
    for tested_on, result in tests:
        create_patch_test(artist, client_id=booking["client_id"], tested_on=tested_on, result=result)

    assert get_status(artist, booking) == expected_status


def test_a_booking_that_requires_no_test_has_no_row(artist):
    assert get_status(artist, artist.create_booking()) is None


def test_a_failed_test_blocks_neither_confirmation_nor_check_in(artist, booking):
    create_patch_test(artist, client_id=booking["client_id"], result="failed")

    artist.post(f"/bookings/{booking['id']}/confirm")

    assert artist.post(f"/bookings/{booking['id']}/check-in").json["status"] == "checked_in"


@pytest.mark.parametrize(
    ("tested_names", "expected_status"), [(["anika rao"], "missing"), (["anika rao", "Theo Marsh"], "passed")]
)
def test_a_production_day_needs_a_test_of_every_performer(artist, tested_names, expected_status):
    day = create_party(artist, kind="production", party_members=[{"name": "Anika Rao"}, {"name": "Theo Marsh"}])
    create_application_plan(artist, day, patch_test_lead_h=48)
    for name in tested_names:
        create_patch_test(artist, client_id=day["client_id"], member_name=name)

    assert get_status(artist, day) == expected_status


def test_validity_defaults_to_the_business_setting(artist):
    artist.patch("/business", {"patch_test_validity_months": 3})

    assert create_patch_test(artist)["validity_months"] == 3
