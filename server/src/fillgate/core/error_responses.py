"""Converts every failure to the `{ code, message, fieldErrors? }` body."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fillgate.core.errors import ApiError, ErrorCode
from fillgate.core.schemas import ResponseSchema

logger = logging.getLogger(__name__)


class ErrorBody(ResponseSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server failed or is unavailable"},
}


def build_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorBody(code=code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    message = f"request body exceeds the limit of {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    return build_error_response(413, ErrorCode.PAYLOAD_TOO_LARGE, message)


def get_field_name(error_location: Sequence[str | int]) -> str:
    """Return the top-level field, or the source (`body`, `query`) if no field or only a JSON offset follows it."""
    return [part for part in error_location[:2] if isinstance(part, str)][-1]


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of `RequestBodyLimitMiddleware`, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and "json" not in Headers(raw=message["headers"])["content-type"]:
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.field_errors)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {get_field_name(item["loc"]): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field}: {text}" for field, text in field_errors.items())
        return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        match error.status_code:
            case 404:
                return build_error_response(404, ErrorCode.NOT_FOUND, error.detail)
            case 405:
                return build_error_response(405, ErrorCode.METHOD_NOT_ALLOWED, error.detail, headers=error.headers)
            case 413:
                return build_body_limit_response(request.scope)
            case _:
                return build_error_response(422, ErrorCode.VALIDATION_FAILED, error.detail)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("database unavailable: %s", error)
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "unexpected server error")
