from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.looks.schemas import PeopleQuerySchema
from brushbook.patch_tests import operations, schemas
from brushbook.patch_tests.models import PatchTest
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("patch_tests", __name__, url_prefix="/patch-tests")


@blueprint.get("")
@blueprint.arguments(PeopleQuerySchema, location="query")
@blueprint.response(200, schemas.PatchTestPageSchema)
def list_patch_tests(query: Values) -> Page[PatchTest]:
    return operations.list_patch_tests(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.PatchTestCreateSchema)
@blueprint.response(201, schemas.PatchTestSchema)
def create_patch_test(values: Values) -> PatchTest:
    return operations.create_patch_test(get_current_business(), values)


@blueprint.patch("/<uuid:patch_test_id>")
@blueprint.arguments(schemas.PatchTestUpdateSchema)
@blueprint.response(200, schemas.PatchTestSchema)
def update_patch_test(changes: Values, patch_test_id: UUID) -> PatchTest:
    return operations.update_patch_test(get_patch_test_or_404(patch_test_id), changes, get_current_edit())


@blueprint.delete("/<uuid:patch_test_id>")
@blueprint.response(204)
def delete_patch_test(patch_test_id: UUID) -> None:
    operations.delete_patch_test(get_patch_test_or_404(patch_test_id))


def get_patch_test_or_404(patch_test_id: UUID) -> PatchTest:
    return get_record_or_404(PatchTest, get_current_business(), patch_test_id)
