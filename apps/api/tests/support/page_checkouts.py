from datetime import timedelta

from tests.support.stripe import get_last_segment


def book_session(page, **values):
    return get_last_segment(page.book(**values).json["checkout_url"])


def get_statuses(page):
    return sorted(booking["status"] for booking in page.list_bookings())


def advance_clock(clock, page, minutes):
    clock.shift(timedelta(minutes=minutes))
    page.artist.sign_in()
