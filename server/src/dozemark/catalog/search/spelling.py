from difflib import get_close_matches

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.models import SearchEntry, VocabularyWord

MIN_CORRECTED_WORD_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 3
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 3
MIN_CORRECTION_RATIO = 0.75


async def find_corrections(session: AsyncSession, words: list[str]) -> dict[str, list[str]]:
    """Map each of `words` that may be misspelled to similar words of titles and authors."""
    long_words = [
        word for word in words if len(word) >= MIN_CORRECTED_WORD_LENGTH and word.isalpha()
    ]
    known_words = set(
        await session.scalars(
            select(VocabularyWord.word).where(VocabularyWord.word.in_(long_words))
        )
    )
    # When every word is known, the typo has produced another valid word.
    suspect_words = [word for word in long_words if word not in known_words] or long_words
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
    # Swapped letters change too many trigrams of a short word for `%` to find it.
    transpositions = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
    is_transposition = VocabularyWord.word.in_(transpositions)
    candidates = await session.scalars(
        select(VocabularyWord.word)
        .where(
            VocabularyWord.word.bool_op("%")(word) | is_transposition, VocabularyWord.word != word
        )
        .order_by(
            is_transposition.desc(),
            func.similarity(VocabularyWord.word, word).desc(),
            VocabularyWord.word,
        )
        .limit(CANDIDATE_COUNT)
    )
    return get_close_matches(word, candidates.all(), CORRECTION_COUNT, MIN_CORRECTION_RATIO)
