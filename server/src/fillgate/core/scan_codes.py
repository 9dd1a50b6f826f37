"""QR payloads and the short codes that are printed under them."""

import re
import secrets
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fillgate.core.errors import ErrorCode, ValidationFailedError

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CROCKFORD_ALIASES = str.maketrans("OIL", "011")
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
SHORT_CODE_PATTERN = re.compile(f"[{CROCKFORD_ALPHABET}]{{8}}")
PAYLOAD_PATTERN = re.compile("(VT|ARM):([0-9A-F]{32})")

ScannedText = Annotated[str, StringConstraints(max_length=100)]


class CodeKind(StrEnum):
    """The value is the payload prefix."""

    VEHICLE = "VT"
    ARM = "ARM"


class UnrecognisedCodeError(ValidationFailedError):
    code = ErrorCode.UNRECOGNISED_CODE


class UnexpectedCodeKindError(ValidationFailedError):
    code = ErrorCode.UNEXPECTED_CODE_KIND


@dataclass(frozen=True)
class ScannedCode:
    """Exactly one field is set: `id` for a payload, `short_code` otherwise."""

    id: UUID | None = None
    short_code: str | None = None


def build_payload(kind: CodeKind, row_id: UUID) -> str:
    return f"{kind}:{row_id}"


def get_short_code_kind(short_code: str) -> CodeKind:
    """Arm codes start with `A` and tag codes never do, so a tag and an arm cannot share a code."""
    return CodeKind.ARM if short_code.startswith("A") else CodeKind.VEHICLE


def format_short_code(characters: str) -> str:
    return f"{characters[:4]}-{characters[4:]}"


def generate_short_code(kind: CodeKind) -> str:
    """Return a random code such as `7K4M-92QD`. The caller handles a collision."""
    first_character = "A" if kind is CodeKind.ARM else secrets.choice(CROCKFORD_ALPHABET.replace("A", ""))
    return format_short_code(first_character + "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(7)))


def parse_scanned_code(text: str, expected_kind: CodeKind) -> ScannedCode:
    """Parse a payload or short code in any letter case, with or without spaces and hyphens."""
    characters = SEPARATOR_PATTERN.sub("", text).upper()
    if match := PAYLOAD_PATTERN.fullmatch(characters):
        kind, scanned_code = CodeKind(match[1]), ScannedCode(id=UUID(match[2]))
    elif match := SHORT_CODE_PATTERN.fullmatch(characters.translate(CROCKFORD_ALIASES)):
        kind, scanned_code = get_short_code_kind(match[0]), ScannedCode(short_code=format_short_code(match[0]))
    else:
        raise UnrecognisedCodeError("code is not VT:<uuid>, ARM:<uuid> or an 8-character short code")
    if kind is not expected_kind:
        raise UnexpectedCodeKindError(f"expected a code of kind={expected_kind.name}, got kind={kind.name}")
    return scanned_code
