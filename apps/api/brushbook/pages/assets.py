"""Static files, and the one inline style sheet that holds the fonts and the brand colours."""

import base64
import hashlib
from functools import cache, lru_cache
from pathlib import Path

from flask import Blueprint, Response, g, render_template, url_for
from markupsafe import Markup

from brushbook.businesses.branding import DEFAULT_BRAND_COLOR
from brushbook.pages.palette import build_palette

STATIC_DIRECTORY = Path(__file__).parent / "static"

blueprint = Blueprint(
    "assets", __name__, static_folder=STATIC_DIRECTORY, static_url_path="/static", template_folder="templates"
)


@blueprint.after_request
def set_cache_header(response: Response) -> Response:
    if response.status_code < 400:
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response


@blueprint.app_template_global()
def get_static_url(filename: str) -> str:
    """Return a URL that changes with the file's content."""
    path = STATIC_DIRECTORY / filename
    return url_for("assets.static", filename=filename, v=_hash_file(path, path.stat().st_mtime_ns))


@blueprint.app_template_global()
def render_brand_style(brand_color: str = DEFAULT_BRAND_COLOR) -> Markup:
    """Return the style element, and record its hash for the Content-Security-Policy."""
    css, g.style_hash = _build_brand_style(brand_color)
    return Markup("<style>{}</style>").format(Markup(css))


@blueprint.app_template_filter("initials")
def get_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper()


@lru_cache(maxsize=1024)
def _build_brand_style(brand_color: str) -> tuple[str, str]:
    css = " ".join(render_template("brand.css.jinja", palette=build_palette(brand_color)).split())
    return css, base64.b64encode(hashlib.sha256(css.encode()).digest()).decode()


@cache
def _hash_file(path: Path, _modified_ns: int) -> str:
    return hashlib.sha256(path.read_bytes()).hexdigest()[:10]
