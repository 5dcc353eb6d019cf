"""Stores resized covers on disk."""

import time
from hashlib import sha256
from pathlib import Path

import aiofiles
import aiofiles.os

NO_COVER = b""
"""Cached for a book without a usable image, so that its source is not fetched on each request."""
NO_COVER_LIFETIME_SEC = 24 * 60 * 60


class CoverCache:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def read_cover(self, key: str) -> bytes | None:
        """Return a JPEG or `NO_COVER`, or `None` on a cache miss."""
        path = self._build_path(key)
        try:
            async with aiofiles.open(path, "rb") as file:
                cover = await file.read()
            return None if cover == NO_COVER and await _is_expired(path) else cover
        except FileNotFoundError:
            return None

    async def write_cover(self, key: str, cover: bytes) -> None:
        """Replace the file atomically, because another process may be reading it."""
        path = self._build_path(key)
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        async with aiofiles.tempfile.TemporaryDirectory(dir=self._directory) as temporary_directory:
            temporary_path = Path(temporary_directory, path.name)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(cover)
            await aiofiles.os.replace(temporary_path, path)

    def _build_path(self, key: str) -> Path:
        # Keys are case-sensitive and some file systems are not, so the name is a hash.
        return self._directory / f"{sha256(key.encode()).hexdigest()}.jpg"


async def _is_expired(path: Path) -> bool:
    return time.time() - await aiofiles.os.path.getmtime(path) >= NO_COVER_LIFETIME_SEC
