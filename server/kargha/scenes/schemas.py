from kargha.catalog.enums import RoomType
from kargha.core.pagination import Page
from kargha.core.schemas import Id, RequestSchema, Schema


class ScenePicture(Schema):
    url: str
    room_type: RoomType
    variant_id: Id
    width_cm: int
    length_cm: int
    is_close_up: bool


class ReelItem(Schema):
    id: str
    # Null while the clip is being rendered.
    video_url: str | None
    # Shown until the video's first frame.
    picture_url: str
    # False for a clip that staff filmed, which has no room type and no variant.
    is_visualization: bool
    room_type: RoomType | None = None
    variant_id: Id | None = None


class Reel(Page[ReelItem]):
    pass


class VariantScenesPath(RequestSchema):
    variant_id: Id


class VariantScene(Schema):
    id: Id
    name: str
    room_type: RoomType
    image_url: str
    # False when the size exceeds the room's free floor.
    is_fitting: bool


class VariantSceneList(Page[VariantScene]):
    pass
