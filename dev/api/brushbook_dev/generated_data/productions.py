from sqlalchemy import update

from brushbook.bookings.models import Booking, BookingKind
from brushbook.database.session import db
from brushbook.productions.models import CrewContact
from brushbook.projects.models import Project, ProjectKind
from brushbook.rate_cards.models import RateCard
from brushbook_dev.generated_data.dataset import Dataset, Row

RATE_CARD_COUNT = 4
CREW_SIZE = 4
BOOKINGS_PER_PRODUCTION = 40
# Within each run of BOOKINGS_PER_PRODUCTION bookings; none of them is a wedding.
DAY_INDEXES = (5, 6, 7)

RATES = {
    "day_rate_cents": 80_000,
    "half_day_rate_cents": 50_000,
    "prep_day_rate_cents": 40_000,
    "travel_day_rate_cents": 40_000,
    "day_min": 600,
    "half_day_min": 300,
    "overtime_tiers": [{"after_min": 0, "rate_percent": 150}, {"after_min": 120, "rate_percent": 200}],
    "overtime_step_min": 30,
    "meal_break_min": 0,
    "kit_fee_cents": 5_000,
    "agency_rate_bp": 2_000,
    "cancellation_fee_percent": 50,
    "cancellation_notice_h": 48,
}


def generate_productions(dataset: Dataset) -> None:
    bookings = dataset.rows[Booking]
    starts = range(0, len(bookings) - max(DAY_INDEXES), BOOKINGS_PER_PRODUCTION)
    day_groups = [[bookings[start + index] for index in DAY_INDEXES] for start in starts]
    projects = [
        _build_row(dataset, client_id=days[0]["client_id"], kind=ProjectKind.PRODUCTION, title="Shoot", rates=RATES)
        for days in day_groups
    ]
    contacts = [
        {"id": dataset.create_id(), "project_id": project["id"], "name": f"Crew {sort + 1}", "sort": sort}
        for project in projects
        for sort in range(CREW_SIZE)
    ]
    links = [
        {"id": day["id"], "project_id": project["id"], "kind": BookingKind.PRODUCTION}
        for days, project in zip(day_groups, projects, strict=True)
        for day in days
    ]
    dataset.insert_rows(RateCard, [_build_row(dataset, name="Commercial", rates=RATES) for _ in range(RATE_CARD_COUNT)])
    dataset.insert_rows(Project, projects)
    dataset.insert_rows(CrewContact, contacts)
    db.session.execute(update(Booking), links)


def _build_row(dataset: Dataset, **values: object) -> Row:
    return {"id": dataset.create_id(), "business_id": dataset.business.id, **values}
