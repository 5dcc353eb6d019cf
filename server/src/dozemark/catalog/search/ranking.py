"""Finds and orders LibriVox books.

Each step runs only while the earlier ones have not filled the requested count:

1. Title and author: the exact title, then the title, then the title and author together; whole
   words before a partial last word.
2. The description.
3. Title and author with corrected spelling, when step 1 found nothing.

Ties go to the most downloaded book.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.models import SearchEntry
from dozemark.catalog.schemas import SearchParameters
from dozemark.catalog.search.spelling import find_corrections
from dozemark.catalog.search.words import STOP_WORDS, build_word_set_key, split_words

TIE_BREAKERS = (SearchEntry.download_count.desc(), func.length(SearchEntry.title_words))


def build_filters(parameters: SearchParameters) -> list[ColumnElement[bool]]:
    filters = []
    if parameters.category:
        filters.append(SearchEntry.categories.contains([parameters.category.value]))
    if parameters.language:
        filters.append(SearchEntry.language == parameters.language)
    return filters


async def find_book_ids(
    session: AsyncSession, parameters: SearchParameters, limit: int
) -> list[int]:
    """Return the best `limit` ids. The result is a prefix of that for any larger `limit`."""
    matches = _MatchCollector(session, build_filters(parameters), limit)
    if parameters.q is None:
        await matches.collect([], [SearchEntry.download_count.desc()])
    elif words := _split_query(parameters.q):
        await _collect_keyword_matches(session, matches, words)
    return matches.book_ids


class _MatchCollector:
    """Appends the results of successive queries, without duplicates, up to a limit."""

    def __init__(
        self, session: AsyncSession, filters: list[ColumnElement[bool]], limit: int
    ) -> None:
        self._session = session
        self._filters = filters
        self._limit = limit
        self.book_ids: list[int] = []

    @property
    def is_full(self) -> bool:
        return len(self.book_ids) == self._limit

    async def collect(
        self, conditions: Sequence[ColumnElement[bool]], order: Sequence[ColumnElement[Any]]
    ) -> None:
        if self.is_full:
            return
        found_ids = await self._session.scalars(
            select(SearchEntry.book_id)
            .where(*conditions, *self._filters)
            .order_by(*order, SearchEntry.book_id)
            .limit(self._limit)
        )
        self.book_ids = list(dict.fromkeys([*self.book_ids, *found_ids]))[: self._limit]


async def _collect_keyword_matches(
    session: AsyncSession, matches: _MatchCollector, words: list[str]
) -> None:
    await _collect_heading_matches(matches, words, corrections={})
    has_heading_match = bool(matches.book_ids)
    query = _build_broad_query(words, corrections={})
    await matches.collect([_match_words(SearchEntry.all_words, query)], TIE_BREAKERS)
    if has_heading_match or matches.is_full:
        return
    corrections = await find_corrections(
        session, words, may_correct_known_words=not matches.book_ids
    )
    if corrections:
        await _collect_heading_matches(matches, words, corrections)


async def _collect_heading_matches(
    matches: _MatchCollector, words: list[str], corrections: dict[str, list[str]]
) -> None:
    best_words = [corrections.get(word, [word])[0] for word in words]
    exact_query = " & ".join(best_words)
    broad_query = _build_broad_query(words, corrections)
    rank = case(
        (SearchEntry.title_key == build_word_set_key(best_words), 0),
        (_match_words(SearchEntry.title_words, exact_query), 1),
        (_match_words(SearchEntry.heading_words, exact_query), 2),
        (_match_words(SearchEntry.title_words, broad_query), 3),
        else_=4,
    )
    await matches.collect(
        [_match_words(SearchEntry.heading_words, broad_query)], [rank, *TIE_BREAKERS]
    )


def _split_query(text: str) -> list[str]:
    """Drop stop words, except the last word, which may be the start of a longer one."""
    words = split_words(text)
    return [word for word in words[:-1] if word not in STOP_WORDS] + words[-1:]


def _build_broad_query(words: list[str], corrections: dict[str, list[str]]) -> str:
    """Return a `tsquery` that accepts each word or a correction, and the last word as a prefix."""
    alternatives = [[word, *corrections.get(word, [])] for word in words]
    alternatives[-1][0] += ":*"
    return " & ".join(f"({' | '.join(terms)})" for terms in alternatives)


def _match_words(vector: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(cast(query, TSQUERY))
