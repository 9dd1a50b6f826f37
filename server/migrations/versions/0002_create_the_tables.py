"""Create the tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "customer_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("request_sha256", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name", sa.String(collation="und-x-icu"), nullable=False),
        sa.Column(
            "kind", sa.Enum("credit", "advance", name="accountkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("credit_limit_minor", sa.BigInteger(), nullable=False),
        sa.Column("balance_minor", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_accounts")),
        sa.UniqueConstraint("client_key", name=op.f("uq_customer_accounts_client_key")),
    )
    op.create_index(op.f("ix_customer_accounts_name_id"), "customer_accounts", ["name", "id"], unique=False)
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sa.String(collation="und-x-icu"), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
        sa.UniqueConstraint("code", name=op.f("uq_locations_code")),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("wrong_password", "code_request", "wrong_code", name="attemptkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_attempts")),
    )
    op.create_index(
        op.f("ix_sign_in_attempts_email_kind_expires_at"),
        "sign_in_attempts",
        ["email", "kind", "expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sa.String(collation="und-x-icu"), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "registrar", "incharge", "entry", "filler", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("active", "disabled", name="userstatus", native_enum=False, length=40), nullable=False
        ),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("access_version", sa.Integer(), nullable=False),
        sa.Column("last_sign_in_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "audit_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "user.created",
                "user.updated",
                "user.disabled",
                "user.enabled",
                "user.deleted",
                "user.invited",
                "user.sessions_revoked",
                "user.password_set",
                "location.created",
                "location.updated",
                "location.price_created",
                "location.price_cancelled",
                "location.dispenser_created",
                "location.dispenser_updated",
                "location.arm_created",
                "location.arm_updated",
                "tag_batch.created",
                "vehicle.submitted",
                "vehicle.updated",
                "vehicle.approved",
                "vehicle.rejected",
                "vehicle.resubmitted",
                "vehicle.suspended",
                "vehicle.reinstated",
                "vehicle.tag_replaced",
                "vehicle.photo_added",
                "vehicle.photo_removed",
                "gate_entry.allowed",
                "gate_entry.rejected",
                "gate_entry.closed",
                "fill.created",
                "fill.voided",
                "fill.replaced",
                "account.created",
                "account.updated",
                "account.topped_up",
                "account.adjusted",
                "cash_handover.created",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "entity",
            sa.Enum(
                "user",
                "location",
                "tag_batch",
                "vehicle",
                "gate_entry",
                "fill",
                "account",
                "cash_handover",
                name="entity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_log_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_log")),
    )
    op.create_index(op.f("ix_audit_log_at_id"), "audit_log", ["at", "id"], unique=False)
    op.create_index(op.f("ix_audit_log_entity_at_id"), "audit_log", ["entity", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_log_entity_id_at_id"), "audit_log", ["entity_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_log_location_id_at_id"), "audit_log", ["location_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_log_user_id_at_id"), "audit_log", ["user_id", "at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_log_user_id_entity_at_id"), "audit_log", ["user_id", "entity", "at", "id"], unique=False
    )
    op.create_table(
        "cash_handovers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("filler_id", sa.Uuid(), nullable=False),
        sa.Column("count_marker", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("fill_count", sa.Integer(), nullable=False),
        sa.Column("expected_minor", sa.BigInteger(), nullable=False),
        sa.Column("cash_counted_minor", sa.BigInteger(), nullable=False),
        sa.Column("slips_minor", sa.BigInteger(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("by_user", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["by_user"], ["users.id"], name=op.f("fk_cash_handovers_by_user")),
        sa.ForeignKeyConstraint(["filler_id"], ["users.id"], name=op.f("fk_cash_handovers_filler_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_cash_handovers_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_handovers")),
        sa.UniqueConstraint("client_key", name=op.f("uq_cash_handovers_client_key")),
    )
    op.create_index(op.f("ix_cash_handovers_at_id"), "cash_handovers", ["at", "id"], unique=False)
    op.create_index(op.f("ix_cash_handovers_by_user"), "cash_handovers", ["by_user"], unique=False)
    op.create_index(
        op.f("ix_cash_handovers_filler_id_at_id"), "cash_handovers", ["filler_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_cash_handovers_location_id_at_id"), "cash_handovers", ["location_id", "at", "id"], unique=False
    )
    op.create_table(
        "dispensers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(collation="und-x-icu"), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_dispensers_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispensers")),
    )
    op.create_index(
        "uq_dispensers_label", "dispensers", ["location_id", sa.literal_column("lower(label)")], unique=True
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("invitation", "sign_in_code", name="mailkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum("waiting", "sent", "failed", name="deliverystate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outbox_mails_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_outbox_mails_user_id_kind")),
    )
    op.create_table(
        "prices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("price_per_kg_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("effective_from", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("cancelled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_prices_created_by")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_prices_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prices")),
    )
    op.create_index(
        op.f("ix_prices_location_id_effective_from_id"), "prices", ["location_id", "effective_from", "id"], unique=False
    )
    op.create_table(
        "receipt_counters",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_receipt_counters_location_id")),
        sa.PrimaryKeyConstraint("location_id", "business_date", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "tag_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tag_count", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_tag_batches_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tag_batches")),
    )
    op.create_table(
        "user_locations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_user_locations_location_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_locations_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "location_id", name=op.f("pk_user_locations")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method", sa.Enum("password", "code", name="signinmethod", native_enum=False, length=40), nullable=False
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "arms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dispenser_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(collation="und-x-icu"), nullable=False),
        sa.Column("short_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["dispenser_id"], ["dispensers.id"], name=op.f("fk_arms_dispenser_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_arms")),
        sa.UniqueConstraint("short_code", name=op.f("uq_arms_short_code")),
    )
    op.create_index("uq_arms_label", "arms", ["dispenser_id", sa.literal_column("lower(label)")], unique=True)
    op.create_table(
        "qr_tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("short_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["batch_id"], ["tag_batches.id"], name=op.f("fk_qr_tags_batch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_qr_tags")),
        sa.UniqueConstraint("short_code", name=op.f("uq_qr_tags_short_code")),
    )
    op.create_index(op.f("ix_qr_tags_batch_id"), "qr_tags", ["batch_id"], unique=False)
    op.create_table(
        "daily_sales",
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("arm_id", sa.Uuid(), nullable=False),
        sa.Column("filler_id", sa.Uuid(), nullable=False),
        sa.Column(
            "payment_type",
            sa.Enum("cash", "credit", "advance", name="paymenttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("fill_count", sa.Integer(), nullable=False),
        sa.Column("quantity_kg", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["arm_id"], ["arms.id"], name=op.f("fk_daily_sales_arm_id")),
        sa.ForeignKeyConstraint(["filler_id"], ["users.id"], name=op.f("fk_daily_sales_filler_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_daily_sales_location_id")),
        sa.PrimaryKeyConstraint(
            "business_date", "location_id", "arm_id", "filler_id", "payment_type", name=op.f("pk_daily_sales")
        ),
    )
    op.create_index(op.f("ix_daily_sales_filler_id"), "daily_sales", ["filler_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("tag_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("reg_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "reg_number_key", sa.String(), sa.Computed("replace(reg_number, '-', '')", persisted=True), nullable=True
        ),
        sa.Column("owner_name", sa.String(collation="und-x-icu"), nullable=False),
        sa.Column("owner_name_key", sa.String(), sa.Computed("lower(owner_name)", persisted=True), nullable=True),
        sa.Column("owner_phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("car", "tricycle", "bus", "truck", "other", name="vehicletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("make_model", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("cylinder_kg", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("cylinder_test_due_on", sa.Date(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("has_unreviewed_account", sa.Boolean(), nullable=False),
        sa.Column(
            "chargeable_account_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN NOT has_unreviewed_account THEN account_id ELSE NULL END", persisted=True),
            nullable=True,
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "suspended", name="vehiclestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reject_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("suspend_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("submitted_by", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("reviewed_by", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["customer_accounts.id"], name=op.f("fk_vehicles_account_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_vehicles_location_id")),
        sa.ForeignKeyConstraint(["reviewed_by"], ["users.id"], name=op.f("fk_vehicles_reviewed_by")),
        sa.ForeignKeyConstraint(["submitted_by"], ["users.id"], name=op.f("fk_vehicles_submitted_by")),
        sa.ForeignKeyConstraint(["tag_id"], ["qr_tags.id"], name=op.f("fk_vehicles_tag_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("client_key", name=op.f("uq_vehicles_client_key")),
        sa.UniqueConstraint("reg_number_key", name=op.f("uq_vehicles_reg_number_key")),
        sa.UniqueConstraint("tag_id", name=op.f("uq_vehicles_tag_id")),
    )
    op.create_index(op.f("ix_vehicles_account_id"), "vehicles", ["account_id"], unique=False)
    op.create_index(op.f("ix_vehicles_cylinder_test_due_on"), "vehicles", ["cylinder_test_due_on"], unique=False)
    op.create_index(
        "ix_vehicles_owner_name_key_trigram",
        "vehicles",
        ["owner_name_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"owner_name_key": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_vehicles_owner_phone_trigram",
        "vehicles",
        ["owner_phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"owner_phone": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_vehicles_reg_number_key_trigram",
        "vehicles",
        ["reg_number_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"reg_number_key": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_vehicles_status_location_id"), "vehicles", ["status", "location_id"], unique=False)
    op.create_index(
        op.f("ix_vehicles_status_submitted_at_id"), "vehicles", ["status", "submitted_at", "id"], unique=False
    )
    op.create_index(op.f("ix_vehicles_submitted_at_id"), "vehicles", ["submitted_at", "id"], unique=False)
    op.create_index(
        op.f("ix_vehicles_submitted_by_submitted_at_id"),
        "vehicles",
        ["submitted_by", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "gate_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum("allowed", "rejected", name="gatedecision", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("by_user", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "filled", "expired", name="gateentrystate", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["by_user"], ["users.id"], name=op.f("fk_gate_entries_by_user")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_gate_entries_location_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_gate_entries_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gate_entries")),
        sa.UniqueConstraint("client_key", name=op.f("uq_gate_entries_client_key")),
    )
    op.create_index(op.f("ix_gate_entries_by_user"), "gate_entries", ["by_user"], unique=False)
    op.create_index(
        op.f("ix_gate_entries_location_id_at_id"), "gate_entries", ["location_id", "at", "id"], unique=False
    )
    op.create_index(
        "uq_gate_entries_open",
        "gate_entries",
        ["location_id", "vehicle_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "vehicle_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("upload_sha256", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_vehicle_photos_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_photos")),
        sa.UniqueConstraint("vehicle_id", "upload_sha256", name=op.f("uq_vehicle_photos_vehicle_id_upload_sha256")),
    )
    op.create_table(
        "fills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=False),
        sa.Column("gate_entry_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("arm_id", sa.Uuid(), nullable=False),
        sa.Column("quantity_kg", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("price_per_kg_minor", sa.BigInteger(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "payment_type",
            sa.Enum("cash", "credit", "advance", name="paymenttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_no", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("by_user", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("handover_id", sa.Uuid(), nullable=True),
        sa.Column("location_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reg_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("dispenser_label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("arm_label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("filler_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("account_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("balance_after_minor", sa.BigInteger(), nullable=True),
        sa.Column("voided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("replaces_fill_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_by_fill_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_key",
            sa.Text(),
            sa.Computed("replace(receipt_no || ' ' || reg_number || ' ', '-', '')", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["account_id"], ["customer_accounts.id"], name=op.f("fk_fills_account_id")),
        sa.ForeignKeyConstraint(["arm_id"], ["arms.id"], name=op.f("fk_fills_arm_id")),
        sa.ForeignKeyConstraint(["by_user"], ["users.id"], name=op.f("fk_fills_by_user")),
        sa.ForeignKeyConstraint(["gate_entry_id"], ["gate_entries.id"], name=op.f("fk_fills_gate_entry_id")),
        sa.ForeignKeyConstraint(["handover_id"], ["cash_handovers.id"], name=op.f("fk_fills_handover_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_fills_location_id")),
        sa.ForeignKeyConstraint(["replaced_by_fill_id"], ["fills.id"], name=op.f("fk_fills_replaced_by_fill_id")),
        sa.ForeignKeyConstraint(["replaces_fill_id"], ["fills.id"], name=op.f("fk_fills_replaces_fill_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_fills_vehicle_id")),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_fills_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fills")),
        sa.UniqueConstraint("client_key", name=op.f("uq_fills_client_key")),
        sa.UniqueConstraint("receipt_no", name=op.f("uq_fills_receipt_no")),
    )
    op.create_index(op.f("ix_fills_at_id"), "fills", ["at", "id"], unique=False)
    op.create_index(op.f("ix_fills_by_user_at_id"), "fills", ["by_user", "at", "id"], unique=False)
    op.create_index(
        op.f("ix_fills_handover_id"),
        "fills",
        ["handover_id"],
        unique=False,
        postgresql_where=sa.text("handover_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_fills_location_id_at_id"), "fills", ["location_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_fills_payment_type_at_id"), "fills", ["payment_type", "at", "id"], unique=False)
    op.create_index(
        "ix_fills_search_key_characters",
        "fills",
        [sa.literal_column("string_to_array(search_key, NULL::text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "ix_fills_search_key_trigram",
        "fills",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(op.f("ix_fills_vehicle_id_at_id"), "fills", ["vehicle_id", "at", "id"], unique=False)
    op.create_index(
        "ix_fills_void_by_handover",
        "fills",
        ["handover_id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )
    op.create_index(
        "ix_fills_voided", "fills", ["at", "id"], unique=False, postgresql_where=sa.text("voided_at IS NOT NULL")
    )
    op.create_index(
        op.f("ix_fills_voided_at"),
        "fills",
        ["voided_at"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_fills_voided_by"),
        "fills",
        ["voided_by"],
        unique=False,
        postgresql_where=sa.text("voided_by IS NOT NULL"),
    )
    op.create_index(
        "ix_fills_without_handover",
        "fills",
        ["location_id", "by_user"],
        unique=False,
        postgresql_where=sa.text("handover_id IS NULL"),
    )
    op.create_index(
        "uq_fills_gate_entry_id", "fills", ["gate_entry_id"], unique=True, postgresql_where=sa.text("voided_at IS NULL")
    )
    op.create_table(
        "account_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("topup", "fill", "adjustment", name="accountentrykind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_minor", sa.BigInteger(), nullable=False),
        sa.Column("fill_id", sa.Uuid(), nullable=True),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["customer_accounts.id"], name=op.f("fk_account_entries_account_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_account_entries_created_by")),
        sa.ForeignKeyConstraint(["fill_id"], ["fills.id"], name=op.f("fk_account_entries_fill_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_entries")),
        sa.UniqueConstraint("client_key", name=op.f("uq_account_entries_client_key")),
    )
    op.create_index(
        op.f("ix_account_entries_account_id_created_at_id"),
        "account_entries",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_account_entries_created_by"), "account_entries", ["created_by"], unique=False)
    op.create_index(
        "ix_account_entries_manual",
        "account_entries",
        ["account_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("fill_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_account_entries_manual", table_name="account_entries", postgresql_where=sa.text("fill_id IS NULL")
    )
    op.drop_index(op.f("ix_account_entries_created_by"), table_name="account_entries")
    op.drop_index(op.f("ix_account_entries_account_id_created_at_id"), table_name="account_entries")
    op.drop_table("account_entries")
    op.drop_index("uq_fills_gate_entry_id", table_name="fills", postgresql_where=sa.text("voided_at IS NULL"))
    op.drop_index("ix_fills_without_handover", table_name="fills", postgresql_where=sa.text("handover_id IS NULL"))
    op.drop_index(op.f("ix_fills_voided_by"), table_name="fills", postgresql_where=sa.text("voided_by IS NOT NULL"))
    op.drop_index(op.f("ix_fills_voided_at"), table_name="fills", postgresql_where=sa.text("voided_at IS NOT NULL"))
    op.drop_index("ix_fills_voided", table_name="fills", postgresql_where=sa.text("voided_at IS NOT NULL"))
    op.drop_index("ix_fills_void_by_handover", table_name="fills", postgresql_where=sa.text("voided_at IS NOT NULL"))
    op.drop_index(op.f("ix_fills_vehicle_id_at_id"), table_name="fills")
    op.drop_index(
        "ix_fills_search_key_trigram",
        table_name="fills",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(
        "ix_fills_search_key_characters",
        table_name="fills",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_fills_payment_type_at_id"), table_name="fills")
    op.drop_index(op.f("ix_fills_location_id_at_id"), table_name="fills")
    op.drop_index(op.f("ix_fills_handover_id"), table_name="fills", postgresql_where=sa.text("handover_id IS NOT NULL"))
    op.drop_index(op.f("ix_fills_by_user_at_id"), table_name="fills")
    op.drop_index(op.f("ix_fills_at_id"), table_name="fills")
    op.drop_table("fills")
    op.drop_table("vehicle_photos")
    op.drop_index("uq_gate_entries_open", table_name="gate_entries", postgresql_where=sa.text("state = 'open'"))
    op.drop_index(op.f("ix_gate_entries_location_id_at_id"), table_name="gate_entries")
    op.drop_index(op.f("ix_gate_entries_by_user"), table_name="gate_entries")
    op.drop_table("gate_entries")
    op.drop_index(op.f("ix_vehicles_submitted_by_submitted_at_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_submitted_at_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_status_submitted_at_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_status_location_id"), table_name="vehicles")
    op.drop_index(
        "ix_vehicles_reg_number_key_trigram",
        table_name="vehicles",
        postgresql_using="gin",
        postgresql_ops={"reg_number_key": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_vehicles_owner_phone_trigram",
        table_name="vehicles",
        postgresql_using="gin",
        postgresql_ops={"owner_phone": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_vehicles_owner_name_key_trigram",
        table_name="vehicles",
        postgresql_using="gin",
        postgresql_ops={"owner_name_key": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_vehicles_cylinder_test_due_on"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_account_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_daily_sales_filler_id"), table_name="daily_sales")
    op.drop_table("daily_sales")
    op.drop_index(op.f("ix_qr_tags_batch_id"), table_name="qr_tags")
    op.drop_table("qr_tags")
    op.drop_index("uq_arms_label", table_name="arms")
    op.drop_table("arms")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("user_locations")
    op.drop_table("tag_batches")
    op.drop_table("sign_in_codes")
    op.drop_table("receipt_counters")
    op.drop_index(op.f("ix_prices_location_id_effective_from_id"), table_name="prices")
    op.drop_table("prices")
    op.drop_table("outbox_mails")
    op.drop_index("uq_dispensers_label", table_name="dispensers")
    op.drop_table("dispensers")
    op.drop_index(op.f("ix_cash_handovers_location_id_at_id"), table_name="cash_handovers")
    op.drop_index(op.f("ix_cash_handovers_filler_id_at_id"), table_name="cash_handovers")
    op.drop_index(op.f("ix_cash_handovers_by_user"), table_name="cash_handovers")
    op.drop_index(op.f("ix_cash_handovers_at_id"), table_name="cash_handovers")
    op.drop_table("cash_handovers")
    op.drop_index(op.f("ix_audit_log_user_id_entity_at_id"), table_name="audit_log")
    op.drop_index(op.f("ix_audit_log_user_id_at_id"), table_name="audit_log")
    op.drop_index(op.f("ix_audit_log_location_id_at_id"), table_name="audit_log")
    op.drop_index(op.f("ix_audit_log_entity_id_at_id"), table_name="audit_log")
    op.drop_index(op.f("ix_audit_log_entity_at_id"), table_name="audit_log")
    op.drop_index(op.f("ix_audit_log_at_id"), table_name="audit_log")
    op.drop_table("audit_log")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_attempts_email_kind_expires_at"), table_name="sign_in_attempts")
    op.drop_table("sign_in_attempts")
    op.drop_table("locations")
    op.drop_index(op.f("ix_customer_accounts_name_id"), table_name="customer_accounts")
    op.drop_table("customer_accounts")
