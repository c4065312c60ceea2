"""The fake Stripe on a loopback port, with the real gateway pointed at it."""

from contextlib import contextmanager
from dataclasses import dataclass
from threading import Thread
from urllib.parse import urlsplit

from flask import request
from werkzeug.serving import make_server

from brushbook.card_payments.reconciliation import reconcile_checkouts
from brushbook.database.session import db
from brushbook_dev.fake_stripe.app import create_fake_stripe_app
from brushbook_dev.fake_stripe.model import FakeStripe, sign_event
from tests.support.documents import get_page_path

PAGES_URL = "https://checkout.stripe.example"


@dataclass(frozen=True)
class RecordedRequest:
    method: str
    path: str
    values: dict
    headers: dict


class StripeDouble(FakeStripe):
    """Records requests, fails on demand, and delivers events only when a test asks."""

    def __init__(self, directory, app):
        super().__init__(directory)
        self.requests = []
        self.is_down = False
        # Called with each response before it is sent; it may return another.
        self.on_response = lambda response: None
        self._app = app

    @contextmanager
    def serve(self):
        """Yield the base URL."""
        fake_app = create_fake_stripe_app(self, PAGES_URL)
        fake_app.before_request(self._record_request)
        fake_app.after_request(lambda response: self.on_response(response) or response)
        server = make_server("127.0.0.1", 0, fake_app, threaded=True)
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield f"http://127.0.0.1:{server.port}"
        server.shutdown()
        server.server_close()

    def _record_request(self):
        self.requests.append(
            RecordedRequest(request.method, request.path, request.values.to_dict(), dict(request.headers))
        )
        if self.is_down:
            return {"error": {"type": "api_error"}}, 500, {"Stripe-Should-Retry": "false"}
        return None

    def list_posts(self, path):
        return [each for each in self.requests if (each.method, each.path) == ("POST", path)]

    def deliver_event(self, event):
        body, headers = sign_event(event)
        return self._app.test_client().post("/webhooks/stripe", data=body, headers=headers)

    def deliver_events(self):
        for event in self.take_events():
            response = self.deliver_event(event)
            assert response.status_code == 200, response.text

    def connect_account(self, artist, stage="active"):
        account_id = get_last_segment(artist.post("/payments/connect").json["url"])
        self.set_account_stage(account_id, stage)
        self.deliver_events()
        return account_id

    def pay_session(self, session_id):
        self.complete_session(session_id)
        self.settle_fee(session_id)
        self.deliver_events()

    def get_session(self, session_id):
        return self.get_sale(session_id)["session"]

    def get_success_path(self, session_id):
        return urlsplit(self.get_session(session_id)["success_url"]).path

    def run_reconciliation(self):
        with self._app.app_context():
            reconcile_checkouts()
            db.session.commit()


def get_last_segment(url):
    return url.rpartition("/")[2]


def open_session(visitor, page_path, **form):
    """Submit the checkout form of a page and return the session's id."""
    response = visitor.post(f"{page_path}/checkout", data={"portion": "balance", **form})
    assert response.location.startswith(PAGES_URL), response.text
    return get_last_segment(response.location)


def open_invoice_session(visitor, invoice, **form):
    return open_session(visitor, get_page_path(invoice), **form)


def list_payments(artist, **query):
    return artist.get("/payments", query_string=query).json["items"]
