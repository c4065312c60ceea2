"""The patch test row of a booking's checklist."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import null, select, union_all
from sqlalchemy.orm import joinedload, selectinload

from brushbook.application_plans.models import ApplicationPlan
from brushbook.bookings.models import Booking, BookingItem, BookingKind, PartyMember
from brushbook.clients.normalization import normalize_text
from brushbook.database.session import db
from brushbook.looks.people import Person, identify_person
from brushbook.patch_tests.models import PatchTest
from brushbook.patch_tests.rules import PatchTestStatus, evaluate_tests, find_most_serious
from brushbook.services.models import Service


@dataclass(frozen=True)
class Requirement:
    party_member_id: UUID | None
    lead_h: int


def evaluate_bookings(booking_ids: Sequence[UUID]) -> dict[UUID, PatchTestStatus]:
    """Return the most serious status of each booking that requires a patch test, in a constant number of queries."""
    requirements = _find_requirements(booking_ids)
    if not requirements:
        return {}
    statement = select(Booking).where(Booking.id.in_(requirements))
    bookings = db.session.scalars(
        statement.options(joinedload(Booking.client), selectinload(Booking.party_members))
    ).all()
    member_client_ids = {member.client_id for booking in bookings for member in booking.party_members}
    client_ids = member_client_ids | {booking.client_id for booking in bookings}
    tests = db.session.scalars(select(PatchTest).where(PatchTest.client_id.in_(client_ids - {None}))).all()
    return {booking.id: _evaluate_booking(booking, requirements[booking.id], tests) for booking in bookings}


def _find_requirements(booking_ids: Sequence[UUID]) -> dict[UUID, list[Requirement]]:
    from_services = (
        select(BookingItem.booking_id, BookingItem.party_member_id, Service.patch_test_lead_h)
        .join(Service, Service.id == BookingItem.service_id)
        .where(BookingItem.booking_id.in_(booking_ids), Service.patch_test_lead_h.is_not(None))
    )
    from_plans = select(ApplicationPlan.booking_id, null(), ApplicationPlan.patch_test_lead_h).where(
        ApplicationPlan.booking_id.in_(booking_ids), ApplicationPlan.patch_test_lead_h.is_not(None)
    )
    requirements = defaultdict(list)
    for row in db.session.execute(union_all(from_services, from_plans)).mappings():
        requirements[row["booking_id"]].append(Requirement(row["party_member_id"], row["patch_test_lead_h"]))
    return requirements


def _evaluate_booking(booking: Booking, requirements: list[Requirement], tests: Sequence[PatchTest]) -> PatchTestStatus:
    visit_date = booking.start_at.astimezone(booking.business.zone).date()
    statuses = [
        evaluate_tests(_filter_tests(tests, booking, member), visit_date, requirement.lead_h)
        for requirement in requirements
        for member in _list_tested_members(booking, requirement)
    ]
    return find_most_serious(statuses)


def _list_tested_members(booking: Booking, requirement: Requirement) -> Sequence[PartyMember | None]:
    """None stands for the booking's client. A production's requirement covers all its talent."""
    if requirement.party_member_id is not None:
        return [member for member in booking.party_members if member.id == requirement.party_member_id]
    if booking.kind is BookingKind.PRODUCTION and booking.party_members:
        return booking.party_members
    return [None]


def _filter_tests(tests: Sequence[PatchTest], booking: Booking, member: PartyMember | None) -> list[PatchTest]:
    people = [identify_person(booking, member)]
    if member is not None:
        # Tests from before the member had a client record are under their name.
        people.append(Person(booking.client_id, member.name))
    keys = {(person.client_id, normalize_text(person.member_name)) for person in people}
    return [test for test in tests if (test.client_id, normalize_text(test.member_name)) in keys]
