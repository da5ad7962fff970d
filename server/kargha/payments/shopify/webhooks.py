import base64
import hashlib
import hmac

from pydantic import BaseModel, ValidationError

from kargha.payments.gateway import (
    Headers,
    InvalidSignatureError,
    InvalidWebhookError,
    PaymentNotification,
)
from kargha.payments.shopify.config import ShopifyConfig
from kargha.payments.shopify.encoding import format_global_id

ORDER_TOPICS = {"orders/paid", "orders/cancelled", "refunds/create"}
MAX_DELIVERY_ID_LENGTH = 100


class _WebhookBody(BaseModel):
    """An order has its own `id`; a refund names its order in `order_id`."""

    id: int
    order_id: int | None = None


def compute_signature(secret: str, body: bytes) -> str:
    return base64.b64encode(hmac.digest(secret.encode(), body, hashlib.sha256)).decode()


def parse_webhook(
    config: ShopifyConfig, headers: Headers, body: bytes
) -> PaymentNotification | None:
    _verify_signature(config, headers.get("X-Shopify-Hmac-Sha256") or "", body)
    if headers.get("X-Shopify-Topic") not in ORDER_TOPICS:
        return None

    delivery_id = headers.get("X-Shopify-Webhook-Id") or ""
    if not 0 < len(delivery_id) <= MAX_DELIVERY_ID_LENGTH:
        raise InvalidWebhookError(
            f"X-Shopify-Webhook-Id must have 1 to {MAX_DELIVERY_ID_LENGTH} characters"
        )
    try:
        resource = _WebhookBody.model_validate_json(body)
    except ValidationError:
        raise InvalidWebhookError("body must be a JSON object with an integer id") from None
    payment_id = format_global_id("Order", resource.order_id or resource.id)
    return PaymentNotification(delivery_id, payment_id)


def _verify_signature(config: ShopifyConfig, signature: str, body: bytes) -> None:
    secrets = filter(None, [config.client_secret, config.previous_client_secret])
    if not any(
        hmac.compare_digest(compute_signature(secret, body).encode(), signature.encode())
        for secret in secrets
    ):
        raise InvalidSignatureError("X-Shopify-Hmac-Sha256 does not match the body")
