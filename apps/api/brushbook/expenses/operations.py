from sqlalchemy import or_, select

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.documents.line_sources import unlink_source
from brushbook.documents.models import LineSourceType
from brushbook.errors import ConflictError
from brushbook.expenses.models import Expense
from brushbook.media.operations import delete_unreferenced_media, reserve_image
from brushbook.projects.models import Project
from brushbook.sync.edits import Edit, Values, apply_changes

EXPENSE_ORDER = (Expense.date, Expense.created_at, Expense.id)


def list_expenses(business: Business, query: Values) -> Page[Expense]:
    _check_references(business, query)
    statement = select(Expense).where(Expense.business_id == business.id)
    if "booking_id" in query:
        statement = statement.where(Expense.booking_id == query["booking_id"])
    if "project_id" in query:
        booking_ids = db.session.scalars(select(Booking.id).where(Booking.project_id == query["project_id"])).all()
        statement = statement.where(or_(Expense.project_id == query["project_id"], Expense.booking_id.in_(booking_ids)))
    if "start_date" in query:
        statement = statement.where(Expense.date >= query["start_date"])
    if "end_date" in query:
        statement = statement.where(Expense.date <= query["end_date"])
    return paginate(statement, EXPENSE_ORDER, query, descending=True)


def create_expense(business: Business, values: Values) -> Expense:
    _check_references(business, values)
    return add_record(business, Expense(**{"date": business.today, "distance_unit": business.distance_unit, **values}))


def update_expense(business: Business, expense: Expense, changes: Values, edit: Edit) -> Expense:
    """An invoice line is a copy, so it does not follow the change."""
    _check_references(business, changes)
    previous_receipt_id = expense.receipt_media_id
    apply_changes(expense, changes, edit)
    if previous_receipt_id is not None and previous_receipt_id != expense.receipt_media_id:
        delete_unreferenced_media([previous_receipt_id])
    return expense


def delete_expense(expense: Expense) -> None:
    if expense.invoice_id is not None:
        raise ConflictError("expense_invoiced", f"Expense id={expense.id} is on invoice id={expense.invoice_id}")
    unlink_source(expense, LineSourceType.EXPENSE)
    db.session.delete(expense)
    if expense.receipt_media_id is not None:
        delete_unreferenced_media([expense.receipt_media_id])


def _check_references(business: Business, values: Values) -> None:
    if values.get("booking_id"):
        get_record_or_404(Booking, business, values["booking_id"])
    if values.get("project_id"):
        get_record_or_404(Project, business, values["project_id"])
    if values.get("receipt_media_id"):
        reserve_image(business, values["receipt_media_id"])
