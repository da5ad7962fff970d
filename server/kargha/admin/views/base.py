"""Base classes of the back office's pages. Access is checked before they run, in access.py."""

from collections.abc import Mapping
from typing import Any, NamedTuple, TypeVar

from flask import request
from flask_admin.contrib.sqla.view import ModelView
from flask_admin.form import BaseForm
from sqlalchemy import ColumnElement, true

from kargha.core.database import Base, db
from kargha.core.errors import NotFoundError
from kargha.core.schemas import MAX_ID

GET_AND_POST = ("GET", "POST")
POST = ("POST",)
# A URL converter for a bigint key: f"/<{ID}:rug_id>".
ID = f"int(max={MAX_ID})"
MAX_PAGE_INDEX = 1_000_000

Model = TypeVar("Model", bound=Base)


class Tab(NamedTuple):
    label: str
    condition: ColumnElement[bool]


class ListView(ModelView):
    """Flask-Admin's search, sorting and paging, under a row of tabs.

    Its generic forms are off, because every change has to go through a service.
    """

    can_create = can_edit = can_delete = False
    form = BaseForm
    page_size = 25
    column_auto_select_related = False
    search_hint = ""

    def get_tabs(self) -> Mapping[str, Tab]:
        """The first tab is the default."""
        return {"all": Tab("All", true())}

    def get_tab_name(self) -> str:
        tabs, name = self.get_tabs(), request.args.get("tab", "")
        return name if name in tabs else next(iter(tabs))

    def get_condition(self) -> ColumnElement[bool]:
        return self.get_tabs()[self.get_tab_name()].condition

    def get_query(self) -> Any:  # noqa: ANN401
        return super().get_query().filter(self.get_condition())

    def get_count_query(self) -> Any:  # noqa: ANN401
        return super().get_count_query().filter(self.get_condition())

    def get_list(self, page: int | None, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
        return super().get_list(min(max(page or 0, 0), MAX_PAGE_INDEX), *args, **kwargs)


def get_for_edit(model: type[Model], key: int | str) -> Model:
    """A POST locks the row, which serializes concurrent edits."""
    return get_or_404(model, key, should_lock=request.method == "POST")


def get_or_404(model: type[Model], key: int | str, *, should_lock: bool = False) -> Model:
    instance = db.session.get(
        model, key, with_for_update={"key_share": True} if should_lock else None
    )
    if instance is None:
        raise NotFoundError("That record does not exist, or no longer does.")
    return instance
