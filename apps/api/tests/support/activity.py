from tests.support.documents import create_document, record_payment


def list_activities(artist, **query):
    """Return the rows, newest first."""
    return artist.get("/activities", query_string=query).json["items"]


def create_activity(artist):
    record_payment(artist, create_document(artist), 100)
    return list_activities(artist)[0]
