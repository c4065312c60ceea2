from sqlalchemy import update

from brushbook.bookings.models import Booking, PartyMember
from brushbook.database.session import db
from brushbook.inquiries.models import Inquiry, InquiryStatus
from brushbook.party.models import PartyAnswer, PartyLink
from brushbook.party.questions import STANDARD_FIELDS
from brushbook.projects.models import Project, ProjectKind
from brushbook.timelines.models import Timeline
from brushbook_dev.generated_data.dataset import Dataset, Row

BOOKINGS_PER_WEDDING = 20
PARTY_SIZE = 7
MEMBER_DURATION_MIN = 45
OPEN_INQUIRY_COUNT = 10


def generate_bridal(dataset: Dataset) -> None:
    """Every twentieth booking is a wedding with a project, a party, a timeline, answers and an inquiry."""
    weddings = dataset.rows[Booking][::BOOKINGS_PER_WEDDING]
    parties = [[_build_member(dataset, wedding, sort) for sort in range(PARTY_SIZE)] for wedding in weddings]
    members = [member for party in parties for member in party]
    projects = [_build_row(dataset, client_id=wedding["client_id"], title="Wedding") for wedding in weddings]
    dataset.insert_rows(Project, projects)
    links = [{"id": row["id"], "project_id": project["id"]} for row, project in zip(weddings, projects, strict=True)]
    db.session.execute(update(Booking), links)
    dataset.insert_rows(PartyMember, members)
    dataset.insert_rows(Timeline, [_build_timeline(dataset, party) for party in parties])
    dataset.insert_rows(PartyLink, [_build_shared_row(dataset, booking_id=wedding["id"]) for wedding in weddings])
    dataset.insert_rows(PartyAnswer, [_build_answer(dataset, member) for member in members])
    dataset.insert_rows(Inquiry, [_build_inquiry(dataset, index) for index in range(len(weddings))])


def build_inquiry_values(dataset: Dataset, day_offset: int) -> Row:
    return {
        "kind": ProjectKind.WEDDING,
        "name": "Nina Castell",
        "email": "nina@example.com",
        "date": dataset.get_date(day_offset),
        "ready_by_min": 780,
        "headcount": PARTY_SIZE,
    }


def _build_row(dataset: Dataset, **values: object) -> Row:
    return {"id": dataset.create_id(), "business_id": dataset.business.id, **values}


def _build_shared_row(dataset: Dataset, **values: object) -> Row:
    return _build_row(dataset, public_token=dataset.random.randbytes(32).hex(), **values)


def _build_member(dataset: Dataset, wedding: Row, sort: int) -> Row:
    return {"id": dataset.create_id(), "booking_id": wedding["id"], "name": f"Guest {sort + 1}", "sort": sort}


def _build_timeline(dataset: Dataset, party: list[Row]) -> Row:
    entries = [
        {
            "type": "person",
            "party_member_id": str(member["id"]),
            "artist_index": 0,
            "offset_min": (member["sort"] - PARTY_SIZE) * MEMBER_DURATION_MIN,
            "duration_min": MEMBER_DURATION_MIN,
        }
        for member in party
    ]
    return _build_shared_row(dataset, booking_id=party[0]["booking_id"], artist_names=["Maren"], entries=entries)


def _build_answer(dataset: Dataset, member: Row) -> Row:
    return _build_row(
        dataset,
        booking_id=member["booking_id"],
        party_member_id=member["id"],
        name=member["name"],
        fields=STANDARD_FIELDS,
        answers={"allergies": "None", "skin_type": "Dry", "look": "Natural"},
    )


def _build_inquiry(dataset: Dataset, index: int) -> Row:
    status = InquiryStatus.OPEN if index < OPEN_INQUIRY_COUNT else InquiryStatus.DECLINED
    return _build_row(dataset, status=status, **build_inquiry_values(dataset, 200 - index))
