"""What a business shows to visitors: its services, prices and policies."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from brushbook.availability.slots import SlotRequest
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.errors import NotFoundError, UnprocessableError
from brushbook.services.models import Service
from brushbook.travel.locations import Location

# Built once, because every visitor's request runs them.
PUBLISHED_BUSINESS_STATEMENT = select(Business).where(Business.slug == bindparam("slug"), Business.published)
VISIBLE_SERVICES_STATEMENT = (
    select(Service)
    .where(Service.business_id == bindparam("business_id"), Service.visible)
    .order_by(Service.sort, Service.created_at)
)


@dataclass(frozen=True)
class Policy:
    title: str
    text: str


class MainServiceMissingError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__("main_service_missing", "A service with is_add_on=true needs another service")


def get_published_business(slug: str) -> Business:
    business = db.session.scalar(PUBLISHED_BUSINESS_STATEMENT, {"slug": slug.lower()})
    if business is None:
        raise NotFoundError(f"slug={slug!r} is not a published page")
    return business


def list_visible_services(business: Business) -> Sequence[Service]:
    return db.session.scalars(VISIBLE_SERVICES_STATEMENT, {"business_id": business.id}).all()


def get_visible_services(business: Business, service_ids: Sequence[UUID]) -> list[Service]:
    """Return the services in the order of `service_ids`, which decides whose buffer is the last."""
    service_by_id = {service.id: service for service in list_visible_services(business)}
    for service_id in service_ids:
        if service_id not in service_by_id:
            raise NotFoundError(f"Service id={service_id} does not exist", code="service_not_found")
    services = [service_by_id[service_id] for service_id in service_ids]
    if all(service.is_add_on for service in services):
        raise MainServiceMissingError
    return services


def get_buffer_min(services: Sequence[Service]) -> int:
    """Return the last service's buffer. An add-on at the end does not shorten the buffer of the last main service."""
    last_main_service = next(service for service in reversed(services) if not service.is_add_on)
    return max(services[-1].buffer_min, last_main_service.buffer_min)


def build_slot_request(services: Sequence[Service], location: Location) -> SlotRequest:
    booked_min = sum(service.duration_min for service in services) + get_buffer_min(services)
    return SlotRequest(booked_min, location.travel_min, location.travel_min)


def list_policies(business: Business) -> list[Policy]:
    policies = [
        Policy("Cancellation", business.cancellation_policy),
        Policy("Deposit", business.deposit_policy),
        Policy("Travel", business.travel_policy),
        Policy("Good to know", business.policies),
        Policy("Changes", describe_change_cutoff(business)),
    ]
    return [policy for policy in policies if policy.text.strip()]


def build_policy_text(business: Business) -> str:
    return "\n\n".join(f"{policy.title}\n{policy.text.strip()}" for policy in list_policies(business))


def describe_change_cutoff(business: Business) -> str:
    hour_count = business.change_cutoff_h
    if hour_count == 0:
        return "Move or cancel online until your appointment starts."
    return f"Move or cancel online up to {hour_count} {'hour' if hour_count == 1 else 'hours'} before."
