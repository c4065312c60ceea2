"""Add project search"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "projects",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(title, '') || ' ' || coalesce(po_number, ''))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_projects_search_text",
        "projects",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )


def downgrade() -> None:
    op.drop_index("ix_projects_search_text", table_name="projects")
    op.drop_column("projects", "search_text")
