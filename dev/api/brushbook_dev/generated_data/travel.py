from brushbook.bookings.models import Booking
from brushbook.businesses.models import DistanceUnit
from brushbook.expenses.models import Expense
from brushbook.series.models import Series
from brushbook.travel.models import TravelZone
from brushbook_dev.generated_data.dataset import Dataset, Row

ZONE_COUNT = 4
BOOKINGS_PER_EXPENSE = 2
CLIENTS_PER_SERIES = 25


def generate_travel(dataset: Dataset) -> None:
    zones = [
        {**_build_row(dataset), "name": f"Zone {number}", "fee_cents": 2_000 * number, "travel_min": 15 * number}
        for number in range(1, ZONE_COUNT + 1)
    ]
    dataset.insert_rows(TravelZone, zones)
    bookings = dataset.rows[Booking]
    dataset.insert_rows(Expense, [_build_expense(dataset, booking) for booking in bookings[::BOOKINGS_PER_EXPENSE]])
    series_count = dataset.size.client_count // CLIENTS_PER_SERIES
    dataset.insert_rows(
        Series, [{**_build_row(dataset), "client_id": booking["client_id"]} for booking in bookings[:series_count]]
    )


def _build_row(dataset: Dataset) -> Row:
    return {"id": dataset.create_id(), "business_id": dataset.business.id}


def _build_expense(dataset: Dataset, booking: Row) -> Row:
    return {
        **_build_row(dataset),
        "booking_id": booking["id"],
        "description": dataset.random.choice(["Parking", "Lashes", "Tolls"]),
        "date": booking["start_at"].date(),
        "distance_unit": DistanceUnit.MILES,
        "unit_cost_cents": dataset.random.randrange(500, 5_000),
    }
