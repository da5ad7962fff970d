"""A customer who has used every feature that stores personal data, and a scan for that data."""

from datetime import timedelta

from sqlalchemy import text

from kargha.accounts.audit import record_audit_entry
from kargha.core.database import db, get_current_time
from kargha.media.renditions import Rendition, get_rendition_path
from kargha.orders.enums import OrderStatus
from kargha.orders.fulfillment import StageChange, advance_order
from kargha.reviews.models import ReviewStatus
from kargha.reviews.moderation import moderate_reviews
from tests.factories.accounts import ADDRESS_FIELDS, create_staff_user
from tests.factories.catalog import create_variant
from tests.factories.images import build_image_file
from tests.support.outbox import PUSH_TOKEN, register_device
from tests.support.sign_in import sign_in
from tests.support.tasks import run_queued_tasks

DISPLAY_NAME = "Purged Customer"
REVIEW_BODY = "It lies in the conservatory of our cottage."
STAFF_NOTE = "Left with the neighbour at number 12."
TRACKING_NUMBER = "TRACK-7741-QX"
PERSONAL_VALUES = [
    # The review stores the first word of DISPLAY_NAME.
    "Purged",
    REVIEW_BODY,
    STAFF_NOTE,
    TRACKING_NUMBER,
    PUSH_TOKEN,
    *(ADDRESS_FIELDS[name] for name in ("recipient_name", "phone", "line1", "city")),
]


def create_history(shopper, mocks):
    """Return the delivered order."""
    client, user, variant = shopper.client, shopper.user, create_variant()
    staff_user = create_staff_user()
    sign_in(client, mocks, user.email)
    register_device(client, user)
    send_request(shopper, "PATCH", "/account", json={"displayName": DISPLAY_NAME})
    record_audit_entry(staff_user, "update", "user", user.id, {"email": user.email})
    db.session.commit()

    order = shopper.buy_variant(variant)
    shipment = StageChange(OrderStatus.SHIPPED, carrier="DHL", tracking_number=TRACKING_NUMBER)
    advance_order(staff_user, order.id, OrderStatus.PAID, shipment)
    delivery = StageChange(OrderStatus.DELIVERED, note=STAFF_NOTE)
    advance_order(staff_user, order.id, OrderStatus.SHIPPED, delivery)

    photos = {"photos": [(build_image_file(), "room.jpg") for _ in range(2)]}
    photo_keys = send_request(shopper, "POST", "/reviews/photos", data=photos)["photoKeys"]
    for key in photo_keys:
        get_rendition_path(key, next(iter(Rendition)))
    # The second photo stays an unattached upload.
    review_fields = {"stars": 2, "body": REVIEW_BODY, "photoKeys": photo_keys[:1]}
    review = send_request(
        shopper, "POST", "/reviews", json={"orderLineId": str(order.lines[0].id), **review_fields}
    )
    moderate_reviews(staff_user, [int(review["id"])], ReviewStatus.PUBLISHED)

    shopper.start_checkout(variant)
    shopper.add_to_cart(variant)
    send_request(shopper, "PUT", f"/wishlist/items/{variant.rug_id}", json={})
    run_queued_tasks()
    return order


def send_request(shopper, method, path, **options):
    response = shopper.client.open(path, method=method, headers=shopper.headers, **options)
    assert response.status_code == 200, response.text
    return response.json


def set_deletion_age(user, day_count):
    user.deletion_requested_at = get_current_time() - timedelta(days=day_count)
    db.session.commit()


def find_stored_values(values):
    """Return a (table name, value) pair for each value that a table holds in any column."""
    table_names = db.session.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    ).all()
    matches = set()
    for table_name in table_names:
        rows = db.session.scalars(text(f'SELECT to_jsonb(t)::text FROM "{table_name}" t'))
        table_text = "\n".join(rows).lower()
        matches.update((table_name, value) for value in values if value.lower() in table_text)
    return matches
