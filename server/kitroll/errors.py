from enum import StrEnum, auto
from uuid import UUID


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    LIMIT_EXCEEDED = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_APPLE_TOKEN = auto()
    APPLE_UNAVAILABLE = auto()
    ACCOUNT_LOCKED = auto()
    EMAIL_TAKEN = auto()
    INVALID_RESET_CODE = auto()
    RATE_LIMITED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EVENT_CLOSED = auto()
    ITEM_RETIRED = auto()
    ITEM_ON_LOAN = auto()
    ATTENDEE_HOLDS_ITEMS = auto()
    LABEL_CODE_TAKEN = auto()
    UNREADABLE_FILE = auto()
    INVALID_IMAGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


STATUS_CODES: dict[ErrorCode, int] = {
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_APPLE_TOKEN: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.EVENT_CLOSED: 409,
    ErrorCode.ITEM_RETIRED: 409,
    ErrorCode.ITEM_ON_LOAN: 409,
    ErrorCode.ATTENDEE_HOLDS_ITEMS: 409,
    ErrorCode.LABEL_CODE_TAKEN: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_ERROR: 422,
    ErrorCode.LIMIT_EXCEEDED: 422,
    ErrorCode.UNREADABLE_FILE: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.ACCOUNT_LOCKED: 423,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.APPLE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class RequestError(Exception):
    """A refused request. Raised at any layer; the client receives it as an ApiError."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        record_id: UUID | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.record_id = record_id
        self.fields = fields


class NotFoundError(RequestError):
    """The request's `field_name` names a record that is absent or belongs to another owner."""

    def __init__(self, field_name: str, value: UUID, record_id: UUID | None = None) -> None:
        message = f"{field_name} {value} was not found"
        super().__init__(ErrorCode.NOT_FOUND, message, record_id=record_id)
