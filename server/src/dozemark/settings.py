"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    Field,
    NameEmail,
    NonNegativeFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
DEFAULT_SYNC_REQUEST_INTERVAL_SEC = 5

CollectionName = Annotated[str, Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9_.-]*$")]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, url: str) -> str:
        """Return `url` with the `postgresql://` scheme, which libpq accepts."""
        scheme, separator, remainder = url.partition("://")
        if not separator or scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("must start with postgresql:// or postgres://")
        return f"postgresql://{remainder}"


class Settings(DatabaseSettings):
    secret_key: SecretStr
    database_pool_size: PositiveInt = 5
    celery_broker_url: str | None = Field(default=None, repr=False)
    media_directory: Path = Path("var/media")
    forwarded_allow_ips: str = "127.0.0.1,::1"

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: NameEmail

    codes_per_address_per_hour: PositiveInt = 10
    codes_per_address_and_client_per_hour: PositiveInt = 5
    codes_per_client_per_hour: PositiveInt = 30
    verifications_per_client_per_hour: PositiveInt = 100
    cover_fetches_per_client_per_hour: PositiveInt = 3000

    archive_collections: Annotated[list[CollectionName], NoDecode] = Field(
        default=["librivoxaudio"], min_length=1
    )
    archive_grace_period_sec: NonNegativeFloat = 0.25
    sync_request_interval_sec: NonNegativeFloat = DEFAULT_SYNC_REQUEST_INTERVAL_SEC

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    @field_validator("archive_collections", mode="before")
    @classmethod
    def split_collections(cls, value: object) -> object:
        return [name.strip() for name in value.split(",")] if isinstance(value, str) else value


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        raise SystemExit(format_settings_error(error)) from None


def format_settings_error(error: ValidationError) -> str:
    messages = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
    return f"Invalid settings. {'; '.join(messages)}"
