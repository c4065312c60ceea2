from brushbook.documents.models import Document
from brushbook.documents.view import build_document_view
from brushbook.pdf.renderer import render_pdf


def render_document_pdf(document: Document) -> bytes:
    return render_pdf("pdf/document.html", document.business, view=build_document_view(document))


def get_pdf_filename(document: Document) -> str:
    return f"{document.number}.pdf"
