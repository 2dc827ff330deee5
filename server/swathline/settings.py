"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal

from pydantic import AnyHttpUrl, EmailStr, Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

# Longer than the 60 s for which proxies keep an idle connection, so that none is closed as a
# request arrives on it.
KEEP_ALIVE_TIMEOUT_S = 75
USGS_TILE_URL = (
    "https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer"
    "/tile/{z}/{y}/{x}"
)
TILE_URL_PATTERN = r"^https?://[^/{}]+/([^{}]|\{[xyz]\})+$"
APP_LINK_PREFIX = "swathline://sign-in?token="
MINIMUM_SECRET_LENGTH = 32
MINIMUM_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "insecure", "placeholder", "replace", "secret")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def reject_malformed_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except (ArgumentError, ValueError) as error:
            raise ValueError(
                "DATABASE_URL must have the form postgresql://user:password@host/name"
            ) from error
        return database_url


class Settings(DatabaseSettings):
    """The settings that `create_app` reads."""

    secret_key: SecretStr
    public_url: AnyHttpUrl
    tile_url: Annotated[str, Field(pattern=TILE_URL_PATTERN)] = USGS_TILE_URL
    app_link_prefix: str = APP_LINK_PREFIX
    sign_ins_per_client_hour: PositiveInt = 60
    forecasts_per_client_hour: PositiveInt = 60
    # Ten years of 1,500 recorded hours take about 2 GiB.
    account_quota_bytes: PositiveInt = 20 * 1024**3

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if (
            len(secret) < MINIMUM_SECRET_LENGTH
            or len(set(secret)) < MINIMUM_SECRET_DISTINCT_CHARACTERS
            or any(word in secret.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"SECRET_KEY is a placeholder or shorter than {MINIMUM_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def reject_url_path(cls, public_url: AnyHttpUrl) -> AnyHttpUrl:
        if public_url.path != "/" or public_url.query or public_url.fragment:
            raise ValueError("PUBLIC_URL must be an origin, such as https://backup.example.com")
        return public_url

    def build_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    redis_url: str

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: AnyHttpUrl) -> AnyHttpUrl:
        if public_url.scheme != "https":
            raise ValueError("PUBLIC_URL must use https, because sign-in links carry tokens")
        return public_url


class WorkerSettings(DatabaseSettings):
    redis_url: str
    mail_from: EmailStr
    smtp_host: str
    smtp_port: PositiveInt | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    def get_smtp_port(self) -> int:
        return self.smtp_port or (465 if self.smtp_security == "tls" else 587)
