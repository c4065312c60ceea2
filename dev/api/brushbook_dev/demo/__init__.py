"""The demo business, dated relative to today. A feature adds a module and one line to SEED_STEPS."""

from collections.abc import Callable

from sqlalchemy import select

from brushbook.accounts.models import User
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook_dev.demo import (
    activity,
    availability,
    bookings,
    bridal,
    business,
    card_payments,
    clients,
    documents,
    looks,
    paperwork,
    photos,
    productions,
    services,
    travel,
)
from brushbook_dev.demo.context import Demo

# In order: a step may use the records of the steps before it.
SEED_STEPS: tuple[Callable[[Demo], None], ...] = (
    services.seed_services,
    availability.seed_availability,
    business.publish_page,
    clients.seed_clients,
    bookings.seed_bookings,
    bridal.seed_bridal,
    photos.seed_photos,
    documents.seed_documents,
    card_payments.seed_card_payments,
    paperwork.seed_paperwork,
    travel.seed_travel,
    productions.seed_productions,
    looks.seed_looks,
    activity.seed_activity,
)


def create_demo() -> Demo:
    demo = Demo(business.create_demo_business())
    for seed_step in SEED_STEPS:
        seed_step(demo)
        db.session.flush()
    return demo


def get_or_create_demo_business() -> Business:
    statement = select(Business).join(Business.owner).where(User.email == business.DEMO_EMAIL)
    return db.session.scalar(statement) or create_demo().business
