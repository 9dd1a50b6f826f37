from fillgate.core.errors import ConflictError, ErrorCode


class VehicleNotApprovedError(ConflictError):
    code = ErrorCode.VEHICLE_NOT_APPROVED


class CylinderTestOverdueError(ConflictError):
    code = ErrorCode.CYLINDER_TEST_OVERDUE


class AlreadyInsideError(ConflictError):
    code = ErrorCode.ALREADY_INSIDE


class GateEntryNotOpenError(ConflictError):
    code = ErrorCode.GATE_ENTRY_NOT_OPEN
