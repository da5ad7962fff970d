from dataclasses import asdict

from flask import Response, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from kargha.admin.audit import record_action
from kargha.admin.forms.base import report_refusal
from kargha.admin.forms.scenes import SceneForm
from kargha.admin.views.base import GET_AND_POST, ID, POST, get_for_edit, get_or_404
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.core.errors import NotFoundError
from kargha.scenes.models import RoomScene
from kargha.scenes.service import create_scene, delete_scene, render_scene_preview, update_scene


class ScenesView(BaseView):
    @expose("/")
    def index(self) -> ResponseReturnValue:
        scenes = db.session.scalars(select(RoomScene).order_by(RoomScene.sort_order, RoomScene.id))
        return self.render("back_office/scenes.html", scenes=scenes.all())

    @expose("/add", GET_AND_POST)
    def add_scene(self) -> ResponseReturnValue:
        form = SceneForm(None)
        if form.validate_on_submit():
            with report_refusal(form):
                fields = form.get_scene_fields()
                scene = create_scene(fields, form.read_images())
                record_action("create", "scene", scene.id, asdict(fields))
                db.session.commit()
                return _confirm_save(scene)
        return self.render("back_office/scene.html", scene=None, form=form)

    @expose(f"/<{ID}:scene_id>", GET_AND_POST)
    def edit_scene(self, scene_id: int) -> ResponseReturnValue:
        scene = get_for_edit(RoomScene, scene_id)
        form = SceneForm(scene)
        if form.validate_on_submit():
            with report_refusal(form):
                fields = form.get_scene_fields()
                record_action("update", "scene", scene.id, asdict(fields))
                update_scene(scene, fields, form.read_images())
                return _confirm_save(scene)
        return self.render(
            "back_office/scene.html", scene=scene, form=form, preview_rugs=_list_preview_rugs()
        )

    @expose(f"/<{ID}:scene_id>/preview/<{ID}:variant_id>")
    def render_preview(self, scene_id: int, variant_id: int) -> ResponseReturnValue:
        variant = get_or_404(RugVariant, variant_id)
        if variant.rug.image_key is None:
            raise NotFoundError("That rug has no image yet.")
        picture = render_scene_preview(get_or_404(RoomScene, scene_id), variant)
        return Response(picture, mimetype="image/jpeg")

    @expose(f"/<{ID}:scene_id>/delete", POST)
    def delete(self, scene_id: int) -> ResponseReturnValue:
        scene = get_for_edit(RoomScene, scene_id)
        record_action("delete", "scene", scene_id, {"name": scene.name})
        delete_scene(scene)
        flash("Scene deleted.")
        return redirect(url_for(".index"))


def _confirm_save(scene: RoomScene) -> ResponseReturnValue:
    flash("Scene saved. Check the rug in the preview.")
    return redirect(url_for(".edit_scene", scene_id=scene.id))


def _list_preview_rugs() -> list[Rug]:
    """The first featured rug of each shape."""
    return list(
        db.session.scalars(
            select(Rug)
            .where(Rug.image_key.is_not(None), Rug.variant_count > 0)
            .ext(distinct_on(Rug.shape))
            .order_by(Rug.shape, Rug.featured_rank, Rug.id)
        )
    )
