"""Finds what refers to a client from the table metadata, so that merge and delete cover every table."""

from typing import Any
from uuid import UUID

from sqlalchemy import Column, Table, or_, select

from brushbook.clients.models import Client
from brushbook.database.base import Base
from brushbook.database.session import db
from brushbook.media.models import Photo
from brushbook.media.photos import list_client_photo_ids


def list_referencing_columns() -> list[Column[Any]]:
    """Return the columns sorted by name: `Table.foreign_keys` is a set, whose order differs between processes."""
    client_table = Base.metadata.tables[Client.__tablename__]
    columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(client_table)
    ]
    return sorted(columns, key=str)


def find_cascaded_ids(client: Client) -> dict[str, list[UUID]]:
    """Return, by table name, the ids of the rows that are deleted with `client`, at any depth."""
    ids_by_table_name = {Client.__tablename__: [client.id], Photo.__tablename__: list_client_photo_ids(client)}
    # `sorted_tables` lists a table after the tables that it refers to.
    for table in Base.metadata.sorted_tables:
        if row_ids := _find_dependent_ids(table, ids_by_table_name):
            ids_by_table_name[table.name] = list({*row_ids, *ids_by_table_name.get(table.name, [])})
    return {name: row_ids for name, row_ids in ids_by_table_name.items() if row_ids and name != Client.__tablename__}


def _find_dependent_ids(table: Table, ids_by_table_name: dict[str, list[UUID]]) -> list[UUID]:
    conditions = [
        foreign_key.parent.in_(ids_by_table_name[foreign_key.column.table.name])
        for foreign_key in table.foreign_keys
        if foreign_key.ondelete == "CASCADE" and foreign_key.column.table.name in ids_by_table_name
    ]
    if not conditions or "id" not in table.columns:
        return []
    return list(db.session.scalars(select(table.columns.id).where(or_(*conditions))))
