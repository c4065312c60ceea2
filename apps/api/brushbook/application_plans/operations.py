from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from brushbook.application_plans.models import ApplicationPlan
from brushbook.bookings.models import Booking
from brushbook.bookings.upcoming import select_upcoming
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import ConflictError
from brushbook.sync.edits import Edit, Values, apply_changes


def list_application_plans(business: Business, query: Values) -> Page[ApplicationPlan]:
    statement = (
        select(ApplicationPlan)
        .join(ApplicationPlan.booking)
        .where(ApplicationPlan.business_id == business.id)
        .options(contains_eager(ApplicationPlan.booking).load_only(Booking.client_id))
    )
    if "client_id" in query:
        statement = statement.where(Booking.client_id == get_record_or_404(Client, business, query["client_id"]).id)
    if query.get("upcoming"):
        statement = statement.where(ApplicationPlan.booking_id.in_(select_upcoming(Booking.id, business)))
    return paginate(statement, (ApplicationPlan.created_at, ApplicationPlan.id), query, descending=True)


def create_application_plan(business: Business, values: Values) -> ApplicationPlan:
    booking = get_record_or_404(Booking, business, values["booking_id"])
    other_id = db.session.scalar(select(ApplicationPlan.id).filter_by(booking_id=booking.id))
    if other_id not in (None, values.get("id")):
        raise ConflictError("application_plan_already_exists", f"booking_id={booking.id} has plan id={other_id}")
    return add_record(business, ApplicationPlan(**values))


def update_application_plan(plan: ApplicationPlan, changes: Values, edit: Edit) -> ApplicationPlan:
    apply_changes(plan, changes, edit)
    return plan


def delete_application_plan(plan: ApplicationPlan) -> None:
    db.session.delete(plan)
