import pytest

from tests.support.bridal import create_project
from tests.support.productions import RATES, create_rate_card


def test_editing_a_rate_card_leaves_the_copy_on_a_project(artist):
    rate_card = create_rate_card(artist)
    project = create_project(artist, rates=rate_card["rates"])

    artist.patch(f"/rate-cards/{rate_card['id']}", {"rates": {**RATES, "day_rate_cents": 90000}})

    assert artist.get(f"/rate-cards/{rate_card['id']}").json["rates"]["day_rate_cents"] == 90000
    assert artist.get(f"/projects/{project['id']}").json["rates"] == RATES


def test_deleted_rate_card_leaves_the_list(artist):
    artist.delete(f"/rate-cards/{create_rate_card(artist)['id']}")

    assert artist.get("/rate-cards").json["items"] == []


@pytest.mark.parametrize(
    "rates",
    [
        {"day_rate_cents": 80000},
        {**RATES, "day_min": 0},
        {**RATES, "overtime_step_min": 0},
        {**RATES, "overtime_tiers": RATES["overtime_tiers"][::-1]},
        {**RATES, "overtime_tiers": [{"rate_percent": 150}, {"rate_percent": 200}]},
    ],
)
def test_invalid_rates_are_refused(artist, rates):
    assert artist.post("/rate-cards", {"name": "Commercial", "rates": rates}).status_code == 422


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_rate_card(artist)

    with record_queries() as queries:
        artist.get("/rate-cards")

    assert len(queries) <= 3
