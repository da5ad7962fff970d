"""Base classes and field types of the API's request and response schemas."""

from functools import cache
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema, field_validator
from pydantic.alias_generators import to_camel

MAX_ID = 10**18 - 1

# A bigint key. It is a string in JSON, because JavaScript numbers lose precision above 2**53.
Id = Annotated[
    int,
    Field(ge=1, le=MAX_ID),
    PlainSerializer(str, return_type=str),
    WithJsonSchema({"type": "string", "pattern": "^[1-9][0-9]{0,17}$"}),
]


class Schema(BaseModel):
    """A response schema: camelCase in JSON, with every field required in the OpenAPI file."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """A request's body, query, path or headers. Strings are trimmed and safe to store."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise ValueError("must not contain the NUL character")
        return value

    # flask-openapi3 4.3 builds the JSON schema of a query or header model on every request.
    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        return super().model_json_schema(**options)
