from datetime import timedelta

from sqlalchemy import delete, select, update

from brushbook.activity.models import Activity
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.pagination import Page, paginate
from brushbook.database.session import db
from brushbook.live.changes import record_change
from brushbook.sync.edits import Values

RETENTION = timedelta(days=180)


def list_activities(business: Business, query: Values) -> Page[Activity]:
    statement = select(Activity).where(Activity.business_id == business.id)
    if query.get("unread"):
        statement = statement.where(~Activity.is_read)
    return paginate(statement, (Activity.created_at, Activity.id), query, descending=True)


def mark_read(activity: Activity) -> Activity:
    activity.is_read = True
    return activity


def mark_read_up_to(activity: Activity) -> None:
    """Mark `activity` and every older row, so that one that arrived unseen stays unread."""
    db.session.execute(
        update(Activity)
        .where(Activity.business_id == activity.business_id, ~Activity.is_read)
        .where(Activity.created_at <= activity.created_at)
        .values(is_read=True)
    )
    record_change(activity.business_id, Activity.__tablename__)


def delete_old_activities() -> None:
    db.session.execute(delete(Activity).where(Activity.created_at < get_now() - RETENTION))
