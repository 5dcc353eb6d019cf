"""The sample catalog: well-known titles whose sections all repeat one short narration."""

import csv
from dataclasses import dataclass
from pathlib import Path

from dozemark.catalog.schemas import CatalogSource
from dozemark.catalog.search.words import split_words

SAMPLE_DIRECTORY = Path(__file__).parent

# `narration.txt` read by eSpeak NG. It is 64 kbit/s MP3 without headers, so copies concatenate.
NARRATION = (SAMPLE_DIRECTORY / "narration.mp3").read_bytes()
NARRATION_DURATION_SEC = 60


@dataclass(frozen=True)
class SampleSection:
    number: int
    repeat_count: int

    @property
    def title(self) -> str:
        return f"Chapter {self.number}"

    @property
    def file_name(self) -> str:
        return f"chapter_{self.number:02}_64kb.mp3"

    @property
    def duration_sec(self) -> int:
        return self.repeat_count * NARRATION_DURATION_SEC

    @property
    def size_bytes(self) -> int:
        return self.repeat_count * len(NARRATION)


@dataclass(frozen=True)
class SampleBook:
    id: int
    source: CatalogSource
    title: str
    author: str
    language: str
    genre_ids: tuple[int, ...]
    description: str
    cover_scene: str
    cover_hue: int

    @property
    def identifier(self) -> str:
        return "_".join([*split_words(self.title), "sample"])


def _load_books() -> list[SampleBook]:
    with (SAMPLE_DIRECTORY / "books.csv").open(encoding="utf-8", newline="") as file:
        return [
            SampleBook(
                id=book_id,
                source=CatalogSource(row["source"]),
                title=row["title"],
                author=row["author"],
                language=row["language"],
                genre_ids=tuple(map(int, row["genre_ids"].split())),
                description=row["description"],
                cover_scene=row["cover_scene"],
                cover_hue=int(row["cover_hue"]),
            )
            for book_id, row in enumerate(csv.DictReader(file), start=1)
        ]


# In order of popularity.
BOOKS_BY_IDENTIFIER = {book.identifier: book for book in _load_books()}
SECTIONS = [SampleSection(number, count) for number, count in enumerate((2, 3, 1, 4, 2), start=1)]
