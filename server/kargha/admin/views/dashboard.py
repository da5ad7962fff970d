from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import AdminIndexView, expose

from kargha.admin.audit import record_action
from kargha.admin.forms.base import report_refusal
from kargha.admin.summary import build_shop_summary
from kargha.admin.views.base import ID, POST
from kargha.notifications.service import retry_failed_notification


class DashboardView(AdminIndexView):
    @expose("/")
    def index(self) -> str:
        return self.render("back_office/dashboard.html", summary=build_shop_summary())

    @expose(f"/notifications/<{ID}:notification_id>/retry", POST)
    def retry_notification(self, notification_id: int) -> ResponseReturnValue:
        with report_refusal():
            record_action("retry", "notification", notification_id)
            retry_failed_notification(notification_id)
            flash("The message is being sent again.")
        return redirect(url_for(".index"))
