import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories.accounts import create_customer


def test_constraint_violation_names_the_constraint_but_not_the_row(app):
    email = create_customer().email

    with pytest.raises(IntegrityError, match="uq_users_email") as raised:
        create_customer(email=email)

    assert email not in "".join(traceback.format_exception(raised.value))
