"""Where a visitor of the booking page can have the chosen services."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from brushbook.bookings.models import LocationType
from brushbook.businesses.models import Business
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError, UnprocessableError
from brushbook.services.models import OfferedAt, Service
from brushbook.travel.models import TravelZone
from brushbook.travel.operations import ZONE_ORDER

# Built once, because every visitor's request runs it.
ZONES_STATEMENT = select(TravelZone).where(TravelZone.business_id == bindparam("business_id")).order_by(*ZONE_ORDER)


@dataclass(frozen=True)
class Location:
    type: LocationType
    zone: TravelZone | None = None

    @property
    def key(self) -> str:
        """The value that names this location in a form."""
        return str(self.zone.id) if self.zone else self.type

    @property
    def is_mobile(self) -> bool:
        return self.type is LocationType.MOBILE

    @property
    def zone_id(self) -> UUID | None:
        return self.zone.id if self.zone else None

    @property
    def fee_cents(self) -> int:
        return self.zone.fee_cents if self.zone else 0

    @property
    def travel_min(self) -> int:
        return self.zone.travel_min if self.zone else 0


STUDIO = Location(LocationType.STUDIO)


def list_zones(business: Business) -> Sequence[TravelZone]:
    return db.session.scalars(ZONES_STATEMENT, {"business_id": business.id}).all()


def list_locations(business: Business, services: Sequence[Service]) -> list[Location]:
    """Return the locations at which all of `services` are offered, the studio first."""
    studio = [STUDIO] if _are_offered_at(services, OfferedAt.STUDIO) else []
    if not _are_offered_at(services, OfferedAt.MOBILE):
        return studio
    zones = [Location(LocationType.MOBILE, zone) for zone in list_zones(business)]
    # Without zones, only a service that has no studio is booked at the visitor's address.
    return [*studio, *zones] or [Location(LocationType.MOBILE)]


def get_location(business: Business, services: Sequence[Service], zone_id: UUID | None) -> Location:
    """Without `zone_id`, return the one location that has no zone."""
    if zone_id is None and _are_offered_at(services, OfferedAt.STUDIO):
        return STUDIO
    if zone_id is not None:
        get_record_or_404(TravelZone, business, zone_id)
    locations = list_locations(business, services)
    for location in locations:
        if location.zone_id == zone_id:
            return location
    if locations and zone_id is None:
        raise InvalidFieldError("travel_zone_id", "Required for a service with offered_at=mobile.")
    raise UnprocessableError("location_not_offered", f"The services are not all offered at travel_zone_id={zone_id}")


def _are_offered_at(services: Sequence[Service], offered_at: OfferedAt) -> bool:
    return all(service.offered_at in (offered_at, OfferedAt.BOTH) for service in services)
