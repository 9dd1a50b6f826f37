from fillgate.core.errors import ConflictError, ErrorCode, ValidationFailedError


class StaleVersionError(ConflictError):
    code = ErrorCode.STALE_VERSION


class InvalidStatusTransitionError(ConflictError):
    code = ErrorCode.INVALID_STATUS_TRANSITION


class DuplicateRegNumberError(ConflictError):
    code = ErrorCode.DUPLICATE_REG_NUMBER


class PhotoLimitReachedError(ConflictError):
    code = ErrorCode.PHOTO_LIMIT_REACHED


class InvalidImageError(ValidationFailedError):
    code = ErrorCode.INVALID_IMAGE
