from brushbook.bookings.models import Booking
from brushbook.database.session import db
from brushbook.errors import ConflictError, UnprocessableError
from brushbook.formatting import format_date, format_datetime, format_time_range, format_zone_name
from brushbook.notifications.content import MailContent, build_client_mail
from brushbook.notifications.outbox import enqueue_mail
from brushbook.projects.models import Project


def mail_challenge(hold: Booking) -> Booking:
    """Tell the client of `hold` its deadline. The mail does not name the challenger."""
    if not hold.is_hold or hold.challenge_deadline_at is None:
        raise ConflictError("hold_not_challenged", f"Booking id={hold.id} must be a hold with challenge_deadline_at")
    if not hold.client.email:
        raise UnprocessableError("client_email_missing", f"Client id={hold.client_id} has no email")
    business = hold.business
    project = db.session.get(Project, hold.project_id) if hold.project_id else None
    date_text = format_date(hold.start_at, business, "weekday_long")
    deadline_text = format_datetime(hold.challenge_deadline_at, business, "weekday_long")
    content = MailContent(
        subject=f"Your hold on {date_text} has been challenged",
        heading="Please confirm or release your hold",
        paragraphs=[
            f"Another production is ready to book {business.name} on {date_text}. Your hold comes first.",
            "Reply to this email to confirm the day or to release it.",
        ],
        details=[
            *([("Job", project.title)] if project else []),
            ("Day", f"{date_text}, {format_time_range(hold.start_at, hold.end_at, business)}"),
            ("Answer by", f"{deadline_text} ({format_zone_name(business)})"),
        ],
    )
    enqueue_mail(build_client_mail(business, hold.client.email, content))
    hold.mailed_deadline_at = hold.challenge_deadline_at
    return hold
