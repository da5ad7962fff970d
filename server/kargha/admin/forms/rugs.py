from contextlib import suppress
from decimal import Decimal
from typing import Any

from wtforms import (
    BooleanField,
    FieldList,
    Form,
    FormField,
    IntegerField,
    SelectChoice,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired, Length, Optional
from wtforms.widgets import HiddenInput

from kargha.admin.forms.base import (
    CheckboxListField,
    DollarField,
    EditForm,
    TrimmingMeta,
    build_choices,
    create_integer_field,
)
from kargha.catalog import rugs
from kargha.catalog.categories import list_all_categories
from kargha.catalog.enums import ColorFamily, Material, Shape
from kargha.catalog.models import UNRANKED, Rug, RugVariant
from kargha.catalog.rug_editing import RugFields, VariantFields
from kargha.catalog.size_parsing import InvalidSizeError, parse_size


class VariantForm(Form):
    Meta = TrimmingMeta

    variant_id = IntegerField(validators=[Optional()], widget=HiddenInput())
    displayed_stock = IntegerField(validators=[Optional()], widget=HiddenInput())
    size = StringField(
        "Size", [DataRequired()], render_kw={"placeholder": "8 x 10 or 160 x 230 cm"}
    )
    sku = StringField("SKU", [DataRequired(), Length(max=rugs.MAX_SKU_LENGTH)])
    price = DollarField("Price ($)", min_cents=1)
    stock = create_integer_field("In stock", 0, rugs.MAX_STOCK)
    lead_time_weeks = create_integer_field("Weeks to make", 1, rugs.MAX_LEAD_TIME_WEEKS)
    active = BooleanField("For sale")

    def validate_size(self, field: StringField) -> None:
        try:
            parse_size(field.data or "")
        except InvalidSizeError as error:
            raise ValidationError(
                "Write a size such as 8 x 10, 6 ft round or 160 x 230 cm."
            ) from error

    def get_variant_fields(self) -> VariantFields:
        values = self.data
        size = parse_size(values.pop("size"))
        del values["price"]
        return VariantFields(
            **values, width_cm=size.width_cm, length_cm=size.length_cm, price_cents=self.price.cents
        )


class RugForm(EditForm):
    name = StringField("Name", [DataRequired(), Length(max=rugs.MAX_NAME_LENGTH)])
    description = TextAreaField("Description", [Length(max=rugs.MAX_DESCRIPTION_LENGTH)])
    shape = SelectField("Shape", choices=build_choices(Shape), coerce=Shape)
    materials = CheckboxListField("Materials", choices=build_choices(Material), coerce=Material)
    style_category_ids = CheckboxListField("Categories")
    knots_per_sq_in = create_integer_field(
        "Knots per square inch", 1, rugs.MAX_KNOTS_PER_SQ_IN, is_required=False
    )
    origin = StringField("Origin", [Length(max=rugs.MAX_NAME_LENGTH)])
    care_notes = TextAreaField("Care notes", [Length(max=rugs.MAX_DESCRIPTION_LENGTH)])
    featured_rank = create_integer_field(
        "Featured position",
        0,
        UNRANKED,
        is_required=False,
        description="Lower numbers come first. The first rug is on the Home screen.",
    )
    color_family_override = SelectField(
        "Colour family",
        choices=[SelectChoice("", "As measured"), *build_choices(ColorFamily)],
    )
    variants = FieldList(FormField(VariantForm))

    def __init__(self, rug: Rug) -> None:
        values = _describe_rug(rug) if rug.id else {}
        super().__init__(_remove_stock(values), data=None if self.is_submitted() else values)
        self.style_category_ids.choices = [
            SelectChoice(category.id, category.name) for category in list_all_categories()
        ]

    def validate_shape(self, field: SelectField) -> None:
        for row in self.variants:
            # A size that does not parse has its own error, and a withdrawn one cannot be deleted.
            with suppress(InvalidSizeError):
                size = parse_size(row.form.size.data or "")
                problem = rugs.find_shape_problem(field.data, size)
                if problem and row.form.active.data:
                    raise ValidationError(f"{problem} Change the shape or that size.")

    def get_rug_fields(self) -> RugFields:
        values = self.data
        del values["variants"], values["revision"]
        override, rank = values["color_family_override"], values["featured_rank"]
        values["color_family_override"] = ColorFamily(override) if override else None
        values["featured_rank"] = UNRANKED if rank is None else rank
        return RugFields(**values)

    def get_variant_edits(self) -> list[VariantFields]:
        return [row.form.get_variant_fields() for row in self.variants]

    def show_current_stock(self, rug: Rug) -> None:
        """After a stale count was refused, let the next save build on the reported count."""
        rows_by_variant_id = {row.form.variant_id.data: row.form for row in self.variants}
        for variant in rug.variants:
            if (row := rows_by_variant_id.get(variant.id)) is None:
                continue
            current_stock = [str(variant.stock)]
            if row.stock.data == row.displayed_stock.data:
                row.stock.raw_data = current_stock
            row.displayed_stock.raw_data = current_stock


def _describe_rug(rug: Rug) -> dict[str, Any]:
    return {
        "name": rug.name,
        "description": rug.description,
        "shape": rug.shape,
        "materials": rug.materials,
        "style_category_ids": rug.style_category_ids,
        "knots_per_sq_in": rug.knots_per_sq_in,
        "origin": rug.origin,
        "care_notes": rug.care_notes,
        "featured_rank": None if rug.featured_rank == UNRANKED else rug.featured_rank,
        "color_family_override": rug.color_family.value if rug.is_color_family_overridden else "",
        "variants": [_describe_variant(variant) for variant in rug.variants],
    }


def _remove_stock(values: dict[str, Any]) -> dict[str, Any]:
    """Every sale changes the stock, so it has its own check and is no part of the revision."""
    no_stock = {"stock": None, "displayed_stock": None}
    return values | {"variants": [row | no_stock for row in values.get("variants", [])]}


def _describe_variant(variant: RugVariant) -> dict[str, Any]:
    return {
        "variant_id": variant.id,
        "displayed_stock": variant.stock,
        "size": f"{variant.width_cm} x {variant.length_cm} cm",
        "sku": variant.sku,
        "price": Decimal(variant.price_cents) / 100,
        "stock": variant.stock,
        "lead_time_weeks": variant.lead_time_weeks,
        "active": variant.active,
    }
