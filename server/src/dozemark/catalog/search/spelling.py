from difflib import get_close_matches
from string import ascii_lowercase

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select

from dozemark.catalog.models import VocabularyWord
from dozemark.database import Database

MIN_CORRECTED_WORD_LENGTH = 3
MAX_SHORT_WORD_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 3
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 10
MIN_CORRECTION_RATIO = 0.75

Corrections = dict[str, list[str]]

WORD = bindparam("word", type_=Text)
IS_EDIT = VocabularyWord.word == any_(bindparam("edits", type_=ARRAY(Text)))
SELECT_SIMILAR_WORDS = (
    select(VocabularyWord.word)
    .where(VocabularyWord.word.bool_op("%")(WORD) | IS_EDIT, VocabularyWord.word != WORD)
    .order_by(
        IS_EDIT.desc(), func.similarity(VocabularyWord.word, WORD).desc(), VocabularyWord.word
    )
    .limit(CANDIDATE_COUNT)
)
SELECT_KNOWN_WORDS = select(VocabularyWord.word).where(
    VocabularyWord.word == any_(bindparam("words", type_=ARRAY(Text)))
)


async def find_corrections(database: Database, words: list[str]) -> Corrections:
    """Map each of `words` that may be misspelled to similar words of titles and authors."""
    candidates = [
        word for word in words if len(word) >= MIN_CORRECTED_WORD_LENGTH and word.isalpha()
    ]
    rows = await database.execute(SELECT_KNOWN_WORDS, {"words": candidates})
    known_words = set(rows.scalars())
    # When every word is known, a typo may have produced another valid word.
    possible_typos = [word for word in candidates if word not in known_words] or candidates
    if len(possible_typos) > MAX_CORRECTED_WORD_COUNT:
        return {}
    return {
        word: similar_words
        for word in possible_typos
        if (similar_words := await _find_similar_words(database, word))
    }


async def _find_similar_words(database: Database, word: str) -> list[str]:
    rows = await database.execute(SELECT_SIMILAR_WORDS, {"word": word, "edits": _list_edits(word)})
    return get_close_matches(word, rows.scalars().all(), CORRECTION_COUNT, MIN_CORRECTION_RATIO)


def _list_edits(word: str) -> list[str]:
    """List the single edits that change too many trigrams for the `%` operator to find them."""
    splits = [(word[:index], word[index:]) for index in range(len(word))]
    edits = [head + tail[1] + tail[0] + tail[2:] for head, tail in splits[:-1]]
    if len(word) <= MAX_SHORT_WORD_LENGTH:
        edits += [head + letter + tail for head, tail in splits for letter in ascii_lowercase]
    return edits
