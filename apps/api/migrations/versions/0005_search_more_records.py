"""Search more records"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "expenses",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(description, ''))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_expenses_search_text",
        "expenses",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.add_column(
        "inquiries",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(' ' || coalesce(name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(venue, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_inquiries_search_text",
        "inquiries",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.add_column(
        "looks",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(title, '') || ' ' || coalesce(\"character\", ''))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_looks_search_text",
        "looks",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.add_column(
        "payments",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(' ' || coalesce(CASE WHEN provider <> 'stripe' THEN provider_ref END, ''))", persisted=True
            ),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_payments_search_text",
        "payments",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )


def downgrade() -> None:
    op.drop_index(
        "ix_payments_search_text",
        table_name="payments",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_column("payments", "search_text")
    op.drop_index(
        "ix_looks_search_text",
        table_name="looks",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_column("looks", "search_text")
    op.drop_index(
        "ix_inquiries_search_text",
        table_name="inquiries",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_column("inquiries", "search_text")
    op.drop_index(
        "ix_expenses_search_text",
        table_name="expenses",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_column("expenses", "search_text")
