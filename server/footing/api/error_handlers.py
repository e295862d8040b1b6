"""Converts every exception to the API's one error shape."""

import logging

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import (
    HTTPException,
    InternalServerError,
    MethodNotAllowed,
    UnprocessableEntity,
)

from footing.api.schemas import ErrorSchema, flatten_field_errors
from footing.config import MAX_REQUEST_BYTES
from footing.errors import HTTP_STATUS_BY_CODE, ApiError, ErrorCode

ERRORS_BY_HTTP_STATUS: dict[int | None, tuple[ErrorCode, str]] = {
    400: (ErrorCode.INVALID_JSON, "The request is malformed or its body is not valid JSON."),
    404: (ErrorCode.NOT_FOUND, "No resource exists at the request path."),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "The route does not support the request method."),
    413: (ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {MAX_REQUEST_BYTES} bytes."),
    500: (ErrorCode.INTERNAL_ERROR, "The server failed to process the request."),
}

logger = logging.getLogger(__name__)


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(PoolTimeoutError, _handle_database_error)


def create_error_response(error: ApiError) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = HTTP_STATUS_BY_CODE[error.code]
    return response


def _handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches the messages, keyed by the one request location that it was parsing.
    [messages] = vars(error)["data"]["messages"].values()
    field_errors = dict(flatten_field_errors(messages))
    message = f"Invalid fields: {', '.join(field_errors)}."
    return create_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors))


def _handle_http_error(error: HTTPException) -> Response:
    # The commit runs after the view, where Flask wraps any exception in InternalServerError.
    cause = error.original_exception if isinstance(error, InternalServerError) else None
    if isinstance(cause, OperationalError):
        return _handle_database_error(cause)

    code, message = ERRORS_BY_HTTP_STATUS.get(error.code, ERRORS_BY_HTTP_STATUS[500])
    response = create_error_response(ApiError(code, message))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def _handle_database_error(error: Exception) -> Response:
    message = "The database is unreachable or timed out."
    logger.error(message, exc_info=error)
    return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))
