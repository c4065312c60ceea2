from sqlalchemy.orm import Mapped, mapped_column

from brushbook.config import get_config
from brushbook.database.base import BusinessRecord


class CalendarFeed(BusinessRecord):
    """One row per business, with the business's id."""

    __tablename__ = "calendar_feeds"

    # Null while the feed is off.
    public_token: Mapped[str | None] = mapped_column(unique=True)

    @property
    def url(self) -> str | None:
        return self.public_token and f"{get_config().public_url}/feeds/{self.public_token}.ics"
