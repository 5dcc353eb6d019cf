"""Serves the sample audio, and points section URLs at it instead of at archive.org."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.responses import StreamingResponse

from dev.samples.books import NARRATION, SECTIONS
from dozemark.auth.dependencies import require_caller
from dozemark.catalog.providers.archive_urls import ARCHIVE_ORIGIN
from dozemark.catalog.router import get_book
from dozemark.catalog.schemas import CatalogBook
from dozemark.errors import ApiError, ErrorCode

# About 1 MB/s, slow enough to see a download's progress.
CHUNK_BYTES = 64 * 1024
CHUNK_INTERVAL_SEC = 0.06

router = APIRouter(include_in_schema=False)


@router.get("/discover/book/{source}/{id}", dependencies=[Depends(require_caller)])
async def get_book_with_sample_audio(
    book: Annotated[CatalogBook, Depends(get_book)], request: Request
) -> CatalogBook:
    """The URLs use the request's host, which differs between a browser and an emulator."""
    for section in book.sections:
        section.url = section.url.replace(ARCHIVE_ORIGIN, f"{request.base_url}dev", 1)
    return book


@router.get("/dev/download/{identifier}/{file_name}")
async def download_section(identifier: str, file_name: str) -> StreamingResponse:
    section = next((section for section in SECTIONS if section.file_name == file_name), None)
    if section is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{identifier} has no file {file_name}.")
    return StreamingResponse(
        _stream_throttled(NARRATION * section.repeat_count),
        media_type="audio/mpeg",
        headers={"Content-Length": str(section.size_bytes)},
    )


async def _stream_throttled(content: bytes) -> AsyncIterator[bytes]:
    for offset in range(0, len(content), CHUNK_BYTES):
        await asyncio.sleep(CHUNK_INTERVAL_SEC)
        yield content[offset : offset + CHUNK_BYTES]
