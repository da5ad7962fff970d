import pytest

from kargha.orders.enums import OrderFlag
from tests.support.orders import (
    deliver_webhooks,
)


@pytest.mark.parametrize(
    "payment_fields",
    [
        {"subtotal_cents": 100},
        {"currency_code": "CAD"},
        {"financial_status": "PARTIALLY_PAID", "received_cents": 100},
    ],
)
def test_wrong_amount_is_flagged_and_not_paid(shopper, order, payment_fields):
    shopper.pay_order(order, **payment_fields)

    body = shopper.fetch_order(order)

    assert (body["status"], body["isPaymentUnderReview"]) == ("pending_payment", True)
    assert (body["checkoutUrl"], order.flag) == (None, OrderFlag.WRONG_AMOUNT)


def test_test_payment_is_flagged_in_production(shopper, order, override_settings):
    override_settings(shopify_accepts_test_payments=False)
    shopper.pay_order(order)

    assert shopper.fetch_order(order)["status"] == "pending_payment"
    assert order.flag is OrderFlag.TEST_PAYMENT


def test_second_payment_for_one_order_is_flagged(shopper, client, order, webhooks):
    first_payment = shopper.pay_order(order)
    shopper.pay_order(order)

    deliver_webhooks(client, webhooks)

    assert (order.payment_ref, order.flag) == (first_payment.id, OrderFlag.DUPLICATE_PAYMENT)


def test_address_edited_on_the_payment_page_is_read_back(shopper, order):
    address = shopper.get_draft(order).shipping_address.model_copy(update={"city": "Salem"})
    shopper.pay_order(order, shipping_address=address)

    assert shopper.fetch_order(order)["address"]["city"] == "Salem"
