"""Converts exceptions to the documented error responses."""

import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse

from app.errors import ApiError, ErrorResponse, InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_outage(request: Request, error: ServiceUnavailableError) -> Response:
    logger.error("%s %s failed: %s", request.method, request.scope["path"], error.get_log_message())
    return await handle_api_error(request, error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    messages = [
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
    ]
    return await handle_api_error(request, InvalidRequestError("; ".join(messages)))


async def handle_undecodable_body(request: Request, error: HTTPException) -> Response:
    """FastAPI raises 400 for a body that is not UTF-8, but 422 for other malformed JSON."""
    return await handle_api_error(request, InvalidRequestError(error.detail))


async def handle_oversized_body(request: Request, error: HTTPException) -> Response:
    """Give a chunked body the response that FastAPI gives to an excessive Content-Length."""
    return PlainTextResponse(error.detail, error.status_code)


EXCEPTION_HANDLERS: dict[
    int | type[Exception], Callable[[Request, Any], Coroutine[Any, Any, Response]]
] = {
    ApiError: handle_api_error,
    ServiceUnavailableError: handle_outage,
    RequestValidationError: handle_validation_error,
    status.HTTP_400_BAD_REQUEST: handle_undecodable_body,
    status.HTTP_413_CONTENT_TOO_LARGE: handle_oversized_body,
}
