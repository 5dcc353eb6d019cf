"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "archive_cache_entries",
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("value_json", sa.LargeBinary(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_archive_cache_entries")),
    )
    op.create_table(
        "librivox_books",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("archive_identifier", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("author", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("cover_source_url", sa.String(), nullable=False),
        sa.Column("source_url", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("sections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_librivox_books")),
    )
    op.create_index(
        op.f("ix_librivox_books_archive_identifier"), "librivox_books", ["archive_identifier"]
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sync_runs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("released_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_offset", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_runs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "vocabulary_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_vocabulary_words")),
    )
    op.create_index(
        op.f("ix_vocabulary_words_word"),
        "vocabulary_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "search_entries",
        sa.Column("book_id", sa.Integer(), nullable=False),
        sa.Column("download_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("language", sa.String(), nullable=True),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title_key", sa.String(), nullable=False),
        sa.Column("title_words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("heading_words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("all_words", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["book_id"],
            ["librivox_books.id"],
            name=op.f("fk_search_entries_book_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("book_id", name=op.f("pk_search_entries")),
    )
    op.create_index(
        op.f("ix_search_entries_all_words"),
        "search_entries",
        ["all_words"],
        postgresql_using="gin",
        postgresql_ops={"all_words": "tsvector_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_search_entries_heading_words"),
        "search_entries",
        ["heading_words"],
        postgresql_using="gin",
        postgresql_ops={"heading_words": "tsvector_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_search_entries_language"), "search_entries", ["language"])
    op.create_index(
        "ix_search_entries_popularity",
        "search_entries",
        [sa.literal_column("download_count DESC"), "book_id"],
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"])


def downgrade() -> None:
    op.drop_table("user_sessions")
    op.drop_table("search_entries")
    op.drop_table("entitlements")
    op.drop_table("vocabulary_words")
    op.drop_table("users")
    op.drop_table("sync_runs")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("librivox_books")
    op.drop_table("archive_cache_entries")
