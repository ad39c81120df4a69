"""Password hashing, and the keys that are derived from SECRET_KEY."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from passlib.context import CryptContext

from kitroll.settings import Settings

# Plain bcrypt ignores everything past 72 bytes of a password; bcrypt_sha256 does not.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def compute_digest(settings: Settings, text: str) -> str:
    """Hash with a secret key, so that a short `text` cannot be guessed from a database dump."""
    return hmac.digest(derive_key(settings, "digest"), text.encode(), "sha256").hex()


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "encryption")))
