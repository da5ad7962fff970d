"""Sends requests that schemathesis generates from openapi.json, both valid and invalid."""

import os

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import SERVER_DIRECTORY
from tests.factories.accounts import create_auth_headers

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "25"))

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_no_server_error_and_fits_the_schema(app, shopper, owned_records, operation):
    cases = st.one_of(
        [operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]
    )

    @settings(max_examples=EXAMPLE_COUNT)
    @given(case=cases, should_use_stored_ids=st.booleans())
    def check_response(case, should_use_stored_ids):
        # Random ids would stop nearly every request at a 404.
        if should_use_stored_ids and case.path_parameters:
            case.path_parameters = {name: owned_records[name] for name in case.path_parameters}
        # Signing out or deleting the account ends a session, so each request gets a new one.
        headers = {**create_auth_headers(shopper.user), "Accept-Encoding": "identity"}
        response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_response()
