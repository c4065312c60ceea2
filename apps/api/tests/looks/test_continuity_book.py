from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.bridal import create_party, create_project
from tests.support.documents import read_pdf_pages
from tests.support.looks import create_look
from tests.support.media import create_photo


@pytest.fixture
def project(artist):
    return create_project(artist, kind="production", title="The Salt Orchard")


def create_day_look(artist, project, **values):
    day = create_party(artist, kind="production", client_id=project["client_id"], project_id=project["id"])
    return create_look(artist, day, party_member_id=day["party_members"][1]["id"], character="Isolde", **values)


def download_book(artist, project):
    return artist.get(f"/projects/{project['id']}/continuity-book").data


def test_a_sheet_has_the_continuity_details_and_products(artist, project):
    create_day_look(artist, project, scenes=["14", "22A"], continuity_notes="Smudge <left> eye")

    (text,) = read_pdf_pages(download_book(artist, project))

    expected_texts = ("Isolde", "Tess Moreau", "14, 22A", "Amber 34", "Smudge <left> eye")
    assert [expected for expected in expected_texts if expected not in text] == []


def test_sheets_follow_the_index_in_numeric_order(artist, project):
    create_day_look(artist, project, look_number="10", title="storm")
    create_day_look(artist, project, look_number="2", title="ball")

    _index, first_sheet, second_sheet = read_pdf_pages(download_book(artist, project))

    assert ("Isolde, ball" in first_sheet, "Isolde, storm" in second_sheet) == (True, True)


def test_only_the_performers_photos_with_an_angle_are_printed(artist, project):
    look = create_day_look(artist, project, face_colors={"skin": "#C89565", "lip_upper": "#9C4A43"})
    create_photo(artist, booking_id=look["booking_id"], party_member_id=look["party_member_id"], angle="left")
    create_photo(artist, booking_id=look["booking_id"], party_member_id=look["party_member_id"])
    create_photo(artist, booking_id=look["booking_id"], angle="back")

    (page,) = PdfReader(BytesIO(download_book(artist, project))).pages

    assert [angle for angle in ("LEFT", "BACK") if angle in page.extract_text()] == ["LEFT"]


def test_a_production_without_looks_says_so(artist, project):
    assert "No looks have been recorded" in read_pdf_pages(download_book(artist, project))[0]
