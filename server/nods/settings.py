from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
SECRET_KEY_PLACEHOLDERS = ("changeme", "changethis", "placeholder", "yoursecret", "replaceme")


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    # A worker has two pools of this size, one for reads and one for writes.
    database_pool_size: int = Field(default=8, ge=1)

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, value: str) -> str:
        scheme, separator, remainder = value.partition("://")
        if not separator or scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql://{remainder}"


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: str

    smtp_host: str
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    operator_name: str | None = None
    contact_email: str | None = None

    push_relay_url: str | None = None

    ios_team_id: str | None = None
    ios_bundle_id: str = "app.nods.mobile"
    android_package_name: str = "app.nods.mobile"
    android_cert_fingerprints: Annotated[list[str], NoDecode] = []
    app_store_url: str | None = None
    play_store_url: str | None = None

    wallet_certificate_path: Path | None = None
    wallet_key_path: Path | None = None
    wallet_key_password: SecretStr | None = None
    wallet_intermediate_path: Path | None = None

    metrics_token: SecretStr | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    jobs_enabled: bool = True
    max_writes_per_minute: int = Field(default=600, ge=1)

    @property
    def operator_email(self) -> str:
        """CONTACT_EMAIL, or the address in MAIL_FROM when it is unset."""
        return self.contact_email or parseaddr(self.mail_from)[1]

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, value: SecretStr) -> SecretStr:
        key = value.get_secret_value()
        letters = "".join(filter(str.isalpha, key.lower()))
        if (
            len(key) < MIN_SECRET_KEY_LENGTH
            or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(placeholder in letters for placeholder in SECRET_KEY_PLACEHOLDERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return value

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        origin = value.rstrip("/")
        parts = urlsplit(origin)
        has_suffix = parts.path or parts.query or parts.fragment
        if parts.scheme not in ("http", "https") or not parts.hostname or has_suffix:
            raise ValueError(f"PUBLIC_URL must be an http(s) origin with no path, got {value!r}")
        return origin

    @field_validator("android_cert_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value
