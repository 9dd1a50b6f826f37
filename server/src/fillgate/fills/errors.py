from fillgate.core.errors import ConflictError, ErrorCode, ValidationFailedError


class PriceNotSetError(ConflictError):
    code = ErrorCode.PRICE_NOT_SET


class PriceChangedError(ConflictError):
    code = ErrorCode.PRICE_CHANGED


class FillAlreadyVoidedError(ConflictError):
    code = ErrorCode.FILL_ALREADY_VOIDED


class QuantityExceedsCapacityError(ValidationFailedError):
    code = ErrorCode.QUANTITY_EXCEEDS_CAPACITY
