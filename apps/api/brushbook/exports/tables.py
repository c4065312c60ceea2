"""Which rows and columns an export holds. Derived from the metadata, so a new table needs no code here."""

from typing import Any

from sqlalchemy import Column, ColumnElement, Select, Table, select

from brushbook.businesses.models import Business
from brushbook.database.base import Base

INTERNAL_TABLES = frozenset(
    {
        "auth_sessions",
        "checkouts",
        "client_tombstones",
        "exports",
        "idempotency_records",
        "login_codes",
        "mail_attachments",
        "outbound_mail",
    }
)
INTERNAL_COLUMNS = frozenset({"reminder_check_at", "field_versions", "normalized_name"})
SECRET_COLUMN_SUFFIXES = ("password_hash", "secret", "token")


def build_table_statements(business: Business) -> dict[str, Select[Any]]:
    """Return, by table name, the statement that selects the exported columns of the business's rows."""
    statements = {}
    for table in Base.metadata.sorted_tables:
        row_filter = None if table.name in INTERNAL_TABLES else _build_row_filter(table, business)
        if row_filter is not None:
            columns = [column for column in table.columns if _is_exported(column)]
            sort_columns = [table.c.created_at] if "created_at" in table.c else []
            statements[table.name] = select(*columns).where(row_filter).order_by(*sort_columns, *table.primary_key)
    return statements


def _is_exported(column: Column[Any]) -> bool:
    is_internal = column.computed is not None or column.name in INTERNAL_COLUMNS
    return not is_internal and not column.name.endswith(SECRET_COLUMN_SUFFIXES)


def _build_row_filter(table: Table, business: Business) -> ColumnElement[bool] | None:
    """Follow required foreign keys up to the business. None means that `table` belongs to no business."""
    if table.name == "users":
        return table.c.id == business.owner_id
    if table.name == "businesses":
        return table.c.id == business.id
    if "business_id" in table.c:
        return table.c.business_id == business.id
    for foreign_key in sorted(table.foreign_keys, key=lambda key: key.parent.name):
        parent_filter = None if foreign_key.parent.nullable else _build_row_filter(foreign_key.column.table, business)
        if parent_filter is not None:
            return foreign_key.parent.in_(select(foreign_key.column).where(parent_filter))
    return None
