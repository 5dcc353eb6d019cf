"""Builds Archive search queries. Syntax in a user's text is removed, as escaping is unreliable."""

import re
from collections.abc import Iterable

from dozemark.catalog.categories import CATEGORY_RULES
from dozemark.catalog.languages import find_language
from dozemark.catalog.schemas import SearchParameters

# The Archive refuses a query of more than about 2,000 characters.
MAX_WORD_COUNT = 12
WORD = re.compile(r"[^\W_]+(?:'[^\W_]+)*")
OPERATORS = {"and", "or", "not"}


def build_search_clauses(parameters: SearchParameters) -> list[str]:
    clauses = [
        f'(title:"{word}" OR creator:"{word}" OR subject:"{word}")'
        for word in extract_words(parameters.q or "")
    ]
    if parameters.language:
        clauses.append(build_any_of_clause("language", _list_language_values(parameters.language)))
    if parameters.category:
        rule = CATEGORY_RULES[parameters.category]
        clauses.append(build_any_of_clause("subject", rule.subjects))
        if rule.excluded_subjects:
            clauses.append("NOT " + build_any_of_clause("subject", rule.excluded_subjects))
    return clauses


def build_any_of_clause(field: str, values: Iterable[str]) -> str:
    alternatives = " OR ".join(f'"{value}"' for value in values)
    return f"{field}:({alternatives})"


def extract_words(text: str) -> list[str]:
    words = WORD.findall(text.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'"))
    return [word for word in words if word not in OPERATORS][:MAX_WORD_COUNT]


def _list_language_values(name: str) -> list[str]:
    """Uploaders enter a language as its name or as either of its ISO 639-2 codes."""
    language = find_language(name)
    codes = {language.pt2b, language.pt2t} - {""} if language else set()
    return [" ".join(extract_words(name)), *sorted(codes)]
