from uuid import UUID

from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.series import operations, schemas
from brushbook.series.mail import mail_series_event
from brushbook.series.models import Series
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.schemas import PageQuerySchema

blueprint = ArtistBlueprint("series", __name__, url_prefix="/series")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.SeriesPageSchema)
def list_series(query: Values) -> Page[Series]:
    return operations.list_series(get_current_business(), query)


@blueprint.post("")
@blueprint.arguments(schemas.SeriesCreateSchema)
@blueprint.response(201, schemas.SeriesSchema)
def create_series(values: Values) -> Series:
    return operations.create_series(get_current_business(), values)


@blueprint.post("/<uuid:series_id>/notify")
@blueprint.arguments(schemas.SeriesNoticeSchema)
@blueprint.response(200, schemas.SeriesSchema)
def notify_series_client(notice: Values, series_id: UUID) -> Series:
    """Send the client one mail that lists the series' upcoming bookings."""
    series = get_record_or_404(Series, get_current_business(), series_id)
    mail_series_event(series, notice["event"], notice["start_at"])
    return series
