import vobject


def create_feed_url(artist):
    return artist.post("/calendar-feed/renew").json["url"]


def parse_events(response):
    """Parse with vobject, which shares no code with the server's serialiser."""
    return vobject.readOne(response.text, validate=True).contents.get("vevent", [])
