from fillgate.core.errors import ConflictError, ErrorCode


class LocationInactiveError(ConflictError):
    code = ErrorCode.LOCATION_INACTIVE


class ArmInactiveError(ConflictError):
    code = ErrorCode.ARM_INACTIVE


class ArmLocationMismatchError(ConflictError):
    code = ErrorCode.ARM_LOCATION_MISMATCH
