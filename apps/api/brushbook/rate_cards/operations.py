from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.rate_cards.models import RateCard
from brushbook.sync.edits import Edit, Values, apply_changes


def list_rate_cards(business: Business, query: Values) -> Page[RateCard]:
    statement = select(RateCard).where(RateCard.business_id == business.id)
    return paginate(statement, (RateCard.created_at, RateCard.id), query)


def create_rate_card(business: Business, values: Values) -> RateCard:
    return add_record(business, RateCard(**values))


def update_rate_card(rate_card: RateCard, changes: Values, edit: Edit) -> RateCard:
    apply_changes(rate_card, changes, edit)
    return rate_card


def delete_rate_card(rate_card: RateCard) -> None:
    db.session.delete(rate_card)
