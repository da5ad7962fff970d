from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.core.database import Base, CreatedAt, PrimaryKey, get_current_time


class PushToken(Base):
    """A device. It belongs to a session, so every kind of sign-out unregisters it."""

    __tablename__ = "push_tokens"

    id: Mapped[PrimaryKey]
    token: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    created_at: Mapped[CreatedAt]


class NotificationChannel(StrEnum):
    EMAIL = "email"
    PUSH = "push"
    SOCKET = "socket"


class NotificationStatus(StrEnum):
    PENDING = "pending"
    AWAITING_RECEIPT = "awaiting_receipt"
    SENT = "sent"
    FAILED = "failed"


class Notification(Base):
    """An outbox row: one message to one destination."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("(channel = 'email') = (email IS NOT NULL)", name="email_destination"),
        CheckConstraint(
            "(channel = 'push') = (push_token_id IS NOT NULL)", name="push_destination"
        ),
        Index(
            "ix_notifications_unfinished",
            "status",
            "due_at",
            postgresql_where=text("status <> 'sent'"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[NotificationChannel]
    email: Mapped[str | None]
    push_token_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("push_tokens.id", ondelete="CASCADE"), index=True
    )
    # One line for the back office.
    summary: Mapped[str]
    # An EmailContent on the email channel, otherwise an OrderNotification.
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[NotificationStatus] = mapped_column(default=NotificationStatus.PENDING)
    # The time of the next attempt, or of the receipt check.
    due_at: Mapped[datetime] = mapped_column(default=get_current_time)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    ticket_id: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    push_token: Mapped[PushToken | None] = relationship()
