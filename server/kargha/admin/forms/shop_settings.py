from decimal import Decimal

from wtforms import EmailField, IntegerField, TextAreaField, ValidationError
from wtforms.validators import Email, Length

from kargha.admin.audit import take_snapshot
from kargha.admin.forms.base import DollarField, EditForm, create_integer_field
from kargha.catalog.models import ShopSettings
from kargha.catalog.rugs import MAX_LEAD_TIME_WEEKS

MAX_DAYS = 365
MAX_POLICY_LENGTH = 20_000


class ShopSettingsForm(EditForm):
    support_email = EmailField("Support email", [Email()])
    shipping = DollarField("Shipping charge per order ($)", min_cents=0)
    dispatch_min_days = create_integer_field("Dispatch, fewest days", 0, MAX_DAYS)
    dispatch_max_days = create_integer_field("Dispatch, most days", 0, MAX_DAYS)
    transit_min_days = create_integer_field("Transit, fewest days", 0, MAX_DAYS)
    transit_max_days = create_integer_field("Transit, most days", 0, MAX_DAYS)
    default_lead_time_weeks = create_integer_field(
        "Weeks to make a new size", 1, MAX_LEAD_TIME_WEEKS
    )
    return_window_days = create_integer_field("Return window in days", 0, MAX_DAYS)
    shipping_policy = TextAreaField("Shipping policy", [Length(max=MAX_POLICY_LENGTH)])
    returns_policy = TextAreaField("Returns policy", [Length(max=MAX_POLICY_LENGTH)])
    privacy_policy = TextAreaField("Privacy policy", [Length(max=MAX_POLICY_LENGTH)])

    def __init__(self, settings: ShopSettings) -> None:
        shipping = Decimal(settings.shipping_cents) / 100
        super().__init__(take_snapshot(settings), obj=settings, shipping=shipping)

    def validate_dispatch_max_days(self, field: IntegerField) -> None:
        _validate_range(self.dispatch_min_days, field)

    def validate_transit_max_days(self, field: IntegerField) -> None:
        _validate_range(self.transit_min_days, field)


def _validate_range(minimum_field: IntegerField, maximum_field: IntegerField) -> None:
    if (maximum_field.data or 0) < (minimum_field.data or 0):
        raise ValidationError("Must not be less than the fewest days.")
