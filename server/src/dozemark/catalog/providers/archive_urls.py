import re
from urllib.parse import quote, unquote

ARCHIVE_HOST = "archive.org"
ARCHIVE_ORIGIN = f"https://{ARCHIVE_HOST}"
IDENTIFIER_PATTERN = r"[A-Za-z0-9][A-Za-z0-9_.-]{0,99}"

# `/<n>/items/` is the path on a storage node. LibriVox's records contain all three forms.
ITEM_URL = re.compile(
    r"https?://(?:[\w-]+\.)*archive\.org/(?:details|download|\d+/items)/?"
    rf"(?P<identifier>{IDENTIFIER_PATTERN})(?:/(?P<file_name>.*))?"
)


def parse_item_url(url: str) -> tuple[str, str] | None:
    """Return the identifier and the file name, which is empty for the item itself."""
    match = ITEM_URL.fullmatch(url)
    return (match["identifier"], unquote(match["file_name"] or "")) if match else None


def build_download_url(identifier: str, file_name: str) -> str:
    """Return the permanent URL of a file; storage node URLs change when an item moves."""
    return f"{ARCHIVE_ORIGIN}/download/{identifier}/{quote(file_name)}"


def build_details_url(identifier: str) -> str:
    return f"{ARCHIVE_ORIGIN}/details/{identifier}"


def build_thumbnail_url(identifier: str) -> str:
    return f"{ARCHIVE_ORIGIN}/services/img/{identifier}"
