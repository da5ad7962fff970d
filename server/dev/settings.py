"""The settings of a local stack: the real clients, pointed at the mock servers."""

import json
import os
from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dev.mocks.shopify.credentials import CLIENT_ID, CLIENT_SECRET
from kargha.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://localhost:5432"
DEFAULT_REDIS_URL = "redis://localhost:6379"


class Stack(BaseSettings):
    """Stacks with different names and ports share no database, Redis key or file."""

    model_config = SettingsConfigDict(env_prefix="DEV_")

    name: str = Field(default="dev", pattern=r"^[a-z0-9_]+$", description="Names the database.")
    host: str = Field(default="127.0.0.1", description="The address that clients use.")
    port: int = Field(default=8000, description="Port of the API.")
    mock_port: int = Field(default=8025, description="Port of the mock servers.")

    @property
    def smtp_port(self) -> int:
        return self.mock_port + 1

    @property
    def api_url(self) -> str:
        return f"http://{self.host}:{self.port}"

    @property
    def mock_url(self) -> str:
        return f"http://{self.host}:{self.mock_port}"

    @property
    def directory(self) -> Path:
        return SERVER_DIRECTORY / "var" / self.name

    @property
    def shopify_state_path(self) -> Path:
        return self.directory / "shopify.sqlite3"

    @property
    def database_url(self) -> str:
        """DATABASE_URL with this stack's database name, so that no other database is touched."""
        server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
        return server_url.set(database=f"kargha_{self.name}").render_as_string(hide_password=False)


def build_settings(stack: Stack) -> Settings:
    return Settings(
        public_url=stack.api_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        database_url=stack.database_url,
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        redis_key_prefix=f"kargha_{stack.name}:",
        media_directory=stack.directory / "media",
        smtp_host=stack.host,
        smtp_port=stack.smtp_port,
        smtp_security="none",
        mail_sender="Kargha <hello@example.com>",
        expo_push_url=f"{stack.mock_url}/expo",
        shopify_store_url=stack.mock_url,
        shopify_client_id=CLIENT_ID,
        shopify_client_secret=SecretStr(CLIENT_SECRET),
        shopify_accepts_test_payments=True,
        # Browser tests sign in repeatedly from one client.
        sign_in_address_limit="1000 per 15 minutes",
        sign_in_client_limit="10000 per 15 minutes",
    )


def build_environment(settings: Settings) -> dict[str, str]:
    """The variables from which a production entry point reads `settings`."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else _encode(value)
        for name, value in settings
        if value is not None
    }


def _encode(value: object) -> str:
    return json.dumps(value) if isinstance(value, list) else str(value)
