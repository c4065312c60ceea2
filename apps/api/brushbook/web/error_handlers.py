"""Turns every exception into `{code, message, details}`."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from sqlalchemy.exc import DataError, OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from brushbook.errors import ApiError

CODE_BY_STATUS = {429: "rate_limited", 500: "internal_error"}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(RecursionError, _handle_nested_body)
    app.register_error_handler(DataError, _handle_unstorable_value)
    app.register_error_handler(OperationalError, _handle_database_outage)


def _build_error_response(status_code: int, code: str, message: str, details: object = None) -> Response:
    response = jsonify(code=code, message=message, details=details or {})
    response.status_code = status_code
    return response


def _handle_api_error(error: ApiError) -> Response:
    return _build_error_response(error.status_code, error.code, error.message, error.details)


def _handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    code = CODE_BY_STATUS.get(status_code, error.name.lower().replace(" ", "_"))
    response = _build_error_response(status_code, code, error.description or error.name)
    response.headers.extend((name, value) for name, value in error.get_headers() if name != "Content-Type")
    return response


def _handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs groups the messages by location (json, query, files).
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    field_messages = dict(pair for messages in messages_by_location.values() for pair in flatten_messages(messages))
    summary = "; ".join(f"{path}: {messages[0]}" for path, messages in list(field_messages.items())[:5])
    return _build_error_response(422, "validation_failed", summary, {"fields": field_messages})


def flatten_messages(messages: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Yield `(dotted path, messages)` for marshmallow's nested error dictionary."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))
    else:
        yield path, messages


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    limit = request.max_content_length
    return _build_error_response(413, "body_too_large", f"The body exceeds {limit} bytes", {"max_bytes": limit})


def _handle_nested_body(_error: RecursionError) -> Response:
    return _build_error_response(422, "validation_failed", "The JSON body is nested too deeply")


def _handle_unstorable_value(_error: DataError) -> Response:
    return _build_error_response(422, "validation_failed", "A value is out of range or contains a NUL character")


def _handle_database_outage(error: OperationalError) -> Response:
    current_app.logger.error("PostgreSQL (DATABASE_URL) is unavailable: %s", error.orig)
    return _build_error_response(503, "service_unavailable", "The database is unavailable; retry the request")
