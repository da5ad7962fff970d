from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.core.pagination import PageQuery
from kargha.orders.queries import list_customer_orders
from kargha.orders.reconciliation import get_reconciled_order
from kargha.orders.schemas import OrderDetail, OrderPage, OrderPath
from kargha.orders.serializers import build_order_detail, build_order_summary

blueprint = create_private_blueprint("orders", __name__)


@blueprint.get("/orders")
def list_orders(query: PageQuery) -> OrderPage:
    """List the customer's orders, newest first."""
    orders, total_count = list_customer_orders(get_current_user().id, query)
    return OrderPage(
        items=[build_order_summary(order) for order in orders],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


@blueprint.get("/orders/<orderId>")
def get_order(path: OrderPath) -> OrderDetail:
    """Get an order. An unpaid one is first checked with the payment gateway."""
    return build_order_detail(get_reconciled_order(get_current_user().id, path.order_id))
