import httpx
import pytest

from dev.mocks.shopify.checkout_page import APPROVED_CARD_NUMBER
from dev.mocks.shopify.store import RecordStore
from dev.seed.payments import register_seeded_payments
from kargha.orders.enums import OrderStatus
from kargha.orders.refunds import cancel_order
from tests.factories.accounts import create_staff_user
from tests.factories.orders import create_order


@pytest.fixture(autouse=True)
def use_state_file(stack, mocks, monkeypatch):
    monkeypatch.setattr(mocks.shop, "store", RecordStore(stack.shopify_state_path))


def test_seeded_pending_order_can_be_paid(stack, shopper):
    order = create_order(shopper.user, OrderStatus.PENDING_PAYMENT)
    register_seeded_payments(stack)

    httpx.post(order.checkout_url, data={"cardNumber": APPROVED_CARD_NUMBER})

    assert shopper.fetch_order(order)["status"] == "paid"


def test_seeded_paid_order_can_be_cancelled(stack, shopper):
    order = create_order(shopper.user)
    register_seeded_payments(stack)

    assert cancel_order(create_staff_user(), order.id)
