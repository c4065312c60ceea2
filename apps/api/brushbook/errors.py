"""Errors that operations raise. `web.error_handlers` turns them into responses."""

from typing import Any


class ApiError(Exception):
    status_code = 500

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status_code = 409


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldError(UnprocessableError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("validation_failed", f"{field_name}: {message}", {"fields": {field_name: [message]}})


class ServiceUnavailableError(ApiError):
    status_code = 503
