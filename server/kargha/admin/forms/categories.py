from flask_wtf.file import FileField
from wtforms import BooleanField, SelectChoice, StringField
from wtforms.validators import DataRequired, Length, Regexp

from kargha.admin.audit import take_snapshot
from kargha.admin.forms.base import (
    IMAGE_INPUT_ATTRIBUTES,
    CheckboxListField,
    EditForm,
    create_integer_field,
)
from kargha.catalog.categories import MAX_CATEGORY_NAME_LENGTH, list_all_categories
from kargha.catalog.models import Category

MAX_SORT_ORDER = 10_000


class CategoryForm(EditForm):
    name = StringField(
        "Name",
        [
            DataRequired(),
            Length(max=MAX_CATEGORY_NAME_LENGTH),
            # A product file separates categories with these.
            Regexp(r"^[^,;]*$", message="Leave out commas and semicolons."),
        ],
    )
    sort_order = create_integer_field(
        "Position", 0, MAX_SORT_ORDER, description="Lower numbers come first on the Home screen."
    )
    related_category_ids = CheckboxListField(
        "Related categories",
        description="Offered after an empty search, and as a near style in the Studio.",
    )
    hero_image = FileField(
        "Tile image",
        description="Without one, the tile shows a rug from the category.",
        render_kw=IMAGE_INPUT_ATTRIBUTES,
    )
    should_remove_hero_image = BooleanField("Remove the tile image")

    def __init__(self, category: Category) -> None:
        super().__init__(take_snapshot(category) if category.id else {}, obj=category)
        self.related_category_ids.choices = [
            SelectChoice(other.id, other.name)
            for other in list_all_categories()
            if other is not category
        ]
