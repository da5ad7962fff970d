"""What the back office's forms share: trimming, field types and showing a service's refusal."""

import hashlib
import re
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from decimal import Decimal
from enum import StrEnum
from typing import Any

from flask import flash
from flask_wtf import FlaskForm
from psycopg2.errors import UniqueViolation
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import IntegrityError
from wtforms import (
    DecimalField,
    Field,
    Form,
    HiddenField,
    IntegerField,
    SelectChoice,
    SelectMultipleField,
    StringField,
    ValidationError,
    widgets,
)
from wtforms.form import BaseForm
from wtforms.meta import DefaultMeta
from wtforms.validators import InputRequired, NumberRange, Optional

from kargha.admin.formatting import format_label
from kargha.catalog.rugs import MAX_PRICE_CENTS
from kargha.core.database import db
from kargha.core.errors import InvalidInputError, ServiceError

IMAGE_INPUT_ATTRIBUTES = {"accept": "image/jpeg,image/png,image/webp"}

_DOLLAR_AMOUNT = re.compile(r"-?\d*(\.\d{0,2}0*)?")


class TrimmingMeta(DefaultMeta):
    def bind_field(self, form: BaseForm, unbound_field: Any, options: Any) -> Any:  # noqa: ANN401
        field = unbound_field.bind(form=form, **options)
        field.filters = (
            [*field.filters, _trim_text] if isinstance(field, StringField) else field.filters
        )
        return field


class StaffForm(FlaskForm):  # type: ignore[misc]
    class Meta(TrimmingMeta):
        # The guard in access.py checks the token of every request, including those without a form.
        csrf = False

    def validate_or_raise(self) -> None:
        """For a form that is not shown again with its errors beside the fields."""
        if not self.validate():
            raise InvalidInputError(
                {
                    field.name: f"{field.label.text}: {field.errors[0]}"
                    for field in self
                    if field.errors
                }
            )


class EditForm(StaffForm):
    """Refuses to save, once, when `stored_values` changed after the form was loaded."""

    revision = HiddenField()

    def __init__(self, stored_values: Mapping[str, object], **options: object) -> None:
        self._stored_revision = hashlib.sha256(repr(stored_values).encode()).hexdigest()
        super().__init__(revision=self._stored_revision, **options)

    def validate_revision(self, field: HiddenField) -> None:
        loaded_revision, field.data = field.data, self._stored_revision
        if loaded_revision != self._stored_revision:
            raise ValidationError(
                "This was changed after you opened the page, so nothing was saved. Open it in a "
                "new tab to see the changes, or save again to replace them with yours."
            )


class CheckboxListField(SelectMultipleField):
    widget = widgets.ListWidget(prefix_label=False)
    option_widget = widgets.CheckboxInput()


class DollarField(DecimalField):
    def __init__(self, label: str, *, min_cents: int, **options: Any) -> None:  # noqa: ANN401
        price_range = NumberRange(Decimal(min_cents) / 100, MAX_PRICE_CENTS // 100)
        super().__init__(
            label, [InputRequired(), price_range], render_kw={"step": "0.01"}, **options
        )

    def process_formdata(self, valuelist: list[Any]) -> None:
        if valuelist and not _DOLLAR_AMOUNT.fullmatch(valuelist[0].strip()):
            self.data = None
            raise ValueError("Enter dollars and cents, such as 549.00.")
        super().process_formdata(valuelist)

    @property
    def cents(self) -> int:
        return round((self.data or 0) * 100)


def create_integer_field(
    label: str, minimum: int, maximum: int, *, is_required: bool = True, description: str = ""
) -> IntegerField:
    presence = InputRequired() if is_required else Optional()
    return IntegerField(label, [presence, NumberRange(minimum, maximum)], description=description)


def convert_to_fraction(percentage: float) -> float:
    """Rounding removes the error of the division, so that an unchanged field changes no value."""
    return round(percentage / 100, 6)


def build_choices(members: Iterable[StrEnum]) -> list[SelectChoice]:
    return [SelectChoice(member.value, format_label(member)) for member in members]


@contextmanager
def report_refusal(form: Form | None = None) -> Iterator[None]:
    """Undo the block's changes when a service refuses, and show why beside the field or above."""
    try:
        yield
    except InvalidInputError as error:
        db.session.rollback()
        for name, problem in error.fields.items():
            _report_field_problem(form, to_snake(name), problem)
    except ServiceError as error:
        db.session.rollback()
        flash(error.message, "error")
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        db.session.rollback()
        flash("Someone else just saved the same name or SKU. Check it and save again.", "error")


def _report_field_problem(form: Form | None, field_name: str, problem: str) -> None:
    if form is not None and field_name in form:
        field: Field = form[field_name]
        field.errors = [*field.errors, problem]
    else:
        flash(problem, "error")


def _trim_text(text: str | None) -> str:
    return (text or "").replace("\r\n", "\n").strip()
