"""Each fault interrupts a bounded run of bookings, payments and uploads."""

import errno
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from threading import Event

import pytest

from fault_tests.deployment import wait_until
from tests.support.media import encode_image

FAULT_DURATION_S = 4
MAX_WRITE_COUNT = 300
PRIVATE_NOTE = "PRIVATE-NOTE-MARKER"


@contextmanager
def stop_service(service):
    service.kill()
    try:
        yield
    finally:
        service.start()


@contextmanager
def kill_http_workers(deployment):
    for instance in deployment.instances.values():
        instance.kill_children()
    yield


@contextmanager
def fill_media_directory(deployment):
    filler_path = deployment.media_directory / "filler"
    with pytest.raises(OSError, match=str(errno.ENOSPC)):
        filler_path.write_bytes(bytes(64 * 1024 * 1024))
    try:
        yield
    finally:
        filler_path.unlink()


# name: (the fault, the errors that a client may see during it)
FAULTS = {
    "http-workers": (kill_http_workers, {"network_error"}),
    "job-worker": (lambda deployment: stop_service(deployment.worker), set()),
    "postgres": (lambda deployment: stop_service(deployment.postgres), {"service_unavailable"}),
    "redis": (lambda deployment: stop_service(deployment.redis), set()),
    "smtp": (lambda deployment: stop_service(deployment.smtp), set()),
    "full-disk": (fill_media_directory, {"storage_full"}),
}


class Workload:
    def __init__(self, artist, first_slot):
        self._artist, self._first_slot = artist, first_slot
        client = artist.create("/clients", {"name": "Noor Haddad", "private_notes": PRIVATE_NOTE})
        line_items = [{"description": "Wedding", "qty": "1", "unit_cents": 10**7}]
        self.invoice_id = artist.create(
            "/documents", {"type": "invoice", "client_id": client["id"], "line_items": line_items}
        )["id"]

    def get_email(self, index):
        return f"{self._artist.slug}-{index}@example.com"

    def book(self, index):
        response = self._artist.book_on_page(self._first_slot + timedelta(hours=index), self.get_email(index))
        assert response.status_code == 201, response.text
        return response.json()["id"]

    def pay(self, _index):
        return self._artist.create("/payments", {"document_id": self.invoice_id, "amount_cents": 100})["id"]

    def upload(self, _index):
        return self._artist.create("/media", files={"file": ("photo.jpg", encode_image())})["media_id"]

    def run_with_fault(self, fault):
        """Return the acknowledged ids of the bookings, the payments and the uploads."""
        is_finished = Event()

        def repeat(write):
            return [write(index) for index in range(MAX_WRITE_COUNT) if not is_finished.wait(0.05)]

        with ThreadPoolExecutor() as executor:
            futures = [executor.submit(repeat, write) for write in (self.book, self.pay, self.upload)]
            try:
                time.sleep(1)
                with fault:
                    time.sleep(FAULT_DURATION_S)
                time.sleep(1)
            finally:
                is_finished.set()
            return [future.result() for future in futures]


@pytest.mark.parametrize(("create_fault", "allowed_error_codes"), FAULTS.values(), ids=FAULTS)
def test_acknowledged_writes_survive_exactly_once(deployment, artist, first_slot, create_fault, allowed_error_codes):
    workload = Workload(artist, first_slot)

    booking_ids, payment_ids, media_ids = workload.run_with_fault(create_fault(deployment))

    assert min(len(booking_ids), len(payment_ids), len(media_ids)) > 0
    assert set(artist.error_codes) <= allowed_error_codes
    assert sorted(booking["id"] for booking in artist.list_items("/bookings")) == sorted(booking_ids)
    assert sorted(payment["id"] for payment in artist.list_items("/payments")) == sorted(payment_ids)
    invoice = artist.send("GET", f"/documents/{workload.invoice_id}").json()
    assert invoice["totals_cents"]["paid"] == 100 * len(payment_ids)
    assert all(artist.send("GET", f"/media/{media_id}").content.startswith(b"\xff\xd8") for media_id in media_ids)

    # A crash between the SMTP answer and the commit resends a mail, under the same Message-ID.
    for email in map(workload.get_email, range(len(booking_ids))):
        wait_until(lambda email=email: deployment.smtp.list_messages(email), f"the mail to {email} arrives")
        assert len({message["Message-ID"] for message in deployment.smtp.list_messages(email)}) == 1

    log = deployment.read_log()
    assert [text for text in (PRIVATE_NOTE, artist.access_token, artist.login_code) if text in log] == []
