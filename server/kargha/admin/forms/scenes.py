from flask_wtf.file import FileField
from PIL import Image
from wtforms import BooleanField, FieldList, FloatField, Form, FormField, SelectField, StringField
from wtforms.validators import DataRequired, InputRequired
from wtforms.widgets import NumberInput

from kargha.admin.audit import take_snapshot
from kargha.admin.forms.base import (
    IMAGE_INPUT_ATTRIBUTES,
    EditForm,
    build_choices,
    convert_to_fraction,
    create_integer_field,
)
from kargha.catalog.enums import RoomType
from kargha.media.uploads import read_uploaded_image
from kargha.scenes.floor_validation import MAX_FLOOR_SIDE_CM, MIN_FLOOR_SIDE_CM
from kargha.scenes.models import RoomScene
from kargha.scenes.service import MAX_SORT_ORDER, SceneFields, SceneImages

CORNER_COUNT = 4
# Where the markers of a new scene start, as fractions of the photo.
INITIAL_FLOOR_POINTS = [[0.3, 0.6], [0.7, 0.6], [0.9, 0.9], [0.1, 0.9]]


class PointForm(Form):
    x = FloatField("Across (%)", [InputRequired()], widget=NumberInput(step="any"))
    y = FloatField("Down (%)", [InputRequired()], widget=NumberInput(step="any"))


class SceneForm(EditForm):
    name = StringField("Name", [DataRequired()])
    room_type = SelectField("Room", choices=build_choices(RoomType), coerce=RoomType)
    photo = FileField(
        "Photo", description="Upright, with a bare floor.", render_kw=IMAGE_INPUT_ATTRIBUTES
    )
    corners = FieldList(FormField(PointForm), min_entries=CORNER_COUNT, max_entries=CORNER_COUNT)
    floor_width_cm = create_integer_field(
        "From 1 to 2 (cm)", MIN_FLOOR_SIDE_CM, MAX_FLOOR_SIDE_CM, description="The far side."
    )
    floor_depth_cm = create_integer_field(
        "From 2 to 3 (cm)", MIN_FLOOR_SIDE_CM, MAX_FLOOR_SIDE_CM, description="Far to near."
    )
    floor_mask = FileField(
        "Floor mask",
        description="Optional. White where the floor shows, so that furniture covers the rug.",
        render_kw=IMAGE_INPUT_ATTRIBUTES,
    )
    should_remove_floor_mask = BooleanField("Remove the floor mask")
    shading = FileField(
        "Shading map",
        description="Optional. Without one, the light is estimated from the photo.",
        render_kw=IMAGE_INPUT_ATTRIBUTES,
    )
    should_remove_shading = BooleanField("Remove the shading map")
    sort_order = create_integer_field("Position", 0, MAX_SORT_ORDER)
    active = BooleanField("Show rugs in this room")

    def __init__(self, scene: RoomScene | None) -> None:
        floor_points = scene.floor_points if scene else INITIAL_FLOOR_POINTS
        corners = [{"x": round(x * 100, 4), "y": round(y * 100, 4)} for x, y in floor_points]
        stored_values = take_snapshot(scene) if scene else {}
        super().__init__(stored_values, obj=scene, corners=corners, sort_order=0, active=True)

    def get_scene_fields(self) -> SceneFields:
        values = self.data
        return SceneFields(
            name=values["name"],
            room_type=values["room_type"],
            floor_points=[
                (convert_to_fraction(point["x"]), convert_to_fraction(point["y"]))
                for point in values["corners"]
            ],
            floor_width_cm=values["floor_width_cm"],
            floor_depth_cm=values["floor_depth_cm"],
            sort_order=values["sort_order"],
            active=values["active"],
        )

    def read_images(self) -> SceneImages:
        return SceneImages(
            photo=_read_optional_image(self.photo),
            floor_mask=_read_optional_image(self.floor_mask),
            shading=_read_optional_image(self.shading),
            should_remove_floor_mask=self.should_remove_floor_mask.data,
            should_remove_shading=self.should_remove_shading.data,
        )


def _read_optional_image(field: FileField) -> Image.Image | None:
    return read_uploaded_image(field.data.stream, field.name) if field.data else None
