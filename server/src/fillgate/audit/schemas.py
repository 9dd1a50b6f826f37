from collections.abc import Sequence

from fillgate.core.fields import Kilograms
from fillgate.core.schemas import ResponseSchema

AuditValue = str | bool | int | list[str] | None


class FieldChange(ResponseSchema):
    """`field` is the camelCase API name. A reference is recorded by its display name, not its id."""

    field: str
    old_value: AuditValue
    new_value: AuditValue


class AuditDetails(ResponseSchema):
    """The facts of an audit row beyond its subject. Each action sets the fields that apply to it."""

    changes: Sequence[FieldChange] = ()
    reason: str | None = None
    label: str | None = None
    receipt_no: str | None = None
    amount_minor: int | None = None
    quantity_kg: Kilograms | None = None
