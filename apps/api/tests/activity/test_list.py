from datetime import timedelta

import pytest

from brushbook.activity.operations import delete_old_activities
from brushbook.database.session import db
from tests.support.activity import list_activities
from tests.support.documents import create_sent_document, get_page_path


@pytest.fixture
def activities(artist, visitor):
    """Three unread rows of different clients, newest first."""
    for _ in range(3):
        visitor.get(get_page_path(create_sent_document(artist)))
    return list_activities(artist)


def test_a_row_that_is_read_leaves_the_unread_list(artist, activities):
    artist.post(f"/activities/{activities[1]['id']}/read")

    assert list_activities(artist, unread=True) == [activities[0], activities[2]]


def test_reading_up_to_a_row_leaves_newer_rows_unread(artist, activities):
    artist.post(f"/activities/{activities[1]['id']}/read-up-to")

    assert list_activities(artist, unread=True) == [activities[0]]


def test_deleting_a_client_deletes_their_rows(artist, activities):
    artist.delete(f"/clients/{activities[0]['client_id']}")

    assert list_activities(artist) == activities[1:]


@pytest.mark.usefixtures("activities")
def test_another_business_sees_no_row(other_artist):
    assert list_activities(other_artist) == []


@pytest.mark.usefixtures("activities")
def test_rows_are_deleted_after_180_days(app, artist, clock):
    clock.shift(timedelta(days=181))

    with app.app_context():
        delete_old_activities()
        db.session.commit()

    artist.sign_in()
    assert list_activities(artist) == []


@pytest.mark.usefixtures("activities")
def test_the_query_count_does_not_grow_with_the_rows(artist, record_queries):
    with record_queries() as statements:
        list_activities(artist)

    assert len(statements) <= 2
