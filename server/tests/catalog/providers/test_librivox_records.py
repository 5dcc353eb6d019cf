import pytest

from dozemark.catalog.providers.librivox_records import BookRecord, convert_record
from tests.support.providers import build_record, build_section


def convert_book(**overrides):
    return convert_record(BookRecord.model_validate(build_record(1, **overrides)))


def list_section_titles(*sections):
    return [section.title for section in convert_book(sections=sections).sections]


@pytest.mark.parametrize(
    "overrides",
    [
        {"url_librivox": ""},
        {"url_iarchive": ""},
        {"sections": []},
        {"sections": [build_section(1, listen_url=None)]},
    ],
)
def test_unfinished_project_is_hidden(overrides):
    assert convert_book(**overrides) is None


@pytest.mark.parametrize(
    ("prefix", "expected"), [("The ", "The Île"), ("L'", "L'Île"), (None, "Île")]
)
def test_title_includes_its_prefix(prefix, expected):
    assert convert_book(title="Île", title_prefix=prefix).title == expected


def test_sections_are_sorted_numerically():
    titles = list_section_titles(build_section(10), build_section(0), build_section(2))
    assert titles == ["Chapter 0", "Chapter 2", "Chapter 10"]


def test_untitled_section_is_numbered():
    assert list_section_titles(build_section(0, title=None)) == ["Section 1"]


@pytest.mark.parametrize(
    "url",
    [
        None,
        "https://archive.org/download/item/notes.pdf",
        "https://example.com/download/item/2.mp3",
        build_section(1)["listen_url"],
    ],
)
def test_section_without_its_own_archive_audio_is_dropped(url):
    assert list_section_titles(build_section(1), build_section(2, listen_url=url)) == ["Chapter 1"]


@pytest.mark.parametrize(
    "url",
    [
        " http://www.archive.org/download/item_1/part 1.mp3  ",
        "https://ia800100.us.archive.org/8/items/item_1/part%201.mp3",
        "https://archive.org/details/item_1/part 1.mp3",
        "https://archive.org/download/item_1/part 1.mp3archive.org/download/item_1/part 1.mp3",
        "part 1.mp3",
    ],
)
def test_section_url_is_normalized(url):
    (section,) = convert_book(sections=[build_section(1, listen_url=url)]).sections
    assert section.url == "https://archive.org/download/item_1/part%201.mp3"


@pytest.mark.parametrize(("playtime", "expected_sec"), [("100", 700), ("0", 5000)])
def test_duration_is_the_section_sum_when_all_are_known(playtime, expected_sec):
    sections = [build_section(1), build_section(2, playtime=playtime)]
    assert convert_book(sections=sections, totaltimesecs=5000).duration_sec == expected_sec


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>One <b>bold</b>  word.</p><p>Two</p>", "One bold word.\n\nTwo"),
        ("One<BR>Two<br /><br /><br />Three", "One\nTwo\n\nThree"),
        ("<ul><li>One</li><li>Two</li></ul>", "One\nTwo"),
        ("Caf&eacute; &amp; 1 < 2", "Café & 1 < 2"),
        ("Text<script>run()</script>\0", "Text"),
    ],
)
def test_description_is_plain_text(html, expected):
    assert convert_book(description=html).description == expected
