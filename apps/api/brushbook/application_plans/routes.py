from uuid import UUID

from brushbook.application_plans import operations, schemas
from brushbook.application_plans.models import ApplicationPlan
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("application_plans", __name__, url_prefix="/application-plans")


@blueprint.get("")
@blueprint.arguments(schemas.ApplicationPlanQuerySchema, location="query")
@blueprint.response(200, schemas.ApplicationPlanPageSchema)
def list_application_plans(query: Values) -> Page[ApplicationPlan]:
    return operations.list_application_plans(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.ApplicationPlanCreateSchema)
@blueprint.response(201, schemas.ApplicationPlanSchema)
def create_application_plan(values: Values) -> ApplicationPlan:
    return operations.create_application_plan(get_current_business(), values)


@blueprint.patch("/<uuid:application_plan_id>")
@blueprint.arguments(schemas.ApplicationPlanUpdateSchema)
@blueprint.response(200, schemas.ApplicationPlanSchema)
def update_application_plan(changes: Values, application_plan_id: UUID) -> ApplicationPlan:
    return operations.update_application_plan(
        get_application_plan_or_404(application_plan_id), changes, get_current_edit()
    )


@blueprint.delete("/<uuid:application_plan_id>")
@blueprint.response(204)
def delete_application_plan(application_plan_id: UUID) -> None:
    operations.delete_application_plan(get_application_plan_or_404(application_plan_id))


def get_application_plan_or_404(application_plan_id: UUID) -> ApplicationPlan:
    return get_record_or_404(ApplicationPlan, get_current_business(), application_plan_id)
