from uuid import UUID

from brushbook.availability import operations, schemas
from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("availability", __name__)


@blueprint.get("/availability-windows")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.AvailabilityWindowPageSchema)
def list_availability_windows(query: Values) -> Page[AvailabilityWindow]:
    return operations.list_windows(get_current_business(), query)


@blueprint.post("/availability-windows")
@blueprint.arguments(schemas.AvailabilityWindowCreateSchema)
@blueprint.response(201, schemas.AvailabilityWindowSchema)
def create_availability_window(values: Values) -> AvailabilityWindow:
    return operations.create_period(get_current_business(), AvailabilityWindow(**values))


@blueprint.get("/availability-windows/<uuid:window_id>")
@blueprint.response(200, schemas.AvailabilityWindowSchema)
def get_availability_window(window_id: UUID) -> AvailabilityWindow:
    return get_record_or_404(AvailabilityWindow, get_current_business(), window_id)


@blueprint.patch("/availability-windows/<uuid:window_id>")
@blueprint.arguments(schemas.AvailabilityWindowUpdateSchema)
@blueprint.response(200, schemas.AvailabilityWindowSchema)
def update_availability_window(changes: Values, window_id: UUID) -> AvailabilityWindow:
    window = get_record_or_404(AvailabilityWindow, get_current_business(), window_id)
    return operations.update_period(window, changes, get_current_edit())


@blueprint.delete("/availability-windows/<uuid:window_id>")
@blueprint.response(204)
def delete_availability_window(window_id: UUID) -> None:
    operations.delete_period(get_record_or_404(AvailabilityWindow, get_current_business(), window_id))


@blueprint.get("/blocked-dates")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.BlockedDatePageSchema)
def list_blocked_dates(query: Values) -> Page[BlockedDate]:
    return operations.list_blocked_dates(get_current_business(), query)


@blueprint.post("/blocked-dates")
@blueprint.arguments(schemas.BlockedDateCreateSchema)
@blueprint.response(201, schemas.BlockedDateSchema)
def create_blocked_date(values: Values) -> BlockedDate:
    return operations.create_period(get_current_business(), BlockedDate(**values))


@blueprint.get("/blocked-dates/<uuid:blocked_date_id>")
@blueprint.response(200, schemas.BlockedDateSchema)
def get_blocked_date(blocked_date_id: UUID) -> BlockedDate:
    return get_record_or_404(BlockedDate, get_current_business(), blocked_date_id)


@blueprint.patch("/blocked-dates/<uuid:blocked_date_id>")
@blueprint.arguments(schemas.BlockedDateUpdateSchema)
@blueprint.response(200, schemas.BlockedDateSchema)
def update_blocked_date(changes: Values, blocked_date_id: UUID) -> BlockedDate:
    blocked_date = get_record_or_404(BlockedDate, get_current_business(), blocked_date_id)
    return operations.update_period(blocked_date, changes, get_current_edit())


@blueprint.delete("/blocked-dates/<uuid:blocked_date_id>")
@blueprint.response(204)
def delete_blocked_date(blocked_date_id: UUID) -> None:
    operations.delete_period(get_record_or_404(BlockedDate, get_current_business(), blocked_date_id))


@blueprint.get("/extra-hours")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ExtraHoursPageSchema)
def list_extra_hours(query: Values) -> Page[ExtraHours]:
    return operations.list_extra_hours(get_current_business(), query)


@blueprint.post("/extra-hours")
@blueprint.arguments(schemas.ExtraHoursCreateSchema)
@blueprint.response(201, schemas.ExtraHoursSchema)
def create_extra_hours(values: Values) -> ExtraHours:
    return operations.create_period(get_current_business(), ExtraHours(**values))


@blueprint.get("/extra-hours/<uuid:extra_hours_id>")
@blueprint.response(200, schemas.ExtraHoursSchema)
def get_extra_hours(extra_hours_id: UUID) -> ExtraHours:
    return get_record_or_404(ExtraHours, get_current_business(), extra_hours_id)


@blueprint.patch("/extra-hours/<uuid:extra_hours_id>")
@blueprint.arguments(schemas.ExtraHoursUpdateSchema)
@blueprint.response(200, schemas.ExtraHoursSchema)
def update_extra_hours(changes: Values, extra_hours_id: UUID) -> ExtraHours:
    extra_hours = get_record_or_404(ExtraHours, get_current_business(), extra_hours_id)
    return operations.update_period(extra_hours, changes, get_current_edit())


@blueprint.delete("/extra-hours/<uuid:extra_hours_id>")
@blueprint.response(204)
def delete_extra_hours(extra_hours_id: UUID) -> None:
    operations.delete_period(get_record_or_404(ExtraHours, get_current_business(), extra_hours_id))
