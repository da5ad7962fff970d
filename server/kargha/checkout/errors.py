from kargha.core.errors import ConflictError
from kargha.orders.enums import FULFILLMENT_STATUSES, OrderStatus
from kargha.orders.models import Order


def build_unpayable_order_error(order: Order) -> ConflictError:
    """Describe an order that the customer can neither pay for nor replace in this request."""
    if order.status is OrderStatus.PENDING_PAYMENT:
        code, problem = "payment_in_progress", "has a payment that is not settled yet"
    elif order.status in FULFILLMENT_STATUSES:
        code, problem = "order_already_paid", "is already paid"
    else:
        code, problem = "order_closed", f"is {order.status}"
    return ConflictError(
        f"order {order.order_number} {problem}", code=code, details={"orderId": str(order.id)}
    )
