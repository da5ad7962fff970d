from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from sqlalchemy import true

from kargha.admin.audit import Snapshot, compare_snapshots, record_action, take_snapshot
from kargha.admin.forms.base import report_refusal
from kargha.admin.forms.rugs import RugForm, VariantForm
from kargha.admin.views.base import GET_AND_POST, ID, POST, ListView, Tab, get_for_edit
from kargha.catalog.models import Rug
from kargha.catalog.rug_editing import StaleStockError, update_rug
from kargha.catalog.rugs import list_missing_requirements, publish_rug
from kargha.catalog.shop import get_shop_settings
from kargha.core.database import db


class RugsView(ListView):
    list_template = "back_office/rugs.html"
    column_list = ("name", "active", "variant_count", "from_price_cents", "rating_avg")
    column_labels = {  # noqa: RUF012
        "name": "Rug",
        "active": "Status",
        "variant_count": "Sizes",
        "from_price_cents": "From",
        "rating_avg": "Rating",
    }
    column_searchable_list = ("name", "slug")
    column_default_sort = ("id", True)
    search_hint = "Rug name"

    def get_tabs(self) -> Mapping[str, Tab]:
        return {
            "all": Tab("All", true()),
            "for_sale": Tab("For sale", Rug.active.is_(True)),
            "drafts": Tab("Drafts", Rug.published_at.is_(None)),
            "retired": Tab("Retired", ~Rug.active & Rug.published_at.is_not(None)),
        }

    @expose("/add", GET_AND_POST)
    def add_rug(self) -> ResponseReturnValue:
        return self._handle_form(Rug(), "create")

    @expose(f"/<{ID}:rug_id>", GET_AND_POST)
    def edit_rug(self, rug_id: int) -> ResponseReturnValue:
        return self._handle_form(get_for_edit(Rug, rug_id), "update")

    @expose(f"/<{ID}:rug_id>/publish", POST)
    def publish(self, rug_id: int) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        with report_refusal(), commit_rug_change(rug, "publish", f"{rug.name} is for sale."):
            publish_rug(rug)
        return redirect(url_for(".edit_rug", rug_id=rug_id))

    @expose(f"/<{ID}:rug_id>/retire", POST)
    def retire(self, rug_id: int) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        with commit_rug_change(rug, "retire", f"{rug.name} is retired."):
            rug.active = False
        return redirect(url_for(".edit_rug", rug_id=rug_id))

    def _handle_form(self, rug: Rug, action: str) -> ResponseReturnValue:
        form = RugForm(rug)
        if form.validate_on_submit():
            with report_refusal(form):
                _save_form(rug, form, action)
                return redirect(url_for(".edit_rug", rug_id=rug.id))
        new_row_values = {"stock": 0, "active": True}
        new_row_values["lead_time_weeks"] = get_shop_settings().default_lead_time_weeks
        return self.render(
            "back_office/rug.html",
            rug=rug,
            form=form,
            new_row=VariantForm(prefix="variants-INDEX-", data=new_row_values),
            missing_requirements=list_missing_requirements(rug),
        )


@contextmanager
def commit_rug_change(rug: Rug, action: str, confirmation: str) -> Iterator[None]:
    """Commit what the block changes, together with an audit entry that lists it."""
    before = _take_rug_snapshot(rug)
    yield
    record_action(action, "rug", rug.id, compare_snapshots(before, _take_rug_snapshot(rug)))
    db.session.commit()
    flash(confirmation)


def _save_form(rug: Rug, form: RugForm, action: str) -> None:
    try:
        with commit_rug_change(rug, action, "Saved."):
            update_rug(rug, form.get_rug_fields(), form.get_variant_edits())
    except StaleStockError:
        db.session.rollback()
        form.show_current_stock(rug)
        raise


def _take_rug_snapshot(rug: Rug) -> Snapshot:
    snapshot = take_snapshot(rug)
    for variant in rug.variants:
        snapshot |= take_snapshot(variant, prefix=f"{variant.width_cm} × {variant.length_cm} ")
    return snapshot
