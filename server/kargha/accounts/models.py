from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, false, text, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.core.database import Base, CreatedAt, PrimaryKey

DELETION_GRACE_PERIOD = timedelta(days=14)
AUDIT_SEARCH_COLUMNS = ("action", "subject_type", "subject_id")


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="lower_case_email"),
        Index(
            "ix_users_deletion_requested_at",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the customer enters one.
    display_name: Mapped[str] = mapped_column(server_default="")
    is_staff: Mapped[bool] = mapped_column(server_default=false())
    order_push_enabled: Mapped[bool] = mapped_column(server_default=true())
    order_email_enabled: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[CreatedAt]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def deletion_scheduled_at(self) -> datetime | None:
        if self.deletion_requested_at is None:
            return None
        return self.deletion_requested_at + DELETION_GRACE_PERIOD


class UserSession(Base):
    """A signed-in device or browser. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    # Random, so that a token cannot match another session after a backup is restored.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """A code request. The newest for an address is valid; older ones count toward its limit."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index("ix_sign_in_codes_unsent", "send_at", postgresql_where=text("send_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    # Null until the mail task generates the code.
    code_hash: Mapped[str | None]
    remaining_attempts: Mapped[int]
    # The time of the next attempt to send the email; null once none is needed.
    send_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (
        Index("uq_addresses_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    recipient_name: Mapped[str]
    # E.164
    phone: Mapped[str]
    line1: Mapped[str]
    line2: Mapped[str | None]
    city: Mapped[str]
    # A subdivision code such as "OR"; empty where the country's addresses have none.
    region: Mapped[str]
    # Empty where the country has no postal codes.
    postal_code: Mapped[str]
    # ISO 3166-1 alpha-2
    country: Mapped[str]
    is_default: Mapped[bool] = mapped_column(server_default=false())


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "subject_type", "subject_id"),
        # The back office searches these columns for a substring.
        Index(
            "ix_audit_entries_trigrams",
            *AUDIT_SEARCH_COLUMNS,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(AUDIT_SEARCH_COLUMNS, "gin_trgm_ops"),
        ),
    )

    id: Mapped[PrimaryKey]
    # Null for the command line, and once the actor's account is deleted.
    actor_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[str]
    subject_type: Mapped[str]
    subject_id: Mapped[str]
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]

    actor: Mapped[User | None] = relationship()
