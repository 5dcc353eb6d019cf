import pytest

from dozemark.catalog.genres import Genre
from tests.support.api import get_error
from tests.support.providers import build_record, build_records

DETECTIVE_FICTION_ID = 22


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("The Secret Garden", "garden secret"),
        ("The Secret Garden", "secret gar"),
        ("The Secret Garden", "secrt garden"),
        ("The Secret Garden", "secert gadren"),
        ("The Secret Garden", "secrt gar"),
        ("The Secret Garden", "garden by MARSH"),
        ("Moby Dick", "moby dik"),
        ("Tales by H. G. Wells", "hg wells"),
        ("Pride & Prejudice", "the pride and prejudice"),
        ("Contes de la Bécasse", "becasse"),
        ("Contes de la Becasse", "bécasse"),
        ("L'Âne mort", "ane mort"),
        ("Alexander's Bridge", "alexanders bridge"),
        ("Alexander's Bridge", "Alexander\N{RIGHT SINGLE QUOTATION MARK}s bridge"),
        ("Белые ночи", "НОЧИ"),
        ("唐詩三百首", "三百"),
        ("Compute!", "compute! (:* & | \\ ' \0"),
    ],
)
async def test_query_finds_the_title(sync_records, search_ids, title, query):
    await sync_records(build_record(1, "Unrelated", "Ben Stone"), build_record(2, title))
    assert await search_ids(query) == ["2"]


@pytest.mark.parametrize("query", ["zeppelin", "%%", "__", "harbor zeppelin"])
async def test_unmatched_query_finds_nothing(sync_records, search_ids, query):
    await sync_records(build_record(1))
    assert await search_ids(query) == []


async def test_spelling_in_a_description_does_not_hide_the_author(sync_records, search_ids):
    await sync_records(
        build_record(1, "Hunger", description="Often compared with Dostoevsky."),
        build_record(2, "The Idiot", "Fyodor Dostoyevsky"),
    )
    assert await search_ids("dostoevsky") == ["1", "2"]


async def test_typo_that_is_another_known_word_is_corrected(sync_records, search_ids):
    await sync_records(build_record(1, "The Oregon Trail"), build_record(2, "The Trial"))
    assert await search_ids("oregon trial") == ["1"]


async def test_description_match_does_not_prevent_correcting_a_known_word(sync_records, search_ids):
    await sync_records(
        build_record(1, "Desert Trails", "Mary Austin", description="Read by Jane Reed."),
        build_record(2, "Emma", "Jane Austen"),
    )
    assert await search_ids("jane austin") == ["1", "2"]


async def test_title_ranks_over_author_over_description(sync_records, search_ids, archive):
    archive.docs = [{"identifier": "item_1", "downloads": 900}]
    await sync_records(
        build_record(1, "Fog", description="A winter in London."),
        build_record(2, "White Fang", "Jack London"),
        build_record(3, "Walks in London"),
        build_record(4, "London (version 2)"),
    )
    assert await search_ids("london") == ["4", "3", "2", "1"]


async def test_whole_author_name_ranks_over_partial_title_word(sync_records, search_ids):
    await sync_records(build_record(1, "Poems"), build_record(2, "The Raven", "Edgar Poe"))
    assert await search_ids("poe") == ["2", "1"]


@pytest.mark.parametrize("query", ["", "harbor"])
async def test_download_count_breaks_ties(sync_records, search_ids, archive, query):
    archive.docs = [
        {"identifier": "item_2", "downloads": 90},
        {"identifier": "item_3", "downloads": 5},
    ]
    await sync_records(*build_records(3))
    assert await search_ids(query) == ["2", "3", "1"]


async def test_category_includes_descendant_genres(sync_records, search_ids):
    await sync_records(build_record(1), build_record(2, genre_ids=[DETECTIVE_FICTION_ID]))
    assert await search_ids("harbor", category="mystery") == ["2"]


@pytest.mark.parametrize("genre", [Genre.HORROR, Genre.WAR, Genre.WAR_FICTION, Genre.EROTICA])
async def test_bedtime_excludes_disturbing_genres(sync_records, search_ids, genre):
    await sync_records(
        build_record(1, genre_ids=[Genre.NATURE]), build_record(2, genre_ids=[Genre.NATURE, genre])
    )
    assert await search_ids(category="bedtime") == ["1"]


async def test_categories_start_with_bedtime(client):
    assert (await client.get("/discover/categories")).json()[0] == {
        "id": "bedtime",
        "name": "Bedtime",
    }


async def test_language_filters_results(sync_records, search_ids):
    await sync_records(build_record(1), build_record(2, language="German"))
    assert await search_ids(language="German") == ["2"]


async def test_languages_are_listed_by_book_count(sync_records, client):
    await sync_records(
        *build_records(2),
        build_record(3, language="Greek"),
        build_record(4, language="Multilingual"),
    )
    assert (await client.get("/discover/languages")).json() == [
        {"name": "English", "code": "en", "bookCount": 2},
        {"name": "Greek", "code": "el", "bookCount": 1},
        {"name": "Multilingual", "code": None, "bookCount": 1},
    ]


async def test_pages_list_every_match_once(sync_records, client, archive):
    described = [build_record(book_id, "Fog", description="A harbor.") for book_id in range(26, 40)]
    await sync_records(*build_records(25), *described)
    archive.docs = [{"identifier": name} for name in ("tides", "item_7", "gulls")]
    pages = [
        (await client.get("/discover/search", params={"q": "harbor", "page": page})).json()
        for page in (1, 2, 3)
    ]
    book_ids = [book["id"] for page in pages for book in page["items"]]
    assert book_ids == [*map(str, range(1, 40)), "tides", "gulls"]
    assert [page["nextPage"] for page in pages] == [2, 3, None]


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "a"},
        {"q": "a" * 201},
        {"category": "opera"},
        {"language": "\0"},
        {"page": 0},
        {"page": 101},
    ],
)
async def test_invalid_parameter_is_refused(client, parameters):
    response = await client.get("/discover/search", params=parameters)
    assert get_error(response) == (422, "invalid_request")
