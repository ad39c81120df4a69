from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    # Validation errors are logged at start-up, and their input holds secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql:///kitroll"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:
            # The original error can quote the password.
            raise ValueError("expected postgresql://user:password@host:port/database") from None
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: Annotated[SecretStr, Field(min_length=MIN_SECRET_KEY_LENGTH)]
    web_origin: str | None = None
    celery_broker_url: str | None = None
    photo_directory: Path = Path("data/photos")
    auth_rate_limit_per_minute: Annotated[int, Field(gt=0)] = 20

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Kitroll <no-reply@localhost>"

    apple_bundle_id: str | None = None
    apple_services_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    @field_validator("web_origin")
    @classmethod
    def strip_trailing_slash(cls, web_origin: str | None) -> str | None:
        return web_origin and web_origin.rstrip("/")


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        reasons = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid environment: {'; '.join(reasons)}") from None
