from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from kargha.core.database import get_current_time
from kargha.orders.enums import OrderEventKind, OrderStatus
from tests.factories.accounts import create_customer, create_staff_user
from tests.factories.catalog import create_variant
from tests.factories.images import build_image_file
from tests.factories.orders import create_order
from tests.support.back_office import BackOffice, get_page_text
from tests.support.database import record_statements
from tests.support.orders import list_status_changes

WEAVING = {"expected_status": "paid", "next_status": "weaving"}


@pytest.fixture
def order(app):
    return create_order(create_customer(email="buyer@example.com"))


def submit_form(staff, order_id, name, fields=None):
    prefixed_fields = {f"{name}-{key}": value for key, value in (fields or {}).items()}
    return staff.post(f"/admin/orders/{order_id}", {"form_name": name, **prefixed_fields})


@pytest.mark.parametrize(
    "get_text",
    [
        lambda order: order.order_number,
        lambda order: order.order_number.removeprefix("K-"),
        lambda order: "BUYER@",
    ],
    ids=["order number", "digits only", "email"],
)
def test_search_finds_only_the_matching_order(staff, order, get_text):
    create_order(create_customer())

    page_text = get_page_text(staff.get(f"/admin/orders/?search={get_text(order)}"))

    assert order.order_number in page_text
    assert "1–1 of 1" in page_text


def test_tab_filters_by_stage(staff, order):
    assert order.order_number not in staff.get("/admin/orders/?tab=shipped").text


@pytest.mark.parametrize("order_count", [1, 8])
def test_order_list_takes_five_statements(staff, order_count):
    for _ in range(order_count):
        create_order(create_customer())

    with record_statements() as statements:
        staff.get("/admin/orders/")

    assert len(statements) == 5


def test_only_later_stages_are_offered(staff):
    order = create_order(create_customer(), OrderStatus.FINISHING)

    page_text = get_page_text(staff.get(f"/admin/orders/{order.id}"))

    assert "Next stage Shipped Delivered Carrier" in page_text


def test_stage_change_carries_the_note_and_photo(staff, order):
    photo = (build_image_file(), "loom.jpg")

    submit_form(staff, order.id, "stage", {**WEAVING, "note": "The warp is set.", "photo": photo})

    assert order.events[-1].note == "The warp is set."
    assert order.events[-1].photo_key is not None


def test_shipping_without_a_tracking_number_is_refused(staff, order):
    fields = {"expected_status": "paid", "next_status": "shipped", "carrier": "UPS"}

    response = submit_form(staff, order.id, "stage", fields)

    assert "Enter the tracking number." in get_page_text(response)


def test_double_submit_causes_one_event(staff, order):
    submit_form(staff, order.id, "stage", WEAVING)
    submit_form(staff, order.id, "stage", WEAVING)

    assert list_status_changes(order) == [OrderStatus.PAID, OrderStatus.WEAVING]


def test_two_staff_at_once_cause_one_event(app, order):
    browsers = [BackOffice(app.test_client(), create_staff_user()) for _ in range(2)]
    order_id = order.id

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda staff: submit_form(staff, order_id, "stage", WEAVING), browsers))

    assert list_status_changes(order) == [OrderStatus.PAID, OrderStatus.WEAVING]


def test_revised_estimate_is_recorded_for_the_customer(staff, order):
    day = get_current_time().date() + timedelta(days=60)

    submit_form(staff, order.id, "estimate", {"from_date": str(day), "to_date": str(day)})

    assert order.events[-1].kind is OrderEventKind.ESTIMATE_REVISION


def test_partial_refund_goes_through_shopify(staff, shopper):
    order = shopper.buy_variant(create_variant())

    submit_form(staff, order.id, "refund", {"amount_cents": "25.50", "expected_refunded_cents": 0})

    assert (order.status, order.refunded_cents) == (OrderStatus.PAID, 2550)


def test_unpaid_order_can_be_cancelled(staff, shopper):
    order = shopper.start_checkout(create_variant())

    submit_form(staff, order.id, "cancel")

    assert order.status is OrderStatus.CANCELLED


def test_estimate_with_a_two_digit_year_is_refused(staff, order):
    to_date = get_current_time().date() + timedelta(days=30)

    response = submit_form(
        staff, order.id, "estimate", {"from_date": "0027-03-01", "to_date": to_date}
    )

    assert "Check the year" in get_page_text(response)


def test_stale_stage_form_is_explained_in_plain_words(staff, order):
    submit_form(staff, order.id, "stage", WEAVING)

    response = submit_form(staff, order.id, "stage", {**WEAVING, "next_status": "finishing"})

    assert "The order changed after you opened the page" in get_page_text(response)


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [
        (OrderStatus.PENDING_PAYMENT, "Nothing has been paid"),
        (OrderStatus.PAID, "The customer is refunded in full"),
    ],
)
def test_cancel_form_mentions_a_refund_only_after_payment(staff, status, expected_text):
    order = create_order(create_customer(), status)

    assert expected_text in get_page_text(staff.get(f"/admin/orders/{order.id}"))
