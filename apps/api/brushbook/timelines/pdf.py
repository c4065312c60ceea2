from flask import Response

from brushbook.pdf.renderer import build_pdf_response, render_pdf
from brushbook.timelines.models import Timeline
from brushbook.timelines.view import build_timeline_view


def build_timeline_pdf_response(timeline: Timeline) -> Response:
    content = render_pdf("pdf/timeline.html", timeline.booking.business, view=build_timeline_view(timeline))
    return build_pdf_response(content, "Timeline.pdf")
