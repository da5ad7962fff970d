"""Blueprints whose views are described in the OpenAPI file by their type annotations."""

from collections.abc import Callable, Mapping, Sequence
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, ParamSpec, TypeVar, get_type_hints

from flask import Response
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from kargha.core.errors import ErrorResponse

BEARER_SECURITY_SCHEME = "bearer"

Parameters = ParamSpec("Parameters")
View = TypeVar("View", bound=Callable[..., BaseModel | Response | None])
# Status code to a schema, or to None for an empty body.
ResponseSchemas = Mapping[int, type[BaseModel] | None]


class ApiBlueprint:
    """Registers views that take `path`, `query`, `header`, `form` or `body` schemas.

    A view returns a schema (200) or None (204). `responses` describes any other status, and every
    status of a view that returns a Response. The app's client refetches the queries of a tag after
    a mutation with that tag; `extra_tags` names the other tags that a mutation affects.
    """

    def __init__(self, flask_blueprint: APIBlueprint) -> None:
        self.flask_blueprint = flask_blueprint

    def get(
        self, rule: str, *, extra_tags: Sequence[str] = (), responses: ResponseSchemas | None = None
    ) -> Callable[[View], View]:
        return _create_decorator(self.flask_blueprint.get, rule, extra_tags, responses)

    def post(
        self, rule: str, *, extra_tags: Sequence[str] = (), responses: ResponseSchemas | None = None
    ) -> Callable[[View], View]:
        return _create_decorator(self.flask_blueprint.post, rule, extra_tags, responses)

    def put(self, rule: str, *, extra_tags: Sequence[str] = ()) -> Callable[[View], View]:
        return _create_decorator(self.flask_blueprint.put, rule, extra_tags)

    def patch(self, rule: str, *, extra_tags: Sequence[str] = ()) -> Callable[[View], View]:
        return _create_decorator(self.flask_blueprint.patch, rule, extra_tags)

    def delete(self, rule: str, *, extra_tags: Sequence[str] = ()) -> Callable[[View], View]:
        return _create_decorator(self.flask_blueprint.delete, rule, extra_tags)


def create_blueprint(
    name: str,
    import_name: str,
    *,
    tag: str | None = None,
    authenticate: Callable[[], None] | None = None,
) -> ApiBlueprint:
    """`tag` defaults to `name`. `authenticate` runs before a request is validated."""
    flask_blueprint = APIBlueprint(
        name,
        import_name,
        abp_tags=[Tag(name=tag or name)],
        abp_security=[{BEARER_SECURITY_SCHEME: []}] if authenticate else None,
        abp_responses={"422": ErrorResponse, "default": ErrorResponse},
    )
    if authenticate:
        flask_blueprint.before_request(authenticate)
    return ApiBlueprint(flask_blueprint)


def _create_decorator(
    add_route: Callable[..., Any],
    rule: str,
    extra_tags: Sequence[str],
    responses: ResponseSchemas | None = None,
) -> Callable[[View], View]:
    def register_view(view: View) -> View:
        add_route(
            rule,
            operation_id=to_camel(view.__name__),
            tags=[Tag(name=tag) for tag in extra_tags],
            responses={**_get_success_response(view), **(responses or {})},
        )(_serialize_result(view))
        return view

    return register_view


def _get_success_response(view: Callable[..., object]) -> ResponseSchemas:
    return_type = get_type_hints(view)["return"]
    if return_type is NoneType:
        return {HTTPStatus.NO_CONTENT: None}
    return {HTTPStatus.OK: return_type} if issubclass(return_type, BaseModel) else {}


def _serialize_result(
    view: Callable[Parameters, BaseModel | Response | None],
) -> Callable[Parameters, Response]:
    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Response:
        result = view(*args, **kwargs)
        if result is None:
            return Response(status=HTTPStatus.NO_CONTENT)
        if isinstance(result, BaseModel):
            return Response(result.model_dump_json(), mimetype="application/json")
        return result

    return call_view
