import traceback

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from kargha.core.database import db
from tests.factories.accounts import create_customer


def test_constraint_violation_names_the_constraint_but_not_the_row(app):
    email = create_customer().email

    with pytest.raises(IntegrityError, match="uq_users_email") as raised:
        create_customer(email=email)

    assert email not in "".join(traceback.format_exception(raised.value))


def test_connection_is_transactional_again_after_a_search(client):
    db.engine.dispose()
    client.get("/rugs")

    first_id, second_id = (db.session.scalar(select(func.txid_current())) for _ in range(2))

    assert first_id == second_id
