from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.calendar_feed.models import CalendarFeed
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.tokens import generate_token


def get_feed(business: Business) -> CalendarFeed:
    """Return the stored row, or an unsaved one that is off."""
    return db.session.get(CalendarFeed, business.id) or CalendarFeed(id=business.id, business_id=business.id)


def renew_feed(business: Business) -> CalendarFeed:
    feed = get_feed(business)
    feed.public_token = generate_token()
    db.session.add(feed)
    return feed


def revoke_feed(business: Business) -> CalendarFeed:
    feed = get_feed(business)
    feed.public_token = None
    return feed


def get_business_by_token_or_404(token: str) -> Business:
    business = db.session.scalar(select(Business).join(CalendarFeed).where(CalendarFeed.public_token == token))
    if business is None:
        raise NotFoundError("No calendar feed has this token")
    return business
