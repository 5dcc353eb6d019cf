"""Finds and orders LibriVox books.

Matches in the title and the author come first, then matches in the description. When no title or
author matches, those that match with corrected spelling follow.
"""

from dozemark.catalog.books import BookSummary, remove_duplicates
from dozemark.catalog.repository import bind_filters, convert_rows
from dozemark.catalog.schemas import SearchParameters
from dozemark.catalog.search.spelling import Corrections, find_corrections
from dozemark.catalog.search.statements import (
    SELECT_BY_HEADING,
    SELECT_BY_HEADING_OR_DESCRIPTION,
    SELECT_BY_POPULARITY,
    Rank,
)
from dozemark.catalog.search.words import STOP_WORDS, build_word_set_key, split_words
from dozemark.database import Database


async def find_books(
    database: Database, parameters: SearchParameters, limit: int
) -> list[BookSummary]:
    """Return the best `limit` books. The result is a prefix of that for any larger `limit`."""
    scope = {**bind_filters(parameters), "limit": limit}
    if parameters.q is None:
        return convert_rows(await database.execute(SELECT_BY_POPULARITY, scope))
    words = _split_query(parameters.q)
    if not words:
        return []

    keywords = _bind_keywords(words, corrections={})
    rows = (await database.execute(SELECT_BY_HEADING_OR_DESCRIPTION, scope | keywords)).all()
    books = convert_rows(rows)
    if len(books) == limit or any(row.rank < Rank.DESCRIPTION for row in rows):
        return books

    if corrections := await find_corrections(database, words):
        keywords = _bind_keywords(words, corrections)
        books += convert_rows(await database.execute(SELECT_BY_HEADING, scope | keywords))
    return remove_duplicates(books)[:limit]


def _split_query(text: str) -> list[str]:
    """Drop stop words, except the last word, which may be the start of a longer one."""
    words = split_words(text)
    return [word for word in words[:-1] if word not in STOP_WORDS] + words[-1:]


def _bind_keywords(words: list[str], corrections: Corrections) -> dict[str, str]:
    best_words = [corrections.get(word, [word])[0] for word in words]
    return {
        "title_key": build_word_set_key(best_words),
        "exact_query": " & ".join(best_words),
        "broad_query": _build_broad_query(words, corrections),
    }


def _build_broad_query(words: list[str], corrections: Corrections) -> str:
    """Return a `tsquery` that accepts each word or a correction, and the last word as a prefix."""
    alternatives = [[word, *corrections.get(word, [])] for word in words]
    alternatives[-1][0] += ":*"
    return " & ".join(f"({' | '.join(terms)})" for terms in alternatives)
