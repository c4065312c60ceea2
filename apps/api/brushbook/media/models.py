from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column, select, table
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.base import BusinessRecord

JPEG_TYPE = "image/jpeg"
PNG_TYPE = "image/png"
PDF_TYPE = "application/pdf"
EXTENSION_BY_CONTENT_TYPE = {JPEG_TYPE: "jpg", PNG_TYPE: "png", PDF_TYPE: "pdf"}

# The columns of `bookings.models.PartyMember` that are read here. That module imports this one.
_party_members = table("party_members", column("id"), column("client_id"))


class Rendition(StrEnum):
    THUMBNAIL = "thumbnail"
    MEDIUM = "medium"
    LARGE = "large"
    ORIGINAL = "original"


class Media(BusinessRecord):
    """An uploaded file. The row is empty while a record refers to an upload that has not arrived."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "business_id"),)

    content_type: Mapped[str | None]
    # Of the file as it was uploaded, to recognise a retry.
    sha256: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]

    @property
    def is_uploaded(self) -> bool:
        return self.content_type is not None

    @property
    def is_image(self) -> bool:
        return self.width is not None

    @property
    def extension(self) -> str:
        return EXTENSION_BY_CONTENT_TYPE.get(self.content_type or "", "")

    @property
    def url(self) -> str:
        return f"{get_config().public_url}/media/{self.id}"


class PhotoStage(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    FINISHED = "finished"


class PhotoAngle(StrEnum):
    FRONT = "front"
    LEFT = "left"
    RIGHT = "right"
    BACK = "back"
    DETAIL = "detail"


class Photo(BusinessRecord):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "business_id", "taken_at", "id"), Index(None, "client_id", "taken_at"))

    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="SET NULL"), index=True)
    # Set when the photo shows a member of the booking's party.
    party_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("party_members.id", ondelete="SET NULL"), index=True
    )
    # The client record of that member, if they have one.
    member_client_id: Mapped[UUID | None] = column_property(
        select(_party_members.c.client_id).where(_party_members.c.id == party_member_id).scalar_subquery()
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)
    stage: Mapped[PhotoStage] = mapped_column(default=PhotoStage.FINISHED)
    # Set for a continuity photo.
    angle: Mapped[PhotoAngle | None]
    taken_at: Mapped[datetime] = mapped_column(default=get_now)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
