import pytest

from fillgate.core.settings import Settings

pytestmark = pytest.mark.usefixtures("set_valid_environment")


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "CURRENCY", "MAIL_FROM", "SMTP_HOST", "SMTP_PORT"]
)
def test_missing_setting_exits_with_its_name(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit):
        Settings.read_environment()

    assert capsys.readouterr().err == f"Invalid setting {name}: Field required\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "secret" * 6),
        ("CURRENCY", "NAIRA"),
        ("CURRENCY", "XAU"),
        ("DATABASE_URL", "mysql://127.0.0.1/fillgate"),
    ],
)
def test_invalid_setting_exits_with_its_name(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        Settings.read_environment()

    assert capsys.readouterr().err.startswith(f"Invalid setting {name}:")


@pytest.mark.parametrize(("currency", "expected_exponent"), [(" ngn ", 2), ("JPY", 0), ("KWD", 3)])
def test_currency_determines_exponent(monkeypatch, currency, expected_exponent):
    monkeypatch.setenv("CURRENCY", currency)

    assert Settings.read_environment().currency_exponent == expected_exponent
