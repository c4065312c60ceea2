from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.database.base import BusinessRecord
from brushbook.media.models import Photo


class PortfolioKind(StrEnum):
    LOOK = "look"
    BEFORE_AFTER = "before_after"


class PortfolioItem(BusinessRecord):
    """A finished look. With `pair_photo`, the photo from before the makeup, it is a before-and-after pair."""

    __tablename__ = "portfolio_items"
    __table_args__ = (Index(None, "business_id", "sort"),)

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), index=True)
    pair_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    caption: Mapped[str] = mapped_column(default="")
    category: Mapped[str] = mapped_column(default="")
    credits: Mapped[str] = mapped_column(default="")
    sort: Mapped[int] = mapped_column(default=0)

    public: Mapped[bool] = mapped_column(default=False)
    # The first date, in the business's time zone, on which a public item is shown.
    embargo_date: Mapped[date | None]
    # Names the item in public URLs. It is null while the item is private, so an old URL never works again.
    public_token: Mapped[str | None] = mapped_column(unique=True)

    photo: Mapped[Photo] = relationship(foreign_keys=[photo_id], lazy="joined", innerjoin=True)
    pair_photo: Mapped[Photo | None] = relationship(foreign_keys=[pair_photo_id], lazy="joined")

    @property
    def kind(self) -> PortfolioKind:
        return PortfolioKind.LOOK if self.pair_photo_id is None else PortfolioKind.BEFORE_AFTER

    @property
    def photos(self) -> list[Photo]:
        return [photo for photo in (self.photo, self.pair_photo) if photo is not None]


PORTFOLIO_ORDER = (PortfolioItem.sort, PortfolioItem.created_at, PortfolioItem.id)
