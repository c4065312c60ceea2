def create_zone(artist, **values):
    return artist.create("/travel-zones", {"name": "Hudson", "fee_cents": 2500, "travel_min": 30, **values})
