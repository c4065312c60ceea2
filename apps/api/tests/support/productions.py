from tests.support.artist import make_instant

RATES = {
    "day_rate_cents": 80000,
    "half_day_rate_cents": 50000,
    "prep_day_rate_cents": 40000,
    "travel_day_rate_cents": 40000,
    "day_min": 600,
    "half_day_min": 300,
    "overtime_tiers": [{"after_min": 0, "rate_percent": 150}, {"after_min": 120, "rate_percent": 200}],
    "overtime_step_min": 30,
    "meal_break_min": 0,
    "kit_fee_cents": 5000,
    "agency_rate_bp": 2000,
    "cancellation_fee_percent": 50,
    "cancellation_notice_h": 48,
}


def create_rate_card(artist, **values):
    return artist.create("/rate-cards", {"name": "Commercial", "rates": RATES, **values})


def create_day(artist, date="2027-06-12", **values):
    times = {"start_at": make_instant("07:00", date), "end_at": make_instant("17:00", date)}
    return artist.create_booking(**{"kind": "production", "items": [], **times, **values})


def create_hold(artist, hold_rank, **values):
    return create_day(artist, status="requested", hold_rank=hold_rank, **values)
