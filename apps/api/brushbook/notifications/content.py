"""The one layout of every mail, as HTML and as plain text."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template

from brushbook.businesses.branding import DEFAULT_BRAND_COLOR, choose_text_color
from brushbook.businesses.models import Business
from brushbook.notifications.models import OutboundMail

PRODUCT_NAME = "Brushbook"


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class MailContent:
    subject: str
    heading: str
    paragraphs: Sequence[str]
    details: Sequence[tuple[str, str]] = ()
    link: MailLink | None = None
    footnote: str = ""


def build_account_mail(recipient: str, content: MailContent) -> OutboundMail:
    """Build a mail from the product itself."""
    return _build_mail(recipient, content, PRODUCT_NAME, DEFAULT_BRAND_COLOR)


def build_client_mail(business: Business, recipient: str, content: MailContent) -> OutboundMail:
    """Build a mail in the artist's brand; replies go to the artist."""
    mail = _build_mail(recipient, content, business.name, business.brand_color, business.logo_url)
    mail.business_id = business.id
    mail.reply_to = business.reply_email
    return mail


def build_artist_mail(business: Business, content: MailContent) -> OutboundMail:
    mail = _build_mail(business.owner.email, content, business.name, business.brand_color, business.logo_url)
    mail.business_id = business.id
    mail.sender_name = PRODUCT_NAME
    return mail


def _build_mail(
    recipient: str, content: MailContent, brand_name: str, brand_color: str, logo_url: str | None = None
) -> OutboundMail:
    context = {
        "content": content,
        "brand_name": brand_name,
        "brand_color": brand_color,
        "logo_url": logo_url,
        "on_brand_color": choose_text_color(brand_color),
    }
    return OutboundMail(
        recipient=recipient,
        sender_name=brand_name,
        subject=content.subject,
        text=render_template("mail/message.txt", **context),
        html=render_template("mail/message.html", **context),
    )
