from typing import cast

from flask import current_app

from kargha.core.settings import Settings
from kargha.payments.gateway import PaymentGateway
from kargha.payments.shopify.config import ShopifyConfig
from kargha.payments.shopify.gateway import ShopifyGateway


def create_payment_gateway(settings: Settings) -> PaymentGateway:
    previous_secret = settings.shopify_previous_client_secret
    access_token = settings.shopify_access_token
    return ShopifyGateway(
        ShopifyConfig(
            store_url=settings.shopify_store_url,
            api_version=settings.shopify_api_version,
            client_id=settings.shopify_client_id,
            client_secret=settings.shopify_client_secret.get_secret_value(),
            previous_client_secret=previous_secret.get_secret_value() if previous_secret else None,
            access_token=access_token.get_secret_value() if access_token else None,
        )
    )


def get_payment_gateway() -> PaymentGateway:
    return cast(PaymentGateway, current_app.extensions["payment_gateway"])
