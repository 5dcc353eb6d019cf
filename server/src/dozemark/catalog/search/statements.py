"""The SQL of a search. It is built once, because building it costs more CPU than running it.

Every statement binds `category` and `language`, which may be null, and `limit`. The keyword
statements also bind `title_key`, `exact_query` and `broad_query`.
"""

from enum import IntEnum, auto

from sqlalchemy import (
    CTE,
    ColumnElement,
    Executable,
    Integer,
    SQLColumnExpression,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from dozemark.catalog.models import LibriVoxBook, SearchEntry
from dozemark.catalog.repository import MATCHES_FILTERS, SELECT_SUMMARIES

LIMIT = bindparam("limit", type_=Integer)


class Rank(IntEnum):
    """Best first. A heading is the title and the author; a partial match needs the broad query."""

    EXACT_TITLE = auto()
    TITLE = auto()
    HEADING = auto()
    PARTIAL_TITLE = auto()
    PARTIAL_HEADING = auto()
    DESCRIPTION = auto()


def _match_words(vector: SQLColumnExpression[str], parameter_name: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(cast(bindparam(parameter_name), TSQUERY))


def _select_best_entries(rank: ColumnElement[int], *conditions: ColumnElement[bool]) -> CTE:
    """Ties go to the most downloaded book, then to the shortest title."""
    rank = rank.label("rank")
    title_length = func.length(SearchEntry.title_words).label("title_length")
    return (
        select(rank, SearchEntry.download_count, title_length, SearchEntry.book_id)
        .where(MATCHES_FILTERS, *conditions)
        .order_by(rank, SearchEntry.download_count.desc(), title_length, SearchEntry.book_id)
        .limit(LIMIT)
        .cte()
    )


def _select_summaries(*entry_groups: CTE) -> Executable:
    """Merge the groups in their common order, and join the wide book rows only to those entries."""
    entries = union_all(*(select(group) for group in entry_groups)).subquery()
    rank, download_count, title_length, book_id = entries.columns
    return (
        SELECT_SUMMARIES.add_columns(rank)
        .join_from(LibriVoxBook, entries, LibriVoxBook.id == book_id)
        .order_by(rank, download_count.desc(), title_length, book_id)
        .limit(LIMIT)
    )


HEADING_MATCHES = _select_best_entries(
    case(
        (SearchEntry.title_key == bindparam("title_key"), Rank.EXACT_TITLE.value),
        (_match_words(SearchEntry.title_words, "exact_query"), Rank.TITLE.value),
        (_match_words(SearchEntry.heading_words, "exact_query"), Rank.HEADING.value),
        (_match_words(SearchEntry.title_words, "broad_query"), Rank.PARTIAL_TITLE.value),
        else_=Rank.PARTIAL_HEADING.value,
    ),
    _match_words(SearchEntry.heading_words, "broad_query"),
)
DESCRIPTION_MATCHES = _select_best_entries(
    literal(Rank.DESCRIPTION.value),
    _match_words(SearchEntry.all_words, "broad_query"),
    ~_match_words(SearchEntry.heading_words, "broad_query"),
    # PostgreSQL evaluates this first, and skips the scan when the headings fill the limit.
    select(func.count()).select_from(HEADING_MATCHES).scalar_subquery() < LIMIT,
)

SELECT_BY_POPULARITY = _select_summaries(_select_best_entries(rank=literal(0)))
SELECT_BY_HEADING = _select_summaries(HEADING_MATCHES)
SELECT_BY_HEADING_OR_DESCRIPTION = _select_summaries(HEADING_MATCHES, DESCRIPTION_MATCHES)
