from typing import Any

from pydantic import SecretStr

from dev import apple
from dev.database import SERVER_DIRECTORY, get_database_name
from kitroll.settings import Settings

DEV_SECRET_KEY = "development-only-secret-key-0123456789"
PHOTO_ROOT = SERVER_DIRECTORY.parent / ".cache" / "photos"


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr(DEV_SECRET_KEY)
    # Browser tests sign up many accounts from one address.
    auth_rate_limit_per_minute: int = 1_000


def create_dev_settings(database_url: str, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": database_url,
        "web_origin": "*",
        "photo_directory": PHOTO_ROOT / get_database_name(database_url),
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "apple_bundle_id": apple.BUNDLE_ID,
        "apple_services_id": apple.SERVICES_ID,
        "apple_team_id": apple.TEAM_ID,
        "apple_key_id": apple.CLIENT_KEY_ID,
        "apple_private_key": apple.export_client_key(),
    }
    return DevSettings(**values | overrides)
