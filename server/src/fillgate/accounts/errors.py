from fillgate.core.errors import ConflictError, ErrorCode


class AccountRequiredError(ConflictError):
    code = ErrorCode.ACCOUNT_REQUIRED


class CreditLimitExceededError(ConflictError):
    code = ErrorCode.CREDIT_LIMIT_EXCEEDED


class InsufficientBalanceError(ConflictError):
    code = ErrorCode.INSUFFICIENT_BALANCE
