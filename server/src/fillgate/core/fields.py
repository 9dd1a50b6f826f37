"""Field types that normalise and limit user input."""

import unicodedata
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, EmailStr, Field, PlainSerializer, StringConstraints

MAX_AMOUNT_MINOR = 10**13
QUANTITY_RESOLUTION_KG = Decimal("0.001")


def normalize_text(value: object) -> object:
    """Trim `value`, collapse its whitespace and refuse control characters (PostgreSQL cannot store NUL)."""
    if not isinstance(value, str):
        return value
    text = unicodedata.normalize("NFC", " ".join(value.split()))
    categories = {unicodedata.category(character) for character in text}
    if categories & {"Cc", "Cs"}:
        raise ValueError("text must not contain control characters or unpaired surrogates")
    # Format characters, such as U+200B, are invisible: alone they would pass as a required name or reason.
    return "" if categories <= {"Cf", "Zs"} else text


def normalize_decimal_text(value: object) -> object:
    """Accept a comma as the decimal mark. Refuse an underscore, which `Decimal` ignores: `1_5` would be 15."""
    if not isinstance(value, str):
        return value
    if "_" in value:
        raise ValueError("number must not contain an underscore")
    return value.replace(",", ".")


NormalizedText = BeforeValidator(normalize_text)
NormalizedDecimal = BeforeValidator(normalize_decimal_text)
# `decimal_places` ignores trailing zeros, so a valid value can still have another scale than its column.
QuantizedKilograms = AfterValidator(lambda value: value.quantize(QUANTITY_RESOLUTION_KG))

Name = Annotated[str, StringConstraints(min_length=1, max_length=120), NormalizedText]
Reason = Annotated[str, StringConstraints(min_length=1, max_length=500), NormalizedText]
SearchText = Annotated[str, StringConstraints(max_length=100), NormalizedText]
Email = Annotated[EmailStr, NormalizedText, AfterValidator(str.lower)]

AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
PositiveAmountMinor = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_MINOR)]
SignedAmountMinor = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR)]

Kilograms = Annotated[Decimal, PlainSerializer(lambda value: f"{value:.3f}", return_type=str, when_used="json")]

# Converted to UTC because PostgreSQL refuses an offset beyond 16 hours.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
