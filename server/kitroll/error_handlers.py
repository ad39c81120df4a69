"""Turns every failure into an ApiError response."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from kombu.exceptions import OperationalError as BrokerError
from pydantic import MISSING
from starlette.exceptions import HTTPException

from kitroll import limits
from kitroll.database import UNAVAILABLE_ERRORS
from kitroll.errors import STATUS_CODES, ErrorCode, RequestError
from kitroll.schemas.errors import ApiError

ERROR_CODES_BY_STATUS = {
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    status.HTTP_413_CONTENT_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}
OUTAGE_ERRORS = (BrokerError, *UNAVAILABLE_ERRORS)

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises, and so logs, only the exceptions that match nothing but Exception.
    expected_errors = (RequestError, RequestValidationError, HTTPException, *OUTAGE_ERRORS)
    for error_class in (*expected_errors, Exception):
        app.add_exception_handler(error_class, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    status_code = STATUS_CODES[error.code]
    if status_code == status.HTTP_503_SERVICE_UNAVAILABLE:
        logger.warning("%s %s failed: %s", request.method, request.url.path, exception)
    body = ApiError(
        code=error.code,
        message=error.message,
        record_id=error.record_id or MISSING,
        fields=error.fields or MISSING,
    )
    headers = exception.headers if isinstance(exception, HTTPException) else None
    if error.code is ErrorCode.UNAUTHORIZED:
        headers = {"WWW-Authenticate": "Bearer"}
    return Response(body.model_dump_json(by_alias=True), status_code, headers, "application/json")


def convert_exception(exception: Exception) -> RequestError:
    if isinstance(exception, RequestError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        code = ERROR_CODES_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_ERROR)
        return RequestError(code, exception.detail)
    if isinstance(exception, OUTAGE_ERRORS):
        return RequestError(ErrorCode.SERVICE_UNAVAILABLE, "Database or broker is unavailable")
    return RequestError(ErrorCode.INTERNAL_ERROR, "Unexpected server error")


def convert_validation_error(exception: RequestValidationError) -> RequestError:
    """Describe the invalid fields; in a list, those of its first invalid record."""
    details: Sequence[Mapping[str, Any]] = exception.errors()
    record_id = None
    match details[0]:
        case {"type": "too_long", "loc": ("body",)}:
            message = f"A request holds at most {limits.MAX_RECORDS_PER_REQUEST} records"
            return RequestError(ErrorCode.LIMIT_EXCEEDED, message)
        case {"loc": ("body", int(index), *_)} if isinstance(exception.body, list):
            details = [detail for detail in details if detail["loc"][:2] == ("body", index)]
            record_id = parse_record_id(exception.body[index])
    fields = {get_field_name(detail["loc"]): detail["msg"] for detail in details}
    message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
    return RequestError(ErrorCode.VALIDATION_ERROR, message, record_id=record_id, fields=fields)


def get_field_name(location: Sequence[str | int]) -> str:
    """Map ("body", 3, "name") to "name", and ("body",) to "body"."""
    source, *field_path = (part for part in location if isinstance(part, str))
    return field_path[0] if field_path else source


def parse_record_id(record: object) -> UUID | None:
    try:
        return UUID(str(record.get("id"))) if isinstance(record, dict) else None
    except ValueError:
        return None
