import logging
import re
from urllib.parse import urlsplit

import pytest

from brushbook.forms.mail import mail_signed_copies
from brushbook.web.artist import ArtistBlueprint
from tests.privacy.scenario import MARKER_PREFIX, PRIVATE_FIELDS, Scenario, make_markers
from tests.support.documents import read_pdf_pages
from tests.support.reminders import ReminderWorker

# First path segments of the public routes that serve nothing about a client.
UNRELATED_SEGMENTS = {"auth", "delete-account", "health", "logos", "open", "portfolio-images", "static"}


@pytest.fixture
def socket_events(app, monkeypatch):
    events = []
    publisher = app.extensions["brushbook.change_publisher"]
    monkeypatch.setattr(publisher, "emit", lambda *args, **options: events.append((args, options)))
    return events


@pytest.fixture
def scenario(artist, visitor, stripe, socket_events, caplog):
    caplog.set_level(logging.DEBUG)
    return Scenario(artist, visitor, stripe)


def read_text(content):
    return "".join(read_pdf_pages(content)) if content.startswith(b"%PDF") else content.decode()


def find_markers(text):
    """Line breaks are removed first, because PDFs and calendar files wrap long lines."""
    return re.findall(rf"{MARKER_PREFIX}[\w-]{{0,40}}", re.sub(r"\r?\n ?", "", text), re.IGNORECASE)


def test_the_artist_sees_every_marker(artist, scenario):
    text = "".join(
        artist.get(path).text
        for path in ("/clients", "/bookings", "/expenses", "/looks", "/patch-tests", "/projects", "/sent-documents")
    )

    markers = [marker for resource in PRIVATE_FIELDS for marker in make_markers(resource).values()]
    assert [marker for marker in markers if marker not in text] == []


def test_the_scenario_opens_every_public_get_route(app, scenario):
    url_adapter = app.url_map.bind("localhost")
    opened_endpoints = {url_adapter.match(urlsplit(url).path)[0] for url in scenario.list_public_urls()}

    unopened_rules = [
        rule.rule
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods
        and rule.endpoint not in opened_endpoints
        and rule.rule.split("/")[1] not in UNRELATED_SEGMENTS
        and not isinstance(app.blueprints.get(rule.endpoint.rpartition(".")[0]), ArtistBlueprint)
    ]
    assert unopened_rules == []


def test_no_public_response_or_pdf_has_a_marker(artist, visitor, scenario):
    responses = [
        *scenario.responses,
        *(visitor.get(url) for url in scenario.list_public_urls()),
        *(artist.get(path) for path in scenario.list_artist_pdf_paths()),
    ]

    assert [response.request.path for response in responses if response.status_code >= 400] == []
    assert [
        (response.request.path, marker)
        for response in responses
        for marker in find_markers(f"{response.headers}{read_text(response.data)}")
    ] == []


def test_no_mail_or_attachment_has_a_marker(app, scenario, mailbox):
    with app.app_context():
        mail_signed_copies()
    mails = mailbox.list_mail()
    attachments = [attachment for mail in mails for attachment in mail.attachments]

    assert {attachment.filename.split(".")[-1] for attachment in attachments} == {"ics", "pdf"}
    assert [mail.subject for mail in mails if find_markers(f"{mail.subject} {mail.text} {mail.html}")] == []
    assert [attachment.filename for attachment in attachments if find_markers(read_text(attachment.content))] == []


def test_no_reminder_has_a_marker(app, clock, artist, scenario, mailbox):
    worker = ReminderWorker(app, clock, artist, mailbox)

    mails = [mail for day in range(2, 21) for mail in worker.run_at(f"2027-06-{day:02d} 18:00")]

    assert {mail.reminder_key.split(":")[0] for mail in mails} >= {
        "appointment",
        "balance",
        "overdue",
        "paperwork",
        "summary",
    }
    assert [mail.subject for mail in mails if find_markers(f"{mail.subject} {mail.text} {mail.html}")] == []


def test_no_activity_has_a_marker(artist, scenario):
    response = artist.get("/activities")

    assert "submitted" in {activity["kind"] for activity in response.json["items"]}
    assert find_markers(response.text) == []


def test_no_socket_event_has_a_marker(scenario, socket_events):
    assert socket_events
    assert find_markers(repr(socket_events)) == []


def test_no_log_record_has_a_marker(artist, scenario, mailbox, caplog, capsys):
    artist.patch(f"/clients/{scenario.client['id']}", {**make_markers("clients"), "email": "invalid"})
    mailbox.list_mail()

    records = [*caplog.get_records("setup"), *caplog.records]
    assert find_markers("".join([*map(caplog.handler.format, records), *capsys.readouterr()])) == []
