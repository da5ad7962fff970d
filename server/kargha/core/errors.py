"""Errors that services raise, and their translation to the API's error body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, request
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from kargha.core.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorBody(Schema):
    code: str
    message: str
    details: dict[str, Any]


class ErrorResponse(Schema):
    error: ErrorBody


class ServiceError(Exception):
    """A refusal that the caller can act on. Subclasses set the status and the default code."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, details: Mapping[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.details = dict(details or {})


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class TooManyRequestsError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


class InvalidInputError(ServiceError):
    """`fields` maps each invalid field, named as in the JSON request, to what is wrong with it."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"

    def __init__(self, fields: Mapping[str, str], *, code: str | None = None) -> None:
        message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
        super().__init__(message, code=code, details={"fields": dict(fields)})
        self.fields = dict(fields)


def build_error_response(
    status: int, code: str, message: str, details: Mapping[str, Any] | None = None
) -> Response:
    body = ErrorResponse(error=ErrorBody(code=code, message=message, details=dict(details or {})))
    return Response(body.model_dump_json(), status, mimetype="application/json")


def handle_service_error(error: ServiceError) -> Response:
    return build_error_response(error.status, error.code, error.message, error.details)


def handle_validation_error(error: ValidationError) -> Response:
    fields = {
        ".".join(map(str, problem["loc"])) or "body": problem["msg"].removeprefix("Value error, ")
        for problem in error.errors()
    }
    return handle_service_error(InvalidInputError(fields))


def handle_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = build_error_response(status, status.name.lower(), error.description or status.phrase)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    limit_kb = (request.max_content_length or 0) // 1024
    limit = f"{limit_kb // 1024} MB" if limit_kb >= 1024 else f"{limit_kb} KB"
    message = f"request body exceeds the limit of {limit}"
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "request_too_large", message)


def handle_database_outage(error: OperationalError) -> Response:
    logger.error("database operation failed: %s", error.orig)
    return handle_service_error(UnavailableError("the database is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ServiceError, handle_service_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_outage)
