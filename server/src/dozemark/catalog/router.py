from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from dozemark.auth.dependencies import require_caller
from dozemark.catalog.books import BookSummary
from dozemark.catalog.categories import CATEGORY_RULES
from dozemark.catalog.schemas import (
    BookIdPath,
    CatalogBook,
    CatalogBookSummary,
    CatalogSource,
    Category,
    Language,
    SearchPage,
    SearchParameters,
)
from dozemark.errors import ErrorCode, describe_errors
from dozemark.media.router import build_cover_url
from dozemark.services import AppServices

SOURCE_NAMES = {CatalogSource.LIBRIVOX: "LibriVox", CatalogSource.ARCHIVE: "Internet Archive"}

router = APIRouter(
    prefix="/discover",
    tags=["discover"],
    dependencies=[Depends(require_caller)],
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)


@router.get("/search", responses=describe_errors(ErrorCode.PROVIDER_UNAVAILABLE))
async def search_books(
    parameters: Annotated[SearchParameters, Query()], request: Request, services: AppServices
) -> SearchPage:
    """Returns one page of books, best match first."""
    result = await services.catalog.search_books(parameters)
    return SearchPage(
        items=[_serialize_summary(book, request) for book in result.books],
        next_page=result.next_page,
        partial=result.is_partial,
    )


@router.get(
    "/book/{source}/{id}",
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.PROVIDER_UNAVAILABLE),
)
async def get_book(
    source: CatalogSource, id: BookIdPath, request: Request, services: AppServices
) -> CatalogBook:
    """Returns a book with its description and downloadable sections."""
    book = await services.catalog.get_book(source, id)
    return CatalogBook(
        **dict(_serialize_summary(book, request)),
        description=book.description,
        sections=book.sections,
        size_bytes=sum(section.size_bytes or 0 for section in book.sections),
        source_name=SOURCE_NAMES[book.source],
        source_url=book.source_url,
    )


@router.get("/categories")
async def list_categories() -> list[Category]:
    """Lists the categories in display order."""
    return [Category(id=category, name=rule.name) for category, rule in CATEGORY_RULES.items()]


@router.get("/languages")
async def list_languages(services: AppServices) -> list[Language]:
    """Lists the catalog's languages, most books first. Empty until the first sync starts."""
    return await services.catalog.list_languages()


def _serialize_summary(book: BookSummary, request: Request) -> CatalogBookSummary:
    return CatalogBookSummary(
        source=book.source,
        id=book.id,
        title=book.title,
        author=book.author,
        language=book.language,
        duration_sec=book.duration_sec,
        cover_url=build_cover_url(request, book.source, book.id),
    )
