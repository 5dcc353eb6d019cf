from hashlib import sha256

from fastapi import APIRouter, Request, Response, status

from dozemark.catalog.schemas import BookIdPath, CatalogSource
from dozemark.client_id import ClientId
from dozemark.errors import ErrorCode, describe_errors
from dozemark.services import AppServices

COVER_PATH = "/media/covers/{source}/{id}.jpg"
COVER_MEDIA_TYPE = "image/jpeg"
COVER_MAX_AGE_SEC = 365 * 24 * 60 * 60

router = APIRouter(tags=["media"])


def build_cover_url(request: Request, source: CatalogSource, book_id: str) -> str:
    return str(request.base_url).rstrip("/") + COVER_PATH.format(source=source, id=book_id)


@router.get(
    COVER_PATH,
    response_class=Response,
    responses={
        status.HTTP_200_OK: {"content": {COVER_MEDIA_TYPE: {}}},
        status.HTTP_304_NOT_MODIFIED: {"description": "`If-None-Match` holds the cover's ETag."},
        **describe_errors(
            ErrorCode.NOT_FOUND, ErrorCode.RATE_LIMITED, ErrorCode.PROVIDER_UNAVAILABLE
        ),
    },
)
async def get_cover(
    source: CatalogSource,
    id: BookIdPath,
    request: Request,
    client_id: ClientId,
    services: AppServices,
) -> Response:
    """Returns a catalog book's cover. It needs no token, so that image components can load it."""
    image = await services.covers.get_cover(source, id, client_id)
    headers = {
        "Cache-Control": f"public, max-age={COVER_MAX_AGE_SEC}, immutable",
        "ETag": f'"{sha256(image).hexdigest()}"',
    }
    if headers["ETag"] in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(image, media_type=COVER_MEDIA_TYPE, headers=headers)
