from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.series.models import Series
from brushbook.sync.edits import Values


def list_series(business: Business, query: Values) -> Page[Series]:
    return paginate(select(Series).where(Series.business_id == business.id), (Series.created_at, Series.id), query)


def create_series(business: Business, values: Values) -> Series:
    get_record_or_404(Client, business, values["client_id"])
    return add_record(business, Series(**values))
