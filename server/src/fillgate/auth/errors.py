from fillgate.core.errors import ErrorCode, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = ErrorCode.INVALID_CREDENTIALS
