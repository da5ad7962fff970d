from collections.abc import Mapping
from typing import Any

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from sqlalchemy import ColumnElement, select, true, union
from sqlalchemy.orm import selectinload

from kargha.accounts.models import User
from kargha.admin.access import get_staff_user
from kargha.admin.formatting import format_label
from kargha.admin.forms.base import report_refusal
from kargha.admin.views.base import GET_AND_POST, ID, POST, ListView, Tab, get_or_404
from kargha.admin.views.order_actions import ORDER_ACTIONS, submit_order_form
from kargha.orders.carriers import TRACKING_URL_TEMPLATES, build_tracking_url
from kargha.orders.enums import UNDELIVERED_STATUSES, OrderStatus
from kargha.orders.models import Order
from kargha.orders.queries import IS_FLAGGED, build_overdue_condition
from kargha.orders.refunds import get_refundable_cents, is_cancellable, resolve_flag


class OrdersView(ListView):
    list_template = "back_office/orders.html"
    column_list = ("id", "user", "lines", "status", "estimated_delivery_to", "total_cents")
    column_labels = {  # noqa: RUF012
        "id": "Order",
        "user": "Customer",
        "lines": "Rugs",
        "status": "Stage",
        "estimated_delivery_to": "Due by",
        "total_cents": "Total",
    }
    column_sortable_list = ("id", "estimated_delivery_to", "total_cents")
    column_default_sort = ("id", True)
    search_hint = "Order number, email or tracking number"

    def get_tabs(self) -> Mapping[str, Tab]:
        return {
            "all": Tab("All", true()),
            "overdue": Tab("Overdue", build_overdue_condition()),
            "flagged": Tab("Flagged", IS_FLAGGED),
            **{status: Tab(format_label(status), Order.status == status) for status in OrderStatus},
        }

    def get_condition(self) -> ColumnElement[bool]:
        text = request.args.get("search", "").strip()
        tab_condition = super().get_condition()
        return tab_condition & _build_search_condition(text) if text else tab_condition

    def get_query(self) -> Any:  # noqa: ANN401
        return super().get_query().options(selectinload(Order.user), selectinload(Order.lines))

    @expose(f"/<{ID}:order_id>", GET_AND_POST)
    def show_order(self, order_id: int) -> ResponseReturnValue:
        order = get_or_404(Order, order_id)
        name = request.form.get("form_name")
        forms = {key: action.create_form(order, name) for key, action in ORDER_ACTIONS.items()}
        if name in forms and forms[name].validate():
            with report_refusal(forms[name]):
                flash(submit_order_form(name, order_id, forms[name]))
                return redirect(url_for(".show_order", order_id=order_id))
        return self.render(
            "back_office/order.html",
            order=order,
            forms=forms,
            submitted_name=name,
            carriers=TRACKING_URL_TEMPLATES,
            tracking_url=build_tracking_url(order.carrier, order.tracking_number),
            is_undelivered=order.status in UNDELIVERED_STATUSES,
            is_cancellable=is_cancellable(order),
            refundable_cents=get_refundable_cents(order),
        )

    @expose(f"/<{ID}:order_id>/resolve-flag", POST)
    def resolve(self, order_id: int) -> ResponseReturnValue:
        with report_refusal():
            resolve_flag(get_staff_user(), order_id)
            flash("Flag cleared.")
        return redirect(url_for(".show_order", order_id=order_id))


def _build_search_condition(text: str) -> ColumnElement[bool]:
    """Flask-Admin's own search would scan every order; each branch here uses an index."""
    order_number = "K-" + text.upper().removeprefix("K-")
    matching_ids = union(
        select(Order.id).where(Order.order_number == order_number),
        select(Order.id).where(Order.tracking_number == text),
        select(Order.id).join(User).where(User.email.contains(text.lower(), autoescape=True)),
    )
    return Order.id.in_(matching_ids)
