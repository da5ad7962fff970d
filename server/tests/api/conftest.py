import pytest

from kargha.orders.enums import OrderStatus
from kargha.reviews.models import ReviewStatus
from tests.factories.catalog import create_category
from tests.factories.images import build_image_file
from tests.factories.orders import create_order
from tests.factories.reviews import create_review


@pytest.fixture
def owned_records(client, shopper):
    """Give `shopper` one record of each private kind, and return their ids by API name."""
    create_category()
    order = create_order(shopper.user, OrderStatus.DELIVERED)
    line = order.lines[0]
    shopper.add_to_cart(line.rug.variants[0])
    client.put(f"/wishlist/items/{line.rug_id}", headers=shopper.headers, json={})
    create_review(shopper.user, line.rug, ReviewStatus.PENDING)
    upload = client.post(
        "/reviews/photos", headers=shopper.headers, data={"photos": (build_image_file(), "a.jpg")}
    )
    return {
        "addressId": str(shopper.address_id),
        "orderId": str(order.id),
        "orderLineId": str(line.id),
        "rugId": str(line.rug_id),
        "variantId": str(line.variant_id),
        "photoKey": upload.json["photoKeys"][0],
    }
