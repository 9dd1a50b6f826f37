from fillgate.core.errors import ConflictError, ErrorCode


class DuplicateEmailError(ConflictError):
    code = ErrorCode.DUPLICATE_EMAIL


class LastAdminError(ConflictError):
    code = ErrorCode.LAST_ADMIN


class SelfLockoutError(ConflictError):
    code = ErrorCode.SELF_LOCKOUT


class UserHasSignedInError(ConflictError):
    code = ErrorCode.USER_HAS_SIGNED_IN


class UserNotActiveError(ConflictError):
    code = ErrorCode.INVALID_STATUS_TRANSITION
