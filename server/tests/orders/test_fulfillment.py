from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from kargha.core.database import db, get_current_time
from kargha.core.errors import InvalidInputError
from kargha.orders.enums import OrderEventKind, OrderFlag, OrderStatus
from kargha.orders.fulfillment import (
    StageChange,
    StaleOrderError,
    advance_order,
    correct_tracking,
    get_next_stages,
    revise_estimate,
)
from kargha.orders.models import OrderEvent
from kargha.orders.queries import build_overdue_condition, count_orders
from kargha.orders.transitions import InvalidTransitionError
from tests.factories.accounts import create_customer
from tests.factories.orders import create_order
from tests.support.database import save
from tests.support.orders import count_notifications, list_status_changes, move_to_stage
from tests.support.tasks import run_queued_tasks


def get_date(days_from_today):
    return get_current_time().date() + timedelta(days_from_today)


@pytest.mark.parametrize(
    ("status", "expected_stages"),
    [
        (OrderStatus.PENDING_PAYMENT, []),
        (OrderStatus.PAID, ["weaving", "finishing", "shipped", "delivered"]),
        (OrderStatus.FINISHING, ["shipped", "delivered"]),
        (OrderStatus.DELIVERED, []),
        (OrderStatus.CANCELLED, []),
        (OrderStatus.REFUNDED, []),
    ],
)
def test_only_later_stages_are_offered(app, status, expected_stages):
    assert get_next_stages(create_order(create_customer(), status)) == expected_stages


@pytest.mark.parametrize(
    ("status", "next_status"),
    [
        (OrderStatus.PENDING_PAYMENT, OrderStatus.PAID),
        (OrderStatus.FINISHING, OrderStatus.WEAVING),
        (OrderStatus.PAID, OrderStatus.REFUNDED),
        (OrderStatus.PAID, OrderStatus.CANCELLED),
    ],
)
def test_stage_change_cannot_go_back_or_bypass_shopify(staff_user, status, next_status):
    with pytest.raises(InvalidTransitionError):
        move_to_stage(staff_user, create_order(create_customer(), status), next_status)


def test_flagged_order_cannot_advance(staff_user):
    order = create_order(create_customer(), flag=OrderFlag.REFUND_UNCONFIRMED)

    with pytest.raises(InvalidTransitionError, match="refund_unconfirmed"):
        move_to_stage(staff_user, order, OrderStatus.SHIPPED)


def test_shipping_needs_a_carrier_and_a_tracking_number(staff_user, order):
    with pytest.raises(InvalidInputError) as raised:
        move_to_stage(staff_user, order, OrderStatus.SHIPPED, carrier=" ", tracking_number=None)

    assert list(raised.value.fields) == ["carrier", "trackingNumber"]


def test_shipping_narrows_the_estimate_to_the_transit_time(staff_user, order):
    move_to_stage(staff_user, order, OrderStatus.SHIPPED)

    assert (order.estimated_delivery_from, order.estimated_delivery_to) == (
        get_date(5),
        get_date(10),
    )


def test_double_submit_records_one_event_and_notification(staff_user, order):
    change = StageChange(OrderStatus.WEAVING)

    results = [advance_order(staff_user, order.id, OrderStatus.PAID, change) for _ in range(2)]

    assert results == [True, False]
    assert list_status_changes(order) == ["pending_payment", "paid", "weaving"]
    assert count_notifications(order, "weaving") == 1


def test_stale_form_is_refused(staff_user, order):
    move_to_stage(staff_user, order, OrderStatus.WEAVING)

    with pytest.raises(StaleOrderError):
        advance_order(staff_user, order.id, OrderStatus.PAID, StageChange(OrderStatus.FINISHING))


def test_database_refuses_a_second_paid_event(order):
    with pytest.raises(IntegrityError, match="uq_order_events_status_change"):
        save(OrderEvent(order_id=order.id, status=OrderStatus.PAID))


def test_payment_and_shipping_are_the_stages_that_send_an_email(shopper, staff_user, mocks, order):
    for stage in get_next_stages(order):
        move_to_stage(staff_user, order, stage)

    run_queued_tasks()

    assert [message.subject for message in mocks.inbox.list_messages(shopper.user.email)] == [
        f"On its way to you: {order.order_number}",
        f"Thank you for your order: {order.order_number}",
    ]


def test_payment_email_is_a_receipt(shopper, mocks, order):
    run_queued_tasks()

    [message] = mocks.inbox.list_messages(shopper.user.email)
    assert "160 × 230 cm" in message.body
    assert "$107.00" in message.body


def test_revised_estimate_notifies_the_customer_once(shopper, staff_user, mocks, order):
    for _ in range(2):
        revise_estimate(staff_user, order.id, get_date(30), get_date(35), "The monsoon is late.")

    run_queued_tasks()

    assert order.estimated_delivery_to == get_date(35)
    assert [event.kind for event in order.events[2:]] == [OrderEventKind.ESTIMATE_REVISION]
    assert "The monsoon is late." in mocks.inbox.list_messages(shopper.user.email)[0].body


@pytest.mark.parametrize(("from_days", "to_days"), [(10, 9), (-5, -1)])
def test_reversed_or_past_estimate_is_refused(staff_user, order, from_days, to_days):
    with pytest.raises(InvalidInputError, match="toDate"):
        revise_estimate(staff_user, order.id, get_date(from_days), get_date(to_days))


def test_tracking_number_can_be_corrected(staff_user):
    order = create_order(create_customer(), OrderStatus.SHIPPED)

    correct_tracking(staff_user, order.id, "FedEx", "777")

    db.session.refresh(order)
    assert (order.carrier, order.tracking_number) == ("FedEx", "777")


@pytest.mark.parametrize(
    ("status", "days_from_today", "expected_count"),
    [(OrderStatus.WEAVING, -1, 1), (OrderStatus.WEAVING, 0, 0), (OrderStatus.DELIVERED, -1, 0)],
)
def test_undelivered_order_is_overdue_after_its_estimate(
    app, status, days_from_today, expected_count
):
    estimate = get_date(days_from_today)
    create_order(
        create_customer(), status, estimated_delivery_from=estimate, estimated_delivery_to=estimate
    )

    assert count_orders(build_overdue_condition()) == expected_count
