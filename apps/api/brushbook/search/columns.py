"""The generated column and the index that make a table searchable."""

from sqlalchemy import Computed, Index
from sqlalchemy.orm import MappedColumn, mapped_column

# Every search reads the whole pending list of a GIN index, so it is kept at PostgreSQL's minimum.
PENDING_LIST_LIMIT_KB = 64


def build_search_column(*sql_expressions: str) -> MappedColumn[str]:
    """Return a column that holds `sql_expressions` without case or accents, each preceded by a space."""
    joined = " || ".join(f"' ' || coalesce({expression}, '')" for expression in sql_expressions)
    return mapped_column(Computed(f"fold_text({joined})", persisted=True), deferred=True, sort_order=2)


def build_search_index(
    table_name: str, column_name: str = "search_text", scope_columns: tuple[str, ...] = ("business_id",)
) -> Index:
    return Index(
        f"ix_{table_name}_{column_name}",
        *scope_columns,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": PENDING_LIST_LIMIT_KB},
    )
