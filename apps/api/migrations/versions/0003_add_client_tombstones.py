"""Add client tombstones"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "client_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_client_tombstones_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_tombstones")),
    )
    op.create_index(
        op.f("ix_client_tombstones_business_id_created_at"),
        "client_tombstones",
        ["business_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_clients_business_id_updated_at"), "clients", ["business_id", "updated_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_clients_business_id_updated_at"), table_name="clients")
    op.drop_index(op.f("ix_client_tombstones_business_id_created_at"), table_name="client_tombstones")
    op.drop_table("client_tombstones")
