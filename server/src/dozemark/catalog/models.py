from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dozemark.database import Base


def _define_gin_index(column_name: str, operator_class: str) -> Index:
    # Without a pending list, searches are fast immediately after a sync.
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: operator_class},
        postgresql_with={"fastupdate": "off"},
    )


class LibriVoxBook(Base):
    """A finished book, copied from LibriVox."""

    __tablename__ = "librivox_books"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    archive_identifier: Mapped[str] = mapped_column(index=True)
    title: Mapped[str]
    author: Mapped[str]
    language: Mapped[str | None]
    duration_sec: Mapped[int | None]
    cover_source_url: Mapped[str]
    source_url: Mapped[str]
    description: Mapped[str]
    sections: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    synced_at: Mapped[datetime]


class SearchEntry(Base):
    """What a search filters and sorts on, apart from the wide book row to keep scans short."""

    __tablename__ = "search_entries"
    __table_args__ = (
        _define_gin_index("heading_words", "tsvector_ops"),
        _define_gin_index("all_words", "tsvector_ops"),
        Index("ix_search_entries_popularity", text("download_count DESC"), "book_id"),
    )

    book_id: Mapped[int] = mapped_column(
        ForeignKey(LibriVoxBook.id, ondelete="CASCADE"), primary_key=True
    )
    download_count: Mapped[int] = mapped_column(BigInteger, server_default="0")
    language: Mapped[str | None] = mapped_column(index=True)
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    title_key: Mapped[str]
    title_words: Mapped[str] = mapped_column(TSVECTOR)
    heading_words: Mapped[str] = mapped_column(TSVECTOR)
    """The words of the title and the author."""
    all_words: Mapped[str] = mapped_column(TSVECTOR)
    """The words of the title, the author and the description."""


class VocabularyWord(Base):
    """A word of any title or author, as a candidate for spelling correction."""

    __tablename__ = "vocabulary_words"
    __table_args__ = (_define_gin_index("word", "gin_trgm_ops"),)

    word: Mapped[str] = mapped_column(Text, primary_key=True)


class SyncRun(Base):
    __tablename__ = "sync_runs"

    id: Mapped[int] = mapped_column(primary_key=True)
    released_since: Mapped[datetime | None]
    next_offset: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    @property
    def is_full(self) -> bool:
        return self.released_since is None


class ArchiveCacheEntry(Base):
    __tablename__ = "archive_cache_entries"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    value_json: Mapped[bytes]
    fetched_at: Mapped[datetime]
