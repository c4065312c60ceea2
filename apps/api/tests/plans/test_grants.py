from datetime import timedelta

import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["plan", *arguments])


def test_grant_lifts_the_client_limit(artist, run_command):
    for _ in range(25):
        artist.create_client()

    run_command("grant", artist.email)

    assert artist.post("/clients", {"name": "Noor"}).status_code == 201


def test_grant_with_days_ends(artist, run_command, get_plan_after):
    run_command("grant", artist.email, "--days", "7")

    assert get_plan_after(timedelta(days=8))["status"] == "expired"


def test_lapsed_plan_keeps_every_client(artist, run_command):
    run_command("grant", artist.email)
    for _ in range(26):
        artist.create_client()

    run_command("revoke", artist.email)

    assert artist.get("/plan").json["plan"] == "free"
    assert len(artist.get("/clients").json["items"]) == 26


def test_grant_names_an_unknown_email(run_command):
    assert "email=nobody@example.com" in run_command("grant", "nobody@example.com").output


def test_summary_counts_usage_against_both_limits(artist):
    artist.create_client()

    summary = artist.get("/plan").json

    assert summary["clients"] == {"count": 1, "free_limit": 25}
    assert summary["portfolio_items"] == {"count": 0, "free_limit": 50}
