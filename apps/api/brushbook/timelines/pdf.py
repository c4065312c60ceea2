from flask import Response

from brushbook.pdf.renderer import build_pdf_response, render_pdf
from brushbook.timelines.models import Timeline
from brushbook.timelines.view import build_timeline_view


def render_timeline_pdf(timeline: Timeline) -> bytes:
    return render_pdf("pdf/timeline.html", timeline.booking.business, view=build_timeline_view(timeline))


def build_timeline_pdf_response(timeline: Timeline) -> Response:
    return build_pdf_response(render_timeline_pdf(timeline), "Timeline.pdf")
