from uuid import UUID

import pytest

from fillgate.core.scan_codes import (
    CodeKind,
    UnexpectedCodeKindError,
    UnrecognisedCodeError,
    generate_short_code,
    parse_scanned_code,
)

TAG_ID = UUID("3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b")


@pytest.mark.parametrize("text", [f"VT:{TAG_ID}", f" vt: {TAG_ID} ", f"VT:{TAG_ID.hex.upper()}"])
def test_payload_ignores_case_and_separators(text):
    assert parse_scanned_code(text, CodeKind.VEHICLE).id == TAG_ID


@pytest.mark.parametrize("text", ["7K1M-90QD", "7k1m90qd", " 7K1M 90QD ", "7KlM-9OQD"])
def test_short_code_is_normalized(text):
    assert parse_scanned_code(text, CodeKind.VEHICLE).short_code == "7K1M-90QD"


@pytest.mark.parametrize("text", ["", "https://example.com", "VT:123", str(TAG_ID), "7K4M-92QU"])
def test_other_text_is_unrecognised(text):
    with pytest.raises(UnrecognisedCodeError):
        parse_scanned_code(text, CodeKind.VEHICLE)


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        (f"ARM:{TAG_ID}", CodeKind.VEHICLE),
        ("AK4M-92QD", CodeKind.VEHICLE),
        (f"VT:{TAG_ID}", CodeKind.ARM),
        ("7K4M-92QD", CodeKind.ARM),
    ],
)
def test_code_of_the_other_kind_is_refused(text, expected_kind):
    with pytest.raises(UnexpectedCodeKindError):
        parse_scanned_code(text, expected_kind)


@pytest.mark.parametrize("kind", CodeKind)
def test_generated_short_code_parses_as_its_kind(kind):
    short_code = generate_short_code(kind)

    assert parse_scanned_code(short_code, kind).short_code == short_code
