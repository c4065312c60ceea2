from dataclasses import replace

import pytest

from brushbook.plans.renewals import update_plans


@pytest.fixture
def set_adapters(app, adapters, monkeypatch):
    def set_fields(**fields):
        monkeypatch.setitem(app.extensions, "brushbook.adapters", replace(adapters, **fields))

    return set_fields


@pytest.fixture
def get_plan_after(app, artist, clock):
    """Advance the clock, run the periodic job and return the artist's plan."""

    def get_plan(duration):
        clock.shift(duration)
        with app.app_context():
            update_plans()
        artist.sign_in()
        return artist.get("/plan").json

    return get_plan
