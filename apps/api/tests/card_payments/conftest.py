from dataclasses import replace

import pytest

from brushbook.card_payments.stripe_gateway import StripeGateway
from brushbook_dev.fake_stripe.model import FAKE_STRIPE_CONFIG
from tests.support.documents import create_sent_document
from tests.support.public_page import PublicPage
from tests.support.stripe import StripeDouble, open_invoice_session


@pytest.fixture
def stripe_config():
    return FAKE_STRIPE_CONFIG


@pytest.fixture
def stripe(app, adapters, stripe_config, tmp_path, monkeypatch):
    double = StripeDouble(tmp_path, app)
    with double.serve() as base_url:
        gateway = StripeGateway(stripe_config, base_url)
        monkeypatch.setitem(app.extensions, "brushbook.adapters", replace(adapters, payment_gateway=gateway))
        yield double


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
