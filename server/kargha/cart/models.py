from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kargha.core.database import Base, CreatedAt

MAX_LINE_QTY = 10
MAX_CART_LINES = 50


class CartItem(Base):
    __tablename__ = "cart_items"
    __table_args__ = (CheckConstraint(f"qty BETWEEN 1 AND {MAX_LINE_QTY}", name="valid_qty"),)

    user_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    variant_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("rug_variants.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    qty: Mapped[int]
    added_at: Mapped[CreatedAt]
