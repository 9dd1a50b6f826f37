from fillgate.core.errors import ConflictError, ErrorCode


class LocationInactiveError(ConflictError):
    code = ErrorCode.LOCATION_INACTIVE


class ArmInactiveError(ConflictError):
    code = ErrorCode.ARM_INACTIVE


class ArmLocationMismatchError(ConflictError):
    code = ErrorCode.ARM_LOCATION_MISMATCH


class DuplicateLocationCodeError(ConflictError):
    code = ErrorCode.DUPLICATE_LOCATION_CODE


class LocationCodeLockedError(ConflictError):
    code = ErrorCode.LOCATION_CODE_LOCKED


class DuplicateLabelError(ConflictError):
    code = ErrorCode.DUPLICATE_LABEL


class PriceAlreadyEffectiveError(ConflictError):
    code = ErrorCode.PRICE_ALREADY_EFFECTIVE
