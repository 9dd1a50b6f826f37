from fillgate.core.errors import ConflictError, ErrorCode


class HandoverChangedError(ConflictError):
    code = ErrorCode.HANDOVER_CHANGED
