from decimal import Decimal

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose
from wtforms import EmailField, IntegerField, TextAreaField, ValidationError
from wtforms.validators import Email, Length

from kargha.admin.audit import compare_snapshots, record_action, take_snapshot
from kargha.admin.forms.base import DollarField, StaffForm, create_integer_field
from kargha.admin.views.base import GET_AND_POST
from kargha.catalog.models import ShopSettings
from kargha.catalog.rugs import MAX_LEAD_TIME_WEEKS
from kargha.catalog.shop import get_shop_settings
from kargha.core.database import db

MAX_DAYS = 365
MAX_POLICY_LENGTH = 20_000


class ShopSettingsForm(StaffForm):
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

    def validate_dispatch_max_days(self, field: IntegerField) -> None:
        _validate_range(self.dispatch_min_days, field)

    def validate_transit_max_days(self, field: IntegerField) -> None:
        _validate_range(self.transit_min_days, field)


class ShopSettingsView(BaseView):
    @expose("/", GET_AND_POST)
    def index(self) -> ResponseReturnValue:
        settings = get_shop_settings()
        form = ShopSettingsForm(obj=settings, shipping=Decimal(settings.shipping_cents) / 100)
        if not form.validate_on_submit():
            return self.render("back_office/shop_settings.html", form=form)
        _save_settings(settings, form)
        flash("Settings saved.")
        return redirect(url_for(".index"))


def _save_settings(settings: ShopSettings, form: ShopSettingsForm) -> None:
    before = take_snapshot(settings)
    form.populate_obj(settings)
    settings.shipping_cents = form.shipping.cents
    record_action(
        "update", "settings", settings.id, compare_snapshots(before, take_snapshot(settings))
    )
    db.session.commit()


def _validate_range(minimum_field: IntegerField, maximum_field: IntegerField) -> None:
    if (maximum_field.data or 0) < (minimum_field.data or 0):
        raise ValidationError("Must not be less than the fewest days.")
