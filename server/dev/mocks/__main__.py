import logging
import signal

import click

from dev.mocks.server import MockServers


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8025, show_default=True)
@click.option("--smtp-port", default=1025, show_default=True)
@click.option("--api-url", default="http://127.0.0.1:8000", help="Receives Shopify's webhooks.")
def run_mock_servers(host: str, port: int, smtp_port: int, api_url: str) -> None:
    """Serve the mock mail, push and Shopify services until interrupted."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with MockServers(api_url, host, port, smtp_port):
        signal.pause()


if __name__ == "__main__":
    run_mock_servers()
