"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("unverified_password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("artist_name", sa.Text(), nullable=False),
        sa.Column("tagline", sa.Text(), nullable=False),
        sa.Column("work_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("brand_color", sa.Text(), nullable=False),
        sa.Column("logo_media_id", sa.Uuid(), nullable=True),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("plan", sa.Enum("free", "pro", name="plan", native_enum=False, length=40), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("tax_rate_bp", sa.Numeric(precision=6, scale=1), nullable=False),
        sa.Column("cancellation_policy", sa.Text(), nullable=False),
        sa.Column("deposit_policy", sa.Text(), nullable=False),
        sa.Column("travel_policy", sa.Text(), nullable=False),
        sa.Column("policies", sa.Text(), nullable=False),
        sa.Column("min_notice_h", sa.Integer(), nullable=False),
        sa.Column("max_ahead_days", sa.Integer(), nullable=False),
        sa.Column("slot_interval_min", sa.Integer(), nullable=False),
        sa.Column("change_cutoff_h", sa.Integer(), nullable=False),
        sa.Column("auto_confirm", sa.Boolean(), nullable=False),
        sa.Column(
            "distance_unit", sa.Enum("mi", "km", name="distanceunit", native_enum=False, length=40), nullable=False
        ),
        sa.Column("mileage_rate_cents", sa.BigInteger(), nullable=False),
        sa.Column("rebook_interval_weeks", sa.Integer(), nullable=False),
        sa.Column("min_turnaround_min", sa.Integer(), nullable=False),
        sa.Column("patch_test_validity_months", sa.Integer(), nullable=False),
        sa.Column("late_cancellation_fee_percent", sa.Integer(), nullable=False),
        sa.Column("no_show_fee_percent", sa.Integer(), nullable=False),
        sa.Column("reminder_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_businesses_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_businesses_owner_id")),
        sa.UniqueConstraint("slug", name=op.f("uq_businesses_slug")),
    )
    op.create_index(op.f("ix_businesses_reminder_check_at"), "businesses", ["reminder_check_at"], unique=False)
    op.create_table(
        "login_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_up",
                "sign_in",
                "reset_password",
                "change_email",
                "delete_in_app",
                "delete_on_web",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("new_email", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_codes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_login_codes_code_hash")),
    )
    op.create_index(op.f("ix_login_codes_user_id"), "login_codes", ["user_id"], unique=False)
    op.create_table(
        "availability_windows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_min", sa.Integer(), nullable=False),
        sa.Column("end_min", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_availability_windows_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_windows")),
    )
    op.create_index(op.f("ix_availability_windows_business_id"), "availability_windows", ["business_id"], unique=False)
    op.create_table(
        "blocked_dates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("start_min", sa.Integer(), nullable=True),
        sa.Column("end_min", sa.Integer(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_blocked_dates_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocked_dates")),
    )
    op.create_index(op.f("ix_blocked_dates_business_id_date"), "blocked_dates", ["business_id", "date"], unique=False)
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_calendar_feeds_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("public_token", name=op.f("uq_calendar_feeds_public_token")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=False),
        sa.Column("is_deposit_exempt", sa.Boolean(), nullable=False),
        sa.Column("is_booking_blocked", sa.Boolean(), nullable=False),
        sa.Column("preferences", sa.Text(), nullable=False),
        sa.Column("skin_type", sa.Text(), nullable=False),
        sa.Column("undertone", sa.Text(), nullable=False),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column("skin_notes", sa.Text(), nullable=False),
        sa.Column("products_used", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("private_notes", sa.Text(), nullable=False),
        sa.Column("photo_consent", sa.Boolean(), nullable=True),
        sa.Column("is_company", sa.Boolean(), nullable=False),
        sa.Column("billing_contact", sa.Text(), nullable=False),
        sa.Column("billing_email", sa.Text(), nullable=True),
        sa.Column("billing_address", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("possible_duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("is_duplicate_dismissed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "name_search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(' ' || coalesce(name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(regexp_replace(phone, '[^0-9]', '', 'g'), '') || ' ' || coalesce(address, '') || ' ' || coalesce(billing_contact, '') || ' ' || coalesce(billing_email, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_clients_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["possible_duplicate_of_id"],
            ["clients.id"],
            name=op.f("fk_clients_possible_duplicate_of_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(
        "ix_clients_active", "clients", ["business_id"], unique=False, postgresql_where="archived_at IS NULL"
    )
    op.create_index(
        "ix_clients_booking_blocked", "clients", ["business_id"], unique=False, postgresql_where="is_booking_blocked"
    )
    op.create_index(op.f("ix_clients_business_id_email"), "clients", ["business_id", "email"], unique=False)
    op.create_index(
        op.f("ix_clients_business_id_normalized_name_id"),
        "clients",
        ["business_id", "normalized_name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_clients_name_search_text",
        "clients",
        ["business_id", "name_search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name_search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(op.f("ix_clients_possible_duplicate_of_id"), "clients", ["possible_duplicate_of_id"], unique=False)
    op.create_index(
        "ix_clients_search_text",
        "clients",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="exportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_exports_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(op.f("ix_exports_business_id"), "exports", ["business_id"], unique=True)
    op.create_index(op.f("ix_exports_status"), "exports", ["status"], unique=False)
    op.create_table(
        "extra_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_min", sa.Integer(), nullable=False),
        sa.Column("end_min", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_extra_hours_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extra_hours")),
    )
    op.create_index(op.f("ix_extra_hours_business_id_date"), "extra_hours", ["business_id", "date"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.JSON(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_idempotency_records_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(op.f("ix_idempotency_records_created_at"), "idempotency_records", ["created_at"], unique=False)
    op.create_table(
        "invoice_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("default_net_days", sa.Integer(), nullable=False),
        sa.Column("default_notes", sa.Text(), nullable=False),
        sa.Column("next_invoice_number", sa.Integer(), nullable=False),
        sa.Column("next_quote_number", sa.Integer(), nullable=False),
        sa.Column("last_invoice_number", sa.Integer(), nullable=False),
        sa.Column("last_quote_number", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invoice_settings_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_settings")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_media_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_business_id"), "media", ["business_id"], unique=False)
    op.create_table(
        "outbound_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("reminder_key", sa.Text(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_outbound_mail_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_mail")),
    )
    op.create_index(op.f("ix_outbound_mail_business_id"), "outbound_mail", ["business_id"], unique=False)
    op.create_index(op.f("ix_outbound_mail_send_at"), "outbound_mail", ["send_at"], unique=False)
    op.create_table(
        "payment_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("stripe", "paypal", "manual", name="paymentprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("account_ref", sa.Text(), nullable=True),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unavailable",
                "unsupported_country",
                "unsupported_currency",
                "not_connected",
                "pending",
                "active",
                "restricted",
                "disconnected",
                name="accountstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details_submitted", sa.Boolean(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payment_accounts_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_accounts")),
        sa.UniqueConstraint("account_ref", name=op.f("uq_payment_accounts_account_ref")),
        sa.UniqueConstraint("business_id", name=op.f("uq_payment_accounts_business_id")),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", "operator", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_token", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "active", "expired", "refunded", name="purchasestate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_purchases_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("store", "store_token", name=op.f("uq_purchases_store_store_token")),
    )
    op.create_index(op.f("ix_purchases_business_id"), "purchases", ["business_id"], unique=False)
    op.create_index(op.f("ix_purchases_stated_at"), "purchases", ["stated_at"], unique=False)
    op.create_table(
        "rate_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_rate_cards_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_cards")),
    )
    op.create_index(
        op.f("ix_rate_cards_business_id_created_at_id"), "rate_cards", ["business_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "reminder_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_hour", sa.Integer(), nullable=False),
        sa.Column("appointment_enabled", sa.Boolean(), nullable=False),
        sa.Column("appointment_days", sa.Integer(), nullable=False),
        sa.Column("paperwork_enabled", sa.Boolean(), nullable=False),
        sa.Column("paperwork_days", sa.Integer(), nullable=False),
        sa.Column("payment_enabled", sa.Boolean(), nullable=False),
        sa.Column("payment_days", sa.Integer(), nullable=False),
        sa.Column("overdue_enabled", sa.Boolean(), nullable=False),
        sa.Column("overdue_days", sa.Integer(), nullable=False),
        sa.Column("summary_enabled", sa.Boolean(), nullable=False),
        sa.Column("summary_hour", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_reminder_settings_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder_settings")),
    )
    op.create_table(
        "sent_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appointment",
                "paperwork",
                "payment",
                "overdue",
                "summary",
                name="reminderkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sent_reminders_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sent_reminders")),
        sa.UniqueConstraint("business_id", "key", name=op.f("uq_sent_reminders_business_id_key")),
    )
    op.create_index(op.f("ix_sent_reminders_created_at"), "sent_reminders", ["created_at"], unique=False)
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type", sa.Enum("contract", "intake", name="templatetype", native_enum=False, length=40), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_templates_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(
        op.f("ix_templates_business_id_created_at_id"), "templates", ["business_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "travel_zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("travel_min", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_travel_zones_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travel_zones")),
    )
    op.create_index(
        op.f("ix_travel_zones_business_id_travel_min"), "travel_zones", ["business_id", "travel_min"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("quote", "invoice", name="documenttype", native_enum=False, length=40), nullable=False
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "stored_status",
            sa.Enum(
                "draft",
                "sent",
                "accepted",
                "declined",
                "expired",
                "partially_paid",
                "paid",
                "overdue",
                "void",
                name="documentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("po_number", sa.Text(), nullable=False),
        sa.Column("bill_to_name", sa.Text(), nullable=False),
        sa.Column("bill_to_address", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("issuer_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("recipient_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("net_days", sa.Integer(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("deposit_due_date", sa.Date(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("discount_rate_bp", sa.Numeric(precision=6, scale=1), nullable=True),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_bp", sa.Numeric(precision=6, scale=1), nullable=False),
        sa.Column("deposit_percent", sa.Integer(), nullable=True),
        sa.Column("deposit_cents", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_cents", sa.BigInteger(), nullable=False),
        sa.Column("tax_cents", sa.BigInteger(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("credit_cents", sa.BigInteger(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(' ' || coalesce(number, '') || ' ' || coalesce(replace(number, '-', ''), '') || ' ' || coalesce(po_number, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_documents_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_documents_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["documents.id"], name=op.f("fk_documents_invoice_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["documents.id"], name=op.f("fk_documents_quote_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("business_id", "type", "number", name=op.f("uq_documents_business_id_type_number")),
        sa.UniqueConstraint("public_token", name=op.f("uq_documents_public_token")),
    )
    op.create_index(
        op.f("ix_documents_business_id_type_created_at_id"),
        "documents",
        ["business_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_type_stored_status_created_at_id"),
        "documents",
        ["business_id", "type", "stored_status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_documents_client_id_created_at"), "documents", ["client_id", "created_at"], unique=False)
    op.create_index(op.f("ix_documents_invoice_id"), "documents", ["invoice_id"], unique=False)
    op.create_index(op.f("ix_documents_quote_id"), "documents", ["quote_id"], unique=False)
    op.create_index(
        "ix_documents_search_text",
        "documents",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        "ix_documents_unpaid",
        "documents",
        ["business_id", "due_date", "id"],
        unique=False,
        postgresql_include=["balance_cents"],
        postgresql_where=sa.text("type = 'invoice' AND stored_status IN ('sent', 'partially_paid')"),
    )
    op.create_index(
        "ix_documents_unpaid_newest",
        "documents",
        ["business_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("type = 'invoice' AND stored_status IN ('sent', 'partially_paid')"),
    )
    op.create_table(
        "mail_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["mail_id"], ["outbound_mail.id"], name=op.f("fk_mail_attachments_mail_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_attachments")),
    )
    op.create_index(op.f("ix_mail_attachments_mail_id"), "mail_attachments", ["mail_id"], unique=False)
    op.create_table(
        "patch_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("site", sa.Text(), nullable=False),
        sa.Column("tested_on", sa.Date(), nullable=False),
        sa.Column(
            "result",
            sa.Enum("pending", "passed", "failed", name="patchtestresult", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("validity_months", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_patch_tests_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_patch_tests_client_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patch_tests")),
    )
    op.create_index(
        op.f("ix_patch_tests_business_id_created_at_id"),
        "patch_tests",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_patch_tests_client_id"), "patch_tests", ["client_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("wedding", "production", name="projectkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("rates", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("po_number", sa.Text(), nullable=False),
        sa.Column("net_days", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_projects_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_projects_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["payer_id"], ["clients.id"], name=op.f("fk_projects_payer_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(
        op.f("ix_projects_business_id_created_at_id"), "projects", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_projects_client_id"), "projects", ["client_id"], unique=False)
    op.create_index(op.f("ix_projects_payer_id"), "projects", ["payer_id"], unique=False)
    op.create_table(
        "series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum("weekly", "monthly_by_date", "monthly_by_weekday", name="frequency", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("interval", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_series_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_series_client_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_series")),
    )
    op.create_index(
        op.f("ix_series_business_id_created_at_id"), "series", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_series_client_id"), "series", ["client_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column(
            "price_type", sa.Enum("fixed", "quote", name="pricetype", native_enum=False, length=40), nullable=False
        ),
        sa.Column("price_cents", sa.BigInteger(), nullable=True),
        sa.Column(
            "deposit_type",
            sa.Enum("none", "percent", "fixed", "full", name="deposittype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("deposit_value", sa.BigInteger(), nullable=False),
        sa.Column("intake_form_id", sa.Uuid(), nullable=True),
        sa.Column("patch_test_lead_h", sa.Integer(), nullable=True),
        sa.Column(
            "offered_at",
            sa.Enum("studio", "mobile", "both", name="offeredat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_add_on", sa.Boolean(), nullable=False),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_services_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["intake_form_id"], ["templates.id"], name=op.f("fk_services_intake_form_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_business_id_sort"), "services", ["business_id", "sort"], unique=False)
    op.create_index(op.f("ix_services_intake_form_id"), "services", ["intake_form_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("single", "party", "production", name="bookingkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source", sa.Enum("app", "page", name="bookingsource", native_enum=False, length=40), nullable=False),
        sa.Column(
            "location_type",
            sa.Enum("studio", "mobile", "on_set", name="locationtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("deposit_cents", sa.BigInteger(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("travel_zone_id", sa.Uuid(), nullable=True),
        sa.Column("travel_fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=False),
        sa.Column("manage_token", sa.Text(), nullable=True),
        sa.Column("submitted_name", sa.Text(), nullable=False),
        sa.Column("submitted_email", sa.Text(), nullable=False),
        sa.Column("submitted_phone", sa.Text(), nullable=False),
        sa.Column("submitted_address", sa.Text(), nullable=False),
        sa.Column("client_message", sa.Text(), nullable=False),
        sa.Column("accepted_policies", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "checked_in",
                "completed",
                "cancelled",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "previous_status",
            sa.Enum(
                "requested",
                "confirmed",
                "checked_in",
                "completed",
                "cancelled",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_fee_waived", sa.Boolean(), nullable=False),
        sa.Column("hold_rank", sa.Integer(), nullable=True),
        sa.Column("checkout_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_abandoned", sa.Boolean(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("challenge_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mailed_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "day_type",
            sa.Enum("shoot", "half", "prep", "travel", name="daytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("actual_call_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("actual_wrap_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("meal_break_min", sa.Integer(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("custom_duration_min", sa.Integer(), nullable=True),
        sa.Column("travel_before_min", sa.Integer(), nullable=False),
        sa.Column("travel_after_min", sa.Integer(), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("busy_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("busy_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(address, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_bookings_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_bookings_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_bookings_project_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_bookings_series_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["travel_zone_id"], ["travel_zones.id"], name=op.f("fk_bookings_travel_zone_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("manage_token", name=op.f("uq_bookings_manage_token")),
    )
    op.create_index(
        op.f("ix_bookings_business_id_start_at_id"), "bookings", ["business_id", "start_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_business_id_status_start_at"), "bookings", ["business_id", "status", "start_at"], unique=False
    )
    op.create_index(
        "ix_bookings_busy_range",
        "bookings",
        ["business_id", sa.literal_column("tstzrange(busy_start_at, busy_end_at)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        op.f("ix_bookings_checkout_expires_at"),
        "bookings",
        ["checkout_expires_at"],
        unique=False,
        postgresql_where=sa.text("checkout_expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_bookings_client_id_start_at"), "bookings", ["client_id", "start_at"], unique=False)
    op.create_index(op.f("ix_bookings_project_id"), "bookings", ["project_id"], unique=False)
    op.create_index(
        "ix_bookings_search_text",
        "bookings",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(op.f("ix_bookings_series_id"), "bookings", ["series_id"], unique=False)
    op.create_index(op.f("ix_bookings_travel_zone_id"), "bookings", ["travel_zone_id"], unique=False)
    op.create_table(
        "bridal_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bride_service_id", sa.Uuid(), nullable=True),
        sa.Column("party_service_id", sa.Uuid(), nullable=True),
        sa.Column("minimum_cents", sa.BigInteger(), nullable=False),
        sa.Column("early_start_fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("extra_artist_fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("deposit_percent", sa.Integer(), nullable=False),
        sa.Column("balance_due_days", sa.Integer(), nullable=False),
        sa.Column("setup_min", sa.Integer(), nullable=False),
        sa.Column("touch_up_min", sa.Integer(), nullable=False),
        sa.Column("early_start_before_min", sa.Integer(), nullable=False),
        sa.Column("earliest_arrival_min", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["bride_service_id"], ["services.id"], name=op.f("fk_bridal_settings_bride_service_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_bridal_settings_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["party_service_id"], ["services.id"], name=op.f("fk_bridal_settings_party_service_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bridal_settings")),
    )
    op.create_index(op.f("ix_bridal_settings_bride_service_id"), "bridal_settings", ["bride_service_id"], unique=False)
    op.create_index(op.f("ix_bridal_settings_party_service_id"), "bridal_settings", ["party_service_id"], unique=False)
    op.create_table(
        "crew_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_crew_contacts_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crew_contacts")),
    )
    op.create_index(op.f("ix_crew_contacts_project_id"), "crew_contacts", ["project_id"], unique=False)
    op.create_table(
        "line_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("unit_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum("booking", "expense", "cancellation_fee", name="linesourcetype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_line_items_document_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_line_items")),
    )
    op.create_index(op.f("ix_line_items_document_id"), "line_items", ["document_id"], unique=False)
    op.create_index(op.f("ix_line_items_source_id"), "line_items", ["source_id"], unique=False)
    op.create_table(
        "project_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("file_type", sa.Enum("pdf", "image", name="filetype", native_enum=False, length=40), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_project_attachments_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_attachments_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_project_attachments")),
    )
    op.create_index(op.f("ix_project_attachments_media_id"), "project_attachments", ["media_id"], unique=False)
    op.create_index(op.f("ix_project_attachments_project_id"), "project_attachments", ["project_id"], unique=False)
    op.create_table(
        "application_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("on_set_min", sa.Integer(), nullable=False),
        sa.Column("wrap_min", sa.Integer(), nullable=False),
        sa.Column("setup_min", sa.Integer(), nullable=False),
        sa.Column("application_min", sa.Integer(), nullable=False),
        sa.Column("wardrobe_min", sa.Integer(), nullable=False),
        sa.Column("removal_min", sa.Integer(), nullable=False),
        sa.Column("patch_test_lead_h", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_application_plans_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_application_plans_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application_plans")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_application_plans_booking_id")),
    )
    op.create_index(
        op.f("ix_application_plans_business_id_created_at_id"),
        "application_plans",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "document_bookings",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_document_bookings_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_bookings_document_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("document_id", "booking_id", name=op.f("pk_document_bookings")),
    )
    op.create_index(op.f("ix_document_bookings_booking_id"), "document_bookings", ["booking_id"], unique=False)
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "mileage",
                "parking",
                "travel",
                "materials",
                "prosthetic",
                "other",
                name="expensekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column(
            "distance_unit", sa.Enum("mi", "km", name="distanceunit", native_enum=False, length=40), nullable=False
        ),
        sa.Column("unit_cost_cents", sa.BigInteger(), nullable=False),
        sa.Column("markup_percent", sa.Integer(), nullable=False),
        sa.Column("is_billable", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_expenses_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_expenses_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_expenses_project_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["receipt_media_id"], ["media.id"], name=op.f("fk_expenses_receipt_media_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(op.f("ix_expenses_booking_id"), "expenses", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_expenses_business_id_date_created_at_id"),
        "expenses",
        ["business_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_expenses_project_id"), "expenses", ["project_id"], unique=False)
    op.create_index(op.f("ix_expenses_receipt_media_id"), "expenses", ["receipt_media_id"], unique=False)
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "booked", "declined", name="inquirystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("wedding", "production", name="projectkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("ready_by_min", sa.Integer(), nullable=False),
        sa.Column("headcount", sa.Integer(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_inquiries_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_inquiries_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
    )
    op.create_index(op.f("ix_inquiries_booking_id"), "inquiries", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_inquiries_business_id_status_date_id"),
        "inquiries",
        ["business_id", "status", "date", "id"],
        unique=False,
    )
    op.create_table(
        "party_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_party_links_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_party_links_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_party_links_template_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_party_links")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_party_links_booking_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_party_links_public_token")),
    )
    op.create_index(op.f("ix_party_links_template_id"), "party_links", ["template_id"], unique=False)
    op.create_table(
        "party_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("ready_by_min", sa.Integer(), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_party_members_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_party_members_client_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_party_members")),
    )
    op.create_index(op.f("ix_party_members_booking_id"), "party_members", ["booking_id"], unique=False)
    op.create_index(op.f("ix_party_members_client_id"), "party_members", ["client_id"], unique=False)
    op.create_index(
        "ix_party_members_search_text",
        "party_members",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column(
            "provider",
            sa.Enum("stripe", "paypal", "manual", name="paymentprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "transfer",
                "card",
                "check",
                "paypal",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "refunded",
                "reversed",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("tip_cents", sa.BigInteger(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=True),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.Column("credit_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "dispute_status",
            sa.Enum("open", "won", "lost", name="disputestatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("chargeback_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "flag",
            sa.Enum("overpaid", "slot_taken", "booking_cancelled", name="paymentflag", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payments_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_payments_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_payments_document_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["documents.id"], name=op.f("fk_payments_quote_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payments_business_id_method_paid_at_id"),
        "payments",
        ["business_id", "method", "paid_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_paid_at_id"), "payments", ["business_id", "paid_at", "id"], unique=False
    )
    op.create_index(op.f("ix_payments_client_id_paid_at"), "payments", ["client_id", "paid_at"], unique=False)
    op.create_index(op.f("ix_payments_document_id"), "payments", ["document_id"], unique=False)
    op.create_index(
        "ix_payments_flagged",
        "payments",
        ["business_id", "paid_at", "id"],
        unique=False,
        postgresql_where=sa.text("flag IS NOT NULL OR dispute_status = 'open'"),
    )
    op.create_index(op.f("ix_payments_quote_id"), "payments", ["quote_id"], unique=False)
    op.create_index(
        "ix_payments_received",
        "payments",
        ["business_id", "paid_at"],
        unique=False,
        postgresql_include=["amount_cents", "tip_cents", "fee_cents", "refunded_cents", "chargeback_cents"],
        postgresql_where=sa.text("status IN ('succeeded', 'refunded')"),
    )
    op.create_index(
        "ix_payments_refunded",
        "payments",
        ["business_id", "paid_at", "id"],
        unique=False,
        postgresql_where=sa.text("refunded_cents > 0"),
    )
    op.create_table(
        "sent_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type", sa.Enum("contract", "intake", name="templatetype", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("sent", "viewed", "signed", "submitted", name="sentdocumentstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("rendered_body", sa.Text(), nullable=False),
        sa.Column("body_sha256", sa.Text(), nullable=False),
        sa.Column("sections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sent_to", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signature_name", sa.Text(), nullable=True),
        sa.Column("consent_text", sa.Text(), nullable=True),
        sa.Column("signer_ip", sa.Text(), nullable=True),
        sa.Column("signer_user_agent", sa.Text(), nullable=True),
        sa.Column("copy_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("allergy_answer", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(' ' || coalesce(title, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_sent_documents_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sent_documents_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_sent_documents_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_sent_documents_template_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sent_documents")),
        sa.UniqueConstraint("public_token", name=op.f("uq_sent_documents_public_token")),
    )
    op.create_index(
        "ix_sent_documents_allergy_alert",
        "sent_documents",
        ["client_id"],
        unique=False,
        postgresql_where=sa.text("reviewed_at IS NULL AND allergy_answer IS NOT NULL"),
    )
    op.create_index(op.f("ix_sent_documents_booking_id"), "sent_documents", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_sent_documents_business_id_created_at_id"),
        "sent_documents",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sent_documents_client_id_created_at"), "sent_documents", ["client_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sent_documents_copy_due_at"),
        "sent_documents",
        ["copy_due_at"],
        unique=False,
        postgresql_where=sa.text("copy_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_sent_documents_search_text",
        "sent_documents",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(op.f("ix_sent_documents_template_id"), "sent_documents", ["template_id"], unique=False)
    op.create_table(
        "timelines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("artist_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("setup_min", sa.Integer(), nullable=False),
        sa.Column("touch_up_min", sa.Integer(), nullable=False),
        sa.Column("earliest_arrival_min", sa.Integer(), nullable=False),
        sa.Column("ceremony_min", sa.Integer(), nullable=True),
        sa.Column("entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delay_min", sa.Integer(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_timelines_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_timelines_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timelines")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_timelines_booking_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_timelines_public_token")),
    )
    op.create_index(
        op.f("ix_timelines_business_id_created_at_id"), "timelines", ["business_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requested",
                "booked",
                "moved",
                "cancelled",
                "viewed",
                "signed",
                "submitted",
                "accepted",
                "declined",
                "paid",
                "inquired",
                "undeliverable",
                name="activitykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("sent_document_id", sa.Uuid(), nullable=True),
        sa.Column("inquiry_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_activities_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_activities_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_activities_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_activities_document_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inquiry_id"], ["inquiries.id"], name=op.f("fk_activities_inquiry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_activities_payment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sent_document_id"], ["sent_documents.id"], name=op.f("fk_activities_sent_document_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(op.f("ix_activities_booking_id"), "activities", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_activities_business_id_created_at_id"), "activities", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_activities_client_id"), "activities", ["client_id"], unique=False)
    op.create_index(op.f("ix_activities_created_at"), "activities", ["created_at"], unique=False)
    op.create_index(op.f("ix_activities_document_id"), "activities", ["document_id"], unique=False)
    op.create_index(op.f("ix_activities_inquiry_id"), "activities", ["inquiry_id"], unique=False)
    op.create_index(op.f("ix_activities_payment_id"), "activities", ["payment_id"], unique=False)
    op.create_index(op.f("ix_activities_sent_document_id"), "activities", ["sent_document_id"], unique=False)
    op.create_index(
        "ix_activities_unread",
        "activities",
        ["business_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_table(
        "booking_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("party_member_id", sa.Uuid(), nullable=True),
        sa.Column("party_member_name", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=True),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_items_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["party_member_id"],
            ["party_members.id"],
            name=op.f("fk_booking_items_party_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_booking_items_service_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_items")),
    )
    op.create_index(op.f("ix_booking_items_booking_id"), "booking_items", ["booking_id"], unique=False)
    op.create_index(op.f("ix_booking_items_party_member_id"), "booking_items", ["party_member_id"], unique=False)
    op.create_index(op.f("ix_booking_items_service_id"), "booking_items", ["service_id"], unique=False)
    op.create_table(
        "checkouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("account_ref", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("tip_cents", sa.BigInteger(), nullable=False),
        sa.Column("customer_email", sa.Text(), nullable=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("return_path", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "processing", "paid", "failed", "expired", name="checkoutstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("owed_refund_total_cents", sa.BigInteger(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_checkouts_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_checkouts_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_checkouts_document_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_checkouts_payment_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkouts")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_checkouts_payment_id")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_checkouts_payment_ref")),
        sa.UniqueConstraint("session_id", name=op.f("uq_checkouts_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_checkouts_token")),
    )
    op.create_index(op.f("ix_checkouts_booking_id"), "checkouts", ["booking_id"], unique=False)
    op.create_index(op.f("ix_checkouts_business_id"), "checkouts", ["business_id"], unique=False)
    op.create_index(op.f("ix_checkouts_document_id"), "checkouts", ["document_id"], unique=False)
    op.create_index(
        op.f("ix_checkouts_sync_due_at"),
        "checkouts",
        ["sync_due_at"],
        unique=False,
        postgresql_where=sa.text("sync_due_at IS NOT NULL"),
    )
    op.create_table(
        "looks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("party_member_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("face_colors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("character", sa.Text(), nullable=False),
        sa.Column("look_number", sa.Text(), nullable=False),
        sa.Column("scenes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("story_day", sa.Text(), nullable=False),
        sa.Column("continuity_notes", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_looks_booking_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_looks_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["party_member_id"], ["party_members.id"], name=op.f("fk_looks_party_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_looks")),
    )
    op.create_index(op.f("ix_looks_booking_id"), "looks", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_looks_business_id_created_at_id"), "looks", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_looks_party_member_id"), "looks", ["party_member_id"], unique=False)
    op.create_table(
        "paperwork_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("form_id", sa.Uuid(), nullable=True),
        sa.Column("includes_deposit", sa.Boolean(), nullable=False),
        sa.Column("sent_to", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_paperwork_links_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_paperwork_links_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_paperwork_links_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["sent_documents.id"], name=op.f("fk_paperwork_links_contract_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["sent_documents.id"], name=op.f("fk_paperwork_links_form_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["documents.id"], name=op.f("fk_paperwork_links_quote_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_paperwork_links")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_paperwork_links_booking_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_paperwork_links_public_token")),
    )
    op.create_index(op.f("ix_paperwork_links_client_id"), "paperwork_links", ["client_id"], unique=False)
    op.create_index(op.f("ix_paperwork_links_contract_id"), "paperwork_links", ["contract_id"], unique=False)
    op.create_index(op.f("ix_paperwork_links_form_id"), "paperwork_links", ["form_id"], unique=False)
    op.create_index(op.f("ix_paperwork_links_quote_id"), "paperwork_links", ["quote_id"], unique=False)
    op.create_table(
        "party_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("party_member_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_party_answers_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_party_answers_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["party_member_id"],
            ["party_members.id"],
            name=op.f("fk_party_answers_party_member_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_party_answers")),
    )
    op.create_index(op.f("ix_party_answers_booking_id"), "party_answers", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_party_answers_business_id_created_at_id"),
        "party_answers",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_party_answers_party_member_id"), "party_answers", ["party_member_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("party_member_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("check_in", "check_out", "finished", name="photostage", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "angle",
            sa.Enum("front", "left", "right", "back", "detail", name="photoangle", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_photos_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_photos_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_photos_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_photos_media_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["party_member_id"], ["party_members.id"], name=op.f("fk_photos_party_member_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_booking_id"), "photos", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_photos_business_id_taken_at_id"), "photos", ["business_id", "taken_at", "id"], unique=False
    )
    op.create_index(op.f("ix_photos_client_id_taken_at"), "photos", ["client_id", "taken_at"], unique=False)
    op.create_index(op.f("ix_photos_media_id"), "photos", ["media_id"], unique=False)
    op.create_index(op.f("ix_photos_party_member_id"), "photos", ["party_member_id"], unique=False)
    op.create_table(
        "look_products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("look_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "skin",
                "brows",
                "eyes",
                "liner",
                "cheeks",
                "contour",
                "highlight",
                "lips",
                "hair",
                "effects",
                "other",
                name="facearea",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("shade", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["look_id"], ["looks.id"], name=op.f("fk_look_products_look_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_look_products")),
    )
    op.create_index(op.f("ix_look_products_look_id"), "look_products", ["look_id"], unique=False)
    op.create_table(
        "portfolio_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("pair_photo_id", sa.Uuid(), nullable=True),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("credits", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("public", sa.Boolean(), nullable=False),
        sa.Column("embargo_date", sa.Date(), nullable=True),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_portfolio_items_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pair_photo_id"], ["photos.id"], name=op.f("fk_portfolio_items_pair_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_portfolio_items_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolio_items")),
        sa.UniqueConstraint("public_token", name=op.f("uq_portfolio_items_public_token")),
    )
    op.create_index(
        op.f("ix_portfolio_items_business_id_sort"), "portfolio_items", ["business_id", "sort"], unique=False
    )
    op.create_index(op.f("ix_portfolio_items_pair_photo_id"), "portfolio_items", ["pair_photo_id"], unique=False)
    op.create_index(op.f("ix_portfolio_items_photo_id"), "portfolio_items", ["photo_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_portfolio_items_photo_id"), table_name="portfolio_items")
    op.drop_index(op.f("ix_portfolio_items_pair_photo_id"), table_name="portfolio_items")
    op.drop_index(op.f("ix_portfolio_items_business_id_sort"), table_name="portfolio_items")
    op.drop_table("portfolio_items")
    op.drop_index(op.f("ix_look_products_look_id"), table_name="look_products")
    op.drop_table("look_products")
    op.drop_index(op.f("ix_photos_party_member_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_media_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_client_id_taken_at"), table_name="photos")
    op.drop_index(op.f("ix_photos_business_id_taken_at_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_booking_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_party_answers_party_member_id"), table_name="party_answers")
    op.drop_index(op.f("ix_party_answers_business_id_created_at_id"), table_name="party_answers")
    op.drop_index(op.f("ix_party_answers_booking_id"), table_name="party_answers")
    op.drop_table("party_answers")
    op.drop_index(op.f("ix_paperwork_links_quote_id"), table_name="paperwork_links")
    op.drop_index(op.f("ix_paperwork_links_form_id"), table_name="paperwork_links")
    op.drop_index(op.f("ix_paperwork_links_contract_id"), table_name="paperwork_links")
    op.drop_index(op.f("ix_paperwork_links_client_id"), table_name="paperwork_links")
    op.drop_table("paperwork_links")
    op.drop_index(op.f("ix_looks_party_member_id"), table_name="looks")
    op.drop_index(op.f("ix_looks_business_id_created_at_id"), table_name="looks")
    op.drop_index(op.f("ix_looks_booking_id"), table_name="looks")
    op.drop_table("looks")
    op.drop_index(
        op.f("ix_checkouts_sync_due_at"), table_name="checkouts", postgresql_where=sa.text("sync_due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_checkouts_document_id"), table_name="checkouts")
    op.drop_index(op.f("ix_checkouts_business_id"), table_name="checkouts")
    op.drop_index(op.f("ix_checkouts_booking_id"), table_name="checkouts")
    op.drop_table("checkouts")
    op.drop_index(op.f("ix_booking_items_service_id"), table_name="booking_items")
    op.drop_index(op.f("ix_booking_items_party_member_id"), table_name="booking_items")
    op.drop_index(op.f("ix_booking_items_booking_id"), table_name="booking_items")
    op.drop_table("booking_items")
    op.drop_index("ix_activities_unread", table_name="activities", postgresql_where=sa.text("NOT is_read"))
    op.drop_index(op.f("ix_activities_sent_document_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_payment_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_inquiry_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_document_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_created_at"), table_name="activities")
    op.drop_index(op.f("ix_activities_client_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_business_id_created_at_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_booking_id"), table_name="activities")
    op.drop_table("activities")
    op.drop_index(op.f("ix_timelines_business_id_created_at_id"), table_name="timelines")
    op.drop_table("timelines")
    op.drop_index(op.f("ix_sent_documents_template_id"), table_name="sent_documents")
    op.drop_index(
        "ix_sent_documents_search_text",
        table_name="sent_documents",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(
        op.f("ix_sent_documents_copy_due_at"),
        table_name="sent_documents",
        postgresql_where=sa.text("copy_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sent_documents_client_id_created_at"), table_name="sent_documents")
    op.drop_index(op.f("ix_sent_documents_business_id_created_at_id"), table_name="sent_documents")
    op.drop_index(op.f("ix_sent_documents_booking_id"), table_name="sent_documents")
    op.drop_index(
        "ix_sent_documents_allergy_alert",
        table_name="sent_documents",
        postgresql_where=sa.text("reviewed_at IS NULL AND allergy_answer IS NOT NULL"),
    )
    op.drop_table("sent_documents")
    op.drop_index("ix_payments_refunded", table_name="payments", postgresql_where=sa.text("refunded_cents > 0"))
    op.drop_index(
        "ix_payments_received",
        table_name="payments",
        postgresql_include=["amount_cents", "tip_cents", "fee_cents", "refunded_cents", "chargeback_cents"],
        postgresql_where=sa.text("status IN ('succeeded', 'refunded')"),
    )
    op.drop_index(op.f("ix_payments_quote_id"), table_name="payments")
    op.drop_index(
        "ix_payments_flagged",
        table_name="payments",
        postgresql_where=sa.text("flag IS NOT NULL OR dispute_status = 'open'"),
    )
    op.drop_index(op.f("ix_payments_document_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_client_id_paid_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_paid_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_method_paid_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_booking_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        "ix_party_members_search_text",
        table_name="party_members",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_party_members_client_id"), table_name="party_members")
    op.drop_index(op.f("ix_party_members_booking_id"), table_name="party_members")
    op.drop_table("party_members")
    op.drop_index(op.f("ix_party_links_template_id"), table_name="party_links")
    op.drop_table("party_links")
    op.drop_index(op.f("ix_inquiries_business_id_status_date_id"), table_name="inquiries")
    op.drop_index(op.f("ix_inquiries_booking_id"), table_name="inquiries")
    op.drop_table("inquiries")
    op.drop_index(op.f("ix_expenses_receipt_media_id"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_project_id"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_business_id_date_created_at_id"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_booking_id"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(op.f("ix_document_bookings_booking_id"), table_name="document_bookings")
    op.drop_table("document_bookings")
    op.drop_index(op.f("ix_application_plans_business_id_created_at_id"), table_name="application_plans")
    op.drop_table("application_plans")
    op.drop_index(op.f("ix_project_attachments_project_id"), table_name="project_attachments")
    op.drop_index(op.f("ix_project_attachments_media_id"), table_name="project_attachments")
    op.drop_table("project_attachments")
    op.drop_index(op.f("ix_line_items_source_id"), table_name="line_items")
    op.drop_index(op.f("ix_line_items_document_id"), table_name="line_items")
    op.drop_table("line_items")
    op.drop_index(op.f("ix_crew_contacts_project_id"), table_name="crew_contacts")
    op.drop_table("crew_contacts")
    op.drop_index(op.f("ix_bridal_settings_party_service_id"), table_name="bridal_settings")
    op.drop_index(op.f("ix_bridal_settings_bride_service_id"), table_name="bridal_settings")
    op.drop_table("bridal_settings")
    op.drop_index(op.f("ix_bookings_travel_zone_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_series_id"), table_name="bookings")
    op.drop_index(
        "ix_bookings_search_text",
        table_name="bookings",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_bookings_project_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_client_id_start_at"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_checkout_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("checkout_expires_at IS NOT NULL"),
    )
    op.drop_index("ix_bookings_busy_range", table_name="bookings", postgresql_using="gist")
    op.drop_index(op.f("ix_bookings_business_id_status_start_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_business_id_start_at_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_services_intake_form_id"), table_name="services")
    op.drop_index(op.f("ix_services_business_id_sort"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_series_client_id"), table_name="series")
    op.drop_index(op.f("ix_series_business_id_created_at_id"), table_name="series")
    op.drop_table("series")
    op.drop_index(op.f("ix_projects_payer_id"), table_name="projects")
    op.drop_index(op.f("ix_projects_client_id"), table_name="projects")
    op.drop_index(op.f("ix_projects_business_id_created_at_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_patch_tests_client_id"), table_name="patch_tests")
    op.drop_index(op.f("ix_patch_tests_business_id_created_at_id"), table_name="patch_tests")
    op.drop_table("patch_tests")
    op.drop_index(op.f("ix_mail_attachments_mail_id"), table_name="mail_attachments")
    op.drop_table("mail_attachments")
    op.drop_index(
        "ix_documents_unpaid_newest",
        table_name="documents",
        postgresql_where=sa.text("type = 'invoice' AND stored_status IN ('sent', 'partially_paid')"),
    )
    op.drop_index(
        "ix_documents_unpaid",
        table_name="documents",
        postgresql_include=["balance_cents"],
        postgresql_where=sa.text("type = 'invoice' AND stored_status IN ('sent', 'partially_paid')"),
    )
    op.drop_index(
        "ix_documents_search_text",
        table_name="documents",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_documents_quote_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_invoice_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_client_id_created_at"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_type_stored_status_created_at_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_type_created_at_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_travel_zones_business_id_travel_min"), table_name="travel_zones")
    op.drop_table("travel_zones")
    op.drop_index(op.f("ix_templates_business_id_created_at_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_index(op.f("ix_sent_reminders_created_at"), table_name="sent_reminders")
    op.drop_table("sent_reminders")
    op.drop_table("reminder_settings")
    op.drop_index(op.f("ix_rate_cards_business_id_created_at_id"), table_name="rate_cards")
    op.drop_table("rate_cards")
    op.drop_index(op.f("ix_purchases_stated_at"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_business_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_table("payment_accounts")
    op.drop_index(op.f("ix_outbound_mail_send_at"), table_name="outbound_mail")
    op.drop_index(op.f("ix_outbound_mail_business_id"), table_name="outbound_mail")
    op.drop_table("outbound_mail")
    op.drop_index(op.f("ix_media_business_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("invoice_settings")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_extra_hours_business_id_date"), table_name="extra_hours")
    op.drop_table("extra_hours")
    op.drop_index(op.f("ix_exports_status"), table_name="exports")
    op.drop_index(op.f("ix_exports_business_id"), table_name="exports")
    op.drop_table("exports")
    op.drop_index(
        "ix_clients_search_text",
        table_name="clients",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_clients_possible_duplicate_of_id"), table_name="clients")
    op.drop_index(
        "ix_clients_name_search_text",
        table_name="clients",
        postgresql_using="gin",
        postgresql_ops={"name_search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_clients_business_id_normalized_name_id"), table_name="clients")
    op.drop_index(op.f("ix_clients_business_id_email"), table_name="clients")
    op.drop_index("ix_clients_booking_blocked", table_name="clients", postgresql_where="is_booking_blocked")
    op.drop_index("ix_clients_active", table_name="clients", postgresql_where="archived_at IS NULL")
    op.drop_table("clients")
    op.drop_table("calendar_feeds")
    op.drop_index(op.f("ix_blocked_dates_business_id_date"), table_name="blocked_dates")
    op.drop_table("blocked_dates")
    op.drop_index(op.f("ix_availability_windows_business_id"), table_name="availability_windows")
    op.drop_table("availability_windows")
    op.drop_index(op.f("ix_login_codes_user_id"), table_name="login_codes")
    op.drop_table("login_codes")
    op.drop_index(op.f("ix_businesses_reminder_check_at"), table_name="businesses")
    op.drop_table("businesses")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
