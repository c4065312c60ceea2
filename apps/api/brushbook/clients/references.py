"""Finds what refers to a client from the table metadata, so that merge and delete cover every table."""

from typing import Any
from uuid import UUID

from sqlalchemy import Column, Table, or_, select

from brushbook.clients.models import Client
from brushbook.database.base import Base
from brushbook.database.session import db


def list_referencing_columns() -> list[Column[Any]]:
    client_table = Base.metadata.tables[Client.__tablename__]
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(client_table)
    ]


def find_cascaded_ids(client: Client) -> dict[str, list[UUID]]:
    """Return, by table name, the ids of the rows that the database deletes with `client`, at any depth."""
    ids_by_table_name = {Client.__tablename__: [client.id]}
    # `sorted_tables` lists a table after the tables that it refers to.
    for table in Base.metadata.sorted_tables:
        if row_ids := _find_dependent_ids(table, ids_by_table_name):
            ids_by_table_name[table.name] = row_ids
    del ids_by_table_name[Client.__tablename__]
    return ids_by_table_name


def _find_dependent_ids(table: Table, ids_by_table_name: dict[str, list[UUID]]) -> list[UUID]:
    conditions = [
        foreign_key.parent.in_(ids_by_table_name[foreign_key.column.table.name])
        for foreign_key in table.foreign_keys
        if foreign_key.ondelete == "CASCADE" and foreign_key.column.table.name in ids_by_table_name
    ]
    if not conditions or "id" not in table.columns:
        return []
    return list(db.session.scalars(select(table.columns.id).where(or_(*conditions))))
