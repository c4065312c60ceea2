"""Renders a Jinja template that extends `pdf/base.html` to a PDF."""

from io import BytesIO

from flask import Response, render_template, send_file

from brushbook.businesses.branding import choose_text_color
from brushbook.businesses.models import Business
from brushbook.media.files import read_image_data_uri
from brushbook.media.models import PDF_TYPE, Rendition
from brushbook.pdf.process import pdf_process

PDF_RESPONSE_SCHEMA = {"type": "string", "format": "binary"}
LETTER_PAPER_COUNTRIES = frozenset({"US", "CA", "MX", "PR", "PH", "CL", "CO", "CR", "GT", "PA", "VE"})


def render_pdf(template_name: str, business: Business, **context: object) -> bytes:
    html = render_template(
        template_name,
        business=business,
        paper_size="letter" if business.country in LETTER_PAPER_COUNTRIES else "A4",
        on_brand_color=choose_text_color(business.brand_color),
        logo_data_url=read_image_data_uri(business.logo, Rendition.THUMBNAIL),
        **context,
    )
    return pdf_process.convert_html(html)


def build_pdf_response(content: bytes, filename: str) -> Response:
    return send_file(BytesIO(content), mimetype=PDF_TYPE, as_attachment=True, download_name=filename)
