"""A signed-in customer who checks out through the API and pays in the mock Shopify store."""

import json
from uuid import uuid4

from kargha.core.database import db
from kargha.orders.models import Order
from tests.factories.accounts import create_address, create_auth_headers, create_customer


def build_item(variant, qty=1, **fields):
    return {
        "variantId": str(variant.id),
        "qty": qty,
        "unitPriceCents": variant.price_cents,
        **fields,
    }


class Shopper:
    """`client` is Flask's test client, or an httpx client for a running server."""

    def __init__(self, client, shop):
        self.client = client
        self.shop = shop
        self.user = create_customer()
        self.address_id = create_address(self.user).id
        self.headers = create_auth_headers(self.user)

    def post_checkout(self, items, key=None, address_id=None):
        return self.client.post(
            "/checkout",
            headers={**self.headers, "Idempotency-Key": key or str(uuid4())},
            json={"addressId": str(address_id or self.address_id), "items": items},
        )

    def start_checkout(self, variant, qty=1, key=None):
        """Return the pending order."""
        response = self.post_checkout([build_item(variant, qty)], key)
        assert response.status_code == 200, response.text
        db.session.expire_all()
        return db.session.get_one(Order, int(json.loads(response.text)["orderId"]))

    def get_draft(self, order):
        return self.shop.store.get_draft(order.checkout_session_id)

    def pay_order(self, order, **payment_fields):
        """Pay in Shopify, unknown to the server so far, and return Shopify's order."""
        return self.shop.complete_draft(self.get_draft(order), **payment_fields)

    def fetch_order(self, order):
        response = self.client.get(f"/orders/{order.id}", headers=self.headers)
        assert response.status_code == 200, response.text
        return json.loads(response.text)

    def buy_variant(self, variant, qty=1):
        """Return the paid order."""
        order = self.start_checkout(variant, qty)
        self.pay_order(order)
        assert self.fetch_order(order)["status"] == "paid"
        db.session.refresh(order)
        return order

    def add_to_cart(self, variant, qty=1):
        response = self.client.put(
            f"/cart/items/{variant.id}", headers=self.headers, json={"qty": qty}
        )
        assert response.status_code == 200, response.text
