from tests.support.artist import make_instant
from tests.support.productions import create_day


def test_undoing_a_check_out_clears_the_corrected_wrap(artist):
    path = f"/bookings/{create_day(artist)['id']}"
    artist.post(f"{path}/check-in")
    artist.post(f"{path}/check-out")
    artist.patch(path, {"actual_wrap_at": make_instant("20:10")})

    day = artist.post(f"{path}/undo", {"expected_status": "completed"}).json

    assert day["actual_wrap_at"] is None
