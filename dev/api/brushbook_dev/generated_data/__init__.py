"""Bulk data for the benchmark and the large account. A feature adds a module and one line to GENERATORS."""

from collections.abc import Callable
from random import Random

from sqlalchemy import text

from brushbook.database.session import db
from brushbook_dev.generated_data import (
    activity,
    availability,
    bookings,
    bridal,
    businesses,
    clients,
    documents,
    looks,
    paperwork,
    photos,
    productions,
    services,
    travel,
)
from brushbook_dev.generated_data.dataset import Dataset, Size

USUAL_SIZE = Size(client_count=500, booking_count=2_000)
LARGE_SIZE = Size(client_count=5_000, booking_count=20_000)

# The businesses in each database. The first is the measured one.
BUSINESS_SIZES = {
    "usual": [USUAL_SIZE],
    "large": [LARGE_SIZE, *[USUAL_SIZE] * 5],
}

# In order: a generator may use the rows of the generators before it.
GENERATORS: tuple[Callable[[Dataset], None], ...] = (
    services.generate_services,
    availability.generate_availability,
    clients.generate_clients,
    bookings.generate_bookings,
    bridal.generate_bridal,
    photos.generate_photos,
    documents.generate_documents,
    paperwork.generate_paperwork,
    travel.generate_travel,
    productions.generate_productions,
    looks.generate_looks,
    activity.generate_activity,
)


def generate_dataset(size: Size, random: Random) -> Dataset:
    dataset = Dataset(businesses.generate_business(random), size, random)
    for generate_rows in GENERATORS:
        generate_rows(dataset)
    return dataset


def generate_data(size_name: str, seed: int) -> Dataset:
    random = Random(seed)
    datasets = [generate_dataset(size, random) for size in BUSINESS_SIZES[size_name]]
    db.session.commit()
    vacuum_database()
    return datasets[0]


def vacuum_database() -> None:
    """Do now what autovacuum does a minute or more after a bulk write."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE"))
