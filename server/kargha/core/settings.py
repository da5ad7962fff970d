"""Server settings. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

# An absolute HTTP address without a trailing slash, so that a path can be appended.
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    public_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    redis_url: str
    # Lets several shops or test runs share one Redis server.
    redis_key_prefix: str = "kargha:"
    media_directory: Path
    # X-Forwarded-* headers are ignored unless this many proxies stand in front of the server.
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    mail_sender: str = Field(pattern="@")
    expo_push_url: BaseUrl = "https://exp.host"
    # Needed only when the Expo project has enhanced push security.
    expo_access_token: SecretStr = SecretStr("")
    # In Flask-Limiter's notation. A window of the address limit can be at most one day.
    sign_in_address_limit: str = "5 per 15 minutes; 20 per day"
    sign_in_client_limit: str = "60 per 15 minutes"

    # A shared link opens the installed app only on a platform whose identity is set here.
    # The team id, a dot and the bundle id.
    apple_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")
    android_package_name: str = "com.kargha.app"
    android_certificate_fingerprints: list[Sha256Fingerprint] = []
    app_store_url: BaseUrl | None = None
    play_store_url: BaseUrl | None = None

    shopify_store_url: BaseUrl
    shopify_client_id: str = Field(min_length=1)
    shopify_client_secret: SecretStr = Field(min_length=1)
    # Webhooks can be signed with the old secret for an hour after a rotation.
    shopify_previous_client_secret: SecretStr | None = None
    # The permanent token of an app created before 2026; other apps request their own tokens.
    shopify_access_token: SecretStr | None = None
    shopify_api_version: str = Field(default="2027-01", pattern=r"^\d{4}-\d{2}$")
    shopify_accepts_test_payments: bool = False


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{problem['loc'][0]}".upper() + f": {problem['msg']}" for problem in error.errors()
        )
        raise SystemExit("Invalid settings:\n" + "\n".join(problems)) from None


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
