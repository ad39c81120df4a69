"""Create the initial schema. Constraint names follow the naming convention of the models."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_account_tables()
    create_event_tables()
    create_item_tables()
    create_loan_table()


def downgrade() -> None:
    op.execute("DROP TABLE loan_entries, items, photos, attendees, deleted_events, events")
    op.execute("DROP TABLE attempt_counters, reset_codes, user_sessions, users")
    op.execute("DROP TYPE loanaction, itemstate, itemcategory, eventstatus, plan, authmethod")


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("auth_method", sa.Enum("apple", "password", name="authmethod"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("apple_subject", sa.String(), nullable=True),
        sa.Column("apple_client_id", sa.String(), nullable=True),
        sa.Column("encrypted_apple_refresh_token", sa.String(), nullable=True),
        sa.Column("entitlement_active", sa.Boolean(), nullable=False),
        sa.Column("entitlement_plan", sa.Enum("monthly", "annual", name="plan"), nullable=True),
        sa.Column("entitlement_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(auth_method = 'apple') = (apple_subject IS NOT NULL)", name="apple_credentials"
        ),
        sa.CheckConstraint(
            "(auth_method = 'password') = (password_hash IS NOT NULL AND email IS NOT NULL)",
            name="password_credentials",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("apple_subject"),
    )
    op.create_index(
        "ix_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_user_sessions_user_id", "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )


def create_event_tables() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(length=1000), nullable=False),
        sa.Column("status", sa.Enum("active", "closed", name="eventstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name="date_order"),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("owner_id", "id"),
    )
    op.create_table(
        "deleted_events",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id"),
    )
    op.create_table(
        "attendees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("contact", sa.String(length=120), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id", "event_id"], ["events.owner_id", "events.id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("id", "event_id"),
    )
    op.create_index("ix_attendees_event_id", "attendees", ["event_id"], unique=False)


def create_item_tables() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_photos_owner_id", "photos", ["owner_id"], unique=False)
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column(
            "category",
            sa.Enum("body", "lens", "flash", "tripod", "other", name="itemcategory"),
            nullable=False,
        ),
        sa.Column("make_model", sa.String(length=120), nullable=False),
        sa.Column("serial", sa.String(length=80), nullable=False),
        sa.Column("notes", sa.String(length=1000), nullable=False),
        sa.Column("label_code", sa.String(length=8), nullable=False),
        sa.Column(
            "state", sa.Enum("available", "on_loan", "retired", name="itemstate"), nullable=False
        ),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("creation_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint(
            "(state = 'on_loan') = (holder_id IS NOT NULL)", name="holder_if_on_loan"
        ),
        sa.CheckConstraint(
            "label_code ~ '^[23456789ABCDEFGHJKLMNPQRSTUVWXYZ]{8}$'", name="label_code_format"
        ),
        sa.CheckConstraint("deleted_at IS NULL OR holder_id IS NULL", name="no_holder_if_deleted"),
        sa.ForeignKeyConstraint(
            ["holder_id", "event_id"],
            ["attendees.id", "attendees.event_id"],
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id", "event_id"], ["events.owner_id", "events.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_id", "label_code"),
        sa.UniqueConstraint("id", "event_id"),
    )
    op.create_index("ix_items_holder_id", "items", ["holder_id"], unique=False)
    op.create_index(
        "ix_items_owner_id_label_code", "items", ["owner_id", "label_code"], unique=False
    )
    op.create_index("ix_items_photo_id", "items", ["photo_id"], unique=False)


def create_loan_table() -> None:
    op.create_table(
        "loan_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Enum("out", "in", "swap", name="loanaction"), nullable=False),
        sa.Column("attendee_id", sa.Uuid(), nullable=True),
        sa.Column("from_attendee_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.String(length=64), nullable=False),
        sa.Column("reverts_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint("(action = 'in') = (attendee_id IS NULL)", name="attendee"),
        sa.CheckConstraint("(action = 'out') = (from_attendee_id IS NULL)", name="from_attendee"),
        sa.ForeignKeyConstraint(
            ["attendee_id", "event_id"],
            ["attendees.id", "attendees.event_id"],
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["from_attendee_id", "event_id"],
            ["attendees.id", "attendees.event_id"],
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "event_id"],
            ["items.id", "items.event_id"],
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_loan_entries_attendee_id", "loan_entries", ["attendee_id"], unique=False)
    op.create_index(
        "ix_loan_entries_event_id_revision", "loan_entries", ["event_id", "revision"], unique=False
    )
    op.create_index(
        "ix_loan_entries_from_attendee_id", "loan_entries", ["from_attendee_id"], unique=False
    )
    op.create_index("ix_loan_entries_item_id", "loan_entries", ["item_id"], unique=False)
