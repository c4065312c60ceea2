from flask import Response

from brushbook.earnings import schemas
from brushbook.earnings.report import build_report
from brushbook.earnings.summary import Earnings, summarize_earnings
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business

blueprint = ArtistBlueprint("earnings", __name__, url_prefix="/earnings")


@blueprint.get("")
@blueprint.response(200, schemas.EarningsSchema)
def get_earnings() -> Earnings:
    return summarize_earnings(get_current_business())


@blueprint.get("/report")
@blueprint.arguments(schemas.ReportQuerySchema, location="query")
@blueprint.response(200, schemas.CSV_RESPONSE_SCHEMA, content_type="text/csv")
def download_earnings_report(query: Values) -> Response:
    start_date, end_date = query["start_date"], query["end_date"]
    headers = {"Content-Disposition": f"attachment; filename=earnings-{start_date}-to-{end_date}.csv"}
    return Response(build_report(get_current_business(), start_date, end_date), headers=headers, mimetype="text/csv")
