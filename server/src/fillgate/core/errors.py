"""Error codes and the exceptions that services raise. Feature packages subclass these in their `errors.py`."""

from enum import StrEnum, auto
from typing import ClassVar


class ErrorCode(StrEnum):
    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DISABLED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    STALE_VERSION = auto()
    INVALID_STATUS_TRANSITION = auto()
    DUPLICATE_REG_NUMBER = auto()
    DUPLICATE_EMAIL = auto()
    DUPLICATE_LOCATION_CODE = auto()
    DUPLICATE_LABEL = auto()
    TAG_ALREADY_LINKED = auto()
    TAG_REVOKED = auto()
    PHOTO_LIMIT_REACHED = auto()
    VEHICLE_NOT_APPROVED = auto()
    CYLINDER_TEST_OVERDUE = auto()
    ALREADY_INSIDE = auto()
    GATE_ENTRY_NOT_OPEN = auto()
    ARM_INACTIVE = auto()
    ARM_LOCATION_MISMATCH = auto()
    LOCATION_INACTIVE = auto()
    LOCATION_CODE_LOCKED = auto()
    PRICE_NOT_SET = auto()
    PRICE_CHANGED = auto()
    PRICE_ALREADY_EFFECTIVE = auto()
    ACCOUNT_REQUIRED = auto()
    CREDIT_LIMIT_EXCEEDED = auto()
    INSUFFICIENT_BALANCE = auto()
    CLIENT_KEY_REUSED = auto()
    FILL_ALREADY_VOIDED = auto()
    HANDOVER_CHANGED = auto()
    LAST_ADMIN = auto()
    SELF_LOCKOUT = auto()
    USER_HAS_SIGNED_IN = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    PASSWORD_TOO_COMMON = auto()
    CURRENT_PASSWORD_INVALID = auto()
    UNRECOGNISED_CODE = auto()
    UNEXPECTED_CODE_KIND = auto()
    QUANTITY_EXCEEDS_CAPACITY = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    """A refusal that is returned to the client as an error response."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    # True where the request's writes must persist although it fails, such as a failed-attempt counter.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, message: str, *, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field_errors = field_errors


class UnauthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class AccountDisabledError(ForbiddenError):
    code = ErrorCode.ACCOUNT_DISABLED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409


class ClientKeyReusedError(ConflictError):
    code = ErrorCode.CLIENT_KEY_REUSED


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED
