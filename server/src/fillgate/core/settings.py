"""Settings read from the environment. No secret or address has a default."""

import sys
from functools import cached_property
from typing import Annotated, Literal, Self

from fastapi import Depends
from iso4217 import Currency
from pydantic import Field, NameEmail, PostgresDsn, RedisDsn, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn

    @classmethod
    def read_environment(cls) -> Self:
        """Return the settings, or exit with the name of each variable that is missing or invalid."""
        try:
            return cls()
        except ValidationError as error:
            for item in error.errors():
                print(f"Invalid setting {str(item['loc'][0]).upper()}: {item['msg']}", file=sys.stderr)
            sys.exit(1)


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    currency: str
    mail_from: NameEmail
    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # No DEBUG: at that level uvicorn logs WebSocket frames, and the first one is a token.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: SecretStr) -> SecretStr:
        if len(set(value.get_secret_value())) < 8:
            raise ValueError("value must have at least 8 distinct characters; generate it with `openssl rand -hex 32`")
        return value

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, value: str) -> str:
        code = value.strip().upper()
        if Currency(code).exponent is None:
            raise ValueError(f"currency={code} has no ISO 4217 minor unit")
        return code

    @cached_property
    def currency_exponent(self) -> int:
        return Currency(self.currency).exponent or 0


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
