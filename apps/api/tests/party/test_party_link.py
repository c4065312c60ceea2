from tests.support.bridal import create_party, create_party_answer, list_party_answers, share_party_link
from tests.support.forms import create_contract_template, create_form_template

FORM = {"name": "Tess", "answer-allergies": "Lanolin"}


def test_answer_reaches_the_artist_unmatched(artist, visitor):
    booking = create_party(artist)

    visitor.post(share_party_link(artist, booking), data=FORM)

    (answer,) = list_party_answers(artist, booking)
    assert (answer["name"], answer["allergies"], answer["party_member_id"]) == ("Tess", "Lanolin", None)


def test_negative_answer_is_not_an_allergy(artist, visitor):
    booking = create_party(artist)

    visitor.post(share_party_link(artist, booking), data={**FORM, "answer-allergies": "None"})

    assert list_party_answers(artist, booking)[0]["allergies"] == ""


def test_next_visitor_sees_no_answer_and_no_member(artist, visitor):
    path = share_party_link(artist, create_party(artist))
    visitor.post(path, data=FORM)

    page_text = visitor.get(path).text + visitor.get(f"{path}/sent").text

    assert "Lanolin" not in page_text
    assert "Tess" not in page_text


def test_repeated_submission_is_stored_once(artist, visitor):
    booking = create_party(artist)
    path = share_party_link(artist, booking)

    visitor.post(path, data=FORM)
    visitor.post(path, data=FORM)

    assert len(list_party_answers(artist, booking)) == 1


def test_missing_name_keeps_the_typed_answers(artist, visitor):
    response = visitor.post(share_party_link(artist, create_party(artist)), data={**FORM, "name": " "})

    assert response.status_code == 422
    assert "Lanolin" in response.text


def test_link_asks_the_questions_of_the_chosen_form(artist, visitor):
    template = create_form_template(artist, fields=[{"label": "Do you wear lenses?", "type": "checkbox"}])

    path = share_party_link(artist, create_party(artist), template_id=template["id"])

    assert "Do you wear lenses?" in visitor.get(path).text


def test_contract_template_returns_422(artist):
    body = {"template_id": create_contract_template(artist)["id"]}

    assert artist.post(f"/bookings/{create_party(artist)['id']}/party-link", body).status_code == 422


def test_revoked_link_returns_404(artist, visitor):
    booking = create_party(artist)
    path = share_party_link(artist, booking)

    artist.delete(f"/bookings/{booking['id']}/party-link")

    assert visitor.post(path, data=FORM).status_code == 404


def test_answer_is_matched_to_a_member(artist):
    booking = create_party(artist)
    answer, member_id = create_party_answer(artist, booking), booking["party_members"][1]["id"]

    response = artist.patch(f"/party-answers/{answer['id']}", {"party_member_id": member_id})

    assert response.json["party_member_id"] == member_id


def test_matching_a_member_of_another_booking_returns_404(artist):
    body = {"party_member_id": create_party(artist)["party_members"][0]["id"]}

    assert artist.patch(f"/party-answers/{create_party_answer(artist)['id']}", body).status_code == 404


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_party_answer(artist)

    with record_queries() as queries:
        artist.get("/party-answers?upcoming=true")

    assert len(queries) <= 3
