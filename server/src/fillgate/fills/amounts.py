from decimal import ROUND_HALF_UP, Decimal


def calculate_amount_minor(quantity_kg: Decimal, price_per_kg_minor: int) -> int:
    """Return `quantity_kg * price_per_kg_minor`, rounded half up to a whole minor unit."""
    return int((quantity_kg * price_per_kg_minor).to_integral_value(ROUND_HALF_UP))
