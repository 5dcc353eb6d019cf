import pytest


@pytest.fixture
def search_ids(client):
    async def fetch_ids(q="", **parameters):
        response = await client.get("/discover/search", params={"q": q, **parameters})
        return [book["id"] for book in response.raise_for_status().json()["items"]]

    return fetch_ids
