import pytest

from tests.support.artist import make_instant
from tests.support.bridal import INQUIRY_FORM, create_inquiry, create_party, publish_inquiry_form


def list_inquiries(artist, query=""):
    return artist.get(f"/inquiries{query}").json["items"]


def test_booking_page_links_to_the_form(artist, visitor):
    path = publish_inquiry_form(artist)

    assert f'href="{path}' in visitor.get(path.removesuffix("/ask")).text


def test_inquiry_may_lie_outside_the_windows_and_the_horizon(artist):
    inquiry = create_inquiry(artist, date="2030-01-01", ready_by="05:30")

    assert (inquiry["date"], inquiry["ready_by_min"], inquiry["status"]) == ("2030-01-01", 330, "open")


def test_inquiry_blocks_no_slot(artist, visitor):
    create_inquiry(artist, date="2027-06-12", ready_by="10:00")
    service_id = artist.get("/services").json["items"][0]["id"]
    query = {"service_id": service_id, "start_date": "2027-06-12", "end_date": "2027-06-12"}

    slots = visitor.get(f"/public/{artist.business['slug']}/slots", query_string=query).json["slots"]

    assert len(slots) == 8


def test_artist_can_reply_to_the_mail_about_an_inquiry(artist, mailbox):
    create_inquiry(artist)

    mail = mailbox.list_mail(artist.email)[-1]
    assert (mail.subject, mail.reply_to) == ("Nina Castell asked about September 18, 2027", "nina@example.com")


def test_repeated_submission_is_stored_once(artist, visitor):
    path = publish_inquiry_form(artist)

    visitor.post(path, data=INQUIRY_FORM)
    visitor.post(path, data=INQUIRY_FORM)

    assert len(list_inquiries(artist)) == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [("date", "2020-01-01"), ("date", "soon"), ("ready_by", "25:00"), ("headcount", "0"), ("email", "x"), ("kind", "")],
)
def test_invalid_field_is_marked_and_the_message_is_kept(artist, visitor, name, value):
    response = visitor.post(publish_inquiry_form(artist), data={**INQUIRY_FORM, name: value})

    assert response.status_code == 422
    assert f'id="{name}-error"' in response.text
    assert INQUIRY_FORM["message"] in response.text


def test_form_of_an_unpublished_page_returns_404(artist, visitor):
    assert visitor.post(f"/book/{artist.business['slug']}/ask", data=INQUIRY_FORM).status_code == 404


def test_accepted_inquiry_leaves_the_open_list(artist):
    inquiry = create_inquiry(artist)

    artist.post(f"/inquiries/{inquiry['id']}/accept", {"booking_id": create_party(artist)["id"]})

    assert list_inquiries(artist, "?status=open") == []


def test_declining_mails_the_message(artist, mailbox):
    inquiry = create_inquiry(artist)

    artist.post(f"/inquiries/{inquiry['id']}/decline", {"message": "I am away that weekend."})

    assert "I am away that weekend." in mailbox.list_mail("nina@example.com")[-1].text


def test_declining_twice_returns_409(artist):
    path = f"/inquiries/{create_inquiry(artist)['id']}/decline"
    artist.post(path, {"message": "Sorry."})

    assert artist.post(path, {"message": "Sorry."}).json["code"] == "inquiry_not_open"


def test_booking_list_filters_by_the_dates_of_open_inquiries(artist):
    create_inquiry(artist, date="2027-09-18")
    booking = artist.create_booking(start_at=make_instant("22:00", "2027-09-18"))
    artist.create_booking(start_at=make_instant("10:00", "2027-09-19"))

    listed_bookings = artist.get("/bookings?on_inquiry_dates=true").json["items"]

    assert [listed["id"] for listed in listed_bookings] == [booking["id"]]


def test_booking_list_ignores_the_date_of_a_declined_inquiry(artist):
    inquiry = create_inquiry(artist, date="2027-09-18")
    artist.post(f"/inquiries/{inquiry['id']}/decline", {"message": "Sorry."})
    artist.create_booking(start_at=make_instant("10:00", "2027-09-18"))

    assert artist.get("/bookings?on_inquiry_dates=true").json["items"] == []


def test_list_query_count_is_bounded(artist, visitor, record_queries):
    path = publish_inquiry_form(artist)
    for headcount in range(1, 6):
        visitor.post(path, data={**INQUIRY_FORM, "headcount": headcount})

    with record_queries() as queries:
        list_inquiries(artist, "?status=open")

    assert len(queries) <= 3
