"""Field types that normalise and validate what a registrar types."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

from fillgate.core.fields import NormalizedDecimal, QuantizedKilograms

TYPOGRAPHIC_DASH_PATTERN = re.compile(r"[\u2010-\u2015]")
REG_NUMBER_PATTERN = re.compile("[A-Z0-9-]{3,12}")
# A number that is pasted from a contacts app can include invisible directional marks.
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()\[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{7,15}")


def normalize_reg_number(text: str) -> str:
    return TYPOGRAPHIC_DASH_PATTERN.sub("-", "".join(text.split())).upper()


def build_reg_number_key(text: str) -> str:
    """Return `text` in the form of `Vehicle.reg_number_key`."""
    return normalize_reg_number(text).replace("-", "")


def parse_reg_number(text: str) -> str:
    reg_number = normalize_reg_number(text)
    if not REG_NUMBER_PATTERN.fullmatch(reg_number):
        raise ValueError("must be 3 to 12 letters (A-Z), digits or hyphens")
    if not build_reg_number_key(reg_number):
        raise ValueError("must contain a letter or a digit")
    return reg_number


def normalize_phone(text: str) -> str:
    return PHONE_SEPARATOR_PATTERN.sub("", text)


def parse_phone(text: str) -> str:
    phone = normalize_phone(text)
    if not PHONE_PATTERN.fullmatch(phone):
        raise ValueError("must be 7 to 15 digits with an optional leading +")
    return phone


RegNumber = Annotated[str, AfterValidator(parse_reg_number)]
Phone = Annotated[str, AfterValidator(parse_phone)]
CylinderKg = Annotated[Decimal, Field(ge=1, le=200, decimal_places=3), NormalizedDecimal, QuantizedKilograms]
