"""Short-lived links on which the artist sees a document's page, also for a draft."""

from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.errors import NotFoundError

PREVIEW_LIFETIME_S = 15 * 60


def build_preview_url(document: Document) -> str:
    return f"{get_config().public_url}/pay/preview/{_build_serializer().dumps(str(document.id))}"


def get_previewed_document_or_404(token: str) -> Document:
    try:
        document_id = UUID(_build_serializer().loads(token, max_age=PREVIEW_LIFETIME_S))
    except BadData as error:
        raise NotFoundError("The preview token is invalid or expired") from error
    document = db.session.get(Document, document_id)
    if document is None:
        raise NotFoundError(f"Document id={document_id} does not exist")
    return document


def _build_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt="document-preview")
