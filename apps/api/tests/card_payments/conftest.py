import pytest

from tests.support.documents import create_sent_document
from tests.support.public_page import PublicPage
from tests.support.stripe import open_invoice_session


@pytest.fixture
def account_id(stripe, artist):
    return stripe.connect_account(artist)


@pytest.fixture
def page(artist, visitor, account_id):
    """A published page whose service costs 100.00 with a 30% deposit."""
    page = PublicPage(artist, visitor)
    artist.patch(f"/services/{page.service['id']}", {"deposit_type": "percent", "deposit_value": 30})
    return page


@pytest.fixture
def invoice(artist, account_id):
    """A sent invoice of 100.00."""
    return create_sent_document(artist)


@pytest.fixture
def session_id(visitor, invoice):
    """An open session for the whole invoice."""
    return open_invoice_session(visitor, invoice)
