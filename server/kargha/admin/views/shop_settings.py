from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose

from kargha.admin.audit import compare_snapshots, record_action, take_snapshot
from kargha.admin.forms.shop_settings import ShopSettingsForm
from kargha.admin.views.base import GET_AND_POST, get_for_edit
from kargha.catalog.models import ShopSettings
from kargha.catalog.shop import SHOP_SETTINGS_ID
from kargha.core.database import db


class ShopSettingsView(BaseView):
    @expose("/", GET_AND_POST)
    def index(self) -> ResponseReturnValue:
        settings = get_for_edit(ShopSettings, SHOP_SETTINGS_ID)
        form = ShopSettingsForm(settings)
        if not form.validate_on_submit():
            return self.render("back_office/shop_settings.html", form=form)
        _save_settings(settings, form)
        flash("Settings saved.")
        return redirect(url_for(".index"))


def _save_settings(settings: ShopSettings, form: ShopSettingsForm) -> None:
    before = take_snapshot(settings)
    for name in before.keys() & form.data.keys():
        setattr(settings, name, form.data[name])
    settings.shipping_cents = form.shipping.cents
    record_action(
        "update", "settings", settings.id, compare_snapshots(before, take_snapshot(settings))
    )
    db.session.commit()
