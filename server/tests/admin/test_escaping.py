import pytest

from kargha.reviews.models import ReviewStatus
from tests.factories.catalog import create_rug
from tests.factories.reviews import create_review
from tests.support.database import save

MARKUP = "<img src=x onerror=alert(1)>"


@pytest.mark.parametrize(
    "path",
    ["/admin/reviews/", "/admin/orders/", "/admin/orders/{order_id}", "/admin/rugs/{rug_id}"],
)
def test_markup_in_a_review_name_or_address_shows_as_text(staff, path):
    rug = create_rug(name=MARKUP, description=f"</textarea>{MARKUP}")
    review = create_review(rug=rug, status=ReviewStatus.PENDING, body=MARKUP, author_name=MARKUP)
    order = review.order_line.order
    order.address = dict.fromkeys(order.address, MARKUP)
    save(order)

    page = staff.get(path.format(order_id=order.id, rug_id=rug.id)).text

    assert MARKUP not in page
    assert "&lt;img src=x" in page
