"""The PDFs and uploaded files of an export."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.documents.pdf import render_document_pdf
from brushbook.forms.models import SentDocument, TemplateType
from brushbook.forms.pdf import render_contract_pdf
from brushbook.looks.models import Look
from brushbook.looks.pdf import render_continuity_book, render_look_pdf
from brushbook.media.files import open_media_file
from brushbook.media.models import Media, Photo, Rendition
from brushbook.projects.models import Project, ProjectKind
from brushbook.timelines.models import Timeline
from brushbook.timelines.pdf import render_timeline_pdf

MAX_SEGMENT_LENGTH = 60


@dataclass(frozen=True)
class Attachment:
    path: str
    read_content: Callable[[], bytes]


def list_attachments(business: Business) -> list[Attachment]:
    return [
        *_list_document_pdfs(business),
        *_list_contract_pdfs(business),
        *_list_timeline_pdfs(business),
        *_list_look_pdfs(business),
        *_list_continuity_books(business),
        *_list_uploads(business),
    ]


def _list_document_pdfs(business: Business) -> Iterator[Attachment]:
    statement = select(Document.id, Document.type, Document.number).where(Document.business_id == business.id)
    for document_id, document_type, number in db.session.execute(statement):
        yield Attachment(f"{document_type}s/{number}.pdf", partial(_render_document, document_id))


def _render_document(document_id: UUID) -> bytes:
    return render_document_pdf(db.session.get_one(Document, document_id))


def _list_contract_pdfs(business: Business) -> Iterator[Attachment]:
    for contract in db.session.scalars(
        select(SentDocument).filter_by(business_id=business.id, type=TemplateType.CONTRACT)
    ):
        path = f"contracts/{_build_path_segment(contract.client_name)}/{contract.id}.pdf"
        yield Attachment(path, partial(render_contract_pdf, contract))


def _list_timeline_pdfs(business: Business) -> Iterator[Attachment]:
    for timeline in db.session.scalars(select(Timeline).filter_by(business_id=business.id)):
        yield Attachment(f"timelines/{timeline.id}.pdf", partial(render_timeline_pdf, timeline))


def _list_look_pdfs(business: Business) -> Iterator[Attachment]:
    for look_id in db.session.scalars(select(Look.id).where(Look.business_id == business.id)):
        yield Attachment(f"looks/{look_id}.pdf", partial(_render_look, business, look_id))


def _render_look(business: Business, look_id: UUID) -> bytes:
    return render_look_pdf(business, db.session.get_one(Look, look_id))


def _list_continuity_books(business: Business) -> Iterator[Attachment]:
    project_ids = select(Booking.project_id).join(Look).where(Look.business_id == business.id)
    statement = select(Project).where(Project.id.in_(project_ids), Project.kind == ProjectKind.PRODUCTION)
    for project in db.session.scalars(statement):
        yield Attachment(f"continuity-books/{project.id}.pdf", partial(render_continuity_book, business, project))


def _list_uploads(business: Business) -> Iterator[Attachment]:
    statement = select(Photo.media_id, Client.name).join(Client, Client.id == Photo.client_id)
    rows = db.session.execute(statement.where(Photo.business_id == business.id))
    client_name_by_media_id = {row.media_id: row.name for row in rows}

    for media in db.session.scalars(select(Media).where(Media.business_id == business.id)):
        if media.is_uploaded:
            client_name = client_name_by_media_id.get(media.id)
            directory = f"photos/{_build_path_segment(client_name)}" if client_name else "files"
            yield Attachment(f"{directory}/{media.id}.{media.extension}", partial(_read_original, media))


def _read_original(media: Media) -> bytes:
    with open_media_file(media, Rendition.ORIGINAL) as content:
        return content.read()


def _build_path_segment(text: str) -> str:
    """Keep only the characters that every file system accepts, so that `text` cannot add or leave a directory."""
    return re.sub(r"[^\w-]+", " ", text)[:MAX_SEGMENT_LENGTH].strip() or "Unnamed"
