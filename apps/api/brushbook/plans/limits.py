from sqlalchemy import func, select

from brushbook.businesses.models import Business, Plan
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.errors import ForbiddenError

FREE_CLIENT_LIMIT = 25


def count_active_clients(business: Business) -> int:
    statement = select(func.count()).where(Client.business_id == business.id, Client.archived_at.is_(None))
    return db.session.scalars(statement).one()


def check_client_limit(business: Business) -> None:
    if business.plan is Plan.FREE and count_active_clients(business) >= FREE_CLIENT_LIMIT:
        raise build_limit_error("clients", FREE_CLIENT_LIMIT)


def build_limit_error(resource_type: str, limit: int) -> ForbiddenError:
    message = f"plan=free allows {limit} {resource_type}"
    return ForbiddenError("plan_limit_reached", message, {"resource": resource_type, "limit": limit})
