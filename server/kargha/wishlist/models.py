from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kargha.core.database import Base, CreatedAt, PrimaryKey

MAX_WISHLIST_RUGS = 500


class WishlistItem(Base):
    __tablename__ = "wishlist_items"
    __table_args__ = (UniqueConstraint("user_id", "rug_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("users.id", ondelete="CASCADE"))
    rug_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("rugs.id", ondelete="CASCADE"), index=True
    )
    variant_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("rug_variants.id", ondelete="SET NULL"), index=True
    )
    added_at: Mapped[CreatedAt]
