"""Create the PostgreSQL extensions that the indexes use."""

from alembic import op

revision = "0001"
down_revision = None

EXTENSION_NAMES = ("btree_gin", "btree_gist", "pg_trgm", "unaccent")


def upgrade() -> None:
    for name in EXTENSION_NAMES:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {name}")
    # unaccent() is only STABLE, and a generated column needs an IMMUTABLE expression.
    op.execute(
        "CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT "
        "RETURN lower(public.unaccent('public.unaccent', $1))"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text(text)")
    for name in EXTENSION_NAMES:
        op.execute(f"DROP EXTENSION {name}")
