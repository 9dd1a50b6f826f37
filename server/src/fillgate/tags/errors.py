from fillgate.core.errors import ConflictError, ErrorCode


class TagAlreadyLinkedError(ConflictError):
    code = ErrorCode.TAG_ALREADY_LINKED


class TagRevokedError(ConflictError):
    code = ErrorCode.TAG_REVOKED
