from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.expenses import operations, schemas
from brushbook.expenses.models import Expense
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("expenses", __name__, url_prefix="/expenses")


@blueprint.get("")
@blueprint.arguments(schemas.ExpenseQuerySchema, location="query")
@blueprint.response(200, schemas.ExpensePageSchema)
def list_expenses(query: Values) -> Page[Expense]:
    return operations.list_expenses(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.ExpenseCreateSchema)
@blueprint.response(201, schemas.ExpenseSchema)
def create_expense(values: Values) -> Expense:
    return operations.create_expense(get_current_business(), values)


@blueprint.get("/<uuid:expense_id>")
@blueprint.response(200, schemas.ExpenseSchema)
def get_expense(expense_id: UUID) -> Expense:
    return get_record_or_404(Expense, get_current_business(), expense_id)


@blueprint.patch("/<uuid:expense_id>")
@blueprint.arguments(schemas.ExpenseUpdateSchema)
@blueprint.response(200, schemas.ExpenseSchema)
def update_expense(changes: Values, expense_id: UUID) -> Expense:
    expense = get_record_or_404(Expense, get_current_business(), expense_id)
    return operations.update_expense(get_current_business(), expense, changes, get_current_edit())


@blueprint.delete("/<uuid:expense_id>")
@blueprint.response(204)
def delete_expense(expense_id: UUID) -> None:
    operations.delete_expense(get_record_or_404(Expense, get_current_business(), expense_id))
