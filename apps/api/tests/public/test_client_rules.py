import pytest

from tests.support.public_page import CONTACT


@pytest.fixture
def page_with_deposit(page, artist):
    artist.patch(f"/services/{page.service['id']}", {"deposit_type": "percent", "deposit_value": 30})
    return page


def test_exempt_client_is_asked_for_no_deposit(page_with_deposit, artist):
    artist.create_client(is_deposit_exempt=True)

    assert page_with_deposit.create_booking()["deposit_cents"] == 0


def test_exemption_needs_the_name_as_well_as_the_email(page_with_deposit, artist):
    artist.create_client(is_deposit_exempt=True)

    assert page_with_deposit.create_booking(client={**CONTACT, "name": "Tess Moreau"})["deposit_cents"] == 3000


def test_manage_page_does_not_reveal_an_exemption(page_with_deposit, artist, visitor):
    artist.create_client(is_deposit_exempt=True)
    exempt_booking = page_with_deposit.create_booking("09:00")
    other_booking = page_with_deposit.create_booking("10:30", client={**CONTACT, "email": "tess@example.com"})

    exempt_text, other_text = (visitor.get(booking["manage_path"]).text for booking in (exempt_booking, other_booking))

    assert exempt_text.count("deposit") == other_text.count("deposit")


@pytest.mark.parametrize(
    "contact",
    [CONTACT, {"name": "D. Reyes", "email": CONTACT["email"]}, {**CONTACT, "email": "other@example.com"}],
    ids=["same", "same-email", "same-phone"],
)
def test_blocked_client_books_nothing(page, artist, contact):
    artist.create_client(phone="(518) 555-0134", is_booking_blocked=True)

    assert (page.book(client=contact).status_code, page.list_bookings()) == (409, [])


def test_blocked_client_gets_the_answer_of_a_taken_slot(page, artist):
    artist.create_client(is_booking_blocked=True)
    other_contact = {"name": "Tess Moreau", "email": "tess@example.com"}
    blocked_answer = page.book().json
    page.create_booking(client=other_contact)

    assert page.book(client=other_contact).json == blocked_answer


def test_artist_can_book_a_blocked_client(artist):
    client = artist.create_client(is_booking_blocked=True)

    assert artist.post("/bookings", artist.build_booking(client_id=client["id"])).status_code == 201
