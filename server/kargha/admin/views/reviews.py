from collections.abc import Mapping
from typing import Any

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from sqlalchemy import func
from sqlalchemy.orm import selectinload

from kargha.admin.access import get_staff_user
from kargha.admin.formatting import format_label
from kargha.admin.views.base import POST, ListView, Tab
from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.core.schemas import MAX_ID
from kargha.reviews.models import Review, ReviewStatus
from kargha.reviews.moderation import moderate_reviews


class ReviewsView(ListView):
    list_template = "back_office/reviews.html"
    column_list = ("id",)
    column_default_sort = ("id", True)

    def get_tabs(self) -> Mapping[str, Tab]:
        return {
            status: Tab(format_label(status), Review.status == status) for status in ReviewStatus
        }

    def get_query(self) -> Any:  # noqa: ANN401
        relations = (Review.user, Review.rug, Review.order_line)
        return super().get_query().options(*map(selectinload, relations))

    def get_count_query(self) -> Any:  # noqa: ANN401
        if self.get_tab_name() != ReviewStatus.PUBLISHED:
            return super().get_count_query()
        # Nearly every review is published, and each rug already holds its number of them.
        return db.session.query(func.coalesce(func.sum(Rug.rating_count), 0))

    @expose("/moderate/<any(published, rejected):status>", POST)
    def moderate(self, status: str) -> ResponseReturnValue:
        submitted_ids = request.form.getlist("review_id", int)
        review_ids = [review_id for review_id in submitted_ids if 0 < review_id <= MAX_ID]
        if review_ids:
            count = moderate_reviews(get_staff_user(), review_ids, ReviewStatus(status))
            flash(f"{count} {'review' if count == 1 else 'reviews'} {status}.")
        else:
            flash("Select at least one review.", "error")
        return redirect(url_for(".index_view", tab=request.args.get("tab")))
