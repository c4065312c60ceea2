from flask import request

from brushbook.availability.open_slots import find_open_slots
from brushbook.forms.templates import list_required_forms
from brushbook.portfolio.gallery import list_public_items
from brushbook.public import catalog, operations, schemas
from brushbook.public.next_slots import find_next_slots
from brushbook.public.rate_limits import limit_bookings
from brushbook.sync.edits import Values
from brushbook.travel.locations import get_location, list_locations, list_zones
from brushbook.web.blueprint import ApiBlueprint

NEXT_SLOT_COUNT = 10

blueprint = ApiBlueprint("public", __name__, url_prefix="/public")


@blueprint.get("/<slug>")
@blueprint.response(200, schemas.PublicBusinessSchema)
def get_public_business(slug: str) -> Values:
    business = catalog.get_published_business(slug)
    services = catalog.list_visible_services(business)
    first_services = [service for service in services if not service.is_add_on][:1]
    slots = []
    if first_services:
        slot_request = catalog.build_slot_request(first_services, list_locations(business, first_services)[0])
        slots = find_next_slots(business, slot_request, business.today)
    return {
        "business": business,
        "services": services,
        "travel_zones": list_zones(business),
        "intake_forms": list_required_forms(services),
        "policies": catalog.list_policies(business),
        "portfolio": list_public_items(business),
        "next_slots": [slot.astimezone(business.zone) for slot in slots[:NEXT_SLOT_COUNT]],
    }


@blueprint.get("/<slug>/slots")
@blueprint.arguments(schemas.SlotQuerySchema(), location="query")
@blueprint.response(200, schemas.SlotListSchema)
def list_public_slots(query: Values, slug: str) -> Values:
    business = catalog.get_published_business(slug)
    services = catalog.get_visible_services(business, query["service_id"])
    slot_request = catalog.build_slot_request(services, get_location(business, services, query.get("travel_zone_id")))
    slots = find_open_slots(business, slot_request, query["start_date"], query["end_date"])
    zone = business.zone
    return {"slots": [slot.astimezone(zone) for slot in slots]}


@blueprint.post("/<slug>/book")
@limit_bookings
@blueprint.arguments(schemas.PublicBookingCreateSchema)
@blueprint.response(201, schemas.PublicBookingSchema)
def create_public_booking(values: Values, slug: str) -> Values:
    """Book an open slot. A retry with the same `Idempotency-Key` header returns the first answer."""
    return operations.book_slot(catalog.get_published_business(slug), values, request.headers.get("Idempotency-Key"))
