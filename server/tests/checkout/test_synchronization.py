from datetime import timedelta

from kargha.checkout.models import PaymentSyncCursor
from kargha.core.database import get_current_time
from kargha.orders.enums import OrderStatus
from tests.factories.catalog import create_variant
from tests.support.database import save
from tests.support.tasks import run_task


def test_synchronization_finds_a_payment_whose_draft_was_deleted(shopper, mocks, order):
    shopper.pay_order(order)
    mocks.shop.store.delete_draft(order.checkout_session_id)

    run_task("checkout.synchronize_payments")

    assert order.status is OrderStatus.PAID


def test_synchronization_finds_a_refund(shopper, mocks):
    order = shopper.buy_variant(create_variant())
    run_task("checkout.synchronize_payments")
    mocks.shop.refund_order(order.payment_ref, 1_000)

    run_task("checkout.synchronize_payments")

    assert order.refunded_cents == 1_000


def test_synchronization_catches_up_after_days_of_downtime(shopper, mocks, order):
    now = get_current_time()
    save(PaymentSyncCursor(id=1, synced_until=now - timedelta(days=5)))
    payment = shopper.pay_order(order).model_copy(update={"updated_at": now - timedelta(days=4)})
    mocks.shop.store.save_orders([payment])

    run_task("checkout.synchronize_payments")

    assert order.status is OrderStatus.PAID
