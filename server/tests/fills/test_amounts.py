import json
from decimal import Decimal
from pathlib import Path

import pytest

from fillgate.fills.amounts import calculate_amount_minor, calculate_max_quantity_kg

AMOUNT_EXAMPLES = json.loads((Path(__file__).parents[3] / "fixtures" / "amounts.json").read_text())


@pytest.mark.parametrize("example", AMOUNT_EXAMPLES, ids=str)
def test_amount_matches_the_examples_shared_with_the_app(example):
    assert calculate_amount_minor(Decimal(example["quantityKg"]), example["pricePerKgMinor"]) == example["amountMinor"]


def test_quantity_limit_is_rounded_down_to_three_decimal_places():
    assert calculate_max_quantity_kg(Decimal("10.009")) == Decimal("11.009")
