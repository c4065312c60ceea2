from flask import Response, request

from brushbook.bookings.calendar_file import CALENDAR_MIMETYPE
from brushbook.calendar_feed import operations
from brushbook.calendar_feed.events import list_events
from brushbook.calendar_feed.models import CalendarFeed
from brushbook.calendar_feed.schemas import CalendarFeedSchema
from brushbook.calendar_feed.serialization import serialize_feed
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.blueprint import ApiBlueprint

settings_blueprint = ArtistBlueprint("calendar_feed", __name__, url_prefix="/calendar-feed")
feed_blueprint = ApiBlueprint("feeds", __name__, url_prefix="/feeds")


@settings_blueprint.get("")
@settings_blueprint.response(200, CalendarFeedSchema)
def get_calendar_feed() -> CalendarFeed:
    return operations.get_feed(get_current_business())


@settings_blueprint.post("/renew")
@settings_blueprint.response(200, CalendarFeedSchema)
def renew_calendar_feed() -> CalendarFeed:
    """Turn the feed on with a new address. An earlier address stops working."""
    return operations.renew_feed(get_current_business())


@settings_blueprint.post("/revoke")
@settings_blueprint.response(200, CalendarFeedSchema)
def revoke_calendar_feed() -> CalendarFeed:
    return operations.revoke_feed(get_current_business())


@feed_blueprint.get("/<token>.ics")
@feed_blueprint.response(200, {"type": "string"}, content_type=CALENDAR_MIMETYPE)
def download_calendar_feed(token: str) -> Response:
    business = operations.get_business_by_token_or_404(token)
    response = Response(serialize_feed(business.name, list_events(business)), mimetype=CALENDAR_MIMETYPE)
    response.headers["X-Robots-Tag"] = "noindex"
    response.add_etag()
    response.make_conditional(request)
    return response
