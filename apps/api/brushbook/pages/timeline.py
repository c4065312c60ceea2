"""The live timeline that the bride forwards to her party."""

from flask import Response, render_template, request

from brushbook.pages.blueprint import PageBlueprint
from brushbook.timelines.operations import get_timeline_by_token_or_404
from brushbook.timelines.pdf import build_timeline_pdf_response
from brushbook.timelines.view import build_timeline_view
from brushbook.web.rate_limits import limit_by_address_and_account

blueprint = PageBlueprint("timeline_page", __name__, url_prefix="/timeline")


@blueprint.get("/<token>")
def show_timeline(token: str) -> str:
    timeline = get_timeline_by_token_or_404(token)
    view = build_timeline_view(timeline)
    return render_template("timeline/page.html", business=timeline.booking.business, view=view, token=token)


@blueprint.get("/<token>/pdf")
@limit_by_address_and_account("60/hour", "60/hour", lambda: request.path)
def download_timeline(token: str) -> Response:
    return build_timeline_pdf_response(get_timeline_by_token_or_404(token))
