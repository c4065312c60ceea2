from sqlalchemy import select

from brushbook.bookings.members import check_is_member
from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_text
from brushbook.clients.schemas import MAX_PRODUCT_COUNT
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import ConflictError
from brushbook.looks.models import Look, LookProduct
from brushbook.sync.children import merge_children, require_child_fields
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.web.fields import MAX_NAME_LENGTH


def create_look(business: Business, values: Values, edit: Edit) -> Look:
    product_changes = values.pop("products", [])
    look = Look(**values)
    get_record_or_404(Booking, business, look.booking_id)
    if look.party_member_id is not None:
        check_is_member(business, look.booking_id, look.party_member_id)
    _check_is_only_look(look)
    add_record(business, look)
    _merge_products(look, product_changes, edit)
    return look


def update_look(look: Look, changes: Values, edit: Edit) -> Look:
    _merge_products(look, changes.pop("products", []), edit)
    apply_changes(look, changes, edit)
    return look


def delete_look(look: Look) -> None:
    """Its photos stay with the booking."""
    db.session.delete(look)


def _check_is_only_look(look: Look) -> None:
    statement = select(Look.id).filter_by(booking_id=look.booking_id, party_member_id=look.party_member_id)
    if other_id := db.session.scalar(statement.where(Look.id != look.id)):
        message = f"Look id={other_id} already covers this person in booking_id={look.booking_id}"
        raise ConflictError("look_already_exists", message)


def _merge_products(look: Look, changes: list[Values], edit: Edit) -> None:
    old_labels = {product.label for product in look.products}
    merge_children(look.products, changes, edit, _build_product)
    new_labels = [product.label for product in look.products if product.label not in old_labels]
    if new_labels and not look.person.member_name:
        _add_products_used(db.session.get_one(Client, look.person.client_id), new_labels)


def _build_product(values: Values) -> LookProduct:
    require_child_fields(values, "name")
    return LookProduct(**values)


def _add_products_used(client: Client, labels: list[str]) -> None:
    label_by_key = {normalize_text(label[:MAX_NAME_LENGTH]): label[:MAX_NAME_LENGTH] for label in labels}
    listed_keys = {normalize_text(label) for label in client.products_used}
    new_labels = [label for key, label in label_by_key.items() if key not in listed_keys]
    client.products_used = [*client.products_used, *new_labels][:MAX_PRODUCT_COUNT]
