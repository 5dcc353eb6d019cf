"""The API's single error format."""

import logging
from collections import defaultdict
from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dozemark.database import DATABASE_UNAVAILABLE_ERRORS
from dozemark.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    WRONG_CODE = auto()
    EXPIRED_CODE = auto()
    TOO_MANY_ATTEMPTS = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    QUERY_TOO_LONG = auto()
    INVALID_REQUEST = auto()
    INVALID_EMAIL = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    EMAIL_UNAVAILABLE = auto()
    PROVIDER_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.WRONG_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.EXPIRED_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.QUERY_TOO_LONG: HTTPStatus.REQUEST_URI_TOO_LONG,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.EMAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.PROVIDER_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    STATUS_BY_ERROR_CODE[code]: code
    for code in (ErrorCode.NOT_FOUND, ErrorCode.METHOD_NOT_ALLOWED, ErrorCode.BODY_TOO_LARGE)
}


class ErrorResponse(ApiModel):
    """The body of every 4xx and 5xx response."""

    code: ErrorCode
    message: str
    """For developers. Clients choose the user's text from `code`."""
    retry_after_sec: int | None = None
    """The value of the `Retry-After` header. Set for `rate_limited`."""


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str, retry_after_sec: int | None = None) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, retry_after_sec=retry_after_sec)

    def to_response(self, headers: Mapping[str, str] | None = None) -> JSONResponse:
        status = STATUS_BY_ERROR_CODE[self.body.code]
        response = JSONResponse(self.body.model_dump(), status, headers)
        if self.body.retry_after_sec is not None:
            response.headers["Retry-After"] = str(self.body.retry_after_sec)
        if status is HTTPStatus.UNAUTHORIZED:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from `codes` and the errors common to all routes."""
    common_codes = (
        ErrorCode.INVALID_REQUEST,
        ErrorCode.QUERY_TOO_LONG,
        ErrorCode.DATABASE_UNAVAILABLE,
    )
    names_by_status = defaultdict(list)
    for code in (*codes, *common_codes):
        names_by_status[STATUS_BY_ERROR_CODE[code].value].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(names)}
        for status, names in sorted(names_by_status.items())
    }


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return error.to_response()


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    messages_by_field = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
    code = (
        ErrorCode.INVALID_EMAIL if "body.email" in messages_by_field else ErrorCode.INVALID_REQUEST
    )
    message = "; ".join(f"{field}: {text}" for field, text in messages_by_field.items())
    return ApiError(code, message).to_response()


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return ApiError(code, error.detail).to_response(error.headers)


async def _handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database request failed: %s", error)
    return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.").to_response()


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error.").to_response()
