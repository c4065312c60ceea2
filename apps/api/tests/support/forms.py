"""Factories for templates, sent contracts and forms, and the one link."""

from urllib.parse import urlsplit

from tests.support.public_page import list_elements

SIGNATURE = {"signature_name": "Dana Reyes", "consent": "on"}
ALLERGY_FIELD = {"id": "allergies", "label": "Allergies", "type": "text", "profile_field": "allergies"}


def create_contract_template(artist, **values):
    defaults = {"type": "contract", "title": "Bridal agreement", "body": "1. The day\nMakeup for {client_name}."}
    return artist.create("/templates", {**defaults, **values})


def create_form_template(artist, **values):
    return artist.create("/templates", {"type": "intake", "title": "Skin form", "fields": [ALLERGY_FIELD], **values})


def send_template(artist, template, **values):
    body = {"template_id": template["id"], **values}
    if "client_id" not in body:
        body["client_id"] = artist.create_client()["id"]
    return artist.create("/sent-documents", body)


def send_paperwork(artist, booking, **values):
    """Send a link with a contract, unless `values` names the steps."""
    values = values or {"contract_template_id": create_contract_template(artist)["id"]}
    return artist.create("/paperwork-links", {"booking_id": booking["id"], **values})


def get_sent_document(artist, document):
    return artist.get(f"/sent-documents/{document['id']}").json


def get_public_path(record):
    return urlsplit(record["public_url"]).path


def get_step_action(visitor, link):
    """Return the address to which the current step's main form posts."""
    return list_elements(visitor.get(get_public_path(link)), "form")[0]["action"]


def submit_step(visitor, link, data=None):
    return visitor.post(get_step_action(visitor, link), data=data)
