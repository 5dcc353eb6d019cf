"""Scriptable providers, and builders for their responses."""

import inspect

import httpx

from dev.providers import handle_librivox_request


def build_section(number, **overrides):
    return {
        "section_number": str(number),
        "title": f"Chapter {number}",
        "listen_url": f"https://www.archive.org/download/item/chapter_{number}_64kb.mp3",
        "playtime": "600",
        **overrides,
    }


def build_record(book_id, title="Harbor Lights", author="Ada Marsh", genre_ids=(), **overrides):
    first_name, _, last_name = author.rpartition(" ")
    return {
        "id": str(book_id),
        "title": title,
        "description": "",
        "language": "English",
        "totaltimesecs": 600,
        "url_librivox": f"https://librivox.org/book-{book_id}/",
        "url_iarchive": f"https://www.archive.org/details/item_{book_id}",
        "coverart_jpg": f"https://archive.org/download/covers/{book_id}.jpg",
        "authors": [{"first_name": first_name, "last_name": last_name}],
        "genres": [{"id": str(genre_id)} for genre_id in genre_ids],
        "sections": [build_section(1)],
        **overrides,
    }


def build_records(count):
    return [build_record(book_id) for book_id in range(1, count + 1)]


def build_file(name, **overrides):
    return {"name": name, "format": "VBR MP3", "length": "61.5", "size": "1000", **overrides}


def build_item(files=None, **metadata):
    defaults = {"identifier": "tides", "title": "Tides", "mediatype": "audio"}
    return {
        "metadata": {**defaults, "collection": "librivoxaudio", **metadata},
        "files": files or [build_file("01.mp3")],
    }


def build_handler(status, **content):
    return lambda request: httpx.Response(status, **content)


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out", request=request)


def raise_connection_error(request):
    raise httpx.ConnectError("refused", request=request)


PROVIDER_FAILURES = {
    "empty_500": build_handler(500, html=""),
    "error_with_200": build_handler(200, json={"error": "[BACKEND_ERROR] no shards"}),
    "html_outage_page": build_handler(200, html="<html><h1>Database error</h1></html>"),
    "html_404": build_handler(404, html="<html>Not found</html>"),
    "rate_limited": build_handler(429, headers={"Retry-After": "0"}),
    "timeout": raise_timeout,
    "connection_error": raise_connection_error,
}


class FakeProvider:
    """Records requests and passes them to `handler`, which a test can replace."""

    def __init__(self):
        self.requests = []
        self.handler = self.build_response

    def build_response(self, request):
        raise NotImplementedError

    async def handle_request(self, request):
        self.requests.append(request)
        response = self.handler(request)
        return await response if inspect.isawaitable(response) else response

    def list_parameter_values(self, name):
        return [request.url.params.get(name) for request in self.requests]


class FakeLibriVox(FakeProvider):
    records = ()

    def build_response(self, request):
        return handle_librivox_request(request, self.records)


class FakeArchive(FakeProvider):
    docs = ()
    item = None

    def build_response(self, request):
        if request.url.path.startswith("/metadata/"):
            return httpx.Response(200, json=self.item or {})
        return httpx.Response(200, json={"response": {"docs": self.docs}})
