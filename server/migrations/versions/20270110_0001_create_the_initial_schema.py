"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "fx_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("per_usd", sa.Double(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("currency", name=op.f("pk_fx_rates")),
    )
    op.create_table(
        "sale_records",
        sa.Column("catalog_type_id", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column(
            "grade",
            sa.Enum(
                "G", "VG", "F", "VF", "XF", "AU", "UNC", name="grade", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("is_replacement", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price_amount", sa.Double(), nullable=False),
        sa.Column("price_currency", sa.Text(), nullable=False),
        sa.Column("sold_date", sa.Date(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale_records")),
    )
    op.create_index(
        op.f("ix_sale_records_catalog_type_id_sold_date"),
        "sale_records",
        ["catalog_type_id", "sold_date"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("display_currency", sa.Text(), nullable=False),
        sa.Column("recovery_email", sa.Text(), nullable=True),
        sa.Column("has_used_trial", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("recovery_email", name=op.f("uq_users_recovery_email")),
    )
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("utc_date", sa.Date(), nullable=False),
        sa.Column("scans_used", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "utc_date", name=op.f("pk_daily_usage")),
    )
    op.create_table(
        "device_credentials",
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_device_credentials_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_subject", name=op.f("pk_device_credentials")),
    )
    op.create_index(
        op.f("ix_device_credentials_user_id"), "device_credentials", ["user_id"], unique=False
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "trial",
                "checkout",
                "operator",
                name="entitlementsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "plan_id",
            sa.Enum("monthly", "annual", name="planid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "recovery_challenges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_recovery_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recovery_challenges")),
    )
    op.create_index(
        op.f("ix_recovery_challenges_user_id"), "recovery_challenges", ["user_id"], unique=False
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "analyzing",
                "done",
                "failed",
                name="scanstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "not_banknote",
                "unreadable_photo",
                "unidentified",
                "analysis_error",
                name="scanerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_reanalysis", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("charged_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(
        "ix_scans_unfinished",
        "scans",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'done'"),
    )
    op.create_index(op.f("ix_scans_user_id"), "scans", ["user_id"], unique=False)
    op.create_table(
        "billing_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("entitlement_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "activated",
                "renewed",
                "canceled",
                "refunded",
                name="billingeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "plan_id",
            sa.Enum("monthly", "annual", name="planid", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entitlement_id"],
            ["entitlements.id"],
            name=op.f("fk_billing_events_entitlement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_events")),
    )
    op.create_index(
        op.f("ix_billing_events_entitlement_id"), "billing_events", ["entitlement_id"], unique=False
    )
    op.create_table(
        "images",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("scan_id", sa.Text(), nullable=True),
        sa.Column("reserved_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("side", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "original",
                "rectified",
                "thumbnail",
                "added",
                name="imagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "guide_frame", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_images_scan_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_scan_id"), "images", ["scan_id"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("scan_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "findings_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "corrections_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "category_override",
            sa.Enum(
                "us",
                "world",
                "vintage",
                "commemorative",
                "errorStar",
                "military",
                "replica",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("user_notes", sa.Text(), nullable=False),
        sa.Column("own_value_amount", sa.Double(), nullable=True),
        sa.Column("own_value_currency", sa.Text(), nullable=True),
        sa.Column("price_paid_amount", sa.Double(), nullable=True),
        sa.Column("price_paid_currency", sa.Text(), nullable=True),
        sa.Column("acquired_on", sa.Date(), nullable=True),
        sa.Column("storage_location", sa.Text(), nullable=False),
        sa.Column("certificate_company", sa.Text(), nullable=True),
        sa.Column("certificate_grade", sa.Text(), nullable=True),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("catalog_type_id", sa.Text(), nullable=True),
        sa.Column(
            "match_level",
            sa.Enum("strong", "likely", "partial", name="matchlevel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "us",
                "world",
                "vintage",
                "commemorative",
                "errorStar",
                "military",
                "replica",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("denomination", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("type_first_year", sa.Integer(), nullable=True),
        sa.Column("type_last_year", sa.Integer(), nullable=True),
        sa.Column(
            "filter_year",
            sa.Integer(),
            sa.Computed("coalesce(year, type_first_year)", persisted=True),
            nullable=True,
        ),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("is_star", sa.Boolean(), nullable=False),
        sa.Column("is_replacement", sa.Boolean(), nullable=False),
        sa.Column(
            "printing_error",
            sa.Enum(
                "mismatched_serials",
                "miscut",
                "inverted_overprint",
                "other",
                name="printingerror",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("value_low_usd", sa.Double(), nullable=True),
        sa.Column("value_high_usd", sa.Double(), nullable=True),
        sa.Column(
            "value_midpoint_usd",
            sa.Double(),
            sa.Computed("(value_low_usd + value_high_usd) / 2", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "value_basis",
            sa.Enum(
                "face",
                "estimate",
                "sales",
                "owner",
                name="notevaluebasis",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("exact_value_amount", sa.Double(), nullable=True),
        sa.Column("exact_value_currency", sa.Text(), nullable=True),
        sa.Column("price_paid_usd", sa.Double(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("depends_on_market", sa.Boolean(), nullable=False),
        sa.Column("catalog_version", sa.Text(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_notes_scan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
        sa.UniqueConstraint("scan_id", name=op.f("uq_notes_scan_id")),
    )
    op.create_index(
        "ix_notes_by_country", "notes", ["user_id", "country", "filter_year", "id"], unique=False
    )
    op.create_index("ix_notes_by_date", "notes", ["user_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_notes_by_high_value",
        "notes",
        ["user_id", sa.literal_column("value_midpoint_usd DESC NULLS LAST"), "id"],
        unique=False,
    )
    op.create_index(
        "ix_notes_by_low_value", "notes", ["user_id", "value_midpoint_usd", "id"], unique=False
    )
    op.create_index(op.f("ix_notes_catalog_type_id"), "notes", ["catalog_type_id"], unique=False)
    op.create_index(
        "ix_notes_totals",
        "notes",
        ["user_id"],
        unique=False,
        postgresql_include=[
            "category",
            "country",
            "country_code",
            "filter_year",
            "value_midpoint_usd",
            "price_paid_usd",
        ],
    )
    op.create_index(op.f("ix_notes_user_id"), "notes", ["user_id"], unique=False)
    op.create_index(op.f("ix_notes_user_id_serial"), "notes", ["user_id", "serial"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_subject"],
            ["device_credentials.auth_subject"],
            name=op.f("fk_sessions_auth_subject"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_auth_subject"), "sessions", ["auth_subject"], unique=False)
    op.create_table(
        "own_sales",
        sa.Column("note_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price_amount", sa.Double(), nullable=False),
        sa.Column("price_currency", sa.Text(), nullable=False),
        sa.Column("sold_date", sa.Date(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_own_sales_note_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_own_sales")),
    )
    op.create_index(op.f("ix_own_sales_note_id"), "own_sales", ["note_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_own_sales_note_id"), table_name="own_sales")
    op.drop_table("own_sales")
    op.drop_index(op.f("ix_sessions_auth_subject"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_notes_user_id_serial"), table_name="notes")
    op.drop_index(op.f("ix_notes_user_id"), table_name="notes")
    op.drop_index("ix_notes_totals", table_name="notes")
    op.drop_index(op.f("ix_notes_catalog_type_id"), table_name="notes")
    op.drop_index("ix_notes_by_low_value", table_name="notes")
    op.drop_index("ix_notes_by_high_value", table_name="notes")
    op.drop_index("ix_notes_by_date", table_name="notes")
    op.drop_index("ix_notes_by_country", table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_images_scan_id"), table_name="images")
    op.drop_table("images")
    op.drop_index(op.f("ix_billing_events_entitlement_id"), table_name="billing_events")
    op.drop_table("billing_events")
    op.drop_index(op.f("ix_scans_user_id"), table_name="scans")
    op.drop_index(
        "ix_scans_unfinished", table_name="scans", postgresql_where=sa.text("status <> 'done'")
    )
    op.drop_table("scans")
    op.drop_index(op.f("ix_recovery_challenges_user_id"), table_name="recovery_challenges")
    op.drop_table("recovery_challenges")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_device_credentials_user_id"), table_name="device_credentials")
    op.drop_table("device_credentials")
    op.drop_table("daily_usage")
    op.drop_table("users")
    op.drop_index(op.f("ix_sale_records_catalog_type_id_sold_date"), table_name="sale_records")
    op.drop_table("sale_records")
    op.drop_table("fx_rates")
