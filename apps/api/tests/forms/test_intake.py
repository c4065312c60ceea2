import pytest

from tests.support.documents import run_concurrently
from tests.support.forms import (
    ALLERGY_FIELD,
    create_contract_template,
    create_form_template,
    get_public_path,
    get_sent_document,
    send_template,
)
from tests.support.public_page import PublicPage, list_elements, read_inputs

FIELDS = [
    {**ALLERGY_FIELD, "required": True},
    {"id": "trial", "label": "Trial date", "type": "date"},
    {"id": "skin", "label": "Skin", "type": "choice", "options": ["Dry", "Oily"], "profile_field": "skin_type"},
    {"id": "extras", "label": "Extras", "type": "choice", "multiple": True, "options": ["Lashes", "Airbrush"]},
    {"id": "photos", "label": "Photos", "type": "checkbox", "profile_field": "photo_consent"},
]
ANSWERS = {"allergies": "Latex", "trial": "2027-06-05", "skin": "Dry", "extras": ["Lashes", "Airbrush"], "photos": True}


@pytest.fixture
def template(artist):
    return create_form_template(artist, fields=FIELDS)


@pytest.fixture
def form(artist, template):
    return send_template(artist, template)


@pytest.fixture
def submitted_form(artist, visitor, form):
    visitor.post(get_public_path(form), data=ANSWERS)
    return get_sent_document(artist, form)


@pytest.fixture
def page(artist, visitor, template):
    page = PublicPage(artist, visitor)
    artist.patch(f"/services/{page.service['id']}", {"intake_form_id": template["id"]})
    return page


def get_client(artist, form):
    return artist.get(f"/clients/{form['client_id']}").json


def review_form(artist, form, *field_ids):
    return artist.post(f"/sent-documents/{form['id']}/review", {"applied_fields": field_ids})


def test_submit_stores_an_answer_of_each_type(submitted_form):
    assert (submitted_form["status"], submitted_form["answers"]) == ("submitted", ANSWERS)


@pytest.mark.parametrize(
    "changes",
    [{"allergies": " "}, {"allergies": "x" * 2001}, {"trial": "soon"}, {"skin": "Other"}, {"extras": ["Other"]}],
)
def test_invalid_answer_returns_422_with_an_error_at_its_field(visitor, form, changes):
    response = visitor.post(get_public_path(form), data={**ANSWERS, **changes})

    (name,) = changes
    assert (response.status_code, f'id="{name}-error"' in response.text) == (422, True)


def test_error_keeps_the_other_answers(visitor, form):
    response = visitor.post(get_public_path(form), data={**ANSWERS, "trial": "soon"})

    checked_values = [element["value"] for element in list_elements(response, "input") if "checked" in element]
    assert (">Latex</textarea>" in response.text, checked_values) == (True, ["Dry", "Lashes", "Airbrush", "on"])


def test_markup_in_labels_options_and_answers_stays_text(artist, visitor):
    markup = '"></textarea><b>{{7*7}}'
    fields = [
        {"id": "text", "label": markup, "type": "text"},
        {"id": "choice", "label": markup, "type": "choice", "options": [markup], "required": True},
    ]
    form = send_template(artist, create_form_template(artist, fields=fields))

    response = visitor.post(get_public_path(form), data={"text": markup})

    assert (list_elements(response, "b"), response.text.count("{{7*7}}")) == ([], 5)


def test_concurrent_submits_notify_the_artist_once(app, artist, form, mailbox):
    run_concurrently(lambda: app.test_client().post(get_public_path(form), data=ANSWERS), 4)

    assert len(mailbox.list_mail(artist.email)) == 1


def test_second_submit_keeps_the_first_answers(artist, visitor, submitted_form):
    visitor.post(get_public_path(submitted_form), data={"allergies": "Nuts"})

    assert get_sent_document(artist, submitted_form)["answers"] == ANSWERS


@pytest.mark.parametrize(
    "field",
    [
        {"label": "Skin", "type": "choice"},
        {"label": "Photos", "type": "text", "profile_field": "photo_consent"},
        {"label": "Allergies", "type": "date", "profile_field": "allergies"},
        ALLERGY_FIELD,
    ],
    ids=["no-options", "consent-as-text", "allergies-as-date", "repeated-id"],
)
def test_invalid_field_returns_422(artist, field):
    body = {"type": "intake", "title": "Form", "fields": [ALLERGY_FIELD, field]}

    assert artist.post("/templates", body).status_code == 422


def test_unreviewed_allergy_answer_is_in_the_client_of_a_booking(artist, submitted_form):
    artist.create_booking(client_id=submitted_form["client_id"])

    assert artist.get("/bookings").json["items"][0]["client"]["allergies"] == "Latex"


def test_unreviewed_allergy_answer_leaves_the_profile_field_unchanged(artist, submitted_form):
    client = get_client(artist, submitted_form)

    assert (client["allergies"], client["unreviewed_allergies"]) == ("", "Latex")


def test_answer_of_none_raises_no_allergy_alert(artist, visitor, form):
    visitor.post(get_public_path(form), data={"allergies": "None."})

    assert get_client(artist, form)["unreviewed_allergies"] == ""


def test_review_applies_only_the_chosen_answers(artist, submitted_form):
    review_form(artist, submitted_form, "skin", "photos")

    client = get_client(artist, submitted_form)
    assert (client["skin_type"], client["photo_consent"], client["allergies"]) == ("Dry", True, "")


def test_review_ends_the_unreviewed_alert(artist, submitted_form):
    review_form(artist, submitted_form)

    assert get_client(artist, submitted_form)["unreviewed_allergies"] == ""


def test_repeated_review_appends_to_recorded_allergies_once(artist, submitted_form):
    artist.patch(f"/clients/{submitted_form['client_id']}", {"allergies": "Lanolin"})

    review_form(artist, submitted_form, "allergies")
    review_form(artist, submitted_form, "allergies")

    assert get_client(artist, submitted_form)["allergies"] == "Lanolin\nLatex"


def test_service_rejects_a_contract_as_its_intake_form(artist):
    changes = {"intake_form_id": create_contract_template(artist)["id"]}

    assert artist.patch(f"/services/{artist.create_service()['id']}", changes).status_code == 422


def test_public_business_lists_the_required_form(page, visitor, template):
    assert [form["id"] for form in visitor.get(page.api_path).json["intake_forms"]] == [template["id"]]


def test_public_booking_without_a_required_answer_stores_nothing(page, artist):
    response = page.book()

    assert (response.status_code, page.list_bookings(), artist.get("/clients").json["items"]) == (422, [], [])


def test_public_booking_stores_the_submitted_form(page, artist, template):
    booking = page.create_booking(intake_answers={template["id"]: ANSWERS})

    (form,) = artist.get("/sent-documents", query_string={"booking_id": booking["id"]}).json["items"]
    assert (form["status"], form["answers"]) == ("submitted", ANSWERS)


def test_booking_page_submits_the_form_with_the_booking(page, visitor, template):
    visitor.post(page.path, data={**page.fill_details(), f"intake_answers.{template['id']}.allergies": "Nuts"})

    assert page.list_bookings()[0]["client"]["allergies"] == "Nuts"


def test_booking_page_keeps_the_answers_while_the_time_is_changed(page, visitor, template):
    name = f"intake_answers.{template['id']}.allergies"

    response = visitor.post(f"{page.path}/time", data={**page.fill_details(), name: "Nuts"})

    assert read_inputs(response)[name] == "Nuts"
