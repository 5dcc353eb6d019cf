"""Splits books and queries into the same lowercase ASCII words.

Normalizing here makes matching independent of the database's locale, and leaves no character
that has a meaning in `tsvector` or `tsquery` syntax.
"""

import re
from collections.abc import Iterable

from anyascii import anyascii

MAX_WORD_LENGTH = 64
STOP_WORDS = frozenset({"a", "an", "and", "by", "of", "the"})

WORD = re.compile(r"[a-z0-9]+(?:'[a-z0-9]+)*")
INITIALS = re.compile(r"\b(?:[A-Z]\. ?){2,4}")
IDEOGRAPH = re.compile(r"[\u3400-\u9fff]")
PARENTHESIZED_TEXT = re.compile(r"\([^()]*\)")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in order, without apostrophes."""
    return [word.replace("'", "") for word in _find_words(text)]


def build_word_vector(text: str) -> str:
    """Return a `tsvector` literal. `l'ane` gives `lane`, `l` and `ane`; `H. G.` also gives `hg`."""
    words = {re.sub(r"\W", "", initials).lower() for initials in INITIALS.findall(text)}
    for word in _find_words(text):
        words.update([word.replace("'", ""), *word.split("'")])
    return " ".join(sorted(words))


def build_title_key(title: str) -> str:
    """Return the key that an exact title query has. Suffixes like `(version 2)` are ignored."""
    return build_word_set_key(split_words(PARENTHESIZED_TEXT.sub(" ", title)))


def build_word_set_key(words: Iterable[str]) -> str:
    return " ".join(sorted(set(words) - STOP_WORDS))


def _find_words(text: str) -> list[str]:
    # Chinese and Japanese are written without spaces, so each ideograph counts as a word.
    ascii_text = anyascii(IDEOGRAPH.sub(r" \g<0> ", text)).lower()
    return [word[:MAX_WORD_LENGTH] for word in WORD.findall(ascii_text)]
