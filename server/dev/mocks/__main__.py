import logging
import signal
from pathlib import Path

import click

from dev.mocks.server import MockServers
from dev.mocks.shopify.shop import MockShop


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8025, show_default=True)
@click.option("--smtp-port", default=1025, show_default=True)
@click.option("--api-url", default="http://127.0.0.1:8000", help="Receives Shopify's webhooks.")
@click.option("--shopify-state", type=Path, help="SQLite file that keeps Shopify's records.")
def run_mock_servers(
    host: str, port: int, smtp_port: int, api_url: str, shopify_state: Path | None
) -> None:
    """Serve the mock mail, push and Shopify services until interrupted."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    shop = MockShop(f"{api_url}/webhooks/shopify", shopify_state)
    with MockServers(api_url, host, port, smtp_port, shop):
        signal.pause()


if __name__ == "__main__":
    run_mock_servers()
