import pytest
from pydantic import SecretStr

from dev.mocks.shopify.webhooks import build_webhook
from kargha.payments.gateway import InvalidSignatureError, InvalidWebhookError
from kargha.payments.service import create_payment_gateway


@pytest.mark.parametrize(
    ("topic", "payload"),
    [
        ("orders/paid", {"id": 7}),
        ("orders/cancelled", {"id": 7}),
        ("refunds/create", {"id": 99, "order_id": 7}),
    ],
)
def test_webhook_names_its_order(gateway, topic, payload):
    webhook = build_webhook(topic, payload)

    assert (
        gateway.parse_webhook(webhook.headers, webhook.body).payment_id == "gid://shopify/Order/7"
    )


def test_other_topic_is_ignored(gateway):
    webhook = build_webhook("products/update", {"id": 7})

    assert gateway.parse_webhook(webhook.headers, webhook.body) is None


def test_changed_body_is_rejected(gateway):
    webhook = build_webhook("orders/paid", {"id": 7})

    with pytest.raises(InvalidSignatureError):
        gateway.parse_webhook(webhook.headers, b'{"id": 8}')


@pytest.mark.parametrize("signature", ["", "not base64", "é"])
def test_malformed_signature_is_rejected(gateway, signature):
    with pytest.raises(InvalidSignatureError):
        gateway.parse_webhook({"X-Shopify-Hmac-Sha256": signature}, b"{}")


def test_previous_secret_is_accepted_during_a_rotation(settings):
    changes = {"shopify_previous_client_secret": SecretStr("old-secret")}
    gateway = create_payment_gateway(settings.model_copy(update=changes))
    webhook = build_webhook("orders/paid", {"id": 7}, secret="old-secret")

    assert gateway.parse_webhook(webhook.headers, webhook.body) is not None


def test_signed_body_without_an_id_is_rejected(gateway):
    webhook = build_webhook("orders/paid", {})

    with pytest.raises(InvalidWebhookError, match="integer id"):
        gateway.parse_webhook(webhook.headers, webhook.body)
