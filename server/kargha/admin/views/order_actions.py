"""What each form on an order's page does. Each function returns the confirmation to show."""

from collections.abc import Callable
from typing import Any, NamedTuple

from kargha.admin.access import get_staff_user
from kargha.admin.forms.orders import (
    CancelForm,
    EstimateForm,
    OrderForm,
    RefundForm,
    StageForm,
    TrackingForm,
)
from kargha.core.errors import ConflictError
from kargha.media.store import get_media_store
from kargha.media.uploads import save_uploaded_image
from kargha.orders.fulfillment import (
    StageChange,
    StaleOrderError,
    advance_order,
    correct_tracking,
    revise_estimate,
)
from kargha.orders.models import Order
from kargha.orders.refunds import cancel_order, refund_order

AWAITING_SHOPIFY = "Shopify has the request. The order changes once it confirms the refund."


def submit_stage(order_id: int, form: StageForm) -> str:
    values, upload = form.data, form.photo.data
    photo_key = save_uploaded_image(upload.stream, "photo", is_private=True) if upload else None
    change = StageChange(
        values["next_status"],
        values["note"],
        photo_key,
        values["carrier"],
        values["tracking_number"],
    )
    is_changed = False
    try:
        is_changed = advance_order(get_staff_user(), order_id, values["expected_status"], change)
    finally:
        if photo_key and not is_changed:
            get_media_store().delete(photo_key)
    return f"The order is {'now' if is_changed else 'already'} {change.next_status}."


def submit_estimate(order_id: int, form: EstimateForm) -> str:
    values = form.data
    is_changed = revise_estimate(
        get_staff_user(), order_id, values["from_date"], values["to_date"], values["note"]
    )
    return "The customer has the new dates." if is_changed else "The order already has these dates."


def submit_tracking(order_id: int, form: TrackingForm) -> str:
    correct_tracking(get_staff_user(), order_id, form.data["carrier"], form.data["tracking_number"])
    return "Tracking saved."


def submit_refund(order_id: int, form: RefundForm) -> str:
    is_confirmed = refund_order(
        get_staff_user(),
        order_id,
        form.amount_cents.cents,
        form.data["expected_refunded_cents"],
        form.data["note"],
    )
    return "Refunded." if is_confirmed else AWAITING_SHOPIFY


def submit_cancellation(order_id: int, form: CancelForm) -> str:
    is_confirmed = cancel_order(get_staff_user(), order_id, form.data["note"])
    return "The order is cancelled." if is_confirmed else AWAITING_SHOPIFY


class OrderAction(NamedTuple):
    create_form: Callable[[Order, str | None], OrderForm]
    submit: Callable[[int, Any], str]


# Keyed by the form's field prefix.
ORDER_ACTIONS = {
    "stage": OrderAction(StageForm, submit_stage),
    "estimate": OrderAction(EstimateForm, submit_estimate),
    "tracking": OrderAction(TrackingForm, submit_tracking),
    "refund": OrderAction(RefundForm, submit_refund),
    "cancel": OrderAction(CancelForm, submit_cancellation),
}


def submit_order_form(name: str, order_id: int, form: OrderForm) -> str:
    try:
        return ORDER_ACTIONS[name].submit(order_id, form)
    except StaleOrderError as error:
        raise ConflictError(
            "The order changed after you opened the page, so nothing was done. Check it first."
        ) from error
