from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, SQLColumnExpression, any_, func, select, union
from sqlalchemy.orm import contains_eager, selectinload

from brushbook.bookings.models import Booking, PartyMember
from brushbook.bookings.upcoming import select_upcoming
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.looks.models import Look, LookProduct
from brushbook.projects.models import Project
from brushbook.sync.edits import Values

RECENT_LOOK_COUNT = 300
MAX_USED_PRODUCT_COUNT = 300


def list_looks(business: Business, query: Values) -> Page[Look]:
    statement = _select_looks(business)
    if client_ids := query.get("client_ids"):
        check_clients_exist(business, client_ids)
        statement = statement.where(
            _match_ids(Look.booking_id, _select_booking_ids(select(Client.id).where(Client.id.in_(client_ids)))),
            func.coalesce(PartyMember.client_id, Booking.client_id).in_(client_ids),
        )
    if "project_id" in query:
        statement = statement.where(Booking.project_id == get_record_or_404(Project, business, query["project_id"]).id)
    if query.get("upcoming"):
        booking_ids = _select_booking_ids(select_upcoming_client_ids(business))
        statement = statement.where(_match_ids(Look.booking_id, booking_ids))
    return paginate(statement, (Look.created_at, Look.id), query, descending=True)


def list_project_looks(business: Business, project: Project) -> Sequence[Look]:
    return db.session.scalars(_select_looks(business).where(Booking.project_id == project.id)).all()


def list_used_products(business: Business) -> Sequence[Any]:
    """Return the latest use of each distinct product in the most recent looks, latest first."""
    recent_look_ids = (
        select(Look.id).where(Look.business_id == business.id).order_by(Look.created_at.desc()).limit(RECENT_LOOK_COUNT)
    )
    key = [func.lower(column) for column in (LookProduct.name, LookProduct.brand, LookProduct.shade)]
    use_rank = func.row_number().over(partition_by=key, order_by=LookProduct.updated_at.desc()).label("use_rank")
    uses = (
        select(LookProduct.area, LookProduct.name, LookProduct.brand, LookProduct.shade, LookProduct.color)
        .add_columns(LookProduct.tags, LookProduct.updated_at, use_rank)
        .where(LookProduct.look_id.in_(recent_look_ids))
        .subquery()
    )
    statement = select(uses).where(uses.c.use_rank == 1).order_by(uses.c.updated_at.desc())
    return db.session.execute(statement.limit(MAX_USED_PRODUCT_COUNT)).mappings().all()


def check_clients_exist(business: Business, client_ids: list[UUID]) -> None:
    statement = select(Client.id).where(Client.business_id == business.id, Client.id.in_(client_ids))
    if missing_ids := set(client_ids) - set(db.session.scalars(statement)):
        raise NotFoundError(f"Client id={missing_ids.pop()} does not exist")


def select_upcoming_client_ids(business: Business) -> CompoundSelect[Any]:
    """Select the clients of the upcoming bookings, and the client records of their party members."""
    is_upcoming_member = _match_ids(PartyMember.booking_id, select_upcoming(Booking.id, business))
    return union(select_upcoming(Booking.client_id, business), select(PartyMember.client_id).where(is_upcoming_member))


def _match_ids(column: SQLColumnExpression[Any], ids: Select[Any] | CompoundSelect[Any]) -> ColumnElement[bool]:
    """Equivalent to `column.in_(ids)`, for which the planner scans the table instead of the index of `column`."""
    return any_(func.array(ids.scalar_subquery())) == column


def _select_booking_ids(client_ids: Select[Any] | CompoundSelect[Any]) -> CompoundSelect[Any]:
    return union(
        select(Booking.id).where(_match_ids(Booking.client_id, client_ids)).correlate(None),
        select(PartyMember.booking_id).where(_match_ids(PartyMember.client_id, client_ids)).correlate(None),
    )


def _select_looks(business: Business) -> Select[Look]:
    return (
        select(Look)
        .join(Look.booking)
        .outerjoin(Look.party_member)
        .where(Look.business_id == business.id)
        .options(
            contains_eager(Look.booking)
            .load_only(Booking.client_id, Booking.project_id, Booking.start_at)
            .joinedload(Booking.client, innerjoin=True)
            .load_only(Client.name, Client.normalized_name),
            contains_eager(Look.party_member),
            selectinload(Look.products),
        )
    )
