"""Settings read from the environment. No secret or address has a default."""

from functools import cached_property
from typing import Annotated, Literal

from fastapi import Depends
from iso4217 import Currency
from pydantic import Field, NameEmail, PostgresDsn, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn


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
