"""Maps between LibriVox's English language names and the ISO 639 codes that the Archive uses."""

from iso639 import Lang, is_language

# Languages whose ISO 639 name differs from LibriVox's, by ISO 639-3 code.
LIBRIVOX_NAMES = {
    "ang": "Old English",
    "ceb": "Bisaya/Cebuano",
    "chu": "Church Slavonic",
    "ell": "Greek",
    "enm": "Middle English",
    "fas": "Persian/Farsi",
    "grc": "Ancient Greek",
    "luo": "Dholuo/Luo",
    "mul": "Multilingual",
    "yue": "Cantonese Chinese",
}
CODES_BY_LIBRIVOX_NAME = {name: code for code, name in LIBRIVOX_NAMES.items()}


def find_language(name_or_code: str) -> Lang | None:
    key = CODES_BY_LIBRIVOX_NAME.get(name_or_code, name_or_code)
    return Lang(key) if is_language(key) else None


def get_language_name(name_or_code: str) -> str:
    language = find_language(name_or_code)
    return LIBRIVOX_NAMES.get(language.pt3, language.name) if language else name_or_code


def find_two_letter_code(name: str) -> str | None:
    language = find_language(name)
    return language.pt1 if language and language.pt1 else None
