"""Look sheets and continuity books. They print no private notes, product tags, allergies or patch tests."""

import base64
import re
from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template
from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.looks.models import FaceArea, Look, LookProduct
from brushbook.looks.queries import list_project_looks
from brushbook.media.files import read_image_data_uri
from brushbook.media.models import Photo, PhotoAngle, Rendition
from brushbook.pdf.renderer import render_pdf
from brushbook.projects.models import Project


@dataclass(frozen=True)
class LookSheet:
    look: Look
    chart_uri: str
    products: list[LookProduct]
    photo_uri_by_angle: dict[PhotoAngle, str]


def render_look_pdf(business: Business, look: Look) -> bytes:
    return _render_sheets(business, look.title or "Face chart", [look])


def render_continuity_book(business: Business, project: Project) -> bytes:
    looks = sorted(list_project_looks(business, project), key=_build_sort_key)
    return _render_sheets(business, f"{project.title}: continuity book", looks)


def _build_sort_key(look: Look) -> tuple[object, ...]:
    # Digits are padded so that look 2 precedes look 10.
    look_number = re.sub(r"\d+", lambda match: match[0].zfill(8), look.look_number)
    return (look.character or look.person_name).casefold(), look_number, look.visit_at


def _render_sheets(business: Business, title: str, looks: Sequence[Look]) -> bytes:
    statement = select(Photo).where(Photo.booking_id.in_({look.booking_id for look in looks}), Photo.angle.is_not(None))
    photos = db.session.scalars(statement.order_by(Photo.taken_at, Photo.created_at)).all()
    return render_pdf("pdf/looks.html", business, title=title, sheets=[_build_sheet(look, photos) for look in looks])


def _build_sheet(look: Look, photos: Sequence[Photo]) -> LookSheet:
    latest_photo_by_angle = {
        photo.angle: photo
        for photo in photos
        if (photo.booking_id, photo.party_member_id) == (look.booking_id, look.party_member_id) and photo.media.is_image
    }
    photo_uri_by_angle = {
        angle: uri
        for angle in PhotoAngle
        if (photo := latest_photo_by_angle.get(angle))
        and (uri := read_image_data_uri(photo.media, Rendition.THUMBNAIL))
    }
    chart = render_template("pdf/face_chart.svg", colors=look.face_colors)
    products = sorted(look.products, key=lambda product: list(FaceArea).index(product.area))
    chart_uri = f"data:image/svg+xml;base64,{base64.b64encode(chart.encode()).decode()}"
    return LookSheet(look, chart_uri, products, photo_uri_by_angle)
