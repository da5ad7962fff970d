"""Which scenes show a rug, and in which of its sizes. Nothing here touches an image."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from sqlalchemy import select

from kargha.catalog.enums import RoomType, Shape
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.scenes.models import RoomScene

MAX_PLACEMENT_COUNT = 3
VERSION_LENGTH = 12
# Increase it when the compositor's or the encoder's output changes, to replace the cached files.
RENDERER_VERSION = 1
# A table and its chairs hide a narrower rug.
MIN_DINING_WIDTH_CM = 150

_SMALL_ROOMS = (RoomType.OFFICE, RoomType.NURSERY, RoomType.ENTRYWAY, RoomType.KITCHEN)
# In order of preference.
ROOM_TYPES_BY_SHAPE = {
    Shape.RECTANGLE: (RoomType.LIVING_ROOM, RoomType.BEDROOM, RoomType.DINING_ROOM, *_SMALL_ROOMS),
    Shape.SQUARE: (RoomType.LIVING_ROOM, RoomType.DINING_ROOM, RoomType.BEDROOM, *_SMALL_ROOMS),
    Shape.ROUND: (RoomType.DINING_ROOM, RoomType.LIVING_ROOM, RoomType.BEDROOM, *_SMALL_ROOMS),
    Shape.RUNNER: (RoomType.HALLWAY, RoomType.ENTRYWAY, RoomType.KITCHEN, RoomType.BEDROOM),
}


class SceneSummary(NamedTuple):
    """The columns that choosing a scene needs. They load several times faster than a RoomScene."""

    id: int
    name: str
    room_type: RoomType
    floor_width_cm: int
    floor_depth_cm: int
    content_hash: str


_ACTIVE_SCENES = (
    select(*(RoomScene.__table__.c[name] for name in SceneSummary._fields))
    .where(RoomScene.active)
    .order_by(RoomScene.sort_order, RoomScene.id)
)


@dataclass(frozen=True)
class Placement:
    """One size of a rug in one scene."""

    scene: SceneSummary
    rug: Rug
    variant: RugVariant

    @cached_property
    def version(self) -> str:
        """A hash of everything that a picture depends on, which makes its URL immutable."""
        rug, variant = self.rug, self.variant
        inputs = (
            self.scene.content_hash,
            rug.image_key,
            [float(side) for side in rug.body_box],
            str(rug.shape),
            variant.width_cm,
            variant.length_cm,
        )
        return hashlib.sha256(f"{RENDERER_VERSION}{inputs}".encode()).hexdigest()[:VERSION_LENGTH]

    @property
    def is_inside_floor(self) -> bool:
        short_side_cm, long_side_cm = sorted((self.scene.floor_width_cm, self.scene.floor_depth_cm))
        return self.variant.width_cm <= short_side_cm and self.variant.length_cm <= long_side_cm

    @property
    def is_suited_room(self) -> bool:
        room_type = self.scene.room_type
        if room_type is RoomType.DINING_ROOM and self.variant.width_cm < MIN_DINING_WIDTH_CM:
            return False
        return room_type in ROOM_TYPES_BY_SHAPE[self.rug.shape]


def list_active_scenes() -> list[SceneSummary]:
    return [SceneSummary(*row) for row in db.session.connection().execute(_ACTIVE_SCENES)]


def sort_scenes(scenes: Sequence[SceneSummary], shape: Shape) -> list[SceneSummary]:
    """Order by the shape's preference, keeping the staff's order within a room type."""
    ranks = {room_type: rank for rank, room_type in enumerate(ROOM_TYPES_BY_SHAPE[shape])}
    return sorted(scenes, key=lambda scene: ranks.get(scene.room_type, len(ranks)))


def list_size_placements(scene: SceneSummary, rug: Rug) -> list[Placement]:
    """Return a placement for each size that is for sale, smallest first."""
    return [Placement(scene, rug, variant) for variant in rug.variants if variant.active]


def choose_placements(rug: Rug, scenes: Sequence[SceneSummary]) -> list[Placement]:
    """Return the best scenes for rug, each with the largest size that its floor holds."""
    placements = []
    for scene in sort_scenes(scenes, rug.shape):
        sizes = list_size_placements(scene, rug)
        candidates = [size for size in sizes if size.is_inside_floor] or sizes[:1]
        if candidates and candidates[-1].is_suited_room:
            placements.append(candidates[-1])
    return placements[:MAX_PLACEMENT_COUNT]
