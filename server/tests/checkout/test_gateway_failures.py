import pytest
from sqlalchemy import select

from dev.mocks.faults import FaultMode
from kargha.core.database import db
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.models import Order
from kargha.orders.queries import count_orders
from tests.factories.accounts import create_address
from tests.support.orders import count_notifications, inject_shopify_fault
from tests.support.shopper import build_item

DRAFT_ERROR_MESSAGE = "Email contains an invalid domain name"


@pytest.fixture
def address_rejection(shopper, variant):
    address = create_address(shopper.user, phone="+1")
    return shopper.post_checkout([build_item(variant)], address_id=address.id)


@pytest.fixture
def draft_rejection(shopper, mocks, variant):
    mocks.shop.draft_error_message = DRAFT_ERROR_MESSAGE
    response = shopper.post_checkout([build_item(variant)])
    mocks.shop.draft_error_message = None
    return response


@pytest.fixture
def outage_response(shopper, mocks, variant):
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)
    response = shopper.post_checkout([build_item(variant)], key="key")
    mocks.faults.clear()
    return response


def get_only_order():
    return db.session.scalars(select(Order)).one()


def test_rejected_address_is_named(address_rejection):
    error = address_rejection.json["error"]

    assert (error["code"], list(error["details"]["fields"])) == ("address_rejected", ["addressId"])


def test_rejected_address_releases_the_stock(address_rejection, variant):
    assert variant.stock == 1


def test_rejected_draft_is_a_conflict(draft_rejection):
    code = draft_rejection.json["error"]["code"]

    assert (draft_rejection.status_code, code) == (409, "checkout_rejected")


def test_rejected_draft_releases_the_stock(draft_rejection, variant):
    assert variant.stock == 1


def test_rejected_draft_cancels_the_order(draft_rejection):
    assert get_only_order().cancellation_reason is CancellationReason.CHECKOUT_REJECTED


def test_rejected_draft_does_not_notify_the_customer(draft_rejection):
    assert count_notifications(get_only_order(), "cancelled") == 0


def test_rejected_draft_is_logged_with_its_cause(shopper, mocks, variant, caplog):
    mocks.shop.draft_error_message = DRAFT_ERROR_MESSAGE

    shopper.post_checkout([build_item(variant)])

    assert f"{get_only_order().order_number}: {DRAFT_ERROR_MESSAGE}" in caplog.text


def test_checkout_after_a_rejected_draft_creates_a_new_order(draft_rejection, shopper, variant):
    order = shopper.start_checkout(variant)

    assert (order.lines[0].reserved_qty, count_orders()) == (1, 2)


def test_outage_asks_for_a_retry(outage_response):
    code = outage_response.json["error"]["code"]

    assert (outage_response.status_code, code) == (503, "payment_unavailable")


def test_outage_keeps_the_stock_reserved(outage_response, variant):
    assert variant.stock == 0


def test_retry_after_an_outage_continues_the_same_order(outage_response, shopper, variant):
    order = shopper.start_checkout(variant, key="key")

    assert (order.status, count_orders()) == (OrderStatus.PENDING_PAYMENT, 1)
