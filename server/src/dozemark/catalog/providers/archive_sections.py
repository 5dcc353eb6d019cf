"""Selects one playable file for each chapter of an Archive item."""

import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import PurePosixPath

from natsort import natsorted

from dozemark.catalog.providers.archive_records import ItemFile
from dozemark.catalog.providers.archive_urls import build_download_url
from dozemark.catalog.providers.text import convert_html_to_line, parse_duration_sec
from dozemark.catalog.schemas import CatalogSection

PREFERRED_FORMAT = "64Kbps MP3"
ENCODING_SUFFIX = re.compile(r"(_\d+kb|_vbr)?\.\w+$", re.IGNORECASE)
TRACK_NUMBER = re.compile(r"(\d{1,6})(/\d*)?")


@dataclass(frozen=True)
class Chapter:
    file: ItemFile
    title: str
    track_number: int | None
    duration_sec: int | None


def select_sections(identifier: str, files: list[ItemFile]) -> list[CatalogSection]:
    """Return the public MP3 chapters in order, or whole-book M4B files when there are none."""
    chapters = _find_chapters(files, ".mp3") or _find_chapters(files, ".m4b")
    track_numbers = {chapter.track_number for chapter in chapters} - {None}
    if len(track_numbers) == len(chapters):
        chapters.sort(key=lambda chapter: chapter.track_number or 0)
    return [
        CatalogSection(
            title=chapter.title,
            url=build_download_url(identifier, chapter.file.name),
            duration_sec=chapter.duration_sec,
            size_bytes=chapter.file.size,
        )
        for chapter in chapters
    ]


def _find_chapters(files: list[ItemFile], extension: str) -> list[Chapter]:
    """Return the chapters that have a public file with `extension`, in natural name order."""
    encodings_by_name = defaultdict(list)
    for file in files:
        # Two encodings can both be originals, in which case only their names relate them.
        encodings_by_name[ENCODING_SUFFIX.sub("", file.original or file.name)].append(file)
    chapters = []
    for name in natsorted(encodings_by_name, key=str.casefold):
        encodings = encodings_by_name[name]
        playable = [
            file for file in encodings if file.name.lower().endswith(extension) and not file.private
        ]
        if playable:
            selected = min(
                playable, key=lambda file: (file.format != PREFERRED_FORMAT, file.size or 0)
            )
            chapters.append(_build_chapter(name, selected, encodings))
    return chapters


def _build_chapter(name: str, file: ItemFile, encodings: list[ItemFile]) -> Chapter:
    """A derived file often lacks tags, so missing ones come from its original."""
    original = next((other for other in encodings if other.name == file.original), file)
    track = TRACK_NUMBER.fullmatch(file.track or original.track)
    return Chapter(
        file=file,
        title=convert_html_to_line(file.title or original.title) or PurePosixPath(name).name,
        track_number=int(track[1]) if track else None,
        duration_sec=parse_duration_sec(file.length) or parse_duration_sec(original.length),
    )
