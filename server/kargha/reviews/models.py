from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.accounts.models import User
from kargha.catalog.models import Rug
from kargha.core.database import Base, CreatedAt, PrimaryKey
from kargha.orders.models import OrderLine

MAX_STARS = 5
# Lengths count Unicode code points, in the app, the API and the database alike.
MIN_BODY_LENGTH = 20
MAX_BODY_LENGTH = 2000
MAX_PHOTO_COUNT = 4


class ReviewStatus(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    REJECTED = "rejected"


class Review(Base):
    """Change `status` only through moderation.moderate_reviews, which updates the rug's rating."""

    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint(f"stars BETWEEN 1 AND {MAX_STARS}", name="stars_range"),
        CheckConstraint(
            f"char_length(body) BETWEEN {MIN_BODY_LENGTH} AND {MAX_BODY_LENGTH}", name="body_length"
        ),
        CheckConstraint(f"cardinality(photo_keys) <= {MAX_PHOTO_COUNT}", name="photo_count"),
        Index(
            "ix_reviews_published",
            "rug_id",
            "created_at",
            "id",
            postgresql_where=text("status = 'published'"),
        ),
        # Serves the sorts by stars. With `photo_keys`, the rating summary reads only the index.
        Index(
            "ix_reviews_published_stars",
            "rug_id",
            "stars",
            "created_at",
            "id",
            postgresql_include=["photo_keys"],
            postgresql_where=text("status = 'published'"),
        ),
        Index(None, "status", "id"),
    )

    id: Mapped[PrimaryKey]
    # No cascade: deletion.delete_customer_reviews must also remove files and update ratings.
    user_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("users.id"), index=True)
    rug_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("rugs.id"))
    order_line_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("order_lines.id"), unique=True
    )
    # The byline that staff approved with the text. Empty for a customer without a display name.
    author_name: Mapped[str] = mapped_column(default="")
    stars: Mapped[int]
    body: Mapped[str]
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    verified: Mapped[bool] = mapped_column(default=True)
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    created_at: Mapped[CreatedAt]
    moderated_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    rug: Mapped[Rug] = relationship()
    order_line: Mapped[OrderLine] = relationship()


class ReviewPhotoUpload(Base):
    """An uploaded photo that no review holds yet."""

    __tablename__ = "review_photo_uploads"

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("users.id"), index=True)
    created_at: Mapped[CreatedAt]
