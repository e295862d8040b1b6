"""The error codes of the API and the exception that carries one."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    ASSESSMENT_REQUIRED = auto()
    CHECK_IN_BACKDATED = auto()
    EMAIL_ALREADY_REGISTERED = auto()
    HABIT_ALREADY_DONE = auto()
    INCORRECT_PASSWORD = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_JSON = auto()
    INVALID_RECEIPT = auto()
    INVALID_RESET_CODE = auto()
    INVALID_SESSION = auto()
    LESSON_LOCKED = auto()
    MEMBERSHIP_EXPIRED = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    RECEIPT_IN_USE = auto()
    RETAKE_NOT_AVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    STORE_UNAVAILABLE = auto()
    VALIDATION_FAILED = auto()
    WIN_LIMIT_EXCEEDED = auto()
    WIN_NOT_EDITABLE = auto()


# The codes with which a request can fail.
HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_JSON: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_SESSION: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.LESSON_LOCKED: 403,
    ErrorCode.MEMBERSHIP_EXPIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_ALREADY_REGISTERED: 409,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.RETAKE_NOT_AVAILABLE: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INCORRECT_PASSWORD: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.INVALID_RESET_CODE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
}

# The codes with which one mutation can be rejected inside a successful push.
REJECTION_CODES = (
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.CHECK_IN_BACKDATED,
    ErrorCode.ASSESSMENT_REQUIRED,
    ErrorCode.MEMBERSHIP_EXPIRED,
    ErrorCode.LESSON_LOCKED,
    ErrorCode.HABIT_ALREADY_DONE,
    ErrorCode.WIN_NOT_EDITABLE,
    ErrorCode.NOT_FOUND,
    ErrorCode.WIN_LIMIT_EXCEEDED,
)


class ApiError(Exception):
    """An expected failure. It becomes an error response, or the rejection of one mutation."""

    def __init__(
        self, code: ErrorCode, message: str, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
