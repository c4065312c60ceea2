"""Renders a Jinja template that extends `pdf/base.html` to a PDF."""

import atexit
from functools import cache
from io import BytesIO
from pathlib import Path
from threading import Lock
from typing import TYPE_CHECKING

from flask import Response, render_template, send_file

from brushbook.businesses.branding import choose_text_color
from brushbook.businesses.models import Business
from brushbook.media.files import read_image_data_uri
from brushbook.media.models import PDF_TYPE, Rendition

if TYPE_CHECKING:
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration

PDF_RESPONSE_SCHEMA = {"type": "string", "format": "binary"}
STYLESHEET_PATH = Path(__file__).parent / "base.css"
LETTER_PAPER_COUNTRIES = frozenset({"US", "CA", "MX", "PR", "PH", "CL", "CO", "CR", "GT", "PA", "VE"})

# Every render shares one Pango font map, which is not thread-safe.
_render_lock = Lock()


def render_pdf(template_name: str, business: Business, **context: object) -> bytes:
    html = render_template(
        template_name,
        business=business,
        paper_size="letter" if business.country in LETTER_PAPER_COUNTRIES else "A4",
        on_brand_color=choose_text_color(business.brand_color),
        logo_data_url=read_image_data_uri(business.logo, Rendition.THUMBNAIL),
        **context,
    )
    return convert_html_to_pdf(html)


def convert_html_to_pdf(html: str) -> bytes:
    """Only `data:` URLs are loaded: no file and no network address."""
    # Imported on first use: WeasyPrint adds about 40 MB to a process, and most processes render no PDF.
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    with _render_lock:
        stylesheet, font_config = _load_stylesheet()
        document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols=["data"]))
        content: bytes = document.write_pdf(stylesheets=[stylesheet], font_config=font_config)
    return content


def build_pdf_response(content: bytes, filename: str) -> Response:
    return send_file(BytesIO(content), mimetype=PDF_TYPE, as_attachment=True, download_name=filename)


@cache
def _load_stylesheet() -> tuple["CSS", "FontConfiguration"]:
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration
    from weasyprint.urls import URLFetcher

    # Free the font map before the interpreter unloads Pango; freeing it afterwards is a segmentation fault.
    atexit.register(_load_stylesheet.cache_clear)
    font_config = FontConfiguration()
    url_fetcher = URLFetcher(allowed_protocols=["file"])
    return CSS(filename=STYLESHEET_PATH, url_fetcher=url_fetcher, font_config=font_config), font_config
