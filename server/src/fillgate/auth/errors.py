from fillgate.core.errors import ApiError, ErrorCode, UnauthenticatedError, ValidationFailedError


class InvalidCredentialsError(UnauthenticatedError):
    code = ErrorCode.INVALID_CREDENTIALS
    commits_transaction = True


class CurrentPasswordInvalidError(ValidationFailedError):
    code = ErrorCode.CURRENT_PASSWORD_INVALID
    commits_transaction = True


class PasswordTooCommonError(ValidationFailedError):
    code = ErrorCode.PASSWORD_TOO_COMMON


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
