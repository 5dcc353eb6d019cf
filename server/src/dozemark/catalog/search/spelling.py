from difflib import get_close_matches
from string import ascii_lowercase

from sqlalchemy import ARRAY, Text, any_, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.models import SearchEntry, VocabularyWord

MIN_CORRECTED_WORD_LENGTH = 3
MAX_SHORT_WORD_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 3
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 5
MIN_CORRECTION_RATIO = 0.75


async def find_corrections(
    session: AsyncSession, words: list[str], *, may_correct_known_words: bool
) -> dict[str, list[str]]:
    """Map each of `words` that may be misspelled to similar words of titles and authors."""
    candidates = [
        word for word in words if len(word) >= MIN_CORRECTED_WORD_LENGTH and word.isalpha()
    ]
    known_words = set(
        await session.scalars(
            select(VocabularyWord.word).where(VocabularyWord.word.in_(candidates))
        )
    )
    suspect_words = [word for word in candidates if word not in known_words]
    if not suspect_words and may_correct_known_words:
        # A typo can produce another valid word.
        suspect_words = candidates
    if len(suspect_words) > MAX_CORRECTED_WORD_COUNT:
        return {}
    return {
        word: similar
        for word in suspect_words
        if (similar := await _find_similar_words(session, word))
    }


async def rebuild_vocabulary(session: AsyncSession) -> None:
    words = select(func.unnest(func.tsvector_to_array(SearchEntry.heading_words)))
    stored_words = select(VocabularyWord.word)
    await session.execute(
        delete(VocabularyWord).where(VocabularyWord.word.in_(stored_words.except_(words)))
    )
    await session.execute(insert(VocabularyWord).from_select(["word"], words.except_(stored_words)))


async def _find_similar_words(session: AsyncSession, word: str) -> list[str]:
    is_edit = VocabularyWord.word == any_(literal(_list_edits(word), ARRAY(Text)))
    candidates = await session.scalars(
        select(VocabularyWord.word)
        .where(VocabularyWord.word.bool_op("%")(word) | is_edit, VocabularyWord.word != word)
        .order_by(
            is_edit.desc(), func.similarity(VocabularyWord.word, word).desc(), VocabularyWord.word
        )
        .limit(CANDIDATE_COUNT)
    )
    return get_close_matches(word, candidates.all(), CORRECTION_COUNT, MIN_CORRECTION_RATIO)


def _list_edits(word: str) -> list[str]:
    """List the single edits that change too many trigrams for the `%` operator to find them."""
    splits = [(word[:index], word[index:]) for index in range(len(word))]
    edits = [head + tail[1] + tail[0] + tail[2:] for head, tail in splits[:-1]]
    if len(word) <= MAX_SHORT_WORD_LENGTH:
        edits += [head + letter + tail for head, tail in splits for letter in ascii_lowercase]
    return edits
