"""The portfolio as visitors see it. These types hold no id of a client, photo, file or item."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import aliased

from brushbook.businesses.models import Business
from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.media.images import LONG_EDGE_BY_RENDITION, calculate_rendition_size
from brushbook.media.models import Media, Photo, Rendition
from brushbook.portfolio.models import PORTFOLIO_ORDER, PortfolioItem, PortfolioKind

PUBLIC_RENDITIONS = tuple(reversed(LONG_EDGE_BY_RENDITION))


class Side(StrEnum):
    BEFORE = "before"
    AFTER = "after"


@dataclass(frozen=True)
class PublicImage:
    token: str
    side: Side
    original_width: int
    original_height: int

    @property
    def url(self) -> str:
        return self.build_url(Rendition.LARGE)

    @property
    def thumbnail_url(self) -> str:
        return self.build_url(Rendition.THUMBNAIL)

    @property
    def thumbnail_path(self) -> str:
        return self.build_path(Rendition.THUMBNAIL)

    @property
    def preview_url(self) -> str:
        """Messaging apps skip a link preview image of more than a few hundred kilobytes."""
        return self.build_url(Rendition.MEDIUM)

    @property
    def width(self) -> int:
        return self.calculate_size(Rendition.LARGE)[0]

    @property
    def height(self) -> int:
        return self.calculate_size(Rendition.LARGE)[1]

    def calculate_size(self, rendition: Rendition) -> tuple[int, int]:
        return calculate_rendition_size(self.original_width, self.original_height, rendition)

    def build_path(self, rendition: Rendition) -> str:
        return f"/portfolio-images/{self.token}?side={self.side}&rendition={rendition}"

    def build_url(self, rendition: Rendition) -> str:
        return get_config().public_url + self.build_path(rendition)

    def build_srcset(self) -> str:
        # A small original gives renditions of equal width, and a srcset names each width once.
        path_by_width = {self.calculate_size(name)[0]: self.build_path(name) for name in PUBLIC_RENDITIONS}
        return ", ".join(f"{path} {width}w" for width, path in path_by_width.items())


@dataclass(frozen=True)
class PublicItem:
    token: str
    caption: str
    category: str
    credits: str
    image: PublicImage
    before_image: PublicImage | None

    @property
    def title(self) -> str:
        return self.caption or ("Before and after" if self.before_image else "Makeup look")

    @property
    def kind(self) -> PortfolioKind:
        return PortfolioKind.LOOK if self.before_image is None else PortfolioKind.BEFORE_AFTER


def list_public_items(business: Business, limit: int | None = None) -> list[PublicItem]:
    pair_photo, pair_media = aliased(Photo), aliased(Media)
    statement = (
        select(PortfolioItem.public_token, PortfolioItem.caption, PortfolioItem.category, PortfolioItem.credits)
        .add_columns(Media.width, Media.height, pair_media.width, pair_media.height)
        .join(PortfolioItem.photo)
        .join(Photo.media)
        .outerjoin(PortfolioItem.pair_photo.of_type(pair_photo))
        .outerjoin(pair_photo.media.of_type(pair_media))
        .where(PortfolioItem.business_id == business.id, PortfolioItem.public, Media.width.is_not(None))
        .where(PortfolioItem.embargo_date.is_(None) | (PortfolioItem.embargo_date <= business.today))
        .order_by(*PORTFOLIO_ORDER)
        .limit(limit)
    )
    return [
        PublicItem(
            token,
            caption,
            category,
            credits,
            PublicImage(token, Side.AFTER, width, height),
            PublicImage(token, Side.BEFORE, pair_width, pair_height) if pair_width else None,
        )
        for token, caption, category, credits, width, height, pair_width, pair_height in db.session.execute(statement)
    ]


def get_public_media_or_404(token: str, side: Side) -> Media:
    statement = select(PortfolioItem, Business).join(Business).where(PortfolioItem.public_token == token)
    row = db.session.execute(statement).first()
    if row is not None:
        item, business = row
        photo = item.photo if side is Side.AFTER else item.pair_photo
        is_embargoed = item.embargo_date is not None and item.embargo_date > business.today
        if photo is not None and photo.media.is_image and not is_embargoed:
            return photo.media
    raise NotFoundError("The image does not exist or is not public")
