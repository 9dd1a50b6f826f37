"""The amount of a fill and the limits on it."""

from decimal import ROUND_DOWN, ROUND_HALF_UP, Decimal

from fillgate.core.errors import ValidationFailedError
from fillgate.core.fields import MAX_AMOUNT_MINOR, QUANTITY_RESOLUTION_KG
from fillgate.fills.errors import QuantityExceedsCapacityError

MAX_CAPACITY_RATIO = Decimal("1.1")


def calculate_amount_minor(quantity_kg: Decimal, price_per_kg_minor: int) -> int:
    """Return `quantity_kg * price_per_kg_minor`, rounded half up to a whole minor unit."""
    return int((quantity_kg * price_per_kg_minor).to_integral_value(ROUND_HALF_UP))


def calculate_max_quantity_kg(cylinder_kg: Decimal) -> Decimal:
    return (cylinder_kg * MAX_CAPACITY_RATIO).quantize(QUANTITY_RESOLUTION_KG, ROUND_DOWN)


def validate_quantity(quantity_kg: Decimal, cylinder_kg: Decimal) -> None:
    max_quantity_kg = calculate_max_quantity_kg(cylinder_kg)
    if quantity_kg > max_quantity_kg:
        message = f"quantityKg={quantity_kg} exceeds the limit of {max_quantity_kg} for cylinderKg={cylinder_kg}"
        raise QuantityExceedsCapacityError(message, field_errors={"quantityKg": message})


def validate_amount(amount_minor: int) -> None:
    if amount_minor > MAX_AMOUNT_MINOR:
        message = f"amountMinor={amount_minor} exceeds the limit of {MAX_AMOUNT_MINOR}"
        raise ValidationFailedError(message, field_errors={"quantityKg": message})
