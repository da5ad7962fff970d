from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.mocks.faults import Fault, FaultMode, MockService
from kargha.core.database import db, get_current_time
from kargha.notifications.delivery import MAX_ATTEMPTS
from kargha.notifications.models import Notification, NotificationChannel, NotificationStatus
from kargha.notifications.service import record_order_notification, retry_failed_notification
from tests.factories.accounts import create_customer
from tests.support.outbox import (
    SHIPPED,
    get_notification,
    notify_shipment,
    record_shipment,
    register_device,
    run_sweep_when_due,
)
from tests.support.tasks import run_queued_tasks, run_task, take_queued_tasks


@pytest.fixture
def customer(client, mocks):
    customer = create_customer()
    register_device(client, customer)
    return customer


def count_deliveries(mocks):
    return {"emails": len(mocks.inbox.list_messages()), "pushes": len(mocks.push.list_messages())}


def fail_email_permanently(customer, mocks):
    mocks.faults.inject(MockService.SMTP, Fault(mode=FaultMode.ERROR, count=MAX_ATTEMPTS))
    notify_shipment(customer)
    for _ in range(MAX_ATTEMPTS - 1):
        run_sweep_when_due()
    return get_notification(NotificationChannel.EMAIL)


def run_cleanup_after_retention_period():
    db.session.execute(update(Notification).values(created_at=get_current_time() - timedelta(31)))
    db.session.commit()
    run_task("notifications.delete_old_notifications")


@pytest.mark.parametrize(
    ("disabled_setting", "expected_counts"),
    [
        ("order_push_enabled", {"emails": 1, "pushes": 0}),
        ("order_email_enabled", {"emails": 0, "pushes": 1}),
    ],
)
def test_disabled_channel_is_skipped(customer, mocks, disabled_setting, expected_counts):
    setattr(customer, disabled_setting, False)

    notify_shipment(customer)

    assert count_deliveries(mocks) == expected_counts


def test_rolled_back_transaction_sends_nothing(customer, mocks):
    record_order_notification(customer, SHIPPED)
    db.session.rollback()

    run_sweep_when_due()

    assert count_deliveries(mocks) == {"emails": 0, "pushes": 0}


def test_sweep_delivers_notifications_whose_tasks_were_lost(customer, mocks):
    record_shipment(customer)
    take_queued_tasks()

    run_sweep_when_due()

    assert count_deliveries(mocks) == {"emails": 1, "pushes": 1}


def test_duplicate_tasks_deliver_once(customer, mocks):
    record_shipment(customer)

    run_sweep_when_due()

    assert count_deliveries(mocks) == {"emails": 1, "pushes": 1}


@pytest.mark.parametrize("service", [MockService.SMTP, MockService.PUSH])
@pytest.mark.parametrize("mode", FaultMode)
def test_delivery_resumes_after_a_fault(customer, mocks, service, mode):
    mocks.faults.inject(service, Fault(mode=mode, delay_seconds=0))
    notify_shipment(customer)
    assert sum(count_deliveries(mocks).values()) == 1

    run_sweep_when_due()

    assert count_deliveries(mocks) == {"emails": 1, "pushes": 1}


def test_retry_waits_until_it_is_due(customer, mocks):
    mocks.faults.inject(MockService.SMTP, Fault(mode=FaultMode.THROTTLE))
    notify_shipment(customer)

    run_task("notifications.enqueue_due_notifications")

    assert take_queued_tasks() == []


def test_notification_fails_after_its_last_attempt(customer, mocks):
    notification = fail_email_permanently(customer, mocks)

    assert notification.status is NotificationStatus.FAILED
    assert notification.last_error == "SMTP rejected the message with code 451"


def test_failed_notification_can_be_retried(customer, mocks):
    notification = fail_email_permanently(customer, mocks)

    retry_failed_notification(notification.id)
    run_queued_tasks()

    assert count_deliveries(mocks)["emails"] == 1


def test_cleanup_keeps_unfinished_notifications(customer):
    notify_shipment(customer)

    run_cleanup_after_retention_period()

    remaining_statuses = db.session.scalars(select(Notification.status)).all()
    assert remaining_statuses == [NotificationStatus.AWAITING_RECEIPT]


def test_cleanup_deletes_failed_notifications(customer):
    record_shipment(customer)
    db.session.execute(update(Notification).values(status=NotificationStatus.FAILED))

    run_cleanup_after_retention_period()

    assert db.session.scalars(select(Notification)).all() == []
