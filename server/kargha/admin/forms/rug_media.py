from flask_wtf.file import FileField, FileRequired, MultipleFileField
from wtforms import FloatField
from wtforms.validators import InputRequired, NumberRange
from wtforms.widgets import NumberInput

from kargha.admin.forms.base import IMAGE_INPUT_ATTRIBUTES, StaffForm, convert_to_fraction
from kargha.catalog.models import Rug


class TopDownImageForm(StaffForm):
    image = FileField("Top-down image", [FileRequired()], render_kw=IMAGE_INPUT_ATTRIBUTES)


class PhotosForm(StaffForm):
    photos = MultipleFileField("Add photos", [FileRequired()], render_kw=IMAGE_INPUT_ATTRIBUTES)


class ClipForm(StaffForm):
    clip = FileField(
        "Add a clip", [FileRequired()], render_kw={"accept": "video/mp4,video/quicktime"}
    )


def _create_edge_field(label: str) -> FloatField:
    return FloatField(label, [InputRequired(), NumberRange(0, 100)], widget=NumberInput(step="any"))


class CropForm(StaffForm):
    left = _create_edge_field("Left (%)")
    top = _create_edge_field("Top (%)")
    right = _create_edge_field("Right (%)")
    bottom = _create_edge_field("Bottom (%)")

    def __init__(self, rug: Rug) -> None:
        percentages = (round(edge * 100, 1) for edge in rug.body_box)
        super().__init__(
            data=dict(zip(("left", "top", "right", "bottom"), percentages, strict=True))
        )

    def get_body_box(self) -> list[float]:
        return [convert_to_fraction(field.data) for field in self]
