"""Discover's categories, defined on LibriVox's genre tree."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from dozemark.catalog.genres import Genre, add_ancestors


class CategoryId(StrEnum):
    BEDTIME = auto()
    CLASSICS = auto()
    MYSTERY = auto()
    NATURE = auto()
    POETRY = auto()
    SHORT_STORIES = auto()
    CHILDREN = auto()
    FANTASY = auto()
    ADVENTURE = auto()
    HISTORY = auto()
    PHILOSOPHY = auto()


@dataclass(frozen=True)
class CategoryRule:
    """Genres select LibriVox books, descendants included; subjects select Archive items."""

    name: str
    genres: tuple[Genre, ...]
    subjects: tuple[str, ...]
    excluded_genres: tuple[Genre, ...] = ()
    excluded_subjects: tuple[str, ...] = ()


CATEGORY_RULES = {
    CategoryId.BEDTIME: CategoryRule(
        "Bedtime",
        genres=(
            Genre.CHILDRENS_FICTION,
            Genre.FAIRY_TALES,
            Genre.FAMILY_LIFE,
            Genre.HUMOROUS_FICTION,
            Genre.NATURE_FICTION,
            Genre.NATURE,
            Genre.GARDENING,
        ),
        subjects=("fairy tales", "nature", "children", "gardening"),
        excluded_genres=(
            Genre.HORROR,
            Genre.GOTHIC,
            Genre.WAR_FICTION,
            Genre.WAR,
            Genre.EROTICA,
            Genre.THRILLERS,
            Genre.CRIME_FICTION,
            Genre.TRUE_CRIME,
        ),
        excluded_subjects=("horror", "ghost", "war", "erotica", "crime"),
    ),
    CategoryId.CLASSICS: CategoryRule(
        "Classics",
        genres=(Genre.GENERAL_FICTION, Genre.LITERARY_FICTION, Genre.ROMANCE, Genre.ANTIQUITY),
        subjects=("classics", "literature", "novel"),
    ),
    CategoryId.MYSTERY: CategoryRule(
        "Mystery",
        genres=(Genre.CRIME_FICTION, Genre.THRILLERS),
        subjects=("mystery", "detective"),
    ),
    CategoryId.NATURE: CategoryRule(
        "Nature",
        genres=(Genre.NATURE, Genre.NATURE_FICTION, Genre.ANIMALS, Genre.GARDENING),
        subjects=("nature", "animals", "gardening"),
    ),
    CategoryId.POETRY: CategoryRule(
        "Poetry", genres=(Genre.POETRY, Genre.CHILDRENS_POETRY), subjects=("poetry",)
    ),
    CategoryId.SHORT_STORIES: CategoryRule(
        "Short stories", genres=(Genre.SHORT_STORIES,), subjects=("short stories",)
    ),
    CategoryId.CHILDREN: CategoryRule(
        "Children",
        genres=(Genre.CHILDRENS_FICTION, Genre.CHILDRENS_NONFICTION),
        subjects=("children",),
    ),
    CategoryId.FANTASY: CategoryRule(
        "Sci-fi & fantasy",
        genres=(Genre.FANTASTIC_FICTION,),
        subjects=("science fiction", "fantasy"),
    ),
    CategoryId.ADVENTURE: CategoryRule(
        "Adventure",
        genres=(
            Genre.ADVENTURE,
            Genre.NAUTICAL_FICTION,
            Genre.WESTERNS,
            Genre.TRAVEL_FICTION,
            Genre.TRAVEL,
        ),
        subjects=("adventure", "travel"),
    ),
    CategoryId.HISTORY: CategoryRule(
        "History", genres=(Genre.HISTORY, Genre.BIOGRAPHY), subjects=("history", "biography")
    ),
    CategoryId.PHILOSOPHY: CategoryRule(
        "Philosophy", genres=(Genre.PHILOSOPHY,), subjects=("philosophy",)
    ),
}


def find_categories(genre_ids: Iterable[int]) -> list[CategoryId]:
    genres = add_ancestors(genre_ids)
    return [
        category
        for category, rule in CATEGORY_RULES.items()
        if genres.intersection(rule.genres) and genres.isdisjoint(rule.excluded_genres)
    ]
