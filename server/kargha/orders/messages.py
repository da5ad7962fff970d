"""What the customer is told about each event of an order."""

from datetime import date

from kargha.core.money import format_dollars
from kargha.notifications.content import EmailAction, EmailContent, OrderNotification
from kargha.orders.carriers import build_tracking_url
from kargha.orders.enums import OrderEventKind, OrderStatus
from kargha.orders.models import Order, OrderEvent

# A title and a body, whose placeholders _describe_event fills.
STATUS_TEXTS = {
    OrderStatus.PAID: ("Thank you for your order", "Order {number} is paid. It arrives {dates}."),
    OrderStatus.WEAVING: ("On the loom", "The weavers have started on order {number}."),
    OrderStatus.FINISHING: ("Washing and finishing", "Order {number} is getting its last touches."),
    OrderStatus.SHIPPED: (
        "On its way to you",
        "Order {number} has shipped with {carrier}. Tracking number: {tracking_number}.",
    ),
    OrderStatus.DELIVERED: ("Delivered", "Order {number} has arrived. We hope you love it."),
    OrderStatus.CANCELLED: ("Order cancelled", "Order {number} has been cancelled."),
    OrderStatus.REFUNDED: ("Order refunded", "Order {number} has been refunded."),
}
KIND_TEXTS = {
    OrderEventKind.ESTIMATE_REVISION: ("New delivery date", "Order {number} now arrives {dates}."),
    OrderEventKind.PARTIAL_REFUND: ("Refund sent", "Part of order {number} has been refunded."),
}
EMAILED_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED)


def build_notification(order: Order, event: OrderEvent) -> OrderNotification:
    title, body = _describe_event(order, event)
    # Delays and refunds are emailed too, because they must reach a customer who declined pushes.
    is_emailed = (
        event.status in EMAILED_STATUSES
        or event.kind is not OrderEventKind.STATUS_CHANGE
        or event.refund_cents is not None
    )
    return OrderNotification(
        order_id=order.id,
        status=event.status,
        title=title,
        body=body,
        email=_build_email(order, event, title, body) if is_emailed else None,
    )


def describe_line(rug_name: str, width_cm: int, length_cm: int) -> str:
    return f"{rug_name}, {width_cm} × {length_cm} cm"


def _describe_event(order: Order, event: OrderEvent) -> tuple[str, str]:
    title, template = KIND_TEXTS.get(event.kind) or STATUS_TEXTS[event.status]
    body = template.format(
        number=order.order_number,
        dates=_format_date_range(order.estimated_delivery_from, order.estimated_delivery_to),
        carrier=order.carrier,
        tracking_number=order.tracking_number,
    )
    if event.refund_cents is not None:
        body += f" {format_dollars(event.refund_cents)} is on its way back to you."
    return title, body


def _build_email(order: Order, event: OrderEvent, title: str, body: str) -> EmailContent:
    email = EmailContent(
        subject=f"{title}: {order.order_number}",
        heading=title,
        paragraphs=[body, event.note] if event.note else [body],
    )
    if event.kind is not OrderEventKind.STATUS_CHANGE:
        return email
    if event.status is OrderStatus.PAID:
        email.details = _build_receipt(order)
    tracking_url = build_tracking_url(order.carrier, order.tracking_number)
    if event.status is OrderStatus.SHIPPED and tracking_url is not None:
        email.action = EmailAction(label="Track your delivery", url=tracking_url)
    return email


def _build_receipt(order: Order) -> list[tuple[str, str]]:
    rows = [
        (
            f"{describe_line(line.rug_name, line.width_cm, line.length_cm)} (qty {line.qty})",
            format_dollars(line.unit_price_cents * line.qty),
        )
        for line in order.lines
    ]
    if order.discount_cents:
        rows.append(
            (f"Discount, {order.discount_pct}%", f"−{format_dollars(order.discount_cents)}")
        )
    return [
        *rows,
        ("Shipping", format_dollars(order.shipping_cents) if order.shipping_cents else "Free"),
        ("Tax", format_dollars(order.tax_cents)),
        ("Paid", format_dollars(order.received_cents)),
    ]


def _format_date_range(first_date: date, last_date: date) -> str:
    first, last = (f"{day:%B} {day.day}" for day in (first_date, last_date))
    return f"on {first}" if first_date == last_date else f"between {first} and {last}"
