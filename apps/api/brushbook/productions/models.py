from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import ChildRecord


class DayType(StrEnum):
    SHOOT = "shoot"
    HALF = "half"
    PREP = "prep"
    TRAVEL = "travel"


class FileType(StrEnum):
    PDF = "pdf"
    IMAGE = "image"


class CrewContact(ChildRecord):
    __tablename__ = "crew_contacts"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    role: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]


class ProjectAttachment(ChildRecord):
    __tablename__ = "project_attachments"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), index=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # Sent by the device, because the row can arrive before its upload.
    file_type: Mapped[FileType]
