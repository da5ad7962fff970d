"""Signs webhooks and delivers them with retries, as Shopify does."""

import base64
import hmac
import json
import time
from dataclasses import dataclass
from datetime import UTC, datetime
from threading import Thread
from uuid import uuid4

import httpx

from dev.mocks.shopify.credentials import CLIENT_SECRET, SHOP_DOMAIN

DELIVERY_TIMEOUT = httpx.Timeout(5, connect=1)
# Shopify spreads its 8 retries over 4 hours.
RETRY_DELAYS_SECONDS = [0.5, 1, 2, 4, 8, 16, 32, 64]


@dataclass(frozen=True)
class Webhook:
    headers: dict[str, str]
    body: bytes


def build_webhook(topic: str, payload: dict[str, object], secret: str = CLIENT_SECRET) -> Webhook:
    body = json.dumps(payload).encode()
    signature = base64.b64encode(hmac.digest(secret.encode(), body, "sha256")).decode()
    headers = {
        "Content-Type": "application/json",
        "X-Shopify-Topic": topic,
        "X-Shopify-Shop-Domain": SHOP_DOMAIN,
        "X-Shopify-Webhook-Id": str(uuid4()),
        "X-Shopify-Event-Id": str(uuid4()),
        "X-Shopify-Triggered-At": datetime.now(UTC).isoformat(),
        "X-Shopify-Hmac-Sha256": signature,
    }
    return Webhook(headers, body)


class WebhookSender:
    def __init__(self, url: str | None) -> None:
        """Without a `url`, webhooks are only listed in `webhooks`, for a test to deliver."""
        self.url = url
        self.webhooks: list[Webhook] = []

    def send_webhook(self, topic: str, payload: dict[str, object]) -> None:
        webhook = build_webhook(topic, payload)
        self.webhooks.append(webhook)
        if self.url is not None:
            Thread(target=self._deliver_with_retries, args=(webhook,), daemon=True).start()

    def _deliver_with_retries(self, webhook: Webhook) -> None:
        for delay_seconds in [0, *RETRY_DELAYS_SECONDS]:
            time.sleep(delay_seconds)
            url = self.url
            # A reset of the shop discards the deliveries that are still being retried.
            if url is None or webhook not in self.webhooks or _post_webhook(url, webhook):
                return


def _post_webhook(url: str, webhook: Webhook) -> bool:
    try:
        response = httpx.post(
            url, headers=webhook.headers, content=webhook.body, timeout=DELIVERY_TIMEOUT
        )
    except httpx.TransportError:
        return False
    return response.is_success
