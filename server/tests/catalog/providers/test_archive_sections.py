import pytest

from dozemark.catalog.providers.archive_records import ItemFile
from dozemark.catalog.providers.archive_sections import select_sections
from tests.support.providers import build_file


def select_file_names(*files):
    sections = select_sections("tides", [ItemFile.model_validate(file) for file in files])
    return [section.url.removeprefix("https://archive.org/download/tides/") for section in sections]


def test_each_chapter_appears_once_in_64_kbps():
    assert select_file_names(
        build_file("1_128kb.mp3", format="128Kbps MP3"),
        build_file("1.mp3", original="1_128kb.mp3"),
        build_file("1.ogg", format="Ogg Vorbis", original="1_128kb.mp3"),
        build_file("1_64kb.mp3", format="64Kbps MP3", original="1_128kb.mp3"),
        build_file("book.m4b", format="Audiobook"),
    ) == ["1_64kb.mp3"]


def test_two_original_encodings_are_one_chapter():
    files = [build_file("1.mp3"), build_file("1_64kb.mp3", format="64Kbps MP3")]
    assert select_file_names(*files) == ["1_64kb.mp3"]


def test_chapter_without_a_64_kbps_file_is_kept():
    files = [build_file("1_64kb.mp3", format="64Kbps MP3"), build_file("2.mp3")]
    assert select_file_names(*files) == ["1_64kb.mp3", "2.mp3"]


def test_m4b_is_used_without_chapter_files():
    assert select_file_names(build_file("book.m4b", length=None)) == ["book.m4b"]


def test_track_numbers_of_the_originals_set_the_order():
    assert select_file_names(
        build_file("a.wav", track="10/"),
        build_file("a.mp3", original="a.wav"),
        build_file("b.mp3", track="02/13"),
    ) == ["b.mp3", "a.mp3"]


@pytest.mark.parametrize("track", ["1", "side A", None])
def test_unreliable_track_numbers_fall_back_to_natural_order(track):
    files = [build_file("part10.mp3", track="1"), build_file("part2.mp3", track=track)]
    assert select_file_names(*files) == ["part2.mp3", "part10.mp3"]


def test_file_names_are_percent_encoded():
    assert select_file_names(build_file("disc 1/why #2?.mp3")) == ["disc%201/why%20%232%3F.mp3"]
