"""One payment's events, duplicated, reordered and concurrent with its success page."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.documents import create_sent_document, get_document
from tests.support.stripe import list_payments, open_invoice_session

TOTAL_CENTS = 10_000
DEPOSIT_CENTS = 3000


@seed(7)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(
    fee_cents=st.integers(0, 500),
    refund_amounts=st.lists(st.integers(1, DEPOSIT_CENTS // 3), max_size=3),
    is_delayed=st.booleans(),
    random=st.randoms(use_true_random=False),
)
def test_any_delivery_records_one_payment_with_its_fee_refund_and_balance(
    stripe, app, artist, mailbox, account_id, fee_cents, refund_amounts, is_delayed, random
):
    artist.sign_in()
    client = artist.create_client(email=f"{uuid4().hex}@example.com")
    invoice = create_sent_document(artist, client_id=client["id"], deposit_cents=DEPOSIT_CENTS)
    session_id = open_invoice_session(app.test_client(), invoice, portion="deposit")
    changes = [partial(stripe.refund_charge, session_id, amount) for amount in refund_amounts]
    changes.insert(random.randint(0, len(changes)), partial(stripe.settle_fee, session_id, fee_cents))
    if is_delayed:
        changes.insert(0, partial(stripe.settle_delayed_payment, session_id, is_paid=True))
    changes.insert(0, partial(stripe.complete_session, session_id, is_delayed=is_delayed))

    def open_success_page():
        return app.test_client().get(stripe.get_success_path(session_id))

    # Some deliveries are still running while the next change happens at Stripe; the others wait for a later round.
    waiting_deliveries, futures = [], []
    with ThreadPoolExecutor(4) as executor:
        for change in changes:
            change()
            (event,) = stripe.take_events()
            duplicates = [event, {**event, "id": f"evt_{uuid4().hex}"}, event][: random.randint(1, 3)]
            waiting_deliveries += [open_success_page, *(partial(stripe.deliver_event, each) for each in duplicates)]
            random.shuffle(waiting_deliveries)
            for _ in range(random.randint(0, len(waiting_deliveries))):
                futures.append(executor.submit(waiting_deliveries.pop()))
        futures += [executor.submit(delivery) for delivery in waiting_deliveries]

    assert {future.result().status_code for future in futures} == {200}
    (payment,) = list_payments(artist, client_id=client["id"])
    assert (payment["amount_cents"], payment["fee_cents"]) == (DEPOSIT_CENTS, fee_cents)
    assert payment["refunded_cents"] == sum(refund_amounts)
    assert get_document(artist, invoice)["totals_cents"]["balance"] == TOTAL_CENTS - DEPOSIT_CENTS
    assert len(mailbox.list_mail(client["email"])) == 1
