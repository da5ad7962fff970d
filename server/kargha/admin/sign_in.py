"""The sign-in pages. Their blueprint also holds the back office's templates and static files."""

from flask import Blueprint, Response, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import generate_csrf
from wtforms import EmailField, StringField
from wtforms.validators import InputRequired

from kargha.accounts.rate_limits import limit_sign_in_client
from kargha.accounts.sign_in_codes import request_sign_in_code
from kargha.admin.access import ADMIN_PATH, sign_in_staff, sign_out_staff
from kargha.admin.forms.base import StaffForm, report_refusal
from kargha.core.errors import InvalidInputError, UnauthorizedError

blueprint = Blueprint(
    "back_office",
    __name__,
    url_prefix=ADMIN_PATH,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
)


class EmailForm(StaffForm):
    email = EmailField("Email", [InputRequired()], render_kw={"autocomplete": "email"})


class CodeForm(StaffForm):
    code = StringField(
        "Six-digit code",
        [InputRequired()],
        render_kw={"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True},
    )


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_sign_in_client
def request_code() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        with report_refusal(form):
            request_sign_in_code(form.data["email"])
            session["pending_email"] = form.data["email"]
            return redirect(url_for(".verify_code"))
    return render_template("back_office/sign_in.html", form=form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
@limit_sign_in_client
def verify_code() -> ResponseReturnValue:
    email = session.get("pending_email")
    if email is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        with report_refusal(form):
            _sign_in_with_code(email, form.data["code"])
            return redirect(url_for("admin.index"))
    return render_template("back_office/sign_in.html", form=form, email=email)


@blueprint.get("/csrf-token")
def get_csrf_token() -> ResponseReturnValue:
    """session.js calls this before it sends a form. The guard redirects if the session ended."""
    return Response(generate_csrf(), mimetype="text/plain")


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    sign_out_staff()
    return redirect(url_for(".request_code"))


def _sign_in_with_code(email: str, code: str) -> None:
    try:
        sign_in_staff(email, code)
    except UnauthorizedError as error:
        raise InvalidInputError(
            {"code": "That code is wrong or has expired. Try again."}
        ) from error
