"""GraphQL over HTTP to the Admin API: authentication, throttling, retries and the deadline."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, JsonValue, ValidationError

from kargha.payments.deadline import Deadline
from kargha.payments.errors import GatewayUnavailableError
from kargha.payments.shopify.config import ShopifyConfig

CONNECT_TIMEOUT_SECONDS = 1.5
READ_TIMEOUT_SECONDS = 4.0
TOKEN_RENEWAL_MARGIN_SECONDS = 300
THROTTLE_DELAY_SECONDS = 1.0
FIRST_RETRY_DELAY_SECONDS = 0.2
MAX_ATTEMPT_COUNT = 4

ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True)
class Operation:
    document: str
    is_idempotent: bool


class _RetryableError(Exception):
    def __init__(self, reason: str, *, may_be_applied: bool, min_delay_seconds: float = 0) -> None:
        super().__init__(reason)
        self.may_be_applied = may_be_applied
        self.min_delay_seconds = min_delay_seconds


class _TokenGrant(BaseModel):
    access_token: str
    expires_in: int


class _GraphQLError(BaseModel):
    message: str
    extensions: dict[str, JsonValue] = Field(default_factory=dict)


class _GraphQLResult(BaseModel):
    data: dict[str, JsonValue] | None = None
    errors: list[_GraphQLError] = Field(default_factory=list)


class ShopifyTransport:
    def __init__(self, config: ShopifyConfig) -> None:
        self._config = config
        self._client = httpx.Client(base_url=config.store_url)
        self._granted_token: str | None = None
        self._token_renewal_time = 0.0

    def execute_operation(
        self, operation: Operation, variables: Mapping[str, object], deadline: Deadline
    ) -> JsonValue:
        """Return the value of the operation's one root field.

        An operation that is not idempotent is repeated only when Shopify cannot have applied it.
        """
        attempt_count = 0
        while True:
            attempt_count += 1
            try:
                return self._post_operation(operation, variables, deadline)
            except _RetryableError as error:
                is_unsafe_to_repeat = error.may_be_applied and not operation.is_idempotent
                if is_unsafe_to_repeat or attempt_count == MAX_ATTEMPT_COUNT:
                    raise GatewayUnavailableError(f"attempt {attempt_count}: {error}") from error
                backoff_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
                delay_seconds = max(backoff_seconds, error.min_delay_seconds)
                deadline.wait_before_retry(delay_seconds, str(error))

    def _post_operation(
        self, operation: Operation, variables: Mapping[str, object], deadline: Deadline
    ) -> JsonValue:
        request = self._client.build_request(
            "POST",
            f"/admin/api/{self._config.api_version}/graphql.json",
            headers={"X-Shopify-Access-Token": self._get_access_token(deadline)},
            json={"query": operation.document, "variables": variables},
        )
        response = self._send_request(request, deadline, has_side_effects=True)
        if response.status_code == HTTPStatus.UNAUTHORIZED and self._config.access_token is None:
            self._granted_token = None
            raise _RetryableError("access token refused with HTTP 401", may_be_applied=False)

        result = _parse_response(response, _GraphQLResult)
        error_codes = [error.extensions.get("code") for error in result.errors]
        if "THROTTLED" in error_codes:
            raise _build_throttle_error()
        if "INTERNAL_SERVER_ERROR" in error_codes:
            raise _RetryableError("GraphQL error INTERNAL_SERVER_ERROR", may_be_applied=True)
        if result.errors or not result.data:
            # A message can quote the variables, which hold the customer's address.
            raise GatewayUnavailableError(f"GraphQL request failed with codes {error_codes}")
        return next(iter(result.data.values()))

    def _get_access_token(self, deadline: Deadline) -> str:
        if self._config.access_token is not None:
            return self._config.access_token
        if self._granted_token is not None and time.monotonic() < self._token_renewal_time:
            return self._granted_token

        request = self._client.build_request(
            "POST",
            "/admin/oauth/access_token",
            data={
                "grant_type": "client_credentials",
                "client_id": self._config.client_id,
                "client_secret": self._config.client_secret,
            },
        )
        response = self._send_request(request, deadline, has_side_effects=False)
        grant = _parse_response(response, _TokenGrant)
        lifetime_seconds = grant.expires_in - TOKEN_RENEWAL_MARGIN_SECONDS
        self._granted_token = grant.access_token
        self._token_renewal_time = time.monotonic() + lifetime_seconds
        return grant.access_token

    def _send_request(
        self, request: httpx.Request, deadline: Deadline, *, has_side_effects: bool
    ) -> httpx.Response:
        remaining_seconds = deadline.get_remaining_seconds()
        request.extensions["timeout"] = httpx.Timeout(
            min(READ_TIMEOUT_SECONDS, remaining_seconds),
            connect=min(CONNECT_TIMEOUT_SECONDS, remaining_seconds),
        ).as_dict()
        try:
            response = self._client.send(request)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise _RetryableError(type(error).__name__, may_be_applied=False) from error
        except httpx.RequestError as error:
            raise _RetryableError(type(error).__name__, may_be_applied=has_side_effects) from error

        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise _build_throttle_error()
        if response.is_server_error:
            raise _RetryableError(f"HTTP {response.status_code}", may_be_applied=has_side_effects)
        return response


def _build_throttle_error() -> _RetryableError:
    return _RetryableError(
        "throttled", may_be_applied=False, min_delay_seconds=THROTTLE_DELAY_SECONDS
    )


def _parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    path = response.request.url.path
    if not response.is_success:
        raise GatewayUnavailableError(f"POST {path} returned HTTP {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise GatewayUnavailableError(f"POST {path} returned a malformed body") from None
