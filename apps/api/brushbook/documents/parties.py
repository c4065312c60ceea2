"""Who a document is from and to. A draft shows the current details; any other shows those it was sent with."""

from dataclasses import asdict, dataclass, replace

from brushbook.clients.models import Client
from brushbook.documents.models import Document
from brushbook.documents.settings import get_invoice_settings


@dataclass(frozen=True, kw_only=True)
class Party:
    name: str
    address: str
    email: str | None
    phone: str | None = None
    tax_number: str = ""

    @property
    def detail_lines(self) -> list[str]:
        lines = (self.address, self.email, self.phone, self.tax_number and f"Tax number {self.tax_number}")
        return [line for line in lines if line]


def get_issuer(document: Document) -> Party:
    if document.issuer_snapshot:
        return Party(**document.issuer_snapshot)
    business = document.business
    settings = get_invoice_settings(business)
    return Party(
        name=business.name,
        address=settings.address,
        email=business.reply_email,
        phone=business.phone,
        tax_number=settings.tax_number,
    )


def get_recipient(document: Document) -> Party:
    """Return the bill-to party. One with its own name does not inherit the client's address or email."""
    if document.bill_to_name:
        return Party(name=document.bill_to_name, address=document.bill_to_address, email=None)
    client_party = _get_client_party(document)
    return replace(client_party, address=document.bill_to_address or client_party.address)


def get_billing_email(client: Client) -> str | None:
    return client.billing_email or client.email


def freeze_parties(document: Document) -> None:
    document.issuer_snapshot = asdict(get_issuer(document))
    document.recipient_snapshot = asdict(_get_client_party(document))


def _get_client_party(document: Document) -> Party:
    if document.recipient_snapshot:
        return Party(**document.recipient_snapshot)
    client = document.client
    attention_line = client.billing_contact and f"Attn: {client.billing_contact}"
    address = "\n".join(filter(None, (attention_line, client.billing_address or client.address)))
    return Party(name=client.name, address=address, email=get_billing_email(client))
