import pytest
from PIL import Image

from dev.mocks.faults import FaultMode
from kargha.core.database import db
from kargha.media.uploads import save_image
from kargha.orders.carriers import build_tracking_url
from kargha.orders.enums import OrderStatus
from tests.factories.accounts import create_customer
from tests.factories.catalog import create_variant
from tests.factories.orders import create_order
from tests.support.database import record_statements
from tests.support.orders import expire_order, inject_shopify_fault, move_to_stage


def list_order_ids(client, shopper, query=""):
    page = client.get(f"/orders{query}", headers=shopper.headers).json
    return [int(order["id"]) for order in page["items"]]


def test_list_pages_through_own_orders_newest_first(client, shopper):
    orders = [create_order(shopper.user) for _ in range(3)]
    create_order(create_customer())

    assert list_order_ids(client, shopper, "?limit=2") == [orders[2].id, orders[1].id]
    assert list_order_ids(client, shopper, "?limit=2&cursor=2") == [orders[0].id]


def test_list_leaves_out_abandoned_checkouts(client, shopper, variant):
    expire_order(shopper.start_checkout(variant))
    shopper.start_checkout(variant, qty=2)
    pending_order = shopper.start_checkout(variant, qty=3)

    assert list_order_ids(client, shopper) == [pending_order.id]


@pytest.mark.parametrize("order_count", [1, 6])
def test_list_statement_count_is_constant(client, shopper, order_count):
    for _ in range(order_count):
        create_order(shopper.user, variants=[create_variant(), create_variant()])

    with record_statements() as statements:
        list_order_ids(client, shopper)

    assert len(statements) == 4


def test_order_of_another_customer_is_not_found(client, shopper):
    order = create_order(create_customer())

    assert client.get(f"/orders/{order.id}", headers=shopper.headers).status_code == 404


def test_pending_order_can_be_resumed_from_its_url(shopper, variant):
    order = shopper.start_checkout(variant)

    assert shopper.fetch_order(order)["checkoutUrl"] == order.checkout_url


def test_paid_order_has_no_checkout_url(shopper, order):
    assert shopper.fetch_order(order)["checkoutUrl"] is None


def test_stored_status_is_returned_while_shopify_is_down(shopper, mocks, variant):
    order = shopper.start_checkout(variant)
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)

    assert shopper.fetch_order(order)["status"] == "pending_payment"


def test_timeline_has_each_stage_with_its_note_and_photo(client, shopper, staff_user, order):
    photo_key = save_image(Image.new("RGB", (8, 8)), is_private=True)
    move_to_stage(
        staff_user, order, OrderStatus.WEAVING, note="The warp is set.", photo_key=photo_key
    )

    events = shopper.fetch_order(order)["events"]

    assert [event["status"] for event in events] == ["pending_payment", "paid", "weaving"]
    assert events[-1]["note"] == "The warp is set."
    assert client.get(events[-1]["photoUrl"]).mimetype == "image/webp"


def test_shipped_order_links_to_its_carrier(shopper, staff_user, order):
    move_to_stage(staff_user, order, OrderStatus.SHIPPED, carrier="UPS", tracking_number="1Z 99")

    body = shopper.fetch_order(order)

    assert body["trackingNumber"] == "1Z 99"
    assert body["trackingUrl"] == "https://www.ups.com/track?tracknum=1Z99"


@pytest.mark.parametrize(
    ("carrier", "tracking_number", "expected_url"),
    [
        ("fedex Ground", "12", "https://www.fedex.com/fedextrack/?trknbr=12"),
        ("UPS", "1&x=/", "https://www.ups.com/track?tracknum=1%26x%3D%2F"),
        ("Local courier", "12", None),
    ],
)
def test_tracking_url_is_built_only_for_a_known_carrier(carrier, tracking_number, expected_url):
    assert build_tracking_url(carrier, tracking_number) == expected_url


def test_order_is_unaffected_by_later_catalog_changes(shopper, variant, order):
    original_items = shopper.fetch_order(order)["items"]
    variant.price_cents, variant.rug.name, variant.rug.active = 1, "Renamed", False
    db.session.commit()

    assert shopper.fetch_order(order)["items"] == original_items
