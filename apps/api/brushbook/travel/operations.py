from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.live.changes import record_change
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.travel.models import TravelZone

ZONE_ORDER = (TravelZone.travel_min, TravelZone.created_at, TravelZone.id)


def list_travel_zones(business: Business, query: Values) -> Page[TravelZone]:
    return paginate(select(TravelZone).where(TravelZone.business_id == business.id), ZONE_ORDER, query)


def create_travel_zone(business: Business, values: Values) -> TravelZone:
    return add_record(business, TravelZone(**values))


def update_travel_zone(zone: TravelZone, changes: Values, edit: Edit) -> TravelZone:
    apply_changes(zone, changes, edit)
    return zone


def delete_travel_zone(zone: TravelZone) -> None:
    """Its bookings keep their fee and travel time."""
    db.session.delete(zone)
    record_change(zone.business_id, "bookings")


def add_zone_values(business: Business, booking_values: Values) -> Values:
    """Fill in the fee and travel times that `booking_values` omits from its `travel_zone_id`."""
    if booking_values.get("travel_zone_id") is None:
        return booking_values
    zone = get_record_or_404(TravelZone, business, booking_values["travel_zone_id"])
    return {
        "travel_fee_cents": zone.fee_cents,
        "travel_before_min": zone.travel_min,
        "travel_after_min": zone.travel_min,
        **booking_values,
    }
