import pytest

from tests.factories.catalog import create_variant


@pytest.fixture
def variant(app):
    return create_variant(stock=1)


@pytest.fixture
def order(shopper, variant):
    """A pending order for the last unit of `variant`."""
    return shopper.start_checkout(variant)


@pytest.fixture
def webhooks(mocks):
    return mocks.shop.sender.webhooks
