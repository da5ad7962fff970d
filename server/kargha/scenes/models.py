from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kargha.catalog.enums import RoomType
from kargha.core.database import Base, PrimaryKey


class RoomScene(Base):
    """A photographed room, with the rectangle of its floor in which a rug can lie."""

    __tablename__ = "room_scenes"
    __table_args__ = (
        CheckConstraint("jsonb_array_length(floor_points) = 4", name="four_floor_points"),
        CheckConstraint("floor_width_cm > 0 AND floor_depth_cm > 0", name="positive_floor_size"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    room_type: Mapped[RoomType]
    photo_key: Mapped[str]
    floor_mask_key: Mapped[str | None]
    shading_key: Mapped[str | None]
    # [x, y] as fractions of the photo, in the order far left, far right, near right, near left.
    floor_points: Mapped[list[list[float]]] = mapped_column(JSONB)
    # The length of the far side, and the distance from it to the near side.
    floor_width_cm: Mapped[int]
    floor_depth_cm: Mapped[int]
    sort_order: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    # Changes with every column that affects a picture.
    content_hash: Mapped[str] = mapped_column(
        Computed(
            "md5(photo_key || coalesce(floor_mask_key, '') || coalesce(shading_key, '')"
            " || floor_points::text || floor_width_cm::text || 'x' || floor_depth_cm::text)",
            persisted=True,
        )
    )


class ClipRequest(Base):
    """Records that a clip is in the queue, so that further shoppers do not enqueue it again."""

    __tablename__ = "clip_requests"

    rug_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("rugs.id", ondelete="CASCADE"), primary_key=True
    )
    scene_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("room_scenes.id", ondelete="CASCADE"), primary_key=True
    )
    requested_at: Mapped[datetime]
