"""Paperwork is sent on 1 June 2027, so its reminder is due on 4 June."""

from tests.support.artist import make_instant
from tests.support.documents import record_booking_payment
from tests.support.forms import (
    SIGNATURE,
    create_contract_template,
    create_form_template,
    get_public_path,
    send_paperwork,
    send_template,
)

DUE_TIME = "2027-06-04 09:00"


def send_contract(artist, **values):
    return send_template(artist, create_contract_template(artist), **values)


def test_an_unsigned_contract_is_reminded_once_after_three_days(artist, worker):
    contract = send_contract(artist)

    assert worker.run_at("2027-06-03 09:00") == []
    [mail] = worker.run_at(DUE_TIME)
    assert contract["public_url"] in mail.text
    assert worker.run_at("2027-06-05 09:00") == []


def test_signing_withdraws_a_reminder_that_waits_in_the_outbox(artist, visitor, worker, smtp_outage):
    contract = send_contract(artist)
    smtp_outage(True)
    worker.run_at(DUE_TIME)

    visitor.post(get_public_path(contract), data=SIGNATURE)
    smtp_outage(False)

    assert worker.run_at("2027-06-04 10:00") == []


def test_a_link_with_two_documents_has_one_reminder(artist, worker):
    link = send_paperwork(
        artist,
        artist.create_booking(),
        contract_template_id=create_contract_template(artist)["id"],
        form_template_id=create_form_template(artist)["id"],
    )

    [mail] = worker.run_at(DUE_TIME)

    assert "To sign: Bridal agreement\nTo fill in: Skin form" in mail.text
    assert link["public_url"] in mail.text


def test_paperwork_is_reminded_early_when_the_booking_is_tomorrow(artist, worker):
    artist.patch("/reminder-settings", {"appointment_enabled": False})
    send_paperwork(artist, artist.create_booking(start_at=make_instant("10:00", "2027-06-03")))

    assert len(worker.run_at("2027-06-02 09:00")) == 1


def test_a_cancelled_booking_stops_its_paperwork_reminders(artist, worker):
    booking = artist.create_booking()
    send_contract(artist, client_id=booking["client_id"], booking_id=booking["id"])
    send_paperwork(artist, booking, form_template_id=create_form_template(artist)["id"])

    artist.post(f"/bookings/{booking['id']}/cancel")

    assert worker.run_at(DUE_TIME) == []


def test_old_paperwork_gets_no_reminder_after_a_long_outage(artist, worker):
    send_contract(artist)

    assert worker.run_at("2027-06-20 09:00") == []


def test_a_link_that_lacks_only_its_deposit_is_reminded_of_the_rest_of_it(artist, worker):
    booking = artist.create_booking()
    send_paperwork(artist, booking, includes_deposit=True, deposit_cents=3000)
    record_booking_payment(artist, booking, 1000)

    [mail] = worker.run_at(DUE_TIME)

    assert "Deposit: $20.00" in mail.text
