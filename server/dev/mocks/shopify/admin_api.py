"""The Admin API's token and GraphQL endpoints."""

import secrets
import time
from functools import lru_cache
from pathlib import Path

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from graphql import (
    DocumentNode,
    GraphQLError,
    GraphQLResolveInfo,
    build_schema,
    default_field_resolver,
    execute_sync,
    get_directive_values,
    parse,
    validate,
)
from pydantic import JsonValue

from dev.mocks.faults import FaultMode, FaultRegistry, MockService
from dev.mocks.shopify.credentials import CLIENT_ID, CLIENT_SECRET
from dev.mocks.shopify.resolvers import IDEMPOTENCY_KEY_ARGUMENT, RESOLVERS
from dev.mocks.shopify.shop import MockShop

SCHEMA = build_schema(Path(__file__).with_name("schema.graphql").read_text())
TOKEN_LIFETIME_SECONDS = 86399
THROTTLED_RESPONSE = {
    "errors": [{"message": "Throttled", "extensions": {"code": "THROTTLED"}}],
    "extensions": {
        "cost": {
            "requestedQueryCost": 30,
            "throttleStatus": {
                "maximumAvailable": 2000,
                "currentlyAvailable": 0,
                "restoreRate": 100,
            },
        }
    },
}


def create_admin_api_blueprint(shop: MockShop, faults: FaultRegistry) -> Blueprint:
    blueprint = Blueprint("shopify_admin_api", __name__, url_prefix="/admin")

    @blueprint.post("/oauth/access_token")
    def create_access_token() -> ResponseReturnValue:
        credentials = (request.form.get("client_id"), request.form.get("client_secret"))
        if request.form.get("grant_type") != "client_credentials":
            return {"error": "unsupported_grant_type"}, 400
        if credentials != (CLIENT_ID, CLIENT_SECRET):
            return {"error": "invalid_client"}, 400
        access_token = secrets.token_hex(16)
        shop.access_tokens.add(access_token)
        return {"access_token": access_token, "expires_in": TOKEN_LIFETIME_SECONDS}

    @blueprint.post("/api/<api_version>/graphql.json")
    def execute_graphql(api_version: str) -> ResponseReturnValue:
        if request.headers.get("X-Shopify-Access-Token") not in shop.access_tokens:
            return {"errors": "[API] Invalid API key or access token"}, 401
        fault = faults.consume(MockService.SHOPIFY)
        if fault is not None and fault.mode is FaultMode.THROTTLE:
            return THROTTLED_RESPONSE
        if fault is not None and fault.mode is FaultMode.ERROR:
            return {"errors": "Service Unavailable"}, 503

        body = request.get_json()
        try:
            document = _parse_document(body["query"])
        except GraphQLError as error:
            return {"errors": [error.formatted]}
        with shop.lock:
            result = execute_sync(
                SCHEMA,
                document,
                context_value=shop,
                variable_values=body.get("variables"),
                field_resolver=_resolve_field,
            )
        if fault is not None:
            # The worst kind of timeout: the operation is applied and its response is lost.
            time.sleep(fault.delay_seconds)
        return dict(result.formatted), {"X-Shopify-API-Version": api_version}

    return blueprint


@lru_cache
def _parse_document(source: str) -> DocumentNode:
    document = parse(source)
    errors = validate(SCHEMA, document)
    if errors:
        raise errors[0]
    return document


def _resolve_field(
    parent: object, info: GraphQLResolveInfo[MockShop], **arguments: JsonValue
) -> object:
    if parent is not None:
        return default_field_resolver(parent, info, **arguments)
    for directive in SCHEMA.directives:
        values = get_directive_values(directive, info.field_nodes[0], info.variable_values)
        if directive.name == "idempotent" and values is not None:
            arguments[IDEMPOTENCY_KEY_ARGUMENT] = values["key"]
    return RESOLVERS[info.field_name](info.context, arguments)
