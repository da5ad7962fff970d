import pytest

from tests.factories.accounts import create_staff_user
from tests.support.back_office import BackOffice


@pytest.fixture
def staff(app):
    return BackOffice(app.test_client(), create_staff_user())
