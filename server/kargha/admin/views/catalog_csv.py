from flask import Response, redirect, stream_with_context, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose
from sqlalchemy import select

from kargha.admin.access import get_staff_user
from kargha.admin.audit import record_action
from kargha.admin.formatting import format_list
from kargha.admin.forms.base import report_refusal
from kargha.admin.forms.catalog_csv import ProductFileForm
from kargha.admin.forms.rug_media import TopDownImageForm
from kargha.admin.views.base import GET_AND_POST, ID, POST, get_or_404
from kargha.catalog.models import Rug
from kargha.catalog.rugs import list_missing_requirements
from kargha.catalog_csv.exporter import export_catalog
from kargha.catalog_csv.images import attach_image
from kargha.catalog_csv.jobs import confirm_import, start_import
from kargha.catalog_csv.models import RUNNING_STATUSES, CatalogImport
from kargha.catalog_csv.report import Outcome
from kargha.core.database import db
from kargha.core.errors import InvalidInputError, NotFoundError

RECENT_IMPORT_COUNT = 10


class CatalogCsvView(BaseView):
    @expose("/", GET_AND_POST)
    def index(self) -> ResponseReturnValue:
        form = ProductFileForm()
        if form.validate_on_submit():
            with report_refusal(form):
                job = start_import(
                    get_staff_user(),
                    form.file.data.filename,
                    form.file.data.stream,
                    should_update_stock=form.should_update_stock.data,
                )
                return redirect(url_for(".show_import", job_id=job.id))
        recent_jobs = select(CatalogImport).order_by(CatalogImport.id.desc())
        jobs = db.session.scalars(recent_jobs.limit(RECENT_IMPORT_COUNT)).all()
        return self.render("back_office/imports.html", form=form, jobs=jobs)

    @expose(f"/<{ID}:job_id>")
    def show_import(self, job_id: int) -> ResponseReturnValue:
        job = get_or_404(CatalogImport, job_id)
        return self.render(
            "back_office/import.html",
            job=job,
            report=job.report,
            is_running=job.status in RUNNING_STATUSES,
            outcomes=Outcome,
        )

    @expose(f"/<{ID}:job_id>/confirm", POST)
    def confirm(self, job_id: int) -> ResponseReturnValue:
        confirm_import(get_staff_user(), job_id)
        return redirect(url_for(".show_import", job_id=job_id))

    @expose("/images", POST)
    def add_image(self) -> ResponseReturnValue:
        """images.js posts one file at a time, and lists each result."""
        form = TopDownImageForm()
        try:
            form.validate_or_raise()
            rugs = attach_image(form.image.data.filename, form.image.data.stream)
        except InvalidInputError as error:
            return {"isAdded": False, "message": " ".join(error.fields.values())}
        except NotFoundError as error:
            return {"isAdded": False, "message": error.message}
        for rug in rugs:
            record_action("add image", "rug", rug.id, {"file_name": form.image.data.filename})
        db.session.commit()
        return {"isAdded": True, "message": " ".join(map(_describe_rug_state, rugs))}

    @expose("/export")
    def export(self) -> ResponseReturnValue:
        headers = {"Content-Disposition": "attachment; filename=kargha-products.csv"}
        return Response(stream_with_context(export_catalog()), headers=headers, mimetype="text/csv")


def _describe_rug_state(rug: Rug) -> str:
    if missing_requirements := list_missing_requirements(rug):
        return f"Added to {rug.name}, which still needs {format_list(missing_requirements)}."
    return f"Added to {rug.name}, which is {'for sale' if rug.active else 'not for sale'}."
