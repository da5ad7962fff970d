import pytest

from tests.factories.accounts import create_staff_user
from tests.factories.catalog import create_variant


@pytest.fixture
def staff_user(app):
    return create_staff_user()


@pytest.fixture
def variant(app):
    return create_variant(stock=5, price_cents=10_000)


@pytest.fixture
def order(shopper, variant):
    """A paid order for one unit, for which 10,700 cents were received."""
    return shopper.buy_variant(variant)
