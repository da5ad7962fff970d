from datetime import timedelta
from decimal import Decimal

from flask_wtf.file import FileField
from wtforms import (
    DateField,
    IntegerField,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired, InputRequired, Length
from wtforms.widgets import HiddenInput

from kargha.admin.forms.base import IMAGE_INPUT_ATTRIBUTES, DollarField, StaffForm, build_choices
from kargha.core.database import get_current_time
from kargha.orders.enums import OrderStatus
from kargha.orders.fulfillment import get_next_stages
from kargha.orders.models import Order
from kargha.orders.refunds import get_refundable_cents

MAX_NOTE_LENGTH = 500
MAX_TRACKING_LENGTH = 60
MAX_ESTIMATE_DISTANCE = timedelta(days=5 * 365)


class OrderForm(StaffForm):
    """One of several forms on an order's page. Only the submitted one reads the request."""

    note = TextAreaField(
        "Note to the customer", [Length(max=MAX_NOTE_LENGTH)], render_kw={"rows": 2}
    )

    def __init__(self, name: str, submitted_name: str | None, **initial_values: object) -> None:
        formdata = {} if name == submitted_name else {"formdata": None}
        super().__init__(prefix=name, data=initial_values, **formdata)


class StageForm(OrderForm):
    expected_status = SelectField(choices=build_choices(OrderStatus), coerce=OrderStatus)
    # The service decides whether the stage is allowed, also for a form that is out of date.
    next_status = SelectField("Next stage", coerce=OrderStatus, validate_choice=False)
    photo = FileField("Photo for the customer", render_kw=IMAGE_INPUT_ATTRIBUTES)
    carrier = StringField(
        "Carrier", [Length(max=MAX_TRACKING_LENGTH)], render_kw={"list": "carriers"}
    )
    tracking_number = StringField("Tracking number", [Length(max=MAX_TRACKING_LENGTH)])

    def __init__(self, order: Order, submitted_name: str | None) -> None:
        super().__init__("stage", submitted_name)
        self.next_status.choices = build_choices(get_next_stages(order))


def _validate_estimate_date(_form: StaffForm, field: DateField) -> None:
    """A browser's date input reads the typed year 27 as 0027."""
    if field.data and abs(field.data - get_current_time().date()) > MAX_ESTIMATE_DISTANCE:
        raise ValidationError("Check the year.")


class EstimateForm(OrderForm):
    from_date = DateField("First day", [InputRequired(), _validate_estimate_date])
    to_date = DateField("Last day", [InputRequired(), _validate_estimate_date])

    def __init__(self, order: Order, submitted_name: str | None) -> None:
        super().__init__(
            "estimate",
            submitted_name,
            from_date=order.estimated_delivery_from,
            to_date=order.estimated_delivery_to,
        )


class TrackingForm(OrderForm):
    carrier = StringField(
        "Carrier", [DataRequired(), Length(max=MAX_TRACKING_LENGTH)], render_kw={"list": "carriers"}
    )
    tracking_number = StringField(
        "Tracking number", [DataRequired(), Length(max=MAX_TRACKING_LENGTH)]
    )

    def __init__(self, order: Order, submitted_name: str | None) -> None:
        super().__init__(
            "tracking", submitted_name, carrier=order.carrier, tracking_number=order.tracking_number
        )


class RefundForm(OrderForm):
    amount_cents = DollarField("Amount ($)", min_cents=1)
    expected_refunded_cents = IntegerField(validators=[InputRequired()], widget=HiddenInput())

    def __init__(self, order: Order, submitted_name: str | None) -> None:
        super().__init__(
            "refund", submitted_name, amount_cents=Decimal(get_refundable_cents(order)) / 100
        )


class CancelForm(OrderForm):
    def __init__(self, _order: Order, submitted_name: str | None) -> None:
        super().__init__("cancel", submitted_name)
