from pathlib import Path
from smtplib import SMTP_PORT

from pydantic_settings import BaseSettings

from dozemark.settings import Settings

# Constant, so that tokens survive a restart of the development server.
SECRET_KEY = "dozemark-development-only-signing-key"  # noqa: S105 (protects no real data)
UNREACHABLE_RATE_LIMIT = 1_000_000


class DevSettings(BaseSettings):
    model_config = Settings.model_config

    database_url: str | None = None
    port: int = 8000
    dev_host: str = "127.0.0.1"
    dev_live_providers: bool = False

    def get_database_url(self) -> str:
        """Live providers have their own default database, because sample ids are not real ones."""
        name = "dozemark_dev_live" if self.dev_live_providers else "dozemark_dev"
        return self.database_url or f"postgresql:///{name}"


def build_local_settings(
    database_url: str, media_directory: Path, smtp_port: int = SMTP_PORT
) -> Settings:
    """Return settings for a server with the SMTP sink, stand-in providers and no rate limits."""
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=SECRET_KEY,
        media_directory=media_directory,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Dozemark <sign-in@example.com>",
        codes_per_address_per_hour=UNREACHABLE_RATE_LIMIT,
        codes_per_address_and_client_per_hour=UNREACHABLE_RATE_LIMIT,
        codes_per_client_per_hour=UNREACHABLE_RATE_LIMIT,
        verifications_per_client_per_hour=UNREACHABLE_RATE_LIMIT,
        cover_fetches_per_client_per_hour=UNREACHABLE_RATE_LIMIT,
        sync_request_interval_sec=0,
    )
