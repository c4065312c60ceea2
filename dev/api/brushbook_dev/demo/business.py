from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from brushbook.accounts.models import User
from brushbook.businesses.models import Business, WorkType
from brushbook.businesses.operations import create_business, update_business
from brushbook.database.session import db
from brushbook.sync.edits import Edit
from brushbook_dev.accounts import create_verified_user
from brushbook_dev.demo.context import Demo

DEMO_DOMAIN = "okaforbeauty.example"
DEMO_EMAIL = f"maren@{DEMO_DOMAIN}"
DEMO_SLUG = "maren-okafor"
DEMO_ZONE = ZoneInfo("America/New_York")

BUSINESS_VALUES = {
    "name": "Maren Okafor Beauty",
    "artist_name": "Maren Okafor",
    "tagline": "Bridal and editorial makeup · Hudson Valley, NY",
    "work_types": [WorkType.BRIDAL, WorkType.EDITORIAL, WorkType.MOBILE],
    "phone": "+1 518-555-0118",
    "address": "212 Warren Street, Hudson, NY 12534",
    "country": "US",
    "currency": "USD",
    "timezone": DEMO_ZONE.key,
    "tax_rate_bp": Decimal(800),
    "cancellation_policy": (
        "Cancel or move your appointment up to 48 hours before for a full refund. After that, the deposit is kept."
    ),
    "deposit_policy": "A 30% deposit holds your date. The balance is due on the day.",
    "travel_policy": (
        "I travel up to 50 miles from Hudson, for a flat fee by area. For venues further away, ask me for a quote."
    ),
    "policies": "Please arrive with clean, moisturized skin, and tell me about any allergies before the day.",
}


def create_demo_business() -> Business:
    """The first copy gets DEMO_EMAIL and DEMO_SLUG; later copies add their number to both."""
    # The lock lasts until the commit, so concurrent requests count different numbers of copies.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(DEMO_DOMAIN))))
    copy_count = db.session.scalars(select(func.count()).where(User.email.endswith(f"@{DEMO_DOMAIN}"))).one()
    suffix = f"-{copy_count + 1}" if copy_count else ""
    owner = create_verified_user(DEMO_EMAIL.replace("@", f"{suffix}@"))
    return create_business(owner, {**BUSINESS_VALUES, "slug": DEMO_SLUG + suffix})


def publish_page(demo: Demo) -> None:
    update_business(demo.business, {"published": True}, Edit())
