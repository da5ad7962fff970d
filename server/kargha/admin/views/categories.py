from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose

from kargha.admin.audit import compare_snapshots, record_action, take_snapshot
from kargha.admin.forms.base import report_refusal
from kargha.admin.forms.categories import CategoryForm
from kargha.admin.views.base import GET_AND_POST, POST, get_for_edit
from kargha.catalog.categories import (
    delete_category,
    list_all_categories,
    list_category_tiles,
    name_category,
)
from kargha.catalog.models import Category
from kargha.core.database import db
from kargha.media.uploads import save_uploaded_image


class CategoriesView(BaseView):
    @expose("/")
    def index(self) -> ResponseReturnValue:
        return self.render(
            "back_office/categories.html",
            categories={category.id: category for category in list_all_categories()},
            tiles={tile.id: tile for tile in list_category_tiles()},
        )

    @expose("/add", GET_AND_POST)
    def add_category(self) -> ResponseReturnValue:
        return self._handle_form(Category(sort_order=len(list_all_categories())), "create")

    @expose("/edit/<category_id>", GET_AND_POST)
    def edit_category(self, category_id: str) -> ResponseReturnValue:
        return self._handle_form(get_for_edit(Category, category_id), "update")

    @expose("/delete/<category_id>", POST)
    def delete(self, category_id: str) -> ResponseReturnValue:
        with report_refusal():
            delete_category(get_for_edit(Category, category_id))
            record_action("delete", "category", category_id)
            db.session.commit()
            flash("Category deleted.")
        return redirect(url_for(".index"))

    def _handle_form(self, category: Category, action: str) -> ResponseReturnValue:
        form = CategoryForm(category)
        if form.validate_on_submit():
            with report_refusal(form):
                _save_category(category, form, action)
                flash(f"{category.name} saved.")
                return redirect(url_for(".index"))
        return self.render("back_office/category.html", category=category, form=form)


def _save_category(category: Category, form: CategoryForm, action: str) -> None:
    before = take_snapshot(category)
    name_category(category, form.data["name"])
    category.sort_order = form.data["sort_order"]
    category.related_category_ids = form.data["related_category_ids"] or []
    if form.hero_image.data:
        category.hero_image_key = save_uploaded_image(form.hero_image.data.stream, "heroImage")
    elif form.should_remove_hero_image.data:
        category.hero_image_key = None
    db.session.add(category)
    record_action(
        action, "category", category.id, compare_snapshots(before, take_snapshot(category))
    )
    db.session.commit()
