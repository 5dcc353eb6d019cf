"""The part of LibriVox's genre tree that the categories use. Its API does not expose the tree."""

from collections.abc import Iterable
from enum import IntEnum


class Genre(IntEnum):
    CHILDRENS_FICTION = 1
    CHILDRENS_NONFICTION = 2
    ADVENTURE = 3
    ANTIQUITY = 4
    CRIME_FICTION = 5
    EROTICA = 9
    TRAVEL_FICTION = 10
    FAIRY_TALES = 11
    FAMILY_LIFE = 12
    FANTASTIC_FICTION = 13
    GENERAL_FICTION = 15
    HORROR = 16
    GOTHIC = 17
    HUMOROUS_FICTION = 19
    LITERARY_FICTION = 20
    NATURE_FICTION = 21
    NAUTICAL_FICTION = 23
    POETRY = 25
    ROMANCE = 27
    SHORT_STORIES = 31
    THRILLERS = 33
    WAR_FICTION = 34
    WESTERNS = 35
    CHILDRENS_POETRY = 43
    WAR = 73
    ANIMALS = 77
    BIOGRAPHY = 80
    HISTORY = 87
    NATURE = 96
    PHILOSOPHY = 98
    TRAVEL = 108
    TRUE_CRIME = 109
    GARDENING = 119


DESCENDANT_IDS = {
    Genre.CHILDRENS_FICTION: {37, 38, 39, 40, 41, 42, 43, 44, 45, 46},
    Genre.CHILDRENS_NONFICTION: {47, 48, 49, 50, 51, 144, 145},
    Genre.CRIME_FICTION: {22},
    Genre.FANTASTIC_FICTION: {11, 16, 17, 30, 55},
    Genre.GENERAL_FICTION: {52, 53, 54},
    Genre.POETRY: {62, 63, 64, 65, 66, 67, 68, 69, 70, 71},
    Genre.SHORT_STORIES: {75, 76},
    Genre.BIOGRAPHY: {111},
    Genre.HISTORY: {113, 114, 115, 116, 117},
    Genre.PHILOSOPHY: {123, 124, 125, 126, 127, 143},
    Genre.TRAVEL: {138},
}


def add_ancestors(genre_ids: Iterable[int]) -> set[int]:
    genres = set(genre_ids)
    return genres | {parent for parent, children in DESCENDANT_IDS.items() if genres & children}
