import csv
import io
from collections.abc import Iterable
from typing import TextIO

from brushbook.clients.importing.fields import ImportField
from brushbook.clients.models import Client
from brushbook.spreadsheets import escape_formula

HEADER_BY_FIELD = {
    ImportField.NAME: "Name",
    ImportField.EMAIL: "Email",
    ImportField.PHONE: "Phone",
    ImportField.ADDRESS: "Address",
    ImportField.ACCESS_NOTES: "Access notes",
    ImportField.ALLERGIES: "Allergies",
    ImportField.SKIN_TYPE: "Skin type",
    ImportField.UNDERTONE: "Undertone",
    ImportField.SKIN_NOTES: "Skin notes",
    ImportField.PREFERENCES: "Preferences",
    ImportField.PRODUCTS_USED: "Products used",
    ImportField.PRIVATE_NOTES: "Private notes",
    ImportField.PHOTO_CONSENT: "Photo consent",
    ImportField.IS_COMPANY: "Is company",
    ImportField.BILLING_CONTACT: "Billing contact",
    ImportField.BILLING_EMAIL: "Billing email",
    ImportField.BILLING_ADDRESS: "Billing address",
    ImportField.IS_DEPOSIT_EXEMPT: "Deposit exempt",
    ImportField.IS_BOOKING_BLOCKED: "Booking blocked",
    ImportField.IS_ARCHIVED: "Archived",
}


def write_clients_csv(clients: Iterable[Client], stream: TextIO) -> None:
    """Write a file that the import reads back unchanged. Open `stream` with `newline=""` and `utf-8-sig`."""
    writer = csv.writer(stream)
    writer.writerow(HEADER_BY_FIELD.values())
    for client in clients:
        writer.writerow(escape_formula(_format_cell(client, field)) for field in HEADER_BY_FIELD)


def _format_cell(client: Client, field: ImportField) -> str:
    value = client.archived_at is not None if field is ImportField.IS_ARCHIVED else getattr(client, field)
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, list):
        cell = io.StringIO()
        csv.writer(cell, lineterminator="").writerow(value)
        return cell.getvalue()
    return value or ""
