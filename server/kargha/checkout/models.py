from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kargha.core.database import Base, CreatedAt


class CheckoutAttempt(Base):
    """The order to which an Idempotency-Key led."""

    __tablename__ = "checkout_attempts"

    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    order_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("orders.id", ondelete="CASCADE"), index=True
    )


class PaymentWebhook(Base):
    """A received webhook. Its body holds personal data and is not trusted, so it is not kept."""

    __tablename__ = "payment_webhooks"
    __table_args__ = (
        Index(
            "ix_payment_webhooks_unprocessed",
            "received_at",
            postgresql_where=text("processed_at IS NULL"),
        ),
    )

    delivery_id: Mapped[str] = mapped_column(primary_key=True)
    payment_id: Mapped[str]
    received_at: Mapped[CreatedAt]
    processed_at: Mapped[datetime | None] = mapped_column(index=True)


class PaymentSyncCursor(Base):
    """Every change that the gateway made before `synced_until` has been applied."""

    __tablename__ = "payment_sync_cursor"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    synced_until: Mapped[datetime]
