"""Counts the queries for which the search endpoint ranks an expected book in the top 3."""

import asyncio
from collections import Counter
from pathlib import Path

from scripts.catalog_server import run_catalog_server
from scripts.search_inputs import LabeledQuery, parse_inputs

TOP_RESULT_COUNT = 3
MIN_PASSED_PERCENT = 98


async def count_passed_queries(page_paths: list[Path], queries: list[LabeledQuery]) -> Counter[str]:
    passed_by_kind = Counter[str]()
    async with run_catalog_server(page_paths) as server, server.create_client() as client:
        print(f"Loaded {await server.count_books():,} books")
        for query in queries:
            response = await client.get("/discover/search", params={"q": query.query})
            books = response.json()["items"][:TOP_RESULT_COUNT] if response.is_success else []
            if any(book["id"] in query.expected_ids for book in books):
                passed_by_kind[query.kind] += 1
            else:
                titles = [book["title"] for book in books]
                print(f"FAIL {query.query!r}: HTTP {response.status_code}, {titles}")
    return passed_by_kind


def main() -> int:
    page_paths, queries = parse_inputs(__doc__)
    passed_by_kind = asyncio.run(count_passed_queries(page_paths, queries))
    for kind, query_count in Counter(query.kind for query in queries).items():
        print(f"{kind}: {passed_by_kind[kind]} of {query_count}")
    passed_count = passed_by_kind.total()
    print(f"{passed_count} passed, {len(queries) - passed_count} failed")
    return 0 if passed_count * 100 >= len(queries) * MIN_PASSED_PERCENT else 1


if __name__ == "__main__":
    raise SystemExit(main())
