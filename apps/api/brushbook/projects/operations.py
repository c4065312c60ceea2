from sqlalchemy import select
from sqlalchemy.orm import selectinload

from brushbook.bookings.models import Booking
from brushbook.bookings.upcoming import select_upcoming
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.live.changes import record_change
from brushbook.productions.children import CHILD_NAMES, merge_project_children
from brushbook.projects.models import Project
from brushbook.sync.edits import Edit, Values, apply_changes


def list_projects(business: Business, query: Values) -> Page[Project]:
    statement = (
        select(Project)
        .where(Project.business_id == business.id)
        .options(selectinload(Project.crew_contacts), selectinload(Project.attachments))
    )
    if "client_id" in query:
        statement = statement.where(Project.client_id == get_record_or_404(Client, business, query["client_id"]).id)
    if query.get("upcoming"):
        statement = statement.where(Project.id.in_(select_upcoming(Booking.project_id, business)))
    return paginate(statement, (Project.created_at, Project.id), query, descending=True)


def create_project(business: Business, values: Values, edit: Edit) -> Project:
    _check_clients(business, values)
    project = add_record(business, Project(**_get_column_values(values)))
    merge_project_children(business, project, values, edit)
    return project


def update_project(business: Business, project: Project, changes: Values, edit: Edit) -> Project:
    _check_clients(business, changes)
    apply_changes(project, _get_column_values(changes), edit)
    merge_project_children(business, project, changes, edit)
    return project


def delete_project(project: Project) -> None:
    """Its bookings stay, without a project."""
    db.session.delete(project)
    record_change(project.business_id, Booking.__tablename__)


def _get_column_values(values: Values) -> Values:
    return {name: value for name, value in values.items() if name not in CHILD_NAMES}


def _check_clients(business: Business, values: Values) -> None:
    for name in ("client_id", "payer_id"):
        if values.get(name):
            get_record_or_404(Client, business, values[name])
