from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.accounts.models import User
from kargha.catalog.enums import Shape
from kargha.catalog.models import Rug
from kargha.core.database import Base, CreatedAt, PrimaryKey
from kargha.orders.enums import CancellationReason, OrderEventKind, OrderFlag, OrderStatus
from kargha.payments.gateway import PostalAddress


class Order(Base):
    """Change `status` only through transitions.transition_order."""

    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("discount_cents BETWEEN 0 AND subtotal_cents", name="discount_range"),
        CheckConstraint("total_cents = subtotal_cents - discount_cents", name="total"),
        CheckConstraint("refunded_cents BETWEEN 0 AND received_cents", name="refund_range"),
        CheckConstraint(
            "status IN ('pending_payment', 'cancelled') "
            "OR (paid_at IS NOT NULL AND payment_ref IS NOT NULL)",
            name="paid_has_payment",
        ),
        CheckConstraint(
            "status <> 'shipped' OR user_id IS NULL "
            "OR (carrier IS NOT NULL AND tracking_number IS NOT NULL)",
            name="shipped_has_tracking",
        ),
        CheckConstraint("estimated_delivery_from <= estimated_delivery_to", name="estimate_range"),
        Index(
            "uq_orders_pending_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending_payment'"),
        ),
        Index("ix_orders_user_id", "user_id", "id"),
        Index("ix_orders_status", "status", "estimated_delivery_to"),
        Index("ix_orders_paid_at", "paid_at"),
        Index("ix_orders_flag", "flag", postgresql_where=text("flag IS NOT NULL")),
        Index("ix_orders_payment_customer_id", "payment_customer_id"),
    )

    id: Mapped[PrimaryKey]
    order_number: Mapped[str] = mapped_column(
        Computed("'K-' || (10000 + id)::text", persisted=True), unique=True
    )
    # None once the customer's account has been deleted.
    user_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="SET NULL")
    )
    status: Mapped[OrderStatus]
    cancellation_reason: Mapped[CancellationReason | None]
    flag: Mapped[OrderFlag | None]
    address: Mapped[PostalAddress | None] = mapped_column(JSONB(none_as_null=True))

    subtotal_cents: Mapped[int] = mapped_column(BigInteger)
    discount_pct: Mapped[int]
    discount_cents: Mapped[int] = mapped_column(BigInteger)
    # The goods after the discount. Shipping and tax come on top.
    total_cents: Mapped[int] = mapped_column(BigInteger)
    shipping_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    tax_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    received_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    refunded_cents: Mapped[int] = mapped_column(BigInteger, default=0)

    # Identifies the order to the gateway. Unlike `id`, it is unique across databases.
    reference: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid(), unique=True)
    # Both are None before the payment page exists and after it has been revoked.
    checkout_session_id: Mapped[str | None]
    checkout_url: Mapped[str | None]
    # Set once money is received. `paid_at` stays None while that payment is flagged.
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    payment_customer_id: Mapped[str | None]
    paid_at: Mapped[datetime | None]
    # Staff's note to the customer, kept until the gateway confirms the refund that it explains.
    refund_note: Mapped[str | None]

    carrier: Mapped[str | None]
    tracking_number: Mapped[str | None] = mapped_column(index=True)
    estimated_delivery_from: Mapped[date]
    estimated_delivery_to: Mapped[date]
    created_at: Mapped[CreatedAt]

    user: Mapped[User | None] = relationship()
    lines: Mapped[list["OrderLine"]] = relationship(
        back_populates="order", cascade="all, delete-orphan", order_by="OrderLine.id"
    )
    events: Mapped[list["OrderEvent"]] = relationship(
        cascade="all, delete-orphan", order_by="OrderEvent.id"
    )


class OrderLine(Base):
    """The name, size and price are copies, so later catalog changes leave the order intact."""

    __tablename__ = "order_lines"
    __table_args__ = (
        UniqueConstraint("order_id", "variant_id"),
        CheckConstraint("qty > 0 AND unit_price_cents > 0", name="positive_amounts"),
        CheckConstraint("reserved_qty BETWEEN 0 AND qty", name="reservation_range"),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("orders.id", ondelete="CASCADE"))
    rug_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("rugs.id"), index=True)
    variant_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("rug_variants.id"), index=True)
    rug_name: Mapped[str]
    sku: Mapped[str]
    shape: Mapped[Shape]
    width_cm: Mapped[int]
    length_cm: Mapped[int]
    lead_time_weeks: Mapped[int]
    unit_price_cents: Mapped[int]
    qty: Mapped[int]
    # Units taken from stock and not returned to it. The rest of `qty` is made to order.
    reserved_qty: Mapped[int] = mapped_column(default=0)

    order: Mapped[Order] = relationship(back_populates="lines")
    rug: Mapped[Rug] = relationship()


class OrderEvent(Base):
    __tablename__ = "order_events"
    __table_args__ = (
        # Only a cancellation can repeat: before and after a late payment reinstates the order.
        Index(
            "uq_order_events_status_change",
            "order_id",
            "status",
            unique=True,
            postgresql_where=text("kind = 'status_change' AND status <> 'cancelled'"),
        ),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("orders.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[OrderEventKind] = mapped_column(default=OrderEventKind.STATUS_CHANGE)
    # The order's status after the event.
    status: Mapped[OrderStatus]
    occurred_at: Mapped[CreatedAt]
    note: Mapped[str | None]
    photo_key: Mapped[str | None]
    refund_cents: Mapped[int | None] = mapped_column(BigInteger)
