from sqlalchemy import ColumnElement, and_, select

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_phone
from brushbook.clock import get_now
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record
from brushbook.plans.limits import check_client_limit
from brushbook.portfolio.consent import unpublish_if_withdrawn
from brushbook.sync.edits import Edit, Values, apply_changes


def build_list_filter(business: Business, *, archived: bool) -> ColumnElement[bool]:
    archive_filter = Client.archived_at.is_not(None) if archived else Client.archived_at.is_(None)
    return and_(Client.business_id == business.id, archive_filter)


def list_clients(business: Business, query: Values) -> Page[Client]:
    statement = select(Client).where(build_list_filter(business, archived=query["archived"]))
    return paginate(statement, (Client.normalized_name, Client.id), query)


def create_client(business: Business, values: Values) -> Client:
    check_client_limit(business)
    return add_record(business, Client(**_normalize_contact(business, values)))


def update_client(business: Business, client: Client, changes: Values, edit: Edit) -> Client:
    apply_changes(client, _normalize_contact(business, changes), edit)
    unpublish_if_withdrawn(client)
    return client


def archive_client(client: Client) -> Client:
    client.archived_at = client.archived_at or get_now()
    return client


def restore_client(business: Business, client: Client) -> Client:
    if client.archived_at is not None:
        check_client_limit(business)
        client.archived_at = None
    return client


def dismiss_duplicate(client: Client) -> Client:
    client.possible_duplicate_of_id = None
    client.is_duplicate_dismissed = True
    return client


def _normalize_contact(business: Business, values: Values) -> Values:
    if "phone" not in values:
        return values
    return {**values, "phone": normalize_phone(values["phone"], business.country)}
