"""A member of staff who uses the running back office."""

import re

from flask import current_app

from tests.factories.accounts import create_session_token, create_staff_user


class StaffClient:
    def __init__(self, cluster):
        serializer = current_app.session_interface.get_signing_serializer(current_app)
        cookie = serializer.dumps({"token": create_session_token(create_staff_user())})
        self._client = cluster.create_client()
        cookie_name = current_app.config["SESSION_COOKIE_NAME"]
        page = self._client.get("/admin/", headers={"Cookie": f"{cookie_name}={cookie}"})
        self._csrf_token = re.search(r'name="csrf_token"[^>]*value="([^"]+)"', page.text)[1]

    def submit_stage(self, order_id, expected_status, next_status, **fields):
        return self._submit_order_form(
            order_id, "stage", expected_status=expected_status, next_status=next_status, **fields
        )

    def submit_refund(self, order_id, dollars):
        return self._submit_order_form(
            order_id, "refund", amount_cents=dollars, expected_refunded_cents=0
        )

    def _submit_order_form(self, order_id, form_name, **fields):
        form = {f"{form_name}-{name}": value for name, value in fields.items()}
        return self._client.post(
            f"/admin/orders/{order_id}",
            data={"form_name": form_name, "csrf_token": self._csrf_token, **form},
        )
