from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.looks.queries import check_clients_exist, select_upcoming_client_ids
from brushbook.patch_tests.models import PatchTest
from brushbook.sync.edits import Edit, Values, apply_changes


def list_patch_tests(business: Business, query: Values) -> Page[PatchTest]:
    statement = select(PatchTest).where(PatchTest.business_id == business.id)
    if client_ids := query.get("client_ids"):
        check_clients_exist(business, client_ids)
        statement = statement.where(PatchTest.client_id.in_(client_ids))
    if query.get("upcoming"):
        statement = statement.where(PatchTest.client_id.in_(select_upcoming_client_ids(business)))
    return paginate(statement, (PatchTest.created_at, PatchTest.id), query, descending=True)


def create_patch_test(business: Business, values: Values) -> PatchTest:
    get_record_or_404(Client, business, values["client_id"])
    return add_record(business, PatchTest(**{"validity_months": business.patch_test_validity_months, **values}))


def update_patch_test(patch_test: PatchTest, changes: Values, edit: Edit) -> PatchTest:
    apply_changes(patch_test, changes, edit)
    return patch_test


def delete_patch_test(patch_test: PatchTest) -> None:
    db.session.delete(patch_test)
