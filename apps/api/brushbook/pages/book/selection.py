"""The choices that each step passes to the next in its URL. The flow uses no cookie."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from typing import Any
from urllib.parse import urlencode

from flask import request, url_for
from marshmallow import ValidationError

from brushbook.availability.slots import SlotRequest
from brushbook.businesses.models import Business
from brushbook.card_payments.payables import Portion, list_booking_page_amounts
from brushbook.errors import NotFoundError
from brushbook.pages.blueprint import allow_framing
from brushbook.public import catalog
from brushbook.public.preview import get_previewed_business
from brushbook.public.prices import PriceSummary, summarize_service_prices
from brushbook.public.schemas import ServiceIds
from brushbook.services.models import Service
from brushbook.travel.locations import STUDIO, Location, list_locations

LOCATION_CHANGED_MESSAGE = "The places on offer have changed. Please choose again."


@dataclass(frozen=True)
class Selection:
    business: Business
    preview_token: str | None
    services: Sequence[Service] = ()
    # Where the services are offered, and which of them is chosen.
    locations: Sequence[Location] = ()
    location: Location = STUDIO

    @property
    def has_location_step(self) -> bool:
        return any(location.zone for location in self.locations)

    @property
    def step_count(self) -> int:
        return 4 if self.has_location_step else 3

    @property
    def duration_min(self) -> int:
        return sum(service.duration_min for service in self.services)

    @property
    def slot_request(self) -> SlotRequest:
        return catalog.build_slot_request(self.services, self.location)

    @cached_property
    def prices(self) -> PriceSummary:
        return summarize_service_prices(self.business, self.services, self.location.fee_cents)

    @cached_property
    def card_amounts(self) -> dict[Portion, int]:
        return list_booking_page_amounts(self.business, self.prices)

    def list_fields(self) -> list[tuple[str, str]]:
        """Return the `(name, value)` pairs from which `read_selection` rebuilds this selection."""
        location_fields = [("location", self.location.key)] if self.has_location_step else []
        return [*self.list_service_fields(), *location_fields]

    def list_service_fields(self) -> list[tuple[str, str]]:
        preview_fields = [("preview", self.preview_token)] if self.preview_token else []
        return [*preview_fields, *(("service_id", str(service.id)) for service in self.services)]

    def build_url(self, endpoint: str, **parameters: str) -> str:
        query = urlencode([*self.list_fields(), *parameters.items()])
        return f"{url_for(endpoint, slug=self.business.slug)}?{query}"


class InvalidSelectionError(Exception):
    """The request has no usable choice of services. `visitor_message` is shown on the first step."""

    def __init__(self, selection: Selection, visitor_message: str) -> None:
        super().__init__("service_id is missing or not a visible service")
        self.selection = selection
        self.visitor_message = visitor_message


class LocationMissingError(Exception):
    """The services are offered in a travel zone, and the request names none of their locations."""

    def __init__(self, selection: Selection) -> None:
        super().__init__("location is missing or not offered")
        self.selection = selection


def read_empty_selection(slug: str) -> Selection:
    preview_token = request.values.get("preview")
    if preview_token is None:
        return Selection(catalog.get_published_business(slug), None)
    allow_framing()
    return Selection(get_previewed_business(slug, preview_token), preview_token)


def read_selection(slug: str) -> Selection:
    selection = read_service_selection(slug)
    default_key = None if selection.has_location_step else selection.locations[0].key
    for location in selection.locations:
        if location.key == request.values.get("location", default_key):
            return replace(selection, location=location)
    if selection.has_location_step:
        raise LocationMissingError(selection)
    raise InvalidSelectionError(Selection(selection.business, selection.preview_token), LOCATION_CHANGED_MESSAGE)


def read_service_selection(slug: str) -> Selection:
    empty = read_empty_selection(slug)
    try:
        service_ids: list[Any] = ServiceIds().deserialize(request.values.getlist("service_id"))
        services = catalog.get_visible_services(empty.business, service_ids)
    except ValidationError as error:
        raise InvalidSelectionError(empty, "Choose at least one service to continue.") from error
    except NotFoundError as error:
        raise InvalidSelectionError(empty, "That service is no longer offered. Please choose again.") from error
    except catalog.MainServiceMissingError as error:
        raise InvalidSelectionError(empty, "Add-ons go with a service. Choose one to continue.") from error
    locations = list_locations(empty.business, services)
    if not locations:
        raise InvalidSelectionError(empty, "Those services aren’t offered in the same place. Book them one at a time.")
    return replace(empty, services=services, locations=locations)
