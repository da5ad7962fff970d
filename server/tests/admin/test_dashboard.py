from datetime import timedelta

from kargha.core.database import get_current_time
from kargha.notifications.models import Notification, NotificationChannel, NotificationStatus
from kargha.orders.enums import OrderStatus
from kargha.reviews.models import ReviewStatus
from tests.factories.accounts import create_customer
from tests.factories.orders import create_order
from tests.factories.reviews import create_review
from tests.support.back_office import get_page_text
from tests.support.database import save


def read_dashboard(staff):
    return get_page_text(staff.get("/admin/"))


def create_failed_notification():
    return save(
        Notification(
            user_id=create_customer().id,
            channel=NotificationChannel.SOCKET,
            summary="Your rug has shipped",
            payload={},
            status=NotificationStatus.FAILED,
        )
    )


def test_orders_are_counted_by_stage(staff):
    create_order(create_customer(), OrderStatus.WEAVING)

    assert "Paid 0 Weaving 1 Finishing 0" in read_dashboard(staff)


def test_order_past_its_estimate_is_overdue(staff):
    yesterday = get_current_time().date() - timedelta(days=1)
    create_order(
        create_customer(), estimated_delivery_from=yesterday, estimated_delivery_to=yesterday
    )

    assert "Overdue orders 1" in read_dashboard(staff)


def test_pending_reviews_are_counted(staff):
    create_review(status=ReviewStatus.PENDING)

    assert "Pending reviews 1" in read_dashboard(staff)


def test_sales_exclude_refunds(staff):
    create_order(create_customer(), received_cents=50_000, refunded_cents=10_000)

    assert "$400.00 from 1 order" in read_dashboard(staff)


def test_failed_notification_is_listed(staff):
    create_failed_notification()

    assert "Your rug has shipped" in read_dashboard(staff)


def test_failed_notification_can_be_sent_again(staff):
    notification = create_failed_notification()

    staff.post(f"/admin/notifications/{notification.id}/retry")

    assert notification.status is NotificationStatus.PENDING
