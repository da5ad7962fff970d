import pytest

from tests.factories.accounts import create_auth_headers, create_customer


@pytest.fixture
def customer(app):
    return create_customer()


@pytest.fixture
def headers(customer):
    return create_auth_headers(customer)
