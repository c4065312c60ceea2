from uuid import UUID

from brushbook.activity import operations, schemas
from brushbook.activity.models import Activity
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business

blueprint = ArtistBlueprint("activity", __name__, url_prefix="/activities")


@blueprint.get("")
@blueprint.arguments(schemas.ActivityQuerySchema, location="query")
@blueprint.response(200, schemas.ActivityPageSchema)
def list_activities(query: Values) -> Page[Activity]:
    return operations.list_activities(get_current_business(), query)


@blueprint.post("/<uuid:activity_id>/read")
@blueprint.response(200, schemas.ActivitySchema)
def mark_activity_read(activity_id: UUID) -> Activity:
    return operations.mark_read(get_record_or_404(Activity, get_current_business(), activity_id))


@blueprint.post("/<uuid:activity_id>/read-up-to")
@blueprint.response(204)
def mark_activities_read_up_to(activity_id: UUID) -> None:
    operations.mark_read_up_to(get_record_or_404(Activity, get_current_business(), activity_id))
